import { PAGE_FRAMES } from '../../../protocol/paged-audio'
import { PracticeEvent } from '../../../protocol/practice'
import { StereoBuffer } from '../../graph/stereo-buffer'
import {
  computeSmoothStep,
  convertMillisecondsToWholeFrames,
  interpolateLinear,
} from '../../primitives/math'
import { PagedAudio } from '../../streaming/paged-audio'

/** 6.3 MB, which last 16 s at 48 kHz. */
const PREFETCH_PAGES = 192
const JOIN_MILLISECONDS: f32 = 12

/** A track with its loop region repeated without end, so that readers never meet a jump. */
export class Timeline {
  readonly audio: PagedAudio = new PagedAudio(PracticeEvent.BackingPageRequested, PREFETCH_PAGES)
  loopStart: i32 = 0
  /** 0 for no loop. */
  loopEnd: i32 = 0
  private isLooping: bool = false
  private originFrame: i64 = 0
  private joinFrames: i32 = convertMillisecondsToWholeFrames(JOIN_MILLISECONDS)
  private leadIn: StereoBuffer = createStereoBuffer(
    convertMillisecondsToWholeFrames(JOIN_MILLISECONDS)
  )

  /** Puts `trackFrame` at `frame`. A loop that ends before it is not entered. */
  alignFrame(frame: i64, trackFrame: i32): void {
    this.originFrame = frame - trackFrame
    this.isLooping = trackFrame < this.loopEnd
  }

  getTrackFrame(frame: i64): i32 {
    const distance = frame - this.originFrame
    if (!this.isLooping || distance < this.loopEnd) return i32(distance)
    return this.loopStart + i32((distance - this.loopStart) % (this.loopEnd - this.loopStart))
  }

  /** Readers may look `marginFrames` back. */
  prefetchPages(frame: i64, marginFrames: i32): void {
    const loopStart = this.isLooping ? max(this.loopStart - marginFrames, 0) : 0
    const loopEnd = this.isLooping ? this.loopEnd : this.audio.frameCount
    this.audio.prefetchLoop(max(this.getTrackFrame(frame - marginFrames), 0), loopStart, loopEnd)
  }

  isLoaded(startFrame: i64, endFrame: i64): bool {
    for (let frame = startFrame; frame < endFrame + PAGE_FRAMES; frame += PAGE_FRAMES) {
      if (!this.audio.isFrameLoaded(this.getTrackFrame(frame))) return false
    }
    return true
  }

  readFrames(startFrame: i64, signal: StereoBuffer, frameCount: i32): void {
    for (let offset = 0; offset < frameCount;) {
      const trackFrame = this.getTrackFrame(startFrame + offset)
      const spanFrames = min(
        frameCount - offset,
        this.isLooping ? this.loopEnd - trackFrame : frameCount
      )
      this.audio.readFrames(trackFrame, signal.left, signal.right, offset, spanFrames)
      if (this.isLooping) this.blendJoin(trackFrame, signal, offset, spanFrames)
      offset += spanFrames
    }
  }

  /** Crossfades the end of the loop into the audio that leads to its start. */
  private blendJoin(trackFrame: i32, signal: StereoBuffer, offset: i32, frameCount: i32): void {
    const leadIn = this.leadIn
    const joinStart = this.loopEnd - this.joinFrames
    const firstFrame = max(trackFrame, joinStart)
    const blendFrames = trackFrame + frameCount - firstFrame
    const leadInStart = firstFrame - (this.loopEnd - this.loopStart)
    this.audio.readFrames(leadInStart, leadIn.left, leadIn.right, 0, blendFrames)
    for (let frame = 0; frame < blendFrames; frame++) {
      const weight = computeSmoothStep(f32(firstFrame + frame - joinStart) / f32(this.joinFrames))
      const index = offset + firstFrame - trackFrame + frame
      signal.left[index] = interpolateLinear(signal.left[index], leadIn.left[frame], weight)
      signal.right[index] = interpolateLinear(signal.right[index], leadIn.right[frame], weight)
    }
  }
}

export function createStereoBuffer(length: i32): StereoBuffer {
  return new StereoBuffer(new StaticArray<f32>(length), new StaticArray<f32>(length))
}
