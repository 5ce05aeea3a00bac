import { FilterShape, createFilter } from '../primitives/filter'
import { convertMillisecondsToWholeFrames } from '../primitives/math'
import { resampleSignal } from '../primitives/resampler'
import { measurePeak } from '../primitives/samples'
import {
  ENERGY_STEP_COUNT,
  ENERGY_STEP_MILLISECONDS,
  MAX_PRE_RING_FRAMES,
} from './impulse-response'

/** How far the resampler rings, in frames of the lower rate. */
const RINGING_FRAMES = 32
/** Relative to the peak: -50 dB, above the noise that precedes a recorded response. */
const ONSET_THRESHOLD: f32 = 0.00316
/** Relative to the peak: -66 dB. */
const PRE_RING_THRESHOLD: f32 = 0.0005
const WEIGHTING_DECAY_MILLISECONDS: f32 = 20

/** The channels of an impulse response while a task prepares it. Every step allocates. */
export class ResponseChannels {
  preRingFrames: i32 = 0

  constructor(readonly channels: StaticArray<StaticArray<f32>>) {}

  /** Removes the same frames from each channel, which keeps the delay between them. */
  trimOnset(): void {
    this.dropFrames(this.findOnset(ONSET_THRESHOLD))
  }

  /**
   * Band-limiting spreads an abrupt start to before the first frame. Dropping that part would
   * change the tone, so the audible share of it is kept and counted in `preRingFrames`.
   */
  convertRate(fileRate: i32, deviceRate: i32): void {
    const paddingFrames = getPaddingFrames(fileRate, deviceRate)
    for (let channel = 0; channel < this.channels.length; channel++) {
      const taps = this.channels[channel]
      const padded = new StaticArray<f32>(
        paddingFrames + taps.length + getRingingFrames(fileRate, deviceRate)
      )
      for (let frame = 0; frame < taps.length; frame++) padded[paddingFrames + frame] = taps[frame]
      this.channels[channel] = resampleSignal(padded, fileRate, deviceRate)
    }
    this.applyGain(f32(fileRate) / f32(deviceRate))

    const originFrame = i32((i64(paddingFrames) * deviceRate) / fileRate)
    const audibleFrames = originFrame - this.findOnset(PRE_RING_THRESHOLD)
    this.preRingFrames = min(max(audibleFrames, 0), MAX_PRE_RING_FRAMES)
    this.dropFrames(originFrame - this.preRingFrames)
  }

  /** Gives unity power gain for the spectrum of an instrument, so that a cab keeps the loudness. */
  normalizeEnergy(): void {
    const impulse: StaticArray<f32> = [1]
    const unitEnergy = new ResponseChannels([impulse]).measureEnergyCurve()[ENERGY_STEP_COUNT - 1]
    const energy = this.measureEnergyCurve()[ENERGY_STEP_COUNT - 1]
    if (energy > 0) this.applyGain(f32(Math.sqrt(unitEnergy / energy)))
  }

  /** The channels' mean weighted energy up to the end of each step. The last value is the total. */
  measureEnergyCurve(): StaticArray<f64> {
    const energies = new StaticArray<f64>(ENERGY_STEP_COUNT)
    for (let channel = 0; channel < this.channels.length; channel++) {
      addWeightedEnergies(energies, this.channels[channel])
    }
    let total: f64 = 0
    for (let step = 0; step < ENERGY_STEP_COUNT; step++) {
      total += energies[step] / this.channels.length
      energies[step] = total
    }
    return energies
  }

  private findOnset(relativeThreshold: f32): i32 {
    const left = this.channels[0]
    const right = this.channels[this.channels.length - 1]
    const threshold =
      max(measurePeak(left, left.length), measurePeak(right, right.length)) * relativeThreshold
    for (let frame = 0; frame < left.length; frame++) {
      if (abs(left[frame]) > threshold || abs(right[frame]) > threshold) return frame
    }
    return 0
  }

  private dropFrames(frameCount: i32): void {
    for (let channel = 0; channel < this.channels.length; channel++) {
      this.channels[channel] = this.channels[channel].slice<StaticArray<f32>>(frameCount)
    }
  }

  private applyGain(gain: f32): void {
    for (let channel = 0; channel < this.channels.length; channel++) {
      const taps = this.channels[channel]
      for (let frame = 0; frame < taps.length; frame++) taps[frame] *= gain
    }
  }
}

/** File frames that hold the ringing and last a whole number of device frames. */
export function getPaddingFrames(fileRate: i32, deviceRate: i32): i32 {
  let frameCount = getRingingFrames(fileRate, deviceRate)
  while ((i64(frameCount) * deviceRate) % fileRate !== 0) frameCount++
  return frameCount
}

function getRingingFrames(fileRate: i32, deviceRate: i32): i32 {
  return (RINGING_FRAMES * fileRate) / min(fileRate, deviceRate)
}

function addWeightedEnergies(stepEnergies: StaticArray<f64>, taps: StaticArray<f32>): void {
  const body = createFilter({ shape: FilterShape.BandPass, hertz: 350, q: 0.25 })
  const rolloff = createFilter({ shape: FilterShape.LowPass, hertz: 4000 })
  const frameCount = taps.length + convertMillisecondsToWholeFrames(WEIGHTING_DECAY_MILLISECONDS)
  const stepFrames = convertMillisecondsToWholeFrames(ENERGY_STEP_MILLISECONDS)
  for (let frame = 0; frame < frameCount; frame++) {
    const weighted = f64(rolloff.process(body.process(frame < taps.length ? taps[frame] : 0)))
    stepEnergies[min(frame / stepFrames, ENERGY_STEP_COUNT - 1)] += weighted * weighted
  }
}
