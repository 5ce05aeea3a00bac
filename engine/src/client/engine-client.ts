import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import type { ControlChange } from '@tonekiln/rig/midi/control-change'
import { parsePreset, type Preset } from '@tonekiln/rig/model/preset'
import { UserError } from '@tonekiln/rig/user-error'
import { GraphCommand, GraphEvent } from '../../protocol/graph'
import { MidiEvent } from '../../protocol/midi'
import {
  GLOBAL_EQ_SPECTRUM_SOURCE,
  NO_SPECTRUM_SOURCE,
  OutputCommand,
  OutputEvent,
} from '../../protocol/output'
import { RuntimeCommand } from '../../protocol/runtime'
import type { ResourceRequest } from '../compiler/compile-preset'
import { findNode, type LoadedRig } from '../compiler/rig-update'
import { readValueReport } from '../midi/reported-values'
import { encodeCommand, listChangedCommands, type PayloadReader } from '../packets'
import type { EngineTransport } from '../transport'
import { getConnection, type EngineConnection } from './connection'
import { Emitter } from './emitter'
import { DEFAULT_ENGINE_SETTINGS, encodeSettings, type EngineSettings } from './engine-settings'
import { ResourceCache, type LoadResource } from './resource-cache'
import { RigManager } from './rig-manager'
import {
  readMeters,
  readSpectrum,
  readStatus,
  type EngineStatus,
  type MeterReading,
} from './telemetry'

export type SpectrumSource = { blockId: string } | 'global-eq'

/** A problem that the engine played through. `message` is written for the player. */
export interface EngineFault {
  kind: 'block-reset' | 'unreadable-file' | 'refused-command'
  message: string
  blockId?: string
  cause?: unknown
}

export interface EngineEvents {
  meters: MeterReading
  /** Levels in dBFS of the bands that protocol/output.ts defines. */
  spectrum: Float32Array
  fault: EngineFault
  /** The engine changed the preset or scene by itself. `activeScene` counts from 1. */
  selection: { presetId: string; activeScene: number }
  /** A pedal or switch set a value. Later calls of `setPreset` must include it, or they undo it. */
  control: ControlChange
  /** The argument of each `preloadPresets` call. */
  preloads: Preset[]
}

/** Drives one engine instance. Creating it changes nothing in an engine that is already playing. */
export class EngineClient {
  readonly connection: EngineConnection
  private readonly events = new Emitter<EngineEvents>()
  private readonly rigs: RigManager
  private readonly subscriptions: (() => void)[]
  private settings = DEFAULT_ENGINE_SETTINGS
  private sentSettings?: Uint8Array[]
  private spectrumSource?: SpectrumSource
  private spectrumSourceId = NO_SPECTRUM_SOURCE

  constructor(transport: EngineTransport, loadResource: LoadResource = async () => undefined) {
    const connection = getConnection(transport)
    const resources = new ResourceCache(connection, loadResource, (request, error) =>
      this.reportUnreadableFile(request, error)
    )
    const { events } = this
    this.connection = connection
    this.rigs = new RigManager(connection, resources, () => this.settings)
    this.subscriptions = [
      connection.subscribe(OutputEvent.Meters, (reader) =>
        events.publish('meters', readMeters(reader))
      ),
      connection.subscribe(OutputEvent.Spectrum, (reader) =>
        events.publish('spectrum', readSpectrum(reader))
      ),
      connection.subscribe(GraphEvent.SelectionChanged, (reader) => this.handleSelection(reader)),
      connection.subscribe(MidiEvent.ValueChanged, (reader) => this.handleValue(reader)),
      connection.subscribe(GraphEvent.NodeFault, (reader) => this.reportReset(reader.readI32())),
      connection.subscribeToRefusals((error) => this.reportRefusal(error)),
    ]
  }

  on<Name extends keyof EngineEvents>(name: Name, listener: (value: EngineEvents[Name]) => void) {
    return this.events.subscribe(name, listener)
  }

