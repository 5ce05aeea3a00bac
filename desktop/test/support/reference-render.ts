import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { decodeWav } from '@tonekiln/engine/audio-file/decode-wav'
import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { renderFile } from '@tonekiln/engine/node/render-file'
import { collectChunks, createByteSource } from '@tonekiln/rig/archive/byte-source'
import { writePresetFile } from '@tonekiln/rig/presets/preset-file'
import type { createAmpRig } from './library'
import type { Sandbox } from './sandbox'

type Rig = Awaited<ReturnType<typeof createAmpRig>>

/** The left channel of `npm run render -- --preset`, on the rig's exported preset file. */
export async function renderReference(
  { home }: Sandbox,
  rig: Rig,
  input: Float32Array,
  sampleRate = 48_000
) {
  const [presetPath, inputPath, outputPath] = ['rig.tonekiln', 'in.wav', 'out.wav'].map((name) =>
    join(home, name)
  )
  const files = rig.files.map(({ record, bytes }) => ({
    ...record,
    content: createByteSource(bytes),
  }))
  writeFileSync(presetPath, await collectChunks(writePresetFile(rig.presets[0], files)))
  writeFileSync(inputPath, encodeWav({ sampleRate, channels: [input] }))
  await renderFile(['--preset', presetPath, '--in', inputPath, '--out', outputPath])
  return readFirstChannel(outputPath)
}

export function readFirstChannel(wavPath: string): Float32Array {
  return decodeWav(new Uint8Array(readFileSync(wavPath))).channels[0]
}
