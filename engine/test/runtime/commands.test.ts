import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { createOfflineTransport, loadEngineModule } from '../../node/offline-transport'
import { GraphCommand } from '../../protocol/graph'
import { MAX_ARENA_BYTES, MAX_PACKET_BYTES } from '../../protocol/limits'
import { OutputCommand } from '../../protocol/output'
import { Refusal, RuntimeCommand } from '../../protocol/runtime'
import { getConnection } from '../../src/client/connection'
import { encodeCommand, encodeFields } from '../../src/packets'
import { runTask } from '../../src/tasks'
import { measurePeak } from '../support/measurements'
import {
  createChainPreset,
  createFileBlock,
  createSplitBlocks,
  createTestBlock,
} from '../support/presets'
import { createEcho, PRO } from '../support/rig-scenarios'
import { createNoise } from '../support/signals'
import { createTestEngine } from '../support/test-engine'

const COMMAND_CODES = [RuntimeCommand, GraphCommand, OutputCommand].flatMap((codes) =>
  Object.values(codes).filter((code) => typeof code === 'number')
)

// Mostly small integers, so that many commands name objects that exist.
const fieldArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.nat(1) },
  { weight: 10, arbitrary: fc.nat(16) },
  { weight: 1, arbitrary: fc.integer() },
  { weight: 1, arbitrary: fc.float().map((f32) => ({ f32 })) }
)
const commandArbitrary = fc
  .tuple(
    fc.constantFrom(...COMMAND_CODES),
    fc.array(fieldArbitrary, { minLength: 1, maxLength: 10 })
  )
  .map(([code, fields]) => encodeCommand(code, ...fields))

describe('the module', () => {
  it('imports nothing, so that any shell can host it', () => {
    expect(WebAssembly.Module.imports(loadEngineModule())).toEqual([])
  })

  it('refuses a sample rate outside its range', async () => {
    await expect(createOfflineTransport(100)).rejects.toThrow('sampleRate 100')
  })
})

describe('refusals', () => {
  it.each([
    ['an unknown code', encodeCommand(0x7fff), Refusal.UnknownCommand],
    ['a missing field', encodeCommand(GraphCommand.SetWetDuck), Refusal.InvalidPayload],
    ['NaN', encodeCommand(GraphCommand.SetGlobalTempo, { f32: NaN }), Refusal.InvalidPayload],
    ['an unknown id', encodeCommand(GraphCommand.ActivateRig, 7), Refusal.InvalidId],
    [
      'a resource larger than the arena',
      encodeCommand(RuntimeCommand.CreateResource, 1, MAX_ARENA_BYTES),
      Refusal.OutOfMemory,
    ],
  ])('reports %s', async (_name, command, refusal) => {
    const connection = getConnection(await createOfflineTransport(48_000))
    await expect(connection.request([command])).rejects.toMatchObject({ refusal })
  })

  it('reports an upload that overruns its resource', async () => {
    const connection = getConnection(await createOfflineTransport(48_000))
    const id = await connection.uploadResource(new Uint8Array(8))
    const overrun = encodeCommand(RuntimeCommand.AppendResource, id, new Uint8Array(1))
    await expect(connection.request([overrun])).rejects.toMatchObject({
      refusal: Refusal.InvalidPayload,
    })
  })

  it('reports an unknown task', async () => {
    const result = runTask(await createOfflineTransport(48_000), 'no-such-task', new Uint8Array(4))
    await expect(result).rejects.toMatchObject({ refusal: Refusal.TaskFailed })
  })

  it.each(['amp', 'cab'] as const)('reports a malformed resource for a %s block', async (type) => {
    const loadResource = async () => ({ bytes: new Uint8Array(4096).fill(0x7e) })
    const result = createTestEngine(createChainPreset([createFileBlock(type)]), { loadResource })
    await expect(result).rejects.toMatchObject({ refusal: Refusal.InvalidResource })
  })
})

describe('uploads', () => {
  it('keeps one bounded packet in flight', async () => {
    const engine = await createOfflineTransport(48_000)
    const queue: Uint8Array[] = []
    const queuedByteCounts: number[] = []
    const sendCommands = (packet: Uint8Array) => {
      queue.push(packet)
      queuedByteCounts.push(encodeFields(queue).length)
      setTimeout(() => queue.splice(0).forEach(engine.sendCommands))
    }
    await getConnection({ ...engine, sendCommands }).uploadResource(
      new Uint8Array(5 * MAX_PACKET_BYTES)
    )
    expect(Math.max(...queuedByteCounts)).toBeLessThanOrEqual(MAX_PACKET_BYTES)
  })
})

describe('fuzzed packets', () => {
  const noise = createNoise({ seconds: 0.004 })
  const preset = createChainPreset(
    createSplitBlocks({
      lane1: [createTestBlock('drive')],
      lane2: [createEcho()],
      after: [createTestBlock('fx-loop')],
    })
  )

  it.each([
    [
      'random commands',
      fc.array(commandArbitrary, { minLength: 10, maxLength: 20 }).map(encodeFields),
    ],
    [
      'truncated commands',
      fc.tuple(commandArbitrary, fc.nat(30)).map(([bytes, end]) => bytes.slice(0, end)),
    ],
    ['random bytes', fc.uint8Array({ maxLength: 64 })],
  ])('never trap or reach the output as non-finite samples: %s', async (_name, packetArbitrary) => {
    const packetsArbitrary = fc.array(packetArbitrary, { minLength: 20, maxLength: 30 })
    const property = fc.asyncProperty(packetsArbitrary, async (packets) => {
      const engine = await createTestEngine(preset, { settings: PRO, outputChannelCount: 4 })
      for (const packet of packets) {
        engine.transport.sendCommands(packet)
        const outputs = await engine.render(noise, noise)
        expect(Math.max(...outputs.map(measurePeak))).toBeLessThan(Infinity)
      }
    })
    await fc.assert(property, { numRuns: 20 })
  })
})
