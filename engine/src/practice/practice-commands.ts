import { MAX_LOOP_SECONDS } from '@tonekiln/rig/limits'
import type { BackingTrack } from '@tonekiln/rig/model/practice'
import { convertDecibelsToGain } from '@tonekiln/rig/numbers'
import { createFillBars, resolveDrumPattern } from '@tonekiln/rig/practice/drum-patterns'
import { countLoopTracks, listSongSteps, resolveLoopMix } from '@tonekiln/rig/practice/loop-rules'
import { ACCENTS, METERS } from '@tonekiln/rig/practice/meters'
import { parseBars, type DrumPattern } from '@tonekiln/rig/practice/patterns/notation'
import type { PracticeSettings } from '@tonekiln/rig/practice/practice-settings'
import type { Entitlement } from '@tonekiln/rig/pro'
import {
  MAX_PULSES_PER_BAR,
  PracticeCommand,
  PracticeEvent,
  SELECTED_LOOP_TRACK,
  type PracticeAction,
} from '../../protocol/practice'
import { encodeCommand } from '../packets'
import type { PagedAudioCodes } from '../streaming/paged-audio'

export interface PracticeConfiguration extends PracticeSettings, Entitlement {
  /** The device's delay from output to input, by which recordings are moved earlier. */
  roundTripFrames: number
}

export const BACKING_TRACK_CODES: PagedAudioCodes = {
  openCommand: PracticeCommand.OpenBackingTrack,
  writeCommand: PracticeCommand.WriteBackingPage,
  requestEvent: PracticeEvent.BackingPageRequested,
}

const SWING_STEPS = { none: 0, sixteenth: 1, eighth: 2 }

export function encodeAction(action: PracticeAction, trackIndex = SELECTED_LOOP_TRACK): Uint8Array {
  return encodeCommand(PracticeCommand.PerformAction, action, trackIndex)
}

/** Always the same commands in the same order, so that two results can be compared by index. */
export function encodeConfiguration(configuration: PracticeConfiguration): Uint8Array[] {
  const { meter, trainer, drums, loopMixes } = configuration
  const { pulsesPerBar, pulsesPerBeat } = METERS[meter.timeSignature]
  const stepBpm = trainer.isEnabled ? trainer.stepBpm : 0
  return [
    encodeCommand(PracticeCommand.SetMeter, pulsesPerBar, pulsesPerBeat),
    encodeMetronome(configuration),
    encodeCommand(PracticeCommand.SetTrainer, { f32: stepBpm }, trainer.barInterval, {
      f32: trainer.targetBpm,
    }),
    encodeCommand(
      PracticeCommand.SetDrums,
      encodeLevel(drums.levelDb),
      { f32: drums.swingPercent / 100 },
      drums.fillInterval
    ),
    encodeDrumPattern(resolveDrumPattern(drums.patternId, meter.timeSignature)),
    encodeLooper(configuration),
    ...loopMixes.map((mix, trackIndex) => {
      const { levelDb, pan, isMuted } = resolveLoopMix(mix, configuration)
      const gain = encodeLevel(isMuted ? -Infinity : levelDb)
      return encodeCommand(PracticeCommand.SetLoopMix, trackIndex, gain, { f32: pan })
    }),
  ]
}

export function encodeDrumPattern(pattern: DrumPattern): Uint8Array {
  const groove = parseBars(pattern.lines)
  const fills = createFillBars(pattern)
  return encodeCommand(
    PracticeCommand.SetDrumPattern,
    groove[0].length,
    SWING_STEPS[pattern.swungNote],
    groove.length,
    fills.length,
    Uint8Array.from([...groove, ...fills].flat(2), (velocity) => Math.round(velocity * 255))
  )
}

/** Comparable by index, like `encodeConfiguration`. Leaves out cues for scenes past `sceneCount`. */
export function encodeBackingTrack(
  track: BackingTrack,
  sampleRate: number,
  sceneCount: number
): Uint8Array[] {
  const convertToFrames = (seconds: number) => Math.round(seconds * sampleRate)
  const region = track.isLooping ? [track.loopStart, track.loopEnd] : [0, 0]
  const cueFields = track.cues
    .filter(({ sceneIndex }) => sceneIndex <= sceneCount)
    .flatMap(({ timeSec, sceneIndex }) => [convertToFrames(timeSec), sceneIndex - 1])
  return [
    encodeCommand(
      PracticeCommand.SetBackingPlayback,
      encodeLevel(track.levelDb),
      track.keyShift,
      track.tempoPct
    ),
    encodeCommand(PracticeCommand.SetBackingLoop, ...region.map(convertToFrames)),
    encodeCommand(PracticeCommand.SetBackingCues, ...cueFields),
  ]
}

export function encodeLoading(isLoading: boolean): Uint8Array {
  return encodeCommand(PracticeCommand.SetBackingLoading, isLoading)
}

export function encodeSeek(frame: number): Uint8Array {
  return encodeCommand(PracticeCommand.SeekBackingTrack, Math.max(0, Math.round(frame)))
}

function encodeMetronome({ meter, metronome }: PracticeSettings): Uint8Array {
  const accents = Array.from({ length: MAX_PULSES_PER_BAR }, (_, index) =>
    ACCENTS.indexOf(meter.accents[index] ?? 'silent')
  )
  const { levelDb, subdivisionCount } = metronome
  return encodeCommand(
    PracticeCommand.SetMetronome,
    encodeLevel(levelDb),
    subdivisionCount,
    ...accents
  )
}

function encodeLooper({ looper, loopSong, roundTripFrames, isPro }: PracticeConfiguration) {
  return encodeCommand(
    PracticeCommand.SetLooper,
    countLoopTracks({ isPro }),
    looper.isSnappedToBars,
    looper.countInBars,
    roundTripFrames,
    { f32: MAX_LOOP_SECONDS },
    isPro && loopSong.isSongOrder,
    Uint8Array.from(listSongSteps(loopSong.parts), ({ trackIndex }) => trackIndex)
  )
}

function encodeLevel(levelDb: number) {
  return { f32: convertDecibelsToGain(levelDb) }
}
