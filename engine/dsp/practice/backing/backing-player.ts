import { MAX_STREAM_FRAMES, PAGE_FRAMES } from '../../../protocol/paged-audio'
import { PracticeCommand } from '../../../protocol/practice'
import { moveRamp, StereoBuffer } from '../../graph/stereo-buffer'
import { Ramp } from '../../primitives/ramp'
import { PayloadReader } from '../../runtime/payload-reader'
import { MAX_GAIN } from '../gain'
import { CueList } from './cue-list'
import { Timeline } from './timeline'
import { TrackVoice } from './track-voice'

const NO_SEEK = -1
const MAX_SEMITONES = 12
const MIN_TEMPO_PERCENT = 50
const MAX_TEMPO_PERCENT = 150

/** The transport of a backing track. It fades out to pause, to seek, and to wait for late pages. */
export class BackingPlayer {
  isPlaying: bool = false
  private timeline: Timeline
  private voice: TrackVoice
  private cues: CueList = new CueList()
  private signal: StereoBuffer = new StereoBuffer()
  private level: Ramp = new Ramp(1)
  private fade: Ramp = new Ramp(0)
  private isLoading: bool = false
  private seekFrame: i32 = NO_SEEK
  private renderedFrames: i32 = 0
  private framesSincePrefetch: i32 = 0
  /** The audio was replaced while it sounded, so its last frame is held and faded out. */
  private isHoldingFrame: bool = false

  constructor() {
    const timeline = new Timeline()
    this.timeline = timeline
    this.voice = new TrackVoice(timeline)
  }

  handleCommand(code: i32, payload: PayloadReader): bool {
    if (code === PracticeCommand.WriteBackingPage) this.timeline.audio.writePage(payload)
    else if (code === PracticeCommand.OpenBackingTrack) this.openTrack(payload)
    else if (code === PracticeCommand.SetBackingLoading) this.setLoading(payload)
    else if (code === PracticeCommand.SetBackingPlayback) this.setPlayback(payload)
    else if (code === PracticeCommand.SetBackingLoop) this.setLoop(payload)
    else if (code === PracticeCommand.SetBackingCues) this.cues.setCues(payload)
    else if (code === PracticeCommand.SeekBackingTrack) this.seek(payload)
    else return false
    return true
  }

  togglePlayback(): void {
    this.isPlaying = !this.isPlaying && (this.isLoading || this.timeline.audio.frameCount > 0)
    this.cues.invalidateActiveCue()
  }

  stop(): void {
    this.isPlaying = false
    this.seekFrame = 0
  }

  getTrackFrame(): i32 {
    return this.seekFrame === NO_SEEK
      ? this.timeline.getTrackFrame(this.getFrame())
      : this.seekFrame
  }

  /** Runs before the rig, so that a cue changes the scene in the chunk that holds its time. */
  renderChunk(frameCount: i32): void {
    const isSilent = this.fade.value === 0
    if (isSilent && this.seekFrame !== NO_SEEK) this.applySeek()
    this.framesSincePrefetch += frameCount
    if (this.framesSincePrefetch >= PAGE_FRAMES) this.prefetchPages()
    const shouldSound = this.isPlaying && this.seekFrame === NO_SEEK && this.isLoaded()
    if (isSilent && !shouldSound) this.voice.stretcher.reset()
    this.renderedFrames = !isSilent || (shouldSound && this.voice.prepareStart()) ? frameCount : 0
    if (this.renderedFrames === 0) return
    moveRamp(this.fade, f32(shouldSound), isSilent && this.getTrackFrame() === 0)
    if (this.isHoldingFrame) return
    this.voice.render(this.signal, frameCount)
    if (!shouldSound) return
    this.cues.followPlayhead(this.timeline.getTrackFrame(i64(Math.ceil(this.voice.position)) - 1))
    if (this.getTrackFrame() >= this.timeline.audio.frameCount) this.stop()
  }

  mixInto(output: StereoBuffer): void {
    for (let frame = 0; frame < this.renderedFrames; frame++) {
      const gain = this.fade.getNextValue() * this.level.getNextValue()
      output.left[frame] += this.signal.left[frame] * gain
      output.right[frame] += this.signal.right[frame] * gain
    }
  }

  private getFrame(): i64 {
    return i64(this.voice.position)
  }

  private isLoaded(): bool {
    const frame = this.getFrame()
    return (
      !this.isLoading &&
      this.timeline.isLoaded(frame, frame + this.voice.stretcher.getReachFrames())
    )
  }

  private prefetchPages(): void {
    this.framesSincePrefetch = 0
    this.timeline.prefetchPages(this.getFrame(), this.voice.stretcher.getReachFrames())
  }

  private applySeek(): void {
    this.voice.position = this.seekFrame
    this.timeline.alignFrame(this.seekFrame, this.seekFrame)
    this.seekFrame = NO_SEEK
    this.isHoldingFrame = false
    this.voice.stretcher.reset()
    this.cues.invalidateActiveCue()
    this.prefetchPages()
  }

  private openTrack(payload: PayloadReader): void {
    this.timeline.audio.openStream(payload)
    if (!payload.isValid) return
    const lastFrame = max(this.renderedFrames - 1, 0)
    this.signal.left.fill(this.signal.left[lastFrame])
    this.signal.right.fill(this.signal.right[lastFrame])
    this.isHoldingFrame = true
    this.timeline.loopEnd = 0
    this.timeline.alignFrame(this.getFrame(), 0)
    this.cues.clear()
    this.seekFrame = 0
    this.isPlaying = this.isPlaying && this.isLoading
    this.isLoading = false
    this.prefetchPages()
  }

  private setLoading(payload: PayloadReader): void {
    const isLoading = payload.readBool()
    if (!payload.isValid) return
    this.isLoading = isLoading
    this.stop()
  }

  private setPlayback(payload: PayloadReader): void {
    const gain = payload.readF32InRange(0, MAX_GAIN)
    const semitones = payload.readI32InRange(-MAX_SEMITONES, MAX_SEMITONES)
    const tempoPercent = payload.readI32InRange(MIN_TEMPO_PERCENT, MAX_TEMPO_PERCENT)
    if (!payload.isValid) return
    moveRamp(this.level, gain, this.fade.value === 0)
    this.voice.stretcher.setSemitones(semitones)
    this.voice.stretcher.speed = f64(tempoPercent) / 100
  }

  private setLoop(payload: PayloadReader): void {
    const timeline = this.timeline
    const startFrame = payload.readI32InRange(0, MAX_STREAM_FRAMES)
    const endFrame = min(payload.readI32InRange(0, MAX_STREAM_FRAMES), timeline.audio.frameCount)
    if (!payload.isValid) return
    const trackFrame = timeline.getTrackFrame(this.getFrame())
    timeline.loopStart = startFrame
    timeline.loopEnd = endFrame > startFrame ? endFrame : 0
    timeline.alignFrame(this.getFrame(), trackFrame)
    if (timeline.loopEnd > 0 && this.getTrackFrame() >= endFrame) this.seekFrame = startFrame
    this.prefetchPages()
  }

  private seek(payload: PayloadReader): void {
    const frame = payload.readI32InRange(0, MAX_STREAM_FRAMES)
    if (payload.isValid) this.seekFrame = min(frame, this.timeline.audio.frameCount)
  }
}
