import { InputEvent } from '../../protocol/input'
import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { PAGE_FRAMES } from '../../protocol/paged-audio'
import { convertMillisecondsToFrames, getMinimum } from '../primitives/math'
import { PayloadReader } from '../runtime/payload-reader'
import { PagedAudio } from '../streaming/paged-audio'

/** Both ends fade, because a file seldom ends on the value that it starts with. */
const EDGE_FADE_MILLISECONDS: f32 = 5
/** 2.7 s at 48 kHz. */
const PREFETCH_PAGES = 32

/** Plays the mono mix of a paged file over and over. */
export class FileLoop {
  audio: PagedAudio = new PagedAudio(InputEvent.FilePageRequested, PREFETCH_PAGES)
  private position: i32 = 0
  private framesSincePrefetch: i32 = 0
  private fadeStep: f32 = f32(1) / convertMillisecondsToFrames(EDGE_FADE_MILLISECONDS)
  private right: StaticArray<f32> = new StaticArray<f32>(MAX_CHUNK_FRAMES)

  openFile(payload: PayloadReader): void {
    this.audio.openStream(payload)
    this.position = 0
    this.prefetchPages()
  }

  render(samples: StaticArray<f32>, frameCount: i32): void {
    // Without a file, this loops over one silent frame.
    const loopFrames = max(1, this.audio.frameCount)
    for (let offset = 0; offset < frameCount;) {
      const spanFrames = min(frameCount - offset, loopFrames - this.position)
      this.renderSpan(samples, offset, spanFrames)
      this.position = (this.position + spanFrames) % loopFrames
      offset += spanFrames
    }
    this.framesSincePrefetch += frameCount
    if (this.framesSincePrefetch >= PAGE_FRAMES) this.prefetchPages()
  }

  private renderSpan(samples: StaticArray<f32>, offset: i32, frameCount: i32): void {
    this.audio.readFrames(this.position, samples, this.right, offset, frameCount)
    for (let frame = 0; frame < frameCount; frame++) {
      const fileFrame = this.position + frame
      const edgeDistance = min(fileFrame, this.audio.frameCount - fileFrame)
      const gain = getMinimum(1, f32(edgeDistance) * this.fadeStep) * 0.5
      samples[offset + frame] = (samples[offset + frame] + this.right[offset + frame]) * gain
    }
  }

  private prefetchPages(): void {
    this.audio.prefetchLoop(this.position, 0, this.audio.frameCount)
    this.framesSincePrefetch = 0
  }
}
