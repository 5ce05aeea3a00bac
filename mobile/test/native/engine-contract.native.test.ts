import { getConnection } from '@tonekiln/engine/client/connection'
import { EngineClient } from '@tonekiln/engine/client/engine-client'
import { createOfflineTransport } from '@tonekiln/engine/node/offline-transport'
import { encodeCommand, encodeFields } from '@tonekiln/engine/packets'
import { Refusal } from '@tonekiln/engine/protocol/runtime'
import { runTask } from '@tonekiln/engine/tasks'
import { beforeEach, describe, expect, test } from 'vitest'
import {
  measureErrorToSignalDecibels,
  measurePeak,
} from '../../../engine/test/support/measurements'
import { createChainPreset } from '../../../engine/test/support/presets'
import { createEcho } from '../../../engine/test/support/rig-scenarios'
import { createImpulse, createSine } from '../../../engine/test/support/signals'
import { NATIVE_TARGETS, startTestPhone } from '../support/start-test-phone'

const SAMPLE_RATE = 48_000
const ECHO_FRAMES = 4800
const TONE = createSine(220, { seconds: 1.5, amplitude: 0.25 })

describe.each(['webassembly', ...NATIVE_TARGETS] as const)('the %s engine', (target) => {
  let createTransport

  beforeEach(() => {
    createTransport =
      target === 'webassembly' ? createOfflineTransport : startTestPhone(target).createTransport
  })

  async function startEngine(blocks = []) {
    const transport = await createTransport(SAMPLE_RATE)
    const client = new EngineClient(transport)
    await client.setPreset(createChainPreset(blocks))
    async function render(input, options = {}) {
      const defaults = { frameCount: input.length, outputChannelCount: 2, blockSize: 128 }
      const [left] = await transport.render({ inputs: [input], ...defaults, ...options })
      return left
    }
    return { transport, client, render }
  }

  test('refuses a sample rate out of range', async () => {
    await expect(createTransport(100)).rejects.toThrow('refused sampleRate 100')
  })

  test('refuses an unknown command', async () => {
    const connection = getConnection(await createTransport(SAMPLE_RATE))
    await expect(connection.request([encodeCommand(0x7777)])).rejects.toMatchObject({
      refusal: Refusal.UnknownCommand,
    })
  })

  test('goes on after a truncated packet', async () => {
    const { transport, render } = await startEngine()
    transport.sendCommands(encodeFields([0x100, 1_000_000]))
    expect(measurePeak(await render(TONE))).toBeCloseTo(0.25)
  })

  test.each([1, 37, 4096])('passes audio through in blocks of %i', async (blockSize) => {
    const { render } = await startEngine()
    expect(measureErrorToSignalDecibels(await render(TONE, { blockSize }), TONE)).toBeLessThan(-120)
  })

  test('refuses a block size over the limit', async () => {
    const { render } = await startEngine()
    await expect(render(TONE, { blockSize: 4097 })).rejects.toThrow(RangeError)
  })

  test('refuses more outputs than a device can have', async () => {
    const { render } = await startEngine()
    await expect(render(TONE, { outputChannelCount: 17 })).rejects.toThrow(RangeError)
  })

  test('renders silence past the end of the input', async () => {
    const { render } = await startEngine()
    const output = await render(TONE.subarray(0, 100), { frameCount: 1000 })
    expect(measurePeak(output.subarray(100))).toBe(0)
  })

  test('continues one stream across renders', async () => {
    const { render } = await startEngine([createEcho()])
    await render(createImpulse({ amplitude: 0.5 }), { frameCount: ECHO_FRAMES / 2 })
    expect(measurePeak(await render(new Float32Array(ECHO_FRAMES)))).toBeGreaterThan(0.1)
  })

  test('keeps two instances apart', async () => {
    const [first, second] = await Promise.all([
      startEngine([createEcho()]),
      startEngine([createEcho()]),
    ])
    const outputs = await Promise.all([
      first.render(TONE),
      second.render(new Float32Array(TONE.length)),
    ])
    expect(outputs.map((output) => measurePeak(output) > 0)).toEqual([true, false])
  })

  test('delivers the events of a render before the render resolves', async () => {
    const { transport, render } = await startEngine()
    const packets = []
    transport.subscribeToEvents((packet) => packets.push(packet))
    await render(TONE)
    expect(packets.length).toBeGreaterThan(10)
  })

  test('returns a task output larger than the event queue', async () => {
    const input = createSine(220, { seconds: 6 })
    const bytes = encodeFields([SAMPLE_RATE, new Uint8Array(input.buffer)])
    const output = await runTask(await createTransport(SAMPLE_RATE), 'resample-audio', bytes)
    expect(measureErrorToSignalDecibels(new Float32Array(output.buffer), input)).toBeLessThan(-120)
  })
})
