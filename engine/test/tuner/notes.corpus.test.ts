import { findNearestNote, formatNote } from '@tonekiln/rig/tuner/note'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { beforeAll, describe, expect, test } from 'vitest'
import { createOfflineTransport } from '../../node/offline-transport'
import { decodeWav } from '../../src/audio-file/decode-wav'
import { measurePitch } from '../../src/tuner/measure-pitch'
import { measurePeak } from '../support/measurements'

const DIRECTORY = join(process.env.CORPUS_DIR, 'notes')
const BELOW_E2_HERTZ = 80
const ATTACK_FRACTION = 0.05

describe.each(readdirSync(DIRECTORY))('%s', (fileName) => {
  let readings
  let attackSeconds

  beforeAll(async () => {
    const {
      sampleRate,
      channels: [samples],
    } = decodeWav(readFileSync(join(DIRECTORY, fileName)))
    const threshold = measurePeak(samples) * ATTACK_FRACTION
    attackSeconds = samples.findIndex((sample) => Math.abs(sample) > threshold) / sampleRate
    readings = (await measurePitch(await createOfflineTransport(sampleRate), samples)).filter(
      ({ hertz }) => hertz
    )
  })

  test('reads as its own note and octave from attack to end', () => {
    const notes = new Set(
      readings.map(({ hertz }) => formatNote(findNearestNote(hertz).noteNumber))
    )
    expect([...notes]).toEqual([fileName.match(/-(\w+)\.wav$/)[1].replace('s', '#')])
  })

  test('is read within 150 ms of the attack, or 250 ms below E2', () => {
    const [{ seconds, hertz }] = readings
    expect(seconds - attackSeconds).toBeLessThan(hertz < BELOW_E2_HERTZ ? 0.25 : 0.15)
  })
})
