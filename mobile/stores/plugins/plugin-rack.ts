import type { EngineClient } from '@tonekiln/engine/client/engine-client'
import { PLUGIN_SLOT_COUNT } from '@tonekiln/engine/protocol/hosting'
import { initializePlugin } from '@tonekiln/rig/plugins/plugin-capture'
import { describeError } from '@/lib/run-action'
import type { PluginInstance } from '@/services/plugins/plugin-host'
import { getOpenPreset } from '../chain-actions'
import { applyLiveChange } from '../editor'
import { listPluginRequests, type PluginRequest } from './plugin-requests'
import {
  clearPluginStatuses,
  findRunningPlugin,
  getPluginStatus,
  MISSING_STATUS,
  setPluginStatus,
  type PluginStatus,
} from './plugin-status'
import { RunningPlugin } from './running-plugin'

type StartInstance = (pluginId: string, slotIndex: number) => Promise<PluginInstance | null>
type Step = () => Promise<void>

/** Longer than the crossfade with which a block leaves its slot. */
const FADE_OUT_MS = 50

/** Keeps one engine's slots equal to what the presets request, one step at a time. */
export class PluginRack {
  private readonly slots = new Array<RunningPlugin | null>(PLUGIN_SLOT_COUNT).fill(null)
  private isUpdating = false
  private isDisposed = false

  /** `listRequests` puts the most urgent first. */
  constructor(
    private readonly client: EngineClient,
    private readonly startInstance: StartInstance,
    private readonly listRequests: () => PluginRequest[]
  ) {}

  /** Never rejects: a failure becomes the status of its block. */
  async updateSlots(): Promise<void> {
    if (this.isUpdating) return
    this.isUpdating = true
    for (let step = this.findNextStep(); step; step = this.findNextStep()) await step()
    this.isUpdating = false
  }

  /** A control can change a plug-in's latency, as a limiter's look-ahead does. */
  async refreshLatencies(): Promise<void> {
    await Promise.allSettled(this.slots.map((running) => running?.readSnapshot()))
  }

  dispose(): void {
    this.isDisposed = true
    clearPluginStatuses(() => true)
    for (const running of this.slots) void unloadPlugin(running)
  }

  private findNextStep(): Step | undefined {
    if (this.isDisposed) return undefined
    const requests = this.listRequests().slice(0, PLUGIN_SLOT_COUNT)
    clearPluginStatuses((key) => !requests.some((request) => request.key === key))
    const unused = this.slots.filter((slot) => slot && slot !== findRunningPlugin(slot.key))
    if (unused.length > 0) return () => this.releasePlugins(unused)
    for (const request of requests) {
      const running = findRunningPlugin(request.key)
      if (!getPluginStatus(request.key)) return () => this.loadPlugin(request)
      if (running && (!running.isUpToDate(request) || isNewlyChosen(request.key)))
        return () =>
          updatePlugin(running, request).catch((error) => this.recordFailure(request, error))
    }
    return undefined
  }

  /** The block is connected only once the plug-in has its settings. */
  private async loadPlugin(request: PluginRequest): Promise<void> {
    const slotIndex = this.slots.indexOf(null)
    let running: RunningPlugin | null = null
    try {
      const instance = await this.startInstance(request.plugin.id, slotIndex)
      if (!instance) return this.recordStatus(request, MISSING_STATUS)
      running = new RunningPlugin(instance, request, () => void this.sendSlots())
      await updatePlugin(running, request)
    } catch (error) {
      await unloadPlugin(running)
      return this.recordFailure(request, error)
    }
    if (this.isDisposed) return unloadPlugin(running)
    this.slots[slotIndex] = running
    this.recordStatus(request, { kind: 'running', running })
    await this.sendSlots()
  }

  private async releasePlugins(unused: (RunningPlugin | null)[]): Promise<void> {
    for (const running of unused) this.slots[this.slots.indexOf(running)] = null
    await this.sendSlots()
    await new Promise((resolve) => setTimeout(resolve, FADE_OUT_MS))
    await Promise.all(unused.map(unloadPlugin))
  }

  private async sendSlots(): Promise<void> {
    if (this.isDisposed) return
    await this.client.setSettings({
      pluginSlots: this.slots.map((slot) => slot?.getSlot() ?? null),
    })
  }

  private recordFailure(request: PluginRequest, error: unknown): void {
    this.recordStatus(request, { kind: 'failed', message: describeError(error) })
  }

  private recordStatus({ key }: PluginRequest, status: PluginStatus): void {
    if (!this.isDisposed) setPluginStatus(key, status)
  }
}

async function updatePlugin(running: RunningPlugin, request: PluginRequest): Promise<void> {
  await running.applyRequest(request)
  const snapshot = await running.readSnapshot()
  // This completes the edit that chose the plug-in, so it adds no undo step.
  if (isNewlyChosen(request.key))
    applyLiveChange((preset) =>
      initializePlugin(preset, request.blockId, running.parameters, snapshot)
    )
}

function isNewlyChosen(key: string): boolean {
  return listPluginRequests(getOpenPreset()).some(
    (request) => request.key === key && request.plugin.state === undefined
  )
}

async function unloadPlugin(running: RunningPlugin | null): Promise<void> {
  await running?.instance
    .unload()
    .catch((error: unknown) => console.warn(`Unloading ${running.key} failed`, error))
}
