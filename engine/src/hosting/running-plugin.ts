import { CONTROL_IDS } from '@tonekiln/rig/catalog/blocks/hosted-plugin'
import type { HostedPlugin, PluginParameter } from '@tonekiln/rig/model/hosted-plugin'
import { listUsableParameters, type PluginReading } from '@tonekiln/rig/plugins/plugin-capture'
import isEqual from 'fast-deep-equal'
import type { PluginInstance, PluginSnapshot } from './plugin-instance'
import type { PluginRequest } from './plugin-requests'
import type { PluginSlot } from './plugin-slots'

/** One instance, and the version of its block that it plays. */
export class RunningPlugin {
  readonly key: string
  readonly presetId: string
  readonly blockId: string
  readonly parameters: PluginParameter[]
  /** Undefined until the first `applyRequest` has finished, and during later ones. */
  appliedPlugin?: HostedPlugin
  /** What the next capture is compared with. */
  lastReading?: PluginReading
  /** Read by an editor in another process. Restoring it would undo the player's newer changes. */
  sharedState?: string
  private latencyFrames = 0

  constructor(
    readonly instance: PluginInstance,
    request: PluginRequest,
    private readonly onLatencyChange: () => void
  ) {
    this.key = request.key
    this.presetId = request.presetId
    this.blockId = request.blockId
    this.parameters = listUsableParameters(instance.parameters)
  }

  getSlot(): PluginSlot {
    return { presetId: this.presetId, blockId: this.blockId, latencyFrames: this.latencyFrames }
  }

  isUpToDate({ plugin }: PluginRequest): boolean {
    return isEqual(plugin, this.appliedPlugin)
  }

  /** The block's controls are set last, because the state holds older values for them. */
  async applyRequest({ plugin, blockValues }: PluginRequest): Promise<void> {
    const { state, controls } = plugin
    const isNewState =
      state !== undefined && state !== this.appliedPlugin?.state && state !== this.sharedState
    this.sharedState = undefined
    this.appliedPlugin = undefined
    this.lastReading = undefined
    await this.instance.assignControls(controls.map((parameter) => parameter?.id ?? null))
    if (isNewState) await this.instance.restoreState(state)
    for (const [index, parameter] of controls.entries()) {
      if (parameter) await this.instance.setParameter(parameter.id, blockValues[CONTROL_IDS[index]])
    }
    this.appliedPlugin = plugin
  }

  async readSnapshot(): Promise<PluginSnapshot> {
    const snapshot = await this.instance.readSnapshot()
    if (snapshot.latencyFrames !== this.latencyFrames) {
      this.latencyFrames = snapshot.latencyFrames
      this.onLatencyChange()
    }
    return snapshot
  }
}
