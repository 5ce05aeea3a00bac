import { UserError } from '@tonekiln/rig/user-error'

/** Matches the disk-full messages of SQLite, browsers, Android, iOS and Node. */
const DISK_FULL_PATTERN = /disk is full|quota|no space|enough space|out of space|ENOSPC/i

export class StorageLockedError extends UserError {
  constructor() {
    super('Tonekiln is already open in another tab.')
  }
}

class StorageWriteError extends UserError {
  constructor(cause: unknown) {
    super(
      DISK_FULL_PATTERN.test(String(cause))
        ? "Couldn't save: this device's storage is full. Free some space and try again."
        : "Couldn't save to this device's storage. Check that it has free space and try again.",
      { cause }
    )
  }
}

export function convertWriteError(error: unknown): UserError {
  return error instanceof UserError ? error : new StorageWriteError(error)
}
