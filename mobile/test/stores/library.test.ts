import { MAX_BATCH_FILES } from '@tonekiln/rig/archive/file-batches'
import { loadFileIntoPreset } from '@tonekiln/rig/library/load-file-edit'
import { MAX_IMPULSE_RESPONSE_BYTES } from '@tonekiln/rig/limits'
import { createPreset, DEFAULT_BANK_ID } from '@tonekiln/rig/model/defaults'
import { listBlocks } from '@tonekiln/rig/model/preset-queries'
import { strToU8, zipSync } from 'fflate'
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest'
import { getMediaPath, listMediaHashes, readMedia } from '@/db/media'
import { applyEdit } from '@/stores/editor'
import { deleteLibraryFile, importLibraryFile, renameLibraryFile } from '@/stores/library'
import { cancelImport, importFiles, useImportStore } from '@/stores/library-import'
import { addPreset } from '@/stores/presets'
import { listRecords } from '@/stores/records'
import {
  CAPTURE,
  generateImpulseResponse,
  IMPULSE_RESPONSE,
  startTestLibrary,
} from '../support/library-fixtures'
import { createPickedFile } from '../support/test-storage'

let storage
beforeEach(async () => {
  storage = await startTestLibrary()
})

const importNamedFiles = (bytesByName) =>
  importFiles(Object.entries(bytesByName).map(([name, bytes]) => createPickedFile(name, bytes)))
const getResults = () => useImportStore.getState().results
const listFileNames = () => listRecords('modelFile').map(({ name }) => name)

async function expectEmptyLibrary() {
  expect(listFileNames()).toEqual([])
  expect(await listMediaHashes()).toEqual([])
}

