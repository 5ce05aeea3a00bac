import fc from 'fast-check'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { describe, expect, test } from 'vitest'
import { createByteSource } from '../src/archive/byte-source'
import { BackupReader } from '../src/backup/backup-reader'
import { writeBackup } from '../src/backup/backup-writer'
import { BACKUP_ITEMS, listItemKinds } from '../src/backup/items'
import { mapRecordKinds } from '../src/backup/manifest'
import { MAX_BACKUP_BYTES } from '../src/limits'
import { createPreset } from '../src/model/defaults'
import { RECORD_KINDS } from '../src/model/records'
import { UserError } from '../src/user-error'
import {
  computeSha256,
  createArchive,
  createFileRecord,
  createInvalidArchives,
  editArchive,
} from './support/backup-fixtures'

const preset = createPreset({ name: 'Léad "Ω" 🎸' })

async function openVerified(archive) {
  const reader = await BackupReader.open(createByteSource(archive), computeSha256)
  await reader.verifyChecksums()
  return reader
}

describe('a backup archive', () => {
  test('returns its records unchanged', async () => {
    const reader = await openVerified(await createArchive({ preset: [preset] }))
    expect(await reader.readRecords('preset')).toEqual([preset])
  })

  test('returns media that contains zip signatures unchanged', async () => {
    const media = strToU8('PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06'.repeat(50))
    const reader = await openVerified(await createArchive({}, [media]))
    const { contentHash } = await createFileRecord(media)
    expect(await reader.findMedia(contentHash)?.readBytes()).toEqual(media)
  })

  test('counts its records by kind', async () => {
    const { manifest } = await openVerified(
      await createArchive({ preset: [preset] }, [strToU8('a'), strToU8('b')])
    )
    expect(manifest.itemCounts).toMatchObject({ preset: 1, modelFile: 2, loop: 0 })
  })

  test('keeps a record whose media the device lacks', async () => {
    const file = await createFileRecord(strToU8('absent'))
    const reader = await openVerified(await createArchive({ modelFile: [file] }))
    expect(await reader.readRecords('modelFile')).toEqual([file])
  })

  test('still opens after being unpacked and zipped again as a directory', async () => {
    const entries = unzipSync(await createArchive({ preset: [preset] }))
    const repacked = zipSync({ __MACOSX: { '._manifest.json': strToU8('x') }, backup: entries })
    expect(await (await openVerified(repacked)).readRecords('preset')).toEqual([preset])
  })

  test('with any one byte changed is refused or reads the same', async () => {
    const archive = await createArchive({ preset: [preset] }, [strToU8('media')])
    const readContents = async (bytes) => {
      const reader = await openVerified(bytes)
      return [reader.manifest, await reader.readRecords('preset')]
    }
    const expected = await readContents(archive)
    const offsets = fc.nat(archive.length - 1)
    await fc.assert(
      fc.asyncProperty(offsets, fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
        const result = await readContents(archive.with(offset, archive[offset] ^ mask)).catch(
          (error) => error
        )
        if (!(result instanceof UserError)) expect(result).toEqual(expected)
      })
    )
  })

  test('refuses media that is listed under the hash of other content', async () => {
    const [original, replacement] = [strToU8('original'), strToU8('replacement')]
    const { contentHash } = await createFileRecord(original)
    const { contentHash: checksum } = await createFileRecord(replacement)
    const archive = editArchive(await createArchive({}, [original]), (entries) => {
      const manifest = JSON.parse(strFromU8(entries['manifest.json']))
      manifest.checksums[`media/${contentHash}`] = checksum
      entries['manifest.json'] = strToU8(JSON.stringify(manifest))
      entries[`media/${contentHash}`] = replacement
    })
    const reader = await openVerified(archive)
    expect(() => reader.findMedia(contentHash)).toThrow('damaged')
  })

  test('refuses a record that breaks a rule', async () => {
    const reader = await openVerified(
      await createArchive({ preset: [{ ...preset, activeScene: 5 }] })
    )
    await expect(reader.readRecords('preset')).rejects.toThrow('There is no scene 5')
  })

  test('is refused before packing when the contents exceed the limit', async () => {
    const file = await createFileRecord(strToU8('large'))
    const contents = {
      records: mapRecordKinds((kind) => (kind === 'modelFile' ? [file] : [])),
      openMedia: async () => ({ size: MAX_BACKUP_BYTES, read: () => expect.unreachable() }),
      computeSha256,
    }
    await expect(writeBackup(contents)).rejects.toThrow('Limit: 1024 MB')
  })
})

test.each(await createInvalidArchives())(
  'an archive with %s is refused',
  async (_, archive, reason) => {
    await expect(openVerified(archive)).rejects.toThrow(reason)
  }
)

test('the checklist covers every kind of record', () => {
  expect(listItemKinds(BACKUP_ITEMS)).toEqual(RECORD_KINDS)
})
