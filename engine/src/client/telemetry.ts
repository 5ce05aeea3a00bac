import { SPECTRUM_BAND_COUNT } from '../../protocol/output'
import type { PayloadReader } from '../packets'

/** -0.1 dBFS. Converters rarely deliver exactly full scale. */
const CLIP_THRESHOLD = 0.9885

/** Peaks are linear, one for each device channel, since the previous reading. */
export interface MeterReading {
  inputPeaks: number[]
  outputPeaks: number[]
  isInputClipping: boolean
  isLimiting: boolean
  /** Processing time as a fraction of real time. */
  dspLoad: number
}

export interface EngineStatus {
  hasActivePreset: boolean
  /** Counts from 1, as in a preset. */
  activeScene: number
  /** The delay of the active preset in the last processed block. */
  latencyFrames: number
  /** The effect instances that ran in the last processed block. */
  runningEffectCount: number
}

export function readMeters(reader: PayloadReader): MeterReading {
  const dspLoad = reader.readF32()
  const isLimiting = reader.readBool()
  const inputCount = reader.readI32()
  const outputCount = reader.readI32()
  const inputPeaks = reader.readF32List(inputCount)
  const outputPeaks = reader.readF32List(outputCount)
  const isInputClipping = inputPeaks.some((peak) => peak >= CLIP_THRESHOLD)
  return { inputPeaks, outputPeaks, isInputClipping, isLimiting, dspLoad }
}

export function readSpectrum(reader: PayloadReader): Float32Array {
  return Float32Array.from(reader.readF32List(SPECTRUM_BAND_COUNT))
}

export function readStatus(reader: PayloadReader): EngineStatus {
  return {
    hasActivePreset: reader.readBool(),
    activeScene: reader.readI32() + 1,
    latencyFrames: reader.readI32(),
    runningEffectCount: reader.readI32(),
  }
}
