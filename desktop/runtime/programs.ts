// A project keeps its own copy of each preset that a Program Change has visited. So edits survive
// a change and back, the next change is instant, and the project plays on another computer.

import type { ProgramTable } from '@tonekiln/engine/midi/program-table'
import { getProgramAddresses, type ProgramAddress } from '@tonekiln/rig/midi/programs'
import type { Preset } from '@tonekiln/rig/model/preset'
import type { BankContents } from '@tonekiln/rig/presets/preset-order'
import { MAX_KEPT_PROGRAMS, type KeptProgram } from './state'

export type ProgramRequest = { bankIndex?: number; program: number } | { direction: 1 | -1 }

type Addresses = ProgramTable['addresses']
type Slot = Pick<ProgramAddress, 'bankIndex' | 'program'>

/** The library's order, in which a kept preset that this library lacks takes its old slot. */
export function mergeAddresses(banks: BankContents[], programs: KeptProgram[]): Addresses {
  const libraryAddresses = getProgramAddresses(banks)
  const foreignSlots = programs
    .filter(({ preset }) => !libraryAddresses.has(preset.id))
    .map(({ preset, ...slot }) => ({ id: preset.id, ...slot }))
  const librarySlots = Array.from(libraryAddresses, ([id, address]) => ({ id, ...address })).filter(
    (slot) => !foreignSlots.some((other) => compareSlots(slot, other) === 0)
  )
  const slots = [...librarySlots, ...foreignSlots].sort(compareSlots)
  return new Map(slots.map(({ id, ...slot }, presetIndex) => [id, { ...slot, presetIndex }]))
}

export function findRequestedPresetId(
  addresses: Addresses,
  presetId: string,
  request: ProgramRequest
): string | undefined {
  const current = addresses.get(presetId)
  if ('direction' in request) {
    const presetIndex = current ? current.presetIndex + request.direction : 0
    return [...addresses.keys()].at(presetIndex % addresses.size)
  }
  const slot = { bankIndex: request.bankIndex ?? current?.bankIndex ?? 0, program: request.program }
  return [...addresses].find(([, address]) => compareSlots(address, slot) === 0)?.[0]
}

/** Adds or replaces the copy of `preset`. Beyond the limit, the least recently used one goes. */
export function keepProgram(
  programs: KeptProgram[],
  preset: Preset,
  slot: Slot | undefined
): KeptProgram[] {
  if (!slot) return programs
  const others = programs.filter((other) => other.preset.id !== preset.id)
  return [...others, { bankIndex: slot.bankIndex, program: slot.program, preset }].slice(
    -MAX_KEPT_PROGRAMS
  )
}

function compareSlots(left: Slot, right: Slot): number {
  return left.bankIndex - right.bankIndex || left.program - right.program
}
