import {
  applyInstanceChange,
  type EditorUpdate,
  type InstanceChange,
  type InstanceUpdate,
} from '@tonekiln/engine/daw/editor-protocol'
import { encodeHostValue, getMacroPosition } from '@tonekiln/engine/daw/macros'
import { createReply, type RemoteReply } from '@tonekiln/engine/daw/remote-caller'
import { decodePacket, encodeCommand, encodeFields } from '@tonekiln/engine/packets'
import { HostParameter } from '@tonekiln/engine/protocol/automation'
import { MidiCommand, MidiEvent, MonitorMode } from '@tonekiln/engine/protocol/midi'
import { OutputEvent } from '@tonekiln/engine/protocol/output'
import { TunerCommand, TunerEvent } from '@tonekiln/engine/protocol/tuner'
import { parsePreset, type Preset } from '@tonekiln/rig/model/preset'
import { createPluginCallHandler, releaseEditorPlugins } from './editor-plugins'
import { callNative } from './native'
import type { PluginInstance } from './plugin-instance'
import { readHostNumber, readToneSettings } from './project'

/** The editor reaches the engine directly only for what changes nothing in a preset. */
const EDITOR_COMMANDS: number[] = [
  MidiCommand.SetMonitorMode,
  TunerCommand.Configure,
  TunerCommand.SetOpen,
]
const EDITOR_EVENTS: number[] = [
  OutputEvent.Meters,
  OutputEvent.Spectrum,
  MidiEvent.MessageReceived,
  TunerEvent.OpenChanged,
  TunerEvent.PitchMeasured,
]
/** Bounds each queue while the editor is not reading. */
const MAX_QUEUE_LENGTH = 256

/** The instance's side of engine/src/daw/editor-protocol.ts, for as long as an editor is open. */
export class EditorSession {
  private readonly changes: InstanceChange[] = []
  private readonly events: Uint8Array[] = []
  private readonly faultMessages = new Set<string>()
  private readonly pluginReplies: RemoteReply[] = []
  private readonly pluginFailures: InstanceUpdate['pluginFailures'] = []
  private readonly handlePluginCall: ReturnType<typeof createPluginCallHandler>
  private readonly subscriptions: (() => void)[]

  constructor(private readonly instance: PluginInstance) {
    this.handlePluginCall = createPluginCallHandler(instance)
    this.subscriptions = [
      instance.events.subscribe('change', (change) => this.queueChange(change)),
      instance.events.subscribe('faultMessage', (message) => this.faultMessages.add(message)),
      instance.events.subscribe('pluginFailure', (failure) => this.pluginFailures.push(failure)),
    ]
    instance.project.announcePreset()
    callNative('control.requestMeters', { isRequested: true })
  }

  exchangeUpdates(
    update: EditorUpdate,
    commands: Uint8Array
  ): InstanceUpdate & { bytes: Uint8Array } {
    const { project, player } = this.instance
    if (update.preset || update.macroTargets) this.applyEdit(update)
    project.applyMacros()
    player?.client.setSpectrumSource(update.spectrumSource)
    player?.client.connection.send(selectMessages(commands, EDITOR_COMMANDS))
    for (const { callId, name, request } of update.pluginCalls) {
      const result = this.handlePluginCall(name, request)
      void createReply(callId, result).then((reply) => this.pluginReplies.push(reply))
    }
    const faultMessages = [...this.faultMessages]
    this.faultMessages.clear()
    return {
      changes: this.changes.splice(0),
      faultMessages,
      presetError: this.instance.unreadableState?.message ?? player?.presetError,
      hostTempoBpm: callNative('host.getValues', {}).tempoBpm || undefined,
      pluginReplies: this.pluginReplies.splice(0),
      pluginFailures: this.pluginFailures.splice(0),
      bytes: encodeFields(this.events.splice(0)),
    }
  }

  queueEvents(packet: Uint8Array): void {
    if (this.events.length < MAX_QUEUE_LENGTH)
      this.events.push(...selectMessages(packet, EDITOR_EVENTS))
  }

  /** Leaves nothing muted or captured by a screen that is no longer there. */
  close(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe()
    releaseEditorPlugins(this.instance)
    callNative('control.requestMeters', { isRequested: false })
    this.instance.player?.client.setSpectrumSource(undefined)
    this.instance.player?.client.connection.send([
      encodeCommand(TunerCommand.SetOpen, false),
      encodeCommand(MidiCommand.SetMonitorMode, MonitorMode.Off),
    ])
  }

  private applyEdit(update: EditorUpdate): void {
    const { project, player } = this.instance
    const previous = { ...project.state }
    // The editor has not seen the queued changes, so its preset would undo them.
    if (update.preset)
      project.setPreset(this.changes.reduce(applyInstanceChange, parsePreset(update.preset)))
    project.state.macroTargets = update.macroTargets ?? previous.macroTargets
    this.reportToHost(previous.preset, previous.macroTargets)
    if (project.state.preset.id === previous.preset.id) return player?.loadPreset()
    project.state.settings = readToneSettings()
    this.instance.discardUnreadableState()
    player?.loadProject()
  }

  /** A control that moves in the editor moves its host parameter, so that the DAW can record it. */
  private reportToHost(previousPreset: Preset, previousTargets: (string | null)[]): void {
    const { preset, macroTargets } = this.instance.project.state
    macroTargets.forEach((target, index) => {
      const position = getMacroPosition(preset, target)
      if (
        position === undefined ||
        position === getMacroPosition(previousPreset, previousTargets[index])
      )
        return
      this.setHostValue(HostParameter.FirstMacro + index, position)
    })
    const followsScenes = readHostNumber(HostParameter.Scene) > 0
    if (followsScenes && preset.activeScene !== previousPreset.activeScene) {
      this.setHostValue(HostParameter.Scene, preset.activeScene)
    }
    callNative('host.reportEdit', {})
  }

  private setHostValue(index: number, value: number): void {
    callNative('host.setValue', { index, value })
    // The audio thread would send it only with the next block, and the host may be stopped.
    this.instance.player?.client.connection.send([encodeHostValue(index, value)])
  }

  private queueChange(change: InstanceChange): void {
    if (change.kind === 'preset') this.changes.length = 0
    this.changes.push(change)
    if (this.changes.length > MAX_QUEUE_LENGTH) this.instance.project.announcePreset()
  }
}

function selectMessages(packet: Uint8Array, codes: number[]): Uint8Array[] {
  return decodePacket(packet)
    .filter(({ code }) => codes.includes(code))
    .map(({ code, payload }) => encodeCommand(code, payload))
}
