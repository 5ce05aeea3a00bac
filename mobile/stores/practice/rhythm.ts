import { resolveDrumPattern } from '@tonekiln/rig/practice/drum-patterns'
import {
  createDefaultAccents,
  cycleAccent,
  type TimeSignature,
} from '@tonekiln/rig/practice/meters'
import type { DrumPattern } from '@tonekiln/rig/practice/patterns/notation'
import { DRUMS, METER, STRAIGHT_SWING_PERCENT } from '@tonekiln/rig/practice/practice-settings'
import { getSetting, saveSetting, useSetting } from '../settings'

export function useDrumPattern(): DrumPattern {
  return resolveDrumPattern(useSetting(DRUMS).patternId, useSetting(METER).timeSignature)
}

/** Also sets the pattern's swing and time signature. */
export async function selectDrumPattern(pattern: DrumPattern): Promise<void> {
  const { id, timeSignature, swingPercent = STRAIGHT_SWING_PERCENT } = pattern
  const writes = [saveSetting(DRUMS, { ...getSetting(DRUMS), patternId: id, swingPercent })]
  if (timeSignature !== getSetting(METER).timeSignature) {
    writes.push(saveSetting(METER, { timeSignature, accents: createDefaultAccents(timeSignature) }))
  }
  await Promise.all(writes)
}

/** Also picks a drum pattern that fits. */
export async function selectTimeSignature(timeSignature: TimeSignature): Promise<void> {
  if (timeSignature === getSetting(METER).timeSignature) return
  await selectDrumPattern(resolveDrumPattern(getSetting(DRUMS).patternId, timeSignature))
}

export function cyclePulseAccent(pulseIndex: number): Promise<void> {
  const meter = getSetting(METER)
  return saveSetting(METER, { ...meter, accents: cycleAccent(meter.accents, pulseIndex) })
}
