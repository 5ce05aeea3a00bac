import { sampleRate } from '../../context'
import { approximateExp2Lanes, offsetLanes, scaleLanes } from '../../primitives/lane-math'
import { sumLanes } from '../../primitives/lanes'
import { TWO_PI } from '../../primitives/math'
import { Ramp } from '../../primitives/ramp'
import { Random } from '../../primitives/random'
import { AbsorbentDelay } from './absorbent-delay'
import { Diffuser, applyHadamard, drawStratifiedLanes } from './diffuser'
import { ShimmerLoop } from './shimmer-loop'
import { Tank, computeInputGain } from './tank'

const GROUP_COUNT = 4
/** The tangent of half the largest angle through which the feedback matrix turns. */
const MAX_ROTATION: f32 = 0.5

export class SpaceDesign {
  diffusionSeconds: f32 = 0
  shortestLineSeconds: f32 = 0
  longestLineSeconds: f32 = 0
  /** At 1 the early reflections start the same exponential decay that the tail continues. */
  earlyGain: f32 = 1
  /** The damping of the lines with the knob at 100%. */
  maxDamping: f32 = 0
}

/**
 * A feedback delay network of 16 lines, in four groups of four lanes. Its feedback matrix turns
 * slowly (Schlecht and Habets, 2015), which breaks up ringing without losing treble or energy.
 */
export class NetworkTank extends Tank {
  private groups: StaticArray<AbsorbentDelay> = new StaticArray<AbsorbentDelay>(GROUP_COUNT)
  private diffuser: Diffuser
  private meanLineSeconds: f32 = 0
  private inputGain: f32 = 0
  private rotationDepth: Ramp = new Ramp()
  private lfoSteps: v128 = scaleLanes(f32x4(0.53, 0.71, 0.97, 1.23), TWO_PI / sampleRate)
  private lfoSines: v128 = f32x4.splat(0)
  private lfoCosines: v128 = f32x4.splat(1)

  constructor(
    private design: SpaceDesign,
    private shimmer: ShimmerLoop | null = null
  ) {
    super()
    const random = new Random()
    this.diffuser = new Diffuser(design.diffusionSeconds, random)
    const octavesPerGroup =
      Mathf.log2(design.longestLineSeconds / design.shortestLineSeconds) / f32(GROUP_COUNT)
    for (let group = 0; group < GROUP_COUNT; group++) {
      const octaves = scaleLanes(
        offsetLanes(drawStratifiedLanes(random), f32(group)),
        octavesPerGroup
      )
      const lineSeconds = scaleLanes(approximateExp2Lanes(octaves), design.shortestLineSeconds)
      this.groups[group] = new AbsorbentDelay(lineSeconds, sampleRate)
      this.meanLineSeconds += sumLanes(lineSeconds) / f32(GROUP_COUNT * 4)
    }
  }

  setDecay(decibelsPerSecond: f32, damping: f32): void {
    const shimmer = this.shimmer
    const rate = shimmer ? shimmer.fitToDecay(decibelsPerSecond) : decibelsPerSecond
    for (let group = 0; group < GROUP_COUNT; group++) {
      this.groups[group].setDecay(rate, damping * this.design.maxDamping)
    }
    this.inputGain = computeInputGain(this.meanLineSeconds, rate)
  }

  setModulation(amount: f32): void {
    this.rotationDepth.setTarget(amount * MAX_ROTATION)
  }

  setShimmer(amount: f32): void {
    const shimmer = this.shimmer
    if (shimmer) shimmer.amount = amount
  }

  reset(): void {
    const shimmer = this.shimmer
    if (shimmer) shimmer.reset()
    for (let group = 0; group < GROUP_COUNT; group++) this.groups[group].reset()
    this.diffuser.reset()
    this.rotationDepth.jumpToTarget()
    this.lfoSines = f32x4(0, 1, 0, -1)
    this.lfoCosines = f32x4(1, 0, -1, 0)
  }

  processFrames(
    left: StaticArray<f32>,
    right: StaticArray<f32>,
    startFrame: i32,
    endFrame: i32
  ): void {
    const shimmer = this.shimmer
    if (shimmer) shimmer.addReturn(left, right, startFrame, endFrame)
    for (let frame = startFrame; frame < endFrame; frame++) {
      const input = f32x4(left[frame], right[frame], left[frame], -right[frame])
      const early = this.diffuser.processFrame(scaleLanes(input, this.inputGain))
      const output = f32x4.add(scaleLanes(early, this.design.earlyGain), this.advanceNetwork(early))
      left[frame] = f32x4.extract_lane(output, 0)
      right[frame] = f32x4.extract_lane(output, 1)
    }
    if (shimmer) shimmer.writeSend(left, right, startFrame, endFrame)
  }

  /** Feeds every line back into every other through a Hadamard matrix, and returns the tail. */
  private advanceNetwork(input: v128): v128 {
    const groups = this.groups
    const shortSum = f32x4.add(groups[0].output, groups[1].output)
    const shortDifference = f32x4.sub(groups[0].output, groups[1].output)
    const longSum = f32x4.add(groups[2].output, groups[3].output)
    const longDifference = f32x4.sub(groups[2].output, groups[3].output)
    const tail = applyHadamard(f32x4.add(shortSum, longSum))
    const second = applyHadamard(f32x4.add(shortDifference, longDifference))
    const third = applyHadamard(f32x4.sub(shortSum, longSum))
    const fourth = applyHadamard(f32x4.sub(shortDifference, longDifference))

    // The half-angle formulas give an exact rotation. Halving it normalizes the sums above.
    const tangents = this.advanceRotation()
    const secants = offsetLanes(f32x4.mul(tangents, tangents), 1)
    const inverse = f32x4.div(f32x4.splat(1), secants)
    const cosines = offsetLanes(inverse, -0.5)
    const sines = f32x4.mul(tangents, inverse)
    const share = scaleLanes(input, 0.5)
    groups[0].writeFrame(f32x4.add(rotateLanes(second, third, cosines, sines), share))
    groups[1].writeFrame(f32x4.sub(rotateLanes(fourth, tail, cosines, sines), share))
    groups[2].writeFrame(f32x4.add(rotateLanes(tail, f32x4.neg(fourth), cosines, sines), share))
    groups[3].writeFrame(f32x4.add(rotateLanes(third, f32x4.neg(second), cosines, sines), share))
    return tail
  }

  /** Steps four sine oscillators of the coupled form, whose amplitude does not drift. */
  private advanceRotation(): v128 {
    this.lfoSines = f32x4.add(this.lfoSines, f32x4.mul(this.lfoCosines, this.lfoSteps))
    this.lfoCosines = f32x4.sub(this.lfoCosines, f32x4.mul(this.lfoSines, this.lfoSteps))
    return scaleLanes(this.lfoSines, this.rotationDepth.getNextValue())
  }
}

function rotateLanes(values: v128, partners: v128, cosines: v128, sines: v128): v128 {
  return f32x4.add(f32x4.mul(values, cosines), f32x4.mul(partners, sines))
}
