import type { Block, Path, PathLabel } from './preset'

export const SECTIONS = ['before', 'lane1', 'lane2', 'after'] as const

export type Section = (typeof SECTIONS)[number]

/** A path without a split has all its blocks in `before`. */
export interface PathLayout extends Record<Section, Block[]> {
  fork?: { split: Block; mixer: Block }
}

export interface BlockLocation {
  path: PathLabel
  section: Section
  index: number
}

const LANE_BY_SECTION = { before: 0, lane1: 1, lane2: 2, after: 0 } as const

export function isRoutingBlock({ type }: Pick<Block, 'type'>): boolean {
  return type === 'split' || type === 'mixer'
}

export function getPathLayout({ blocks }: Path): PathLayout {
  const splitIndex = blocks.findIndex(({ type }) => type === 'split')
  const mixerIndex = blocks.findIndex(({ type }) => type === 'mixer')
  if (splitIndex < 0 || mixerIndex < splitIndex) {
    return { before: [...blocks], lane1: [], lane2: [], after: [] }
  }
  const laneBlocks = blocks.slice(splitIndex + 1, mixerIndex)
  return {
    before: blocks.slice(0, splitIndex),
    lane1: laneBlocks.filter(({ lane }) => lane === 1),
    lane2: laneBlocks.filter(({ lane }) => lane !== 1),
    after: blocks.slice(mixerIndex + 1),
    fork: { split: blocks[splitIndex], mixer: blocks[mixerIndex] },
  }
}

/** The inverse of `getPathLayout`. Sets each block's lane from its section. */
export function flattenLayout(layout: PathLayout): Block[] {
  const [before, lane1, lane2, after] = SECTIONS.map((section) =>
    layout[section].map((block) => assignLane(block, LANE_BY_SECTION[section]))
  )
  if (!layout.fork) return before
  const { split, mixer } = layout.fork
  return [...before, assignLane(split, 0), ...lane1, ...lane2, assignLane(mixer, 0), ...after]
}

function assignLane(block: Block, lane: Block['lane']): Block {
  return block.lane === lane ? block : { ...block, lane }
}
