import { MAX_NAME_LENGTH } from '../limits'
import { createId } from '../model/fields'
import { MAX_CUES, type BackingTrack, type Cue } from '../model/practice'
import { clamp } from '../numbers'
import { UserError } from '../user-error'

export type BackingTrackEdit = (track: BackingTrack) => BackingTrack

export const MIN_REGION_SECONDS = 0.25

/** Mastered music peaks at full scale, and would leave no room for the instrument. */
const DEFAULT_TRACK_LEVEL_DB = -6

export function createBackingTrack(
  fileName: string,
  contentHash: string,
  durationSec: number
): BackingTrack {
  return {
    id: createId(),
    updatedAt: 0,
    name:
      fileName
        .replace(/\.\w+$/, '')
        .trim()
        .slice(0, MAX_NAME_LENGTH) || 'Untitled track',
    contentHash,
    durationSec,
    levelDb: DEFAULT_TRACK_LEVEL_DB,
    keyShift: 0,
    tempoPct: 100,
    isLooping: false,
    loopStart: 0,
    loopEnd: durationSec,
    cues: [],
  }
}

/** A start past the region's end moves that to the end of the track. */
export function setLoopStart(track: BackingTrack, timeSec: number): BackingTrack {
  const loopStart = Math.max(0, Math.min(timeSec, track.durationSec - MIN_REGION_SECONDS))
  const isBeforeEnd = loopStart <= track.loopEnd - MIN_REGION_SECONDS
  return {
    ...track,
    isLooping: true,
    loopStart,
    loopEnd: isBeforeEnd ? track.loopEnd : track.durationSec,
  }
}

/** An end before the region's start moves that to the start of the track. */
export function setLoopEnd(track: BackingTrack, timeSec: number): BackingTrack {
  const loopEnd = clamp(timeSec, MIN_REGION_SECONDS, track.durationSec)
  const isAfterStart = loopEnd >= track.loopStart + MIN_REGION_SECONDS
  return { ...track, isLooping: true, loopEnd, loopStart: isAfterStart ? track.loopStart : 0 }
}

/** Replaces a cue at the same time. */
export function addCue(track: BackingTrack, timeSec: number, sceneIndex: number): BackingTrack {
  const otherCues = track.cues.filter((cue) => cue.timeSec !== timeSec)
  if (otherCues.length >= MAX_CUES) throw new UserError(`Limit: ${MAX_CUES} cues`)
  return setCues(track, [...otherCues, { id: createId(), timeSec, sceneIndex }])
}

export function changeCue(track: BackingTrack, cueId: string, changes: Partial<Cue>): BackingTrack {
  return setCues(
    track,
    track.cues.map((cue) => (cue.id === cueId ? { ...cue, ...changes } : cue))
  )
}

export function removeCue(track: BackingTrack, cueId: string): BackingTrack {
  return { ...track, cues: track.cues.filter(({ id }) => id !== cueId) }
}

function setCues(track: BackingTrack, cues: Cue[]): BackingTrack {
  const validCues = cues.map((cue) => ({
    ...cue,
    timeSec: clamp(cue.timeSec, 0, track.durationSec),
  }))
  return { ...track, cues: validCues.sort((first, second) => first.timeSec - second.timeSec) }
}
