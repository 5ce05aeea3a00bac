import { MAX_DEVICE_CHANNELS } from '@tonekiln/rig/limits'
import { decodeWav } from '../src/audio-file/decode-wav'
import { encodeWav } from '../src/audio-file/encode-wav'
import { renderPreset } from '../src/render-preset'
import { assembleRig } from './assemble-rig'
import { parseFile, writeOutputFile } from './command-line'
import { createOfflineTransport } from './offline-transport'
import { parseRenderOptions } from './render-options'

export async function renderFile(argumentList: string[]): Promise<void> {
  const options = parseRenderOptions(argumentList)
  const input = await parseFile(options.inputPath, (bytes) =>
    decodeWav(bytes, { maxChannelCount: MAX_DEVICE_CHANNELS })
  )
  const { sampleRate, channels: inputs } = input
  const { preset, loadResource } = await assembleRig(options, input)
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
