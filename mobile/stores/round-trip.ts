import { measureRoundTripFrames } from '@tonekiln/engine/input/round-trip'
import { defineSetting } from '@tonekiln/rig/model/settings'
import { UserError } from '@tonekiln/rig/user-error'
import { z } from 'zod'
import { useShallow } from 'zustand/react/shallow'
import { getInstrumentChannel, setMuted, useAudioStore, type AudioState } from './audio'
import { requireEngineClient } from './engine'
import { getSetting, saveSetting, useSetting } from './settings'

export interface RoundTrip {
  frameCount: number
  milliseconds: number
  /** False for the driver's own figure, which often leaves out converters and hidden buffers. */
  isMeasured: boolean
}

/** Frame counts by stream key: a measurement holds for its devices, rate and buffer only. */
const MEASURED_ROUND_TRIPS = defineSetting(
  'measuredRoundTrips',
  'install',
  z.record(z.string(), z.int().nonnegative()),
  {}
)

export function getRoundTrip(): RoundTrip | undefined {
  return selectRoundTrip(useAudioStore.getState(), getSetting(MEASURED_ROUND_TRIPS))
}

export function useRoundTrip(): RoundTrip | undefined {
  const measurements = useSetting(MEASURED_ROUND_TRIPS)
  return useAudioStore(useShallow((state) => selectRoundTrip(state, measurements)))
}

/** Leaves the output muted, because the loopback cable is still connected afterwards. */
export async function measureRoundTrip(): Promise<void> {
  await setMuted(true)
  const { connection } = requireEngineClient()
  const streamKey = getStreamKey(useAudioStore.getState())
  const frameCount = await rejectOnStreamEnd(
    measureRoundTripFrames(connection, getInstrumentChannel())
  )
  const measurements = { ...getSetting(MEASURED_ROUND_TRIPS), [streamKey]: frameCount }
  await saveSetting(MEASURED_ROUND_TRIPS, measurements)
}

function selectRoundTrip(state: AudioState, measurements: Partial<Record<string, number>>) {
  const { inputDevice, format, reportedRoundTripSeconds } = state
  if (!inputDevice || !format || reportedRoundTripSeconds === undefined) return undefined
  const measuredFrames = measurements[getStreamKey(state)]
  const frameCount = measuredFrames ?? Math.round(reportedRoundTripSeconds * format.sampleRate)
  const milliseconds = (frameCount / format.sampleRate) * 1000
  return { frameCount, milliseconds, isMeasured: measuredFrames !== undefined }
}

function getStreamKey({ inputDevice, outputDevice, format }: AudioState): string {
  const parts = [inputDevice?.name, outputDevice?.name, format?.sampleRate, format?.bufferFrames]
  return JSON.stringify(parts)
}

/** A closed engine never answers. */
function rejectOnStreamEnd<Result>(result: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const unsubscribe = useAudioStore.subscribe(({ format }) => {
      if (format) return
      unsubscribe()
      reject(new UserError('Audio stopped during the measurement. Try again.'))
    })
    result.then(resolve, reject).finally(unsubscribe)
  })
}
