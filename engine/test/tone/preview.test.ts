import { setImmediate } from 'node:timers/promises'
import { createPreset } from '@tonekiln/rig/model/defaults'
import { expect, test, vi } from 'vitest'
import { openPreview } from '../../src/analysis/preview'
import { createFrameSource } from '../../src/streaming/paged-audio'
import { estimateFrequency, measurePeak } from '../support/measurements'
import { concatenateSignals, createSine, sliceSeconds } from '../support/signals'
import { createTestEngine } from '../support/test-engine'

const TONE = createSine(220, { seconds: 2, amplitude: 0.4 })
const SLICE_FRAMES = 4800

async function startPreview(range = {}, engineOptions = {}) {
  const engine = await createTestEngine(createPreset(), engineOptions)
  const listeners = { onPositionChanged: vi.fn(), onEnded: vi.fn(), onError: vi.fn() }
  const preview = openPreview(engine.client.connection, createFrameSource([TONE]), listeners)
  preview.playRange({ startFrame: 0, endFrame: TONE.length, gain: 1, isSolo: false, ...range })

  /** The client serves pages between slices. The input is constant. */
  async function playSlices(sliceCount, inputValue = 0) {
    const slices = []
    while (slices.length < sliceCount) {
      await setImmediate()
      slices.push((await engine.render(new Float32Array(SLICE_FRAMES).fill(inputValue)))[0])
    }
    return concatenateSignals(...slices)
  }
  return { ...listeners, preview, playSlices }
}

test.each([8000, 44_100, 48_000, 96_000])(
  'a preview keeps its pitch at %i Hz',
  async (sampleRate) => {
    const { playSlices } = await startPreview({}, { sampleRate })
    expect(estimateFrequency(await playSlices(3), { sampleRate })).toBeCloseTo(220, 0)
  }
)

test('a preview plays at its gain', async () => {
  const { playSlices } = await startPreview({ gain: 0.5 })
  expect(measurePeak(await playSlices(2))).toBeCloseTo(0.2, 3)
})

test('a preview stops at the end of its range and reports it once', async () => {
  const { playSlices, onEnded } = await startPreview({ endFrame: SLICE_FRAMES })
  expect(measurePeak(sliceSeconds(await playSlices(3), 0.15))).toBe(0)
  expect(onEnded).toHaveBeenCalledOnce()
})

test('the rig sounds beside a preview', async () => {
  const { playSlices } = await startPreview({ gain: 0 })
  expect((await playSlices(2, 0.1)).at(-1)).toBeCloseTo(0.1)
})

test('a solo preview mutes the rig', async () => {
  const { playSlices } = await startPreview({ gain: 0, isSolo: true })
  expect((await playSlices(2, 0.1)).at(-1)).toBeCloseTo(0, 6)
})

test('the rig returns after a solo preview without a command from the client', async () => {
  const { playSlices } = await startPreview({ endFrame: SLICE_FRAMES, isSolo: true })
  expect((await playSlices(5, 0.1)).at(-1)).toBeCloseTo(0.1)
})

test('starting at a peak and closing make no step larger than those of the tone', async () => {
  const measureLargestStep = (samples) =>
    measurePeak(samples.map((sample, frame) => sample - (samples[frame - 1] ?? 0)))
  const { playSlices, preview } = await startPreview({ startFrame: 55 })
  const playing = await playSlices(1)
  preview.close()
  const output = concatenateSignals(playing, await playSlices(1))
  expect(measureLargestStep(output)).toBeLessThan(1.1 * measureLargestStep(TONE))
})
