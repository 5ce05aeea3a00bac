import { expect, test } from 'vitest'
import { createBlock, createPreset } from '../../src/model/defaults'
import { createId } from '../../src/model/fields'
import { createStarterPreset } from '../../src/presets/starters/starter'
import { STARTER_GROUPS } from '../../src/presets/starters/starter-groups'
import { applyMatchedTone } from '../../src/tone/apply-match'
import {
  createSerialPreset,
  listActiveBlocks,
  listInstrumentBlocks,
} from '../../src/tone/instrument-chain'

const FILE = { modelFileId: createId(), contentHash: '0'.repeat(64), name: 'Capture' }
const TONE = { file: FILE, inputDb: 6, outputDb: -9, cabinet: { voicing: 2 }, equalizers: [[]] }

const describeChain = (preset) =>
  listInstrumentBlocks(preset)
    .map(({ type, bypassed }) => (bypassed ? `(${type})` : type))
    .join(' ')
const createChain = (...types) => createSerialPreset(types.map((type) => createBlock(type)))

test('an empty preset gets an amp, a cabinet and an EQ', () => {
  expect(describeChain(applyMatchedTone(createPreset(), TONE))).toBe('amp cab eq')
})

test('a drive is turned off, and the gate and reverb stay', () => {
  const preset = createChain('gate', 'drive', 'amp', 'cab', 'reverb')
  expect(describeChain(applyMatchedTone(preset, TONE))).toBe('gate (drive) amp cab eq reverb')
})

test('a match without a cabinet turns the cabinet off', () => {
  const tone = { ...TONE, cabinet: undefined }
  expect(describeChain(applyMatchedTone(createChain('amp', 'cab'), tone))).toBe('amp eq (cab)')
})

test('a match with two EQs reuses one and adds one', () => {
  const tone = { ...TONE, equalizers: [[], []] }
  expect(describeChain(applyMatchedTone(createChain('amp', 'eq'), tone))).toBe('amp cab eq eq')
})

test('an impulse response is loaded into the cabinet', () => {
  const file = { ...FILE, name: 'Cabinet' }
  const matched = applyMatchedTone(createChain('amp', 'cab'), { ...TONE, cabinet: { file } })
  expect(listActiveBlocks(matched, ['cab'])).toMatchObject([{ file, params: { voicing: 0 } }])
})

test('a second match reuses the blocks of the first', () => {
  const matched = applyMatchedTone(createPreset(), TONE)
  expect(applyMatchedTone(matched, TONE)).toEqual(matched)
})

test.each(STARTER_GROUPS.flatMap(({ starters }) => starters))(
  'only the match shapes the tone of $name',
  (starter) => {
    const matched = applyMatchedTone(createStarterPreset(starter), TONE)
    const blocks = listActiveBlocks(matched, ['amp', 'cab', 'eq', 'drive', 'compressor', 'split'])
    expect(blocks).toMatchObject([
      { file: FILE, params: { voicing: 0, input: 6, level: -9, bass: 0 } },
      { type: 'cab' },
      { type: 'eq' },
    ])
  }
)
