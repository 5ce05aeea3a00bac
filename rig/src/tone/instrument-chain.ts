import type { BlockType, ParameterValues } from '../catalog/catalog'
import { setBypassed } from '../edits/block-edits'
import { addBlock } from '../edits/chain-edits'
import { createBlock, createPreset } from '../model/defaults'
import type { BlockLocation } from '../model/path-layout'
import type { Block, Path, Preset } from '../model/preset'
import {
  getActiveScene,
  getLocationAfter,
  getLocationBefore,
  resolveBlockState,
} from '../model/preset-queries'

/** The order in which players usually chain blocks. */
const SIGNAL_ORDER: BlockType[] = [
  'gate',
  'wah',
  'compressor',
  'pitch',
  'drive',
  'amp',
  'cab',
  'eq',
  'de-esser',
  'phaser',
  'flanger',
  'chorus',
  'vibrato',
  'rotary',
  'tremolo',
  'delay',
  'reverb',
]

export function createSerialPreset(blocks: Block[]): Preset {
  const preset = createPreset()
  preset.paths[0].blocks = blocks
  return preset
}

/** The paths that carry the instrument. A path on another input, such as a microphone, is left out. */
export function listInstrumentPaths({ paths }: Preset): Path[] {
  const inputPaths = paths.filter(
    ({ input }) => input.source !== 'off' && input.source !== 'path-a'
  )
  const directPaths = inputPaths.filter(({ input }) => input.source === 'instrument')
  const firstPaths = directPaths.length > 0 ? directPaths : inputPaths.slice(0, 1)
  const isInSeries = firstPaths.includes(paths[0]) && paths[1].input.source === 'path-a'
  return isInSeries ? paths : firstPaths
}

/** A copy in which only the instrument's paths sound, all fed from the instrument input. */
export function isolateInstrument(preset: Preset): Preset {
  const instrumentPaths = listInstrumentPaths(preset)
  const routePath = (path: Path): Path => {
    if (!instrumentPaths.includes(path)) return { ...path, input: { source: 'off' } }
    return path.input.source === 'path-a' ? path : { ...path, input: { source: 'instrument' } }
  }
  return { ...preset, paths: [routePath(preset.paths[0]), routePath(preset.paths[1])] }
}

/** The blocks of `paths` in signal order, with the values that they have in the active scene. */
export function resolveBlocks(preset: Preset, paths: Path[]): Block[] {
  const scene = getActiveScene(preset)
  return paths
    .flatMap(({ blocks }) => blocks)
    .map((block) => ({ ...block, ...resolveBlockState(block, scene) }))
}

export function listInstrumentBlocks(preset: Preset): Block[] {
  return resolveBlocks(preset, listInstrumentPaths(preset))
}

export function listActiveBlocks(preset: Preset, types: readonly BlockType[]): Block[] {
  return listInstrumentBlocks(preset).filter(
    ({ type, bypassed }) => !bypassed && types.includes(type)
  )
}

/** Adds a block where players usually put it: once, or on each of two parallel paths. */
export function insertInSignalOrder(
  preset: Preset,
  type: BlockType,
  values: ParameterValues = {}
): Preset {
  const paths = listInstrumentPaths(preset)
  const isInSeries = paths.at(-1)?.input.source === 'path-a'
  const chains = isInSeries ? [paths] : paths.map((path) => [path])
  return chains.reduce(
    (edited, chain) =>
      addBlock(edited, createBlock(type, values), findLocation(preset, chain, type), {
        isPro: false,
      }),
    preset
  )
}

export function bypassBlocks(preset: Preset, types: readonly BlockType[]): Preset {
  return listActiveBlocks(preset, types).reduce(
    (edited, { id }) => setBypassed(edited, id, true),
    preset
  )
}

/** A pedal precedes the first block of a later rank. Other types follow the last of an earlier one. */
function findLocation(preset: Preset, chain: Path[], type: BlockType): BlockLocation {
  const rank = SIGNAL_ORDER.indexOf(type)
  const blocks = chain.flatMap((path) => path.blocks).filter((block) => getRank(block) >= 0)
  const isBeforeAmp = rank < SIGNAL_ORDER.indexOf('amp')
  const nextBlock = isBeforeAmp ? blocks.find((block) => getRank(block) > rank) : undefined
  if (nextBlock) return getLocationBefore(preset, nextBlock)
  const previousBlock = blocks.filter((block) => getRank(block) <= rank).at(-1)
  if (previousBlock) return getLocationAfter(preset, previousBlock)
  return { path: chain[0].label, section: 'before', index: 0 }
}

function getRank({ type }: Block): number {
  return SIGNAL_ORDER.indexOf(type)
}
