import { getDefaultParameters, type BlockType, type ParameterValues } from '../catalog/catalog'
import { createId } from './fields'
import type { Bank } from './library'
import type { Block, Path, PathInput, PathLabel, Preset } from './preset'

// Fixed ids, so that the untouched defaults of two installs merge instead of doubling.
export const DEFAULT_BANK_ID = '00000000-0000-4000-8000-000000000001'
export const DEFAULT_PRESET_ID = '00000000-0000-4000-8000-000000000002'

export function createDefaultBank(): Bank {
  return { id: DEFAULT_BANK_ID, name: 'My Presets', position: 0, updatedAt: 0 }
}

export function createDefaultPreset(): Preset {
  return createPreset({ id: DEFAULT_PRESET_ID, name: 'Default' })
}

export function createPreset(fields: Partial<Preset> = {}): Preset {
  return {
    id: createId(),
    bankId: DEFAULT_BANK_ID,
    name: 'New preset',
    position: 0,
    favorite: false,
    tempoBpm: 120,
    trimDb: 0,
    activeScene: 1,
    paths: [createPath('A', { source: 'instrument' }), createPath('B', { source: 'off' })],
    scenes: [{ id: createId(), name: 'Scene 1', overrides: {} }],
    mappings: [],
    tileOrder: [],
    updatedAt: 0,
    ...fields,
  }
}

/** Stores every value, so that a later change of a default leaves saved presets as they sound. */
export function createBlock(type: BlockType, params: ParameterValues = {}): Block {
  return {
    id: createId(),
    type,
    lane: 0,
    bypassed: false,
    params: { ...getDefaultParameters(type), ...params },
  }
}

function createPath(label: PathLabel, input: PathInput): Path {
  return { id: createId(), label, input, outputPair: 0, levelDb: 0, pan: 0, blocks: [] }
}
