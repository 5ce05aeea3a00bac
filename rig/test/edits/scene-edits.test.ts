import { expect, test } from 'vitest'
import { setBypassed, setParameterPerScene, setParameters } from '../../src/edits/block-edits'
import { addScene, copyScene, removeScene, renameScene } from '../../src/edits/scene-edits'
import { getActiveScene, resolveBlockState } from '../../src/model/preset-queries'
import { createChain, getBlockId } from '../support/chains'

const twoScenes = addScene(createChain('volume'))
const blockId = getBlockId(twoScenes, 0)
const perScene = setParameterPerScene(twoScenes, blockId, 'position', true)
const quietSecondScene = setParameters(perScene, blockId, { position: 40 })

test('a shared parameter changes in every scene', () => {
  expect(listPositions(setParameters(twoScenes, blockId, { position: 40 }))).toEqual([40, 40])
})

test('removing a scene renumbers the default names after it, and no other name', () => {
  const fourScenes = renameScene(addScene(addScene(twoScenes)), 3, 'Solo')
  const names = removeScene(fourScenes, 2).scenes.map(({ name }) => name)
  expect(names).toEqual(['Scene 1', 'Solo', 'Scene 3'])
})

test('a per-scene parameter changes in the active scene only', () => {
  expect(listPositions(quietSecondScene)).toEqual([100, 40])
})

test('sharing a parameter again keeps the value that is sounding', () => {
  const shared = setParameterPerScene(quietSecondScene, blockId, 'position', false)
  expect(listPositions(shared)).toEqual([40, 40])
})

test('bypass changes in the active scene only', () => {
  const states = listStates(setBypassed(twoScenes, blockId, true))
  expect(states.map(({ bypassed }) => bypassed)).toEqual([false, true])
})

test('a new scene starts as a copy of the active one', () => {
  expect(listPositions(addScene(quietSecondScene))).toEqual([100, 40, 40])
})

test('copying a scene replaces the values of the destination', () => {
  expect(listPositions(copyScene(quietSecondScene, 2, 1))).toEqual([40, 40])
})

test('a ninth scene is refused', () => {
  const eightScenes = Array.from({ length: 6 }).reduce(addScene, twoScenes)
  expect(() => addScene(eightScenes)).toThrow('Limit: 8 scenes')
})

test('removing an earlier scene keeps the same scene active', () => {
  expect(getActiveScene(removeScene(twoScenes, 1)).id).toBe(getActiveScene(twoScenes).id)
})

test('the last scene cannot be removed', () => {
  expect(() => removeScene(createChain(), 1)).toThrow('at least one scene')
})

test('a blank scene name is refused', () => {
  expect(() => renameScene(twoScenes, 1, '  ')).toThrow('Enter a name.')
})

function listStates(preset) {
  return preset.scenes.map((scene) => resolveBlockState(preset.paths[0].blocks[0], scene))
}

function listPositions(preset) {
  return listStates(preset).map(({ params }) => params.position)
}
