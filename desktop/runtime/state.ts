import { MACRO_COUNT } from '@tonekiln/engine/protocol/automation'
import { parseExternalData } from '@tonekiln/rig/model/fields'
import { modelFileSchema } from '@tonekiln/rig/model/library'
import { presetSchema } from '@tonekiln/rig/model/preset'
import { WET_DUCK } from '@tonekiln/rig/model/settings'
import { UserError } from '@tonekiln/rig/user-error'
import { z } from 'zod'

export const MAX_KEPT_PROGRAMS = 8

const FORMAT = 'tonekiln-plugin-state'
const VERSION = 1
const SUBJECT = "This project's Tonekiln data"
/** Far above any real state. The schema takes about a kilobyte to report each invalid item. */
const MAX_ARRAY_ITEMS = 10_000

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() })

const keptProgramSchema = z.object({
  bankIndex: z.int().nonnegative(),
  program: z.int().nonnegative(),
  preset: presetSchema,
})

const stateSchema = z.object({
  preset: presetSchema,
  /** The app's settings that change the tone, so that the project sounds the same anywhere. */
  settings: z.object({ wetDuck: WET_DUCK.schema, inputLevelDbu: z.number().optional() }),
  macroTargets: z.array(z.string().nullable()).length(MACRO_COUNT),
  /** The values of these two host parameters, which `preset` already reflects. */
  hostScene: z.int32(),
  hostProgram: z.int32(),
  programs: z.array(keptProgramSchema).max(MAX_KEPT_PROGRAMS),
  /** `data` is the file as it was imported, in Base64. */
  files: z.array(z.object({ record: modelFileSchema, data: z.string() })),
})

export type KeptProgram = z.infer<typeof keptProgramSchema>
export type PluginState = z.infer<typeof stateSchema>

export function serializeState(state: PluginState): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, ...state })
}

/** Throws a `UserError` that names the cause. */
export function parseState(text: string): PluginState {
  const data = parseJson(text)
  if (parseExternalData(headerSchema, data, SUBJECT).version > VERSION) {
    throw new UserError(
      'This project was saved by a newer Tonekiln. Update the plug-in to play it.'
    )
  }
  if (countArrayItems(data) > MAX_ARRAY_ITEMS) throw new UserError(`${SUBJECT} is damaged.`)
  return parseExternalData(stateSchema, data, SUBJECT)
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch (cause) {
    throw new UserError(`${SUBJECT} is damaged.`, { cause })
  }
}

function countArrayItems(data: unknown): number {
  const pendingValues = [data]
  let itemCount = 0
  while (pendingValues.length > 0) {
    const value = pendingValues.pop()
    if (typeof value !== 'object' || value === null) continue
    if (Array.isArray(value)) itemCount += value.length
    for (const child of Object.values(value)) pendingValues.push(child)
  }
  return itemCount
}
