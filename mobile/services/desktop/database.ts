import type { SqlDatabase, SqlValue } from '../storage/storage-services'
import { connectTopic, type BridgeMethod } from './bridge'

const callSql = connectTopic<{
  open: BridgeMethod
  execute: BridgeMethod<{ script: string }>
  query: BridgeMethod<{ sql: string; parameters: SqlValue[] }, { rows: unknown[] }>
}>('sql')

const callWriters = connectTopic<{ findOthers: BridgeMethod<object, { hasOthers: boolean }> }>(
  'writers'
)

export async function openDatabase(): Promise<SqlDatabase> {
  await callSql('open', {})
  return {
    execute: async (script) => void (await callSql('execute', { script })),
    run: async (sql, parameters) => void (await queryRows(sql, parameters)),
    query: queryRows,
  }
}

export async function hasOtherWriters(): Promise<boolean> {
  return (await callWriters('findOthers', {})).hasOthers
}

async function queryRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
  return (await callSql('query', { sql, parameters })).rows as Row[]
}
