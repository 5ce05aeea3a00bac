import { setParameterPerScene, setParameters } from '@tonekiln/rig/edits/block-edits'
import { addScene, selectScene } from '@tonekiln/rig/edits/scene-edits'
import { createMapping } from '@tonekiln/rig/midi/mapping-edits'
import { MIDI_ACTIONS } from '@tonekiln/rig/midi/actions'
import { assignPluginControl } from '@tonekiln/rig/plugins/plugin-edits'
import { createChainPreset, createTestBlock } from '../../../engine/test/support/presets'

export const SECOND_SCENE_CONTROLLER = 103
export const SECOND_SCENE_DECIBELS = -18
export const MAKEUP_DECIBELS = 6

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

export function createHostedBlock(pluginId: string) {
  const plugin = { id: pluginId, name: pluginId.replace(/.*\W/, ''), controls: [] }
  return createTestBlock('hosted-plugin', {}, { plugin })
}

/** An idle compressor, whose make-up gain is the block's first control. */
export function createMakeupPreset(pluginId = 'lv2:urn:zamaudio:ZamComp', makeupId = 'mak') {
  const block = createHostedBlock(pluginId)
  const range = { min: 0, max: 30, defaultValue: 0, scale: 'linear' } as const
  const makeup = { id: makeupId, name: 'Makeup', ...range }
  const preset = createChainPreset([block], { name: 'Hosted' })
  return assignPluginControl(preset, block.id, makeup, MAKEUP_DECIBELS)
}
