import { strToU8, zipSync } from 'fflate'
import { expect, test } from 'vitest'
import { createByteSource } from '../../src/archive/byte-source'
import { readDirectory } from '../../src/archive/zip-directory'

/** Packs an entry whose header holds `nameBytes` without the UTF-8 flag, and reads its name. */
async function readEntryName(nameBytes, extra = {}) {
  const placeholder = 'x'.repeat(nameBytes.length)
  const archive = Buffer.from(zipSync({ [placeholder]: [new Uint8Array(1), { extra }] }))
  archive.set(nameBytes, archive.lastIndexOf(placeholder))
  const [{ name }] = await readDirectory(createByteSource(archive))
  return name
}

test('a CP437 name from Windows Explorer keeps its letters', async () => {
  const nameBytes = Buffer.from('M\x81ller Cr\x8ame 8\xea.wav', 'latin1')
  expect(await readEntryName(nameBytes)).toBe('Müller Crème 8Ω.wav')
})

test('a UTF-8 name without its flag, as macOS writes it, keeps its letters', async () => {
  expect(await readEntryName(strToU8('4×12 Crème.wav'))).toBe('4×12 Crème.wav')
})

test('the Unicode Path field replaces a name in another code page', async () => {
  const cp866Name = Uint8Array.of(0x8a, 0xa0, 0xa1)
  const unicodePath = Uint8Array.of(1, 0, 0, 0, 0, ...strToU8('Каб'))
  expect(await readEntryName(cp866Name, { 0x7075: unicodePath })).toBe('Каб')
})
