import { clamp, convertGainToDecibels } from '@tonekiln/rig/numbers'

export interface MeterSample {
  /** Linear, with 1 as full scale. */
  peak: number
  isOverloaded: boolean
}

export interface MeterState {
  timeMs: number
  levelDb: number
  heldPeakDb: number
  peakExpiryMs: number
  overloadExpiryMs: number
}

export const METER_FLOOR_DB = -60
export const SILENT_SAMPLE: MeterSample = { peak: 0, isOverloaded: false }
export const SILENT_METER: MeterState = {
  timeMs: 0,
  levelDb: METER_FLOOR_DB,
  heldPeakDb: METER_FLOOR_DB,
  peakExpiryMs: 0,
  overloadExpiryMs: 0,
}

const FALL_DB_PER_MS = 0.04
const PEAK_HOLD_MS = 1200
const OVERLOAD_HOLD_MS = 5000

/** The level rises at once and falls steadily. Peaks and overloads are held. */
export function advanceMeter(state: MeterState, sample: MeterSample, timeMs: number): MeterState {
  const peakDb = clamp(convertGainToDecibels(sample.peak), METER_FLOOR_DB, 0)
  const levelDb = Math.max(peakDb, state.levelDb - (timeMs - state.timeMs) * FALL_DB_PER_MS)
  const isNewPeak = levelDb >= state.heldPeakDb
  return {
    timeMs,
    levelDb,
    heldPeakDb: isNewPeak || timeMs > state.peakExpiryMs ? levelDb : state.heldPeakDb,
    peakExpiryMs: isNewPeak ? timeMs + PEAK_HOLD_MS : state.peakExpiryMs,
    overloadExpiryMs: sample.isOverloaded ? timeMs + OVERLOAD_HOLD_MS : state.overloadExpiryMs,
  }
}

export function isOverloadHeld({ timeMs, overloadExpiryMs }: MeterState): boolean {
  return timeMs < overloadExpiryMs
}
