import { openDatabaseAsync } from 'expo-sqlite'
import { acquireStorageLock } from './storage-lock'
import type { SqlDatabase } from './storage-services'

const DATABASE_NAME = 'tonekiln.db'

export async function openSqliteDatabase(): Promise<SqlDatabase> {
  await acquireStorageLock()
  const database = await openDatabaseAsync(DATABASE_NAME)
  return {
    execute: (script) => database.execAsync(script),
    async run(sql, parameters = []) {
      await database.runAsync(sql, parameters)
    },
    query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  }
}
