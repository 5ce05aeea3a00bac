import { MEGABYTE } from '@tonekiln/rig/limits'
import { createMapping } from '@tonekiln/rig/midi/mapping-edits'
import { createPreset } from '@tonekiln/rig/model/defaults'
import { describe, expect, test } from 'vitest'
import { loadEngineModule } from '../../node/offline-transport'
import { PracticeEvent } from '../../protocol/practice'
import { EngineClient } from '../../src/client/engine-client'
import { encodeGlobalMappings } from '../../src/midi/compile-mappings'
import { sendMidiBytes, setMidiFilter } from '../../src/midi/midi-input'
import { createWasmOfflineTransport } from '../../wasm/offline-transport'
import { CONTROL_CHANGE } from '../support/midi-engine'
import { createNoise, DEFAULT_SAMPLE_RATE } from '../support/signals'

const TIMING_CLOCK = 0xf8
const METRONOME_CC = 80
const TAP_CC = 81

describe('the tempo', () => {
  test('follows a clock whose ticks are delivered up to 40 ms late', async () => {
    const delays = createNoise({ amplitude: 40 })
    const ticks = createTicks(137).map((tick, index) => ({
      ...tick,
      delayMilliseconds: Math.abs(delays[index]),
    }))
    expect(await playMessages(ticks)).toBeCloseTo(137, 0)
  })

  test('stays with the first of two clocks', async () => {
    const otherTicks = createTicks(90).map((tick) => ({ ...tick, sourceIndex: 1 }))
    const ticks = [...createTicks(137), ...otherTicks].sort(
      (left, right) => left.timeMilliseconds - right.timeMilliseconds
    )
    expect(await playMessages(ticks)).toBeCloseTo(137, 0)
  })

  test('ignores a clock that is turned off', async () => {
    expect(await playMessages(createTicks(137), { followsClock: false })).toBe(120)
  })

  test('follows a tap switch', async () => {
    const taps = [0, 600, 1200, 1800].map((timeMilliseconds) => ({
      timeMilliseconds,
      bytes: [CONTROL_CHANGE, TAP_CC, 127],
    }))
    expect(await playMessages(taps)).toBeCloseTo(100, 0)
  })
})

function createTicks(beatsPerMinute, seconds = 8) {
  const intervalMilliseconds = 60_000 / beatsPerMinute / 24
  return Array.from({ length: (seconds * 1000) / intervalMilliseconds }, (_, index) => ({
    timeMilliseconds: index * intervalMilliseconds,
    bytes: [TIMING_CLOCK],
  }))
}

/** Resolves to the tempo at which the metronome then plays. */
async function playMessages(messages, { followsClock = true } = {}) {
  const options = { isRealTime: true, arenaBytes: MEGABYTE }
  const transport = createWasmOfflineTransport(loadEngineModule(), DEFAULT_SAMPLE_RATE, options)
  const client = new EngineClient(transport)
  const { connection } = client
  const renderFrames = (frameCount) =>
    transport.render({ inputs: [], frameCount, outputChannelCount: 2, blockSize: 128 })
  let tempoBpm
  let frame = 0
  connection.subscribe(PracticeEvent.Status, (reader) => (tempoBpm = reader.readF32()))
  await client.setPreset(createPreset())
  setMidiFilter(connection, null, followsClock)
  const mappings = [
    { target: 'metronome', cc: METRONOME_CC },
    { target: 'tap-tempo', cc: TAP_CC },
  ]
  connection.send([encodeGlobalMappings(mappings.map(createMapping))])
  sendMidiBytes(connection, Uint8Array.of(CONTROL_CHANGE, METRONOME_CC, 127))
  for (const { bytes, delayMilliseconds = 0, ...source } of messages) {
    const arrivalFrame = Math.max(
      frame,
      Math.round(((source.timeMilliseconds + delayMilliseconds) * DEFAULT_SAMPLE_RATE) / 1000)
    )
    await renderFrames(arrivalFrame - frame)
    frame = arrivalFrame
    sendMidiBytes(connection, Uint8Array.from(bytes), source)
  }
  await renderFrames(4096)
  return tempoBpm
}
