import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { MAX_PLUGIN_CONTROLS, MAX_PLUGIN_STATE_LENGTH } from '../src/limits'
import { createMapping } from '../src/midi/mapping-edits'
import { describeTarget } from '../src/midi/targets'
import { createPreset } from '../src/model/defaults'
import { parsePreset } from '../src/model/preset'
import { getBlock } from '../src/model/preset-queries'
import {
  capturePluginEdit,
  initializePlugin,
  listUsableParameters,
} from '../src/plugins/plugin-capture'
import {
  assignPluginControl,
  getPlugin,
  releasePluginControl,
  setBlockPlugin,
  setPluginState,
} from '../src/plugins/plugin-edits'
import { checkPlugins } from '../src/setlists/gig-check'
import { createPluginBlock, GAIN_PARAMETER, GAIN_PLUGIN } from './support/plugins'

const BLOCK = createPluginBlock()
const GAIN_TARGET = `${BLOCK.id}.control1`
const PRESET = {
  ...createPresetOf([BLOCK]),
  mappings: [createMapping({ target: GAIN_TARGET, cc: 4, control: 'pedal' })],
}

function createPresetOf(blocks) {
  const { paths } = createPreset()
  return createPreset({ name: 'Lead', paths: [{ ...paths[0], blocks }, paths[1]] })
}

function pinParameter(preset, id) {
  return assignPluginControl(preset, BLOCK.id, { ...GAIN_PARAMETER, id: String(id) })
}

describe('limits', () => {
  test('a fifth plug-in is refused', () => {
    const blocks = Array.from({ length: 5 }, () => createPluginBlock())
    expect(() => parsePreset(createPresetOf(blocks))).toThrow('Limit: 4 hosted plug-ins')
  })

  test('a ninth pinned parameter is refused', () => {
    const ids = [...Array(MAX_PLUGIN_CONTROLS).keys()]
    expect(() => ids.reduce(pinParameter, PRESET)).toThrow('Limit: 8 pinned parameters')
  })

  test('an oversized state is refused', () => {
    const state = 'x'.repeat(MAX_PLUGIN_STATE_LENGTH + 1)
    expect(() => setPluginState(PRESET, BLOCK.id, state)).toThrow('Limit: 1 MB')
  })
})

describe('controls', () => {
  test("a MIDI target has the plug-in's name for the parameter", () => {
    expect(describeTarget(PRESET, GAIN_TARGET)).toBe('Hosted Plug-in: Gain')
  })

  test('unpinning a parameter moves no other control', () => {
    const preset = releasePluginControl(pinParameter(PRESET, 'tone'), BLOCK.id, 'gain')
    expect(getPlugin(preset, BLOCK.id).controls).toMatchObject([null, { id: 'tone' }])
  })

  test.each([
    ['unpinning', () => releasePluginControl(PRESET, BLOCK.id, 'gain')],
    ['another plug-in', () => setBlockPlugin(PRESET, BLOCK.id, { id: 'lv2:other', name: 'Other' })],
  ])('%s removes the mapping', (_name, edit) => {
    expect(edit().mappings).toEqual([])
  })

  test('whatever a plug-in declares, its preset can be stored and read again', () => {
    const value = fc.oneof(fc.double(), fc.integer({ min: -3, max: 3 }))
    const declared = fc.record({
      id: fc.string(),
      name: fc.string({ maxLength: 300, size: 'max' }),
      min: value,
      max: value,
      defaultValue: value,
      scale: fc.constantFrom('linear', 'logarithmic', 'integer'),
    })
    const chosen = setBlockPlugin(PRESET, BLOCK.id, { id: 'lv2:other', name: 'Other' })
    fc.assert(
      fc.property(
        fc.array(declared, { maxLength: 40, size: 'max' }),
        value,
        (parameters, currentValue) => {
          const values = Object.fromEntries(parameters.map(({ id }) => [id, currentValue]))
          const preset = initializePlugin(chosen, BLOCK.id, listUsableParameters(parameters), {
            state: '',
            values,
          })
          expect(() => parsePreset(JSON.parse(JSON.stringify(preset)))).not.toThrow()
        }
      )
    )
  })
})

describe('capturing', () => {
  const BEFORE = { state: '{}', values: { gain: 1, tone: 0 }, blockValues: { control1: 1 } }

  function captureChange(values, blockValues = BEFORE.blockValues) {
    const after = { state: 'changed', values: { ...BEFORE.values, ...values }, blockValues }
    return capturePluginEdit(PRESET, BLOCK.id, BEFORE, after)
  }

  test.each([
    ['an unpinned parameter', { tone: 1 }],
    ['something that is no parameter', {}],
  ])('stores the state after a change of %s', (_name, values) => {
    expect(getPlugin(captureChange(values), BLOCK.id).state).toBe('changed')
  })

  test('moves the control of a pinned parameter', () => {
    expect(getBlock(captureChange({ gain: 2 }), BLOCK.id).params.control1).toBe(2)
  })

  test('ignores a parameter that is following a pedal', () => {
    expect(captureChange({ gain: 2 }, { control1: 2.5 })).toBe(PRESET)
  })
})

test('the gig check names only a plug-in that is not installed', () => {
  expect(checkPlugins([PRESET], [GAIN_PLUGIN.id])).toEqual([])
  expect(checkPlugins([PRESET], [])).toMatchObject([
    { title: '"Lead" needs the plug-in "Test Gain"' },
  ])
})
