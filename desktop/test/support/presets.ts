import { setParameterPerScene, setParameters } from '@tonekiln/rig/edits/block-edits'
import { addScene, selectScene } from '@tonekiln/rig/edits/scene-edits'
import { createMapping } from '@tonekiln/rig/midi/mapping-edits'
import { MIDI_ACTIONS } from '@tonekiln/rig/midi/actions'
import { createChainPreset, createTestBlock } from '../../../engine/test/support/presets'

export const SECOND_SCENE_CONTROLLER = 103
export const SECOND_SCENE_DECIBELS = -18

export function createGainPreset(levelDb: number, name = 'Gain') {
  return createChainPreset([createTestBlock('volume', { level: levelDb })], { name })
}

/** Scene 1 has unity gain. */
export function createTwoScenePreset() {
  const single = createGainPreset(0)
  const blockId = single.paths[0].blocks[0].id
  const second = selectScene(setParameterPerScene(addScene(single), blockId, 'level', true), 2)
  const { target } = MIDI_ACTIONS.filter(({ kind }) => kind === 'scene')[1]
  return {
    ...selectScene(setParameters(second, blockId, { level: SECOND_SCENE_DECIBELS }), 1),
    mappings: [createMapping({ target, cc: SECOND_SCENE_CONTROLLER })],
  }
}
