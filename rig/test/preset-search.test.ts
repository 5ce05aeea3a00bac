import { expect, test } from 'vitest'
import { loadFileIntoPreset } from '../src/library/load-file-edit'
import { createPreset } from '../src/model/defaults'
import { createPresetSearch, listBlockNames } from '../src/presets/preset-search'
import { createFileRecord } from './support/backup-fixtures'

const capture = { ...(await createFileRecord(Buffer.from('capture'), 'Plexi')), kind: 'amp_a1' }
const preset = loadFileIntoPreset(createPreset({ name: 'Lead' }), capture)
const renamedFiles = new Map([[capture.contentHash, { name: 'Brown' }]])

test('a search finds a preset by the current name of its capture', () => {
  expect(createPresetSearch(renamedFiles)([createPreset(), preset], 'brown')).toEqual([preset])
})

test('an amp is listed under the current name of its capture', () => {
  expect(listBlockNames(preset, renamedFiles)).toContain('Brown')
})

test('an amp whose capture is absent is listed under its stored name', () => {
  expect(listBlockNames(preset, new Map())).toContain('Plexi')
})
