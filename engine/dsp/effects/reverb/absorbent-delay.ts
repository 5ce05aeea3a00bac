import { approximateExp2Lanes, offsetLanes, scaleLanes } from '../../primitives/lane-math'
import { DECIBELS_PER_DOUBLING, PI, flushDenormalLanes } from '../../primitives/math'
import { QuadDelay } from './quad-delay'

const SHELF_HERTZ: f32 = 7000
const MAX_NORMALIZED_SHELF: f32 = 0.38
/** The decay rate is exact at this frequency whatever the damping. */
const REFERENCE_HERTZ: f32 = 1300

/** Four delays, each followed by the loss that its length calls for (Jot and Chaigne, 1991). */
export class AbsorbentDelay {
  output: v128 = f32x4.splat(0)
  private delay: QuadDelay
  private pole: f32
  private squaredReferenceRatio: f32
  private lowPassState: v128 = f32x4.splat(0)
  private highGains: v128 = f32x4.splat(0)
  private shelfGains: v128 = f32x4.splat(0)

  /** `externalSeconds` is the part of each loop's time that is spent outside this delay. */
  constructor(
    private loopSeconds: v128,
    framesPerSecond: f32,
    externalSeconds: f32 = 0
  ) {
    const shelf = Mathf.tan(PI * Mathf.min(SHELF_HERTZ / framesPerSecond, MAX_NORMALIZED_SHELF))
    const referenceRatio = Mathf.tan((PI * REFERENCE_HERTZ) / framesPerSecond) / shelf
    this.delay = new QuadDelay(offsetLanes(loopSeconds, -externalSeconds), framesPerSecond)
    this.pole = (f32(1) - shelf) / (shelf + 1)
    this.squaredReferenceRatio = referenceRatio * referenceRatio
  }

  /** The highest frequencies decay 1 + `damping` times as fast as the reference frequency. */
  setDecay(decibelsPerSecond: f32, damping: f32): void {
    const logGains = scaleLanes(this.loopSeconds, -decibelsPerSecond / DECIBELS_PER_DOUBLING)
    const highRatios = approximateExp2Lanes(scaleLanes(logGains, damping))
    const highPowers = scaleLanes(f32x4.mul(highRatios, highRatios), this.squaredReferenceRatio)
    const referencePowers = scaleLanes(
      offsetLanes(highPowers, 1),
      f32(1) / (this.squaredReferenceRatio + 1)
    )
    const lowGains = f32x4.div(approximateExp2Lanes(logGains), f32x4.sqrt(referencePowers))
    this.highGains = f32x4.mul(lowGains, highRatios)
    this.shelfGains = scaleLanes(f32x4.sub(lowGains, this.highGains), 0.5)
  }

  reset(): void {
    this.delay.reset()
    this.output = f32x4.splat(0)
    this.lowPassState = f32x4.splat(0)
  }

  writeFrame(input: v128): void {
    const delayed = this.delay.processFrame(flushDenormalLanes(input))
    const previous = this.lowPassState
    const next = f32x4.add(delayed, scaleLanes(f32x4.sub(previous, delayed), this.pole))
    const lows = f32x4.mul(f32x4.add(previous, next), this.shelfGains)
    this.lowPassState = flushDenormalLanes(next)
    this.output = f32x4.add(f32x4.mul(delayed, this.highGains), lows)
  }
}
