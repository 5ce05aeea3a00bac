import { MAX_NAME_LENGTH } from '@tonekiln/rig/limits'
import type { FileDetails } from '@tonekiln/rig/model/library'
import { z } from 'zod'
import { readCapture, type Capture } from './read-capture'

const textSchema = z.string().trim().catch('')

/** Metadata never decides whether a capture plays: a field of the wrong type counts as absent. */
const metadataSchema = z
  .object({
    modeled_by: textSchema,
    gear_make: textSchema,
    gear_model: textSchema,
    input_level_dbu: z.number().optional().catch(undefined),
  })
  .catch({ modeled_by: '', gear_make: '', gear_model: '' })

/** Validates a .nam file without playing it, so the details have no loudness. */
export function describeCapture(bytes: Uint8Array): FileDetails {
  return getCaptureDetails(readCapture(bytes))
}

export function getCaptureDetails({ model, sampleRate, metadata }: Capture): FileDetails {
  const fields = metadataSchema.parse(metadata)
  const { gear_make: make, gear_model: gear } = fields
  return {
    kind: model.isA2 ? 'amp_a2' : 'amp_a1',
    architecture: model.label,
    sampleRate,
    maker: truncateName(fields.modeled_by),
    gear: truncateName(gear.startsWith(make) ? gear : `${make} ${gear}`),
    inputLevelDbu: fields.input_level_dbu,
    isSlimmable: model.isSlimmable ?? false,
  }
}

function truncateName(text: string): string | undefined {
  return text.slice(0, MAX_NAME_LENGTH).trim() || undefined
}
