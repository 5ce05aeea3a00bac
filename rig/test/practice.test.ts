import fc from 'fast-check'
import { expect, test } from 'vitest'
import { backingTrackSchema, MAX_CUES } from '../src/model/practice'
import {
  addCue,
  createBackingTrack,
  MIN_REGION_SECONDS,
  setLoopEnd,
  setLoopStart,
} from '../src/practice/backing-track-edits'
import { createFillBars, DRUM_PATTERNS, resolveDrumPattern } from '../src/practice/drum-patterns'
import { METERS, TIME_SIGNATURES } from '../src/practice/meters'
import { parseBars } from '../src/practice/patterns/notation'

const TRACK = createBackingTrack('Live at 9.30.mp3', 'a'.repeat(64), 100)

test('there are at least 24 patterns, each with its own id', () => {
  expect(DRUM_PATTERNS.length).toBeGreaterThanOrEqual(24)
  expect(new Set(DRUM_PATTERNS.map(({ id }) => id)).size).toBe(DRUM_PATTERNS.length)
})

test.each(DRUM_PATTERNS)(
  '$name and its fills divide their bars evenly, in known strokes',
  (pattern) => {
    const bars = [...parseBars(pattern.lines), ...createFillBars(pattern)]
    expect(new Set(bars.map(({ length }) => length)).size).toBe(1)
    expect(bars[0].length % METERS[pattern.timeSignature].pulsesPerBar).toBe(0)
    expect(bars.flat(2).every((velocity) => velocity >= 0 && velocity <= 1)).toBe(true)
  }
)

test.each(TIME_SIGNATURES)('%s has a pattern', (timeSignature) => {
  expect(resolveDrumPattern('unknown', timeSignature).timeSignature).toBe(timeSignature)
})

test('a track is named after its file, without the extension', () => {
  expect(TRACK.name).toBe('Live at 9.30')
})

test('any edits leave a valid track, with a playable region and cues in time order', () => {
  const edit = fc.constantFrom(setLoopStart, setLoopEnd, (track, seconds) =>
    addCue(track, seconds, 2)
  )
  const steps = fc.array(fc.tuple(edit, fc.double({ min: -5, max: 105, noNaN: true })))
  fc.assert(
    fc.property(steps, (edits) => {
      const track = backingTrackSchema.parse(
        edits.reduce((current, [apply, seconds]) => apply(current, seconds), TRACK)
      )
      const times = track.cues.map(({ timeSec }) => timeSec)
      expect(track.loopEnd - track.loopStart).toBeGreaterThan(MIN_REGION_SECONDS - 1e-9)
      expect(times).toEqual(times.toSorted((first, second) => first - second))
    })
  )
})

test('one cue too many is refused with the limit', () => {
  const seconds = Array.from({ length: MAX_CUES }, (_, index) => index)
  const track = seconds.reduce((current, timeSec) => addCue(current, timeSec, 1), TRACK)
  expect(() => addCue(track, 99, 1)).toThrow(`Limit: ${MAX_CUES} cues`)
})
