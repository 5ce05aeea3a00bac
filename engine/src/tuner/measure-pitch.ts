import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { getConnection } from '../client/connection'
import type { OfflineTransport } from '../transport'
import { sendTunerOpen, subscribeToPitch } from './tuner'

export interface PitchReading {
  /** When the tuner gave the reading. */
  seconds: number
  hertz?: number
}

/** Plays `samples` into the tuner, and closes it afterwards. */
export async function measurePitch(
  transport: OfflineTransport,
  samples: Float32Array
): Promise<PitchReading[]> {
  const connection = getConnection(transport)
  const renderChunk = (chunk: Float32Array) =>
    transport.render({
      inputs: [chunk],
      frameCount: chunk.length,
      outputChannelCount: 1,
      blockSize: MAX_CHUNK_FRAMES,
    })
  const readings: PitchReading[] = []
  let seconds = 0
  const unsubscribe = subscribeToPitch(connection, (hertz) => readings.push({ seconds, hertz }))
  sendTunerOpen(connection, true)
  for (let offset = 0; offset < samples.length; offset += MAX_CHUNK_FRAMES) {
    const chunk = samples.subarray(offset, offset + MAX_CHUNK_FRAMES)
    seconds = (offset + chunk.length) / transport.sampleRate
    await renderChunk(chunk)
  }
  sendTunerOpen(connection, false)
  // The tuner forgets its note once it has been closed for a frame.
  await renderChunk(new Float32Array(1))
  unsubscribe()
  return readings
}
