import type { StorageServices } from './storage-services'

export function startPhoneStorage(): Partial<StorageServices> {
  return {}
}
