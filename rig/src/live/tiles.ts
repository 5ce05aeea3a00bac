import { editPreset } from '../edits/edit-preset'
import { isRoutingBlock } from '../model/path-layout'
import type { Block, Preset, Scene } from '../model/preset'
import { getActiveScene, listBlocks } from '../model/preset-queries'
import { moveItem } from '../move-item'

export const LIVE_LAYOUTS = ['scene', 'stomp', 'hybrid'] as const

export type LiveLayout = (typeof LIVE_LAYOUTS)[number]
/** `number` is the scene's own, or a stomp's position among the stomps. Both count from 1. */
export type Tile = { id: string; number: number } & (
  { kind: 'scene'; scene: Scene } | { kind: 'stomp'; block: Block }
)

const HYBRID_TILE_COUNT = 8
const HYBRID_SCENE_COUNT = 4
/** These usually stay on all night, so they come after the pedals until they are moved. */
const ALWAYS_ON_TYPES: Block['type'][] = ['amp', 'cab', 'gate', 'de-esser']

/** HYBRID shows the first four scenes and as many of the first stomps as make eight tiles. */
export function listTiles(preset: Preset, layout: LiveLayout): Tile[] {
  const tiles = listAllTiles(preset)
  const filterKind = (kind: Tile['kind']) => tiles.filter((tile) => tile.kind === kind)
  if (layout !== 'hybrid') return filterKind(layout)
  const scenes = filterKind('scene').slice(0, HYBRID_SCENE_COUNT)
  const shownTiles = [...scenes, ...filterKind('stomp')].slice(0, HYBRID_TILE_COUNT)
  return tiles.filter((tile) => shownTiles.includes(tile))
}

/** The active scene, if the preset has others and `layout` gives it no tile. */
export function findHiddenScene(preset: Preset, layout: LiveLayout): Scene | undefined {
  if (preset.scenes.length === 1) return undefined
  const scene = getActiveScene(preset)
  return listTiles(preset, layout).some(({ id }) => id === scene.id) ? undefined : scene
}

export function moveTile(preset: Preset, layout: LiveLayout, fromIndex: number, toIndex: number) {
  const allIds = listAllTiles(preset).map(({ id }) => id)
  const movedIds = moveItem(listTiles(preset, layout), fromIndex, toIndex).map(({ id }) => id)
  const hiddenIds = allIds.filter((id) => !movedIds.includes(id))
  const remainingIds = [...movedIds]
  // HYBRID's tiles must stay the first of their kinds. The other layouts leave its pattern alone.
  const tileOrder =
    layout === 'hybrid'
      ? [...movedIds, ...hiddenIds]
      : allIds.flatMap((id) => (hiddenIds.includes(id) ? id : remainingIds.splice(0, 1)))
  return editPreset(preset, (draft) => (draft.tileOrder = tileOrder))
}

function listAllTiles(preset: Preset): Tile[] {
  const blocks = listBlocks(preset).filter((block) => !isRoutingBlock(block))
  const pedals = blocks.filter(({ type }) => !ALWAYS_ON_TYPES.includes(type))
  const defaultIds = [...preset.scenes, ...pedals, ...blocks].map(({ id }) => id)
  const ids = [...preset.tileOrder, ...defaultIds]
  const compareOrder = (left: { id: string }, right: { id: string }) =>
    ids.indexOf(left.id) - ids.indexOf(right.id)
  return [
    ...preset.scenes.map((scene, index): Tile => ({
      kind: 'scene',
      id: scene.id,
      number: index + 1,
      scene,
    })),
    ...blocks
      .sort(compareOrder)
      .map((block, index): Tile => ({ kind: 'stomp', id: block.id, number: index + 1, block })),
  ].sort(compareOrder)
}
