import type { Preset } from '@tonekiln/rig/model/preset'
import { loadEngineModule } from '../../node/offline-transport'
import { EngineClient, type EngineFault } from '../../src/client/engine-client'
import type { EngineSettings } from '../../src/client/engine-settings'
import type { LoadResource } from '../../src/client/resource-cache'
import { createWasmOfflineTransport } from '../../wasm/offline-transport'
import { DEFAULT_SAMPLE_RATE } from './signals'

/** Of mono audio. V8 runs a full collection for every few dozen megabytes of new memory. */
const ARENA_SECONDS = 120

export interface TestEngineOptions {
  sampleRate?: number
  blockSize?: number
  outputChannelCount?: number
  arenaBytes?: number
  settings?: Partial<EngineSettings>
  loadResource?: LoadResource
  /** Off by default, so that tests measure the blocks themselves. */
  isLimiterEnabled?: boolean
}

export type TestEngine = Awaited<ReturnType<typeof createTestEngine>>

/** An offline engine that plays `preset`. Consecutive `render` calls continue one stream. */
export async function createTestEngine(preset: Preset, options: TestEngineOptions = {}) {
  const { sampleRate = DEFAULT_SAMPLE_RATE, blockSize = 128, outputChannelCount = 2 } = options
  const { arenaBytes = ARENA_SECONDS * sampleRate * Float32Array.BYTES_PER_ELEMENT } = options
  const transport = createWasmOfflineTransport(loadEngineModule(), sampleRate, { arenaBytes })
  const client = new EngineClient(transport, options.loadResource)
  const faults: EngineFault[] = []
  client.on('fault', (fault) => faults.push(fault))
  client.setLimiterEnabled(options.isLimiterEnabled ?? false)
  await client.setSettings(options.settings ?? {})
  await client.setPreset(preset)
  return {
    client,
    transport,
    faults,
    /** Takes one array for each input channel. */
    render: (...inputs: Float32Array[]) =>
      transport.render({ inputs, frameCount: inputs[0].length, outputChannelCount, blockSize }),
    async getArenaBytesInUse() {
      await client.connection.request([])
      return client.connection.arenaBytesInUse
    },
  }
}
