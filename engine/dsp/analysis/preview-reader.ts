import { ANALYSIS_SAMPLE_RATE } from '../../protocol/analysis'
import { MAX_CHUNK_FRAMES, MIN_SAMPLE_RATE } from '../../protocol/limits'
import { PreviewEvent } from '../../protocol/preview'
import { sampleRate } from '../context'
import { StereoBuffer } from '../graph/stereo-buffer'
import { interpolateCubic } from '../primitives/delay-line'
import { beginEvent, writeI32 } from '../runtime/events'
import { PayloadReader } from '../runtime/payload-reader'
import { PagedAudio } from '../streaming/paged-audio'

/** 1 s */
const PREFETCH_PAGES = 12
/** 33 ms */
const REPORT_INTERVAL_FRAMES = 1600
/** Cubic interpolation reads one frame before a position and two after it, plus one for rounding. */
const MARGIN_FRAMES = 5
const MAX_SOURCE_FRAMES =
  (MAX_CHUNK_FRAMES * ANALYSIS_SAMPLE_RATE) / MIN_SAMPLE_RATE + MARGIN_FRAMES

/** Reads a range of paged audio at `ANALYSIS_SAMPLE_RATE` in chunks at the device's rate. */
export class PreviewReader {
  audio: PagedAudio = new PagedAudio(PreviewEvent.PageRequested, PREFETCH_PAGES)
  private position: f64 = 0
  private endFrame: i32 = 0
  private nextReportFrame: i32 = 0
  private isPlaying: bool = false
  private step: f64 = f64(ANALYSIS_SAMPLE_RATE) / sampleRate
  private left: StaticArray<f32> = new StaticArray<f32>(MAX_SOURCE_FRAMES)
  private right: StaticArray<f32> = new StaticArray<f32>(MAX_SOURCE_FRAMES)

  openStream(payload: PayloadReader): void {
    this.audio.openStream(payload)
    if (payload.isValid) this.isPlaying = false
  }

  setRange(startFrame: i32, endFrame: i32): void {
    this.position = startFrame
    this.endFrame = endFrame
    this.isPlaying = true
    this.reportPosition()
  }

  /** Returns false, and leaves `chunk` unchanged, while stopped or waiting for a page. */
  readChunk(chunk: StereoBuffer, frameCount: i32): bool {
    if (!this.isPlaying) return false
    const startFrame = i32(this.position)
    if (startFrame >= this.endFrame) {
      this.isPlaying = !beginEvent(PreviewEvent.Ended, 0)
      return false
    }
    const sourceFrames = i32(frameCount * this.step) + MARGIN_FRAMES
    const lastFrame = min(startFrame + sourceFrames, this.endFrame) - 1
    if (!this.audio.isFrameLoaded(startFrame) || !this.audio.isFrameLoaded(lastFrame)) {
      this.prefetchPages()
      return false
    }
    this.audio.readFrames(startFrame - 1, this.left, this.right, 0, sourceFrames)
    this.interpolateChunk(chunk, frameCount, this.position - startFrame)
    this.position += frameCount * this.step
    if (this.position >= this.nextReportFrame) this.reportPosition()
    return true
  }

  private interpolateChunk(chunk: StereoBuffer, frameCount: i32, startOffset: f64): void {
    for (let frame = 0; frame < frameCount; frame++) {
      const offset = startOffset + frame * this.step
      const index = i32(offset)
      const lanes = interpolateCubic(
        this.loadFrame(index),
        this.loadFrame(index + 1),
        this.loadFrame(index + 2),
        this.loadFrame(index + 3),
        f32x4.splat(f32(offset - index))
      )
      chunk.left[frame] = f32x4.extract_lane(lanes, 0)
      chunk.right[frame] = f32x4.extract_lane(lanes, 1)
    }
  }

  private loadFrame(index: i32): v128 {
    return f32x4(this.left[index], this.right[index], 0, 0)
  }

  private reportPosition(): void {
    const frame = min(i32(this.position), this.endFrame)
    this.nextReportFrame = frame + REPORT_INTERVAL_FRAMES
    if (beginEvent(PreviewEvent.PositionChanged, 4)) writeI32(frame)
    this.prefetchPages()
  }

  private prefetchPages(): void {
    const frame = i32(this.position)
    this.audio.prefetchLoop(frame, frame, this.endFrame)
  }
}
