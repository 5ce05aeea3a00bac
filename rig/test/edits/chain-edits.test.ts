import { describe, expect, test } from 'vitest'
import { setBypassed } from '../../src/edits/block-edits'
import {
  addBlock,
  duplicateBlock,
  moveBlock,
  removeBlock,
  splitPath,
} from '../../src/edits/chain-edits'
import { addScene } from '../../src/edits/scene-edits'
import { createBlock, createPreset } from '../../src/model/defaults'
import { ProRequiredError } from '../../src/pro'
import { appendBlock, createChain, describePath, FREE, getBlockId } from '../support/chains'

describe('addBlock', () => {
  test('refuses a fifth amp, counting both paths', () => {
    const preset = createChain('amp', 'amp', 'amp', 'amp')
    expect(() => appendBlock(preset, 'amp', 'B')).toThrow('Limit: 4 amp models')
  })

  test('refuses a 33rd block', () => {
    const preset = createChain(...Array(32).fill('volume'))
    expect(() => appendBlock(preset, 'volume')).toThrow('Limit: 32 blocks')
  })

  test('refuses a Pro block without Pro', () => {
    const location = { path: 'A', section: 'before', index: 0 }
    expect(() => addBlock(createPreset(), createBlock('fx-loop'), location, FREE)).toThrow(
      ProRequiredError
    )
  })

  test('turns path B on with its first block', () => {
    expect(appendBlock(createPreset(), 'amp', 'B').paths[1].input.source).toBe('instrument')
  })
})

describe('duplicateBlock', () => {
  test('refuses a fifth amp', () => {
    const preset = createChain('amp', 'amp', 'amp', 'amp')
    expect(() => duplicateBlock(preset, getBlockId(preset, 0), FREE)).toThrow('Limit: 4 amp models')
  })

  test('copies the scene overrides', () => {
    const preset = addScene(createChain('amp'))
    const blockId = getBlockId(preset, 0)
    const edited = duplicateBlock(setBypassed(preset, blockId, true), blockId, FREE)
    expect(edited.scenes[1].overrides[getBlockId(edited, 1)].bypassed).toBe(true)
  })
})

describe('splitPath', () => {
  test('keeps blocks before and after the lanes', () => {
    const preset = splitPath(createChain('volume', 'amp', 'volume'), 'A', 1, 2)
    expect(describePath(preset)).toEqual(['volume', 'split', 'amp@1', 'mixer', 'volume'])
  })

  test('refuses a second split', () => {
    const preset = splitPath(createPreset(), 'A', 0)
    expect(() => splitPath(preset, 'A', 0)).toThrow('Path A is already split.')
  })
})

describe('moveBlock', () => {
  test('moves a block into a lane', () => {
    const preset = splitPath(createChain('volume', 'amp'), 'A', 1, 2)
    const edited = moveBlock(preset, getBlockId(preset, 0), {
      path: 'A',
      section: 'lane2',
      index: 0,
    })
    expect(describePath(edited)).toEqual(['split', 'amp@1', 'volume@2', 'mixer'])
  })

  test('keeps the mappings of a block that moves to the other path', () => {
    const preset = createChain('volume')
    const edited = moveBlock(preset, getBlockId(preset, 0), {
      path: 'B',
      section: 'before',
      index: 0,
    })
    expect(describePath(edited, 'B')).toEqual(['volume'])
    expect(edited.mappings).toEqual(preset.mappings)
  })
})

describe('removeBlock', () => {
  test('removes the mappings and scene overrides of the block', () => {
    const preset = addScene(createChain('volume'))
    const blockId = getBlockId(preset, 0)
    const edited = removeBlock(setBypassed(preset, blockId, true), blockId)
    expect(JSON.stringify(edited)).not.toContain(blockId)
  })

  test('keeps the lane blocks when the Split is removed', () => {
    const preset = splitPath(createChain('amp', 'volume'), 'A', 0, 1)
    expect(describePath(removeBlock(preset, getBlockId(preset, 0)))).toEqual(['amp', 'volume'])
  })

  test('turns path B off with its last block', () => {
    const preset = appendBlock(createPreset(), 'amp', 'B')
    expect(removeBlock(preset, preset.paths[1].blocks[0].id).paths[1].input.source).toBe('off')
  })
})
