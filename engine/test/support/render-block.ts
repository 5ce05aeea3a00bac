import type { BlockType } from '@tonekiln/rig/catalog/catalog'
import { MEGABYTE } from '@tonekiln/rig/limits'
import { createId } from '@tonekiln/rig/model/fields'
import type { Preset } from '@tonekiln/rig/model/preset'
import {
  createChainPreset,
  createTestBlock,
  resolveParameters,
  type TestParameters,
} from './presets'
import { concatenateSignals } from './signals'
import { createTestEngine, type TestEngine, type TestEngineOptions } from './test-engine'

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

/** A reused engine holds the previous block for a while. */
const POOLED_ARENA_BYTES = 128 * MEGABYTE

/** By their options. Creating an engine costs more than most renders do. */
const idleEngines = new Map<string, TestEngine>()

/**
 * Renders a mono or stereo `input` through one new block, with its latency left in.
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
  const poolKey = JSON.stringify(options)
  const idleEngine = resource ? undefined : await restartIdleEngine(poolKey, preset)
  const defaults = resource ? { loadResource } : { arenaBytes: POOLED_ARENA_BYTES }
  const engine = idleEngine ?? (await createTestEngine(preset, { ...defaults, ...options }))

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
  const arenaBytesInUse = await engine.getArenaBytesInUse()
  if (!resource) idleEngines.set(poolKey, engine)
  return { left, right, latencyFrames, arenaBytesInUse }
}

async function restartIdleEngine(poolKey: string, preset: Preset) {
  const engine = idleEngines.get(poolKey)
  if (!engine) return undefined
  idleEngines.delete(poolKey)
  await engine.client.setPreset(preset)
  engine.client.restartStream()
  return engine
}
