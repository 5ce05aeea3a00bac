import { createTakeSource, readRetainedTake, type Take } from '@tonekiln/engine/practice/take'
import { measureWaveformPeaks } from '@tonekiln/engine/practice/waveform-peaks'
import { useEffect, useRef, useState } from 'react'
import { useStatusListener } from '@/components/practice/use-status-value'
import { reportError } from '@/lib/run-action'

export const LIVE_PEAKS_PER_SECOND = 12

const TAKE_PEAK_COUNT = 256

const peaksByTake = new WeakMap<Take, Promise<Float32Array>>()

/** Keeps the previous take's peaks until those of `take` have been measured. */
export function useTakePeaks(take: Take | undefined): Float32Array | undefined {
  const [peaks, setPeaks] = useState<Float32Array>()
  useEffect(() => {
    let isCurrent = true
    Promise.resolve(take && measureTake(take)).then(
      (result) => isCurrent && setPeaks(result),
      reportError
    )
    return () => {
      isCurrent = false
    }
  }, [take])
  return take && peaks
}

/** The peaks of a first take, as it is being recorded. */
export function useLivePeaks(trackIndex: number): number[] {
  const [peaks, setPeaks] = useState<number[]>([])
  const recordedRef = useRef<number[]>([])
  useStatusListener(({ loops }) => {
    const { positionSeconds, lengthSeconds, recordedPeak } = loops[trackIndex]
    if (lengthSeconds > 0) return
    const recorded = recordedRef.current
    const count = Math.max(0, Math.ceil(positionSeconds * LIVE_PEAKS_PER_SECOND))
    if (recorded.length > 0) recorded.push(Math.max(recorded.pop() ?? 0, recordedPeak))
    if (count === recorded.length) return
    recordedRef.current = Array.from({ length: count }, (_, index) => recorded[index] ?? 0)
    setPeaks(recorded.slice(0, count))
  })
  return peaks
}

function measureTake(take: Take): Promise<Float32Array> {
  const peaks =
    peaksByTake.get(take) ??
    readRetainedTake(take, () => measureWaveformPeaks(createTakeSource(take), TAKE_PEAK_COUNT))
  peaksByTake.set(take, peaks)
  return peaks
}
