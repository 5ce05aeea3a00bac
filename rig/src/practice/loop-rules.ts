import { MAX_LOOP_TRACKS } from '../limits'
import { createId } from '../model/fields'
import { requirePro, type Entitlement } from '../pro'
import { UserError } from '../user-error'
import { MAX_SONG_PARTS, type LoopMix, type SongPart } from './practice-settings'

/** One pass through a track. `partId` is absent in the order that an empty song gets. */
export interface SongStep {
  trackIndex: number
  partId?: string
}

export function countLoopTracks({ isPro }: Entitlement): number {
  return isPro ? MAX_LOOP_TRACKS : 1
}

export function requireLoopTrack(trackIndex: number, entitlement: Entitlement): void {
  if (trackIndex > 0) requirePro('multitrackLooper', entitlement)
}

export function changeLoopMix(
  mixes: readonly LoopMix[],
  trackIndex: number,
  changes: Partial<LoopMix>,
  entitlement: Entitlement
): LoopMix[] {
  requireLoopTrack(trackIndex, entitlement)
  return mixes.map((mix, index) => (index === trackIndex ? { ...mix, ...changes } : mix))
}

/** The free looper has no pan or mute control, so stored values of those do not apply to it. */
export function resolveLoopMix(mix: LoopMix, { isPro }: Entitlement): LoopMix {
  return isPro ? mix : { ...mix, pan: 0, isMuted: false }
}

export function appendSongPart(parts: readonly SongPart[], trackNumber: number): SongPart[] {
  if (parts.length >= MAX_SONG_PARTS) throw new UserError(`Limit: ${MAX_SONG_PARTS} parts`)
  return [...parts, { id: createId(), trackNumber, repeatCount: 1 }]
}

/** A song without parts plays each track once. */
export function listSongSteps(parts: readonly SongPart[]): SongStep[] {
  if (parts.length === 0)
    return Array.from({ length: MAX_LOOP_TRACKS }, (_, trackIndex) => ({ trackIndex }))
  return parts.flatMap(({ id, trackNumber, repeatCount }) =>
    Array.from({ length: repeatCount }, () => ({ trackIndex: trackNumber - 1, partId: id }))
  )
}
