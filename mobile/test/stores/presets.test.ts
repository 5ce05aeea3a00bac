import { createPreset, DEFAULT_BANK_ID, DEFAULT_PRESET_ID } from '@tonekiln/rig/model/defaults'
import { beforeEach, expect, test } from 'vitest'
import { addBank, deleteBank, moveBank } from '@/stores/banks'
import { listBankContents } from '@/stores/preset-queries'
import { addPreset, duplicatePreset, movePreset, renamePreset } from '@/stores/presets'
import { deleteRecord, getRecord } from '@/stores/records'
import { startTestStorage } from '../support/test-storage'

const listNames = () =>
  listBankContents().map(({ bank, presets }) => [bank.name, presets.map(({ name }) => name)])

let lead
beforeEach(async () => {
  await startTestStorage()
  lead = await addPreset(createPreset({ name: 'Lead' }), DEFAULT_BANK_ID)
})

test('a duplicate follows its original, under a free name', async () => {
  await duplicatePreset(DEFAULT_PRESET_ID)
  expect(listNames()).toEqual([['My Presets', ['Default', 'Default 2', 'Lead']]])
})

test('a reorder writes only the moved preset', async () => {
  await movePreset(lead.id, DEFAULT_BANK_ID, 0)
  expect(listNames()).toEqual([['My Presets', ['Lead', 'Default']]])
  expect(getRecord('preset', DEFAULT_PRESET_ID).updatedAt).toBe(0)
})

test('a preset moves to another bank', async () => {
  await movePreset(lead.id, (await addBank('Gig')).id)
  expect(listNames()).toEqual([
    ['My Presets', ['Default']],
    ['Gig', ['Lead']],
  ])
})

test('a bank moves before another', async () => {
  await moveBank((await addBank('Gig')).id, 0)
  expect(listBankContents().map(({ bank }) => bank.name)).toEqual(['Gig', 'My Presets'])
})

test('deleting a bank keeps its presets', async () => {
  await addBank('Gig')
  await deleteBank(DEFAULT_BANK_ID)
  expect(listNames()).toEqual([['Gig', ['Default', 'Lead']]])
})

test('the last bank cannot be deleted', async () => {
  await expect(deleteBank(DEFAULT_BANK_ID)).rejects.toThrow('Keep at least one bank.')
})

test('presets stay listed after sync deletes every bank', async () => {
  await deleteRecord('bank', DEFAULT_BANK_ID)
  expect(listNames()).toEqual([['My Presets', ['Default', 'Lead']]])
})

test('a blank name is refused', async () => {
  await expect(renamePreset(lead.id, '  ')).rejects.toThrow('Enter a name.')
})
