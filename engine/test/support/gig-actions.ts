import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import { denormalizeValue, normalizeValue } from '@tonekiln/rig/catalog/parameter-values'
import { setBypassed, setParameters } from '@tonekiln/rig/edits/block-edits'
import { addBlock, moveBlock, removeBlock } from '@tonekiln/rig/edits/chain-edits'
import { addScene, selectScene } from '@tonekiln/rig/edits/scene-edits'
import { MAX_SCENES } from '@tonekiln/rig/limits'
import { createBlock } from '@tonekiln/rig/model/defaults'
import { getPathLayout } from '@tonekiln/rig/model/path-layout'
import { PracticeAction } from '../../protocol/practice'
import { sendMidiBytes } from '../../src/midi/midi-input'
import { createFullRig } from './full-rig'
import { CONTROL_CHANGE } from './midi-engine'

const WAH_CC = 1
const FREE = { isPro: false }
const LOOPER_ACTIONS = [
  PracticeAction.RecordLoop,
  PracticeAction.RecordLoop,
  PracticeAction.PlayLoop,
  PracticeAction.StopLoop,
  PracticeAction.UndoLoop,
  PracticeAction.ClearLoop,
]

/** Each takes the gig and two random numbers from 0 up to 1. */
export const GIG_ACTIONS = {
  changeScene: (gig, first) =>
    gig.editPreset((preset) => selectScene(preset, 1 + Math.floor(first * MAX_SCENES))),

  changePreset: (gig) => gig.openNextPreset(),

  movePedal: ({ engine }, first) =>
    sendMidiBytes(engine.client.connection, Uint8Array.of(CONTROL_CHANGE, WAH_CC, first * 128)),

  pressLooper: ({ engine }, first) => engine.perform(pickItem(LOOPER_ACTIONS, first), 0),

  turnKnob: (gig, first, second) =>
    gig.editPreset((preset) => {
      const block = pickItem(preset.paths[0].blocks, first)
      const knobs = getBlockDefinition(block.type).parameters.filter(({ kind }) => kind === 'range')
      const knob = pickItem(knobs, second)
      // A knob stays near its default, since a level at its minimum is silence but not a gap.
      const position = normalizeValue(knob, knob.defaultValue) + (first - second) * 0.15
      return setParameters(preset, block.id, { [knob.id]: denormalizeValue(knob, position) })
    }),

  moveEffect: (gig, first, second) =>
    gig.editPreset((preset) =>
      moveBlock(preset, pickItem(listEffects(preset), first).id, pickLocation(preset, second))
    ),

  replaceEffect: (gig, first, second) =>
    gig.editPreset((preset) => {
      const { id, type } = pickItem(listEffects(preset), first)
      return addBlock(
        removeBlock(preset, id),
        createBlock(type),
        pickLocation(preset, second),
        FREE
      )
    }),
}

/** The full rig behind a wah pedal, with eight scenes that each toggle one more effect. */
export function createGigPreset(firstLaneIndex) {
  const location = { path: 'A', section: 'before', index: 1 }
  let preset = addBlock(createFullRig(firstLaneIndex), createBlock('wah'), location, FREE)
  const effects = listEffects(preset)
  for (let index = 0; index < MAX_SCENES - 1; index++) {
    preset = setBypassed(
      addScene(preset),
      effects[index % effects.length].id,
      index < effects.length
    )
  }
  return selectScene(preset, 1)
}

function listEffects(preset) {
  return getPathLayout(preset.paths[0]).after
}

function pickLocation(preset, fraction) {
  return { path: 'A', section: 'after', index: Math.floor(fraction * listEffects(preset).length) }
}

function pickItem(items, fraction) {
  return items[Math.floor(fraction * items.length)]
}
