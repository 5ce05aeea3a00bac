import { expect, test } from 'vitest'
import { splitPath } from '../../src/edits/chain-edits'
import { loadFileIntoPreset } from '../../src/library/load-file-edit'
import { createId } from '../../src/model/fields'
import { appendBlock, createChain, describePath } from '../support/chains'

const CAPTURE = { id: createId(), contentHash: 'a'.repeat(64), name: 'Plexi', kind: 'amp_a1' }
const IR = { ...CAPTURE, kind: 'ir' }

test.each([
  ['drive amp reverb', createChain('drive', 'reverb'), CAPTURE],
  ['delay amp cab', createChain('delay', 'cab'), CAPTURE],
  ['amp cab split delay@1 mixer', splitPath(createChain('cab', 'delay'), 'A', 1, 2), CAPTURE],
  ['amp split cab@1 mixer', splitPath(createChain('cab'), 'A', 0, 1), CAPTURE],
  ['reverb amp cab', createChain('reverb', 'amp'), IR],
  ['amp delay amp cab', createChain('amp', 'delay', 'amp'), IR],
  ['split amp@1 mixer cab', splitPath(createChain('amp'), 'A', 0, 1), IR],
])('loading a file that needs a new block gives: %s', (expectedOrder, preset, file) => {
  expect(describePath(loadFileIntoPreset(preset, file)).join(' ')).toBe(expectedOrder)
})

test("a new cab goes on its amp's path", () => {
  const preset = appendBlock(createChain('de-esser'), 'amp', 'B')
  expect(describePath(loadFileIntoPreset(preset, IR), 'B')).toEqual(['amp', 'cab'])
})