describe('import', () => {
  test('stores a capture with its maker, gear and exact bytes', async () => {
    await importNamedFiles({ 'Größe 1.5.NAM': CAPTURE })
    await storage.restart()
    const [file] = listRecords('modelFile')
    expect(file).toMatchObject({ name: 'Größe 1.5', maker: 'Ada', gear: 'Kiln Fifty' })
    expect(Buffer.compare(await readMedia(file.contentHash), CAPTURE)).toBe(0)
  })

  test('takes the kind from the content, not the name', async () => {
    const files = await importNamedFiles({ 'a.wav': CAPTURE, 'b.nam': IMPULSE_RESPONSE })
    expect(files.map(({ kind }) => kind)).toEqual(['amp_a1', 'ir'])
  })

  test('accepts a capture that starts with a byte order mark and a blank line', async () => {
    await importNamedFiles({ 'amp.nam': Buffer.concat([Buffer.from('\ufeff\r\n'), CAPTURE]) })
    expect(listFileNames()).toEqual(['amp'])
  })

  test.each([
    ['an empty file', new Uint8Array(), /empty/],
    ['a web page', strToU8('\n<!DOCTYPE html><html></html>'), /web page/],
    ['a FLAC file', strToU8('fLaC\0\0\0"'), /not a WAV/],
    ['a truncated capture', CAPTURE.subarray(0, 500), /incomplete|cut|damaged/],
    ['a truncated IR', IMPULSE_RESPONSE.subarray(0, 500), /incomplete/],
    ['a truncated pack', zipSync({ 'a.nam': CAPTURE }).subarray(0, 500), /incomplete/],
    ['a pack of documents', zipSync({ 'Manual.pdf': strToU8('%PDF') }), /no captures or IRs/],
  ])('refuses %s with the reason', async (_, bytes, expectedMessage) => {
    await importNamedFiles({ 'file.nam': bytes })
    expect(getResults()).toMatchObject([
      { outcome: 'refused', message: expect.stringMatching(expectedMessage) },
    ])
    await expectEmptyLibrary()
  })

  test('refuses an oversized file without reading it whole', async () => {
    const read = vi.fn(async (_offset, length) => new Uint8Array(length))
    await importFiles([{ name: 'film.wav', size: MAX_IMPULSE_RESPONSE_BYTES + 1, read }])
    expect(getResults()[0].message).toContain('100 MB for an IR')
    expect(read.mock.calls).toEqual([[0, 2]])
  })

  test('gives a notice for an IR longer than two seconds', async () => {
    await importNamedFiles({ 'hall.wav': generateImpulseResponse(2.5) })
    expect(getResults()).toMatchObject([
      { outcome: 'added', message: 'This IR is 2.5 s long and was trimmed to 2 s.' },
    ])
  })

  test('finds a duplicate by content, under the name that it has now', async () => {
    const [{ contentHash }] = await importNamedFiles({ 'first.nam': CAPTURE })
    await renameLibraryFile(contentHash, 'Plexi')
    await importNamedFiles({ 'second.nam': CAPTURE })
    expect(getResults()[0].message).toBe('Already in your library as "Plexi".')
    expect(listFileNames()).toEqual(['Plexi'])
  })

  test('adds one file for two copies in one selection', async () => {
    await importNamedFiles({ 'first.wav': IMPULSE_RESPONSE, 'second.wav': IMPULSE_RESPONSE })
    expect(listFileNames()).toEqual(['first'])
  })

  test('of a duplicate restores its missing media', async () => {
    const [{ contentHash }] = await importNamedFiles({ 'amp.nam': CAPTURE })
    await storage.services.files.remove(getMediaPath(contentHash))
    await importNamedFiles({ 'amp.nam': CAPTURE })
    expect(await listMediaHashes()).toEqual([contentHash])
  })

  test('of a pack skips unrelated entries and continues past a bad file', async () => {
    const textBytes = strToU8('text')
    const pack = zipSync({
      Pack: {
        'bad.nam': textBytes,
        'Amp.nam': CAPTURE,
        '.DS_Store': textBytes,
        'README.txt': textBytes,
      },
      __MACOSX: { Pack: { '._Amp.nam': textBytes } },
      'Pack\\IRs\\Café.WAV': IMPULSE_RESPONSE,
    })
    await importNamedFiles({ 'pack.zip': pack })
    expect(getResults().map(({ fileName, outcome }) => [fileName, outcome])).toEqual([
      ['bad.nam', 'refused'],
      ['Amp.nam', 'added'],
      ['Café.WAV', 'added'],
    ])
  })

  test('stops after the current batch when cancelled', async () => {
    onTestFinished(
      useImportStore.subscribe(({ progress, isCancelled }, previous) => {
        const hasBatchStarted = progress && previous.progress
        if (hasBatchStarted && !isCancelled) cancelImport()
      })
    )
    const firstBatch = Array(MAX_BATCH_FILES).fill(createPickedFile('cab', IMPULSE_RESPONSE))
    await importFiles([...firstBatch, createPickedFile('amp', CAPTURE)])
    expect(listFileNames()).toEqual(['cab'])
  })

  test('of a download records its source and remote id', async () => {
    const { file } = await importLibraryFile({ name: 'Plexi', bytes: CAPTURE, remoteId: 'tone-7' })
    expect(file).toMatchObject({ source: 'online', remoteId: 'tone-7' })
  })

  test('leaves no media when its row cannot be written', async () => {
    storage.connection.pragma('query_only = ON')
    await importNamedFiles({ 'amp.nam': CAPTURE })
    expect(getResults()[0].message).toContain("Couldn't save")
    await expectEmptyLibrary()
  })
})

describe('delete', () => {
  test('removes the record and its media', async () => {
    const [{ contentHash }] = await importNamedFiles({ 'amp.nam': CAPTURE })
    await deleteLibraryFile(contentHash)
    await expectEmptyLibrary()
  })

  test('is refused with the presets whose saved or unsaved chains use the file', async () => {
    const [file] = await importNamedFiles({ 'amp.nam': CAPTURE })
    await addPreset(loadFileIntoPreset(createPreset({ name: 'Lead' }), file), DEFAULT_BANK_ID)
    await addPreset(createPreset({ name: 'Unrelated' }), DEFAULT_BANK_ID)
    applyEdit('Load file', (preset) => loadFileIntoPreset(preset, file))
    await expect(deleteLibraryFile(file.contentHash)).rejects.toThrow(/used by: Default, Lead$/)
    expect(listFileNames()).toEqual(['amp'])
  })
})

test('a capture that is loaded after an IR goes before the cab', async () => {
  const files = await importNamedFiles({ cab: IMPULSE_RESPONSE, amp: CAPTURE })
  const preset = files.reduce(loadFileIntoPreset, createPreset())
  expect(listBlocks(preset).map(({ file }) => file.name)).toEqual(['amp', 'cab'])
})
