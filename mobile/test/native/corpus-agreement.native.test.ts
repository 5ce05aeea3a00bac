import { decodeWav } from '@tonekiln/engine/audio-file/decode-wav'
import { prepareResource } from '@tonekiln/engine/prepare-resource'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, test } from 'vitest'
import { createChainPreset, createFileBlock } from '../../../engine/test/support/presets'
import { DEFAULT_SAMPLE_RATE } from '../../../engine/test/support/signals'
import { expectAgreement } from '../support/expect-agreement'

/** Longer than the receptive field of an A1 standard capture. */
const FRAME_COUNT = 4800

const corpusDirectory = process.env.CORPUS_DIR
const readCorpusFile = (...path) => readFileSync(join(corpusDirectory, ...path))

describe.runIf(corpusDirectory).each([
  { directory: 'captures', blockType: 'amp', fileKind: 'capture' },
  { directory: 'ir', blockType: 'cab', fileKind: 'impulse-response' },
])('the $fileKind', ({ directory, blockType, fileKind }) => {
  const names = corpusDirectory ? readdirSync(join(corpusDirectory, directory)) : []

  test.each(names)('%s agrees with WebAssembly', async (name) => {
    const input = decodeWav(readCorpusFile('input.wav')).channels[0].subarray(0, FRAME_COUNT)
    const request = { fileKind, size: 1, sampleRate: DEFAULT_SAMPLE_RATE, isRaw: true }
    const file = { bytes: readCorpusFile(directory, name) }
    const createLoader = (createTransport) => () => prepareResource(request, file, createTransport)
    await expectAgreement(createChainPreset([createFileBlock(blockType)]), input, createLoader)
  })
})
