import { createStarterPreset } from '@tonekiln/rig/presets/starters/starter'
import { STARTER_GROUPS } from '@tonekiln/rig/presets/starters/starter-groups'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, test } from 'vitest'
import { decodeWav } from '../src/audio-file/decode-wav'
import { sliceSeconds } from './support/signals'
import {
  measureLoudnessDecibels,
  renderAtPlayingLevel,
  STARTER_LOUDNESS_DECIBELS,
} from './support/starter-loudness'

const RECORDINGS = {
  Guitar: ['Hammer Lead - Guitar.wav', 'Jazz Hop - Guitar.wav', 'Raid - Guitar.wav'],
  Bass: ['Downtown - Bass.wav'],
  Voice: ['vocal-singing-female.wav'],
}

describe.each(STARTER_GROUPS)('$instrument recordings', ({ instrument, starters }) => {
  test.each(starters)('$name averages within 1 dB of the common loudness', async (starter) => {
    let meanLoudness = 0
    for (const fileName of RECORDINGS[instrument]) {
      const { channels } = decodeWav(readFileSync(join(process.env.CORPUS_DIR, 'di', fileName)))
      const input = sliceSeconds(channels[0], 0, 8)
      const output = await renderAtPlayingLevel(createStarterPreset(starter), input)
      meanLoudness += measureLoudnessDecibels(output) / RECORDINGS[instrument].length
    }
    expect(Math.abs(meanLoudness - STARTER_LOUDNESS_DECIBELS)).toBeLessThan(1)
  })
})
