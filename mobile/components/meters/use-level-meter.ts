import type { MeterReading } from '@tonekiln/engine/client/telemetry'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { getInstrumentChannel } from '@/stores/audio'
import { subscribeToMeters } from '@/stores/telemetry'
import {
  advanceMeter,
  isOverloadHeld,
  METER_FLOOR_DB,
  SILENT_METER,
  SILENT_SAMPLE,
  type MeterSample,
} from './meter-ballistics'

/** `input` is the instrument's channel, and `output` the loudest output channel. */
export type MeterSource = 'input' | 'output' | { channel: number }

const READING_INTERVAL_MS = 250
/** Under a point on most bars. A level that stays within one step draws no frame. */
const BAR_STEP_DB = 0.25
const CLIPPING_PEAK = 0.99

/** The bar's shared values follow every engine event. The numeric reading is React state, at 4 Hz. */
export function useLevelMeter(source: MeterSource) {
  const sourceId = typeof source === 'string' ? source : source.channel
  const levelDb = useSharedValue(METER_FLOOR_DB)
  const heldPeakDb = useSharedValue(METER_FLOOR_DB)
  const [readingDb, setReadingDb] = useState(METER_FLOOR_DB)
  const [isOverloaded, setIsOverloaded] = useState(false)

  const followMeters = useCallback(() => {
    let state = SILENT_METER
    const applySample = (sample: MeterSample) => {
      state = advanceMeter(state, sample, performance.now())
      levelDb.set(roundToBarStep(state.levelDb))
      heldPeakDb.set(roundToBarStep(state.heldPeakDb))
    }
    const unsubscribe = subscribeToMeters((meters) => applySample(readSample(meters, sourceId)))
    const timer = setInterval(() => {
      // A stopped engine sends no further events, and the bar must still fall.
      if (performance.now() - state.timeMs > READING_INTERVAL_MS / 2) applySample(SILENT_SAMPLE)
      setReadingDb(Math.round(state.heldPeakDb))
      setIsOverloaded(isOverloadHeld(state))
    }, READING_INTERVAL_MS)
    return () => {
      unsubscribe()
      clearInterval(timer)
    }
  }, [sourceId, levelDb, heldPeakDb])
  useFocusEffect(followMeters)

  return { levelDb, heldPeakDb, readingDb, isOverloaded }
}

function readSample(meters: MeterReading, sourceId: 'input' | 'output' | number): MeterSample {
  if (sourceId === 'output') {
    return { peak: Math.max(0, ...meters.outputPeaks), isOverloaded: meters.isLimiting }
  }
  const peak = meters.inputPeaks[sourceId === 'input' ? getInstrumentChannel() : sourceId] ?? 0
  return { peak, isOverloaded: peak >= CLIPPING_PEAK }
}

function roundToBarStep(levelDb: number): number {
  return Math.round(levelDb / BAR_STEP_DB) * BAR_STEP_DB
}
