import fc from 'fast-check'
import { beforeEach, describe, expect, test } from 'vitest'
import { MonitorMode } from '../../protocol/midi'
import {
  resetMidiSource,
  sendMidiBytes,
  setMidiFilter,
  setMonitorMode,
  subscribeToMessages,
} from '../../src/midi/midi-input'
import { CONTROL_CHANGE, createMidiEngine, createVolumePreset } from '../support/midi-engine'

const SWITCH_CC = 80

const dataByte = fc.oneof(fc.integer({ min: 0, max: 127 }), fc.constantFrom(SWITCH_CC, 127))
const statusByte = fc.oneof(fc.integer({ min: 0x80, max: 0xef }), fc.constant(CONTROL_CHANGE))
const channelMessage = fc
  .tuple(statusByte, dataByte, dataByte)
  .map((bytes) => bytes.slice(0, bytes[0] >= 0xc0 && bytes[0] < 0xe0 ? 2 : 3))
const systemMessage = fc
  .tuple(fc.integer({ min: 0xf0, max: 0xf7 }), fc.array(dataByte), fc.constantFrom([], [0xf7]))
  .map((parts) => parts.flat())
const segment = fc.oneof(
  { weight: 4, arbitrary: fc.record({ message: channelMessage, usesRunningStatus: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ ignoredBytes: systemMessage }) },
  {
    weight: 1,
    arbitrary: fc.record({ ignoredBytes: channelMessage.map((bytes) => bytes.slice(0, -1)) }),
  }
)
/** What follows each byte: nothing, a real-time byte, or the end of the packet. */
const interruption = fc.oneof(
  fc.constant('none'),
  fc.constant('split'),
  fc.integer({ min: 0xf8, max: 0xff })
)
const stream = fc.record({
  segments: fc.array(segment, { maxLength: 30, size: 'max' }),
  interruptions: fc.array(interruption, { minLength: 1 }),
})

let engine
let received = []
let toggleCount = 0

beforeEach(async () => {
  engine = await createMidiEngine(
    createVolumePreset(0, [{ parameterId: 'bypass', cc: SWITCH_CC, channel: 1 }])
  )
  const { connection } = engine.client
  setMonitorMode(connection, MonitorMode.Report)
  subscribeToMessages(connection, ({ kind, channel, number, value }) =>
    received.push([kind + channel - 1, number, value])
  )
  engine.client.on('control', () => toggleCount++)
})

describe('the MIDI reader', () => {
  test('finds exactly the complete channel messages of a disturbed stream', () => {
    const property = fc.property(stream, (testStream) => {
      const messages = playStream(testStream)
      expect(received).toEqual(
        messages.map(([status, number, value = 0]) => [status, number, value])
      )
    })
    fc.assert(property, { numRuns: 500 })
  })

  test('operates a switch once for each of its messages, and for nothing else', () => {
    setMidiFilter(engine.client.connection, 16, true)
    // A Program Change on the filter's channel would defer the switches that follow it.
    const withoutPrograms = stream.filter(({ segments }) =>
      segments.every(({ message }) => message?.[0] !== 0xcf)
    )
    const property = fc.property(withoutPrograms, (testStream) => {
      const presses = playStream(testStream).filter(
        ([status, number, value]) =>
          status === CONTROL_CHANGE && number === SWITCH_CC && value >= 64
      )
      expect(toggleCount).toBe(presses.length)
    })
    fc.assert(property, { numRuns: 500 })
  })

  test('reads the next message after any bytes at all', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), (randomBytes) => {
      engine.sendBytes(...randomBytes)
      received = []
      engine.sendBytes(0xb4, 7, 99)
      expect(received).toEqual([[0xb4, 7, 99]])
    })
    fc.assert(property)
  })

  test('keeps the bytes of two devices apart', () => {
    received = []
    engine.sendBytes(CONTROL_CHANGE, 7)
    sendMidiBytes(engine.client.connection, Uint8Array.of(0x91, 60), { sourceIndex: 1 })
    engine.sendBytes(99)
    expect(received).toEqual([[CONTROL_CHANGE, 7, 99]])
  })
})

/** Returns the complete messages of the stream. */
function playStream({ segments, interruptions }) {
  resetMidiSource(engine.client.connection, 0)
  received = []
  toggleCount = 0
  let packet = []
  encodeSegments(segments).forEach((byte, index) => {
    const next = interruptions[index % interruptions.length]
    packet.push(byte, ...(typeof next === 'number' ? [next] : []))
    if (next !== 'split') return
    engine.sendBytes(...packet)
    packet = []
  })
  engine.sendBytes(...packet)
  return segments.filter(({ message }) => message).map(({ message }) => message)
}

function encodeSegments(segments) {
  return segments.flatMap(({ message, usesRunningStatus, ignoredBytes }, index) => {
    if (ignoredBytes) return ignoredBytes
    const repeatsStatus = segments[index - 1]?.message?.[0] === message[0]
    return usesRunningStatus && repeatsStatus ? message.slice(1) : message
  })
}
