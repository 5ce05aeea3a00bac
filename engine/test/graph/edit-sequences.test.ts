import { setBypassed } from '@tonekiln/rig/edits/block-edits'
import { addBlock, moveBlock, removeBlock, splitPath } from '@tonekiln/rig/edits/chain-edits'
import { createId } from '@tonekiln/rig/model/fields'
import { getPathLayout, isRoutingBlock, SECTIONS } from '@tonekiln/rig/model/path-layout'
import type { Preset } from '@tonekiln/rig/model/preset'
import { getPath, listBlocks } from '@tonekiln/rig/model/preset-queries'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  CLICK_LIMIT_DECIBELS,
  measureClickDecibels,
  measureErrorToSignalDecibels,
} from '../support/measurements'
import { createChainPreset, createTestBlock } from '../support/presets'
import { createEcho, PRO, renderChanges } from '../support/rig-scenarios'
import { createNoise, createSilence, sliceSeconds } from '../support/signals'
import { createTestEngine } from '../support/test-engine'

const LINEAR_BLOCKS = [
  () => createTestBlock('volume', { level: -4 }),
  () => createTestBlock('eq', { band3Gain: 5 }),
  () => createTestBlock('drive', {}, { bypassed: true }),
  () => createEcho({ time: 15, mix: 20 }),
]

const editArbitrary = fc.record({
  kind: fc.constantFrom('add', 'add', 'move', 'remove', 'bypass', 'split', 'switch'),
  path: fc.constantFrom('A', 'B'),
  section: fc.constantFrom(...SECTIONS),
  index: fc.nat(2),
  choice: fc.nat(100),
})
const sequenceArbitrary = fc.record({
  edits: fc.array(editArbitrary, { minLength: 6, maxLength: 16 }),
  intervalFrames: fc.constantFrom(0, 130, 333, 1500),
})

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never

describe('any sequence of edits', () => {
  it('makes no click', () =>
    checkSequences(async ({ output }) => {
      expect(measureClickDecibels(output)).toBeLessThan(CLICK_LIMIT_DECIBELS)
    }))

  it('ends with the sound of the final preset loaded afresh', () =>
    checkSequences(async ({ engine, preset }) => {
      const noise = createNoise({ seconds: 0.3 })
      const [actual] = await engine.render(noise)
      const [expected] = await (await createTestEngine(preset)).render(noise)
      expect(
        measureErrorToSignalDecibels(sliceSeconds(actual, 0.25), sliceSeconds(expected, 0.25))
      ).toBeLessThan(-90)
    }))

  it('gives back all the memory that the final preset does not use', () =>
    checkSequences(async ({ engine, preset }) => {
      await engine.render(createSilence())
      const reference = await createTestEngine(preset)
      expect(await engine.getArenaBytesInUse()).toBe(await reference.getArenaBytesInUse())
    }))
})

function checkSequences(
  check: (result: Awaited<ReturnType<typeof playSequence>>) => Promise<void>
) {
  const property = fc.asyncProperty(sequenceArbitrary, async (sequence) =>
    check(await playSequence(sequence))
  )
  return fc.assert(property, { numRuns: 20 })
}

async function playSequence({ edits, intervalFrames }: Generated<typeof sequenceArbitrary>) {
  const initial = createChainPreset(LINEAR_BLOCKS.map((createBlock) => createBlock()))
  let preset = initial
  const versions = edits.map((edit) => (preset = applyEdit(preset, edit)))
  return { preset, ...(await renderChanges(initial, versions, { intervalFrames })) }
}

function applyEdit(
  preset: Preset,
  { kind, path, section, index, choice }: Generated<typeof editArbitrary>
): Preset {
  const { fork } = getPathLayout(getPath(preset, path))
  const location = { path, section: fork ? section : 'before', index } as const
  const blocks = listBlocks(preset)
  const block = blocks[choice % blocks.length]
  if (kind === 'switch') return { ...preset, id: createId() }
  if (kind === 'split')
    return fork ? removeBlock(preset, fork.split.id) : splitPath(preset, path, index, index + 2)
  if (kind === 'add' || !block)
    return addBlock(preset, LINEAR_BLOCKS[choice % LINEAR_BLOCKS.length](), location, PRO)
  if (kind === 'bypass')
    return setBypassed(preset, block.id, block.type === 'drive' || !block.bypassed)
  if (kind === 'move' && !isRoutingBlock(block)) return moveBlock(preset, block.id, location)
  return removeBlock(preset, block.id)
}
