import type { Preset } from '@tonekiln/rig/model/preset'
import { computeMedian } from '@tonekiln/rig/statistics'
import { UserError } from '@tonekiln/rig/user-error'
import { EngineClient } from './client/engine-client'
import type { EngineSettings } from './client/engine-settings'
import type { PreparedResource } from './client/resource-cache'
import { getResourceKey } from './compiler/compile-preset'
import type { JobContext } from './jobs/job-context'
import type { OfflineTransport } from './transport'

export interface LoadRequest {
  preset: Preset
  settings: EngineSettings
  /** By `getResourceKey`. */
  resources: Record<string, PreparedResource | undefined>
  sampleRate: number
  blockSize: number
}

const PASS_SECONDS = 0.1
/** The first passes also warm up the compiler and the caches. */
const PASS_COUNT = 5
const TONE_HERTZ = 110
const TONE_AMPLITUDE = 0.2

/** The processing time of the preset's heaviest scene, as a fraction of real time. */
export async function measureLoad(request: LoadRequest, context: JobContext): Promise<number> {
  const { preset, resources } = request
  const transport = await context.createOfflineTransport(request.sampleRate)
  try {
    const client = new EngineClient(
      transport,
      async (resource) => resources[getResourceKey(resource)]
    )
    const faults: string[] = []
    client.on('fault', ({ message }) => faults.push(message))
    await client.setSettings({ ...request.settings, instrumentChannel: 0 })
    const loads: number[] = []
    for (const sceneOffset of preset.scenes.keys()) {
      await client.setPreset({ ...preset, activeScene: sceneOffset + 1 })
      loads.push(await measureMedianLoad(transport, request.blockSize))
      context.reportProgress(loads.length / preset.scenes.length)
    }
    if (faults.length > 0) throw new UserError(faults[0])
    return Math.max(...loads)
  } finally {
    transport.dispose()
  }
}

async function measureMedianLoad(transport: OfflineTransport, blockSize: number): Promise<number> {
  const frameCount = Math.round(PASS_SECONDS * transport.sampleRate)
  const radiansPerFrame = (2 * Math.PI * TONE_HERTZ) / transport.sampleRate
  const tone = Float32Array.from(
    { length: frameCount },
    (_, frame) => TONE_AMPLITUDE * Math.sin(radiansPerFrame * frame)
  )
  const loads: number[] = []
  while (loads.length < PASS_COUNT) {
    const startTime = performance.now()
    await transport.render({ inputs: [tone, tone], frameCount, outputChannelCount: 2, blockSize })
    loads.push((performance.now() - startTime) / 1000 / PASS_SECONDS)
  }
  return computeMedian(loads)
}
