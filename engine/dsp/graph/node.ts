import { SCENE_COUNT, SceneColumn } from '../../protocol/graph'
import { releaseRegion } from '../runtime/arena'
import { Continuity } from '../runtime/stream-clock'
import { BlockSpec } from './block-spec'
import { Lane, RigPass } from './lane'

/** The second lane of a Split, shared with its Mixer and the nodes between them. */
export class Fork {
  readonly lane: Lane = new Lane()
  isCrossover: bool = false
  /** The number of nodes, other than the Split, that refer to this fork. */
  userCount: i32 = 0
}

/**
 * One block of a rig. A node that is inserted into a running path fades in from being transparent,
 * and a removed one fades back, so that edits never interrupt the signal.
 */
export abstract class Node {
  region: usize = 0
  previous: Node | null = null
  next: Node | null = null
  /** -1 until the node is inserted. */
  pathIndex: i32 = -1
  isRemoved: bool = false
  readonly continuity: Continuity = new Continuity()
  private sceneValues: StaticArray<f32>

  constructor(
    public id: i32,
    public rigId: i32,
    public spec: BlockSpec,
    public fork: Fork | null
  ) {
    const parameters = spec.parameters
    this.sceneValues = new StaticArray<f32>(
      (SceneColumn.FirstParameter + parameters.length) * SCENE_COUNT
    )
    for (let index = 0; index < parameters.length; index++) {
      const start = (SceneColumn.FirstParameter + index) * SCENE_COUNT
      this.sceneValues.fill(parameters[index].defaultValue, start, start + SCENE_COUNT)
    }
    if (fork) fork.userCount++
  }

  /** `main` is the undivided path, which is also lane 1. */
  abstract process(main: Lane, pass: RigPass): void

  /** Whether the signal would be the same without this node. */
  abstract isTransparent(): bool

  get columnCount(): i32 {
    return SceneColumn.FirstParameter + this.spec.parameters.length
  }

  /** Takes effect in the next chunk. `column` must be below `columnCount`. */
  setSceneValue(sceneMask: i32, column: i32, value: f32): void {
    const index = column - SceneColumn.FirstParameter
    const validValue = index < 0 ? value : this.spec.parameters[index].clampValue(value)
    for (let sceneIndex = 0; sceneIndex < SCENE_COUNT; sceneIndex++) {
      if (sceneMask & (1 << sceneIndex))
        this.sceneValues[column * SCENE_COUNT + sceneIndex] = validValue
    }
  }

  getSceneValue(sceneIndex: i32, column: i32): f32 {
    return this.sceneValues[column * SCENE_COUNT + sceneIndex]
  }

  getParameter(sceneIndex: i32, index: i32): f32 {
    return this.getSceneValue(sceneIndex, SceneColumn.FirstParameter + index)
  }

  isEnabled(sceneIndex: i32): bool {
    return !this.isRemoved && this.getSceneValue(sceneIndex, SceneColumn.Bypassed) === 0
  }

  getOutputLane(main: Lane): Lane {
    return main
  }

  isReferenced(): bool {
    return false
  }

  /** Frees the instances that were removed and no longer sound. */
  collectInstances(): void {}

  /** Does ahead of time what would otherwise lengthen the block in which an effect resumes. */
  resetIdleEffects(): void {}

  destroy(): void {
    const fork = this.fork
    if (fork) fork.userCount--
    releaseRegion(this.region)
  }
}
