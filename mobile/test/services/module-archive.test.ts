import { createByteSource } from '@tonekiln/rig/archive/byte-source'
import { MAX_PLUGIN_ARCHIVE_FILES, MEGABYTE } from '@tonekiln/rig/limits'
import { hostedPluginSchema } from '@tonekiln/rig/model/hosted-plugin'
import { UserError } from '@tonekiln/rig/user-error'
import fc from 'fast-check'
import { strToU8, zipSync } from 'fflate'
import { describe, expect, test } from 'vitest'
import { expectSuccessOrError, generateMutations } from '../../../rig/test/support/json-mutations'
import { readModuleArchive } from '@/services/plugins/web/module-archive'

const DESCRIPTOR = { identifier: 'test.fuzz', name: 'Fuzz', vendor: 'Test', isInstrument: false }
const DIRECTORY_URL = 'https://app.example/plugin-files/archive/'

function createArchive({ descriptor = JSON.stringify(DESCRIPTOR), otherNames = [] } = {}) {
  return zipSync({
    'fuzz/descriptor.json': strToU8(descriptor),
    'fuzz/index.js': strToU8('export default class {}'),
    ...Object.fromEntries(otherNames.map((name) => [name, [new Uint8Array(), { level: 0 }]])),
  })
}

/** Also checks what storing the archive and choosing its modules rely on. */
async function unpackArchive(bytes) {
  const { modules, files } = await readModuleArchive(createByteSource(bytes))
  for (const module of modules) hostedPluginSchema.parse({ ...module, controls: [] })
  for (const { name, readBytes } of files) {
    expect(new URL(DIRECTORY_URL + name.replaceAll('%', '%25')).href).toContain(DIRECTORY_URL)
    await readBytes()
  }
  return modules
}

describe('is unpacked into its own directory, or refused with a reason', () => {
  const archive = createArchive()
  const pathPart = fc.constantFrom('.', '..', '/', '\\', '\t', '\n', '%2e', 'a')

  test.each([
    [
      'with any bytes changed',
      fc.array(fc.tuple(fc.nat(archive.length - 1), fc.nat(255))).map((changes) => {
        const bytes = archive.slice()
        for (const [offset, value] of changes) bytes[offset] = value
        return bytes
      }),
    ],
    ['cut at any length', fc.nat(archive.length).map((length) => archive.slice(0, length))],
    [
      'with any descriptor',
      generateMutations(DESCRIPTOR).map((value) =>
        createArchive({ descriptor: JSON.stringify(value) })
      ),
    ],
    [
      'with any file name',
      fc
        .string({ unit: pathPart, minLength: 1 })
        .map((name) => createArchive({ otherNames: [name] })),
    ],
  ])('an archive %s', (_, archives) =>
    fc.assert(
      fc.asyncProperty(archives, (bytes) => expectSuccessOrError(unpackArchive(bytes), UserError))
    )
  )
})

test('reads a descriptor with a byte order mark', async () => {
  const descriptor = `\ufeff${JSON.stringify(DESCRIPTOR)}`
  expect(await unpackArchive(createArchive({ descriptor }))).toEqual([
    { id: 'wam:test.fuzz', name: 'Fuzz', vendor: 'Test', path: 'fuzz/index.js' },
  ])
})

test('refuses a path that leaves its directory once a URL drops its tab', async () => {
  const archive = createArchive({ otherNames: ['.\t./other/index.js'] })
  await expect(unpackArchive(archive)).rejects.toThrow('unsafe path')
})

test('refuses a descriptor that is too large to parse quickly', async () => {
  const archive = createArchive({ descriptor: '['.repeat(MEGABYTE + 1) })
  await expect(unpackArchive(archive)).rejects.toThrow('Limit: 1 MB')
})

test('refuses more files than it can store quickly', async () => {
  const otherNames = Array.from({ length: MAX_PLUGIN_ARCHIVE_FILES }, (_, index) => `f${index}`)
  await expect(unpackArchive(createArchive({ otherNames }))).rejects.toThrow('Limit: 10,000 files')
})
