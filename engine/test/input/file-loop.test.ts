import { createPreset } from '@tonekiln/rig/model/defaults'
import fc from 'fast-check'
import { setImmediate } from 'node:timers/promises'
import { expect, test, vi } from 'vitest'
import { InputSource } from '../../protocol/input'
import { PAGE_FRAMES } from '../../protocol/paged-audio'
import { INPUT_FILE_CODES, setInputSource } from '../../src/input/input-source'
import { createFrameSource, servePages } from '../../src/streaming/paged-audio'
import { measureErrorToSignalDecibels, measurePeak } from '../support/measurements'
import { concatenateSignals, createNoise, scaleSignal, sliceSeconds } from '../support/signals'
import { createTestEngine } from '../support/test-engine'

const EDGE_FADE_FRAMES = 240

async function startLoop(source, options = {}) {
  const engine = await createTestEngine(createPreset(), options)
  const onError = vi.fn()
  const serveFile = (file) => servePages(engine.client.connection, INPUT_FILE_CODES, file, onError)
  setInputSource(engine.client.connection, InputSource.File, 0)

  /** The client gets a turn only between slices of `sliceFrames`. */
  async function playFrames(frameCount, sliceFrames = 24_000) {
    const slices = []
    for (let offset = 0; offset < frameCount; offset += sliceFrames) {
      await setImmediate()
      const [slice] = await engine.render(
        new Float32Array(Math.min(sliceFrames, frameCount - offset))
      )
      slices.push(slice)
    }
    return concatenateSignals(...slices)
  }
  return { ...engine, onError, playFrames, serveFile, closeFile: serveFile(source) }
}

function repeatWithFades(samples, frameCount) {
  return new Float32Array(frameCount).map((_, frame) => {
    const index = frame % samples.length
    const edgeDistance = Math.min(index, samples.length - index)
    return samples[index] * Math.min(1, edgeDistance / EDGE_FADE_FRAMES)
  })
}

test('a file of any length repeats without a gap, at any block size', async () => {
  const noise = createNoise({ seconds: 5 })
  const frameCounts = fc.oneof(
    fc.integer({ min: 2, max: noise.length }),
    fc.constantFrom(50, PAGE_FRAMES, 32 * PAGE_FRAMES + 1, 41 * PAGE_FRAMES)
  )
  const blockSizes = fc.integer({ min: 32, max: 4096 })
  const property = fc.asyncProperty(frameCounts, blockSizes, async (frameCount, blockSize) => {
    const file = noise.subarray(0, frameCount)
    const loop = await startLoop(createFrameSource([file]), { blockSize })
    const output = await loop.playFrames(2 * frameCount + 1000)
    expect(measureErrorToSignalDecibels(output, repeatWithFades(file, output.length))).toBeLessThan(
      -120
    )
  })
  await fc.assert(property, { numRuns: 12 })
})

test('playback survives a client that stalls for over a second at a time', async () => {
  const file = createNoise({ seconds: 7 })
  const loop = await startLoop(createFrameSource([file]))
  const output = await loop.playFrames(480_000, 60_000)
  expect(measureErrorToSignalDecibels(output, repeatWithFades(file, output.length))).toBeLessThan(
    -120
  )
})

test('a stereo file plays as the mean of its channels', async () => {
  const left = createNoise({ seconds: 0.3 })
  const loop = await startLoop(createFrameSource([left, scaleSignal(left, 0.5)]))
  const expected = repeatWithFades(scaleSignal(left, 0.75), left.length)
  expect(measureErrorToSignalDecibels(await loop.playFrames(left.length), expected)).toBeLessThan(
    -120
  )
})

test('the engine reads only a few seconds ahead in a 20-minute file', async () => {
  const readFrames = vi.fn(async (_startFrame, frameCount) => [new Float32Array(frameCount)])
  const loop = await startLoop({ channelCount: 1, frameCount: 20 * 60 * 48_000, readFrames })
  await loop.playFrames(48_000)
  expect(readFrames.mock.calls.length * PAGE_FRAMES).toBeLessThan(4 * 48_000)
})

test('late pages of a closed file do not sound in the next one', async () => {
  const loop = await startLoop({
    channelCount: 1,
    frameCount: PAGE_FRAMES,
    readFrames: () => setImmediate([new Float32Array(PAGE_FRAMES).fill(0.5)]),
  })
  loop.closeFile()
  loop.serveFile(createFrameSource([new Float32Array(PAGE_FRAMES)]))
  expect(measurePeak(await loop.playFrames(PAGE_FRAMES))).toBe(0)
})

test('a page with a non-finite sample is silent, and the next page plays', async () => {
  const file = createNoise({ seconds: 0.3 }).fill(NaN, 1000, 1001)
  const output = await (await startLoop(createFrameSource([file]))).playFrames(file.length)
  expect(measurePeak(output.subarray(0, PAGE_FRAMES))).toBe(0)
  expect(
    measureErrorToSignalDecibels(sliceSeconds(output, 0.1, 0.2), sliceSeconds(file, 0.1, 0.2))
  ).toBeLessThan(-120)
})

test('a page that is too short is refused', async () => {
  const readFrames = async () => [new Float32Array(10)]
  const loop = await startLoop({ channelCount: 1, frameCount: PAGE_FRAMES, readFrames })
  await loop.playFrames(128)
  expect(loop.faults).toMatchObject([{ kind: 'refused-command' }])
})

test('a page that cannot be read is reported', async () => {
  const error = new Error('read failed')
  const readFrames = () => Promise.reject(error)
  const loop = await startLoop({ channelCount: 1, frameCount: PAGE_FRAMES, readFrames })
  await loop.playFrames(128)
  expect(loop.onError).toHaveBeenCalledWith(error)
})
