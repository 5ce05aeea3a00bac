import { idSchema } from '@tonekiln/rig/model/fields'
import type { Setlist, SetlistItem } from '@tonekiln/rig/model/setlist'
import { defineSetting, type SettingValue } from '@tonekiln/rig/model/settings'
import { requirePro } from '@tonekiln/rig/pro'
import { findAdjacentItem } from '@tonekiln/rig/setlists/setlist-edits'
import { UserError } from '@tonekiln/rig/user-error'
import { z } from 'zod'
import { combineCleanups } from '@/lib/combine-cleanups'
import { findAdjacentPreset, openAdjacentPreset, openPreset } from '../editor'
import { useBackingAudio } from '../practice/backing-audio'
import { rewindBackingTrack, selectBackingTrack } from '../practice/backing-tracks'
import { findWorkingPreset } from '../preset-queries'
import { getEntitlement, useIsPro, useProStore } from '../pro'
import type { RecordMap } from '../record-map'
import { getRecords, subscribeToRecords, useRecords } from '../records'
import { getSetting, saveSetting, subscribeToSetting, useSetting } from '../settings'
import { showToast } from '../toasts'

export interface PlayingSetlist {
  setlist: Setlist
  /** Of the playing song, or of its nearest neighbour once it has been removed. */
  index: number
  /** Where the playing song was, if it has been removed. */
  removedIndex?: number
}

/** Stored, so that the set goes on after a restart. `index` stands in for a removed item. */
export const SETLIST_POSITION = defineSetting(
  'setlistPosition',
  'install',
  z.object({ setlistId: idSchema, itemId: idSchema, index: z.int().nonnegative() }).nullable(),
  null
)

export function getPlayingSetlist(): PlayingSetlist | undefined {
  return resolvePosition(
    getSetting(SETLIST_POSITION),
    getRecords('setlist'),
    getEntitlement().isPro
  )
}

export function usePlayingSetlist(): PlayingSetlist | undefined {
  return resolvePosition(useSetting(SETLIST_POSITION), useRecords('setlist'), useIsPro())
}

export function startSetlist(setlist: Setlist): Promise<void> {
  requirePro('setlists', getEntitlement())
  const firstItem = findAdjacentItem(setlist, -1, 1, hasPreset)
  if (!firstItem) throw new UserError('Add a song first.')
  return playSong(setlist, firstItem)
}

export async function playSong(setlist: Setlist, item: SetlistItem): Promise<void> {
  requirePro('setlists', getEntitlement())
  if (!hasPreset(item.presetId))
    throw new UserError("This song's preset was deleted. Choose another.")
  const index = setlist.items.indexOf(item)
  openPreset(item.presetId)
  await saveSetting(SETLIST_POSITION, { setlistId: setlist.id, itemId: item.id, index })
}

/** Loads the backing track of each song that comes up, until the returned function is called. */
export function followSongTracks(): () => void {
  let loadedItem: SetlistItem | undefined

  function loadTrack() {
    const playing = getPlayingSetlist()
    if (playing?.removedIndex !== undefined) return
    const item = playing?.setlist.items[playing.index]
    const isLoaded =
      item?.id === loadedItem?.id && item?.backingTrackId === loadedItem?.backingTrackId
    loadedItem = item
    if (!item || isLoaded) return
    // Selecting does nothing if the previous song had the same track.
    rewindBackingTrack()
    void selectBackingTrack(item.backingTrackId)
  }

  loadTrack()
  return combineCleanups(
    subscribeToSetting(SETLIST_POSITION, loadTrack),
    subscribeToRecords('setlist', loadTrack),
    useProStore.subscribe(loadTrack),
    useBackingAudio.subscribe(({ request, errorMessage }) => {
      const isSongTrack = request?.trackId === loadedItem?.backingTrackId
      if (isSongTrack && errorMessage !== undefined) showToast(errorMessage, { tone: 'error' })
    })
  )
}

export function stopSetlist(): Promise<void> {
  return saveSetting(SETLIST_POSITION, null)
}

/** Without a setlist, the presets in their order are the songs. */
export function findAdjacentSong(
  direction: 1 | -1
): Pick<SetlistItem, 'presetId' | 'title'> | undefined {
  const playing = getPlayingSetlist()
  if (playing) return findStepTarget(playing, direction)
  const preset = findAdjacentPreset(direction)
  return preset && { presetId: preset.id }
}

export async function stepSong(direction: 1 | -1): Promise<void> {
  const playing = getPlayingSetlist()
  if (!playing) return openAdjacentPreset(direction)
  const item = findStepTarget(playing, direction)
  if (item) await playSong(playing.setlist, item)
}

export function getSongTitle({ title, presetId }: Pick<SetlistItem, 'presetId' | 'title'>): string {
  return title ?? findWorkingPreset(presetId)?.name ?? 'Deleted preset'
}

function findStepTarget({ setlist, index, removedIndex }: PlayingSetlist, direction: 1 | -1) {
  if (removedIndex === undefined) return findAdjacentItem(setlist, index, direction, hasPreset)
  // The next song has moved up to `removedIndex`.
  const startIndex = direction > 0 ? removedIndex - 1 : removedIndex
  return findAdjacentItem(setlist, startIndex, direction, hasPreset)
}

function hasPreset(presetId: string): boolean {
  return findWorkingPreset(presetId) !== undefined
}

function resolvePosition(
  position: SettingValue<typeof SETLIST_POSITION>,
  setlists: RecordMap<'setlist'>,
  isPro: boolean
): PlayingSetlist | undefined {
  const setlist = position && setlists.get(position.setlistId)
  if (!isPro || !setlist || setlist.items.length === 0) return undefined
  const index = setlist.items.findIndex(({ id }) => id === position.itemId)
  if (index >= 0) return { setlist, index }
  const removedIndex = position.index
  return { setlist, index: Math.min(removedIndex, setlist.items.length - 1), removedIndex }
}
