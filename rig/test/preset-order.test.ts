import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createPreset } from '../src/model/defaults'
import { groupPresetsByBank, insertAtIndex } from '../src/presets/preset-order'

const sortPresets = (presets) => groupPresetsByBank([], presets)[0].presets

test('a moved preset sorts at its index, also between equal and adjacent positions', () => {
  const positions = fc.array(fc.constantFrom(-3, 0, 1, 1 + Number.EPSILON, 2, 7), {
    minLength: 1,
  })
  fc.assert(
    fc.property(positions, fc.nat(), fc.nat(), (values, source, target) => {
      const presets = sortPresets(values.map((position) => createPreset({ position })))
      const moved = presets[source % presets.length]
      const index = target % presets.length
      const expectedIds = presets.filter((preset) => preset !== moved).map(({ id }) => id)
      expectedIds.splice(index, 0, moved.id)

      const versions = [...presets, ...insertAtIndex(presets, moved, index)]
      const saved = new Map(versions.map((preset) => [preset.id, preset]))
      expect(sortPresets(saved.values()).map(({ id }) => id)).toEqual(expectedIds)
    })
  )
})
