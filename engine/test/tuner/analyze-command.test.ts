import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, describe, expect, test } from 'vitest'
import { analyzePitch } from '../../node/analyze-pitch'
import { encodeWav } from '../../src/audio-file/encode-wav'
import { createPluckedNote, createSilence, DEFAULT_SAMPLE_RATE } from '../support/signals'

const COMMAND_PATH = join(import.meta.dirname, '../../node/analyze-command.ts')
const directory = mkdtempSync(join(tmpdir(), 'tonekiln-analyze-'))

afterAll(() => rmSync(directory, { recursive: true }))

describe('analyze pitch', () => {
  test('prints the note and its cents as JSON', () => {
    const path = writeRecording(createPluckedNote(69.2957 * 2 ** (1.2 / 1200)))
    expect(runCommand('pitch', path).stdout).toBe('{"note":"C#2","cents":1.2}\n')
  })

  test('exits with 1 and the usage for an unknown analysis', () => {
    expect(runCommand('tempo')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^Usage:/),
    })
  })

  test('finds an instrument on the right channel', async () => {
    const path = writeRecording(createSilence(), createPluckedNote(110))
    expect((await analyzePitch([path])).note).toBe('A2')
  })

  test('gives no note for silence', async () => {
    expect(await analyzePitch([writeRecording(createSilence())])).toEqual({
      note: null,
      cents: null,
    })
  })
})

function writeRecording(...channels) {
  const path = join(directory, 'note.wav')
  writeFileSync(path, encodeWav({ sampleRate: DEFAULT_SAMPLE_RATE, channels }))
  return path
}

function runCommand(...argumentList) {
  return spawnSync(process.execPath, ['--import', 'tsx', COMMAND_PATH, ...argumentList], {
    encoding: 'utf8',
    timeout: 60_000,
  })
}
