import { createTaskQueue } from '@/lib/task-queue'
import { getServices } from '@/services/services'
import { convertWriteError } from '@/services/storage/storage-errors'
import type { SqlDatabase, SqlValue } from '@/services/storage/storage-services'
import { applyMigrations } from './migrations'

type DatabaseTask<Result> = (database: SqlDatabase) => Promise<Result>

// Each page is a call to the file system, and a default page of 4 KiB holds one typical preset.
// The cache of 32 MiB lets a restore or sync of 10,000 presets write each page once.
const CONNECTION_PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA cache_size = -32768;
  PRAGMA foreign_keys = ON;
`

// Overlapping transactions on one connection would commit and roll back each other's rows.
const enqueueTask = createTaskQueue()
let connection: SqlDatabase | undefined

export function connectDatabase(): Promise<void> {
  return enqueueTask(async () => {
    const database = await getServices().openDatabase()
    await database.execute(CONNECTION_PRAGMAS)
    await commitAtomically(database, applyMigrations)
    connection = database
  })
}

/** Gives `task` sole use of the connection. A task that awaits another queued task deadlocks. */
export function runDatabaseTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
  return enqueueTask(() => {
    if (!connection) throw new Error('runDatabaseTask was called before connectDatabase')
    return task(connection)
  })
}

export function runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result> {
  return runDatabaseTask((database) => commitAtomically(database, task))
}

export function queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
  return runDatabaseTask((database) => database.query<Row>(sql, parameters))
}

/** The transaction itself, for a queued task that has more to do after the commit. */
export async function commitAtomically<Result>(
  database: SqlDatabase,
  task: DatabaseTask<Result>
): Promise<Result> {
  try {
    await database.execute('BEGIN IMMEDIATE')
    const result = await task(database)
    await database.execute('COMMIT')
    return result
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK fails.
    await database.execute('ROLLBACK').catch(() => undefined)
    throw convertWriteError(error)
  }
}
