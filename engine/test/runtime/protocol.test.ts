import { expect, test } from 'vitest'

const PROTOCOL_EXPORTS = Object.values(
  import.meta.glob('../../protocol/*.ts', { eager: true })
).flatMap(Object.entries)

test.each(['Command', 'Event'])('every %s code is unique across the subsystems', (suffix) => {
  const codes = PROTOCOL_EXPORTS.filter(([name]) => name.endsWith(suffix))
    .flatMap(([, members]) => Object.values(members))
    .filter((code) => typeof code === 'number')
  expect(codes).not.toHaveLength(0)
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([])
})
