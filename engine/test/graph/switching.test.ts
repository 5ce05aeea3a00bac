import { setBypassed, setParameters } from '@tonekiln/rig/edits/block-edits'
import { addBlock, moveBlock, removeBlock, splitPath } from '@tonekiln/rig/edits/chain-edits'
import { selectScene } from '@tonekiln/rig/edits/scene-edits'
import { describe, expect, it, vi } from 'vitest'
import { GraphCommand } from '../../protocol/graph'
import { decodePacket } from '../../src/packets'
import { generateCapture } from '../support/captures'
import { measureErrorToSignalDecibels, measurePeak } from '../support/measurements'
import { createChainPreset, createFileBlock, createTestBlock } from '../support/presets'
import {
  addScenes,
  createEcho,
  createFileLoader,
  measureGains,
  PRO,
} from '../support/rig-scenarios'
import {
  createImpulse,
  createNoise,
  createSignal,
  createSilence,
  sliceSeconds,
} from '../support/signals'
import { createTestEngine, type TestEngine } from '../support/test-engine'

const constant = createSignal(() => 1, { seconds: 0.05, amplitude: 0.1 })
const impulse = createImpulse({ seconds: 0.02, amplitude: 0.25 })
const volume = createTestBlock('volume')
const echo = createEcho()
const preset = addScenes(createChainPreset([volume, echo]), {
  [echo.id]: { bypassed: true, params: {} },
})
const start = { path: 'A', section: 'before', index: 0 } as const

describe('scenes', () => {
  it('starts all overrides in the next buffer and ends them within 10 ms', async () => {
    const blocks = [createTestBlock('volume'), createTestBlock('volume', { level: 6 })]
    const scenes = addScenes(createChainPreset(blocks), {
      [blocks[0].id]: { params: { level: -20 } },
      [blocks[1].id]: { bypassed: true, params: {} },
    })
    const engine = await createTestEngine(scenes)
    const [before] = await engine.render(constant)
    await engine.client.setPreset(selectScene(scenes, 2))
    const [after] = await engine.render(constant)
    expect(after[16]).toBeLessThan(before[0])
    expect(after[480]).toBeCloseTo(0.01, 5)
  })

  it('switches the size of a capture with one command', async () => {
    const amp = createFileBlock('amp')
    const scenes = addScenes(createChainPreset([amp]), { [amp.id]: { params: { size: 0 } } })
    const options = { loadResource: createFileLoader([generateCapture('a2')]) }
    const [engine, reference] = [
      await createTestEngine(scenes, options),
      await createTestEngine(selectScene(scenes, 2), options),
    ]
    await engine.render(constant)
    const commands = await recordGraphCommands(engine, () =>
      engine.client.setPreset(selectScene(scenes, 2))
    )
    const renderEnd = async ({ render }: TestEngine) =>
      sliceSeconds((await render(createNoise({ seconds: 0.6 })))[0], 0.5)
    expect(commands).toEqual([GraphCommand.SelectScene])
    expect(
      measureErrorToSignalDecibels(await renderEnd(engine), await renderEnd(reference))
    ).toBeLessThan(-60)
  })
})

describe('tails', () => {
  it.each(
    Object.entries({
      'a bypass': setBypassed(preset, echo.id, true),
      'a scene change': selectScene(preset, 2),
      'a preset change': createChainPreset([]),
      'a voicing change': setParameters(preset, echo.id, { voicing: 2 }),
      'its removal': removeBlock(preset, echo.id),
      'an added block': addBlock(preset, createTestBlock('eq'), start, PRO),
      'a move of its neighbour': moveBlock(preset, volume.id, { ...start, index: 1 }),
      'a split before it': splitPath(preset, 'A', 0, 1),
    })
  )('plays the pending repeat of a delay after %s', async (_name, changed) => {
    const engine = await createTestEngine(preset)
    await engine.render(impulse)
    await engine.client.setPreset(changed)
    const [left] = await engine.render(createSilence({ seconds: 0.1 }))
    expect(left[4800 - impulse.length]).toBeCloseTo(0.25, 3)
  })

  it.each([
    ['a bypass', setBypassed(preset, echo.id, true)],
    ['a preset change', createChainPreset([])],
  ])('does not repeat what is played after %s', async (_name, changed) => {
    const engine = await createTestEngine(preset)
    await engine.render(createSilence({ seconds: 0.01 }))
    await engine.client.setPreset(changed)
    await engine.render(createSilence({ seconds: 0.03 }))
    const [left] = await engine.render(createImpulse({ seconds: 0.15 }))
    expect(measurePeak(left.subarray(1))).toBe(0)
  })

  it('runs only the delays and reverbs of a preset that was left', async () => {
    const types = ['drive', 'delay', 'amp', 'cab', 'reverb'] as const
    const engine = await createTestEngine(
      createChainPreset(types.map((type) => createTestBlock(type)))
    )
    await engine.render(impulse)
    await engine.client.setPreset(createChainPreset([]))
    expect(await countEffectsAfter(engine, 0.06)).toBe(2)
  })

  it.each([
    ['a bypass', setBypassed(preset, echo.id, true), 1],
    ['a preset change', createChainPreset([]), 0],
  ])(
    'stops running a delay once it has trailed off after %s',
    async (_name, changed, expectedCount) => {
      const engine = await createTestEngine(preset)
      await engine.render(impulse)
      await engine.client.setPreset(changed)
      expect(await countEffectsAfter(engine, 1)).toBe(expectedCount)
    }
  )

  it('lets at most three earlier presets ring', async () => {
    const engine = await createTestEngine(createChainPreset([]))
    for (let count = 0; count < 6; count++) {
      await engine.client.setPreset(createChainPreset([createTestBlock('reverb', { decay: 20 })]))
      await engine.render(createNoise({ seconds: 0.05 }))
    }
    expect(await countEffectsAfter(engine, 0.01)).toBe(4)
  })

  it('does not replay old audio when a bypassed block is turned on again', async () => {
    const chorus = createTestBlock('chorus')
    const enabled = createChainPreset([chorus])
    const engine = await createTestEngine(enabled)
    await engine.render(constant)
    await engine.client.setPreset(setBypassed(enabled, chorus.id, true))
    await engine.render(constant)
    await engine.client.setPreset(enabled)
    expect(measurePeak((await engine.render(createSilence({ seconds: 0.1 })))[0])).toBe(0)
  })
})

