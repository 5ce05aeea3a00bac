import { describe, expect, test } from 'vitest'
import {
  computeSpectrum,
  measureBandDecibels,
  measureErrorToSignalDecibels,
  measureRmsDecibels,
} from '../support/measurements'
import { renderBlock } from '../support/render-block'
import {
  measureCorrelation,
  measureDecaySeconds,
  measureEchoDensity,
  measureRingingDecibels,
} from '../support/reverb-measurements'
import {
  concatenateSignals,
  createImpulse,
  createSilence,
  createToneBurst,
  sliceSeconds,
} from '../support/signals'
import { measureCentroidMilliseconds } from '../support/pitch-measurements'

describe.each(['room', 'hall', 'plate', 'spring', 'shimmer'])('%s', (voicing) => {
  test.each([0.3, 1.5, 6])('decays within 15 percent of a setting of %d s', async (decay) => {
    const { left } = await renderImpulse({ voicing, decay }, decay + 0.2)
    expect(Math.abs(measureDecaySeconds(left) / decay - 1)).toBeLessThan(0.15)
  })

  test('is as dense as noise after 200 ms', async () => {
    const { left } = await renderImpulse({ voicing }, 0.25)
    expect(measureEchoDensity(sliceSeconds(left, 0.2))).toBeGreaterThan(0.85)
  })

  test('has no ringing frequencies in its tail', async () => {
    const { left } = await renderImpulse({ voicing, decay: 6 }, 1.5)
    expect(measureRingingDecibels(sliceSeconds(left, 1))).toBeLessThan(13)
  })

  test('has unrelated left and right tails', async () => {
    const { left, right } = await renderImpulse({ voicing }, 0.5)
    expect(Math.abs(measureCorrelation(left, right))).toBeLessThan(0.2)
  })

  test('loses treble sooner with more damping', async () => {
    const treble = { lowHertz: 3000, highHertz: 6000 }
    const bright = await renderImpulse({ voicing, decay: 1, shimmer: 0, damping: 0 }, 1)
    const dark = await renderImpulse({ voicing, decay: 1, shimmer: 0, damping: 100 }, 1)
    expect(measureDecaySeconds(dark.left, treble)).toBeLessThan(
      0.9 * measureDecaySeconds(bright.left, treble)
    )
  })
})

test('the pre-delay moves the whole response', async () => {
  const immediate = await renderImpulse({ preDelay: 0, modulation: 0 }, 0.3)
  const delayed = await renderImpulse({ preDelay: 100, modulation: 0 }, 0.4)
  expect(
    measureErrorToSignalDecibels(sliceSeconds(delayed.left, 0.1), immediate.left)
  ).toBeLessThan(-100)
})

test('a spring delivers treble later than bass', async () => {
  const params = { voicing: 'spring', preDelay: 0, mix: 100 }
  const measureArrival = async (hertz) => {
    const input = concatenateSignals(
      createToneBurst(hertz, { seconds: 0.006 }),
      createSilence({ seconds: 0.052 })
    )
    return measureCentroidMilliseconds((await renderBlock('reverb', input, { params })).left)
  }
  expect(await measureArrival(3200)).toBeGreaterThan((await measureArrival(600)) + 4)
})

test('Shimmer adds the octave to the tail', async () => {
  const input = concatenateSignals(createToneBurst(440, { seconds: 0.1 }), createSilence())
  const measureOctave = async (shimmer) => {
    const { left } = await renderBlock('reverb', input, {
      params: { voicing: 'shimmer', shimmer, mix: 100 },
    })
    const spectrum = computeSpectrum(sliceSeconds(left, 0.5))
    return measureBandDecibels(spectrum, 800, 960) - measureBandDecibels(spectrum, 400, 480)
  }
  expect(await measureOctave(0)).toBeLessThan(-60)
  expect(await measureOctave(100)).toBeGreaterThan(-6)
})

test('the shimmer loop is stable at its longest and brightest setting', async () => {
  const params = { voicing: 'shimmer', decay: 20, shimmer: 100, damping: 0, highCut: 16_000 }
  const { left } = await renderImpulse(params, 12)
  expect(measureRmsDecibels(sliceSeconds(left, 11))).toBeLessThan(
    measureRmsDecibels(sliceSeconds(left, 0, 1)) - 20
  )
})

function renderImpulse(params, seconds) {
  return renderBlock('reverb', createImpulse({ seconds }), { params: { mix: 100, ...params } })
}
