import { describe, expect, test } from 'vitest'
import { setParameterPerScene, setParameters } from '../../src/edits/block-edits'
import { addScene } from '../../src/edits/scene-edits'
import { getActiveScene, getBlock, resolveBlockState } from '../../src/model/preset-queries'
import { amendLastStep, createHistory, pushStep, undoStep } from '../../src/presets/edit-history'
import { createChain, getBlockId } from '../support/chains'

const sharedPreset = addScene(createChain('volume'))
const blockId = getBlockId(sharedPreset, 0)

describe.each([
  ['that all scenes share', sharedPreset],
  ['for each scene', setParameterPerScene(sharedPreset, blockId, 'position', true)],
])('undo, with a pedal position %s,', (_, preset) => {
  const edited = pushStep(createHistory(preset), 'Tempo', { ...preset, tempoBpm: 90 })
  const withHeelDown = { ...edited, preset: setParameters(edited.preset, blockId, { position: 0 }) }

  test('keeps a move made after the step', () => {
    expect(getPosition(undoStep(withHeelDown))).toBe(0)
  })

  test('keeps a move made between two parts of the step', () => {
    const amended = amendLastStep(withHeelDown, { ...withHeelDown.preset, tempoBpm: 80 })
    expect(getPosition(undoStep(amended))).toBe(0)
  })

  test('reverses a drag of the position itself', () => {
    const setPosition = (position) => setParameters(preset, blockId, { position })
    const started = pushStep(createHistory(preset), 'Position', setPosition(60))
    expect(getPosition(undoStep(amendLastStep(started, setPosition(30))))).toBe(100)
  })
})

function getPosition({ preset }) {
  return resolveBlockState(getBlock(preset, blockId), getActiveScene(preset)).params.position
}
