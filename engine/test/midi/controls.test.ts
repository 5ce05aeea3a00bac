import { moveBlock } from '@tonekiln/rig/edits/chain-edits'
import { addScene } from '@tonekiln/rig/edits/scene-edits'
import { addDefaultMappings } from '@tonekiln/rig/midi/default-mappings'
import { createMapping } from '@tonekiln/rig/midi/mapping-edits'
import { findParameter } from '@tonekiln/rig/catalog/catalog'
import { denormalizeValue } from '@tonekiln/rig/catalog/parameter-values'
import { describe, expect, test, vi } from 'vitest'
import { MidiCommand } from '../../protocol/midi'
import { setMidiFilter } from '../../src/midi/midi-input'
import { encodeCommand } from '../../src/packets'
import { CONTROL_CHANGE, createMidiEngine, createVolumePreset } from '../support/midi-engine'
import { createChainPreset, createTestBlock } from '../support/presets'

const PEDAL = { parameterId: 'position', cc: 11, control: 'pedal' }

describe('a pedal', () => {
  test('changes the sound in the next buffer', async () => {
    const engine = await createMidiEngine(createVolumePreset())
    engine.sendBytes(CONTROL_CHANGE, 11, 0)
    expect(await engine.measureGain(128)).toBeLessThan(0.95)
  })

  test.each([
    [0, 0.64],
    [127, 0.04],
  ])('with a reversed range turns value %d into gain %d', async (value, gain) => {
    const engine = await createMidiEngine(
      createVolumePreset(0, [{ ...PEDAL, heel: 0.8, toe: 0.2 }])
    )
    engine.sendBytes(CONTROL_CHANGE, 11, value)
    expect(await engine.measureGain()).toBeCloseTo(gain, 4)
  })

  test('covers 95% of a step in its smoothing time', async () => {
    const engine = await createMidiEngine(createVolumePreset(0, [{ ...PEDAL, smoothingMs: 400 }]))
    engine.sendBytes(CONTROL_CHANGE, 11, 127, 11, 0)
    expect(Math.sqrt(await engine.measureGain(0.4 * 48_000))).toBeCloseTo(0.05, 1)
  })

  test("follows the parameter's taper", async () => {
    const block = createTestBlock('delay')
    const mappings = [createMapping({ target: `${block.id}.time`, cc: 4, control: 'pedal' })]
    const engine = await createMidiEngine(createChainPreset([block], { mappings }))
    engine.sendBytes(CONTROL_CHANGE, 4, 64)
    await engine.measureGain()
    const expected = denormalizeValue(findParameter('delay', 'time'), 64 / 127)
    expect(engine.shown.preset.paths[0].blocks[0].params.time).toBeCloseTo(expected, 1)
  })

  test('is not pulled back by the preset that its last report produced', async () => {
    const engine = await createMidiEngine(createVolumePreset())
    engine.sendBytes(CONTROL_CHANGE, 11, 64)
    await engine.measureGain()
    engine.sendBytes(CONTROL_CHANGE, 11, 0)
    await engine.client.setPreset(engine.shown.preset)
    expect(await engine.measureGain()).toBe(0)
  })

  test('gives way to a knob that is set back to its earlier value', async () => {
    const preset = createVolumePreset()
    const engine = await createMidiEngine(preset)
    engine.sendBytes(CONTROL_CHANGE, 11, 0)
    await engine.measureGain()
    await engine.client.setPreset(preset)
    expect(await engine.measureGain()).toBe(1)
  })

  test('keeps its position through a scene change', async () => {
    const engine = await createMidiEngine(addScene(createVolumePreset()), [
      { target: 'scene-1', cc: 102 },
    ])
    engine.sendBytes(CONTROL_CHANGE, 11, 0, 102, 127)
    expect(await engine.measureGain()).toBe(0)
  })

  test('keeps the tail of a preset closed after that preset is left and restored', async () => {
    const preset = addDefaultMappings(
      createChainPreset([createTestBlock('reverb'), createTestBlock('volume')])
    )
    const { client, sendBytes, measureGain } = await createMidiEngine(preset)
    sendBytes(CONTROL_CHANGE, 11, 0)
    await client.preloadPresets([preset])
    await client.setPreset(createVolumePreset())
    await measureGain()
    await client.preloadPresets([preset])
    expect(Math.abs(await measureGain())).toBe(0)
  })

  test('still reaches a block that was moved', async () => {
    const blocks = [createTestBlock('volume'), createTestBlock('delay', {}, { bypassed: true })]
    const preset = addDefaultMappings(createChainPreset(blocks))
    const engine = await createMidiEngine(preset)
    await engine.client.setPreset(
      moveBlock(preset, blocks[0].id, { path: 'A', section: 'before', index: 1 })
    )
    await engine.measureGain()
    engine.sendBytes(CONTROL_CHANGE, 11, 0)
    expect(await engine.measureGain()).toBe(0)
  })

  test('is reported once for a burst of a thousand messages', async () => {
    const engine = await createMidiEngine(createVolumePreset())
    const listener = vi.fn()
    engine.client.on('control', listener)
    for (let index = 0; index < 1000; index++) engine.sendBytes(CONTROL_CHANGE, 11, index % 128)
    await engine.measureGain()
    expect(listener).toHaveBeenCalledOnce()
  })
})

