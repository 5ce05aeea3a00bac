import { LOOP_TRACK_COUNT, LoopState, TempoSource } from '../../protocol/practice'
import type { PayloadReader } from '../packets'

export interface LoopStatus {
  state: LoopState
  /** During a first take, the time since its start, which is negative while it is armed. */
  positionSeconds: number
  /** 0 until the loop has closed. */
  lengthSeconds: number
  /** Since the last status. */
  recordedPeak: number
}

export interface PracticeStatus {
  tempoBpm: number
  tempoSource: TempoSource
  /** -1 while no bars are counted. */
  pulseIndex: number
  isMetronomeOn: boolean
  areDrumsOn: boolean
  isFillPlaying: boolean
  isBackingPlaying: boolean
  backingFrame: number
  selectedTrackIndex: number
  /** -1 while the song order is not running. */
  songStepIndex: number
  loops: LoopStatus[]
}

export const IDLE_STATUS: PracticeStatus = {
  tempoBpm: 0,
  tempoSource: TempoSource.Rig,
  pulseIndex: -1,
  isMetronomeOn: false,
  areDrumsOn: false,
  isFillPlaying: false,
  isBackingPlaying: false,
  backingFrame: 0,
  selectedTrackIndex: 0,
  songStepIndex: -1,
  loops: Array.from({ length: LOOP_TRACK_COUNT }, () => ({
    state: LoopState.Empty,
    positionSeconds: 0,
    lengthSeconds: 0,
    recordedPeak: 0,
  })),
}

export function readPracticeStatus(reader: PayloadReader): PracticeStatus {
  return {
    tempoBpm: reader.readF32(),
    tempoSource: reader.readI32(),
    pulseIndex: reader.readI32(),
    isMetronomeOn: reader.readBool(),
    areDrumsOn: reader.readBool(),
    isFillPlaying: reader.readBool(),
    isBackingPlaying: reader.readBool(),
    backingFrame: reader.readI32(),
    selectedTrackIndex: reader.readI32(),
    songStepIndex: reader.readI32(),
    loops: Array.from({ length: LOOP_TRACK_COUNT }, () => ({
      state: reader.readI32(),
      positionSeconds: reader.readF32(),
      lengthSeconds: reader.readF32(),
      recordedPeak: reader.readF32(),
    })),
  }
}
