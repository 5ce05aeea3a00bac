import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { addScene } from '../src/edits/scene-edits'
import { findHiddenScene, listTiles, LIVE_LAYOUTS, moveTile } from '../src/live/tiles'
import { createBlock, createPreset } from '../src/model/defaults'
import { moveItem } from '../src/move-item'

describe('Live tiles', () => {
  test.each([
    [6, 4],
    [2, 2],
  ])('HYBRID shows, of %d scenes, %d among eight tiles', (sceneCount, shownCount) => {
    const kinds = listTiles(createLargePreset(sceneCount), 'hybrid').map(({ kind }) => kind)
    expect(kinds).toEqual([
      ...new Array(shownCount).fill('scene'),
      ...new Array(8 - shownCount).fill('stomp'),
    ])
  })

  test.each([
    ['scene', 6, undefined],
    ['hybrid', 6, 'Scene 6'],
    ['stomp', 2, 'Scene 2'],
    ['stomp', 1, undefined],
  ])(
    'in the %s layout, the last of %d scenes is hidden as %s',
    (layout, sceneCount, expectedName) => {
      expect(findHiddenScene(createLargePreset(sceneCount), layout)?.name).toBe(expectedName)
    }
  )

  test('pedals come before the amp and the cab', () => {
    const preset = createPreset()
    preset.paths[0].blocks = ['drive', 'amp', 'cab', 'delay'].map((type) => createBlock(type))
    expect(listTiles(preset, 'stomp').map(({ block }) => block.type)).toEqual([
      'drive',
      'delay',
      'amp',
      'cab',
    ])
  })

  test('a moved tile lands where it was dropped, after any earlier moves in any layout', () => {
    const move = fc.tuple(fc.constantFrom(...LIVE_LAYOUTS), fc.nat(5), fc.nat(5))
    const property = fc.property(fc.array(move), (moves) => {
      let preset = createLargePreset(6)
      for (const [layout, fromIndex, toIndex] of moves) {
        const expectedIds = moveItem(listIds(preset, layout), fromIndex, toIndex)
        preset = moveTile(preset, layout, fromIndex, toIndex)
        expect(listIds(preset, layout)).toEqual(expectedIds)
      }
    })
    fc.assert(property)
  })
})

function createLargePreset(sceneCount) {
  let preset = createPreset()
  preset.paths[0].blocks = Array.from({ length: 7 }, () => createBlock('drive'))
  while (preset.scenes.length < sceneCount) preset = addScene(preset)
  return preset
}

function listIds(preset, layout) {
  return listTiles(preset, layout).map(({ id }) => id)
}
