import type { RecordKind, RecordOf } from '@tonekiln/rig/model/records'
import { parseRecordRow, type RecordRow } from '@/db/records'

const parseCache = new WeakMap<RecordRow, RecordOf<RecordKind> | undefined>()

/**
 * The records of one kind by id. Immutable. A row is validated when it is first read, so that the
 * first sound does not wait for thousands of presets. A row that fails validation is left out.
 */
export class RecordMap<Kind extends RecordKind> {
  private records?: RecordOf<Kind>[]
  private unvalidatedIds?: string[]

  constructor(private readonly rows: ReadonlyMap<string, RecordRow> = new Map()) {}

  get size(): number {
    return this.values().length
  }

  /** An upper bound of `size` that validates no row. */
  get rowCount(): number {
    return this.rows.size
  }

  /** The number of rows that are damaged or from a newer version. */
  get unreadableCount(): number {
    return this.rowCount - this.size
  }

  get(id: string): RecordOf<Kind> | undefined {
    const row = this.rows.get(id)
    if (!row) return undefined
    if (!parseCache.has(row)) parseCache.set(row, parseRecordRow(row))
    return parseCache.get(row) as RecordOf<Kind> | undefined
  }

  /** The stored JSON, also of a row that fails validation. */
  getBody(id: string): string | null {
    return this.rows.get(id)?.body ?? null
  }

  has(id: string): boolean {
    return this.get(id) !== undefined
  }

  values(): readonly RecordOf<Kind>[] {
    this.records ??= Array.from(this.rows.keys(), (id) => this.get(id)).filter(
      (record) => record !== undefined
    )
    return this.records
  }

  /** Returns whether every row is validated before `performance.now()` passes `deadlineMs`. */
  validateUntil(deadlineMs: number): boolean {
    if (this.records) return true
    const ids = (this.unvalidatedIds ??= [...this.rows.values()]
      .filter((row) => !parseCache.has(row))
      .map(({ id }) => id))
    for (let id = ids.pop(); id !== undefined; id = ids.pop()) {
      this.get(id)
      if (performance.now() > deadlineMs) return false
    }
    return true
  }

  /** Applies changed rows and tombstones. Returns this map if they change nothing. */
  applyRows(changedRows: RecordRow[]): RecordMap<Kind> {
    if (changedRows.every((row) => isCurrentRow(this.rows, row))) return this
    const rows = new Map(this.rows)
    for (const row of changedRows) {
      if (row.body === null) rows.delete(row.id)
      else if (!isCurrentRow(rows, row)) rows.set(row.id, row)
    }
    return new RecordMap(rows)
  }

  /** As `applyRows`, and also removes the records that `allRows` lacks. */
  replaceRows(allRows: RecordRow[]): RecordMap<Kind> {
    const ids = new Set(allRows.map(({ id }) => id))
    const removedRows = [...this.rows.values()].filter(({ id }) => !ids.has(id))
    return this.applyRows([...allRows, ...removedRows.map((row) => ({ ...row, body: null }))])
  }
}

/** Spares `row` its validation. `record` is the validated value that `row.body` was made from. */
export function cacheValidatedRecord(row: RecordRow, record: RecordOf<RecordKind>): void {
  parseCache.set(row, { ...record, updatedAt: row.updatedAt })
}

function isCurrentRow(rows: ReadonlyMap<string, RecordRow>, row: RecordRow): boolean {
  const currentRow = rows.get(row.id)
  if (!currentRow) return row.body === null
  return currentRow.updatedAt === row.updatedAt && currentRow.body === row.body
}
