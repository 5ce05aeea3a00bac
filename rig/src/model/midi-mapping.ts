import { z } from 'zod'
import { idSchema, recordSchema } from './fields'

export const BYPASS_TARGET = 'bypass'
export const MIDI_CHANNEL_COUNT = 16
export const MAX_SMOOTHING_MS = 500

export const midiChannelSchema = z.int().min(1).max(MIDI_CHANNEL_COUNT).nullable()

export const midiMappingSchema = z.object({
  id: idSchema,
  /** `<blockId>.<parameterId>`, `<blockId>.bypass`, or an action's name, which has no dot. */
  target: z.string().min(1).max(100),
  cc: z.int().min(0).max(127),
  /** null follows the channel chosen on the MIDI screen. */
  channel: midiChannelSchema.default(null),
  control: z.enum(['switch', 'pedal']),
  userMade: z.boolean(),
  /** Control positions at CC values 0 and 127. `heel` above `toe` reverses the pedal. */
  heel: z.number().min(0).max(1).default(0),
  toe: z.number().min(0).max(1).default(1),
  smoothingMs: z.number().min(0).max(MAX_SMOOTHING_MS).default(0),
  /** `trigger` suits switches that send 127 on every press and nothing on release. */
  switchMode: z.enum(['trigger', 'latching', 'momentary']).default('trigger'),
})

export const globalMappingSchema = midiMappingSchema.extend(recordSchema.shape)

export type MidiMapping = z.infer<typeof midiMappingSchema>

export function formatBlockTarget(blockId: string, parameterId: string): string {
  return `${blockId}.${parameterId}`
}

export function parseBlockTarget(target: string) {
  const [blockId, parameterId] = target.split('.')
  return parameterId === undefined ? undefined : { blockId, parameterId }
}
