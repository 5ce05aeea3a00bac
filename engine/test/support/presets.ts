import type { BlockType } from '@tonekiln/rig/catalog/catalog'
import { createBlock, createPreset } from '@tonekiln/rig/model/defaults'
import { createId } from '@tonekiln/rig/model/fields'
import { flattenLayout, type PathLayout } from '@tonekiln/rig/model/path-layout'
import type { Block, Path, Preset } from '@tonekiln/rig/model/preset'
import { parseParameterValue } from '../../node/parse-effect'

/** A choice may be given by its option's id, as in `{ voicing: 'tape' }`. */
export type TestParameters = Record<string, number | string>

export function resolveParameters(type: BlockType, params: TestParameters) {
  const entries = Object.entries(params).map(
    ([id, value]) => [id, parseParameterValue(type, id, String(value))] as const
  )
  return Object.fromEntries(entries)
}

export function createTestBlock(
  type: BlockType,
  params: TestParameters = {},
  fields: Partial<Block> = {}
): Block {
  return { ...createBlock(type, resolveParameters(type, params)), ...fields }
}

/** A block whose content hash, read as a number, is `fileIndex`. */
export function createFileBlock(type: 'amp' | 'cab', fileIndex = 0) {
  const contentHash = String(fileIndex).padStart(64, '0')
  return createTestBlock(
    type,
    { voicing: 0 },
    { file: { modelFileId: createId(), contentHash, name: `File ${fileIndex}` } }
  )
}

/** A preset with `blocks` in path A. */
export function createChainPreset(blocks: Block[], fields: Partial<Preset> = {}): Preset {
  return { ...createRoutedPreset({ blocks }), ...fields }
}

export function createRoutedPreset(pathA: Partial<Path>, pathB: Partial<Path> = {}): Preset {
  const { paths } = createPreset()
  return createPreset({
    paths: [
      { ...paths[0], ...pathA },
      { ...paths[1], ...pathB },
    ],
  })
}

/** The blocks of a path that splits into two lanes. */
export function createSplitBlocks(
  sections: Partial<PathLayout>,
  { split = {}, mixer = {} }: { split?: TestParameters; mixer?: TestParameters } = {}
): Block[] {
  const fork = { split: createTestBlock('split', split), mixer: createTestBlock('mixer', mixer) }
  return flattenLayout({ before: [], lane1: [], lane2: [], after: [], fork, ...sections })
}
