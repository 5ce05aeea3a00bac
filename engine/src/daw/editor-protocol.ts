// What a plug-in instance and its editor say to each other. The instance owns the preset and the
// engine, so its sound never depends on the editor. Only the editor starts a call.

import { selectScene } from '@tonekiln/rig/edits/scene-edits'
import { applyControlChange, type ControlChange } from '@tonekiln/rig/midi/control-change'
import type { PluginParameter } from '@tonekiln/rig/model/hosted-plugin'
import type { ModelFile } from '@tonekiln/rig/model/library'
import type { Preset } from '@tonekiln/rig/model/preset'
import type { SpectrumSource } from '../client/engine-client'
import type { PluginList, PluginSnapshot } from '../hosting/plugin-instance'
import type { MacroTargets } from './macros'
import type { RemoteCall, RemoteReply } from './remote-caller'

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
  /** To `HostedPluginMethods`. They can be slow, so a later exchange brings each reply. */
  pluginCalls: RemoteCall[]
}

export interface InstanceUpdate {
  changes: InstanceChange[]
  faultMessages: string[]
  /** Why the instance is not playing the preset. */
  presetError?: string
  hostTempoBpm?: number
  pluginReplies: RemoteReply[]
  /** Of hosted plug-ins that were running. */
  pluginFailures: { key: string; message: string }[]
}

/** `key` is that of a block's `PluginRequest`. */
export interface HostedPluginMethods {
  listPlugins: { request: object; reply: PluginList }
  rescanPlugins: { request: object; reply: unknown }
  /** Waits until the instance has loaded the plug-in, and retries one that is not running. */
  attachPlugin: {
    request: { key: string }
    reply: { plugin: { parameters: PluginParameter[]; hasWindow: boolean } | null }
  }
  readSnapshot: { request: { key: string }; reply: PluginSnapshot }
  setParameter: { request: { key: string; parameterId: string; value: number }; reply: unknown }
  /** Replies when the window has closed. */
  showWindow: { request: { key: string }; reply: unknown }
  closeWindow: { request: { key: string }; reply: unknown }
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
