import { MAX_BLOCK_FRAMES } from '../protocol/limits'
import type { OfflineTransport, RenderRequest } from '../src/transport'
import { EngineInstance, type EngineInstanceOptions } from './engine-instance'

export interface WasmOfflineTransport extends OfflineTransport {
  readonly instance: EngineInstance
}

/** Runs an instance on the calling thread. */
export function createWasmOfflineTransport(
  module: WebAssembly.Module,
  sampleRate: number,
  options: Partial<Omit<EngineInstanceOptions, 'sampleRate'>> = {}
): WasmOfflineTransport {
  const instance = new EngineInstance(module, { sampleRate, isRealTime: false, ...options })
  const listeners = new Set<(packet: Uint8Array) => void>()
  const publishPacket = (byteLength: number) => {
    const packet = instance.eventBytes.slice(0, byteLength)
    listeners.forEach((listener) => listener(packet))
  }
  return {
    instance,
    sampleRate,
    sendCommands(packet) {
      instance.applyCommands(packet)
      instance.drainEvents(publishPacket)
    },
    subscribeToEvents(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    render: async (request) => renderBlocks(instance, request, publishPacket),
    dispose: () => listeners.clear(),
  }
}

function renderBlocks(
  instance: EngineInstance,
  { inputs, frameCount, outputChannelCount, blockSize }: RenderRequest,
  publishPacket: (byteLength: number) => void
): Float32Array[] {
  if (!Number.isInteger(blockSize) || blockSize < 1 || blockSize > MAX_BLOCK_FRAMES) {
    throw new RangeError(`blockSize is ${blockSize}; expected 1 to ${MAX_BLOCK_FRAMES}`)
  }
  const outputs = Array.from({ length: outputChannelCount }, () => new Float32Array(frameCount))
  for (let offset = 0; offset < frameCount; offset += blockSize) {
    const blockFrames = Math.min(blockSize, frameCount - offset)
    inputs.forEach((samples, channel) => {
      const block = samples.subarray(offset, offset + blockFrames)
      instance.inputs[channel].fill(0, block.length, blockFrames).set(block)
    })
    instance.process(blockFrames, inputs.length, outputChannelCount)
    outputs.forEach((samples, channel) => {
      samples.set(instance.outputs[channel].subarray(0, blockFrames), offset)
    })
    instance.drainEvents(publishPacket)
  }
  return outputs
}
