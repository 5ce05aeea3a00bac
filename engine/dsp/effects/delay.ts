import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { DelayParameter, DelayVoicing } from '../generated/parameters'
import { averageLanes, createChunkBuffer, loadLanes, storeLanes } from '../primitives/lane-math'
import {
  convertMillisecondsToFrames,
  convertMillisecondsToWholeFrames,
  flushDenormalLanes,
} from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { SyncedPeriod } from '../primitives/synced-period'
import { DelayMedium, MAX_WOBBLE_MILLISECONDS, createMedium } from './delay/delay-medium'
import { ReverseReader } from './delay/reverse-reader'
import { StereoDelay } from './delay/stereo-delay'
import { TiltFilter } from './delay/tilt-filter'
import { Effect, EffectOptions } from './effect'

const MAX_TIME_MILLISECONDS: f32 = 2000
/** Room in the lines for the wobble and for the reverse reader's crossfade. */
const MARGIN_MILLISECONDS: f32 = 25
/** Turning the knob bends the pitch of analog repeats; a scene's larger jump does not. */
const MAX_GLIDE_MILLISECONDS: f32 = 80

export function createEffect(options: EffectOptions): Effect {
  return new Delay(options.voicing)
}

class Delay extends Effect {
  private lines: StereoDelay
  private medium: DelayMedium | null
  private reverseReader: ReverseReader = new ReverseReader()
  private tone: TiltFilter = new TiltFilter()
  private period: SyncedPeriod = new SyncedPeriod()
  private feedback: Ramp = new Ramp()
  private delayFrames: i32 = 0
  private leftSend: StaticArray<f32> = createChunkBuffer()
  private rightSend: StaticArray<f32> = createChunkBuffer()

  constructor(private voicing: i32) {
    super()
    const medium = createMedium(voicing)
    const maxMilliseconds = MAX_TIME_MILLISECONDS * f32(getReachFactor(voicing))
    const maxGlideFrames: f32 = medium ? convertMillisecondsToFrames(MAX_GLIDE_MILLISECONDS) : 0
    this.medium = medium
    this.lines = new StereoDelay(maxMilliseconds + MARGIN_MILLISECONDS, maxGlideFrames)
  }

  setParameter(index: i32, value: f32): void {
    const medium = this.medium
    if (index === DelayParameter.Sync) this.period.noteValue = i32(value)
    else if (index === DelayParameter.Time) this.period.freeMilliseconds = value
    else if (index === DelayParameter.Feedback) this.feedback.setTarget(value / 100)
    else if (index === DelayParameter.Tone) this.tone.setTone(value / 100)
    else if (index === DelayParameter.Modulation && medium) medium.setWobble(value / 100)
    this.updateTime()
  }

  setTempo(beatsPerMinute: f32): void {
    this.period.beatsPerMinute = beatsPerMinute
    this.updateTime()
  }

  getLongestGapFrames(): i32 {
    const marginFrames = convertMillisecondsToWholeFrames(MARGIN_MILLISECONDS)
    return this.delayFrames * getReachFactor(this.voicing) + marginFrames
  }

  reset(): void {
    const medium = this.medium
    if (medium) medium.reset()
    this.lines.reset()
    this.reverseReader.reset()
    this.tone.reset()
    this.feedback.jumpToTarget()
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    const medium = this.medium
    const wobble = medium ? medium.advanceWobble(frameCount) : null
    this.lines.readChunk(this.leftSend, this.rightSend, frameCount, 0, wobble)
    this.exchangeRepeats(left, right, frameCount)
    this.tone.filterChunk(this.leftSend, this.rightSend, frameCount)
    if (medium) medium.degradeChunk(this.leftSend, this.rightSend, frameCount)
    this.lines.writeChunk(this.leftSend, this.rightSend, frameCount)
    if (this.voicing === DelayVoicing.Reverse) {
      this.reverseReader.readChunk(this.lines, left, right, frameCount)
    }
  }

  private updateTime(): void {
    let milliseconds = this.period.getMilliseconds()
    // Half of a note value that is too long for the lines still falls on the beat.
    while (milliseconds > MAX_TIME_MILLISECONDS) milliseconds /= 2
    // A whole chunk, and two frames for interpolation, are read before the chunk is written.
    const minFrames =
      MAX_CHUNK_FRAMES + convertMillisecondsToWholeFrames(MAX_WOBBLE_MILLISECONDS) + 2
    this.delayFrames = max(convertMillisecondsToWholeFrames(milliseconds), minFrames)
    this.lines.setDelay(this.delayFrames)
    this.reverseReader.segmentFrames = this.delayFrames
  }

  /** Moves the repeats from the send buffers to the output, and replaces them with new sends. */
  private exchangeRepeats(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    for (let frame = 0; frame < frameCount; frame += 4) {
      const feedback = this.feedback.getNextLanes(frameCount - frame)
      const leftRepeat = loadLanes(this.leftSend, frame)
      const rightRepeat = loadLanes(this.rightSend, frame)
      const leftReturn = flushDenormalLanes(f32x4.mul(leftRepeat, feedback))
      const rightReturn = flushDenormalLanes(f32x4.mul(rightRepeat, feedback))
      if (this.voicing === DelayVoicing.PingPong) {
        const input = averageLanes(loadLanes(left, frame), loadLanes(right, frame))
        storeLanes(this.leftSend, frame, f32x4.add(input, rightReturn))
        storeLanes(this.rightSend, frame, leftReturn)
      } else {
        storeLanes(this.leftSend, frame, f32x4.add(loadLanes(left, frame), leftReturn))
        storeLanes(this.rightSend, frame, f32x4.add(loadLanes(right, frame), rightReturn))
      }
      storeLanes(left, frame, leftRepeat)
      storeLanes(right, frame, rightRepeat)
    }
  }
}

/** How far back the output reads, in delay times. */
function getReachFactor(voicing: i32): i32 {
  return voicing === DelayVoicing.Reverse ? 2 : 1
}
