import { mkdirSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { Database } from '../db/database'

/** The database and the layout of the files beside it. Every path segment is an id or a hash. */
export class Storage {
  readonly database: Database
  readonly uploadDirectory: string
  private readonly dataDirectory: string

  constructor(dataDirectory: string) {
    this.dataDirectory = resolve(dataDirectory)
    this.uploadDirectory = join(this.dataDirectory, 'uploads')
    mkdirSync(join(this.dataDirectory, 'tones'), { recursive: true, mode: 0o700 })
    this.database = new Database(join(this.dataDirectory, 'tonekiln.sqlite'))
  }

  getUserDirectory(userId: string): string {
    return join(this.dataDirectory, 'users', userId)
  }

  getBackupPath(userId: string, backupId: string): string {
    return join(this.getUserDirectory(userId), 'backups', `${backupId}.zip`)
  }

  getMediaPath(userId: string, contentHash: string): string {
    return join(this.getUserDirectory(userId), 'media', contentHash)
  }

  getTonePath(contentHash: string): string {
    return join(this.dataDirectory, 'tones', contentHash)
  }
}
