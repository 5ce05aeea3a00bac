import { createOfflineTransport } from '@tonekiln/engine/node/offline-transport'
import { renderPreset } from '@tonekiln/engine/render-preset'
import { expect } from 'vitest'
import { measureErrorToSignalDecibels } from '../../../engine/test/support/measurements'
import { concatenateSignals, DEFAULT_SAMPLE_RATE } from '../../../engine/test/support/signals'
import { startTestPhone } from './start-test-phone'

const MAX_ERROR_DECIBELS = -80

/** Compares a native engine with WebAssembly. `createLoader` gets each one's transport factory. */
export async function expectAgreement(target, preset, input, createLoader?) {
  async function renderInput(createTransport) {
    const loadResource = createLoader?.(createTransport)
    const options = { inputs: [input], sampleRate: DEFAULT_SAMPLE_RATE, loadResource }
    return concatenateSignals(...(await renderPreset(preset, options, createTransport)))
  }
  const expected = await renderInput(createOfflineTransport)
  const actual = await renderInput(startTestPhone(target).createTransport)
  expect(measureErrorToSignalDecibels(actual, expected)).toBeLessThan(MAX_ERROR_DECIBELS)
}
