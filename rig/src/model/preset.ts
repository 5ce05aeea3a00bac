import { z } from 'zod'
import { BLOCK_TYPES } from '../catalog/catalog'
import { MAX_DEVICE_CHANNELS, MAX_PRESET_MAPPINGS, MAX_SCENES, MAX_TRIM_DB } from '../limits'
import {
  contentHashSchema,
  idSchema,
  levelSchema,
  nameSchema,
  panSchema,
  parseExternalData,
  recordSchema,
  sceneIndexSchema,
  tempoSchema,
} from './fields'
import { hostedPluginSchema } from './hosted-plugin'
import { midiMappingSchema } from './midi-mapping'
import { findPresetViolation } from './preset-invariants'

const parameterValuesSchema = z.record(z.string(), z.number())
/** Device channels and pairs count from 0; screens show them from 1. */
export const channelIndexSchema = z.int().min(0).lt(MAX_DEVICE_CHANNELS)
const pairIndexSchema = z
  .int()
  .min(0)
  .lt(MAX_DEVICE_CHANNELS / 2)

/** The hash identifies the file; the name lets a block say what is missing. */
const fileReferenceSchema = z.object({
  modelFileId: idSchema,
  contentHash: contentHashSchema,
  name: nameSchema,
})

const blockSchema = z.object({
  id: idSchema,
  type: z.enum(BLOCK_TYPES, 'it has a block type that this version does not know'),
  /** 0 is the undivided path; 1 and 2 lie between its Split and Mixer blocks. */
  lane: z.literal([0, 1, 2]),
  bypassed: z.boolean(),
  /** A parameter that is absent has its default value. */
  params: parameterValuesSchema,
  file: fileReferenceSchema.optional(),
  plugin: hostedPluginSchema.optional(),
})

const pathInputSchema = z.discriminatedUnion('source', [
  /** `instrument` is the input channel chosen on this install. */
  z.object({ source: z.enum(['instrument', 'path-a', 'off']) }),
  z.object({ source: z.literal('channel'), channel: channelIndexSchema }),
  z.object({ source: z.literal('stereo'), pair: pairIndexSchema }),
])

const pathSchema = z.object({
  id: idSchema,
  label: z.enum(['A', 'B']),
  input: pathInputSchema,
  /** Ignored for path A while it feeds path B. */
  outputPair: pairIndexSchema,
  levelDb: levelSchema,
  pan: panSchema,
  /** In signal order: before the split, Split, lane 1, lane 2, Mixer, after the mixer. */
  blocks: z.array(blockSchema),
})

const blockOverrideSchema = z.object({
  bypassed: z.boolean().optional(),
  params: parameterValuesSchema,
})

const sceneSchema = z.object({
  id: idSchema,
  name: nameSchema,
  overrides: z.record(idSchema, blockOverrideSchema),
})

const presetShapeSchema = recordSchema.extend({
  bankId: idSchema,
  name: nameSchema,
  /** Sort key within the bank. */
  position: z.number(),
  favorite: z.boolean(),
  tempoBpm: tempoSchema,
  trimDb: z.number().min(-MAX_TRIM_DB).max(MAX_TRIM_DB),
  /** Counts from 1 into `scenes`. */
  activeScene: sceneIndexSchema,
  paths: z.tuple([pathSchema, pathSchema]),
  scenes: z.array(sceneSchema).min(1).max(MAX_SCENES, `Limit: ${MAX_SCENES} scenes`),
  mappings: z
    .array(midiMappingSchema)
    .max(MAX_PRESET_MAPPINGS, `Limit: ${MAX_PRESET_MAPPINGS} MIDI mappings`),
  /** Scene and block ids in Live mode's tile order. Ids that are absent follow in signal order. */
  tileOrder: z.array(idSchema),
})

export const presetSchema = presetShapeSchema.superRefine((preset, context) => {
  const violation = findPresetViolation(preset)
  if (violation) context.addIssue(violation)
})

export type FileReference = z.infer<typeof fileReferenceSchema>
export type Block = z.infer<typeof blockSchema>
export type PathInput = z.infer<typeof pathInputSchema>
export type Path = z.infer<typeof pathSchema>
export type PathLabel = Path['label']
export type BlockOverride = z.infer<typeof blockOverrideSchema>
export type Scene = z.infer<typeof sceneSchema>
export type Preset = z.infer<typeof presetShapeSchema>

export function parsePreset(data: unknown): Preset {
  return parseExternalData(presetSchema, data, 'This preset')
}
