import { createId } from '@tonekiln/rig/model/fields'
import type { Preset, Scene } from '@tonekiln/rig/model/preset'
import { createOfflineTransport } from '../../node/offline-transport'
import type { LoadResource } from '../../src/client/resource-cache'
import { prepareResource } from '../../src/prepare-resource'
import { CLICK_TONE_HERTZ, measureRmsDecibels } from './measurements'
import { createTestBlock, type TestParameters } from './presets'
import { concatenateSignals, createSine, DEFAULT_SAMPLE_RATE } from './signals'
import { createTestEngine, type TestEngine, type TestEngineOptions } from './test-engine'

export const PRO = { isPro: true }

/** A preset to play, or any other action on the engine. */
export type Change = Preset | ((engine: TestEngine) => unknown)

/** Adds a scene for each set of overrides, after the preset's first scene. */
export function addScenes(preset: Preset, ...overrideSets: Scene['overrides'][]): Preset {
  const scenes = overrideSets.map((overrides) => ({ id: createId(), name: 'Scene', overrides }))
  return { ...preset, scenes: [...preset.scenes, ...scenes] }
}

/** A delay with one exact repeat, as loud as the dry signal. */
export function createEcho(params: TestParameters = {}) {
  return createTestBlock('delay', {
    voicing: 'digital',
    time: 100,
    feedback: 0,
    mix: 50,
    ...params,
  })
}

/** Serves the blocks of `createFileBlock`. */
export function createFileLoader(files: Uint8Array[]): LoadResource {
  return async (request) => {
    const bytes = files[Number(request.file.contentHash)]
    return (
      bytes &&
      prepareResource(
        { ...request, sampleRate: DEFAULT_SAMPLE_RATE },
        { bytes },
        createOfflineTransport
      )
    )
  }
}

/** Plays a steady 220 Hz tone on two inputs, and applies one change every `intervalFrames`. */
export async function renderChanges(
  preset: Preset,
  changes: Change[],
  { intervalFrames = 4851, ...options }: TestEngineOptions & { intervalFrames?: number } = {}
) {
  const settlingFrames = DEFAULT_SAMPLE_RATE / 10
  const frameCount = settlingFrames * 2 + intervalFrames * changes.length
  const tone = createSine(CLICK_TONE_HERTZ, {
    seconds: frameCount / DEFAULT_SAMPLE_RATE,
    amplitude: 0.05,
  })
  const invertedTone = tone.map((sample) => sample * -0.5)
  const engine = await createTestEngine(preset, options)
  let frame = 0
  const renderFrames = (count: number) => {
    frame += count
    return engine.render(
      ...[tone, invertedTone].map((samples) => samples.subarray(frame - count, frame))
    )
  }
  await renderFrames(settlingFrames)
  const segments = []
  for (const change of changes) {
    segments.push(await renderFrames(intervalFrames))
    await (typeof change === 'function' ? change(engine) : engine.client.setPreset(change))
  }
  segments.push(await renderFrames(settlingFrames))
  return { engine, output: concatenateSignals(...segments.map(([left]) => left)) }
}

/** The settled gain of each output channel, in decibels, for a tone on the first input. */
export async function measureGains(engine: TestEngine, hertz = 1000) {
  const tone = createSine(hertz, { seconds: 0.1, amplitude: 0.05 })
  await engine.render(tone)
  const outputs = await engine.render(tone)
  return outputs.map((samples) => measureRmsDecibels(samples) - measureRmsDecibels(tone))
}
