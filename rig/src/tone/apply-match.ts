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

/** A built-in cabinet, or an impulse response from the library. */
export type MatchedCabinet = { voicing: number } | { file: FileReference }

/** The blocks that Tone Match has found for a recording. */
export interface MatchedTone {
  file: FileReference
  inputDb: number
  /** The amp's Level, which keeps a large EQ gain from using up the range of the preset's trim. */
  outputDb: number
  /** Absent if the capture is closer without one. */
  cabinet?: MatchedCabinet
  /** The bands of each EQ block, in signal order. */
  equalizers: EqBand[][]
}

/** A preset, and the last of its blocks that has been configured. */
interface ChainStep {
  preset: Preset
  blockId: string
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

/** Reuses the preset's amp, cabinet and EQs where it has them. Its other effects stay. */
export function applyMatchedTone(original: Preset, tone: MatchedTone): Preset {
  const { cabinet, equalizers } = tone
  let step = loadAmp(bypassBlocks(makeSerial(original), TONE_SHAPING_TYPES), tone)
  if (cabinet) step = loadCabinet(step, cabinet)
  for (const bands of equalizers) step = configureNextBlock(step, 'eq', writeEqBands(bands))
  return step.preset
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

function loadAmp(preset: Preset, tone: MatchedTone): ChainStep {
  const amp = listInstrumentBlocks(preset).find(({ type }) => type === 'amp')
  if (!amp) return loadAmp(insertInSignalOrder(preset, 'amp'), tone)
  const reset = resetBlock(preset, amp.id, {
    ...getDefaultParameters('amp'),
    input: tone.inputDb,
    level: tone.outputDb,
  })
  return { preset: setBlockFile(reset, amp.id, tone.file), blockId: amp.id }
}

function loadCabinet(step: ChainStep, cabinet: MatchedCabinet): ChainStep {
  if ('voicing' in cabinet) return configureNextBlock(step, 'cab', { voicing: cabinet.voicing })
  const { preset, blockId } = configureNextBlock(step, 'cab', {})
  return { preset: setBlockFile(preset, blockId, cabinet.file), blockId }
}

function configureNextBlock(
  { preset, blockId }: ChainStep,
  type: BlockType,
  values: ParameterValues
): ChainStep {
  const blocks = listInstrumentBlocks(preset)
  const existing = blocks
    .slice(blocks.findIndex(({ id }) => id === blockId) + 1)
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
