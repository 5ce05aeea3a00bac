import { updatePath } from '@tonekiln/rig/edits/chain-edits'
import { addScene } from '@tonekiln/rig/edits/scene-edits'
import { listBlocks, resolveBlockState } from '@tonekiln/rig/model/preset-queries'
import { listBlockChanges } from '@tonekiln/rig/tone/block-changes'
import { describe, expect, test } from 'vitest'
import { JOB_CONTEXT } from '../../node/capture-directory'
import { editTone } from '../../src/tone-edit/edit-tone'
import { parseRequest } from '../../src/tone-edit/parse-request'
import {
  computeSpectrum,
  findPeakIndex,
  measureBandDecibels,
  measurePeak,
  measureResponseDecibels,
  measureRmsDecibels,
  measureToneDecibels,
} from '../support/measurements'
import { createChainPreset, createRoutedPreset, createTestBlock } from '../support/presets'
import { createImpulse, createSine, DEFAULT_SAMPLE_RATE, sliceSeconds } from '../support/signals'
import { getGuitarPhrase, renderTone } from '../support/tone'

const AMP = createTestBlock('amp', { gain: 35 })
const CABINET = createTestBlock('cab')
const STACK = createChainPreset([AMP, CABINET])
const EMPTY = createChainPreset([])
const IMPULSE = createImpulse({ seconds: 0.6, amplitude: 0.1 })

const riff = await getGuitarPhrase(0, 1)

const applyRequest = (preset, text) =>
  editTone({ preset, intents: parseRequest(text).intents, riff }, JOB_CONTEXT)
const renderLeft = async (preset, input = riff) => (await renderTone(preset, input))[0]
const listTypes = (preset) => listBlocks(preset).map(({ type }) => type)

/** The level of a range relative to the mids. */
async function measureBalanceDb(preset, lowHertz, highHertz) {
  const spectrum = computeSpectrum(await renderLeft(preset))
  return (
    measureBandDecibels(spectrum, lowHertz, highHertz) - measureBandDecibels(spectrum, 500, 1000)
  )
}

async function measureThirdHarmonicDb(preset) {
  const output = await renderLeft(preset, createSine(300, { seconds: 0.3, amplitude: 0.05 }))
  return measureToneDecibels(output, 900) - measureToneDecibels(output, 300)
}

async function measureSidePeak(preset) {
  const [left, right] = await renderTone(preset, riff)
  return measurePeak(left.map((sample, frame) => sample - right[frame]))
}

