import Sqlite from 'better-sqlite3'
import { MIGRATIONS } from './migrations'

/** A migrated SQLite connection that prepares each statement once. */
export class Database {
  private readonly connection: Sqlite.Database
  private readonly statements = new Map<string, Sqlite.Statement>()

  constructor(path: string) {
    this.connection = new Sqlite(path)
    // A default page of 4 KiB holds one or two presets. This applies only to a new database.
    this.connection.pragma('page_size = 16384')
    this.connection.pragma('journal_mode = WAL')
    // Files are deleted after a commit, so a commit has to survive a power cut.
    this.connection.pragma('synchronous = FULL')
    this.connection.pragma('foreign_keys = ON')
    this.applyMigrations()
  }

  getRow<Row>(sql: string, ...parameters: unknown[]): Row | undefined {
    return this.prepareStatement(sql).get(...parameters) as Row | undefined
  }

  listRows<Row>(sql: string, ...parameters: unknown[]): Row[] {
    return this.prepareStatement(sql).all(...parameters) as Row[]
  }

  iterateRows<Row>(sql: string, ...parameters: unknown[]): Iterable<Row> {
    return this.prepareStatement(sql).iterate(...parameters) as Iterable<Row>
  }

  /** Returns the number of changed rows. */
  runStatement(sql: string, ...parameters: unknown[]): number {
    return this.prepareStatement(sql).run(...parameters).changes
  }

  runTransaction<Result>(work: () => Result): Result {
    return this.connection.transaction(work).immediate()
  }

  close(): void {
    this.connection.close()
  }

  private prepareStatement(sql: string): Sqlite.Statement {
    const statement = this.statements.get(sql) ?? this.connection.prepare(sql)
    this.statements.set(sql, statement)
    return statement
  }

  private applyMigrations(): void {
    this.runTransaction(() => {
      const version = Number(this.connection.pragma('user_version', { simple: true }))
      if (version > MIGRATIONS.length) {
        throw new Error(
          `Schema version ${version} is newer than this server's ${MIGRATIONS.length}`
        )
      }
      for (const migration of MIGRATIONS.slice(version)) this.connection.exec(migration)
      this.connection.pragma(`user_version = ${MIGRATIONS.length}`)
    })
  }
}
