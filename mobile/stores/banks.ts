import { createId, parseName } from '@tonekiln/rig/model/fields'
import type { Bank } from '@tonekiln/rig/model/library'
import { getNextPosition, insertAtIndex } from '@tonekiln/rig/presets/preset-order'
import { UserError } from '@tonekiln/rig/user-error'
import { listBankContents } from './preset-queries'
import { getRecord, updateRecords } from './records'

export function addBank(name: string): Promise<Bank> {
  return updateRecords((batch) => {
    const banks = listBanks()
    // With no bank stored, the first one listed is a placeholder, which must not disappear.
    if (!getRecord('bank', banks[0].id)) batch.put('bank', banks[0])
    const position = getNextPosition(banks)
    const bank = { id: createId(), name: parseName(name), position, updatedAt: 0 }
    batch.put('bank', bank)
    return bank
  })
}

export function renameBank(bankId: string, name: string): Promise<void> {
  return updateRecords((batch) =>
    batch.put('bank', { ...getListedBank(bankId).bank, name: parseName(name) })
  )
}

/** `index` counts the banks without the moved one. */
export function moveBank(bankId: string, index: number): Promise<void> {
  return updateRecords((batch) => {
    const moved = getListedBank(bankId).bank
    for (const bank of insertAtIndex(listBanks(), moved, index)) batch.put('bank', bank)
  })
}

/** Deletes no preset: they move to the end of the first remaining bank. */
export function deleteBank(bankId: string): Promise<void> {
  return updateRecords((batch) => {
    const destination = listBankContents().find(({ bank }) => bank.id !== bankId)
    if (!destination) throw new UserError('Keep at least one bank.')
    const firstPosition = getNextPosition(destination.presets)
    getListedBank(bankId).presets.forEach((preset, index) => {
      batch.put('preset', {
        ...preset,
        bankId: destination.bank.id,
        position: firstPosition + index,
      })
    })
    batch.remove('bank', bankId)
  })
}

function listBanks(): Bank[] {
  return listBankContents().map(({ bank }) => bank)
}

function getListedBank(bankId: string) {
  const contents = listBankContents().find(({ bank }) => bank.id === bankId)
  if (!contents) throw new UserError('This bank no longer exists.')
  return contents
}
