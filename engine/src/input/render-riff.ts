import { createDefaultPreset } from '@tonekiln/rig/model/defaults'
import { RIFF_SECONDS, type InputSource } from '../../protocol/input'
import { MAX_BLOCK_FRAMES } from '../../protocol/limits'
import { EngineClient } from '../client/engine-client'
import type { CreateOfflineTransport } from '../transport'
import { setInputSource } from './input-source'

export type Riff = InputSource.GuitarRiff | InputSource.BassRiff

/** One dry pass of a built-in riff. */
export async function renderRiff(
  riff: Riff,
  sampleRate: number,
  createTransport: CreateOfflineTransport
): Promise<Float32Array> {
  const transport = await createTransport(sampleRate)
  try {
    const client = new EngineClient(transport)
    await client.setPreset(createDefaultPreset())
    setInputSource(client.connection, riff, 0)
    const [samples] = await transport.render({
      inputs: [new Float32Array()],
      frameCount: RIFF_SECONDS * sampleRate,
      outputChannelCount: 2,
      blockSize: MAX_BLOCK_FRAMES,
    })
    return samples
  } finally {
    transport.dispose()
  }
}
