import { expect, test } from 'vitest'
import { detectFileKind } from '../src/file-kind'

const UTF16_CAPTURE = Buffer.from('\uFEFF{"version":"0.5.4"}', 'utf16le')

test.each([
  ['little', UTF16_CAPTURE],
  ['big', Buffer.from(UTF16_CAPTURE).swap16()],
])('a capture in %s-endian UTF-16 is refused for its encoding', (_, bytes) => {
  expect(() => detectFileKind(bytes)).toThrow('UTF-16')
})
