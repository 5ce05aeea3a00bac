import { z } from 'zod'

const MAX_CHANNELS = 512
const MAX_LIST_LENGTH = 1024

export const positiveIntegerSchema = z.int().min(1)
export const channelCountSchema = positiveIntegerSchema.max(
  MAX_CHANNELS,
  `Limit: ${MAX_CHANNELS} channels in a layer`
)
export const optionalCountSchema = channelCountSchema.default(1)

/** Checks the length first, so that a huge list is refused without a check of each item. */
export function createListSchema<Item extends z.ZodType>(item: Item) {
  const isShort = (value: unknown) => !Array.isArray(value) || value.length <= MAX_LIST_LENGTH
  return z
    .any()
    .refine(isShort, `Limit: ${MAX_LIST_LENGTH} entries in a list`)
    .pipe(z.array(item).min(1))
}
