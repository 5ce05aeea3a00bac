import { setBypassed, setParameters } from '@tonekiln/rig/edits/block-edits'
import {
  addBlock,
  mergeLanes,
  moveBlock,
  removeBlock,
  splitPath,
  updatePath,
} from '@tonekiln/rig/edits/chain-edits'
import { selectScene } from '@tonekiln/rig/edits/scene-edits'
import { describe, expect, it } from 'vitest'
import { encodeWav } from '../../src/audio-file/encode-wav'
import {
  CLICK_LIMIT_DECIBELS,
  measureClickDecibels,
  measureDipDecibels,
} from '../support/measurements'
import {
  createChainPreset,
  createFileBlock,
  createSplitBlocks,
  createTestBlock,
  resolveParameters,
} from '../support/presets'
import {
  addScenes,
  createEcho,
  createFileLoader,
  PRO,
  renderChanges,
  type Change,
} from '../support/rig-scenarios'
import { createSignal } from '../support/signals'

/** Lower than any level that the scenarios set, and far above a gap. */
const DIP_LIMIT_DECIBELS = -20

const volume = createTestBlock('volume', { level: -3 })
const amp = createTestBlock('amp', { voicing: 'clean', gain: 10 })
const cab = createTestBlock('cab')
const echo = createEcho({ time: 50, mix: 15 })
const chain = addScenes(createChainPreset([volume, amp, cab, echo]), {
  [volume.id]: { params: { level: 3 } },
  [amp.id]: { bypassed: true, params: {} },
  [cab.id]: { params: resolveParameters('cab', { voicing: 'open1x12' }) },
  [echo.id]: { bypassed: true, params: {} },
})
const lanes = createChainPreset(
  createSplitBlocks({ lane1: [volume], lane2: [createTestBlock('drive', {}, { bypassed: true })] })
)
const [split, , , mixer] = lanes.paths[0].blocks
const start = { path: 'A', section: 'before', index: 0 } as const
const otherPreset = createChainPreset([
  createTestBlock('amp', amp.params),
  createTestBlock('cab'),
  createTestBlock('reverb'),
])
const fileCab = createFileBlock('cab')
const filePreset = createChainPreset([fileCab])
const impulseResponses = [3000, 5000].map((decayRate) =>
  encodeWav({
    sampleRate: 48_000,
    channels: [createSignal((time) => Math.exp(-time * decayRate), { seconds: 0.05 })],
  })
)

// Each scenario is played there and back.
const SCENARIOS = {
  'a scene change': [chain, selectScene(chain, 2)],
  'a preset change': [chain, otherPreset],
  'a change to a fully wet pitch shifter': [
    createChainPreset([]),
    createChainPreset([createTestBlock('pitch', { semitones: 7 })]),
  ],
  'a bypass of a block with latency': [chain, setBypassed(chain, amp.id, true)],
  'a bypass of a delay': [chain, setBypassed(chain, echo.id, true)],
  'a knob jump': [chain, setParameters(chain, volume.id, { level: 6 })],
  'a jump of a mix knob': [chain, setParameters(chain, echo.id, { mix: 100 })],
  'a voicing change': [
    chain,
    setParameters(chain, echo.id, resolveParameters('delay', { voicing: 'analog' })),
  ],
  'a file change': [
    filePreset,
    createChainPreset([{ ...createFileBlock('cab', 1), id: fileCab.id }], { id: filePreset.id }),
  ],
  'an added block': [
    chain,
    addBlock(chain, createTestBlock('drive', { voicing: 'boost', gain: 0 }), start, PRO),
  ],
  'an added pitch shifter': [
    chain,
    addBlock(chain, createTestBlock('pitch', { semitones: 7 }), start, PRO),
  ],
  'a removed block': [chain, removeBlock(chain, amp.id)],
  'a moved block': [chain, moveBlock(chain, echo.id, start)],
  'a block moved to the other path': [chain, moveBlock(chain, volume.id, { ...start, path: 'B' })],
  'a block moved to the other lane': [
    lanes,
    moveBlock(lanes, volume.id, { ...start, section: 'lane2' }),
  ],
  'a split': [chain, splitPath(chain, 'A', 0, 2)],
  'a merge': [lanes, mergeLanes(lanes, 'A')],
  'a crossover switch': [lanes, setParameters(lanes, split.id, { crossover: 1, frequency: 1000 })],
  'a crossover frequency jump': [60, 4000].map((frequency) =>
    setParameters(lanes, split.id, { crossover: 1, frequency })
  ),
  'a mixer jump': [lanes, setParameters(lanes, mixer.id, { level1: 12, pan1: -100, invert2: 1 })],
  'a jump of path level and pan': [chain, updatePath(chain, 'A', { levelDb: 6, pan: -100 })],
  'an input change': [chain, updatePath(chain, 'A', { input: { source: 'channel', channel: 1 } })],
  'an output change': [chain, updatePath(chain, 'A', { outputPair: 1 })],
  'feeding path B': [chain, updatePath(chain, 'B', { input: { source: 'path-a' } })],
}

describe.each(Object.entries(SCENARIOS))('%s', (_name, [before, after]) => {
  const options = { loadResource: createFileLoader(impulseResponses) }

  it('makes no click', async () => {
    const { output } = await renderChanges(before, [after, before], options)
    expect(measureClickDecibels(output)).toBeLessThan(CLICK_LIMIT_DECIBELS)
  })

  it('leaves no gap', async () => {
    const { output } = await renderChanges(before, [after, before], options)
    expect(measureDipDecibels(output)).toBeGreaterThan(DIP_LIMIT_DECIBELS)
  })

  it('makes no click when it interrupts its own fade', async () => {
    const changes = [after, before, after, before, after]
    const { output } = await renderChanges(before, changes, { ...options, intervalFrames: 401 })
    expect(measureClickDecibels(output)).toBeLessThan(CLICK_LIMIT_DECIBELS)
  })
})

describe('settings', () => {
  const globalEq = { isEnabled: true, params: { band3Frequency: 220, band3Gain: 12 } }
  const wetDuck = { isEnabled: true, depthDb: 30, releaseMs: 100 }

  it.each<[string, Change[]]>([
    ['the mute', [({ client }) => client.setMuted(true), ({ client }) => client.setMuted(false)]],
    ['the Global EQ', [({ client }) => client.setSettings({ ...PRO, globalEq })]],
    ['the Wet Duck', [({ client }) => client.setSettings({ ...PRO, wetDuck })]],
  ])('switches %s without a click', async (_name, changes) => {
    const { output } = await renderChanges(chain, changes)
    expect(measureClickDecibels(output)).toBeLessThan(CLICK_LIMIT_DECIBELS)
  })
})
