import fc from 'fast-check'
import { strToU8, zipSync } from 'fflate'
import { expect, test } from 'vitest'
import { collectChunks, createByteSource } from '../../src/archive/byte-source'
import { listZipEntries } from '../../src/archive/zip-reader'
import { writeZip } from '../../src/archive/zip-writer'
import { MEGABYTE } from '../../src/limits'
import { UserError } from '../../src/user-error'

const CONTENT = strToU8('impulse impulse impulse impulse')
/** CONTENT, packed by Info-ZIP with `zip -fz`. */
const ZIP64_ARCHIVE = Buffer.from(
  'UEsDBC0AAAAIAM62KF7mJ11+//////////8FABQAYS53YXYBABAAHwAAAAAAAAANAAAAAAAAAMvMLSjNKU5VyMROAwBQSwECHgMtAAAACADOtihe5iddfg0AAAD/////BQAMAAAAAAABAAAApIEAAAAAYS53YXYBAAgAHwAAAAAAAABQSwYGLAAAAAAAAAAeAy0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAAPwAAAAAAAABEAAAAAAAAAFBLBgcAAAAAgwAAAAAAAAABAAAAUEsFBgAAAAABAAEAPwAAAP////8AAA==',
  'base64'
)
/** CONTENT, packed by Info-ZIP with a password. */
const ENCRYPTED_ARCHIVE = Buffer.from(
  'UEsDBBQACQAIAM62KF7mJ11+GQAAAB8AAAAFAAAAYS53YXamHWY2VBcH1gVtv5DAAOddSRsZ5GAc7wq6UEsHCOYnXX4ZAAAAHwAAAFBLAQIeAxQACQAIAM62KF7mJ11+GQAAAB8AAAAFAAAAAAAAAAEAAACkgQAAAABhLndhdlBLBQYAAAAAAQABADMAAABMAAAAAAA=',
  'base64'
)

async function unpackArchive(bytes) {
  const options = { subject: 'This archive', maxBytes: MEGABYTE }
  const entries = await listZipEntries(createByteSource(bytes), options)
  return Promise.all(entries.map((entry) => entry.readBytes()))
}

test.each([true, false])(
  'content with zip signatures survives a round trip when isCompressed is %s',
  async (isCompressed) => {
    const content = new Uint8Array(ENCRYPTED_ARCHIVE)
    const archive = await collectChunks(writeZip([{ name: 'a', chunks: [content], isCompressed }]))
    expect(await unpackArchive(archive)).toEqual([content])
  }
)

test('a ZIP64 archive is read', async () => {
  expect(await unpackArchive(ZIP64_ARCHIVE)).toEqual([CONTENT])
})

test.each([
  ['has a password', ENCRYPTED_ARCHIVE, 'password'],
  ['unpacks past the limit', zipSync({ a: new Uint8Array(2 * MEGABYTE) }), 'Limit: 1 MB'],
  ['has an escaping path', zipSync({ '../a': CONTENT }), 'unsafe path'],
])('an archive that %s is refused', async (_, archive, expectedMessage) => {
  await expect(unpackArchive(archive)).rejects.toThrow(expectedMessage)
})

test('a changed byte gives the original content or a refusal', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(ZIP64_ARCHIVE, zipSync({ a: CONTENT }, { level: 0 })),
      fc.nat(),
      fc.nat(255),
      async (archive, offset, value) => {
        const damaged = new Uint8Array(archive)
        damaged[offset % damaged.length] = value
        await unpackArchive(damaged).then(
          (contents) => contents.forEach((content) => expect(content).toEqual(CONTENT)),
          (error) => expect(error).toBeInstanceOf(UserError)
        )
      }
    ),
    { numRuns: 1000 }
  ))
