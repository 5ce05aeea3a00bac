import { BLOCK_DEFINITIONS } from '@tonekiln/rig/catalog/catalog'
import { MEGABYTE } from '@tonekiln/rig/limits'
import { isRoutingBlock } from '@tonekiln/rig/model/path-layout'
import type { Preset } from '@tonekiln/rig/model/preset'
import { describe, expect, it, vi } from 'vitest'
import { EngineClient } from '../../src/client/engine-client'
import { generateCapture } from '../support/captures'
import {
  CLICK_LIMIT_DECIBELS,
  measureClickDecibels,
  measureDipDecibels,
} from '../support/measurements'
import { createChainPreset, createFileBlock, createTestBlock } from '../support/presets'
import {
  addScenes,
  createEcho,
  createFileLoader,
  measureGains,
  PRO,
  renderChanges,
} from '../support/rig-scenarios'
import { createNoise, createSilence } from '../support/signals'
import { createTestEngine } from '../support/test-engine'

const noise = createNoise({ seconds: 0.05 })
const volume = createTestBlock('volume', { level: -20 })
const quiet = createChainPreset([volume])
const capture = generateCapture('a1-feather')

describe('damaged presets', () => {
  const createAmps = () => Array.from({ length: 5 }, () => createTestBlock('amp'))

  it.each([
    ['Limit: 4 amp models', createChainPreset(createAmps())],
    ['must be from -24 to 12', createChainPreset([{ ...volume, params: { level: 900 } }])],
    ['expected number', createChainPreset([{ ...volume, params: { level: NaN } }])],
    [
      'a block type that this version does not know',
      createChainPreset([{ ...volume, type: 'talk-box' as never }]),
    ],
    ['do not join up', createChainPreset([createTestBlock('split')])],
    ['There is no scene 5', { ...quiet, activeScene: 5 }],
    ['at paths', { ...quiet, paths: null } as unknown as Preset],
  ])('refuses with "%s" and plays on', async (reason, damaged) => {
    const engine = await createTestEngine(quiet)
    await expect(engine.client.setPreset(damaged)).rejects.toThrow(reason)
    expect((await measureGains(engine))[0]).toBeCloseTo(-20)
  })
})

describe('files', () => {
  it.each(['amp', 'cab'] as const)(
    'passes audio through a %s block whose file is missing',
    async (type) => {
      const engine = await createTestEngine(createChainPreset([createFileBlock(type)]))
      expect(await engine.render(noise)).toEqual([noise, noise])
    }
  )

  it('plays a missing file once it has arrived', async () => {
    const files: Uint8Array[] = []
    const preset = createChainPreset([createFileBlock('amp')])
    const engine = await createTestEngine(preset, { loadResource: createFileLoader(files) })
    files.push(capture)
    await engine.client.setPreset(preset)
    await engine.render(noise)
    expect((await engine.client.getStatus()).runningEffectCount).toBe(1)
  })

  it('reports an unreadable file once, by name', async () => {
    const preset = createChainPreset([createFileBlock('amp')])
    const engine = await createTestEngine(preset, {
      loadResource: createFileLoader([capture.subarray(0, 99)]),
    })
    await engine.client.setPreset(preset)
    expect(engine.faults).toMatchObject([
      { kind: 'unreadable-file', message: expect.stringContaining('"File 0"') },
    ])
  })

  it('loads a file once for all the blocks and presets that use it', async () => {
    const loadResource = vi.fn(createFileLoader([capture]))
    const createPreset = () => createChainPreset([createFileBlock('amp'), createFileBlock('amp')])
    const engine = await createTestEngine(createPreset(), { loadResource })
    await engine.client.setPreset(createPreset())
    expect(loadResource).toHaveBeenCalledOnce()
  })

  it('frees a file when the last preset that uses it has gone', async () => {
    const engine = await createTestEngine(quiet, { loadResource: createFileLoader([capture]) })
    const initialBytes = await engine.getArenaBytesInUse()
    for (const preset of [createChainPreset([createFileBlock('amp')]), quiet]) {
      await engine.client.setPreset(preset)
      await engine.render(createSilence({ seconds: 0.1 }))
    }
    expect(await engine.getArenaBytesInUse()).toBe(initialBytes)
  })
})

