import { encodeCommand } from '@tonekiln/engine/packets'
import { GraphCommand } from '@tonekiln/engine/protocol/graph'
import { FIRST_AUXILIARY_CHANNEL } from '@tonekiln/engine/protocol/limits'
import { MidiCommand, MidiEvent, MonitorMode } from '@tonekiln/engine/protocol/midi'
import { RuntimeCommand, RuntimeEvent } from '@tonekiln/engine/protocol/runtime'
import { SessionState } from '@tonekiln/engine/protocol/session'
import { describe, expect, test } from 'vitest'
import { findPeakIndex, measurePeak } from '../../../engine/test/support/measurements'
import { createChainPreset, createTestBlock } from '../../../engine/test/support/presets'
import { NATIVE_TARGETS, startPlayingStream, startTestPhone } from '../support/start-test-phone'

/** Longer than the largest block, and than the fade after unmuting. */
const FRAME_COUNT = 5000
const LEVEL = 0.25
const INPUT = new Float32Array(FRAME_COUNT).fill(LEVEL)
const POLLING = { timeout: 30_000 }

describe('the callback', () => {
  test('routes the first input of a large interface to its first two outputs', async () => {
    const stream = await startPlayingStream(startTestPhone(), { inputCount: 18, outputCount: 20 })
    const input = Float32Array.from({ length: 18 * FRAME_COUNT }, (_, index) =>
      index % 18 ? 1 : LEVEL
    )
    const lastFrame = [...stream.runCallback(input).subarray(-20)]
    expect(lastFrame).toEqual([expect.closeTo(LEVEL), expect.closeTo(LEVEL), ...Array(18).fill(0)])
  })

  test('treats input frames that the device did not deliver as silence', async () => {
    const stream = await startPlayingStream(startTestPhone())
    stream.runCallback(INPUT)
    const output = stream.runCallback(INPUT.subarray(0, 100), FRAME_COUNT)
    expect(output.findLastIndex((sample) => sample !== 0)).toBe(2 * 100 - 1)
  })

  test('runs without an input device', async () => {
    const stream = await startPlayingStream(startTestPhone(), { inputCount: 0 })
    expect(measurePeak(stream.runCallback(new Float32Array(), FRAME_COUNT))).toBe(0)
  })

  test('returns an insert exactly one buffer later, at another block size too', async () => {
    const phone = startTestPhone()
    const preset = createChainPreset([createTestBlock('fx-loop')])
    const { client, runCallback, runSuspended } = await startPlayingStream(phone, { preset })
    const channels = [2, FIRST_AUXILIARY_CHANNEL, FIRST_AUXILIARY_CHANNEL]
    phone.driver.call('attachInverter', [0])
    await runSuspended(async () => {
      await client.setSettings({ isPro: true })
      await client.connection.request([
        encodeCommand(GraphCommand.SetSendReturnPort, 0, ...channels, 128),
      ])
    })
    runCallback(new Float32Array(FRAME_COUNT))
    const output = runCallback(Float32Array.of(LEVEL), 300)
    expect([findPeakIndex(output), output[2 * 128]]).toEqual([2 * 128, expect.closeTo(-LEVEL)])
  })

  test("hands a hosted block's controls to its insert within the callback", async () => {
    const phone = startTestPhone()
    const block = createTestBlock('hosted-plugin', { control1: LEVEL })
    const preset = createChainPreset([block])
    const pluginSlots = [{ presetId: preset.id, blockId: block.id, latencyFrames: 128 }]
    const { client, runCallback, runSuspended } = await startPlayingStream(phone, { preset })
    phone.driver.call('attachInverter', [0])
    await runSuspended(() => client.setSettings({ isPro: true, pluginSlots }))
    expect(runCallback(new Float32Array(FRAME_COUNT)).at(-1)).toBeCloseTo(LEVEL)
  })
})

