import fc from 'fast-check'
import { strFromU8, strToU8, unzipSync } from 'fflate'
import { test } from 'vitest'
import { createByteSource } from '../src/archive/byte-source'
import { BackupReader } from '../src/backup/backup-reader'
import { MANIFEST_ENTRY } from '../src/backup/manifest'
import { createPreset } from '../src/model/defaults'
import { UserError } from '../src/user-error'
import { computeSha256, createArchive, editArchive } from './support/backup-fixtures'
import { expectSuccessOrError, generateMutations } from './support/json-mutations'

test('a backup with any manifest field replaced is read, or refused with a reason', async () => {
  const archive = await createArchive({ preset: [createPreset()] }, [strToU8('media')])
  const manifest = JSON.parse(strFromU8(unzipSync(archive)[MANIFEST_ENTRY]))
  const property = fc.asyncProperty(generateMutations(manifest), (mutatedManifest) => {
    const mutatedArchive = editArchive(archive, (entries) => {
      entries[MANIFEST_ENTRY] = strToU8(JSON.stringify(mutatedManifest))
    })
    return expectSuccessOrError(readPresets(mutatedArchive), UserError)
  })
  await fc.assert(property, { numRuns: 200 })
})

async function readPresets(archive) {
  const reader = await BackupReader.open(createByteSource(archive), computeSha256)
  await reader.verifyChecksums()
  return reader.readRecords('preset')
}
