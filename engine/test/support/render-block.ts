import type { BlockType } from '@tonekiln/rig/catalog/catalog'
import { createId } from '@tonekiln/rig/model/fields'
import {
  createChainPreset,
  createTestBlock,
  resolveParameters,
  type TestParameters,
} from './presets'
import { concatenateSignals } from './signals'
import { createTestEngine, type TestEngineOptions } from './test-engine'

export interface BlockChange {
  frame: number
  params?: TestParameters
  bypassed?: boolean
  tempoBpm?: number
}

export interface RenderBlockOptions extends TestEngineOptions {
  params?: TestParameters
  tempoBpm?: number
  /** A prepared capture or impulse response. */
  resource?: Uint8Array
  /** In order of `frame`. */
  changes?: BlockChange[]
}

/**
 * Renders a mono or stereo `input` through one block on a new engine, with its latency left in.
 * Throws if the block produces a non-finite sample or allocates while it processes.
 */
export async function renderBlock(
  type: BlockType,
  input: Float32Array | Float32Array[],
  { params, tempoBpm = 120, resource, changes = [], ...options }: RenderBlockOptions = {}
) {
  const inputs = Array.isArray(input) ? input : [input]
  const file = resource && { modelFileId: createId(), contentHash: '0'.repeat(64), name: 'Test' }
  const block = createTestBlock(type, params, { file })
  const preset = createChainPreset([block], { tempoBpm })
  if (inputs.length === 2) preset.paths[0].input = { source: 'stereo', pair: 0 }
  const loadResource = async () => resource && { bytes: resource }
  const engine = await createTestEngine(preset, { loadResource, ...options })

  const segments: Float32Array[][] = []
  let startFrame = 0
  for (const change of [...changes, { frame: inputs[0].length }]) {
    segments.push(
      await engine.render(...inputs.map((samples) => samples.subarray(startFrame, change.frame)))
    )
    startFrame = change.frame
    Object.assign(block.params, resolveParameters(type, change.params ?? {}))
    block.bypassed = change.bypassed ?? block.bypassed
    preset.tempoBpm = change.tempoBpm ?? preset.tempoBpm
    await engine.client.setPreset(preset)
  }
  if (engine.faults.length > 0) throw new Error(engine.faults[0].message, engine.faults[0])

  const [left, right] = [0, 1].map((channel) =>
    concatenateSignals(...segments.map((outputs) => outputs[channel]))
  )
  const { latencyFrames } = await engine.client.getStatus()
  return { left, right, latencyFrames, arenaBytesInUse: await engine.getArenaBytesInUse() }
}
