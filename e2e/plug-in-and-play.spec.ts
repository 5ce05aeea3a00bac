import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { createOfflineTransport } from '@tonekiln/engine/node/offline-transport'
import { prepareResource } from '@tonekiln/engine/prepare-resource'
import { renderPreset } from '@tonekiln/engine/render-preset'
import { createId } from '@tonekiln/rig/model/fields'
import { convertDecibelsToGain } from '@tonekiln/rig/numbers'
import { generateCapture } from '../engine/test/support/captures'
import { createChainPreset, createTestBlock } from '../engine/test/support/presets'
import { createNoise, createSine, sliceSeconds } from '../engine/test/support/signals'
import { chooseMenuItem, readChain } from './support/chain-editor'
import { expect, test } from './support/fixtures'
import { importLibraryFiles } from './support/library'
import { MICROPHONE_DECIBELS, MICROPHONE_HERTZ } from './support/microphone'
import { measureSteadyTone } from './support/sound'

const FILE_BYTES = {
  capture: generateCapture('a1-feather'),
  'impulse-response': encodeWav({
    sampleRate: 48_000,
    channels: [createNoise({ seconds: 0.01 }).map((sample, frame) => sample * 0.98 ** frame)],
  }),
}

function measureHarmonics(signal) {
  return [1, 2, 3].map((harmonic) => measureSteadyTone(signal, harmonic * MICROPHONE_HERTZ))
}

/** What the same capture and cabinet make of the microphone's tone in Node. */
async function renderExpectedHarmonics(sampleRate) {
  const file = { modelFileId: createId(), contentHash: '0'.repeat(64), name: 'File' }
  const blocks = ['amp', 'cab'].map((type) => createTestBlock(type, { voicing: 0 }, { file }))
  const amplitude = convertDecibelsToGain(MICROPHONE_DECIBELS)
  const inputs = [createSine(MICROPHONE_HERTZ, { amplitude, sampleRate })]
  const loadResource = (request) =>
    prepareResource(
      { ...request, sampleRate },
      { bytes: FILE_BYTES[request.fileKind] },
      createOfflineTransport
    )
  const [output] = await renderPreset(
    createChainPreset(blocks),
    { inputs, sampleRate, loadResource },
    createOfflineTransport
  )
  return measureHarmonics({ samples: sliceSeconds(output, 0.5, 0.9, sampleRate), sampleRate })
}

test('an imported capture and cabinet shape the microphone, also after a reload', async ({
  app,
  page,
}) => {
  await app.open({ isSoundOn: true })
  const expectedLevels = await renderExpectedHarmonics((await app.recordOutput(0.01)).sampleRate)
  expect(Math.min(...expectedLevels), 'the weakest harmonic').toBeGreaterThan(-70)
  const expectAmpSound = () =>
    expect
      .poll(async () => measureHarmonics(await app.recordOutput()))
      .toEqual(expectedLevels.map((level) => expect.closeTo(level, 0)))
  const libraryTab = page.getByRole('tab', { name: 'Library', exact: true })

  await libraryTab.click()
  await importLibraryFiles(page, {
    'Stack.nam': FILE_BYTES.capture,
    'Cabinet.wav': FILE_BYTES['impulse-response'],
  })
  await chooseMenuItem(page, 'Options for Stack', 'Play in the chain')
  await libraryTab.click()
  await chooseMenuItem(page, 'Options for Cabinet', 'Play in the chain')
  await expectAmpSound()

  await page.goto('/')
  await expect.poll(() => readChain(page)).toBe('A Amp Model IR Cab B')
  await expectAmpSound()
})
