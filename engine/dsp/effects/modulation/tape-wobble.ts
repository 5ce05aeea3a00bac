import { scaleLanes } from '../../primitives/lane-math'
import { Oscillator } from '../../primitives/oscillator'

// The ratios are irrational in effect, so that the pattern does not audibly repeat.
const DRIFT_RATIO: f32 = 0.371
const FLUTTER_RATIO: f32 = 5.83
const DRIFT_SHARE: f32 = 0.56
const WOW_SHARE: f32 = 0.41
const FLUTTER_SHARE: f32 = 0.03

/** The position error of a tape transport, from -1 to 1: a sine for each rotating part. */
export class TapeWobble {
  private drift: Oscillator = new Oscillator()
  private wow: Oscillator = new Oscillator()
  private flutter: Oscillator = new Oscillator()

  setFrequency(wowHertz: f32): void {
    this.drift.setFrequency(wowHertz * DRIFT_RATIO)
    this.wow.setFrequency(wowHertz)
    this.flutter.setFrequency(wowHertz * FLUTTER_RATIO)
  }

  reset(): void {
    this.drift.reset()
    this.wow.reset()
    this.flutter.reset()
  }

  /** The next four values. Advances by four frames, or by `availableFrames` if that is fewer. */
  getNextLanes(availableFrames: i32): v128 {
    const drift = scaleLanes(this.drift.getNextSineLanes(availableFrames), DRIFT_SHARE)
    const wow = scaleLanes(this.wow.getNextSineLanes(availableFrames), WOW_SHARE)
    const flutter = scaleLanes(this.flutter.getNextSineLanes(availableFrames), FLUTTER_SHARE)
    return f32x4.add(f32x4.add(drift, wow), flutter)
  }
}
