import { createId } from '@tonekiln/rig/model/fields'
import type { Preset } from '@tonekiln/rig/model/preset'
import type { Setlist } from '@tonekiln/rig/model/setlist'
import { copyMetadata } from '@tonekiln/rig/presets/preset-metadata'
import { appendNameSuffix } from '@tonekiln/rig/presets/preset-names'
import {
  getNextPosition,
  groupPresetsByBank,
  type BankContents,
} from '@tonekiln/rig/presets/preset-order'
import { useMemo } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { shallow } from 'zustand/shallow'
import { getDrafts, useDraftsStore, type DraftMap } from './drafts'
import type { RecordMap } from './record-map'
import { getRecord, getRecords, listRecords, useRecords } from './records'

/** A preset change lists the banks a dozen times, and each listing sorts every preset. */
let cachedListing: { inputs: unknown[]; contents: BankContents[] } | undefined

/** The preset as the editor would open it, with its unsaved edits. */
export function findWorkingPreset(presetId: string): Preset | undefined {
  const savedPreset = getRecord('preset', presetId)
  const draft = getDrafts().get(presetId)
  return draft && savedPreset ? copyMetadata(draft, savedPreset) : (draft ?? savedPreset)
}

export function listBankContents(): BankContents[] {
  const [banks, presets] = [getRecords('bank'), getRecords('preset')]
  const orphanedDrafts = listOrphanedDrafts(getDrafts(), presets)
  const inputs = [banks, presets, ...orphanedDrafts]
  if (!cachedListing || !shallow(cachedListing.inputs, inputs)) {
    const contents = groupPresetsByBank(banks.values(), [...presets.values(), ...orphanedDrafts])
    cachedListing = { inputs, contents }
  }
  return cachedListing.contents
}

export function useBankContents(): BankContents[] {
  const banks = useRecords('bank')
  const presets = useRecords('preset')
  const orphanedDrafts = useDraftsStore(
    useShallow(({ drafts }) => listOrphanedDrafts(drafts, presets))
  )
  return useMemo(
    () => groupPresetsByBank(banks.values(), [...presets.values(), ...orphanedDrafts]),
    [banks, presets, orphanedDrafts]
  )
}

/** Falls back to the first bank, as the presets of a missing bank do. */
export function getBankContents(bankId: string): BankContents {
  const groups = listBankContents()
  return groups.find(({ bank }) => bank.id === bankId) ?? groups[0]
}

export function listOrderedPresets(): Preset[] {
  return listBankContents().flatMap(({ presets }) => presets)
}

export function listSetlistsUsingPreset(presetId: string): Setlist[] {
  return listRecords('setlist').filter(({ items }) =>
    items.some((item) => item.presetId === presetId)
  )
}

/** Each draft as a preset of its own, at the end of its bank so that no program number shifts. */
export function listDraftsAsPresets(): Preset[] {
  return listBankContents().flatMap(({ presets }) =>
    presets.flatMap((preset, index) => {
      const draft = getDrafts().get(preset.id)
      if (!draft) return []
      if (!getRecord('preset', preset.id)) return draft
      return copyMetadata(draft, {
        ...preset,
        id: createId(),
        name: appendNameSuffix(preset.name, ' (edited)'),
        position: getNextPosition(presets) + index,
      })
    })
  )
}

/** Unsaved work whose preset was removed by sync or restore stays listed, so it is not lost. */
function listOrphanedDrafts(drafts: DraftMap, presets: RecordMap<'preset'>): Preset[] {
  return [...drafts.values()].filter(({ id }) => !presets.has(id))
}
