import { createPreset } from '@tonekiln/rig/model/defaults'
import { expect, test } from 'vitest'
import { measureRoundTripFrames } from '../../src/input/round-trip'
import { createNoise, createPluckedNote, createSilence } from '../support/signals'
import { createTestEngine } from '../support/test-engine'

const BUFFER_FRAMES = 256
/** Longer than a whole measurement. */
const SIGNAL = { seconds: 4 }

/** Runs a muted engine whose output returns to its input, on top of `background`. */
async function measureLoopback({
  delayFrames = 1000,
  gain = 1,
  background = createSilence(SIGNAL),
}) {
  const engine = await createTestEngine(createPreset())
  engine.client.setMuted(true)
  const input = background.slice()
  const result = Promise.allSettled([measureRoundTripFrames(engine.client.connection, 0)])
  for (let offset = 0; offset < input.length; offset += BUFFER_FRAMES) {
    const [output] = await engine.render(input.subarray(offset, offset + BUFFER_FRAMES))
    output.forEach((sample, frame) => (input[offset + delayFrames + frame] += sample * gain))
  }
  return (await result)[0]
}

test.each([256, 1237, 24_000])(
  'a cable with a delay of %i frames is measured exactly',
  async (delayFrames) => {
    expect((await measureLoopback({ delayFrames })).value).toBe(delayFrames)
  }
)

test('a quiet, inverted return is found in noise of the same level', async () => {
  const background = createNoise({ ...SIGNAL, amplitude: 0.002 })
  expect((await measureLoopback({ delayFrames: 900, gain: -0.02, background })).value).toBe(900)
})

test.each([
  { name: 'silence', background: createSilence(SIGNAL) },
  { name: 'noise', background: createNoise(SIGNAL) },
  { name: 'a played note', background: createPluckedNote(330, SIGNAL) },
])('without a cable, $name gives no figure', async ({ background }) => {
  const { reason } = await measureLoopback({ gain: 0, background })
  expect(reason.message).toContain('Connect output 1 to input 1')
})
