import { MAX_CHUNK_FRAMES } from '../../../protocol/limits'
import { HistoryStep, LoopState, PracticeEvent, TakeOutcome } from '../../../protocol/practice'
import { sampleRate } from '../../context'
import { Panner } from '../../graph/panner'
import { StereoBuffer } from '../../graph/stereo-buffer'
import { convertMillisecondsToWholeFrames } from '../../primitives/math'
import { beginEvent, writeF32, writeF64, writeI32 } from '../../runtime/events'
import { NEVER, transport } from '../clock/transport'
import { InputHistory } from './input-history'
import { FADE_MILLISECONDS, LoopVoice, SpareHead } from './loop-voice'
import { TakeRecorder } from './take-recorder'

const signal = new StereoBuffer()

/** One loop, and the beats at which it is to start and stop recording and playing. */
export class LoopTrack {
  readonly voice: LoopVoice
  readonly recorder: TakeRecorder
  readonly panner: Panner = new Panner(1)
  tempoBpm: f64 = 0
  /** 0 while the track is empty. */
  lengthBeats: f64 = 0
  takeStartBeat: f64 = 0
  takeEndBeat: f64 = NEVER
  /** Requested once the recorder has finished. */
  historyStep: HistoryStep = HistoryStep.None
  private isArmed: bool = false
  private isEndRequested: bool = false
  private latencyFrames: i32 = 0
  private nextCycleBeat: f64 = NEVER
  private stopBeat: f64 = NEVER
  private cycleBeats: f64 = 0

  constructor(
    readonly index: i32,
    history: InputHistory,
    spare: SpareHead
  ) {
    const voice = new LoopVoice(spare)
    this.voice = voice
    this.recorder = new TakeRecorder(history, voice)
  }

  hasLoop(): bool {
    return this.lengthBeats > 0
  }

  /** Whether a take is armed or open. */
  hasTake(): bool {
    return this.isArmed || this.recorder.isOpen()
  }

  isActive(): bool {
    return this.hasTake() || this.nextCycleBeat !== NEVER
  }

  getState(): LoopState {
    if (!this.hasLoop()) {
      if (!this.hasTake()) return LoopState.Empty
      if (this.isArmed) return LoopState.Armed
      return this.isEndRequested ? LoopState.Closing : LoopState.Recording
    }
    if (!this.voice.isPlaying) return this.isActive() ? LoopState.Queued : LoopState.Stopped
    return this.hasTake() && !this.isEndRequested ? LoopState.Overdubbing : LoopState.Playing
  }

  /** Aborts any take. Playback goes on only if the length stays the same. */
  openLoop(streamId: i32, frameCount: i32, tempoBpm: f64, lengthBeats: f64): void {
    if (frameCount === 0 || frameCount !== this.voice.head.audio.frameCount) this.haltPlayback()
    this.isArmed = false
    this.recorder.abort()
    this.voice.openAudio(streamId, frameCount)
    this.voice.prefetchPages()
    this.tempoBpm = tempoBpm
    this.lengthBeats = frameCount > 0 ? lengthBeats : 0
  }

  clear(): void {
    this.openLoop(this.voice.head.audio.streamId, 0, 0, 0)
    this.requestHistoryStep(HistoryStep.Clear)
  }

  startTake(startBeat: f64, limitBeat: f64, latencyFrames: i32): void {
    this.isArmed = true
    this.isEndRequested = false
    this.takeStartBeat = startBeat
    this.takeEndBeat = limitBeat
    this.latencyFrames = latencyFrames
    this.runDueEvents()
  }

  endTake(endBeat: f64): void {
    this.isEndRequested = true
    this.takeEndBeat = Math.min(endBeat, this.takeEndBeat)
    this.runDueEvents()
  }

  discardTake(): void {
    const hasStarted = !this.isArmed && this.recorder.isOpen()
    this.isArmed = false
    if (!hasStarted) return
    if (!this.hasLoop()) return this.clear()
    this.recorder.abort()
    this.reportTake(TakeOutcome.Discarded)
  }

  /** A `startBeat` in the past joins the loop on its way. */
  play(startBeat: f64, cycleBeats: f64): void {
    this.nextCycleBeat = startBeat
    this.cycleBeats = cycleBeats
    this.stopBeat = NEVER
  }

