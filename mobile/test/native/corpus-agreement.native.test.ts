import { decodeWav } from '@tonekiln/engine/audio-file/decode-wav'
import { readCapture } from '@tonekiln/engine/capture/read-capture'
import { prepareResource } from '@tonekiln/engine/prepare-resource'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, test } from 'vitest'
import { findPeakIndex } from '../../../engine/test/support/measurements'
import { createChainPreset, createFileBlock } from '../../../engine/test/support/presets'
import {
  concatenateSignals,
  createSilence,
  DEFAULT_SAMPLE_RATE,
} from '../../../engine/test/support/signals'
import { expectAgreement } from '../support/expect-agreement'
import { NATIVE_TARGETS } from '../support/start-test-phone'

const FRAMES_PAST_RECEPTIVE_FIELD = 2048
/** As long as the longest impulse response. */
const TAIL = createSilence({ seconds: 2 })

const corpusDirectory = process.env.CORPUS_DIR
const readCorpusFile = (...path) => readFileSync(join(corpusDirectory, ...path))
const listCorpusFiles = (name) => (corpusDirectory ? readdirSync(join(corpusDirectory, name)) : [])
const readInput = () => decodeWav(readCorpusFile('input.wav')).channels[0]

describe.runIf(corpusDirectory).each(NATIVE_TARGETS)('the %s engine', (target) => {
  // Emulated floating point is about a hundred times slower than the host's.
  const usesExcerpt = target === 'aarch64' && !process.env.FULL_AGREEMENT

  function expectFileAgreement(blockType, fileKind, bytes, input) {
    const request = { fileKind, size: 1, sampleRate: DEFAULT_SAMPLE_RATE, isRaw: true }
    const createLoader = (createTransport) => () =>
      prepareResource(request, { bytes }, createTransport)
    const preset = createChainPreset([createFileBlock(blockType)])
    return expectAgreement(target, preset, input, createLoader)
  }

  test.each(listCorpusFiles('captures'))('agrees with WebAssembly on the capture %s', (name) => {
    const bytes = readCorpusFile('captures', name)
    const input = usesExcerpt ? createExcerpt(readInput(), readCapture(bytes)) : readInput()
    return expectFileAgreement('amp', 'capture', bytes, input)
  })

  test.each(listCorpusFiles('ir'))('agrees with WebAssembly on the impulse response %s', (name) => {
    const input = concatenateSignals(readInput(), TAIL)
    return expectFileAgreement('cab', 'impulse-response', readCorpusFile('ir', name), input)
  })
})

/** The frames around the input's peak: the capture's receptive field, and a margin after it. */
function createExcerpt(input, { model }) {
  const frameCount = model.lookbackFrames + FRAMES_PAST_RECEPTIVE_FIELD
  const endFrame = Math.max(findPeakIndex(input) + FRAMES_PAST_RECEPTIVE_FIELD, frameCount)
  return input.subarray(0, endFrame).subarray(-frameCount)
}
