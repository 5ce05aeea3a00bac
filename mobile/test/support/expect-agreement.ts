import { createOfflineTransport } from '@tonekiln/engine/node/offline-transport'
import { renderPreset } from '@tonekiln/engine/render-preset'
import { expect } from 'vitest'
import { measureErrorToSignalDecibels } from '../../../engine/test/support/measurements'
import { concatenateSignals, DEFAULT_SAMPLE_RATE } from '../../../engine/test/support/signals'
import { NATIVE_TARGETS, startTestPhone } from './start-test-phone'

const MAX_ERROR_DECIBELS = -80

/**
 * Compares each native engine with WebAssembly. `createLoader` gets that engine's transport factory.
 * Keep `input` short: emulated floating point is about a hundred times slower than the host's.
 */
export async function expectAgreement(preset, input, createLoader?) {
  async function render(createTransport) {
    const loadResource = createLoader?.(createTransport)
    const options = { inputs: [input], sampleRate: DEFAULT_SAMPLE_RATE, loadResource }
    return concatenateSignals(...(await renderPreset(preset, options, createTransport)))
  }
  const expected = await render(createOfflineTransport)
  for (const target of NATIVE_TARGETS) {
    const actual = await render(startTestPhone(target).createTransport)
    expect(measureErrorToSignalDecibels(actual, expected), target).toBeLessThan(MAX_ERROR_DECIBELS)
  }
}
