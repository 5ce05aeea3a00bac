import { BLOCK_TYPES } from '@tonekiln/rig/catalog/catalog'
import { applyControlChange } from '@tonekiln/rig/midi/control-change'
import { listBlockControls } from '@tonekiln/rig/midi/targets'
import { isRoutingBlock } from '@tonekiln/rig/model/path-layout'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { HostParameter, MACRO_COUNT } from '../../protocol/automation'
import {
  assignMacro,
  encodeHostValue,
  encodeMacroTargets,
  getMacroPosition,
  listMacroChanges,
  NO_MACRO_TARGETS,
} from '../../src/daw/macros'
import { measureErrorToSignalDecibels } from '../support/measurements'
import { createChainPreset, createTestBlock } from '../support/presets'
import { createNoise } from '../support/signals'
import { createTestEngine } from '../support/test-engine'

const NOISE = createNoise({ seconds: 0.3, amplitude: 0.1 })
const CONTROLS = BLOCK_TYPES.map((type) => createTestBlock(type))
  .filter((block) => !isRoutingBlock(block))
  .flatMap(listBlockControls)

function applyPosition(preset, targets, position) {
  return listMacroChanges(preset, targets, [position]).reduce(applyControlChange, preset)
}

test.each([
  ['a linear knob', 'volume', 'level'],
  ['a logarithmic knob', 'delay', 'time'],
  ['a choice', 'delay', 'sync'],
  ["a block's switch", 'drive', 'bypass'],
])('the engine moves %s to the value that the preset shows', async (_, type, parameterId) => {
  const block = createTestBlock(type, type === 'delay' ? { sync: 'off' } : {})
  const preset = createChainPreset([block], { tempoBpm: 300 })
  const targets = assignMacro(NO_MACRO_TARGETS, preset, `${block.id}.${parameterId}`)
  const position = 0.4375
  const automated = await createTestEngine(preset)
  const edited = await createTestEngine(applyPosition(preset, targets, position))
  await automated.client.connection.request([
    encodeMacroTargets(preset, targets, automated.client.getLoadedRig(preset.id)),
    encodeHostValue(HostParameter.FirstMacro, position),
  ])
  const [actual] = await automated.render(NOISE)
  const [expected] = await edited.render(NOISE)
  expect(listMacroChanges(preset, targets, [position])).toHaveLength(1)
  expect(measureErrorToSignalDecibels(actual, expected)).toBeLessThan(-50)
})

test("a control's own position changes nothing after a host has rounded it", () => {
  for (const { block, target } of CONTROLS) {
    const preset = createChainPreset([block])
    expect(
      listMacroChanges(preset, [target], [Math.fround(getMacroPosition(preset, target))])
    ).toEqual([])
  }
})

test('a position that has been applied causes no further change', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...CONTROLS),
      fc.float({ min: 0, max: 1, noNaN: true }),
      ({ block, target }, position) => {
        const preset = applyPosition(createChainPreset([block]), [target], position)
        expect(listMacroChanges(preset, [target], [position])).toEqual([])
      }
    )
  )
})

test('refuses a ninth control of one preset', () => {
  const block = createTestBlock('eq')
  const targets = listBlockControls(block).map(({ target }) => target)
  expect(() =>
    assignMacro(targets.slice(0, MACRO_COUNT), createChainPreset([block]), targets[MACRO_COUNT])
  ).toThrow('Limit: 8')
})

test('reuses the macro of a block that is gone', () => {
  const block = createTestBlock('volume')
  const staleTargets = new Array(MACRO_COUNT).fill(`${createTestBlock('volume').id}.level`)
  expect(assignMacro(staleTargets, createChainPreset([block]), `${block.id}.level`)[0]).toBe(
    `${block.id}.level`
  )
})
