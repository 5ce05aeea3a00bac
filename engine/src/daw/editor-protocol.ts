// What a plug-in instance and its editor say to each other. The instance owns the preset and the
// engine, so its sound never depends on the editor. Only the editor starts a call.

import { selectScene } from '@tonekiln/rig/edits/scene-edits'
import { applyControlChange, type ControlChange } from '@tonekiln/rig/midi/control-change'
import type { ModelFile } from '@tonekiln/rig/model/library'
import type { Preset } from '@tonekiln/rig/model/preset'
import type { SpectrumSource } from '../client/engine-client'
import type { MacroTargets } from './macros'

/** Made by MIDI, by automation, or by the host loading a state. */
export type InstanceChange =
  | { kind: 'preset'; preset: Preset; macroTargets: MacroTargets; files: ModelFile[] }
  | { kind: 'scene'; presetId: string; activeScene: number }
  | ({ kind: 'control' } & ControlChange)

export interface EditorUpdate {
  /** Each of these two is present only if the player has changed it. */
  preset?: Preset
  macroTargets?: MacroTargets
  spectrumSource?: SpectrumSource
}

export interface InstanceUpdate {
  changes: InstanceChange[]
  faultMessages: string[]
  /** Why the instance is not playing the preset. */
  presetError?: string
}

export interface EditorMethods {
  /** Makes the next reply of `exchangeUpdates` start with the instance's preset. */
  attach: { request: object; reply: object }
  /** The request's bytes are engine commands, and the reply's are engine events. */
  exchangeUpdates: { request: EditorUpdate; reply: InstanceUpdate }
  /** The reply's bytes are the file. */
  readFile: { request: { contentHash: string }; reply: object }
}

/** Ignores a change whose preset, block or scene has gone while it was on its way. */
export function applyInstanceChange(preset: Preset, change: InstanceChange): Preset {
  if (change.kind === 'preset') return change.preset
  if (change.kind === 'control') return applyControlChange(preset, change)
  const isCurrent = change.presetId === preset.id && change.activeScene <= preset.scenes.length
  return isCurrent ? selectScene(preset, change.activeScene) : preset
}
