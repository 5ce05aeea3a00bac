import { GraphEvent } from '../../protocol/graph'
import { releaseRegion } from '../runtime/arena'
import { beginEvent, writeI32 } from '../runtime/events'
import { Registry } from '../runtime/registry'
import { isStreamStart } from '../runtime/stream-clock'
import { Node } from './node'
import { Rig } from './rig'

const MAX_RIGS = 32
const MAX_NODES = 640
/** How many earlier presets may ring at once, which bounds the cost of fast switching. */
const MAX_TRAILING_RIGS = 3

export const rigs = new Registry<Rig>(MAX_RIGS)
export const nodes = new Registry<Node>(MAX_NODES)
export let activeRig: Rig | null = null
/** The tempo of a MIDI clock or a host, or 0. */
export let externalTempo: f32 = 0

let globalTempo: f32 = 0
let fadeInCount: i32 = 0
let maintenanceIndex: i32 = 0

/** The rig that sounds now plays on until `rig` is warm. */
export function activateRig(rig: Rig): void {
  if (rig === activeRig) return
  const previous = activeRig
  if (previous) previous.isWarmingUp = false
  activeRig = rig
  if (!isStreamStart) rig.startWarmUp()
}

/** For a subsystem that has activated a rig or changed the active rig's `sceneIndex`. */
export function reportSelection(): void {
  const rig = activeRig
  if (!rig) return
  beginEvent(GraphEvent.SelectionChanged, 8)
  writeI32(rig.id)
  writeI32(rig.sceneIndex)
}

/** 0 gives each rig its own tempo. */
export function setGlobalTempo(beatsPerMinute: f32): void {
  globalTempo = beatsPerMinute
}

/** Overrides every other tempo, until it is set to 0. */
export function setExternalTempo(beatsPerMinute: f32): void {
  externalTempo = beatsPerMinute
}

/** Changes the global tempo if there is one, and that of the active rig otherwise. */
export function setActiveTempo(beatsPerMinute: f32): void {
  const rig = activeRig
  if (globalTempo > 0) globalTempo = beatsPerMinute
  else if (rig) rig.beatsPerMinute = beatsPerMinute
}

export function getRigTempo(rig: Rig): f32 {
  if (externalTempo > 0) return externalTempo
  return globalTempo > 0 ? globalTempo : rig.beatsPerMinute
}

export function stopAllRigs(): void {
  for (let index = 0; index < rigs.count; index++) rigs.getItem(index).stop(true)
}

export function processGraph(frameCount: i32): void {
  const active = activeRig
  if (active && isStreamStart) active.startWarmUp()
  if (active && active.isWarmingUp && (isStreamStart || active.isWarm())) crossfadeToRig(active)
  for (let index = 0; index < rigs.count; index++) {
    const rig = rigs.getItem(index)
    if (!rig.isStopped()) rig.process(frameCount, getRigTempo(rig))
  }
}

/** Called between chunks. It visits one node, so that clearing long delay lines is spread out. */
export function runMaintenanceStep(): void {
  if (nodes.count > 0) {
    maintenanceIndex = (maintenanceIndex + 1) % nodes.count
    if (!collectNode(maintenanceIndex)) nodes.getItem(maintenanceIndex).resetIdleEffects()
  }
  collectRigs()
}

/** Frees everything that was removed and no longer sounds. */
export function collectGarbage(): void {
  for (let index = nodes.count - 1; index >= 0; index--) collectNode(index)
  collectRigs()
}

function crossfadeToRig(active: Rig): void {
  active.fadeIn(isStreamStart)
  active.fadeInNumber = ++fadeInCount
  for (let index = 0; index < rigs.count; index++) {
    const rig = rigs.getItem(index)
    if (rig === active) continue
    if (fadeInCount - rig.fadeInNumber > MAX_TRAILING_RIGS) rig.stop(false)
    else rig.fadeOut()
  }
}

/** Returns whether the node was freed. */
function collectNode(index: i32): bool {
  const node = nodes.getItem(index)
  const rig = rigs.findItem(node.rigId)!
  node.collectInstances()
  if (!isGarbage(node, rig)) return false
  if (node.pathIndex >= 0) rig.paths[node.pathIndex].unlinkNode(node)
  rig.nodeCount--
  nodes.removeItem(index)
  node.destroy()
  return true
}

function isGarbage(node: Node, rig: Rig): bool {
  if (node.isReferenced()) return false
  if (!node.isRemoved) return isDisposable(rig)
  return !node.continuity.isRunning() || (node.isTransparent() && rig.pass.isFadedIn)
}

function collectRigs(): void {
  for (let index = rigs.count - 1; index >= 0; index--) {
    const rig = rigs.getItem(index)
    if (rig.nodeCount > 0 || !isDisposable(rig)) continue
    rigs.removeItem(index)
    releaseRegion(rig.region)
  }
}

function isDisposable(rig: Rig): bool {
  return rig.isRemoved && rig !== activeRig && rig.isStopped()
}
