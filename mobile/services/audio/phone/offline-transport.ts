import { encodeCommand } from '@tonekiln/engine/packets'
import { MAX_BLOCK_FRAMES } from '@tonekiln/engine/protocol/limits'
import { MAX_RENDER_FRAMES, SessionCommand } from '@tonekiln/engine/protocol/session'
import type { OfflineTransport, RenderRequest } from '@tonekiln/engine/transport'
import type { TonekilnEngineModule } from '@/modules/tonekiln-audio'
import { createSessionTransport } from './session-transport'

type RenderSlice = (command: Uint8Array) => Promise<Uint8Array>

/** An instance on a native thread. After a trap it answers no command, and calls `onCrash`. */
export async function openOfflineTransport(
  engineModule: TonekilnEngineModule,
  sampleRate: number,
  onCrash: (error: Error) => void
): Promise<OfflineTransport> {
  const sessionId = await engineModule.openOfflineSession(sampleRate)
  if (sessionId === 0) throw new Error(`The engine refused sampleRate ${sampleRate}`)
  const pendingSlices: ((samples: Uint8Array) => void)[] = []
  const transport = createSessionTransport(engineModule, {
    sessionId,
    sampleRate,
    onStateChange: () => onCrash(new Error('The offline engine trapped')),
    onRendered: (samples) => pendingSlices.shift()?.(samples),
  })
  const renderSlice: RenderSlice = (command) =>
    new Promise((resolve) => {
      pendingSlices.push(resolve)
      transport.sendCommands(command)
    })
  return {
    ...transport,
    render: (request) => renderInSlices(request, renderSlice),
    dispose: () => void engineModule.closeSession(sessionId),
  }
}

async function renderInSlices(request: RenderRequest, renderSlice: RenderSlice) {
  const { frameCount, outputChannelCount, blockSize } = request
  if (!Number.isInteger(blockSize) || blockSize < 1 || blockSize > MAX_BLOCK_FRAMES) {
    throw new RangeError(`blockSize is ${blockSize}; expected 1 to ${MAX_BLOCK_FRAMES}`)
  }
  const maxSliceFrames = MAX_RENDER_FRAMES - (MAX_RENDER_FRAMES % blockSize)
  const outputs = Array.from({ length: outputChannelCount }, () => new Float32Array(frameCount))
  for (let offset = 0; offset < frameCount; offset += maxSliceFrames) {
    const sliceFrames = Math.min(maxSliceFrames, frameCount - offset)
    const bytes = await renderSlice(encodeRenderCommand(request, offset, sliceFrames))
    const sampleCount = outputChannelCount * sliceFrames
    if (bytes.byteLength !== sampleCount * Float32Array.BYTES_PER_ELEMENT) {
      throw new RangeError(
        `The engine did not render ${request.inputs.length} inputs to ${outputChannelCount} outputs`
      )
    }
    const samples = new Float32Array(bytes.buffer, bytes.byteOffset, sampleCount)
    outputs.forEach((output, channel) =>
      output.set(samples.subarray(channel * sliceFrames, (channel + 1) * sliceFrames), offset)
    )
  }
  return outputs
}

function encodeRenderCommand(request: RenderRequest, offset: number, sliceFrames: number) {
  const { inputs, outputChannelCount, blockSize } = request
  const samples = new Float32Array(inputs.length * sliceFrames)
  inputs.forEach((input, channel) =>
    samples.set(input.subarray(offset, offset + sliceFrames), channel * sliceFrames)
  )
  const fields = [sliceFrames, inputs.length, outputChannelCount, blockSize]
  return encodeCommand(SessionCommand.Render, ...fields, new Uint8Array(samples.buffer))
}
