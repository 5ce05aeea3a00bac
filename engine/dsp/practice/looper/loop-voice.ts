import { PAGE_FRAMES } from '../../../protocol/paged-audio'
import { PracticeEvent } from '../../../protocol/practice'
import { isSettledAt, StereoBuffer } from '../../graph/stereo-buffer'
import { createChunkBuffer } from '../../primitives/lane-math'
import { Ramp } from '../../primitives/ramp'
import { PagedAudio } from '../../streaming/paged-audio'

/** The length of every fade in and around a loop. */
export const FADE_MILLISECONDS: f32 = 6

/** 6.8 s at 48 kHz, for which a longer loop plays on without the client. */
const PREFETCH_PAGES = 80

const fadingSignal = new StereoBuffer()
const weights = createChunkBuffer()

/** A position in a loop's audio, and the gain at which it sounds. */
export class LoopHead {
  readonly audio: PagedAudio = new PagedAudio(PracticeEvent.LoopPageRequested, PREFETCH_PAGES)
  readonly gain: Ramp = new Ramp(0, FADE_MILLISECONDS)
  position: i32 = 0
  private jumpOrigin: i32 = 0
  private jumpWeight: Ramp = new Ramp(1, FADE_MILLISECONDS)

  /** Crossfades from the present position. */
  jumpTo(position: i32): void {
    if (position !== this.position && this.gain.value > 0) {
      this.jumpOrigin = this.position
      this.jumpWeight.jumpToValue(0)
      this.jumpWeight.setTarget(1)
    }
    this.position = position
  }

  /** Looks far enough ahead to fade out before a page that is missing. */
  isLoaded(): bool {
    const laterFrame = this.wrapFrame(this.position + PAGE_FRAMES)
    return this.audio.isFrameLoaded(this.position) && this.audio.isFrameLoaded(laterFrame)
  }

  render(signal: StereoBuffer, frameCount: i32): void {
    this.position = this.readFrames(this.position, signal, frameCount)
    if (this.jumpWeight.isMoving()) {
      this.jumpOrigin = this.readFrames(this.jumpOrigin, fadingSignal, frameCount)
      this.jumpWeight.fillBuffer(weights, frameCount)
      signal.blendWith(fadingSignal, weights, frameCount)
    }
    signal.applyRamp(this.gain, frameCount)
  }

  wrapFrame(frame: i64): i32 {
    const loopFrames = i64(max(this.audio.frameCount, 1))
    return i32(((frame % loopFrames) + loopFrames) % loopFrames)
  }

  /** Returns the position that follows. */
  private readFrames(startFrame: i32, signal: StereoBuffer, frameCount: i32): i32 {
    const loopFrames = max(this.audio.frameCount, 1)
    let position = startFrame % loopFrames
    for (let offset = 0; offset < frameCount;) {
      const spanFrames = min(frameCount - offset, loopFrames - position)
      this.audio.readFrames(position, signal.left, signal.right, offset, spanFrames)
      position = (position + spanFrames) % loopFrames
      offset += spanFrames
    }
    return position
  }
}

/** Holds the audio that a voice last replaced. All voices share one, to save memory. */
export class SpareHead {
  head: LoopHead = new LoopHead()
  owner: LoopVoice | null = null
  readonly signal: StereoBuffer = new StereoBuffer()
}

/** Plays a loop. After an undo, the replaced audio plays on until the new pages have arrived. */
export class LoopVoice {
  head: LoopHead = new LoopHead()
  isPlaying: bool = false

  constructor(private spare: SpareHead) {}

  openAudio(streamId: i32, frameCount: i32): void {
    const replacedHead = this.head
    if (replacedHead.gain.value > 0) {
      this.head = this.spare.head
      this.spare.head = replacedHead
      this.spare.owner = this
    }
    this.head.audio.open(streamId, 2, frameCount)
    this.head.gain.jumpToValue(0)
    this.head.jumpTo(this.head.wrapFrame(replacedHead.position))
  }

  prefetchPages(): void {
    const audio = this.head.audio
    audio.prefetchLoop(this.isSounding() ? this.head.position : 0, 0, audio.frameCount)
  }

  isSounding(): bool {
    return this.isPlaying || this.head.gain.value > 0 || this.spare.owner === this
  }

  render(signal: StereoBuffer, frameCount: i32): void {
    const isLoaded = this.head.isLoaded()
    this.head.gain.setTarget(f32(this.isPlaying && isLoaded))
    this.head.render(signal, frameCount)
    const spare = this.spare
    if (spare.owner !== this) return
    spare.head.gain.setTarget(f32(this.isPlaying && !isLoaded))
    spare.head.render(spare.signal, frameCount)
    signal.addBuffer(spare.signal, frameCount)
    if (isSettledAt(spare.head.gain, 0)) spare.owner = null
  }
}
