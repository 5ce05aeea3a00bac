import type { Preset } from '../model/preset'
import type { BankContents } from '../presets/preset-order'

/** Where a Program Change finds a preset. All three count from 0, in the Preset Browser's order. */
export interface ProgramAddress {
  bankIndex: number
  program: number
  /** The index among the presets of all banks. */
  presetIndex: number
}

export function getProgramAddresses(banks: BankContents[]): Map<string, ProgramAddress> {
  const addresses = new Map<string, ProgramAddress>()
  banks.forEach(({ presets }, bankIndex) => {
    presets.forEach(({ id }, program) => {
      addresses.set(id, { bankIndex, program, presetIndex: addresses.size })
    })
  })
  return addresses
}

/** Without a `bankIndex`, the program counts in the bank of the open preset. */
export function findProgram(
  banks: BankContents[],
  openPresetId: string,
  { bankIndex, program }: { bankIndex?: number; program: number }
): Preset | undefined {
  const index = bankIndex ?? getProgramAddresses(banks).get(openPresetId)?.bankIndex ?? 0
  return banks.at(index)?.presets.at(program)
}

/** The presets in the bank of `presetId`, the nearest to it first. */
export function listNearestPrograms(banks: BankContents[], presetId: string): Preset[] {
  const { bankIndex = 0, program = 0 } = getProgramAddresses(banks).get(presetId) ?? {}
  return [...banks[bankIndex].presets.entries()]
    .sort(([left], [right]) => Math.abs(left - program) - Math.abs(right - program))
    .map(([, preset]) => preset)
}
