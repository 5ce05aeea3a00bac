import { expect, test, vi } from 'vitest'
import { measureWaveformPeaks } from '../../src/practice/waveform-peaks'
import { createFrameSource } from '../../src/streaming/paged-audio'

const FRAME_COUNT = 1_200_000

test.each([
  ['shares a read with others', 2500],
  ['is longer than a read', 10],
])('a bin that %s holds the peak of its own frames', async (_, binCount) => {
  const binFrames = FRAME_COUNT / binCount
  // The levels descend, so a bin that includes an earlier frame reads too high.
  const levels = Float32Array.from({ length: binCount }, (_, bin) => 1 - bin / binCount)
  const samples = new Float32Array(FRAME_COUNT)
  levels.forEach((level, bin) => samples.fill(level, bin * binFrames, (bin + 1) * binFrames))
  expect(await measureWaveformPeaks(createFrameSource([samples]), binCount)).toEqual(levels)
})

test('a resampled source is measured without resampling', async () => {
  const original = createFrameSource([new Float32Array(100).fill(0.5)])
  const source = { channelCount: 1, frameCount: 200, original, readFrames: vi.fn() }
  expect(await measureWaveformPeaks(source, 1)).toEqual(Float32Array.of(0.5))
})
