import type { Preset } from '@tonekiln/rig/model/preset'
import { UserError } from '@tonekiln/rig/user-error'
import { GraphCommand } from '../../protocol/graph'
import { Refusal, RuntimeCommand } from '../../protocol/runtime'
import type { LoadedNode } from '../compiler/rig-update'
import type { ValueReport } from '../midi/reported-values'
import { encodeCommand } from '../packets'
import { RefusalError, type EngineConnection } from './connection'
import type { EngineSettings } from './engine-settings'
import type { ResourceCache } from './resource-cache'
import { RigSlot } from './rig-slot'

/** Decides which presets the engine holds, and which of them is active. */
export class RigManager {
  private readonly slots = new Map<string, RigSlot>()
  private activeSlot?: RigSlot
  private requestedSlot?: RigSlot
  private preloads: Preset[] = []
  /** Operations whose commands may still select a rig or a scene. */
  private pendingSelectionCount = 0

  constructor(
    private readonly connection: EngineConnection,
    private readonly resources: ResourceCache,
    private readonly getSettings: () => EngineSettings
  ) {}

  async playPreset(preset: Preset): Promise<void> {
    const slot = this.getSlot(preset)
    this.requestedSlot = slot
    this.pendingSelectionCount++
    try {
      await this.updateWithEviction(slot, preset)
      if (slot === this.requestedSlot && slot !== this.activeSlot) await this.activateSlot(slot)
    } finally {
      this.pendingSelectionCount--
      await this.unloadUnused()
    }
  }

  /** Loads one preset at a time. One that does not fit is loaded when it is played. */
  async preloadPresets(presets: Preset[]): Promise<void> {
    this.preloads = presets
    await this.unloadUnused()
    for (const preset of presets) {
      if (this.preloads !== presets) return
      const slot = this.getSlot(preset)
      if (this.isSelected(slot)) continue
      await slot.update(preset).catch((error: unknown) => {
        if (!isOutOfMemory(error)) throw error
        return slot.unloadUnless(() => this.isSelected(slot))
      })
    }
    await this.unloadUnused()
  }

  /** Applies changed settings to every loaded preset. */
  async recompilePresets(): Promise<void> {
    const slots = [...this.slots.values()].filter((slot) => this.isInUse(slot))
    await Promise.all(slots.map((slot) => slot.update(slot.preset)))
  }

  /** Records a selection that the engine made. Returns the preset's id if this client loaded it. */
  recordSelection(rigId: number, sceneIndex: number): string | undefined {
    const slot = this.findSlot(rigId)
    if (!slot) return undefined
    if (slot !== this.activeSlot) this.requestedSlot = slot
    this.activeSlot = slot
    slot.recordScene(sceneIndex)
    if (this.pendingSelectionCount > 0)
      void this.repeatSelection(rigId, slot.preset.activeScene - 1)
    return slot.preset.id
  }

  recordValue(report: ValueReport) {
    return this.findSlot(report.rigId)?.recordValue(report)
  }

  getLoadedRig(presetId: string) {
    return this.slots.get(presetId)?.loaded
  }

  listActiveNodes(): LoadedNode[] {
    return this.activeSlot?.loaded?.paths.flat() ?? []
  }

  private findSlot(rigId: number): RigSlot | undefined {
    return [...this.slots.values()].find(({ loaded }) => loaded?.id === rigId)
  }

  private getSlot(preset: Preset): RigSlot {
    const slot =
      this.slots.get(preset.id) ??
      new RigSlot(preset, this.connection, this.resources, this.getSettings)
    this.slots.set(preset.id, slot)
    return slot
  }

  private async updateWithEviction(slot: RigSlot, preset: Preset): Promise<void> {
    try {
      await slot.update(preset)
    } catch (error) {
      if (!isOutOfMemory(error)) throw error
      if (this.preloads.length === 0) {
        throw new UserError(
          `"${preset.name}" needs more memory than is free. Remove a block, or use fewer types across scenes.`
        )
      }
      await this.preloadPresets([])
      if (this.isInUse(slot)) await this.updateWithEviction(slot, slot.preset)
    }
  }

  private async activateSlot(slot: RigSlot): Promise<void> {
    if (!slot.loaded) return
    const isFirstActivation = !this.activeSlot
    this.activeSlot = slot
    await this.connection.request([encodeCommand(GraphCommand.ActivateRig, slot.loaded.id)])
    const lastInheritedId = await this.connection.ready
    if (!isFirstActivation || lastInheritedId === 0) return
    this.connection.send([
      encodeCommand(GraphCommand.RemoveRigs, 1, lastInheritedId),
      encodeCommand(RuntimeCommand.ReleaseResources, 1, lastInheritedId),
    ])
  }

  /** A command that was on its way when the engine made this selection would silently replace it. */
  private async repeatSelection(rigId: number, sceneIndex: number): Promise<void> {
    this.pendingSelectionCount++
    const commands = [
      encodeCommand(GraphCommand.SelectScene, rigId, sceneIndex),
      encodeCommand(GraphCommand.ActivateRig, rigId),
    ]
    await this.connection.request(commands).finally(() => this.pendingSelectionCount--)
  }

  private isSelected(slot: RigSlot): boolean {
    return slot === this.activeSlot || slot === this.requestedSlot
  }

  private isInUse(slot: RigSlot): boolean {
    return this.isSelected(slot) || this.preloads.some(({ id }) => id === slot.preset.id)
  }

  private async unloadUnused(): Promise<void> {
    for (const [presetId, slot] of this.slots) {
      if (this.isInUse(slot)) continue
      await slot.unloadUnless(() => this.isInUse(slot))
      if (slot.isEmpty && this.slots.get(presetId) === slot) this.slots.delete(presetId)
    }
    const keysInUse = [...this.slots.values()].flatMap(({ resourceKeys }) => resourceKeys)
    this.resources.releaseUnused(new Set(keysInUse))
  }
}

function isOutOfMemory(error: unknown): boolean {
  return error instanceof RefusalError && error.refusal === Refusal.OutOfMemory
}
