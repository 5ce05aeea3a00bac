import type { Account } from '@tonekiln/rig/api/accounts'
import { createId, idSchema, timestampSchema } from '@tonekiln/rig/model/fields'
import { defineSetting } from '@tonekiln/rig/model/settings'
import { z } from 'zod'
import { getSetting, saveSetting } from '../settings'

const dataOwnerSchema = z.object({
  accountId: z.string(),
  email: z.string(),
  replicaId: idSchema,
  /** The highest server revision that sync has pulled. */
  cursor: z.int(),
  lastBackupAt: timestampSchema,
  /** The value of `readDataFingerprint` at that backup. */
  lastBackupFingerprint: z.number(),
})

export type DataOwner = z.infer<typeof dataOwnerSchema>

/**
 * The account that this install's records belong to. It outlives sign-out, and sync and automatic
 * backups run only while it matches the signed-in account.
 */
export const DATA_OWNER = defineSetting('dataOwner', 'install', dataOwnerSchema.nullable(), null)

export function createDataOwner({ id, email }: Account): DataOwner {
  return {
    accountId: id,
    email,
    replicaId: createId(),
    cursor: 0,
    lastBackupAt: 0,
    lastBackupFingerprint: 0,
  }
}

export function findDataOwner(account: Account): DataOwner | undefined {
  const owner = getSetting(DATA_OWNER)
  return owner?.accountId === account.id ? owner : undefined
}

export async function updateDataOwner(changes: Partial<DataOwner>): Promise<void> {
  const owner = getSetting(DATA_OWNER)
  if (owner) await saveSetting(DATA_OWNER, { ...owner, ...changes })
}
