import { collectChunks, createByteSource } from '@tonekiln/rig/archive/byte-source'
import { listZipEntries } from '@tonekiln/rig/archive/zip-reader'
import { writeZip } from '@tonekiln/rig/archive/zip-writer'
import fc from 'fast-check'
import { mkdirSync, readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, test } from 'vitest'
import { generateCapture } from '../../../engine/test/support/captures'
import { measureErrorToSignalDecibels } from '../../../engine/test/support/measurements'
import { createSine } from '../../../engine/test/support/signals'
import { startTestPhone } from '../support/start-test-phone'
import { openDecodedAudio } from '@/services/audio/phone/decoded-audio'
import { createPhoneJobRunner } from '@/services/audio/phone/job-runner'

describe('storing decoded samples', () => {
  function storeSamples(pieces, { channelCount = 1, bytesPerSample = 4, isFloat = false }) {
    const { driver } = startTestPhone()
    const directory = join(driver.directory, 'pcm')
    mkdirSync(directory)
    for (const piece of pieces)
      driver.call('appendPcm', [channelCount, bytesPerSample, Number(isFloat)], piece)
    const readSamples = (name) => [
      ...new Float32Array(new Uint8Array(readFileSync(join(directory, name))).buffer),
    ]
    return readdirSync(directory).map(readSamples)
  }

  test.each([
    ['8-bit', Uint8Array.of(0, 192), { bytesPerSample: 1 }],
    ['16-bit', Int16Array.of(-32768, 16384), { bytesPerSample: 2 }],
    ['24-bit', Uint8Array.of(0, 0, 0x80, 0, 0, 0x40), { bytesPerSample: 3 }],
    ['32-bit', Int32Array.of(-(2 ** 31), 2 ** 30), {}],
    ['float', Float32Array.of(-1, 0.5), { isFloat: true }],
  ])('converts %s samples', (_name, samples, format) => {
    expect(storeSamples([samples], format)).toEqual([[-1, 0.5]])
  })

  test('keeps the first two channels of each piece', () => {
    const pieces = [Float32Array.of(1, 2, 3, 4, 5, 6), Float32Array.of(7, 8, 9)]
    expect(storeSamples(pieces, { channelCount: 3, isFloat: true })).toEqual([
      [1, 4, 7],
      [2, 5, 8],
    ])
  })

  test('replaces non-finite samples with silence', () => {
    expect(storeSamples([Float32Array.of(NaN, Infinity)], { isFloat: true })).toEqual([[0, 0]])
  })

  test('reports a directory that cannot be written', () => {
    const { driver } = startTestPhone()
    expect(driver.call('appendPcm', [1, 2, 0], Int16Array.of(1)).result).toBe(-1)
  })
})

describe('decoded audio', () => {
  function openTone(fileRate, maxDurationSeconds = 60) {
    const samples = createSine(1000, { seconds: 2, sampleRate: fileRate })
    const channels = [createByteSource(new Uint8Array(samples.buffer))]
    const files = { channels, sampleRate: fileRate, remove: () => {} }
    const options = { sampleRate: 48_000, maxDurationSeconds }
    return openDecodedAudio(startTestPhone().engineModule, files, options)
  }

  test.each([44_100, 48_000])('reads a %i Hz file at the rate of the engine', async (fileRate) => {
    const [samples] = await (await openTone(fileRate)).readFrames(50_001, 4096)
    const expected = createSine(1000, { seconds: 2 }).subarray(50_001, 50_001 + 4096)
    expect(measureErrorToSignalDecibels(samples, expected)).toBeLessThan(-80)
  })

  test('refuses a file over the limit', async () => {
    await expect(openTone(48_000, 1)).rejects.toThrow('too long')
  })
})

describe('a job', () => {
  const input = { bytes: generateCapture('a2-lite') }

  test('inspects a capture on a native thread', async () => {
    const jobs = createPhoneJobRunner(startTestPhone().engineModule)
    expect(await jobs.runJob('inspectLibraryFile', input)).toMatchObject({
      loudnessDb: expect.any(Number),
    })
  })

  test('rejects if its engine traps', async () => {
    const { driver, engineModule } = startTestPhone()
    driver.call('injectTrap')
    await expect(
      createPhoneJobRunner(engineModule).runJob('inspectLibraryFile', input)
    ).rejects.toThrow('trapped')
  })
})

test("a zip entry with the native checksum passes the reader's check", async () => {
  const { computeCrc32 } = startTestPhone().engineModule
  const property = fc.asyncProperty(fc.array(fc.uint8Array()), async (chunks) => {
    const archive = writeZip([{ name: 'entry', chunks, isCompressed: false }], computeCrc32)
    const source = createByteSource(await collectChunks(archive))
    const [entry] = await listZipEntries(source, { subject: 'This file', maxBytes: Infinity })
    expect(await entry.readBytes()).toEqual(await collectChunks(chunks))
  })
  await fc.assert(property)
})
