import {
  SPECTROGRAM_BIN_COUNT,
  SPECTROGRAM_STEPS_PER_DECIBEL,
  WINDOW_FRAMES,
} from '../../protocol/analysis'
import { readSignal } from '../analysis/task-signals'
import {
  WindowedTransform,
  convertPowerToDecibels,
  getBinPower,
} from '../analysis/windowed-transform'
import { clamp } from '../primitives/math'
import { PayloadReader } from '../runtime/payload-reader'
import { TaskOutput } from '../runtime/task-output'

/** 94 Hz */
const FIRST_BIN = 4
const FLOOR_DB: f32 = -30

/**
 * Takes a signal. Returns a byte for each bin of each consecutive window: its level relative to
 * that bin's mean power. A fixed filter therefore leaves the result unchanged.
 */
export function runTask(input: PayloadReader): TaskOutput | null {
  const samples = readSignal(input)
  if (!samples || samples.length < WINDOW_FRAMES) return null
  const powers = measurePowers(samples)
  const levels = new StaticArray<u8>(powers.length)
  for (let bin = 0; bin < SPECTROGRAM_BIN_COUNT; bin++) {
    const floorDb = measureMeanLevelDb(powers, bin) + FLOOR_DB
    for (let index = bin; index < powers.length; index += SPECTROGRAM_BIN_COUNT) {
      const levelDb = convertPowerToDecibels(powers[index]) - floorDb
      levels[index] = u8(clamp(levelDb * f32(SPECTROGRAM_STEPS_PER_DECIBEL), 0, 255))
    }
  }
  return new TaskOutput(changetype<usize>(levels), levels.length)
}

function measurePowers(samples: StaticArray<f32>): StaticArray<f32> {
  const windowCount = samples.length / WINDOW_FRAMES
  const transform = new WindowedTransform(WINDOW_FRAMES)
  const powers = new StaticArray<f32>(windowCount * SPECTROGRAM_BIN_COUNT)
  for (let windowIndex = 0; windowIndex < windowCount; windowIndex++) {
    transform.transformWindow(samples, windowIndex * WINDOW_FRAMES)
    for (let bin = 0; bin < SPECTROGRAM_BIN_COUNT; bin++) {
      powers[windowIndex * SPECTROGRAM_BIN_COUNT + bin] = getBinPower(
        transform.spectrum,
        FIRST_BIN + bin
      )
    }
  }
  return powers
}

function measureMeanLevelDb(powers: StaticArray<f32>, bin: i32): f32 {
  let sum: f32 = 0
  for (let index = bin; index < powers.length; index += SPECTROGRAM_BIN_COUNT) sum += powers[index]
  return convertPowerToDecibels(sum / f32(powers.length / SPECTROGRAM_BIN_COUNT))
}
