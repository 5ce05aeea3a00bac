import type { StorageServices } from './storage-services'

export function createStorageServices(): StorageServices {
  return {}
}
