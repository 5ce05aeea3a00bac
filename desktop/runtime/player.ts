import { EngineClient } from '@tonekiln/engine/client/engine-client'
import { readStatus, type EngineStatus } from '@tonekiln/engine/client/telemetry'
import type { ResourceRequest } from '@tonekiln/engine/compiler/compile-preset'
import { encodeMacroTargets } from '@tonekiln/engine/daw/macros'
import { PluginRack } from '@tonekiln/engine/hosting/plugin-rack'
import { listPluginRequests, type PluginRequest } from '@tonekiln/engine/hosting/plugin-requests'
import { PluginStatuses } from '@tonekiln/engine/hosting/plugin-statuses'
import { encodeGlobalMappings } from '@tonekiln/engine/midi/compile-mappings'
import { sendProgramTable, subscribeToProgramRequests } from '@tonekiln/engine/midi/program-table'
import { encodeCommand } from '@tonekiln/engine/packets'
import { prepareResource } from '@tonekiln/engine/prepare-resource'
import { AutomationCommand } from '@tonekiln/engine/protocol/automation'
import { GraphEvent } from '@tonekiln/engine/protocol/graph'
import type { EngineTransport } from '@tonekiln/engine/transport'
import { UserError } from '@tonekiln/rig/user-error'
import { readRecords } from './library'
import { callNative, logError } from './native'
import type { ProgramRequest } from './programs'
import type { Project } from './project'
import { getRackHost } from './rack-process'
import { createTaskTransport } from './task-transport'

/** Keeps one engine playing a project. A new sample rate takes a new engine, and a new player. */
export class Player {
  readonly client: EngineClient
  readonly pluginStatuses = new PluginStatuses()
  /** Why the last load failed, in the player's words. */
  presetError?: string
  /** Undefined while the instance passes audio through. */
  private project?: Project
  private readonly runningLoads = new Set<Promise<void>>()
  private readonly rack = this.createRack()

  constructor(private readonly transport: EngineTransport) {
    this.client = new EngineClient(transport, (request) => this.loadResource(request))
    this.client.on('control', (change) => this.project?.applyChange({ kind: 'control', ...change }))
    this.client.on('selection', (selection) => {
      this.project?.openKeptPreset(selection.presetId)
      this.project?.applyChange({ kind: 'scene', ...selection })
      this.trackLoad(() => this.finishLoad())
    })
    this.client.connection.subscribe(GraphEvent.Status, (reader) =>
      this.followSettledStatus(readStatus(reader))
    )
    subscribeToProgramRequests(this.client, {
      onProgram: (request) => this.answerRequest(request),
      onPresetStep: (direction) => this.answerRequest({ direction }),
      onSongStep: (direction) => this.answerRequest({ direction }),
    })
  }

  setProject(project: Project | undefined): void {
    this.project = project
    if (!project) {
      callNative('host.setStatus', { isEnabled: false, latencyFrames: 0 })
      return void this.rack.updateSlots()
    }
    this.client.connection.send([
      encodeCommand(AutomationCommand.RestoreHostScene, project.state.hostScene),
    ])
    this.followLibrary()
    this.loadProject()
  }

  /** After a change to the open preset alone. */
  loadPreset(): void {
    this.trackLoad((project) => this.playPreset(project))
  }

  loadProject(): void {
    this.trackLoad(async (project) => {
      await this.client.setSettings({
        inputLevelDbu: undefined,
        ...project.state.settings,
        isPro: true,
      })
      await this.playPreset(project)
      await sendProgramTable(this.client, project.createProgramTable())
      if (project.state.programs.length === 0) return this.client.preloadPresets([])
      await this.client.preloadPresets(project.listPresets())
      await sendProgramTable(this.client, project.createProgramTable())
    })
  }

  followLibrary(): void {
    this.client.connection.send([encodeGlobalMappings(readRecords('midiMapping'))])
  }

  async waitUntilLoaded(): Promise<void> {
    while (this.runningLoads.size > 0) await Promise.all(this.runningLoads)
  }

  listPluginRequests(): PluginRequest[] {
    return this.project?.listPresets().flatMap(listPluginRequests) ?? []
  }

  retryPlugin(key: string): void {
    this.pluginStatuses.clearStatuses((otherKey) => otherKey === key)
    this.trackLoad(() => this.rack.updateSlots())
  }

  /** Returns their keys. */
  failRunningPlugins(error: Error): string[] {
    const keys = this.pluginStatuses.listRunningPlugins().map(({ key }) => key)
    for (const key of keys) this.pluginStatuses.setStatus(key, { kind: 'failed', error })
    this.trackLoad(() => this.rack.updateSlots())
    return keys
  }

  dispose(): void {
    this.rack.dispose()
  }

  private createRack(): PluginRack {
    return new PluginRack(this.pluginStatuses, {
      listRequests: () => this.listPluginRequests(),
      startInstance: ({ plugin }, slotIndex) => {
        const { bufferFrames } = callNative('rack.getFormat', {})
        const { sampleRate } = this.transport
        return getRackHost().loadPlugin(plugin.id, slotIndex, { sampleRate, bufferFrames })
      },
      connectSlots: async (pluginSlots) => {
        await this.client.setSettings({ pluginSlots })
        await this.followLoadedRig()
      },
    })
  }

  private answerRequest(request: ProgramRequest): void {
    this.project?.openProgram(request)
    this.loadProject()
  }

  private async playPreset(project: Project): Promise<void> {
    project.applyMacros()
    await this.client.setPreset(project.state.preset)
    this.presetError = undefined
    await this.finishLoad()
  }

  private async finishLoad(): Promise<void> {
    await this.followLoadedRig()
    await this.rack.updateSlots()
  }

  private async followLoadedRig(): Promise<void> {
    if (!this.project) return
    const { preset, macroTargets } = this.project.state
    const rig = this.client.getLoadedRig(preset.id)
    this.client.connection.send([encodeMacroTargets(preset, macroTargets, rig)])
    this.reportStatus(await this.client.getStatus())
  }

  /** plugin/engine-processor.cpp asks for a status once the fades after a change have ended. */
  private followSettledStatus(status: EngineStatus): void {
    if (this.runningLoads.size > 0) return
    this.reportStatus(status)
    void this.rack.refreshLatencies()
  }

  private reportStatus({ hasActivePreset, latencyFrames }: EngineStatus): void {
    if (this.project) callNative('host.setStatus', { isEnabled: hasActivePreset, latencyFrames })
  }

  private trackLoad(load: (project: Project) => Promise<void>): void {
    if (!this.project) return
    const runningLoad = load(this.project)
      .catch((error: unknown) => {
        logError(error)
        this.presetError = error instanceof UserError ? error.message : 'It could not be loaded.'
      })
      .finally(() => this.runningLoads.delete(runningLoad))
    this.runningLoads.add(runningLoad)
  }

  private async loadResource(request: ResourceRequest) {
    const file = this.project?.files.readFile(request.file.contentHash)
    const { sampleRate } = this.transport
    return file && prepareResource({ ...request, sampleRate }, file, createTaskTransport)
  }
}
