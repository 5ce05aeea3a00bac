import { createByteSource } from '@tonekiln/rig/archive/byte-source'
import { addScene } from '@tonekiln/rig/edits/scene-edits'
import { loadFileIntoPreset } from '@tonekiln/rig/library/load-file-edit'
import { createPreset, DEFAULT_BANK_ID } from '@tonekiln/rig/model/defaults'
import { listBlocks, listContentHashes } from '@tonekiln/rig/model/preset-queries'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { beforeEach, expect, test } from 'vitest'
import { listMediaHashes } from '@/db/media'
import { importLibraryFile } from '@/stores/library'
import { exportPreset, importPreset } from '@/stores/preset-files'
import { addPreset } from '@/stores/presets'
import { listRecords } from '@/stores/records'
import {
  CAPTURE,
  generateImpulseResponse,
  IMPULSE_RESPONSE,
  startTestLibrary,
} from '../support/library-fixtures'

let original
let archive

/** Exports a preset with a capture and an IR, then switches to a fresh install. */
beforeEach(async () => {
  const { exportedFiles } = await startTestLibrary()
  const { file: capture } = await importLibraryFile({ name: 'Plexi', bytes: CAPTURE })
  const { file: cab } = await importLibraryFile({ name: 'Greenback', bytes: IMPULSE_RESPONSE })
  const template = [capture, cab].reduce(loadFileIntoPreset, createPreset({ name: 'Lead' }))
  original = await addPreset(addScene(template), DEFAULT_BANK_ID)
  await exportPreset(original.id)
  archive = exportedFiles[0].bytes
  await startTestLibrary()
})

const importBytes = (bytes) => importPreset(createByteSource(bytes), DEFAULT_BANK_ID)
const listNames = (kind) => listRecords(kind).map(({ name }) => name)
const listParameters = (preset) => listBlocks(preset).map(({ params }) => params)
const readManifestText = () => strFromU8(unzipSync(archive)['preset.json'])
const replaceEntry = (name, bytes) => zipSync({ ...unzipSync(archive), [name]: bytes })
const editManifest = (text, replacement) =>
  replaceEntry('preset.json', strToU8(readManifestText().replace(text, replacement)))

test('another install gets the same blocks and scenes', async () => {
  const imported = await importBytes(archive)
  expect(listParameters(imported)).toEqual(listParameters(original))
  expect(imported.scenes).toEqual(original.scenes)
})

test('another install gets the files', async () => {
  await importBytes(archive)
  expect(listNames('modelFile')).toEqual(['Plexi', 'Greenback'])
  expect(await listMediaHashes()).toEqual(listContentHashes(original).sort())
})

test('a second import adds a copy of the preset and no files', async () => {
  await importBytes(archive)
  await importBytes(archive)
  expect(listNames('preset')).toEqual(['Default', 'Lead', 'Lead 2'])
  expect(listNames('modelFile')).toHaveLength(2)
})

test('a bare preset.json saved by a Windows editor imports', async () => {
  const text = `\ufeff${readManifestText().replaceAll('\n', '\r\n')}`
  expect(listParameters(await importBytes(strToU8(text)))).toEqual(listParameters(original))
})

test('an export names the files that this install lacks', async () => {
  const { id } = await importBytes(strToU8(readManifestText()))
  expect(await exportPreset(id)).toEqual({ missingNames: ['Plexi', 'Greenback'] })
})

test.each([
  ['a truncated archive', () => archive.subarray(0, 900), 'damaged'],
  ['a capture', () => CAPTURE, 'not a Tonekiln preset'],
  ['a newer version', () => editManifest('"version": 1', '"version": 2'), 'newer Tonekiln'],
  ['an unknown block', () => editManifest('"cab"', '"theremin"'), 'block type'],
  [
    'a changed IR',
    () => replaceEntry(`media/${listContentHashes(original)[1]}`, generateImpulseResponse(0.1)),
    '"Greenback" has been changed',
  ],
])('%s is refused and changes nothing', async (_, createBytes, expectedMessage) => {
  await expect(importBytes(createBytes())).rejects.toThrow(expectedMessage)
  expect(listNames('preset')).toEqual(['Default'])
  expect([...listNames('modelFile'), ...(await listMediaHashes())]).toEqual([])
})
