import { parsePreset } from '@tonekiln/rig/model/preset'
import { createStarterPreset } from '@tonekiln/rig/presets/starters/starter'
import { STARTER_GROUPS } from '@tonekiln/rig/presets/starters/starter-groups'
import { describe, expect, test } from 'vitest'
import { measureErrorToSignalDecibels } from './support/measurements'
import { concatenateSignals, createPluckedNote } from './support/signals'
import {
  measureLoudnessDecibels,
  renderAtPlayingLevel,
  STARTER_LOUDNESS_DECIBELS,
} from './support/starter-loudness'

const NOTE_FREQUENCIES = { Guitar: [110, 196, 330], Bass: [55, 73, 98], Voice: [262, 392, 494] }

describe.each(STARTER_GROUPS)('$instrument', ({ instrument, starters }) => {
  const notes = NOTE_FREQUENCIES[instrument].map((hertz) =>
    createPluckedNote(hertz, { seconds: 0.5 })
  )
  const input = concatenateSignals(...notes)

  test.each(starters)('$name is a valid preset', (starter) => {
    const preset = createStarterPreset(starter)
    expect(parsePreset(preset)).toEqual(preset)
  })

  test.each(starters)(
    '$name plays plucked notes within 4 dB of the common loudness',
    async (starter) => {
      const output = await renderAtPlayingLevel(createStarterPreset(starter), input)
      expect(Math.abs(measureLoudnessDecibels(output) - STARTER_LOUDNESS_DECIBELS)).toBeLessThan(4)
    }
  )

  test.each(starters)('every scene of $name differs audibly from the first', async (starter) => {
    const preset = createStarterPreset(starter)
    const [firstOutput] = await renderAtPlayingLevel(preset, input)
    for (let activeScene = 2; activeScene <= preset.scenes.length; activeScene++) {
      const [output] = await renderAtPlayingLevel({ ...preset, activeScene }, input)
      expect(measureErrorToSignalDecibels(output, firstOutput)).toBeGreaterThan(-25)
    }
  })
})
