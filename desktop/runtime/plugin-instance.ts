import { Emitter } from '@tonekiln/engine/client/emitter'
import type { InstanceChange } from '@tonekiln/engine/daw/editor-protocol'
import { HostParameter } from '@tonekiln/engine/protocol/automation'
import { createPreset } from '@tonekiln/rig/model/defaults'
import { hasPro, PRO_UNLOCK } from '@tonekiln/rig/model/install-settings'
import { UserError } from '@tonekiln/rig/user-error'
import { readLibraryVersion, readSetting } from './library'
import { createLiveTransport } from './live-transport'
import { Player } from './player'
import { createInitialState, createState, Project, readHostNumber } from './project'
import { RACK_EXIT_ERROR, stopRackProcess } from './rack-process'
import { parseState, type PluginState } from './state'

interface InstanceEvents {
  change: InstanceChange
  faultMessage: string
  pluginFailure: { key: string; message: string }
}

const MAX_ENGINE_RESTARTS = 3

/** Follows the host through an instance's life, and decides whether it plays or passes audio on. */
export class PluginInstance {
  readonly events = new Emitter<InstanceEvents>()
  /** Undefined until the host has named a sample rate. */
  player?: Player
  /** A state that this version cannot read. It is saved as it came, until the player replaces it. */
  unreadableState?: { text: string; message: string }
  private currentProject?: Project
  private libraryVersion = readLibraryVersion()
  private isPro = hasPro(readSetting(PRO_UNLOCK))
  private sampleRate = 0
  private restartCount = 0

  get project(): Project {
    return (this.currentProject ??= this.createProject(createInitialState()))
  }

  async startEngine(sampleRate: number): Promise<void> {
    const player = new Player(createLiveTransport(sampleRate))
    player.client.on('fault', ({ message }) => this.events.publish('faultMessage', message))
    this.player?.dispose()
    this.player = player
    this.sampleRate = sampleRate
    await this.updatePlayer()
  }

  getState(): string {
    return this.unreadableState?.text ?? this.project.serialize()
  }

  async setState(text: string): Promise<void> {
    this.unreadableState = undefined
    this.currentProject = this.createProject(this.readState(text))
    this.currentProject.announcePreset()
    await this.updatePlayer()
  }

  discardUnreadableState(): void {
    if (!this.unreadableState) return
    this.unreadableState = undefined
    void this.updatePlayer()
  }

  followHostProgram(): void {
    const hostProgram = readHostNumber(HostParameter.Program)
    if (hostProgram === this.project.state.hostProgram || !this.canPlay()) return
    this.project.state.hostProgram = hostProgram
    if (hostProgram > 0) this.project.openProgram({ program: hostProgram - 1 })
    this.player?.loadProject()
  }

  async checkLibrary(): Promise<void> {
    const libraryVersion = readLibraryVersion()
    if (libraryVersion === this.libraryVersion) return
    this.libraryVersion = libraryVersion
    const wasPro = this.isPro
    this.isPro = hasPro(readSetting(PRO_UNLOCK))
    if (this.isPro !== wasPro) return this.updatePlayer()
    this.followLibrary()
  }

  async restartEngine(): Promise<void> {
    if (this.restartCount === MAX_ENGINE_RESTARTS) return
    this.restartCount++
    this.events.publish('faultMessage', 'The sound engine stopped and was restarted.')
    await this.startEngine(this.sampleRate)
  }

  handleRackExit(): void {
    stopRackProcess()
    for (const key of this.player?.failRunningPlugins(RACK_EXIT_ERROR) ?? []) {
      this.events.publish('pluginFailure', { key, message: RACK_EXIT_ERROR.message })
    }
  }

  private followLibrary(): void {
    const { project, player } = this
    player?.followLibrary()
    if (!project.files.hasMissingFiles && project.state.programs.length === 0) return
    project.files.holdFilesOf(project.listPresets())
    player?.loadProject()
  }

  private async updatePlayer(): Promise<void> {
    this.player?.setProject(this.canPlay() ? this.project : undefined)
    await this.player?.waitUntilLoaded()
  }

  private canPlay(): boolean {
    return this.isPro && !this.unreadableState
  }

  private readState(text: string): PluginState {
    try {
      return text === '' ? createInitialState() : parseState(text)
    } catch (error) {
      if (!(error instanceof UserError)) throw error
      this.unreadableState = { text, message: error.message }
      return createState(createPreset())
    }
  }

  private createProject(state: PluginState): Project {
    return new Project(state, (change) => this.events.publish('change', change))
  }
}
