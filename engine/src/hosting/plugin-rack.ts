import { PLUGIN_SLOT_COUNT } from '../../protocol/hosting'
import type { PluginInstance, PluginSnapshot } from './plugin-instance'
import type { PluginRequest } from './plugin-requests'
import type { PluginSlots } from './plugin-slots'
import type { PluginStatus, PluginStatuses } from './plugin-statuses'
import { RunningPlugin } from './running-plugin'

export interface RackOwner {
  /** The most urgent first. */
  listRequests(): PluginRequest[]
  startInstance(request: PluginRequest, slotIndex: number): Promise<PluginInstance | null>
  connectSlots(slots: PluginSlots): Promise<void>
  /** Present where presets are edited. */
  initializer?: {
    isNewlyChosen(key: string): boolean
    storeSettings(running: RunningPlugin, snapshot: PluginSnapshot): void
  }
}

type Step = () => Promise<void>

/** Longer than the crossfade with which a block leaves its slot. */
const FADE_OUT_MS = 50

/** Keeps one engine's slots equal to what the presets request, one step at a time. */
export class PluginRack {
  private readonly slots = new Array<RunningPlugin | null>(PLUGIN_SLOT_COUNT).fill(null)
  private lastUpdate = Promise.resolve()
  private isDisposed = false

  constructor(
    private readonly statuses: PluginStatuses,
    private readonly owner: RackOwner
  ) {}

  /** Resolves once every request has a status. Never rejects: a failure becomes that status. */
  updateSlots(): Promise<void> {
    this.lastUpdate = this.lastUpdate.then(async () => {
      for (let step = this.findNextStep(); step; step = this.findNextStep()) await step()
    })
    return this.lastUpdate
  }

  /** A control can change a plug-in's latency, as a limiter's look-ahead does. */
  async refreshLatencies(): Promise<void> {
    await Promise.allSettled(this.slots.map((running) => running?.readSnapshot()))
  }

  dispose(): void {
    this.isDisposed = true
    this.statuses.clearStatuses(() => true)
    for (const running of this.slots) void unloadPlugin(running)
  }

  private findNextStep(): Step | undefined {
    if (this.isDisposed) return undefined
    const requests = this.owner.listRequests().slice(0, PLUGIN_SLOT_COUNT)
    this.statuses.clearStatuses((key) => !requests.some((request) => request.key === key))
    const unused = this.slots.filter(
      (slot) => slot && slot !== this.statuses.findRunningPlugin(slot.key)
    )
    if (unused.length > 0) return () => this.releasePlugins(unused)
    for (const request of requests) {
      const running = this.statuses.findRunningPlugin(request.key)
      if (!this.statuses.getStatus(request.key)) return () => this.loadPlugin(request)
      if (
        running &&
        (!running.isUpToDate(request) || this.owner.initializer?.isNewlyChosen(request.key))
      )
        return () =>
          this.updatePlugin(running, request).catch((error) => this.recordFailure(request, error))
    }
    return undefined
  }

  /** The block is connected only once the plug-in has its settings. */
  private async loadPlugin(request: PluginRequest): Promise<void> {
    const slotIndex = this.slots.indexOf(null)
    let running: RunningPlugin | null = null
    try {
      const instance = await this.owner.startInstance(request, slotIndex)
      if (!instance) return this.recordStatus(request, { kind: 'missing' })
      running = new RunningPlugin(instance, request, () => void this.sendSlots())
      await this.updatePlugin(running, request)
    } catch (error) {
      await unloadPlugin(running)
      return this.recordFailure(request, error)
    }
    if (this.isDisposed) return unloadPlugin(running)
    this.slots[slotIndex] = running
    this.recordStatus(request, { kind: 'running', running })
    await this.sendSlots()
  }

  private async updatePlugin(running: RunningPlugin, request: PluginRequest): Promise<void> {
    await running.applyRequest(request)
    const snapshot = await running.readSnapshot()
    const { initializer } = this.owner
    if (initializer?.isNewlyChosen(request.key)) initializer.storeSettings(running, snapshot)
  }

  private async releasePlugins(unused: (RunningPlugin | null)[]): Promise<void> {
    for (const running of unused) this.slots[this.slots.indexOf(running)] = null
    await this.sendSlots()
    await new Promise((resolve) => setTimeout(resolve, FADE_OUT_MS))
    await Promise.all(unused.map(unloadPlugin))
  }

  private async sendSlots(): Promise<void> {
    if (this.isDisposed) return
    await this.owner.connectSlots(this.slots.map((slot) => slot?.getSlot() ?? null))
  }

  private recordFailure(request: PluginRequest, error: unknown): void {
    this.recordStatus(request, { kind: 'failed', error })
  }

  private recordStatus({ key }: PluginRequest, status: PluginStatus): void {
    if (!this.isDisposed) this.statuses.setStatus(key, status)
  }
}

async function unloadPlugin(running: RunningPlugin | null): Promise<void> {
  await running?.instance
    .unload()
    .catch((error: unknown) => console.warn(`Unloading ${running.key} failed`, error))
}
