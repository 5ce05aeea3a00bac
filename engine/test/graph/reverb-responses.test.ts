import { setBypassed, setParameters } from '@tonekiln/rig/edits/block-edits'
import { removeBlock } from '@tonekiln/rig/edits/chain-edits'
import { selectScene } from '@tonekiln/rig/edits/scene-edits'
import { convertGainToDecibels } from '@tonekiln/rig/numbers'
import { describe, expect, it } from 'vitest'
import { encodeWav } from '../../src/audio-file/encode-wav'
import {
  CLICK_LIMIT_DECIBELS,
  measureClickDecibels,
  measureEnvelope,
  measureErrorToSignalDecibels,
  measurePeak,
  measureRms,
} from '../support/measurements'
import { createChainPreset, createFileBlock, resolveParameters } from '../support/presets'
import { addScenes, createFileLoader, PRO, renderChanges } from '../support/rig-scenarios'
import { createImpulse, createNoise, createSilence, DEFAULT_SAMPLE_RATE } from '../support/signals'
import { createTestEngine } from '../support/test-engine'

const PLATE_FILE_INDEX = 0
const SPEAKER_FILE_INDEX = 1
const ENVELOPE_FRAMES = DEFAULT_SAMPLE_RATE / 200

const loadResource = createFileLoader([encodeDecayingNoise(1.5), encodeDecayingNoise(0.1)])
const plate = createFileBlock('cab', PLATE_FILE_INDEX)
const preset = addScenes(createChainPreset([plate]), { [plate.id]: { bypassed: true, params: {} } })
const bypassed = setBypassed(preset, plate.id, true)
const otherPreset = createChainPreset([])
const impulse = createImpulse({ seconds: 0.02 })
const silence = createSilence({ seconds: 0.3 })

describe.each(
  Object.entries({
    'a bypass': bypassed,
    'a scene change': selectScene(preset, 2),
    'a preset change': otherPreset,
    'a voicing change': setParameters(
      preset,
      plate.id,
      resolveParameters('cab', { voicing: 'open1x12' })
    ),
    'its removal': removeBlock(preset, plate.id),
  })
)('a reverb IR, on %s,', (_name, changed) => {
  it('rings out as if nothing had changed', async () => {
    const tail = await renderSteps([preset, impulse], [changed, silence])
    const expected = await renderSteps([preset, impulse], [preset, silence])
    expect(measureErrorToSignalDecibels(tail, expected)).toBeLessThan(-100)
  })

  it('leaves and returns without a click', async () => {
    const { output } = await renderChanges(changed, [preset, changed, preset], { loadResource })
    expect(measureClickDecibels(output)).toBeLessThan(CLICK_LIMIT_DECIBELS)
  })
})

describe.each([
  ['a bypass', bypassed],
  ['a preset change', otherPreset],
])('a reverb IR, after %s,', (_name, changed) => {
  it('takes no more input', async () => {
    const output = await renderSteps([preset, silence], [changed, silence], [changed, impulse])
    expect(measurePeak(output.subarray(1))).toBe(0)
  })

  it('stops running once it has rung out', async () => {
    const engine = await createTestEngine(preset, { loadResource })
    await engine.render(impulse)
    await engine.client.setPreset(changed)
    await engine.render(createSilence({ seconds: 2.2 }))
    expect((await engine.client.getStatus()).runningEffectCount).toBe(0)
  })

  it('starts within 3 dB of its steady level', async () => {
    const output = await renderSteps([changed, createNoiseBurst(2)], [preset, createNoiseBurst(3)])
    expect(measureLevelErrorDecibels(output)).toBeLessThan(3)
  })

  it('returns within 6 dB of its steady level while its old tail still rings', async () => {
    const output = await renderSteps(
      [preset, createNoiseBurst(2)],
      [changed, createNoiseBurst(3)],
      [preset, createNoiseBurst(4)]
    )
    expect(measureLevelErrorDecibels(output)).toBeLessThan(6)
  })
})

it('does not duck a reverb IR, because it may carry the whole signal', async () => {
  const settings = { ...PRO, wetDuck: { isEnabled: true, depthDb: 20, releaseMs: 400 } }
  const engine = await createTestEngine(preset, { loadResource, settings })
  const [output] = await engine.render(createNoiseBurst(2))
  expect(output).toEqual(await renderSteps([preset, createNoiseBurst(2)]))
})

it('stops a speaker IR together with its preset', async () => {
  const speakerPreset = createChainPreset([createFileBlock('cab', SPEAKER_FILE_INDEX)])
  const engine = await createTestEngine(speakerPreset, { loadResource })
  await engine.render(impulse)
  await engine.client.setPreset(otherPreset)
  await engine.render(createSilence({ seconds: 0.06 }))
  expect((await engine.client.getStatus()).runningEffectCount).toBe(0)
})

/** One second of noise that takes `decaySeconds` to fall by 60 dB. */
function encodeDecayingNoise(decaySeconds) {
  const samples = createNoise().map(
    (sample, frame) => sample * 0.001 ** (frame / DEFAULT_SAMPLE_RATE / decaySeconds)
  )
  return encodeWav({ sampleRate: DEFAULT_SAMPLE_RATE, channels: [samples] })
}

function createNoiseBurst(seed) {
  return createNoise({ seconds: 0.4, seed })
}

/** Plays each step's input through its preset, and returns the last step's output. */
async function renderSteps(...steps) {
  const engine = await createTestEngine(steps[0][0], { loadResource })
  await engine.client.preloadPresets([preset])
  let output
  for (const [stepPreset, input] of steps) {
    await engine.client.setPreset(stepPreset)
    ;[output] = await engine.render(input)
  }
  return output
}

/** The largest distance of any 5 ms from the level of a noise burst. */
function measureLevelErrorDecibels(output) {
  const expectedLevel = measureRms(createNoiseBurst(1))
  const envelope = measureEnvelope(output, ENVELOPE_FRAMES, ENVELOPE_FRAMES)
  return measurePeak(envelope.map((level) => convertGainToDecibels(level / expectedLevel)))
}
