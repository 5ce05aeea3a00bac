import { createPreset } from '@tonekiln/rig/model/defaults'
import { afterEach, beforeAll, expect, test, vi } from 'vitest'
import { loadEngineModule } from '../../node/offline-transport'
import { MAX_PACKET_BYTES } from '../../protocol/limits'
import { RuntimeCommand } from '../../protocol/runtime'
import { EngineClient } from '../../src/client/engine-client'
import { encodeCommand } from '../../src/packets'
import { readEventPacket } from '../../web/event-port'
import { createRoutedPreset } from '../support/presets'

const QUANTUM_FRAMES = 128
/** Longer than the mute's ramp. */
const SETTLING_QUANTA = 20

let EngineProcessor

beforeAll(async () => {
  vi.stubGlobal('sampleRate', 48_000)
  vi.stubGlobal(
    'AudioWorkletProcessor',
    class {
      port = {}
    }
  )
  vi.stubGlobal('registerProcessor', (_name, processorClass) => (EngineProcessor = processorClass))
  await import('../../web/worklet.entry')
})

afterEach(() => vi.restoreAllMocks())

async function startProcessor(preset = createPreset()) {
  const processorOptions = {
    module: loadEngineModule(),
    inputChannelCount: 4,
    outputChannelCount: 4,
  }
  const processor = new EngineProcessor({ processorOptions })
  const client = new EngineClient({
    sampleRate: 48_000,
    sendCommands: (data) => processor.port.onmessage({ data }),
    subscribeToEvents(listener) {
      processor.port.postMessage = (message, transfer) =>
        listener(readEventPacket(structuredClone(message, { transfer })))
      return vi.fn()
    },
  })
  await client.setPreset(preset)
  client.setMuted(false)
  return { processor, client }
}

/** Feeds each input a constant, and returns the constant that each output settles on. */
function processLevels(processor, inputLevels) {
  const inputs = inputLevels.map((level) => new Float32Array(QUANTUM_FRAMES).fill(level))
  const outputs = Array.from({ length: 4 }, () => new Float32Array(QUANTUM_FRAMES))
  for (let index = 0; index < SETTLING_QUANTA; index++) processor.process([inputs], [outputs])
  return outputs.map((samples) => samples.at(-1))
}

test('channels beyond the first pair reach the engine and leave it', async () => {
  const preset = createRoutedPreset({ input: { source: 'channel', channel: 3 }, outputPair: 1 })
  const { processor } = await startProcessor(preset)
  expect(processLevels(processor, [0.125, 0.125, 0.125, 0.5])).toEqual([0, 0, 0.5, 0.5])
})

test('an input that stops delivering is silent, and does not repeat its last quantum', async () => {
  const { processor } = await startProcessor()
  processLevels(processor, [0.5, 0, 0, 0])
  expect(processLevels(processor, [])).toEqual([0, 0, 0, 0])
})

test('the meters report a millisecond a quantum as a share of real time', async () => {
  const { processor, client } = await startProcessor()
  let time = 0
  vi.spyOn(Date, 'now').mockImplementation(() => time++)
  let dspLoad
  client.on('meters', (reading) => (dspLoad = reading.dspLoad))
  for (let count = 0; count < 60; count++) processLevels(processor, [])
  expect(dspLoad).toBeCloseTo(48 / QUANTUM_FRAMES, 1)
})

test('the processor gives up the buffer of a packet that it has applied', async () => {
  const { processor } = await startProcessor()
  const packet = encodeCommand(RuntimeCommand.ReleaseResources, 1, 1)
  processor.port.onmessage({ data: packet })
  expect(packet.buffer.byteLength).toBe(0)
})

test('a failure while applying commands stops the processor', async () => {
  const { processor } = await startProcessor()
  processor.port.onmessage({ data: new Uint8Array(MAX_PACKET_BYTES + 1) })
  expect(() => processLevels(processor, [])).toThrow(RangeError)
})