describe('a full arena', () => {
  const options = { arenaBytes: 12 * MEGABYTE }
  const createEchoes = (length: number) => Array.from({ length }, () => createEcho())
  const oversized = [
    ['another preset', createChainPreset(createEchoes(30))],
    ['an edit', createChainPreset([volume, ...createEchoes(30)], { id: quiet.id })],
  ] as const

  it.each(oversized)('refuses %s and plays on', async (_name, preset) => {
    const engine = await createTestEngine(quiet, options)
    await expect(engine.client.setPreset(preset)).rejects.toThrow('needs more memory')
    expect((await measureGains(engine))[0]).toBeCloseTo(-20)
  })

  it.each(oversized)('keeps nothing of %s that it refused', async (_name, preset) => {
    const engine = await createTestEngine(quiet, options)
    const initialBytes = await engine.getArenaBytesInUse()
    await Promise.allSettled([engine.client.setPreset(preset)])
    await engine.render(createSilence({ seconds: 0.3 }))
    expect(await engine.getArenaBytesInUse()).toBe(initialBytes)
  })

  it('drops preloaded presets to make room', async () => {
    const engine = await createTestEngine(quiet, options)
    await engine.client.preloadPresets(createEchoes(20).map((echo) => createChainPreset([echo])))
    await engine.client.setPreset(createChainPreset([createEcho({ time: 1000 })]))
    expect((await measureGains(engine))[0]).toBeCloseTo(0)
  })

  // The engine reserves 1 MB plus 48 s of mono audio, and would trap on a constructor that took more.
  it.each(BLOCK_DEFINITIONS.filter((definition) => !isRoutingBlock(definition)))(
    'has room for every voicing of $type within its reservation',
    async ({ type, parameters }) => {
      const voicing = parameters.find(({ id }) => id === 'voicing')
      const parameterSets =
        voicing?.kind === 'choice' ? voicing.options.map(({ id }) => ({ voicing: id })) : [{}]
      for (const params of parameterSets) {
        const engine = await createTestEngine(createChainPreset([createTestBlock(type, params)]), {
          sampleRate: 96_000,
          settings: PRO,
        })
        expect(await engine.getArenaBytesInUse()).toBeLessThan(48 * 96_000 * 4)
      }
    }
  )
})

describe('a second client', () => {
  it('finds the engine playing, in its scene', async () => {
    const engine = await createTestEngine({ ...addScenes(quiet, {}), activeScene: 2 })
    expect(await attachClient(engine.transport).getStatus()).toMatchObject({
      hasActivePreset: true,
      activeScene: 2,
    })
  })

  it('takes over without a click or a gap', async () => {
    const { output } = await renderChanges(quiet, [
      ({ transport }) => attachClient(transport).setPreset(quiet),
    ])
    expect(measureClickDecibels(output)).toBeLessThan(CLICK_LIMIT_DECIBELS)
    expect(measureDipDecibels(output)).toBeGreaterThan(-1)
  })

  it('frees what the first client had loaded', async () => {
    const engine = await createTestEngine(quiet, { loadResource: createFileLoader([capture]) })
    const initialBytes = await engine.getArenaBytesInUse()
    await engine.client.preloadPresets([createChainPreset([createFileBlock('amp')])])
    await attachClient(engine.transport).setPreset(quiet)
    await engine.render(createSilence({ seconds: 0.1 }))
    expect(await engine.getArenaBytesInUse()).toBe(initialBytes)
  })
})

/** A copy of the transport gets its own connection, as a reopened view would. */
function attachClient(transport: ConstructorParameters<typeof EngineClient>[0]) {
  return new EngineClient({ ...transport })
}
