import type { Preset } from '@tonekiln/rig/model/preset'
import { UserError } from '@tonekiln/rig/user-error'
import { MAX_BLOCK_FRAMES } from '../protocol/limits'
import { EngineClient, type EngineFault } from './client/engine-client'
import type { EngineSettings } from './client/engine-settings'
import type { LoadResource } from './client/resource-cache'
import type { CreateOfflineTransport, OfflineTransport, RenderRequest } from './transport'

export interface RenderOptions extends Partial<RenderRequest> {
  inputs: Float32Array[]
  sampleRate: number
  settings?: Partial<EngineSettings>
  loadResource?: LoadResource
  isLimiterEnabled?: boolean
}

/**
 * Renders `preset` on a new offline instance, in stereo and as long as the input by default, with
 * the latency removed. Rejects with a `UserError` if a file is unreadable or a block overloads.
 */
export async function renderPreset(
  preset: Preset,
  options: RenderOptions,
  createTransport: CreateOfflineTransport
): Promise<Float32Array[]> {
  const transport = await createTransport(options.sampleRate)
  try {
    const client = new EngineClient(transport, options.loadResource)
    const faults: EngineFault[] = []
    client.on('fault', (fault) => faults.push(fault))
    client.setLimiterEnabled(options.isLimiterEnabled ?? true)
    await client.setSettings(options.settings ?? {})
    await client.setPreset(preset)
    const outputs = faults.length === 0 ? await renderAligned(client, transport, options) : []
    if (faults.length > 0) throw new UserError(faults[0].message, { cause: faults[0].cause })
    return outputs
  } finally {
    transport.dispose()
  }
}

/** Renders the client's preset from a cleared state, with the latency removed. */
export async function renderAligned(
  client: EngineClient,
  transport: OfflineTransport,
  options: Pick<RenderOptions, keyof RenderRequest>
): Promise<Float32Array[]> {
  const { inputs, outputChannelCount = 2, blockSize = MAX_BLOCK_FRAMES } = options
  const frameCount = options.frameCount ?? Math.max(0, ...inputs.map(({ length }) => length))
  // The engine adds up the latency while it processes, so one frame is rendered to learn it.
  const emptyInputs = inputs.map(() => new Float32Array())
  client.restartStream()
  await transport.render({ inputs: emptyInputs, frameCount: 1, outputChannelCount, blockSize })
  const { latencyFrames } = await client.getStatus()
  client.restartStream()
  const request = { inputs, frameCount: frameCount + latencyFrames, outputChannelCount, blockSize }
  const outputs = await transport.render(request)
  return outputs.map((samples) => samples.subarray(latencyFrames))
}
