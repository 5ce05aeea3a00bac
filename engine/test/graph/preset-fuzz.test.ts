import { createByteSource } from '@tonekiln/rig/archive/byte-source'
import { createMapping } from '@tonekiln/rig/midi/mapping-edits'
import { openPresetFile } from '@tonekiln/rig/presets/preset-file'
import { UserError } from '@tonekiln/rig/user-error'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { generateMutations } from '../../../rig/test/support/json-mutations'
import { measurePeak } from '../support/measurements'
import { createChainPreset, createSplitBlocks, createTestBlock } from '../support/presets'
import { PRO } from '../support/rig-scenarios'
import { createNoise } from '../support/signals'
import { createTestEngine } from '../support/test-engine'

const drive = createTestBlock('drive')
const volume = createTestBlock('volume')
const preset = createChainPreset(createSplitBlocks({ lane1: [drive], lane2: [volume] }), {
  mappings: [createMapping({ cc: 11, target: `${volume.id}.level` })],
  tileOrder: [drive.id],
})
preset.scenes[0].overrides = { [volume.id]: { bypassed: false, params: { level: -6 } } }
const MANIFEST = { format: 'tonekiln-preset', version: 1, preset, files: [] }

test('the unchanged manifest opens', async () => {
  expect(await openManifest(MANIFEST)).toEqual({ preset, files: [] })
})

test('a preset file with any field replaced plays, or is refused with a reason', async () => {
  const engine = await createTestEngine(preset, { settings: PRO })
  const input = createNoise({ seconds: 0.03 })
  const property = fc.asyncProperty(generateMutations(MANIFEST), async (manifest) => {
    const result = await openManifest(manifest).catch((error) => error)
    if (result instanceof UserError) return
    expect(result).not.toBeInstanceOf(Error)
    await engine.client.setPreset(result.preset)
    const [output] = await engine.render(input)
    expect(measurePeak(output)).toBeLessThan(Infinity)
    expect(engine.faults).toEqual([])
  })
  await fc.assert(property, { numRuns: 1000 })
})

function openManifest(manifest) {
  return openPresetFile(createByteSource(Buffer.from(JSON.stringify(manifest))))
}
