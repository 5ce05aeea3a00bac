import { expect, test } from 'vitest'
import { PracticeAction, TempoSource } from '../../protocol/practice'
import { sendMidiBytes, setMidiFilter } from '../../src/midi/midi-input'
import { createImpulses, findOnsets } from '../support/onsets'
import { createPracticeEngine } from '../support/practice-engine'
import { createNoise } from '../support/signals'

const SAMPLE_RATE = 16_000
const TIMING_CLOCK = 0xf8
const START = 0xfa
const JITTER_SECONDS = createNoise({ amplitude: 0.004 })

/** A sender whose ticks arrive up to 4 ms early or late, timestamps included. */
async function connectClock(settings = {}) {
  const engine = await createPracticeEngine({ sampleRate: SAMPLE_RATE, settings })
  const { connection } = engine.client
  let frame = 0
  let tickSeconds = 0
  let tickCount = 0

  function sendBytes(...bytes) {
    sendMidiBytes(connection, Uint8Array.from(bytes), {
      timeMilliseconds: (frame / SAMPLE_RATE) * 1000,
    })
  }

  /** Returns the times of the output's onsets. With `hasNote`, an impulse is played after one beat. */
  async function playBeats(beatCount, tempoBpm, hasNote = false) {
    const noteFrames = hasNote ? [(tickSeconds + 60 / tempoBpm) * SAMPLE_RATE] : []
    const onsetSeconds = []
    for (let tick = 0; tick < beatCount * 24; tick++) {
      sendBytes(TIMING_CLOCK)
      tickSeconds += 60 / tempoBpm / 24
      const frameCount =
        Math.round((tickSeconds + JITTER_SECONDS[tickCount++]) * SAMPLE_RATE) - frame
      const [output] = await engine.play(
        createImpulses(
          frameCount,
          noteFrames.map((noteFrame) => noteFrame - frame)
        )
      )
      onsetSeconds.push(...findOnsets(output, 0.1).map((onset) => (frame + onset) / SAMPLE_RATE))
      frame += frameCount
    }
    return onsetSeconds
  }

  setMidiFilter(connection, null, true)
  sendBytes(START)
  return { engine, playBeats }
}

test('a loop stays within 3 ms of a jittery clock for 100 bars', async () => {
  const tempoBpm = 127.7
  const { engine, playBeats } = await connectClock({
    looper: { isSnappedToBars: true },
    metronome: { levelDb: -Infinity },
  })
  await playBeats(7, tempoBpm)
  engine.perform(PracticeAction.RecordLoop)
  await playBeats(1, tempoBpm)
  await playBeats(3, tempoBpm, true)
  engine.perform(PracticeAction.RecordLoop)
  const onsetSeconds = await playBeats(400, tempoBpm)
  const errors = onsetSeconds.map((seconds, bar) =>
    Math.abs(seconds - ((13 + bar * 4) * 60) / tempoBpm)
  )
  expect(errors).toHaveLength(100)
  expect(Math.max(...errors)).toBeLessThan(0.003)
})

test('the tempo follows a jump of the clock within two bars', async () => {
  const { engine, playBeats } = await connectClock()
  await playBeats(8, 140)
  await playBeats(8, 90)
  expect(engine.status.tempoBpm).toBeCloseTo(90, 0)
})

test("the rig's tempo returns when the clock stops", async () => {
  const { engine, playBeats } = await connectClock()
  await playBeats(4, 140)
  await engine.play(1.2)
  expect(engine.status).toMatchObject({ tempoBpm: 120, tempoSource: TempoSource.Rig })
})
