import { getDefaultParameters, type BlockType, type ParameterValues } from '../catalog/catalog'
import { setBlockFile, setBypassed, setParameters } from '../edits/block-edits'
import { addBlock, mergeLanes, updatePath } from '../edits/chain-edits'
import { writeEqBands, type EqBand } from '../eq/bands'
import { createBlock } from '../model/defaults'
import type { FileReference, Preset } from '../model/preset'
import { getBlockLocation } from '../model/preset-queries'
import { UserError } from '../user-error'
import {
  bypassBlocks,
  insertInSignalOrder,
  listInstrumentBlocks,
  listInstrumentPaths,
} from './instrument-chain'

/** The blocks that Tone Match has found for a recording. */
export interface MatchedTone {
  file: FileReference
  inputDb: number
  /** The voicing of a built-in cabinet. Absent if the capture is closer without one. */
  cabinetVoicing?: number
  eqBands: EqBand[]
}

/** The match was measured without any of these, so the preset's own are turned off. */
const TONE_SHAPING_TYPES: BlockType[] = [
  'amp',
  'cab',
  'drive',
  'eq',
  'compressor',
  'de-esser',
  'wah',
]

/** Reuses the preset's amp, cabinet and EQ where it has them. Its other effects stay. */
export function applyMatchedTone(original: Preset, tone: MatchedTone): Preset {
  const { file, inputDb, cabinetVoicing, eqBands } = tone
  let step = loadAmp(bypassBlocks(makeSerial(original), TONE_SHAPING_TYPES), file, inputDb)
  if (cabinetVoicing !== undefined)
    step = configureNextBlock(step, 'cab', { voicing: cabinetVoicing })
  return configureNextBlock(step, 'eq', writeEqBands(eqBands)).preset
}

/** A second lane or path would add its own sound to the match. */
function makeSerial(preset: Preset): Preset {
  const [firstPath, secondPath] = listInstrumentPaths(preset)
  if (!firstPath) throw new UserError('Both paths of this preset are off. Turn one on first.')
  const merged = mergeLanes(preset, firstPath.label)
  if (!secondPath) return merged
  if (secondPath.input.source === 'path-a') return mergeLanes(merged, secondPath.label)
  return updatePath(updatePath(merged, 'A', { pan: 0 }), 'B', { input: { source: 'off' } })
}

function loadAmp(
  preset: Preset,
  file: FileReference,
  inputDb: number
): { preset: Preset; blockId: string } {
  const amp = listInstrumentBlocks(preset).find(({ type }) => type === 'amp')
  if (!amp) return loadAmp(insertInSignalOrder(preset, 'amp'), file, inputDb)
  const reset = resetBlock(preset, amp.id, { ...getDefaultParameters('amp'), input: inputDb })
  return { preset: setBlockFile(reset, amp.id, file), blockId: amp.id }
}

function configureNextBlock(
  { preset, blockId }: ReturnType<typeof loadAmp>,
  type: BlockType,
  values: ParameterValues
) {
  const blocks = listInstrumentBlocks(preset)
  const existing = blocks
    .slice(blocks.findIndex(({ id }) => id === blockId))
    .find((block) => block.type === type)
  const block = createBlock(type, values)
  if (existing)
    return { preset: resetBlock(preset, existing.id, block.params), blockId: existing.id }
  const location = getBlockLocation(preset, blockId)
  return {
    preset: addBlock(preset, block, { ...location, index: location.index + 1 }, { isPro: false }),
    blockId: block.id,
  }
}

function resetBlock(preset: Preset, blockId: string, values: ParameterValues): Preset {
  return setBypassed(setParameters(preset, blockId, values), blockId, false)
}
