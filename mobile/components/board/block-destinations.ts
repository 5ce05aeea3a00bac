import {
  getPathLayout,
  SECTIONS,
  type BlockLocation,
  type Section,
} from '@tonekiln/rig/model/path-layout'
import type { Preset } from '@tonekiln/rig/model/preset'
import { getBlockLocation, getPath } from '@tonekiln/rig/model/preset-queries'

const SECTION_NAMES: Record<Section, string> = {
  before: 'before the split',
  lane1: 'lane 1',
  lane2: 'lane 2',
  after: 'after the mixer',
}
const NEXT_SECTIONS: Partial<Record<Section, Section>> = {
  before: 'lane1',
  lane1: 'after',
  lane2: 'after',
}
const PREVIOUS_SECTIONS: Partial<Record<Section, Section>> = {
  lane1: 'before',
  lane2: 'before',
  after: 'lane1',
}

/** The destination one step along the signal, across a Split or a Mixer if one is next. */
export function findAdjacentLocation(
  preset: Preset,
  blockId: string,
  direction: 1 | -1
): BlockLocation | undefined {
  const origin = getBlockLocation(preset, blockId)
  const layout = getPathLayout(getPath(preset, origin.path))
  const index = origin.index + direction
  if (index >= 0 && index < layout[origin.section].length) return { ...origin, index }
  const section = (direction > 0 ? NEXT_SECTIONS : PREVIOUS_SECTIONS)[origin.section]
  if (!layout.fork || !section) return undefined
  return { path: origin.path, section, index: direction > 0 ? 0 : layout[section].length }
}

/** The end of every section that does not hold the block. */
export function listOtherSections(preset: Preset, blockId: string) {
  const origin = getBlockLocation(preset, blockId)
  return preset.paths.flatMap((path) => {
    const layout = getPathLayout(path)
    return (layout.fork ? SECTIONS : SECTIONS.slice(0, 1))
      .filter((section) => path.label !== origin.path || section !== origin.section)
      .map((section) => ({
        label: `Path ${path.label}${layout.fork ? `, ${SECTION_NAMES[section]}` : ''}`,
        location: { path: path.label, section, index: layout[section].length },
      }))
  })
}

/** Converts a drop target, which counts the dragged block, to the destination of `moveBlock`. */
export function getDropDestination(
  origin: BlockLocation,
  target: BlockLocation
): BlockLocation | undefined {
  if (origin.path !== target.path || origin.section !== target.section) return target
  const index = target.index > origin.index ? target.index - 1 : target.index
  return index === origin.index ? undefined : { ...target, index }
}