describe('the state', () => {
  test('a disconnected stream is silent', async () => {
    const phone = startTestPhone()
    const stream = await startPlayingStream(phone)
    phone.driver.call('setState', [SessionState.Disconnected])
    expect(measurePeak(stream.runCallback(INPUT))).toBe(0)
  })

  test('a disconnect is final', async () => {
    const phone = startTestPhone()
    const stream = await startPlayingStream(phone)
    phone.driver.call('setState', [SessionState.Disconnected])
    phone.driver.call('setState', [SessionState.Running])
    await expect.poll(stream.getState, POLLING).toBe('disconnected')
  })

  test('an interrupted stream resumes when the app returns to the foreground', async () => {
    const phone = startTestPhone()
    const stream = await startPlayingStream(phone)
    phone.driver.call('setState', [SessionState.Suspended])
    await stream.client.connection.request([])
    await expect.poll(stream.getState, POLLING).toBe('suspended')
    stream.enterForeground()
    await expect.poll(stream.getState, POLLING).toBe('running')
  })
})

describe.each(NATIVE_TARGETS)('in the %s release build, a trap', (target) => {
  async function startTrappingStream() {
    const phone = startTestPhone(target)
    const stream = await startPlayingStream(phone)
    expect(measurePeak(stream.runCallback(INPUT))).toBeCloseTo(LEVEL)
    phone.driver.call('injectTrap')
    return { phone, stream }
  }

  test('silences its own block and all later ones', async () => {
    const { stream } = await startTrappingStream()
    expect([stream.runCallback(INPUT), stream.runCallback(INPUT)].map(measurePeak)).toEqual([0, 0])
  })

  test('is reported as a crash', async () => {
    const { stream } = await startTrappingStream()
    stream.runCallback(INPUT)
    await expect.poll(() => stream.states.at(-1), POLLING).toBe('crashed')
  })

  test('leaves the process able to play a new stream', async () => {
    const { phone, stream } = await startTrappingStream()
    stream.runCallback(INPUT)
    const newStream = await startPlayingStream(phone)
    expect(measurePeak(newStream.runCallback(INPUT))).toBeCloseTo(LEVEL)
  })
})

test('a burst of commands larger than the queue is applied in order', async () => {
  const { client, runSuspended } = await startPlayingStream(startTestPhone())
  const tokens = Array.from({ length: 40 }, (_, index) => 1000 + index)
  const acknowledged = []
  client.connection.subscribe(RuntimeEvent.Acknowledged, (event) =>
    acknowledged.push(event.readI32())
  )
  for (const token of tokens) {
    client.connection.send([
      encodeCommand(RuntimeCommand.Acknowledge, token, new Uint8Array(200_000)),
    ])
  }
  await runSuspended(() => client.connection.request([]))
  expect(acknowledged.slice(0, -1)).toEqual(tokens)
})

describe('MIDI', () => {
  async function startMonitor() {
    const phone = startTestPhone()
    const { client, runCallback, runSuspended } = await startPlayingStream(phone)
    const messages = []
    client.connection.subscribe(MidiEvent.MessageReceived, (event) =>
      messages.push(Array.from({ length: 4 }, () => event.readI32()))
    )
    const command = encodeCommand(MidiCommand.SetMonitorMode, MonitorMode.Report)
    await runSuspended(() => client.connection.request([command]))
    return { driver: phone.driver, messages, runCallback }
  }

  test('bytes after a long System Exclusive message reach the engine', async () => {
    const { driver, messages, runCallback } = await startMonitor()
    driver.call(
      'forwardMidiBytes',
      [3],
      Uint8Array.of(0xf0, ...Array(477).fill(1), 0xf7, 0xb0, 11, 64)
    )
    runCallback(INPUT)
    await expect.poll(() => messages, POLLING).toEqual([[3, 0xb0, 11, 64]])
  })

  test('Universal MIDI Packets reach the engine as their messages', async () => {
    const { driver, messages, runCallback } = await startMonitor()
    const [programChange, clock, controlChange] = [0x20c10500, 0x10f80000, 0x20b00b40]
    const systemExclusive = [0x30060102, 0x20b00b7f]
    driver.call(
      'forwardMidiWords',
      [0],
      Uint32Array.of(programChange, clock, ...systemExclusive, controlChange)
    )
    runCallback(INPUT)
    await expect
      .poll(() => messages, POLLING)
      .toEqual([
        [0, 0xc1, 5, 0],
        [0, 0xb0, 11, 64],
      ])
  })
})
