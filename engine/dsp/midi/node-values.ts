import { SceneColumn } from '../../protocol/graph'
import { MidiEvent } from '../../protocol/midi'
import { nodes } from '../graph/graph'
import { Node } from '../graph/node'
import { Rig } from '../graph/rig'
import { beginEvent, writeF32, writeI32 } from '../runtime/events'

const ALL_SCENES = -1

/** Null unless `rig` has the node and `column` is its bypass or one of its parameters. */
export function findMappedNode(rig: Rig, nodeId: i32, column: i32): Node | null {
  const node = nodes.findItem(nodeId)
  if (!node || node.rigId !== rig.id) return null
  return column >= SceneColumn.Bypassed && column < node.columnCount ? node : null
}

export function getSceneMask(rig: Rig, isPerScene: bool): i32 {
  if (!isPerScene) return ALL_SCENES
  // The scenes that the preset lacks repeat the first.
  return rig.sceneIndex === 0 ? 1 | (ALL_SCENES << rig.mappings.sceneCount) : 1 << rig.sceneIndex
}

export function reportValue(node: Node, sceneIndex: i32, column: i32): void {
  beginEvent(MidiEvent.ValueChanged, 20)
  writeI32(node.rigId)
  writeI32(node.id)
  writeI32(sceneIndex)
  writeI32(column)
  writeF32(node.getSceneValue(sceneIndex, column))
}
