// A working copy does not show whether a pedal or an edit set a value, and a revert must keep the
// first and discard the second. The engine's reports are therefore recorded here.

import type { ControlChange } from '@tonekiln/rig/midi/control-change'
import {
  addPedalMove,
  applyPedalMoves,
  findPedalValue,
  pedalMoveSchema,
  type PedalMove,
} from '@tonekiln/rig/midi/pedal-moves'
import type { Preset } from '@tonekiln/rig/model/preset'
import { defineSetting } from '@tonekiln/rig/model/settings'
import isEqual from 'fast-deep-equal'
import { z } from 'zod'
import { getDrafts } from './drafts'
import { getSetting, saveSetting } from './settings'

/** By preset id, for presets that have a draft. */
const DRAFT_PEDAL_MOVES = defineSetting(
  'draftPedalMoves',
  'install',
  z.record(z.string(), z.array(pedalMoveSchema)),
  {}
)

let movesByPresetId = new Map<string, PedalMove[]>()

export function loadPedalMoves(): void {
  movesByPresetId = new Map(Object.entries(getSetting(DRAFT_PEDAL_MOVES)))
}

export async function commitPedalMoves(): Promise<void> {
  const draftMoves = Object.fromEntries(
    [...movesByPresetId].filter(([id, moves]) => moves.length > 0 && getDrafts().has(id))
  )
  if (!isEqual(draftMoves, getSetting(DRAFT_PEDAL_MOVES)))
    await saveSetting(DRAFT_PEDAL_MOVES, draftMoves)
}

export function recordPedalMove(preset: Preset, change: ControlChange): void {
  movesByPresetId.set(preset.id, addPedalMove(getMoves(preset), preset, change))
}

export function clearPedalMoves(presetId: string): void {
  movesByPresetId.delete(presetId)
}

/** Removes the moves whose value an edit has replaced in `preset`. */
export function removeEditedPedalMoves(preset: Preset): void {
  const moves = getMoves(preset).filter((move) => findPedalValue(preset, move) === move.value)
  movesByPresetId.set(preset.id, moves)
}

/** Gives `version` of a preset the values that its pedals last reported. */
export function applyRecordedPedalMoves(version: Preset): Preset {
  return applyPedalMoves(version, getMoves(version))
}

function getMoves({ id }: Preset): PedalMove[] {
  return movesByPresetId.get(id) ?? []
}
