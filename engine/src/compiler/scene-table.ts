import { GraphCommand, SCENE_COUNT } from '../../protocol/graph'
import { encodeCommand } from '../packets'

/** A row of `SceneColumn` values for each scene. Scenes that the preset lacks repeat the first. */
export type SceneTable = number[][]

/** One command for each column and new value, covering all the scenes that take it. */
export function diffSceneTable(
  nodeId: number,
  previous: SceneTable | undefined,
  next: SceneTable
): Uint8Array[] {
  return next[0].flatMap((_, column) => {
    const sceneMasksByValue = new Map<number, number>()
    for (let sceneIndex = 0; sceneIndex < SCENE_COUNT; sceneIndex++) {
      const value = getCell(next, sceneIndex, column)
      if (previous && getCell(previous, sceneIndex, column) === value) continue
      sceneMasksByValue.set(value, (sceneMasksByValue.get(value) ?? 0) | (1 << sceneIndex))
    }
    return Array.from(sceneMasksByValue, ([value, sceneMask]) =>
      encodeCommand(GraphCommand.SetSceneValue, nodeId, sceneMask, column, { f32: value })
    )
  })
}

function getCell(table: SceneTable, sceneIndex: number, column: number): number {
  return (table[sceneIndex] ?? table[0])[column]
}
