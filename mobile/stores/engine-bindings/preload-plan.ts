import type { ProgramTable } from '@tonekiln/engine/midi/program-table'
import { addDefaultMappings } from '@tonekiln/rig/midi/default-mappings'
import { getProgramAddresses, listNearestPrograms } from '@tonekiln/rig/midi/programs'
import type { Preset } from '@tonekiln/rig/model/preset'
import { getOpenPreset } from '../chain-actions'
import { findAdjacentPreset } from '../editor'
import { useMidiStore } from '../midi/devices'
import { findWorkingPreset, listBankContents } from '../preset-queries'
import { findAdjacentSong } from '../setlists/playback'

/** The open preset and eight more. */
const MAX_LOADED_PRESETS = 9

/** The presets that a foot may call for next, the most likely first. */
export function createProgramTable(): ProgramTable {
  const banks = listBankContents()
  const openPresetId = getOpenPreset().id
  const [nextPresetId, previousPresetId] = [findAdjacentPreset(1)?.id, findAdjacentPreset(-1)?.id]
  const [nextSong, previousSong] = [findAdjacentSong(1), findAdjacentSong(-1)]
  const hasController = useMidiStore.getState().devices.some(({ isOpen }) => isOpen)
  const candidateIds = new Set([
    openPresetId,
    nextSong?.presetId,
    previousSong?.presetId,
    nextPresetId,
    previousPresetId,
    ...(hasController ? listNearestPrograms(banks, openPresetId).map(({ id }) => id) : []),
  ])
  return {
    addresses: getProgramAddresses(banks),
    presetIds: [...candidateIds].filter((id) => id !== undefined).slice(0, MAX_LOADED_PRESETS),
    nextSongPresetId: nextSong?.presetId,
    previousSongPresetId: previousSong?.presetId,
  }
}

/** As the editor would open them, so that pedals work from the first buffer. */
export function listTablePresets({ presetIds }: ProgramTable): Preset[] {
  return presetIds
    .flatMap((id) => findWorkingPreset(id) ?? [])
    .map((preset) => addDefaultMappings(preset))
}
