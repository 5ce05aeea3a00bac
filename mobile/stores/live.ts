import { setBypassed } from '@tonekiln/rig/edits/block-edits'
import { listTiles, LIVE_LAYOUTS, moveTile } from '@tonekiln/rig/live/tiles'
import { getActiveScene, resolveBlockState } from '@tonekiln/rig/model/preset-queries'
import { defineSetting } from '@tonekiln/rig/model/settings'
import { z } from 'zod'
import { activateScene, getOpenPreset } from './chain-actions'
import { applyEdit, applyLiveChange } from './editor'
import { stepSong } from './setlists/playback'
import { getSetting } from './settings'

export const LIVE_LAYOUT = defineSetting('layout', 'shared', z.enum(LIVE_LAYOUTS), 'hybrid')
export const PAGE_TURNER_STEP = defineSetting(
  'pageTurnerStep',
  'shared',
  z.enum(['song', 'scene']),
  'song'
)

/** Playing is not editing, so it adds no undo step. Ignores an `index` past the last tile. */
export function pressTile(index: number): void {
  const preset = getOpenPreset()
  const tile = listTiles(preset, getSetting(LIVE_LAYOUT)).at(index)
  if (!tile) return
  if (tile.kind === 'scene') return activateScene(tile.number)
  const { bypassed } = resolveBlockState(tile.block, getActiveScene(preset))
  applyLiveChange((openPreset) => setBypassed(openPreset, tile.id, !bypassed))
}

export function rearrangeTile(fromIndex: number, toIndex: number): void {
  if (fromIndex === toIndex) return
  applyEdit('Move tile', (preset) => moveTile(preset, getSetting(LIVE_LAYOUT), fromIndex, toIndex))
}

/** When it steps through scenes, the step past either end goes to the adjacent song. */
export async function turnPage(direction: 1 | -1): Promise<void> {
  const { activeScene, scenes } = getOpenPreset()
  const sceneIndex = activeScene + direction
  const hasScene = sceneIndex >= 1 && sceneIndex <= scenes.length
  if (getSetting(PAGE_TURNER_STEP) === 'scene' && hasScene) activateScene(sceneIndex)
  else await stepSong(direction)
}
