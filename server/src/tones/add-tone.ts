import { describeCapture } from '@tonekiln/engine/capture/describe-capture'
import { detectFileKind } from '@tonekiln/engine/file-kind'
import { inspectImpulseResponse } from '@tonekiln/engine/impulse-response/inspect-impulse-response'
import type { Tone } from '@tonekiln/rig/api/tones'
import { createId } from '@tonekiln/rig/model/fields'
import { writeFile } from 'node:fs/promises'
import { hasToneContent, insertTone } from '../db/tones'
import { hashContent } from '../storage/file-content'
import type { Storage } from '../storage/storage'

export type ToneCredits = Pick<Tone, 'name' | 'maker' | 'licence'>

/**
 * Returns false if the catalogue already holds these bytes. Rejects with the `UserError` that the
 * app would show for a file that it cannot read.
 */
export async function addTone(
  storage: Storage,
  bytes: Uint8Array,
  credits: ToneCredits
): Promise<boolean> {
  const contentHash = await hashContent([bytes])
  if (hasToneContent(storage.database, contentHash)) return false
  const describeFile =
    detectFileKind(bytes) === 'capture' ? describeCapture : inspectImpulseResponse
  const { kind, architecture, sampleRate, gear = null } = describeFile(bytes)
  await writeFile(storage.getTonePath(contentHash), bytes, { flush: true })
  insertTone(storage.database, {
    ...credits,
    id: createId(),
    kind,
    architecture,
    sampleRate,
    gear,
    sizeBytes: bytes.length,
    contentHash,
  })
  return true
}
