import { StereoBuffer } from '../../graph/stereo-buffer'
import { computeDecayFactor, getMaximum } from '../../primitives/math'
import { Timeline } from './timeline'

const BLOCK_FRAMES = 64
const MAX_ONSET_COUNT = 16
/** Favours the treble, where an attack stands out from held notes. */
const PRE_EMPHASIS: f32 = 0.95
const ONSET_ENERGY_RATIO: f32 = 2
const PEAK_DECAY_MILLISECONDS: f32 = 40
const SILENT_ENERGY: f32 = 1e-7

const block = new StereoBuffer()

/** Finds attacks ahead of playback: blocks with far more energy than the recent peak. */
export class OnsetDetector {
  /** Timeline frames, in order. */
  readonly onsets: StaticArray<i64> = new StaticArray<i64>(MAX_ONSET_COUNT)
  count: i32 = 0
  private nextFrame: i64 = 0
  private lastOnset: i64 = 0
  private peakEnergy: f32 = 0
  private peakFactor: f32 = computeDecayFactor(PEAK_DECAY_MILLISECONDS / f32(BLOCK_FRAMES))

  constructor(
    private timeline: Timeline,
    private minSpacingFrames: i32
  ) {}

  /** Starts early enough to know the level at `startFrame`. */
  reset(startFrame: i64): void {
    this.count = 0
    this.nextFrame = startFrame - this.minSpacingFrames
    this.lastOnset = this.nextFrame
    this.peakEnergy = SILENT_ENERGY
  }

  scanUntil(endFrame: i64): void {
    for (
      ;
      this.nextFrame < endFrame && this.count < MAX_ONSET_COUNT;
      this.nextFrame += BLOCK_FRAMES
    ) {
      const energy = this.measureEnergy(this.nextFrame)
      const isSpaced = this.nextFrame - this.lastOnset >= this.minSpacingFrames
      if (isSpaced && energy > this.peakEnergy * ONSET_ENERGY_RATIO) {
        this.lastOnset = this.nextFrame + BLOCK_FRAMES / 2
        this.onsets[this.count++] = this.lastOnset
      }
      this.peakEnergy = getMaximum(
        getMaximum(energy, SILENT_ENERGY),
        this.peakEnergy * this.peakFactor
      )
    }
  }

  removeFirst(): void {
    this.onsets.copyWithin(0, 1, this.count--)
  }

  private measureEnergy(startFrame: i64): f32 {
    this.timeline.readFrames(startFrame - 1, block, BLOCK_FRAMES + 1)
    let energy: f32 = 0
    for (let frame = 0; frame < BLOCK_FRAMES; frame++) {
      const left = block.left[frame + 1] - block.left[frame] * PRE_EMPHASIS
      const right = block.right[frame + 1] - block.right[frame] * PRE_EMPHASIS
      energy += left * left + right * right
    }
    return energy
  }
}
