import { subscribeToPitch } from '@tonekiln/engine/tuner/tuner'
import { defineSetting } from '@tonekiln/rig/model/settings'
import {
  findNearestNote,
  MAX_REFERENCE_HERTZ,
  MIN_REFERENCE_HERTZ,
  STANDARD_REFERENCE_HERTZ,
  type NoteReading,
} from '@tonekiln/rig/tuner/note'
import { z } from 'zod'
import { create } from 'zustand'
import { combineCleanups } from '@/lib/combine-cleanups'
import { bindToEngine } from './engine'
import { getSetting } from './settings'

export const TUNER_MODE = defineSetting('tunerMode', 'shared', z.enum(['mute', 'pass']), 'mute')
export const TUNER_VIEW = defineSetting(
  'tunerView',
  'shared',
  z.enum(['needle', 'strobe']),
  'needle'
)
export const TUNER_REFERENCE = defineSetting(
  'tunerReference',
  'shared',
  z.int().min(MIN_REFERENCE_HERTZ).max(MAX_REFERENCE_HERTZ),
  STANDARD_REFERENCE_HERTZ
)

/** The share of the distance to each new reading that the display covers. */
const SMOOTHING_FACTOR = 0.25

export const useIsTunerOpen = create<boolean>(() => false)

export function setTunerOpen(isOpen: boolean): void {
  useIsTunerOpen.setState(isOpen)
}

/** Reports smoothed readings, and undefined while there is no note or no engine. */
export function subscribeToNote(listener: (reading: NoteReading | undefined) => void): () => void {
  let previous: NoteReading | undefined

  function handlePitch(hertz?: number) {
    const reading =
      hertz === undefined ? undefined : findNearestNote(hertz, getSetting(TUNER_REFERENCE))
    if (reading && reading.noteNumber === previous?.noteNumber)
      reading.cents = previous.cents + (reading.cents - previous.cents) * SMOOTHING_FACTOR
    previous = reading
    listener(reading)
  }

  return bindToEngine(({ connection }) =>
    combineCleanups(subscribeToPitch(connection, handlePitch), () => handlePitch())
  )
}
