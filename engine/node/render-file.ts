import { MAX_DEVICE_CHANNELS } from '@tonekiln/rig/limits'
import { decodeWav } from '../src/audio-file/decode-wav'
import { encodeWav } from '../src/audio-file/encode-wav'
import { renderPreset } from '../src/render-preset'
import { assembleRig } from './assemble-rig'
import { checkOutputPath, parseFile, writeOutputFile } from './command-line'
import { createOfflineTransport } from './offline-transport'
import { listPresetWarnings } from './preset-warnings'
import { parseRenderOptions, type RenderCommandOptions } from './render-options'

export async function renderFile(argumentList: string[]): Promise<void> {
  const options = parseRenderOptions(argumentList)
  await checkOutputPath(options.outputPath, listInputPaths(options))
  const input = await parseFile(options.inputPath, (bytes) =>
    decodeWav(bytes, { maxChannelCount: MAX_DEVICE_CHANNELS })
  )
  const { sampleRate, channels: inputs } = input
  const { preset, loadResource } = await assembleRig(options, input)
  for (const warning of listPresetWarnings(preset, inputs)) console.warn(warning)
  const [left, right] = await renderPreset(
    preset,
    {
      inputs,
      sampleRate,
      loadResource,
      blockSize: options.blockSize,
      isLimiterEnabled: !options.isRaw,
    },
    createOfflineTransport
  )
  const isMono = inputs.length === 1 && left.every((sample, frame) => sample === right[frame])
  await writeOutputFile(
    options.outputPath,
    encodeWav({ sampleRate, channels: isMono ? [left] : [left, right] })
  )
}

function listInputPaths({ inputPath, presetPath, chain }: RenderCommandOptions): string[] {
  const filePaths = chain.map((item) => ('path' in item ? item.path : undefined))
  return [inputPath, presetPath, ...filePaths].filter((path) => path !== undefined)
}
