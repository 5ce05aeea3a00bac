import { BLOCK_TYPES, getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import { denormalizeValue } from '@tonekiln/rig/catalog/parameter-values'
import * as blockEdits from '@tonekiln/rig/edits/block-edits'
import * as chainEdits from '@tonekiln/rig/edits/chain-edits'
import * as sceneEdits from '@tonekiln/rig/edits/scene-edits'
import { MAX_UNDO_STEPS } from '@tonekiln/rig/limits'
import { createBlock } from '@tonekiln/rig/model/defaults'
import { createId } from '@tonekiln/rig/model/fields'
import { getPathLayout, isRoutingBlock, SECTIONS } from '@tonekiln/rig/model/path-layout'
import { parsePreset } from '@tonekiln/rig/model/preset'
import { listBlocks } from '@tonekiln/rig/model/preset-queries'
import { UserError } from '@tonekiln/rig/user-error'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { applyEdit, redoEdit, savePreset, undoEdit, useEditorStore } from '@/stores/editor'
import { startTestStorage } from '../support/test-storage'

const PRO = { isPro: true }
const FILE = { modelFileId: createId(), contentHash: 'a'.repeat(64), name: 'Plexi' }
const EFFECT_TYPES = BLOCK_TYPES.filter((type) => !isRoutingBlock({ type }))
const INPUTS = [{ source: 'off' }, { source: 'path-a' }, { source: 'channel', channel: 1 }]

/** Each edit takes its arguments from `choose`, which returns one item of a list. */
const EDITS = {
  addBlock: (preset, choose) =>
    chainEdits.addBlock(
      preset,
      createBlock(choose(EFFECT_TYPES)),
      chooseLocation(preset, choose),
      PRO
    ),
  addAmp: (preset, choose) =>
    chainEdits.addBlock(preset, createBlock('amp'), chooseLocation(preset, choose), PRO),
  duplicateBlock: (preset, choose) =>
    chainEdits.duplicateBlock(preset, choose(listEffects(preset)).id, PRO),
  moveBlock: (preset, choose) =>
    chainEdits.moveBlock(preset, choose(listEffects(preset)).id, chooseLocation(preset, choose)),
  removeBlock: (preset, choose) => chainEdits.removeBlock(preset, choose(listBlocks(preset)).id),
  splitPath: (preset, choose) =>
    chainEdits.splitPath(preset, choose(['A', 'B']), choose([0, 1]), choose([1, 2, 3])),
  mergeLanes: (preset, choose) => chainEdits.mergeLanes(preset, choose(['A', 'B'])),
  updatePath: (preset, choose) =>
    chainEdits.updatePath(preset, choose(['A', 'B']), { input: choose(INPUTS) }),
  setParameter(preset, choose) {
    const { id, type } = choose(listBlocks(preset))
    const parameter = choose(getBlockDefinition(type).parameters)
    const value = denormalizeValue(parameter, choose([0, 0.137, 0.5, 0.9, 1]))
    return blockEdits.setParameters(preset, id, { [parameter.id]: value })
  },
  setParameterPerScene(preset, choose) {
    const { id, type } = choose(listBlocks(preset))
    const parameter = choose(getBlockDefinition(type).parameters)
    return blockEdits.setParameterPerScene(preset, id, parameter.id, choose([true, false]))
  },
  setBypassed: (preset, choose) =>
    blockEdits.setBypassed(preset, choose(listBlocks(preset)).id, choose([true, false])),
  setBlockFile(preset, choose) {
    const blocks = listBlocks(preset).filter(({ type }) => getBlockDefinition(type).fileKind)
    return blockEdits.setBlockFile(preset, choose(blocks).id, FILE)
  },
  addScene: (preset) => sceneEdits.addScene(preset),
  selectScene: (preset, choose) => sceneEdits.selectScene(preset, choose(listSceneIndexes(preset))),
  renameScene: (preset, choose) =>
    sceneEdits.renameScene(preset, choose(listSceneIndexes(preset)), choose(['Solo', ' Ré ', ''])),
  copyScene(preset, choose) {
    const indexes = listSceneIndexes(preset)
    return sceneEdits.copyScene(preset, choose(indexes), choose(indexes))
  },
  removeScene: (preset, choose) => sceneEdits.removeScene(preset, choose(listSceneIndexes(preset))),
}

const editSequences = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(EDITS)),
    choices: fc.array(fc.nat(1000), { minLength: 4, maxLength: 4 }),
  }),
  { maxLength: MAX_UNDO_STEPS, size: 'max' }
)

const getPreset = () => useEditorStore.getState().preset

test('any sequence of edits keeps the preset valid at every step', () =>
  checkEditSequences(() => {
    for (const { after } of useEditorStore.getState().undoStack) {
      expect(parsePreset(after.preset)).toEqual(after.preset)
    }
  }))

test('any sequence of edits undoes to its start and redoes to its end', () =>
  checkEditSequences(({ initialPreset }) => {
    const finalPreset = getPreset()
    for (let step = 0; step < MAX_UNDO_STEPS; step++) undoEdit()
    expect(getPreset()).toEqual(initialPreset)
    for (let step = 0; step < MAX_UNDO_STEPS; step++) redoEdit()
    expect(getPreset()).toEqual(finalPreset)
  }))

test('any sequence of edits survives a restart without a save', () =>
  checkEditSequences(async ({ restart }) => {
    const finalPreset = getPreset()
    await restart()
    expect(getPreset()).toEqual(finalPreset)
  }))

test('any sequence of edits survives save and load', () =>
  checkEditSequences(async ({ restart }) => {
    const finalPreset = getPreset()
    await savePreset()
    await restart()
    expect(getPreset()).toEqual({ ...finalPreset, updatedAt: expect.any(Number) })
    expect(useEditorStore.getState().isDirty).toBe(false)
  }))

function checkEditSequences(checkResult) {
  const property = fc.asyncProperty(editSequences, async (steps) => {
    const { restart } = await startTestStorage()
    const initialPreset = getPreset()
    steps.forEach(applyStep)
    await checkResult({ initialPreset, restart })
  })
  return fc.assert(property, { numRuns: 40 })
}

/** A refused edit is part of the sequence: it must leave the preset as it was. */
function applyStep({ name, choices }) {
  const remainingChoices = [...choices]
  const choose = (items) => {
    if (items.length === 0) throw new UserError('The edit has no target')
    return items[remainingChoices.pop() % items.length]
  }
  try {
    applyEdit(name, (preset) => EDITS[name](preset, choose))
  } catch (error) {
    if (!(error instanceof UserError)) throw error
  }
}

function chooseLocation(preset, choose) {
  const path = choose(preset.paths)
  const layout = getPathLayout(path)
  const section = layout.fork ? choose(SECTIONS) : 'before'
  const index = choose([...layout[section].keys(), layout[section].length])
  return { path: path.label, section, index }
}

function listEffects(preset) {
  return listBlocks(preset).filter((block) => !isRoutingBlock(block))
}

function listSceneIndexes({ scenes }) {
  return scenes.map((_, index) => index + 1)
}
