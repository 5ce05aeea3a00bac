import { expect, test } from 'vitest'
import { filterLibraryFiles, sortLibraryFiles } from '../src/library/library-search'

const FILES = [
  { id: '1', name: 'Plexi gain 10', kind: 'amp_a1', architecture: 'A1 Standard', maker: 'José' },
  { id: '2', name: 'plexi gain 2', kind: 'amp_a2', architecture: 'A2', gear: 'Super Lead (1968)' },
  { id: '3', name: 'Écho room', kind: 'ir', architecture: 'Stereo IR' },
]

test.each([
  [{ query: 'GAIN plexi' }, ['1', '2']],
  [{ query: 'jose' }, ['1']],
  [{ query: '(1968' }, ['2']],
  [{ query: 'stereo' }, ['3']],
  [{ query: '.*' }, []],
  [{ fileKind: 'capture' }, ['1', '2']],
  [{ fileKind: 'impulse-response', query: 'plexi' }, []],
])('the filter %o finds %o', (filter, expectedIds) => {
  expect(filterLibraryFiles(FILES, filter).map(({ id }) => id)).toEqual(expectedIds)
})

test('files sort by name, ignoring case and accents, with numbers in order', () => {
  expect(sortLibraryFiles(FILES).map(({ id }) => id)).toEqual(['3', '2', '1'])
})