describe('the sound', () => {
  test.each([
    ['the lows are building up', -1],
    ['old motown thump', 1],
  ])('"%s" moves the lows in direction %d', async (text, direction) => {
    const { preset } = await applyRequest(STACK, text)
    const changeDb =
      (await measureBalanceDb(preset, 80, 160)) - (await measureBalanceDb(STACK, 80, 160))
    expect(changeDb * direction).toBeGreaterThan(1.5)
  })

  test('"too fizzy" lowers the top end', async () => {
    const { preset } = await applyRequest(STACK, 'too fizzy')
    expect(await measureBalanceDb(preset, 5000, 10_000)).toBeLessThan(
      (await measureBalanceDb(STACK, 5000, 10_000)) - 1.5
    )
  })

  test('"a bit less treble" is audible on an amp whose Treble knob also moves the mids', async () => {
    const original = createChainPreset([createTestBlock('amp', { voicing: 'clean' }), CABINET])
    const { preset } = await applyRequest(original, 'a bit less treble')
    expect(await measureBalanceDb(preset, 3000, 6000)).toBeLessThan(
      (await measureBalanceDb(original, 3000, 6000)) - 1
    )
  })

  test('"less gain" lowers the distortion', async () => {
    const { preset } = await applyRequest(STACK, 'less gain')
    expect(await measureThirdHarmonicDb(preset)).toBeLessThan(
      (await measureThirdHarmonicDb(STACK)) - 1
    )
  })

  test('"cut 3 dB at 400 Hz" cuts exactly that', async () => {
    const response = await renderLeft(
      (await applyRequest(EMPTY, 'cut 3 dB at 400 Hz')).preset,
      IMPULSE
    )
    expect(
      measureResponseDecibels(response, 400) - measureResponseDecibels(response, 10_000)
    ).toBeCloseTo(-3, 1)
  })

  test('a dotted-eighth delay repeats after 375 ms at 120 BPM', async () => {
    const response = await renderLeft(
      (await applyRequest(EMPTY, 'add a dotted-eighth delay')).preset,
      IMPULSE
    )
    expect(findPeakIndex(response.fill(0, 0, 100)) / DEFAULT_SAMPLE_RATE).toBeCloseTo(0.375, 3)
  })

  test('"no reverb" leaves no tail', async () => {
    const { preset } = await applyRequest(
      createChainPreset([createTestBlock('reverb')]),
      'no reverb'
    )
    expect(measurePeak(sliceSeconds(await renderLeft(preset, IMPULSE), 0.05))).toBe(0)
  })

  test('a doubler that is added to an amp plays in stereo', async () => {
    const { preset } = await applyRequest(STACK, 'make it sound double tracked')
    expect(await measureSidePeak(preset)).toBeGreaterThan(0.01)
  })

  test('"keep the mids" holds them while the lows move', async () => {
    const { outcomes } = await applyRequest(STACK, 'much tighter low end but keep the mids')
    expect(outcomes.slice(0, 2)).toMatchObject([
      { label: 'Mids', status: 'kept' },
      { label: 'Lows', status: 'lowered' },
    ])
  })

  test.each([
    ['way more gain and bass', 0],
    ['darker and 4 dB louder', 4],
  ])('"%s" changes the RMS level by %d dB', async (text, expectedDb) => {
    const { preset } = await applyRequest(STACK, text)
    const changeDb =
      measureRmsDecibels(await renderLeft(preset)) - measureRmsDecibels(await renderLeft(STACK))
    expect(Math.abs(changeDb - expectedDb)).toBeLessThan(0.1)
  })

  test.each([
    ['reverb', 'longer reverb', 'raised'],
    ['reverb', 'darker reverb', 'lowered'],
    ['reverb', 'the reverb is too boomy', 'lowered'],
    ['reverb', 'narrower', 'lowered'],
    ['de-esser', 'more de-essing', 'raised'],
    ['amp', 'more dynamics', 'lowered'],
    ['delay', 'shorter delay', 'lowered'],
    ['delay', 'darker repeats', 'lowered'],
    ['chorus', 'faster chorus', 'raised'],
    ['chorus', 'narrower', 'lowered'],
    ['tremolo', 'less tremolo', 'lowered'],
    ['rotary', 'faster leslie', 'raised'],
    ['rotary', 'eighth note leslie', 'raised'],
    ['compressor', 'more compression', 'raised'],
    ['gate', 'too noisy', 'raised'],
    ['eq', 'less hiss', 'raised'],
    ['eq', 'add an octave down', 'set'],
    ['eq', 'add a wah', 'raised'],
    ['eq', 'add fuzz', 'set'],
  ])('on a chain of one %s, "%s" is measured as %s', async (type, text, status) => {
    const { outcomes } = await applyRequest(createChainPreset([createTestBlock(type)]), text)
    expect(outcomes[0]).toMatchObject({ status })
  })
})

describe('mono', () => {
  const WIDE = updatePath(
    createChainPreset([
      createTestBlock('pitch', { voicing: 'doubler' }),
      createTestBlock('chorus'),
      createTestBlock('delay', { voicing: 'pingPong' }),
      createTestBlock('reverb'),
    ]),
    'A',
    { pan: 30 }
  )

  test.each(['make it mono', 'collapse to mono', 'no stereo'])(
    '"%s" makes both channels equal',
    async (text) => {
      expect(await measureSidePeak((await applyRequest(WIDE, text)).preset)).toBe(0)
    }
  )

  test('only the blocks without a mono setting are turned off, and each is reported', async () => {
    const { outcomes } = await applyRequest(WIDE, 'mono')
    expect(outcomes.filter(({ status }) => status === 'removed')).toMatchObject([
      { label: 'Pitch' },
      { label: 'Reverb' },
    ])
  })

  test('"make the chorus mono" leaves the other blocks alone', async () => {
    const { preset } = await applyRequest(WIDE, 'make the chorus mono')
    expect(listBlockChanges(WIDE, preset)).toMatchObject([
      { block: { type: 'chorus' }, parameters: [{ after: 0 }] },
    ])
  })

  test('"mono reverb" changes nothing, and says why', async () => {
    expect(await applyRequest(WIDE, 'mono reverb')).toMatchObject({
      preset: WIDE,
      outcomes: [{ status: 'failed', reason: expect.stringContaining('only plays in stereo') }],
    })
  })
})