  /**
   * Plays `preset` in its active scene. For an id that is already loaded, only the differences are
   * sent. If it rejects with a `UserError`, the current sound goes on.
   */
  async setPreset(preset: Preset): Promise<void> {
    await this.rigs.playPreset(parsePreset(preset))
    this.setSpectrumSource(this.spectrumSource)
  }

  /** Replaces the presets that are kept ready for an instant change. */
  async preloadPresets(presets: Preset[]): Promise<void> {
    this.events.publish('preloads', presets)
    await this.rigs.preloadPresets(presets.map(parsePreset))
  }

  /** The engine's ids for a loaded preset and its blocks, for commands that refer to them. */
  getLoadedRig(presetId: string): LoadedRig | undefined {
    return this.rigs.getLoadedRig(presetId)
  }

  /** Never rejects: a failure is reported as a fault. */
  async setSettings(changes: Partial<EngineSettings>): Promise<void> {
    this.settings = { ...this.settings, ...changes }
    const commands = encodeSettings(this.settings)
    this.connection.send(listChangedCommands(this.sentSettings, commands))
    this.sentSettings = commands
    await this.rigs.recompilePresets().catch((error: unknown) => this.reportRefusal(error))
  }

  /** Sent at once, ahead of any preset that is loading. */
  setMuted(isMuted: boolean): void {
    this.connection.send([encodeCommand(OutputCommand.SetMuted, isMuted)])
  }

  setSpectrumSource(source: SpectrumSource | undefined): void {
    const id = this.resolveSpectrumSource(source)
    if (id !== this.spectrumSourceId)
      this.connection.send([encodeCommand(OutputCommand.SetSpectrumSource, id)])
    this.spectrumSource = source
    this.spectrumSourceId = id
  }

  /** Offline instances only. */
  setLimiterEnabled(isEnabled: boolean): void {
    this.connection.send([encodeCommand(OutputCommand.SetLimiter, isEnabled)])
  }

  /** Drops all tails and fades, so that one offline instance can make independent renders. */
  restartStream(): void {
    this.connection.send([encodeCommand(RuntimeCommand.RestartStream)])
  }

  getStatus(): Promise<EngineStatus> {
    return new Promise((resolve) => {
      const unsubscribe = this.connection.subscribe(GraphEvent.Status, (reader) => {
        unsubscribe()
        resolve(readStatus(reader))
      })
      this.connection.send([encodeCommand(GraphCommand.ReportStatus)])
    })
  }

  /** Stops listening. The engine plays on. */
  detach(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe()
  }

  private resolveSpectrumSource(source: SpectrumSource | undefined): number {
    if (source === 'global-eq') return GLOBAL_EQ_SPECTRUM_SOURCE
    return findNode(this.rigs.listActiveNodes(), source?.blockId)?.id ?? NO_SPECTRUM_SOURCE
  }

  private handleSelection(reader: PayloadReader): void {
    const rigId = reader.readI32()
    const sceneIndex = reader.readI32()
    const presetId = this.rigs.recordSelection(rigId, sceneIndex)
    if (presetId) this.events.publish('selection', { presetId, activeScene: sceneIndex + 1 })
  }

  private handleValue(reader: PayloadReader): void {
    const change = this.rigs.recordValue(readValueReport(reader))
    if (change) this.events.publish('control', change)
  }

  private reportReset(nodeId: number): void {
    const plan = this.rigs.listActiveNodes().find(({ id }) => id === nodeId)?.plan
    const message = `${plan ? getBlockDefinition(plan.type).label : 'A block'} overloaded and was reset.`
    this.events.publish('fault', { kind: 'block-reset', message, blockId: plan?.blockId })
  }

  private reportUnreadableFile({ file }: ResourceRequest, cause: unknown): void {
    const reason = cause instanceof UserError ? cause.message : 'It could not be read.'
    const message = `"${file.name}" can't be played. ${reason}`
    this.events.publish('fault', { kind: 'unreadable-file', message, cause })
  }

  private reportRefusal(cause: unknown): void {
    const message = 'A change to the sound could not be applied.'
    this.events.publish('fault', { kind: 'refused-command', message, cause })
  }
}
