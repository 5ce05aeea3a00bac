import { z } from 'zod'
import { tempoSchema, timestampSchema } from './fields'
import { channelIndexSchema } from './preset'

export interface SettingDefinition<Value> {
  /** The stored name. Never changed once released. */
  key: string
  /** Backups and sync carry `shared` settings and never `install` ones. */
  scope: 'shared' | 'install'
  schema: z.ZodType<Value>
  defaultValue: Value
}

/** One shared setting as stored, backed up and synced. Its id is the setting's key. */
export const settingRecordSchema = z.object({
  id: z.string().regex(/^[a-zA-Z][a-zA-Z0-9]{0,63}$/),
  value: z.json(),
  updatedAt: timestampSchema,
})

export type SettingRecord = z.infer<typeof settingRecordSchema>
export type SettingValue<Definition> =
  Definition extends SettingDefinition<infer Value> ? Value : never

export function defineSetting<Value>(
  key: string,
  scope: SettingDefinition<Value>['scope'],
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>
): SettingDefinition<Value> {
  return { key, scope, schema, defaultValue }
}

export const TEMPO_MODE = defineSetting(
  'tempoMode',
  'shared',
  z.enum(['per_preset', 'global']),
  'per_preset'
)

export const GLOBAL_BPM = defineSetting('globalBpm', 'shared', tempoSchema, 120)

/** `params` holds values of the EQ block's parameters. */
export const GLOBAL_EQ = defineSetting(
  'globalEq',
  'shared',
  z.object({ isEnabled: z.boolean(), params: z.record(z.string(), z.number()) }),
  { isEnabled: false, params: {} }
)

export const WET_DUCK = defineSetting(
  'wetDuck',
  'shared',
  z.object({
    isEnabled: z.boolean(),
    depthDb: z.number().min(0).max(40),
    releaseMs: z.number().min(50).max(2000),
  }),
  { isEnabled: false, depthDb: 9, releaseMs: 400 }
)

export const FX_LOOP = defineSetting(
  'fxLoop',
  'install',
  z.object({ sendCh: channelIndexSchema.min(2), returnCh: channelIndexSchema }),
  { sendCh: 2, returnCh: 1 }
)
