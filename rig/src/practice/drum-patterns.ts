import type { TimeSignature } from './meters'
import { BLUES_PATTERNS } from './patterns/blues'
import { STRAIGHT_FILLS, TRIPLET_FILLS } from './patterns/fills'
import { parseBars, type DrumBar, type DrumPattern } from './patterns/notation'
import { OTHER_METER_PATTERNS } from './patterns/other-meters'
import { POP_PATTERNS } from './patterns/pop'
import { ROCK_PATTERNS } from './patterns/rock'
import { WORLD_PATTERNS } from './patterns/world'

export const DRUM_STYLES = [
  { name: 'Rock and metal', patterns: ROCK_PATTERNS },
  { name: 'Pop, funk and country', patterns: POP_PATTERNS },
  { name: 'Blues and jazz', patterns: BLUES_PATTERNS },
  { name: 'Latin and reggae', patterns: WORLD_PATTERNS },
  { name: 'Other meters', patterns: OTHER_METER_PATTERNS },
]

export const DRUM_PATTERNS = DRUM_STYLES.flatMap(({ patterns }) => patterns)

const SOFT_FILL_VELOCITY = 0.75

/** The pattern with `patternId` if it is in `timeSignature`, or else the first one that is. */
export function resolveDrumPattern(patternId: string, timeSignature: TimeSignature): DrumPattern {
  const candidates = DRUM_PATTERNS.filter((pattern) => pattern.timeSignature === timeSignature)
  return candidates.find(({ id }) => id === patternId) ?? candidates[0]
}

/** Whole bars that start like the pattern's first and end in a fill. */
export function createFillBars({ lines, swungNote, hasSoftFills }: DrumPattern): DrumBar[] {
  const [grooveBar] = parseBars(lines)
  const scale = hasSoftFills ? SOFT_FILL_VELOCITY : 1
  return (swungNote === 'none' ? TRIPLET_FILLS : STRAIGHT_FILLS).map((fillLines) => {
    const fill = parseBars(fillLines)[0].slice(-grooveBar.length)
    const scaledFill = fill.map((velocities) => velocities.map((velocity) => velocity * scale))
    return [...grooveBar.slice(0, -fill.length), ...scaledFill]
  })
}