describe('knob positions', () => {
  test('"gain at 7" distorts like an amp whose Gain is at 70%', async () => {
    const { preset } = await applyRequest(STACK, 'gain at 7')
    const expected = createChainPreset([createTestBlock('amp', { gain: 70 }), CABINET])
    expect(await measureThirdHarmonicDb(preset)).toBeCloseTo(
      await measureThirdHarmonicDb(expected),
      2
    )
  })

  test.each([
    ['turn the gain down to two', { gain: 20 }],
    ['gain at 60', { gain: 60 }],
    ['gain from 5 to 7', { gain: 70 }],
    ['gain on 11', { gain: 100 }],
    ["bass at noon, treble at 2 o'clock", { bass: 0, treble: 4.8 }],
    ['set the mids to -3 dB', { middle: -3 }],
    ['presence at 5, much brighter', { presence: 0 }],
  ])('"%s" sets the amp to %j', async (text, params) => {
    expect(listBlocks((await applyRequest(STACK, text)).preset)[0]).toMatchObject({ params })
  })

  test.each([
    ['cab', 'gain at 7'],
    ['compressor', 'compressor ratio 4:1'],
  ])('on a chain of one %s, "%s" changes nothing, and says why', async (type, text) => {
    const original = createChainPreset([createTestBlock(type)])
    expect(await applyRequest(original, text)).toMatchObject({
      preset: original,
      outcomes: [{ status: 'failed', reason: expect.stringContaining('knob') }],
    })
  })

  test('a position beyond the knob is refused with its range', async () => {
    await expect(applyRequest(STACK, 'gain at 150')).rejects.toThrow('Gain goes from 0 to 100%.')
  })
})

describe('the chain', () => {
  test('the amp’s own controls are used before a block is added', async () => {
    expect(listTypes((await applyRequest(STACK, 'warmer, a bit less gain')).preset)).toEqual([
      'amp',
      'cab',
    ])
  })

  test('an EQ is added behind the cabinet when the amp’s controls are at their maximum', async () => {
    const original = createChainPreset([
      createTestBlock('amp', { treble: 12, presence: 12 }),
      CABINET,
      createTestBlock('reverb'),
    ])
    expect(listTypes((await applyRequest(original, 'brighter')).preset)).toEqual([
      'amp',
      'cab',
      'eq',
      'reverb',
    ])
  })

  test.each([
    ['add a plate', 32],
    ['switch to a plate', 20],
  ])('on a hall at a mix of 20, "%s" gives a mix of %d', async (text, mix) => {
    const { preset } = await applyRequest(createChainPreset([createTestBlock('reverb')]), text)
    expect(listBlocks(preset)).toMatchObject([
      { params: createTestBlock('reverb', { voicing: 'plate', mix }).params },
    ])
  })

  test('a bypassed delay is turned on instead of adding a second', async () => {
    const original = createChainPreset([createTestBlock('delay', {}, { bypassed: true })])
    expect(listBlocks((await applyRequest(original, 'add delay')).preset)).toMatchObject([
      { bypassed: false },
    ])
  })

  test('a delay that is turned on keeps its settings in the other scenes', async () => {
    const original = addScene(
      createChainPreset([createTestBlock('delay', { time: 500 }, { bypassed: true })])
    )
    const { preset } = await applyRequest(original, 'a 200 ms delay')
    const times = preset.scenes.map(
      (scene) => resolveBlockState(listBlocks(preset)[0], scene).params.time
    )
    expect(times).toEqual([500, 200])
  })

  test('a path on another input is left alone', async () => {
    const original = createRoutedPreset(
      { blocks: [createTestBlock('reverb')] },
      { input: { source: 'channel', channel: 1 }, blocks: [createTestBlock('reverb')] }
    )
    expect(listBlocks((await applyRequest(original, 'no reverb')).preset)).toMatchObject([
      { bypassed: true },
      { bypassed: false },
    ])
  })

  test('less of an effect that is absent changes nothing, and says why', async () => {
    const result = await applyRequest(STACK, 'less chorus')
    expect(result).toMatchObject({
      preset: STACK,
      outcomes: [{ status: 'failed', reason: expect.stringContaining('No block') }],
    })
  })

  test('a silent preset is refused with advice', async () => {
    const original = createChainPreset([createTestBlock('volume', { position: 0 })])
    await expect(applyRequest(original, 'brighter')).rejects.toThrow(/no sound.*Volume pedal/)
  })
})
