import { openWavStream } from '@tonekiln/engine/audio-file/stream-wav'
import { canResampleCheaply, resampleSource } from '@tonekiln/engine/streaming/resample-source'
import { createWasmOfflineTransport } from '@tonekiln/engine/wasm/offline-transport'
import type { ByteSource } from '@tonekiln/rig/archive/byte-source'
import { MEGABYTE } from '@tonekiln/rig/limits'
import { checkDuration, type DecodedAudio, type DecodeOptions } from '../audio-decoder'
import { loadEngineModule } from './engine-files'

/** Holds the pages of one request from the engine, at the highest sample rates. */
const RESAMPLER_ARENA_BYTES = 32 * MEGABYTE

/** Reads and resamples a WAV file on demand. Resolves to undefined for other files. */
export async function streamAudio(
  file: ByteSource,
  { sampleRate, maxDurationSeconds }: DecodeOptions
): Promise<DecodedAudio | undefined> {
  const stream = await openWavStream(file)
  if (!stream || !canResampleCheaply(stream.sampleRate, sampleRate)) return undefined
  checkDuration(stream.source.frameCount / stream.sampleRate, maxDurationSeconds)
  if (stream.sampleRate === sampleRate) return { ...stream.source, dispose: () => undefined }
  // Not a job: a page must not wait behind an analysis that occupies every worker.
  const transport = createWasmOfflineTransport(await loadEngineModule(), sampleRate, {
    arenaBytes: RESAMPLER_ARENA_BYTES,
  })
  return {
    ...resampleSource(stream.source, stream.sampleRate, transport),
    dispose: transport.dispose,
  }
}
