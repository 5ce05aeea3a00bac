import { applyControlChange, type ControlChange } from '@tonekiln/rig/midi/control-change'
import type { Preset } from '@tonekiln/rig/model/preset'
import { clamp } from '@tonekiln/rig/numbers'
import { GraphCommand, MAX_CALIBRATION_DB } from '../../protocol/graph'
import {
  compilePreset,
  getResourceKey,
  listResourceRequests,
  type Variant,
} from '../compiler/compile-preset'
import { RigUpdate, type InstanceSource, type LoadedRig } from '../compiler/rig-update'
import { encodePresetMappings } from '../midi/compile-mappings'
import { ReportedValues, type ValueReport } from '../midi/reported-values'
import { encodeCommand, listChangedCommands } from '../packets'
import type { EngineConnection } from './connection'
import type { EngineSettings } from './engine-settings'
import type { ResourceCache, UploadedResource } from './resource-cache'

type ResourcesByKey = Map<string, UploadedResource | undefined>

/** Keeps one rig in the engine equal to the latest version of one preset. */
export class RigSlot {
  loaded?: LoadedRig
  /** What the loaded rig and the update in progress use. */
  resourceKeys: string[] = []
  private readonly reportedValues = new ReportedValues()
  private sentMappings?: Uint8Array[]
  /** The engine's selection, or undefined if the next update must select a scene. */
  private sceneIndex: number | undefined = 0
  private pendingTaskCount = 0
  private lastTask: Promise<unknown> = Promise.resolve()
  private queuedUpdate?: Promise<void>

  constructor(
    public preset: Preset,
    private readonly connection: EngineConnection,
    private readonly resources: ResourceCache,
    private readonly getSettings: () => EngineSettings
  ) {}

  /** Whether the engine holds nothing of this preset, and nothing is on its way. */
  get isEmpty(): boolean {
    return !this.loaded && this.pendingTaskCount === 0
  }

  /** Calls that arrive during an update are merged into one that follows it. */
  update(preset: Preset): Promise<void> {
    this.preset = preset
    this.queuedUpdate ??= this.enqueueTask(() => {
      this.queuedUpdate = undefined
      return this.applyPreset(this.preset, this.getSettings())
    })
    return this.queuedUpdate
  }

  /** Records a scene change that the engine made by itself. */
  recordScene(sceneIndex: number): void {
    // An edit may have removed the scene while the event was on its way.
    const hasScene = sceneIndex < this.preset.scenes.length
    this.sceneIndex = hasScene ? sceneIndex : undefined
    if (hasScene) this.preset = { ...this.preset, activeScene: sceneIndex + 1 }
  }

  /** Records a value that the engine set from MIDI. */
  recordValue(report: ValueReport): ControlChange | undefined {
    const change = this.reportedValues.addReport(report, this.preset, this.loaded)
    if (change) this.preset = applyControlChange(this.preset, change)
    return change
  }

  /** Asks `isNeeded` after the queued updates, since the preset may be requested during them. */
  unloadUnless(isNeeded: () => boolean): Promise<void> {
    return this.enqueueTask(async () => {
      if (isNeeded()) return
      const id = this.loaded?.id
      this.loaded = undefined
      this.sceneIndex = 0
      this.resourceKeys = []
      if (id) await this.connection.request([encodeCommand(GraphCommand.RemoveRigs, id, id)])
    })
  }

  private enqueueTask(task: () => Promise<void>): Promise<void> {
    this.pendingTaskCount++
    const result = Promise.allSettled([this.connection.ready, this.lastTask])
      .then(task)
      .finally(() => this.pendingTaskCount--)
    this.lastTask = result
    return result
  }

  private async applyPreset(preset: Preset, settings: EngineSettings): Promise<void> {
    // Both come before any wait, so that a change made by foot in the meantime is not undone.
    this.reportedValues.flushInto(this.loaded)
    const isSceneChange = preset.activeScene - 1 !== this.sceneIndex
    const plan = compilePreset(preset, settings)
    const requests = listResourceRequests(plan)
    this.resourceKeys.push(...requests.keys())
    const resources: ResourcesByKey = new Map()
    for (const [key, request] of requests)
      resources.set(key, await this.resources.getResource(request))
    const update = new RigUpdate(this.loaded, plan, {
      allocateId: () => this.connection.allocateId(),
      resolveVariant: (variant) => resolveVariant(variant, resources, settings),
    })
    await this.prepareUpdate(update)
    this.resourceKeys = [...requests.keys()]
    await this.commitUpdate(update, preset, isSceneChange)
    if (this.reportedValues.hasUnknownValues) await this.applyPreset(this.preset, settings)
  }

  private async commitUpdate(update: RigUpdate, preset: Preset, isSceneChange: boolean) {
    const mappings = [encodePresetMappings(preset, update.result)]
    const changedMappings = listChangedCommands(this.sentMappings, mappings)
    const commands = [...update.commitCommands, ...changedMappings]
    this.sentMappings = mappings
    if (isSceneChange) {
      this.sceneIndex = preset.activeScene - 1
      commands.push(encodeCommand(GraphCommand.SelectScene, update.result.id, this.sceneIndex))
    }
    const previousRig = this.loaded
    this.loaded = update.result
    if (commands.length === 0) return
    await this.connection.request(commands)
    this.reportedValues.invalidateOverwritten(
      previousRig,
      update.result,
      changedMappings.length > 0
    )
  }

  private async prepareUpdate({ preparationSteps, rollbackCommands }: RigUpdate): Promise<void> {
    try {
      for (const step of preparationSteps) {
        if (step.length > 0) await this.connection.request(step)
      }
    } catch (error) {
      // The engine refuses the rollback of the steps that never ran, which is harmless.
      await Promise.allSettled([this.connection.request(rollbackCommands)])
      throw error
    }
  }
}

function resolveVariant(
  { voicing, resource: request }: Variant,
  resources: ResourcesByKey,
  { inputLevelDbu }: EngineSettings
): InstanceSource | undefined {
  if (!request) return { voicing, resourceId: 0, calibrationDb: 0 }
  const resource = resources.get(getResourceKey(request))
  if (!resource) return undefined
  const captureLevelDbu = resource.inputLevelDbu
  const gainDb =
    inputLevelDbu === undefined || captureLevelDbu === undefined
      ? 0
      : inputLevelDbu - captureLevelDbu
  return {
    voicing,
    resourceId: resource.id,
    calibrationDb: clamp(gainDb, -MAX_CALIBRATION_DB, MAX_CALIBRATION_DB),
  }
}
