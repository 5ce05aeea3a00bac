import type { Preset } from '@tonekiln/rig/model/preset'
import { encodeWav } from '../../src/audio-file/encode-wav'
import type { LoadResource } from '../../src/client/resource-cache'
import { prepareResource } from '../../src/prepare-resource'
import type { CreateOfflineTransport } from '../../src/transport'
import { generateCapture } from './captures'
import { createChainPreset, createFileBlock, createSplitBlocks, createTestBlock } from './presets'
import { createNoise, DEFAULT_SAMPLE_RATE } from './signals'

/** Two captures and one impulse response. */
const FILES_PER_LANE = 3

/** Four A1 standard captures, two 0.5 s impulse responses and eight effects. */
export function createFullRig(firstLaneIndex = 0): Preset {
  const [lane1, lane2] = [firstLaneIndex, firstLaneIndex + 1].map((laneIndex) =>
    (['amp', 'amp', 'cab'] as const).map((type, offset) =>
      createFileBlock(type, laneIndex * FILES_PER_LANE + offset)
    )
  )
  const before = [createTestBlock('gate'), createTestBlock('compressor'), createTestBlock('drive')]
  const after = [
    createTestBlock('eq', { band2Gain: 3, band4Gain: -3, band5Gain: 2, band7Gain: 4 }),
    createTestBlock('pitch', { voicing: 'shift', semitones: 7, mix: 50 }),
    ...(['chorus', 'delay', 'reverb'] as const).map((type) => createTestBlock(type)),
  ]
  return createChainPreset(
    createSplitBlocks({ before, lane1, lane2, after }, { mixer: { pan1: -50, pan2: 50 } })
  )
}

/** Every block gets a file of its own, so that no two share weights in the processor's cache. */
export function generateFullRigFile(fileIndex: number) {
  const seed = fileIndex + 1
  if (seed % FILES_PER_LANE !== 0)
    return { fileKind: 'capture', bytes: generateCapture('a1-standard', { seed }) } as const
  const channels = [createNoise({ seconds: 0.5, seed })]
  const bytes = encodeWav({ sampleRate: DEFAULT_SAMPLE_RATE, channels })
  return { fileKind: 'impulse-response', bytes } as const
}

export async function prepareFullRigFiles(
  createTransport: CreateOfflineTransport,
  laneCount = 2
): Promise<LoadResource> {
  const sampleRate = DEFAULT_SAMPLE_RATE
  const resources = await Promise.all(
    Array.from({ length: laneCount * FILES_PER_LANE }, (_, index) => {
      const { fileKind, bytes } = generateFullRigFile(index)
      return prepareResource({ fileKind, size: 1, sampleRate }, { bytes }, createTransport)
    })
  )
  return async ({ file }) => resources[Number(file.contentHash)]
}