  stop(stopBeat: f64): void {
    this.stopBeat = stopBeat
    if (this.hasTake()) this.endTake(stopBeat)
    this.runDueEvents()
  }

  process(output: StereoBuffer, frameCount: i32): void {
    if (this.isActive()) this.runDueEvents()
    if (this.recorder.isBusy) {
      this.recorder.recordChunk(frameCount)
      if (!this.recorder.isBusy) this.reportTake(TakeOutcome.Kept)
    } else if (this.historyStep !== HistoryStep.None) this.requestHistoryStep(this.historyStep)
    if (!this.voice.isSounding()) return
    this.voice.render(signal, frameCount)
    this.panner.process(signal, frameCount)
    output.addBuffer(signal, frameCount)
  }

  writeStatus(): void {
    const state = this.getState()
    const head = this.voice.head
    const takeFrames = this.hasTake() ? -transport.countFramesUntil(this.takeStartBeat) : 0
    const loopFrames = this.voice.isPlaying ? head.position : 0
    writeI32(state)
    writeF32(f32(this.hasLoop() ? loopFrames : takeFrames) / sampleRate)
    writeF32(this.hasLoop() ? f32(head.audio.frameCount) / sampleRate : 0)
    writeF32(this.recorder.peak)
    this.recorder.peak = 0
  }

  private runDueEvents(): void {
    if (this.recorder.isOpen() && isDue(this.takeEndBeat)) this.closeTake()
    if (isDue(this.nextCycleBeat)) this.startCycle()
    if (this.isArmed && !this.recorder.isBusy && isDue(this.takeStartBeat)) this.openTake()
    if (isDue(this.stopBeat)) this.haltPlayback()
  }

  private openTake(): void {
    this.isArmed = false
    this.recorder.start(transport.countFramesUntil(this.takeStartBeat), this.latencyFrames)
    beginEvent(PracticeEvent.TakeStarted, 12)
    writeI32(this.voice.head.audio.streamId)
    writeF64(this.tempoBpm)
  }

  private closeTake(): void {
    this.recorder.close(transport.countFramesUntil(this.takeEndBeat))
    if (this.hasLoop()) return
    if (!this.isEndRequested) beginEvent(PracticeEvent.LoopLimitReached, 0)
    this.lengthBeats = this.takeEndBeat - this.takeStartBeat
    this.cycleBeats = this.lengthBeats
    this.nextCycleBeat = this.takeEndBeat
    // A MIDI clock may have moved the tempo during the take.
    const frameCount = f64(this.voice.head.audio.frameCount)
    const framesAtOneBpm = this.lengthBeats * 60 * sampleRate
    if (Math.abs(framesAtOneBpm / this.tempoBpm - frameCount) > 1) {
      this.tempoBpm = framesAtOneBpm / frameCount
    }
  }

  /** A cycle is seldom a whole number of frames, so each is put back on the grid. */
  private startCycle(): void {
    const head = this.voice.head
    head.jumpTo(head.wrapFrame(-transport.countFramesUntil(this.nextCycleBeat)))
    this.voice.isPlaying = true
    this.nextCycleBeat += this.cycleBeats
  }

  private haltPlayback(): void {
    this.voice.isPlaying = false
    this.nextCycleBeat = NEVER
    this.stopBeat = NEVER
  }

  private reportTake(outcome: TakeOutcome): void {
    beginEvent(PracticeEvent.TakeFinished, 24)
    writeI32(this.voice.head.audio.streamId)
    writeI32(outcome)
    writeF64(this.tempoBpm)
    writeF64(this.lengthBeats)
  }

  private requestHistoryStep(step: HistoryStep): void {
    this.historyStep = HistoryStep.None
    beginEvent(PracticeEvent.HistoryStepRequested, 8)
    writeI32(this.index)
    writeI32(step)
  }
}

/** Whether a fade has to start in this chunk to be over at `beat`. */
export function isDue(beat: f64): bool {
  if (beat === NEVER) return false
  const fadeFrames = convertMillisecondsToWholeFrames(FADE_MILLISECONDS)
  return transport.countFramesUntil(beat) < fadeFrames + MAX_CHUNK_FRAMES
}
