import { PAGE_FRAMES } from '../../../protocol/paged-audio'
import { PracticeEvent } from '../../../protocol/practice'
import { StereoBuffer } from '../../graph/stereo-buffer'
import {
  clamp,
  computeSmoothStep,
  convertMillisecondsToWholeFrames,
  getMaximum,
} from '../../primitives/math'
import { measurePeak } from '../../primitives/samples'
import { beginEvent, writeBytes, writeI32 } from '../../runtime/events'
import { InputHistory } from './input-history'
import { FADE_MILLISECONDS, LoopVoice } from './loop-voice'

const SEGMENT_FRAMES = 1024
const OPEN_END: i64 = i64(1) << 48

const input = new StereoBuffer()

/**
 * Adds the input to a loop, in segments that go to the cached pages and to the client. A take fades
 * in just before its start and out just before its end, so its two ends crossfade at the join.
 */
export class TakeRecorder {
  /** Stays true after the end, until the delayed input has caught up. */
  isBusy: bool = false
  /** Since it was last read and cleared. */
  peak: f32 = 0
  private fadeFrames: i32 = convertMillisecondsToWholeFrames(FADE_MILLISECONDS)
  /** The fade-in of a first take, which belongs at an end that is not yet known. */
  private leadIn: StaticArray<f32> = new StaticArray<f32>(
    convertMillisecondsToWholeFrames(FADE_MILLISECONDS) * 2
  )
  private segment: StaticArray<f32> = new StaticArray<f32>(SEGMENT_FRAMES * 2)
  private segmentStart: i32 = 0
  private segmentFrames: i32 = 0
  /** Both count from the start of the take, in the time of what the player hears. */
  private elapsedFrames: i64 = 0
  private endFrame: i64 = 0
  private lagFrames: i32 = 0
  private startPosition: i32 = 0
  /** 0 until a first take is closed. */
  private loopFrames: i32 = 0

  constructor(
    private history: InputHistory,
    private voice: LoopVoice
  ) {}

  isOpen(): bool {
    return this.isBusy && this.endFrame === OPEN_END
  }

  /** The take starts `frameOffset` frames from now, or as early as the input history allows. */
  start(frameOffset: i32, latencyFrames: i32): void {
    const head = this.voice.head
    this.isBusy = true
    this.lagFrames = this.history.delayFrames + latencyFrames
    this.elapsedFrames = min(-frameOffset, this.lagFrames - this.fadeFrames)
    this.endFrame = OPEN_END
    this.loopFrames = head.audio.frameCount
    this.startPosition = head.wrapFrame(head.position - this.elapsedFrames)
    if (this.loopFrames === 0) head.audio.fillWithSilence()
  }

  /** Ends the take `frameOffset` frames from now. A first take thereby gives the loop its length. */
  close(frameOffset: i32): void {
    this.endFrame = max<i64>(
      this.elapsedFrames + max(frameOffset, this.fadeFrames - this.lagFrames),
      this.fadeFrames
    )
    if (this.loopFrames > 0) return
    this.loopFrames = i32(this.endFrame)
    this.voice.head.audio.frameCount = this.loopFrames
    this.addToLoop(this.leadIn, this.loopFrames - this.fadeFrames, this.fadeFrames)
  }

  abort(): void {
    this.isBusy = false
    this.segmentFrames = 0
  }

  recordChunk(frameCount: i32): void {
    const firstFrame = this.elapsedFrames - this.lagFrames
    const endFrame = min(firstFrame + frameCount, this.endFrame)
    if (this.loopFrames === 0)
      this.voice.head.audio.extendSilence(i32(this.elapsedFrames) + PAGE_FRAMES)
    this.history.readChunk(input, frameCount)
    for (let frame = max<i64>(firstFrame, -this.fadeFrames); frame < endFrame; frame++) {
      const gain =
        this.computeFade(frame + this.fadeFrames) * this.computeFade(this.endFrame - frame)
      const index = i32(frame - firstFrame)
      this.writeFrame(frame, input.left[index] * gain, input.right[index] * gain)
    }
    this.elapsedFrames += frameCount
    if (endFrame < this.endFrame) return
    this.flushSegment()
    this.isBusy = false
  }

  /** Must precede every page request, so that the client's answer holds all that came before. */
  flushSegment(): void {
    if (this.segmentFrames > 0) this.addToLoop(this.segment, this.segmentStart, this.segmentFrames)
    this.segmentFrames = 0
  }

  private computeFade(distanceFrames: i64): f32 {
    return computeSmoothStep(clamp(f32(distanceFrames) / f32(this.fadeFrames), 0, 1))
  }

  private writeFrame(takeFrame: i64, left: f32, right: f32): void {
    const position =
      this.loopFrames > 0
        ? this.voice.head.wrapFrame(takeFrame + this.startPosition)
        : i32(takeFrame)
    if (position < 0) return storeFrame(this.leadIn, position + this.fadeFrames, left, right)
    if (position === 0 || this.segmentFrames === SEGMENT_FRAMES) this.flushSegment()
    if (this.segmentFrames === 0) this.segmentStart = position
    storeFrame(this.segment, this.segmentFrames++, left, right)
  }

  private addToLoop(samples: StaticArray<f32>, startFrame: i32, frameCount: i32): void {
    const audio = this.voice.head.audio
    audio.addInterleavedFrames(startFrame, samples, frameCount)
    this.peak = getMaximum(this.peak, measurePeak(samples, frameCount * 2))
    beginEvent(PracticeEvent.TakeRecorded, 8 + frameCount * 8)
    writeI32(audio.streamId)
    writeI32(startFrame)
    writeBytes(changetype<usize>(samples), frameCount * 8)
  }
}

function storeFrame(samples: StaticArray<f32>, frame: i32, left: f32, right: f32): void {
  samples[frame * 2] = left
  samples[frame * 2 + 1] = right
}
