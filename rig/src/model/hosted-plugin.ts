import { z } from 'zod'
import { MAX_CONTROL_VALUE } from '../catalog/blocks/hosted-plugin'
import { MAX_PLUGIN_CONTROLS, MAX_PLUGIN_STATE_LENGTH, MEGABYTE } from '../limits'
import { nameSchema } from './fields'

const MAX_ID_LENGTH = 1000
export const STATE_LIMIT_MESSAGE = `Limit: ${MAX_PLUGIN_STATE_LENGTH / MEGABYTE} MB of settings for a plug-in`

const externalIdSchema = z.string().min(1).max(MAX_ID_LENGTH)
const valueSchema = z.number().min(-MAX_CONTROL_VALUE).max(MAX_CONTROL_VALUE)

export const pluginParameterSchema = z
  .object({
    id: externalIdSchema,
    name: nameSchema,
    min: valueSchema,
    max: valueSchema,
    defaultValue: valueSchema,
    scale: z.enum(['linear', 'logarithmic', 'integer']),
  })
  .refine(
    ({ min, max, defaultValue, scale }) =>
      min < max &&
      defaultValue >= min &&
      defaultValue <= max &&
      (scale !== 'logarithmic' || min > 0),
    'a plug-in parameter has an impossible range'
  )

export const hostedPluginSchema = z.object({
  /** `format:identifier`. It selects among installed plug-ins, and is never a path or an address. */
  id: externalIdSchema,
  /** Lets a block say what is missing. */
  name: nameSchema,
  /** Opaque to all but the plug-in's host. Absent until the plug-in has first loaded. */
  state: z.string().max(MAX_PLUGIN_STATE_LENGTH, STATE_LIMIT_MESSAGE).optional(),
  /** The plug-in parameter that each of the block's controls drives, by control index. */
  controls: z.array(pluginParameterSchema.nullable()).max(MAX_PLUGIN_CONTROLS),
})

export type PluginParameter = z.infer<typeof pluginParameterSchema>
export type HostedPlugin = z.infer<typeof hostedPluginSchema>
