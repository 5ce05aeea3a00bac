import { strFromU8, unzipSync, zipSync } from 'fflate'
import { expect, test } from 'vitest'
import { collectChunks, createByteSource } from '../../src/archive/byte-source'
import { setBlockFile } from '../../src/edits/block-edits'
import { createId } from '../../src/model/fields'
import { openPresetFile, writePresetFile } from '../../src/presets/preset-file'
import { createChain, getBlockId } from '../support/chains'

const file = { modelFileId: createId(), contentHash: 'a'.repeat(64), name: 'Plexi' }
const chain = createChain('amp')
const preset = setBlockFile(chain, getBlockId(chain, 0), file)
const content = createByteSource(Uint8Array.of(1))
const entries = unzipSync(await collectChunks(writePresetFile(preset, [{ ...file, content }])))
const manifestText = strFromU8(entries['preset.json'])

test.each([
  ['inside a directory', (name) => `Lead/${name}`],
  ['with backslashes', (name) => name.replace('/', '\\')],
])('a preset file that was zipped again %s keeps its files', async (_, renameEntry) => {
  const renamed = Object.entries(entries).map(([name, bytes]) => [renameEntry(name), bytes])
  const source = createByteSource(zipSync(Object.fromEntries(renamed)))
  expect(await openPresetFile(source)).toMatchObject({ preset, files: [{ name: 'Plexi' }] })
})

test('a manifest in UTF-16 is refused for its encoding', async () => {
  const source = createByteSource(Buffer.from(`\uFEFF${manifestText}`, 'utf16le'))
  await expect(openPresetFile(source)).rejects.toThrow('UTF-16')
})