describe('a switch', () => {
  test.each([
    ['trigger', [127, 127, 127], [false, true, false]],
    ['trigger', [127, 0, 127, 0], [false, false, true, true]],
    ['latching', [0, 127, 127, 0], [false, true, true, false]],
    ['momentary', [127, 0, 127], [true, false, true]],
  ])('of type %s turns %j into the states %j', async (switchMode, values, expectedStates) => {
    const engine = await createMidiEngine(
      createVolumePreset(-20, [{ parameterId: 'bypass', cc: 80, switchMode }])
    )
    const states = []
    for (const value of values) {
      engine.sendBytes(CONTROL_CHANGE, 80, value)
      states.push((await engine.measureGain()) < 0.5)
    }
    expect(states).toEqual(expectedStates)
  })

  test.each([
    ['trigger', 1],
    ['momentary', 1],
    ['latching', 2],
  ])('of type %s makes %d steps of 127 and 0', async (switchMode, stepCount) => {
    const engine = await createMidiEngine(addScene(createVolumePreset()), [
      { target: 'next-scene', cc: 80, switchMode },
    ])
    const listener = vi.fn()
    engine.client.on('selection', listener)
    engine.sendBytes(CONTROL_CHANGE, 80, 127, 80, 0)
    expect(listener).toHaveBeenCalledTimes(stepCount)
  })

  test('toggles a stomp in the active scene only', async () => {
    const mappings = [
      { target: 'stomp-1', cc: 21 },
      { target: 'scene-1', cc: 102 },
    ]
    const engine = await createMidiEngine(addScene(createVolumePreset(-20)), mappings)
    engine.sendBytes(CONTROL_CHANGE, 21, 127)
    expect(await engine.measureGain()).toBe(1)
    engine.sendBytes(CONTROL_CHANGE, 102, 127)
    expect(await engine.measureGain()).toBeCloseTo(0.1)
  })

  test('ignores a scene that the preset lacks', async () => {
    const engine = await createMidiEngine(createVolumePreset(), [{ target: 'scene-5', cc: 80 }])
    engine.sendBytes(CONTROL_CHANGE, 80, 127)
    expect((await engine.client.getStatus()).activeScene).toBe(1)
  })

  test('in a preset hides a global one with the same number', async () => {
    const preset = createVolumePreset(-20, [{ parameterId: 'bypass', cc: 80 }])
    const engine = await createMidiEngine(preset, [{ target: 'tuner', cc: 80 }])
    engine.sendBytes(CONTROL_CHANGE, 80, 127)
    expect(await engine.measureGain()).toBe(1)
  })

  test('acts once although sync has doubled its global mapping', async () => {
    const mapping = { target: 'stomp-1', cc: 21 }
    const engine = await createMidiEngine(createVolumePreset(-20), [mapping, mapping])
    engine.sendBytes(CONTROL_CHANGE, 21, 127)
    expect(await engine.measureGain()).toBe(1)
  })
})

describe('with the filter on channel 2', () => {
  test.each([
    [null, 1, 1],
    [null, 2, 0],
    [5, 2, 1],
    [5, 5, 0],
  ])(
    'a mapping on channel %j and a heel-down message on channel %d give gain %d',
    async (channel, messageChannel, gain) => {
      const engine = await createMidiEngine(createVolumePreset(0, [{ ...PEDAL, channel }]))
      setMidiFilter(engine.client.connection, 2, false)
      engine.sendBytes(CONTROL_CHANGE + messageChannel - 1, 11, 0)
      expect(await engine.measureGain()).toBe(gain)
    }
  )
})

test('a refused mapping table leaves the earlier one in place', async () => {
  const preset = createVolumePreset()
  const { client, sendBytes, measureGain } = await createMidiEngine(preset)
  const command = encodeCommand(
    MidiCommand.SetMappings,
    client.getLoadedRig(preset.id).id,
    1,
    ...new Array(8).fill(0),
    999
  )
  await expect(client.connection.request([command])).rejects.toThrow('InvalidPayload')
  sendBytes(CONTROL_CHANGE, 11, 0)
  expect(await measureGain()).toBe(0)
})
