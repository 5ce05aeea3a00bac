import { MAX_STREAM_FRAMES, PAGE_FRAMES } from '../../../protocol/paged-audio'
import {
  HistoryStep,
  LOOP_TRACK_COUNT,
  MAX_SONG_STEPS,
  PracticeAction,
  PracticeCommand,
  SELECTED_LOOP_TRACK,
} from '../../../protocol/practice'
import { Refusal } from '../../../protocol/runtime'
import { sampleRate } from '../../context'
import { StereoBuffer } from '../../graph/stereo-buffer'
import { writeI32 } from '../../runtime/events'
import { PayloadReader } from '../../runtime/payload-reader'
import { MAX_GAIN } from '../gain'
import { InputHistory } from './input-history'
import { LoopGroup } from './loop-group'
import { LoopScheduler } from './loop-scheduler'
import { LoopSwitch } from './loop-switch'
import { TakeTiming } from './take-timing'

export const LOOPER_STATUS_BYTES = 8 + LOOP_TRACK_COUNT * 16

const MAX_COUNT_IN_BARS = 4
const MAX_LOOP_SECONDS: f32 = 1800
const MIN_LOOP_BEATS: f64 = 0.05
const MAX_LOOP_BEATS: f64 = 1e5
const MAX_LOOP_BPM: f64 = 1000

/** The looper's commands, actions and audio. The free looper is this with one track. */
export class Looper {
  readonly group: LoopGroup
  readonly scheduler: LoopScheduler
  private history: InputHistory
  private timing: TakeTiming
  private footSwitch: LoopSwitch
  private trackCount: i32 = 0
  private selectedIndex: i32 = 0
  private framesSincePrefetch: i32 = 0

  constructor() {
    const history = new InputHistory()
    const group = new LoopGroup(history)
    const timing = new TakeTiming(history.delayFrames)
    const scheduler = new LoopScheduler(group, timing)
    this.history = history
    this.group = group
    this.timing = timing
    this.scheduler = scheduler
    this.footSwitch = new LoopSwitch(scheduler)
  }

  handleCommand(code: i32, payload: PayloadReader): bool {
    if (code === PracticeCommand.WriteLoopPage) this.writePage(payload)
    else if (code === PracticeCommand.SetLooper) this.configure(payload)
    else if (code === PracticeCommand.SetLoopMix) this.setMix(payload)
    else if (code === PracticeCommand.OpenLoop) this.openLoop(payload)
    else return false
    return true
  }

  /** Does nothing for a track that the client has not enabled. */
  performAction(action: PracticeAction, trackIndex: i32): void {
    if (max(trackIndex, 0) >= this.trackCount) return
    if (trackIndex > SELECTED_LOOP_TRACK) this.selectedIndex = trackIndex
    const track = this.group.tracks[this.selectedIndex]
    const scheduler = this.scheduler
    if (action === PracticeAction.PressLoopSwitch) this.footSwitch.press(track)
    else if (action === PracticeAction.ReleaseLoopSwitch) this.footSwitch.release()
    else if (action === PracticeAction.RecordLoop) scheduler.toggleTake(track)
    else if (action === PracticeAction.PlayLoop) scheduler.play(track)
    else if (action === PracticeAction.StopLoop) scheduler.stop(track)
    else if (action === PracticeAction.UndoLoop) scheduler.stepHistory(track, HistoryStep.Undo)
    else if (action === PracticeAction.RedoLoop) scheduler.stepHistory(track, HistoryStep.Redo)
    else if (action === PracticeAction.ClearLoop) track.clear()
    else if (action === PracticeAction.ToggleAllLoops) scheduler.toggleAll()
    else if (action === PracticeAction.SelectNextLoop) {
      this.selectedIndex = (this.selectedIndex + 1) % this.trackCount
    }
  }

  /** Records `signal`, and then adds the loops to it. */
  process(signal: StereoBuffer, frameCount: i32): void {
    const tracks = this.group.tracks
    this.history.writeChunk(signal, frameCount)
    this.scheduler.advanceSong()
    for (let index = 0; index < LOOP_TRACK_COUNT; index++) tracks[index].process(signal, frameCount)
    this.framesSincePrefetch += frameCount
    if (this.framesSincePrefetch < PAGE_FRAMES) return
    this.framesSincePrefetch = 0
    for (let index = 0; index < LOOP_TRACK_COUNT; index++) {
      if (!tracks[index].hasLoop()) continue
      tracks[index].recorder.flushSegment()
      tracks[index].voice.prefetchPages()
    }
  }

  writeStatus(): void {
    writeI32(this.selectedIndex)
    writeI32(this.scheduler.song.stepIndex)
    for (let index = 0; index < LOOP_TRACK_COUNT; index++) this.group.tracks[index].writeStatus()
  }

  private configure(payload: PayloadReader): void {
    const trackCount = payload.readI32InRange(0, LOOP_TRACK_COUNT)
    const isSnappedToBars = payload.readBool()
    const countInBars = payload.readI32InRange(0, MAX_COUNT_IN_BARS)
    const roundTripFrames = payload.readI32InRange(0, i32.MAX_VALUE)
    const maxSeconds = payload.readF32InRange(2, MAX_LOOP_SECONDS)
    const isSongOrder = payload.readBool()
    const stepCount = min(payload.remainingBytes, MAX_SONG_STEPS)
    if (!payload.isValid) return
    const scheduler = this.scheduler
    if (isSongOrder !== scheduler.isSongOrder) scheduler.stopAll()
    scheduler.isSnappedToBars = isSnappedToBars
    scheduler.countInBars = countInBars
    scheduler.isSongOrder = isSongOrder
    scheduler.song.setSteps(payload.readBytes(stepCount), stepCount)
    this.timing.roundTripFrames = min(roundTripFrames, i32(sampleRate))
    this.timing.maxSeconds = maxSeconds
    this.trackCount = trackCount
    if (this.selectedIndex >= trackCount) this.selectedIndex = 0
  }

  private setMix(payload: PayloadReader): void {
    const track = this.group.tracks[payload.readIndex(LOOP_TRACK_COUNT)]
    const gain = payload.readF32InRange(0, MAX_GAIN)
    const pan = payload.readF32InRange(-100, 100)
    if (payload.isValid) track.panner.setTarget(gain, pan, !track.voice.isSounding())
  }

  private openLoop(payload: PayloadReader): void {
    const track = this.group.tracks[payload.readIndex(LOOP_TRACK_COUNT)]
    const streamId = payload.readI32()
    const frameCount = payload.readI32InRange(0, MAX_STREAM_FRAMES)
    const tempoBpm = payload.readF64()
    const lengthBeats = payload.readF64()
    const isTempoValid = tempoBpm >= 1 && tempoBpm <= MAX_LOOP_BPM
    const isLengthValid = lengthBeats >= MIN_LOOP_BEATS && lengthBeats <= MAX_LOOP_BEATS
    if (frameCount > 0 && !(isTempoValid && isLengthValid)) payload.refuse(Refusal.InvalidPayload)
    if (payload.isValid) track.openLoop(streamId, frameCount, tempoBpm, lengthBeats)
  }

  private writePage(payload: PayloadReader): void {
    const streamId = payload.readI32()
    for (let index = 0; index < LOOP_TRACK_COUNT; index++) {
      const track = this.group.tracks[index]
      if (track.voice.head.audio.streamId !== streamId) continue
      track.recorder.flushSegment()
      track.voice.head.audio.receivePage(payload)
      return
    }
  }
}
