import { describe, expect, test } from 'vitest'
import { addDefaultMappings } from '../../src/midi/default-mappings'
import { checkGlobalMapping, createMapping, putPresetMapping } from '../../src/midi/mapping-edits'
import { createStandardMappings } from '../../src/midi/standard-layout'
import { createBlock, createPreset } from '../../src/model/defaults'

const [volume, wah, drive] = ['volume', 'wah', 'drive'].map((type) => createBlock(type))
const unmappedPreset = createPreset({ name: 'Lead' })
unmappedPreset.paths[0].blocks = [volume, wah, drive]
const preset = addDefaultMappings(unmappedPreset)

const listControllers = ({ mappings }) => mappings.map(({ cc }) => cc)
const createDriveSwitch = (fields) => createMapping({ target: `${drive.id}.bypass`, ...fields })

describe('an older preset', () => {
  test('gets CC 11 for its Volume and CC 1 for its Wah', () => {
    expect(listControllers(preset)).toEqual([11, 1])
  })

  test('gets no mapping for a block that the player has mapped', () => {
    const mappings = [createMapping({ target: `${wah.id}.bypass`, cc: 4 })]
    expect(listControllers(addDefaultMappings({ ...unmappedPreset, mappings }))).toEqual([4, 11])
  })

  test('gets no pedal on the number of one of its switches', () => {
    const mappings = [createDriveSwitch({ cc: 11 })]
    expect(listControllers(addDefaultMappings({ ...unmappedPreset, mappings }))).toEqual([11, 1])
  })
})

describe("a preset's mapping", () => {
  test("is refused as a switch on a pedal's number, naming the pedal's block", () => {
    expect(() => putPresetMapping(preset, createDriveSwitch({ cc: 11 }))).toThrow(
      'CC 11 belongs to the pedal for Volume: Position'
    )
  })

  test("is refused as a pedal on a switch's number", () => {
    const withSwitch = putPresetMapping(preset, createDriveSwitch({ cc: 80 }))
    const pedal = createMapping({ target: `${drive.id}.gain`, cc: 80, control: 'pedal' })
    expect(() => putPresetMapping(withSwitch, pedal)).toThrow('the switch for Drive: On/Off')
  })

  test("may use a pedal's number on another channel", () => {
    const onChannel = putPresetMapping(preset, { ...preset.mappings[0], channel: 1 })
    expect(
      listControllers(putPresetMapping(onChannel, createDriveSwitch({ cc: 11, channel: 2 })))
    ).toEqual([1, 11, 11])
  })

  test('replaces the automatic mapping of its target', () => {
    const pedal = createMapping({ target: `${wah.id}.position`, cc: 4, control: 'pedal' })
    expect(listControllers(putPresetMapping(preset, pedal))).toEqual([11, 4])
  })

  test('is not doubled by learning it twice', () => {
    const edited = [createDriveSwitch({ cc: 80 }), createDriveSwitch({ cc: 80 })].reduce(
      putPresetMapping,
      preset
    )
    expect(listControllers(edited)).toEqual([11, 1, 80])
  })
})

describe('a global mapping', () => {
  test("is refused on the number of any preset's pedal", () => {
    expect(() =>
      checkGlobalMapping(createMapping({ target: 'tuner', cc: 1 }), [], [createPreset(), preset])
    ).toThrow('Wah: Position in "Lead"')
  })

  test('is refused on CC 11 before any preset has a Volume block', () => {
    expect(() => checkGlobalMapping(createMapping({ target: 'tuner', cc: 11 }), [], [])).toThrow(
      'CC 11 belongs to the pedal for Volume blocks'
    )
  })

  test('is refused for a block', () => {
    expect(() => checkGlobalMapping(createDriveSwitch({ cc: 80 }), [], [])).toThrow(
      'its own preset'
    )
  })
})

describe('the standard switches', () => {
  test('are not added twice', () => {
    expect(createStandardMappings(createStandardMappings([], []), [])).toEqual([])
  })

  test("leave a pedal's number alone", () => {
    const mappings = createStandardMappings([], [{ ...preset.mappings[0], cc: 21 }])
    expect(listControllers({ mappings })).not.toContain(21)
  })
})
