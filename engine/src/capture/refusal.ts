import { parseExternalData } from '@tonekiln/rig/model/fields'
import { UserError } from '@tonekiln/rig/user-error'
import type { z } from 'zod'

const SUBJECT = 'This capture'

export function createRefusal(reason: string): UserError {
  return new UserError(`${SUBJECT} can't be used: ${reason}`)
}

export function parseCaptureData<Output>(schema: z.ZodType<Output>, data: unknown): Output {
  return parseExternalData(schema, data, SUBJECT)
}

/** `field` is the name in the file. */
export function requireCount(field: string, actual: number, expected: number): void {
  if (actual === expected) return
  throw createRefusal(
    `Its layers don't fit together: ${field} is ${actual} but must be ${expected}.`
  )
}
