import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileDetailsSchema } from '@tonekiln/rig/model/library'
import { expect, test } from 'vitest'
import { decodeWav } from '../../src/audio-file/decode-wav'
import { describeCapture } from '../../src/capture/describe-capture'
import { inspectCapture } from '../../src/capture/inspect-capture'
import { createOfflineTransport } from '../../node/offline-transport'
import { measureErrorToSignalDecibels } from '../support/measurements'
import {
  BLOCK_SIZES,
  CAPTURE_ERROR_LIMIT_DECIBELS,
  prepareRawCapture,
  renderCapture,
} from '../support/render-capture'

const corpusDirectory = process.env.CORPUS_DIR ?? ''
const readCorpusFile = (...path) => readFileSync(join(corpusDirectory, ...path))
const readSamples = (...path) => decodeWav(readCorpusFile(...path)).channels[0]

test.each(readdirSync(join(corpusDirectory, 'expected')))(
  'matches %s at every block size',
  async (name) => {
    const bytes = readCorpusFile('captures', name.replace(/(\.size0)?\.wav$/, '.nam'))
    const resource = await prepareRawCapture(bytes, name.endsWith('.size0.wav') ? 0 : 1)
    const { sampleRate } = describeCapture(bytes)
    for (const blockSize of BLOCK_SIZES) {
      const output = await renderCapture(resource, readSamples('input.wav'), {
        sampleRate,
        blockSize,
      })
      const errorDb = measureErrorToSignalDecibels(output, readSamples('expected', name))
      expect(errorDb, `blockSize ${blockSize}`).toBeLessThan(CAPTURE_ERROR_LIMIT_DECIBELS)
    }
  }
)

test.each(readdirSync(join(corpusDirectory, 'captures')))('imports %s', async (name) => {
  const details = await inspectCapture(readCorpusFile('captures', name), createOfflineTransport)
  expect(fileDetailsSchema.parse(details).loudnessDb).toBeTypeOf('number')
})
