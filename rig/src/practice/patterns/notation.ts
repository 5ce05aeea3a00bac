import type { TimeSignature } from '../meters'

export type DrumName = (typeof DRUM_NAMES)[number]

/**
 * A line of steps for each drum: `X` is an accent, `x` a normal stroke, `o` a soft one, `g` a ghost
 * note and `.` a rest. `|` separates bars, and spaces mean nothing.
 */
export type DrumLines = Partial<Record<DrumName, string>>

/** For each step, the velocity from 0 to 1 of each of `DRUM_NAMES`. */
export type DrumBar = number[][]

export interface DrumPattern {
  /** Stored in settings, so never changed once released. */
  id: string
  name: string
  timeSignature: TimeSignature
  /** The note that swing delays. A pattern written in groups of three has none. */
  swungNote: 'eighth' | 'sixteenth' | 'none'
  /** Straight if absent. */
  swingPercent?: number
  hasSoftFills?: boolean
  lines: DrumLines
}

/** In the order of the engine's `DrumVoice`. */
export const DRUM_NAMES = [
  'kick',
  'snare',
  'stick',
  'hat',
  'openHat',
  'ride',
  'crash',
  'highTom',
  'midTom',
  'floorTom',
  'cowbell',
] as const

const VELOCITIES: Record<string, number> = { X: 1, x: 0.84, o: 0.62, g: 0.36, '.': 0 }

export function parseBars(lines: DrumLines): DrumBar[] {
  const barsByDrum = DRUM_NAMES.map((name) => lines[name]?.replaceAll(' ', '').split('|'))
  const firstBars = barsByDrum.find((bars) => bars !== undefined) ?? []
  return firstBars.map((firstBar, barIndex) =>
    Array.from(firstBar, (_, step) =>
      barsByDrum.map((bars) => (bars ? VELOCITIES[bars[barIndex][step]] : 0))
    )
  )
}
