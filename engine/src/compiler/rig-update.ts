import { BLOCK_TYPES } from '@tonekiln/rig/catalog/catalog'
import { GraphCommand } from '../../protocol/graph'
import { encodeCommand, listChangedCommands } from '../packets'
import type { NodePlan, RigPlan, Variant } from './compile-preset'
import { findUnmovedBlocks } from './match-nodes'
import { diffSceneTable, type SceneTable } from './scene-table'

export interface LoadedNode {
  id: number
  plan: NodePlan
  instanceIds: Map<string, number>
  table: SceneTable
}

/** The client's record of what the engine holds for one preset. */
export interface LoadedRig {
  id: number
  settingCommands: Uint8Array[]
  paths: LoadedNode[][]
}

export interface InstanceSource {
  voicing: number
  /** 0 if the variant needs no file. */
  resourceId: number
  calibrationDb: number
}

export interface UpdateContext {
  allocateId(): number
  /** Undefined if the variant's file is missing. */
  resolveVariant(variant: Variant): InstanceSource | undefined
}

/** The commands that take the engine from the `previous` state of a rig to `plan`. */
export class RigUpdate {
  /** Inaudible steps, each with at most one effect to construct. They are sent one at a time. */
  readonly preparationSteps: Uint8Array[][] = [[]]
  /** Everything audible, to be applied in one buffer. */
  readonly commitCommands: Uint8Array[] = []
  /** Frees what the preparation created, if it cannot be completed. */
  readonly rollbackCommands: Uint8Array[] = []
  readonly result: LoadedRig
  private readonly rigId: number

  constructor(
    previous: LoadedRig | undefined,
    plan: RigPlan,
    private readonly context: UpdateContext
  ) {
    this.rigId = previous?.id ?? this.createRig()
    const settingCommands = encodeRigSettings(this.rigId, plan)
    this.commitCommands.push(...listChangedCommands(previous?.settingCommands, settingCommands))
    const paths = plan.paths.map(({ nodes }, pathIndex) =>
      this.updatePath(pathIndex, previous?.paths[pathIndex] ?? [], nodes)
    )
    this.result = { id: this.rigId, settingCommands, paths }
  }

  private createRig(): number {
    const id = this.context.allocateId()
    this.addPreparation([encodeCommand(GraphCommand.CreateRig, id)])
    this.rollbackCommands.push(encodeCommand(GraphCommand.RemoveRigs, id, id))
    return id
  }

  private updatePath(pathIndex: number, previous: LoadedNode[], plans: NodePlan[]): LoadedNode[] {
    const previousPlans = previous.map(({ plan }) => plan)
    const unmovedIds = findUnmovedBlocks(previousPlans, plans)
    for (const { id, plan } of previous) {
      if (!unmovedIds.has(plan.blockId))
        this.commitCommands.push(encodeCommand(GraphCommand.RemoveNode, id))
    }
    const nodes: LoadedNode[] = []
    for (const plan of plans) {
      const kept = unmovedIds.has(plan.blockId) ? findNode(previous, plan.blockId) : undefined
      const id = kept?.id ?? this.createNode(plan, pathIndex, nodes)
      nodes.push(this.updateNode(id, plan, kept))
    }
    return nodes
  }

  private createNode(plan: NodePlan, pathIndex: number, earlierNodes: LoadedNode[]): number {
    const id = this.context.allocateId()
    const blockType = BLOCK_TYPES.indexOf(plan.type)
    const splitId = findNode(earlierNodes, plan.splitBlockId)?.id ?? 0
    const previousId = earlierNodes.at(-1)?.id ?? 0
    this.addPreparation([
      encodeCommand(GraphCommand.CreateNode, id, this.rigId, blockType, splitId),
    ])
    this.commitCommands.push(encodeCommand(GraphCommand.InsertNode, id, pathIndex, previousId))
    this.rollbackCommands.push(encodeCommand(GraphCommand.RemoveNode, id))
    return id
  }

  private updateNode(id: number, plan: NodePlan, kept: LoadedNode | undefined): LoadedNode {
    const { table, instanceIds, createCommands } = this.assignInstances(id, plan, kept)
    const valueCommands = diffSceneTable(id, kept?.table, table)
    if (kept) this.commitCommands.push(...valueCommands)
    else this.addPreparation(valueCommands)
    for (const command of createCommands) this.preparationSteps.push([command])
    for (const [key, instanceId] of kept?.instanceIds ?? []) {
      if (!instanceIds.has(key))
        this.commitCommands.push(encodeCommand(GraphCommand.RemoveInstance, instanceId, id))
    }
    return { id, plan, instanceIds, table }
  }

  private assignInstances(nodeId: number, plan: NodePlan, kept: LoadedNode | undefined) {
    const instanceIds = new Map<string, number>()
    const createCommands: Uint8Array[] = []
    const getInstanceId = (
      { voicing, resourceId, calibrationDb }: InstanceSource,
      sceneIndex: number
    ) => {
      const key = `${voicing}:${resourceId}:${calibrationDb}`
      const existingId = instanceIds.get(key) ?? kept?.instanceIds.get(key)
      const id = existingId ?? this.context.allocateId()
      instanceIds.set(key, id)
      if (existingId === undefined) {
        const fields = [id, nodeId, voicing, resourceId, { f32: calibrationDb }, sceneIndex]
        createCommands.push(encodeCommand(GraphCommand.CreateInstance, ...fields))
        this.rollbackCommands.push(encodeCommand(GraphCommand.RemoveInstance, id, nodeId))
      }
      return id
    }
    const table = plan.scenes.map(({ variant, bypassed, values }, sceneIndex) => {
      const source = variant && this.context.resolveVariant(variant)
      return [source ? getInstanceId(source, sceneIndex) : 0, Number(bypassed), ...values]
    })
    return { table, instanceIds, createCommands }
  }

  private addPreparation(commands: Uint8Array[]): void {
    this.preparationSteps[this.preparationSteps.length - 1].push(...commands)
  }
}

export function findNode(nodes: LoadedNode[], blockId: string | undefined): LoadedNode | undefined {
  return nodes.find(({ plan }) => plan.blockId === blockId)
}

function encodeRigSettings(rigId: number, { beatsPerMinute, paths }: RigPlan): Uint8Array[] {
  const pathCommands = paths.map(
    ({ inputChannel, isStereoInput, outputPair, levelDb, pan }, index) => {
      const route = [inputChannel, isStereoInput, outputPair]
      return encodeCommand(
        GraphCommand.SetPath,
        rigId,
        index,
        ...route,
        { f32: levelDb },
        { f32: pan }
      )
    }
  )
  return [encodeCommand(GraphCommand.SetRigTempo, rigId, { f32: beatsPerMinute }), ...pathCommands]
}
