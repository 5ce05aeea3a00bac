import { JOB_CONTEXT } from '../../node/capture-directory'
import { InputSource } from '../../protocol/input'
import { prepareBuiltInRiff } from '../../src/analysis/clips'
import { prepareResource } from '../../src/prepare-resource'
import { renderPreset } from '../../src/render-preset'
import { encodeModel } from './captures'
import { createChainPreset, createFileBlock } from './presets'
import { DEFAULT_SAMPLE_RATE, sliceSeconds } from './signals'

const { createOfflineTransport } = JOB_CONTEXT
const SINGLE_LAYER = {
  input_size: 1,
  condition_size: 1,
  channels: 1,
  head_size: 1,
  head_bias: false,
  kernel_size: 1,
  dilations: [1],
  activation: 'Tanh',
  gated: false,
}

/** A small library whose captures differ only in how hard they clip. */
export const CLIPPER_CAPTURES = {
  'Clean.nam': generateClipper(0.5),
  'Crunch.nam': generateClipper(12),
  'Lead.nam': generateClipper(200),
}

let builtInRiff

/** A part of the built-in guitar riff. */
export async function getGuitarPhrase(
  startSeconds: number,
  endSeconds: number
): Promise<Float32Array> {
  builtInRiff ??= prepareBuiltInRiff({ riff: InputSource.GuitarRiff }, JOB_CONTEXT)
  return sliceSeconds((await builtInRiff).samples, startSeconds, endSeconds).slice()
}

/** Every file block of `preset` plays `captureBytes`. */
export function renderTone(
  preset,
  input: Float32Array,
  { captureBytes = undefined, frameCount = input.length } = {}
) {
  const sampleRate = DEFAULT_SAMPLE_RATE
  const loadResource = (request) =>
    prepareResource({ ...request, sampleRate }, { bytes: captureBytes }, createOfflineTransport)
  return renderPreset(
    preset,
    { inputs: [input], sampleRate, frameCount, loadResource, isLimiterEnabled: false },
    createOfflineTransport
  )
}

export async function recordCapture(
  captureBytes: Uint8Array,
  input: Float32Array,
  laterBlocks = []
) {
  const [left] = await renderTone(
    createChainPreset([createFileBlock('amp'), ...laterBlocks]),
    input,
    { captureBytes }
  )
  return left
}

/** A WaveNet that computes tanh(`gain` · input). */
function generateClipper(gain: number): Uint8Array {
  return encodeModel({
    version: '0.5.4',
    architecture: 'WaveNet',
    config: { layers: [SINGLE_LAYER], head: null, head_scale: 1 },
    weights: [1, gain, 0, 0, 0, 0, 1, 1],
  })
}
