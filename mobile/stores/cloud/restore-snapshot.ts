import { contentHashSchema, createId, idSchema, timestampSchema } from '@tonekiln/rig/model/fields'
import type { Preset } from '@tonekiln/rig/model/preset'
import { RECORD_KINDS } from '@tonekiln/rig/model/records'
import { defineSetting } from '@tonekiln/rig/model/settings'
import { listOwnedHashes } from '@tonekiln/rig/sync/media-references'
import { UserError } from '@tonekiln/rig/user-error'
import { strFromU8, strToU8 } from 'fflate'
import { z } from 'zod'
import type { RecordWrite } from '@/db/records'
import type { ReplicaRow } from '@/db/replica'
import { getServices } from '@/services/services'
import { listRecords } from '../records'
import { getSetting, saveSetting } from '../settings'
import type { DataOwner } from './data-owner'

/** What an install holds for one account. */
export interface Replica {
  rows: ReplicaRow[]
  drafts: Preset[]
  owner: DataOwner | null
}

/** What undoes a restore: the inverse of its edits, or everything that it replaced. */
export type RestoreSnapshot =
  { type: 'edits'; writes: RecordWrite[] } | ({ type: 'replica' } & Replica)

const SNAPSHOT_DIRECTORY = 'snapshots'
const SNAPSHOT_VERSION = 1

const lastRestoreSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  snapshotId: idSchema,
  restoredAt: timestampSchema,
  /** Media cleanup spares every hash that an install setting names. */
  contentHashes: z.array(contentHashSchema),
})

export const LAST_RESTORE = defineSetting(
  'lastRestore',
  'install',
  lastRestoreSchema.nullable(),
  null
)

/** Stores `snapshot`, then runs `commit`. If that fails, the previous snapshot stays in force. */
export async function commitWithSnapshot(
  snapshot: RestoreSnapshot,
  commit: () => Promise<void>
): Promise<void> {
  const previousRestore = getSetting(LAST_RESTORE)
  const snapshotId = createId()
  await getServices().files.write(getSnapshotPath(snapshotId), [strToU8(JSON.stringify(snapshot))])
  try {
    await saveSetting(LAST_RESTORE, {
      version: SNAPSHOT_VERSION,
      snapshotId,
      restoredAt: Date.now(),
      contentHashes: listOwnedHashes(RECORD_KINDS.flatMap((kind) => listRecords(kind))),
    })
    await commit()
  } catch (error) {
    await saveSetting(LAST_RESTORE, previousRestore)
    throw error
  } finally {
    await removeUnusedSnapshots()
  }
}

export async function readSnapshot(): Promise<RestoreSnapshot> {
  const lastRestore = getSetting(LAST_RESTORE)
  const source =
    lastRestore && (await getServices().files.open(getSnapshotPath(lastRestore.snapshotId)))
  if (!source) throw new UserError('There is no restore to undo.')
  return JSON.parse(strFromU8(await source.read(0, source.size)))
}

export async function discardSnapshot(): Promise<void> {
  await saveSetting(LAST_RESTORE, null)
  await removeUnusedSnapshots()
}

async function removeUnusedSnapshots(): Promise<void> {
  const { files } = getServices()
  for (const snapshotId of await files.list(SNAPSHOT_DIRECTORY)) {
    if (snapshotId !== getSetting(LAST_RESTORE)?.snapshotId)
      await files.remove(getSnapshotPath(snapshotId))
  }
}

function getSnapshotPath(snapshotId: string): string {
  return `${SNAPSHOT_DIRECTORY}/${snapshotId}`
}
