import { MAX_CALIBRATION_DB, PATH_COUNT, SCENE_COUNT } from '../../protocol/graph'
import { Refusal } from '../../protocol/runtime'
import { EffectOptions } from '../effects/effect'
import { BLOCK_SPECS, BlockType } from '../generated/blocks'
import { createEffect } from '../generated/effects'
import { closeRegion, getArenaBytesInUse, openRegion } from '../runtime/arena'
import { PayloadReader } from '../runtime/payload-reader'
import { readNewId } from '../runtime/registry'
import { retainResource } from '../runtime/resources'
import { EffectInstance } from './effect-instance'
import { EffectNode } from './effect-node'
import { collectGarbage, getRigTempo, nodes, rigs } from './graph'
import { estimateInstanceBytes, recordInstanceBytes } from './instance-memory'
import { MixerNode } from './mixer-node'
import { Fork, Node } from './node'
import { SplitNode } from './split-node'

/** An upper bound, set by the two alignment delays of a Mixer. */
const NODE_BYTES = 160 * 1024

export function createNode(payload: PayloadReader): void {
  const id = readNewId(payload)
  const rig = rigs.requireItem(payload.readI32(), payload)
  const spec = BLOCK_SPECS[payload.readIndex(BLOCK_SPECS.length)]
  const fork = readFork(payload, rig ? rig.id : 0)
  if (spec.blockType === BlockType.Mixer && !fork) payload.refuse(Refusal.InvalidId)
  if (!rig || !nodes.openItemRegion(id, NODE_BYTES, payload)) return
  let node: Node
  if (spec.blockType === BlockType.Split) node = new SplitNode(id, rig.id, spec, null)
  else if (spec.blockType === BlockType.Mixer) node = new MixerNode(id, rig.id, spec, fork)
  else node = new EffectNode(id, rig.id, spec, fork)
  node.region = closeRegion()
  nodes.addItem(id, node)
  rig.nodeCount++
}

export function insertNode(payload: PayloadReader): void {
  const node = nodes.requireItem(payload.readI32(), payload)
  const pathIndex = payload.readIndex(PATH_COUNT)
  const previousId = payload.readI32()
  const previous = previousId !== 0 ? nodes.requireItem(previousId, payload) : null
  if (!node || !payload.isValid) return
  const isOtherPath =
    previous !== null && (previous.rigId !== node.rigId || previous.pathIndex !== pathIndex)
  if (node.pathIndex >= 0 || isOtherPath) return payload.refuse(Refusal.InvalidId)
  node.pathIndex = pathIndex
  rigs.findItem(node.rigId)!.paths[pathIndex].insertNode(node, previous)
}

export function removeNode(payload: PayloadReader): void {
  const node = nodes.requireItem(payload.readI32(), payload)
  if (node) node.isRemoved = true
}

export function setSceneValue(payload: PayloadReader): void {
  const node = nodes.requireItem(payload.readI32(), payload)
  if (!node) return
  const sceneMask = payload.readI32()
  const column = payload.readIndex(node.columnCount)
  const value = payload.readF32()
  if (payload.isValid) node.setSceneValue(sceneMask, column, value)
}

export function createInstance(payload: PayloadReader): void {
  collectGarbage()
  const id = readNewId(payload)
  const node = readEffectNode(payload)
  if (!node) return
  const blockType = node.spec.blockType
  const voicing = payload.readIndex(node.spec.voicingCount)
  const resourceId = payload.readI32()
  const calibrationDb = payload.readF32InRange(f32(-MAX_CALIBRATION_DB), f32(MAX_CALIBRATION_DB))
  const sceneIndex = payload.readIndex(SCENE_COUNT)
  if (node.findInstance(id)) payload.refuse(Refusal.InvalidId)
  if (!payload.isValid) return

  const resource = retainResource(resourceId)
  const requiredBytes = estimateInstanceBytes(blockType, voicing, resource)
  if (requiredBytes < 0 || (resourceId !== 0 && !resource)) payload.refuse(Refusal.InvalidResource)
  else if (!openRegion(requiredBytes)) payload.refuse(Refusal.OutOfMemory)
  if (resource && !payload.isValid) resource.release()
  if (!payload.isValid) return

  const options = new EffectOptions()
  options.voicing = voicing
  options.calibrationDb = calibrationDb
  options.resource = resource ? resource.pointer : 0
  options.resourceByteLength = resource ? resource.byteLength : 0
  const instance = new EffectInstance(id, createEffect(blockType, options), node, resource)
  const previousBytesInUse = getArenaBytesInUse()
  instance.region = closeRegion()
  if (!resource) recordInstanceBytes(blockType, voicing, getArenaBytesInUse() - previousBytesInUse)
  instance.prepare(sceneIndex, getRigTempo(rigs.findItem(node.rigId)!))
  node.addInstance(instance)
}

export function removeInstance(payload: PayloadReader): void {
  const id = payload.readI32()
  const node = readEffectNode(payload)
  const instance = node ? node.findInstance(id) : null
  if (instance) instance.isRemoved = true
  else payload.refuse(Refusal.InvalidId)
}

function readEffectNode(payload: PayloadReader): EffectNode | null {
  const node = nodes.requireItem(payload.readI32(), payload)
  if (node instanceof EffectNode) return changetype<EffectNode>(node)
  payload.refuse(Refusal.InvalidId)
  return null
}

function readFork(payload: PayloadReader, rigId: i32): Fork | null {
  const splitId = payload.readI32()
  if (splitId === 0) return null
  const node = nodes.findItem(splitId)
  if (node && node instanceof SplitNode && node.rigId === rigId)
    return changetype<SplitNode>(node).ownFork
  payload.refuse(Refusal.InvalidId)
  return null
}