describe('presets', () => {
  const quiet = createChainPreset([createTestBlock('volume', { level: -20 })])

  it('sends one command for one knob', async () => {
    const engine = await createTestEngine(preset)
    const edited = setParameters(preset, volume.id, { level: -6 })
    expect(await recordGraphCommands(engine, () => engine.client.setPreset(edited))).toEqual([
      GraphCommand.SetSceneValue,
    ])
  })

  it('does not play a preloaded preset', async () => {
    const engine = await createTestEngine(createChainPreset([]))
    await engine.client.preloadPresets([quiet, preset])
    expect(await engine.render(constant)).toEqual([constant, constant])
  })

  it('activates a preloaded preset with one command', async () => {
    const engine = await createTestEngine(preset)
    await engine.client.preloadPresets([preset, quiet])
    expect(await recordGraphCommands(engine, () => engine.client.setPreset(quiet))).toEqual([
      GraphCommand.ActivateRig,
    ])
  })

  it('completes a preset change within 20 ms', async () => {
    const engine = await createTestEngine(createChainPreset([]))
    await engine.render(constant)
    await engine.client.setPreset(quiet)
    expect((await engine.render(constant))[0][960]).toBeCloseTo(0.01, 5)
  })

  it('ends on the last of several presets that are requested at once', async () => {
    const engine = await createTestEngine(createChainPreset([]))
    const slowToLoad = createChainPreset(Array.from({ length: 8 }, () => createTestBlock('eq')))
    await Promise.all(
      [slowToLoad, quiet, preset, quiet].map((next) => engine.client.setPreset(next))
    )
    expect((await measureGains(engine))[0]).toBeCloseTo(-20)
  })

  it('applies edits to a preset that was left and requested again while it loaded', async () => {
    let finishLoading = () => {}
    const loading = new Promise<undefined>((resolve) => (finishLoading = () => resolve(undefined)))
    const engine = await createTestEngine(quiet, { loadResource: () => loading })
    const slow = createChainPreset([createFileBlock('amp'), volume])
    const requests = []
    for (const next of [slow, slow, quiet, slow]) {
      requests.push(engine.client.setPreset(next))
      await new Promise(setImmediate)
    }
    finishLoading()
    await Promise.all(requests)
    await engine.client.setPreset(setParameters(slow, volume.id, { level: -6 }))
    expect((await measureGains(engine))[0]).toBeCloseTo(-6)
  })

  it('plays the old preset while the files of the new one load', async () => {
    const engine = await createTestEngine(quiet, { loadResource: () => new Promise(() => {}) })
    void engine.client.setPreset(createChainPreset([createFileBlock('amp')]))
    expect((await measureGains(engine))[0]).toBeCloseTo(-20)
  })
})

async function countEffectsAfter(engine: TestEngine, seconds: number) {
  await engine.render(createSilence({ seconds }))
  return (await engine.client.getStatus()).runningEffectCount
}

async function recordGraphCommands(engine: TestEngine, action: () => Promise<void>) {
  const sendCommands = vi.spyOn(engine.transport, 'sendCommands')
  await action()
  const messages = sendCommands.mock.calls.flatMap(([packet]) => decodePacket(packet))
  return messages.map(({ code }) => code).filter((code) => code in GraphCommand)
}
