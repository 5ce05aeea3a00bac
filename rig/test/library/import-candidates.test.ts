import { zipSync } from 'fflate'
import { describe, expect, test } from 'vitest'
import { createByteSource } from '../../src/archive/byte-source'
import { deriveLibraryName, listImportCandidates } from '../../src/library/import-candidates'

const MEDIA_ENTRY = `media/${'a'.repeat(64)}`

describe('a .zip pack', () => {
  test('tells equal file names apart by the directories in which they differ', async () => {
    const names = ['Pack/V30/48k/SM57.wav', 'Pack/Greenback/48k/SM57.wav', 'Pack/V30/48k/Room.wav']
    expect(await listLibraryNames(names)).toEqual(['V30 / SM57', 'Greenback / SM57', 'Room'])
  })

  test('keeps a capture to which a browser appended .txt', async () => {
    expect(await listLibraryNames(['Plexi.nam.txt', 'Notes.txt'])).toEqual(['Plexi'])
  })

  test("may hold another program's preset.json", async () => {
    expect(await listLibraryNames(['Plexi.nam', 'Extras/preset.json'])).toContain('Plexi')
  })

  test.each([
    ['This is a preset', 'preset.json'],
    ['This is a backup', 'manifest.json'],
  ])('that is an export zipped again is refused: %s', async (reason, manifestName) => {
    const names = [`Export/${manifestName}`, `Export/${MEDIA_ENTRY}`]
    await expect(listLibraryNames(names)).rejects.toThrow(reason)
  })
})

async function listLibraryNames(entryNames) {
  const zip = zipSync(Object.fromEntries(entryNames.map((name) => [name, Uint8Array.of(1)])))
  const candidates = await listImportCandidates('Pack.zip', createByteSource(zip))
  return candidates.map(({ fileName }) => deriveLibraryName(fileName))
}
