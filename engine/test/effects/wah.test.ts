import { describe, expect, it } from 'vitest'
import {
  CLICK_LIMIT_DECIBELS,
  CLICK_TONE_HERTZ,
  measureClickDecibels,
  measureResponseDecibels,
  measureToneDecibels,
} from '../support/measurements'
import { renderBlock } from '../support/render-block'
import { createImpulse, createSine, sliceSeconds } from '../support/signals'

const IMPULSE = createImpulse({ seconds: 0.2 })

describe('wah', () => {
  it.each([
    ['classic', 0, 380],
    ['classic', 100, 2200],
    ['vocal', 0, 440],
    ['vocal', 100, 1600],
    ['bass', 0, 200],
    ['bass', 100, 1800],
  ])('%s at position %i peaks at %i Hz', async (voicing, position, hertz) => {
    const { left } = await renderBlock('wah', IMPULSE, { params: { voicing, position } })
    const [below, peak, above] = [0.97, 1, 1.03].map((ratio) =>
      measureResponseDecibels(left, hertz * ratio)
    )
    expect(peak).toBeGreaterThan(Math.max(below, above, 6))
  })

  it('keeps the fundamental of a bass', async () => {
    const { left } = await renderBlock('wah', IMPULSE, {
      params: { voicing: 'bass', position: 100 },
    })
    expect(measureResponseDecibels(left, 41)).toBeGreaterThan(-5)
  })

  it.each([
    [0, 100],
    [100, 0],
  ])('does not click when the pedal jumps from %i to %i', async (start, end) => {
    const { left } = await renderBlock('wah', createSine(CLICK_TONE_HERTZ, { seconds: 0.2 }), {
      params: { position: start },
      changes: [{ frame: 4850, params: { position: end } }],
    })
    expect(measureClickDecibels(left)).toBeLessThan(CLICK_LIMIT_DECIBELS)
  })

  it('opens the envelope filter on louder input', async () => {
    expect(await measureTrebleGainDb('envelope', 0.4)).toBeGreaterThan(
      (await measureTrebleGainDb('envelope', 0.004)) + 20
    )
  })

  it('closes the downward envelope filter on louder input', async () => {
    expect(await measureTrebleGainDb('envelopeDown', 0.4)).toBeLessThan(
      (await measureTrebleGainDb('envelopeDown', 0.004)) - 20
    )
  })
})

async function measureTrebleGainDb(voicing, amplitude) {
  const input = createSine(2000, { seconds: 0.3, amplitude })
  const { left } = await renderBlock('wah', input, { params: { voicing } })
  return measureToneDecibels(sliceSeconds(left, 0.2), 2000) - measureToneDecibels(input, 2000)
}
