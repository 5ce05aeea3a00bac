import { activeRig, rigs } from '../graph/graph'
import { Rig } from '../graph/rig'
import { convertMillisecondsToFrames, interpolateLinear } from '../primitives/math'
import { frameIndex } from '../runtime/stream-clock'
import { CHANNEL_COUNT, CONTROLLER_COUNT, Mapping, NO_POSITION, NO_SCENE } from './mapping'
import { findMappedNode, getSceneMask, reportValue } from './node-values'

const REPORT_MILLISECONDS: f32 = 40
/** A step has covered 95% of its distance after the smoothing time. */
const TIME_CONSTANTS_PER_SMOOTHING: f32 = 3
const SETTLED_DISTANCE: f32 = 0.001
/** A row for each channel, and one for mappings that follow the channel filter. */
const POSITION_COUNT = (CHANNEL_COUNT + 1) * CONTROLLER_COUNT

/** Moves the values that pedals control, and carries their positions from rig to rig. */
export class Pedals {
  private positions: StaticArray<f32> = new StaticArray<f32>(POSITION_COUNT).fill(NO_POSITION)
  private sourceIndices: StaticArray<u8> = new StaticArray<u8>(POSITION_COUNT)
  private hasPositions: bool = false
  private followedRigId: i32 = 0
  private nextReportFrame: i64 = 0

  recordPosition(sourceIndex: i32, channel: i32, controller: i32, position: f32): void {
    this.positions[channel * CONTROLLER_COUNT + controller] = position
    this.sourceIndices[channel * CONTROLLER_COUNT + controller] = u8(sourceIndex)
    this.hasPositions = true
  }

  forgetSource(sourceIndex: i32): void {
    for (let index = 0; index < POSITION_COUNT; index++) {
      if (i32(this.sourceIndices[index]) === sourceIndex) this.positions[index] = NO_POSITION
    }
  }

  movePedal(rig: Rig, mapping: Mapping, position: f32): void {
    mapping.targetPosition = position
    if (mapping.position === NO_POSITION || mapping.smoothingMilliseconds === 0)
      writePosition(rig, mapping, position)
  }

  followActiveRig(): void {
    const rig = activeRig
    if (rig && rig.id !== this.followedRigId) this.restorePositions()
  }

  /** Gives the active rig the pedals' positions, and reports them at once. */
  restorePositions(): void {
    const rig = activeRig
    if (!rig) return
    this.followedRigId = rig.id
    this.applyPositions(rig)
    reportPedals(rig)
  }

  process(frameCount: i32): void {
    this.followActiveRig()
    if (!this.hasPositions) return
    const isReportDue = frameIndex >= this.nextReportFrame
    if (isReportDue)
      this.nextReportFrame = frameIndex + i64(convertMillisecondsToFrames(REPORT_MILLISECONDS))
    for (let index = 0; index < rigs.count; index++) {
      const rig = rigs.getItem(index)
      if (rig === activeRig) smoothPedals(rig, frameCount)
      // The client restores a preset that was left, which must not open the volume of its tail.
      else if (!rig.isStopped()) this.applyPositions(rig)
      if (isReportDue) reportPedals(rig)
    }
  }

  private applyPositions(rig: Rig): void {
    for (let index = 0; index < rig.mappings.count; index++) {
      const mapping = rig.mappings.items[index]
      const position = this.positions[mapping.channel * CONTROLLER_COUNT + mapping.controller]
      if (!mapping.isPedal() || position === NO_POSITION) continue
      mapping.targetPosition = position
      writePosition(rig, mapping, position)
    }
  }
}

export function reportPedals(rig: Rig): void {
  for (let index = 0; index < rig.mappings.count; index++) {
    const mapping = rig.mappings.items[index]
    if (mapping.unreportedScene === NO_SCENE) continue
    const node = findMappedNode(rig, mapping.argument, mapping.column)
    if (node) reportValue(node, mapping.unreportedScene, mapping.column)
    mapping.unreportedScene = NO_SCENE
  }
}

function smoothPedals(rig: Rig, frameCount: i32): void {
  for (let index = 0; index < rig.mappings.count; index++) {
    const mapping = rig.mappings.items[index]
    const target = mapping.targetPosition
    if (mapping.position === target) continue
    const progress = f32(frameCount) / convertMillisecondsToFrames(mapping.smoothingMilliseconds)
    const remainder = Mathf.exp(-progress * TIME_CONSTANTS_PER_SMOOTHING)
    const position = interpolateLinear(target, mapping.position, remainder)
    writePosition(rig, mapping, Mathf.abs(position - target) < SETTLED_DISTANCE ? target : position)
  }
}

function writePosition(rig: Rig, mapping: Mapping, position: f32): void {
  mapping.position = position
  const node = findMappedNode(rig, mapping.argument, mapping.column)
  if (!node) return
  if (mapping.unreportedScene !== NO_SCENE && mapping.unreportedScene !== rig.sceneIndex)
    reportValue(node, mapping.unreportedScene, mapping.column)
  const sceneMask = getSceneMask(rig, mapping.isPerScene)
  node.setSceneValue(sceneMask, mapping.column, mapping.getValue(position))
  mapping.unreportedScene = rig.sceneIndex
}
