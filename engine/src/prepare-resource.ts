import type { FileDetails } from '@tonekiln/rig/model/library'
import { inspectCapture } from './capture/inspect-capture'
import { prepareCapture } from './capture/prepare-capture'
import type { PreparedResource } from './client/resource-cache'
import type { ResourceRequest } from './compiler/compile-preset'
import { prepareImpulseResponse } from './impulse-response/prepare-impulse-response'
import type { CreateOfflineTransport } from './transport'

export interface PreparationRequest extends Pick<ResourceRequest, 'fileKind' | 'size'> {
  /** The rate of the engine that will play the resource. */
  sampleRate: number
  /** Turns off level normalization, DC filtering and onset trimming. */
  isRaw?: boolean
}

export interface SourceFile {
  bytes: Uint8Array
  /** From the library. Without them, a capture's loudness is measured again. */
  details?: FileDetails
}

/** Converts a library file to what the engine plays. Rejects with a `UserError` if it is invalid. */
export async function prepareResource(
  { fileKind, size, sampleRate, isRaw }: PreparationRequest,
  { bytes, details }: SourceFile,
  createTransport: CreateOfflineTransport
): Promise<PreparedResource> {
  if (fileKind === 'impulse-response') {
    return { bytes: await prepareImpulseResponse(bytes, { sampleRate, isRaw }, createTransport) }
  }
  if (isRaw) return { bytes: await prepareCapture(bytes, { size }, createTransport) }
  const { loudnessDb, inputLevelDbu } = details ?? (await inspectCapture(bytes, createTransport))
  return {
    bytes: await prepareCapture(bytes, { size, loudnessDb }, createTransport),
    inputLevelDbu,
  }
}
