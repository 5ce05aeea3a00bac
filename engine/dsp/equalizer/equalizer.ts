import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { sampleRate } from '../context'
import { BUTTERWORTH_Q, FilterShape } from '../primitives/filter'
import { FirFilter } from '../primitives/fir-filter'
import { createChunkBuffer } from '../primitives/lane-math'
import { flushDenormalLanes, interpolateLinear } from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { CORRECTION_TAP_COUNT, CorrectionDesigner } from './correction-designer'
import { MatchedSection } from './matched-section'

/**
 * A stereo cascade of bells, shelves, low-pass and high-pass filters that has the analog magnitude
 * response at any sample rate, and no latency. Neutral bands cost nothing.
 */
export class Equalizer {
  private sections: StaticArray<MatchedSection>
  private frames: StaticArray<f32> = new StaticArray<f32>(MAX_CHUNK_FRAMES * 4)
  private designer: CorrectionDesigner = new CorrectionDesigner()
  private leftCorrection: FirFilter = new FirFilter(CORRECTION_TAP_COUNT)
  private rightCorrection: FirFilter = new FirFilter(CORRECTION_TAP_COUNT)
  private taps: StaticArray<f32> = new StaticArray<f32>(CORRECTION_TAP_COUNT)
  private previousTaps: StaticArray<f32> = new StaticArray<f32>(CORRECTION_TAP_COUNT)
  private previousOutput: StaticArray<f32> = createChunkBuffer()
  private transition: Ramp = new Ramp(1)
  private progress: StaticArray<f32> = createChunkBuffer()
  private hasPendingChange: bool = false
  private isActive: bool = false

  constructor(bandCount: i32) {
    const sections = new StaticArray<MatchedSection>(bandCount)
    for (let band = 0; band < bandCount; band++) sections[band] = new MatchedSection()
    this.sections = sections
  }

  setBand(
    band: i32,
    shape: FilterShape,
    hertz: f32,
    q: f32 = BUTTERWORTH_Q,
    gainDb: f32 = 0
  ): void {
    // At a very low sample rate, the poles of a band far above it would not be representable.
    this.sections[band].analog.configure(shape, Mathf.min(hertz, sampleRate), q, gainDb)
    this.hasPendingChange = true
  }

  disableBand(band: i32): void {
    this.sections[band].analog.setGains(1, 1, 1)
    this.hasPendingChange = true
  }

  reset(): void {
    this.isActive = false
    this.startTransition()
    this.transition.jumpToTarget()
    this.finishTransition()
    for (let band = 0; band < this.sections.length; band++) this.sections[band].reset()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    // Waiting for the running transition limits a pedal sweep to one filter design per ramp.
    if (this.hasPendingChange && !this.transition.isMoving()) this.startTransition()
    if (!this.isActive) return
    const isInTransition = this.transition.isMoving()
    if (isInTransition) this.transition.fillBuffer(this.progress, frameCount)

    this.interleaveChannels(left, right, frameCount)
    for (let band = 0; band < this.sections.length; band++) {
      const section = this.sections[band]
      if (!section.isActive()) continue
      if (isInTransition) this.processTransition(section, frameCount)
      else section.process(this.getFrameAddress(0), frameCount)
    }
    this.separateChannels(left, right, frameCount)

    this.applyCorrection(this.leftCorrection, left, frameCount, isInTransition)
    this.applyCorrection(this.rightCorrection, right, frameCount, isInTransition)
    if (isInTransition && !this.transition.isMoving()) this.finishTransition()
  }

  private startTransition(): void {
    if (!this.isActive) {
      this.leftCorrection.reset()
      this.rightCorrection.reset()
    }
    for (let band = 0; band < this.sections.length; band++) this.sections[band].startTransition()
    const taps = this.previousTaps
    this.previousTaps = this.taps
    this.taps = taps
    this.designer.designTaps(this.sections, taps)
    this.transition.jumpToValue(0)
    this.transition.setTarget(1)
    this.hasPendingChange = false
    this.isActive = true
  }

  private finishTransition(): void {
    this.isActive = false
    for (let band = 0; band < this.sections.length; band++) {
      this.sections[band].finishTransition()
      if (this.sections[band].isActive()) this.isActive = true
    }
  }

  private processTransition(section: MatchedSection, frameCount: i32): void {
    for (let frame = 0; frame < frameCount; frame++) {
      section.setTransitionProgress(this.progress[frame])
      section.process(this.getFrameAddress(frame), 1)
    }
  }

  private applyCorrection(
    filter: FirFilter,
    samples: StaticArray<f32>,
    frameCount: i32,
    isInTransition: bool
  ): void {
    filter.writeChunk(samples, frameCount)
    filter.readChunk(changetype<usize>(this.taps), samples, frameCount)
    if (!isInTransition) return
    const previous = this.previousOutput
    filter.readChunk(changetype<usize>(this.previousTaps), previous, frameCount)
    for (let frame = 0; frame < frameCount; frame++) {
      samples[frame] = interpolateLinear(previous[frame], samples[frame], this.progress[frame])
    }
  }

  private interleaveChannels(
    left: StaticArray<f32>,
    right: StaticArray<f32>,
    frameCount: i32
  ): void {
    for (let frame = 0; frame < frameCount; frame++) {
      const lanes = f32x4.replace_lane(f32x4.splat(left[frame]), 1, right[frame])
      v128.store(this.getFrameAddress(frame), lanes)
    }
  }

  private separateChannels(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    for (let frame = 0; frame < frameCount; frame++) {
      const lanes = flushDenormalLanes(v128.load(this.getFrameAddress(frame)))
      left[frame] = f32x4.extract_lane(lanes, 0)
      right[frame] = f32x4.extract_lane(lanes, 1)
    }
  }

  private getFrameAddress(frame: i32): usize {
    return changetype<usize>(this.frames) + (usize(frame) << 4)
  }
}
