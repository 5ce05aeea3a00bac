import { CryptoDigestAlgorithm, digest } from 'expo-crypto'
import { fileExchange } from './file-exchange'
import { fileStore } from './file-store'
import { openSqliteDatabase } from './sqlite-database'
import { startPhoneStorage } from './start-phone-storage'
import type { StorageServices } from './storage-services'

export function createStorageServices(): StorageServices {
  return {
    openDatabase: openSqliteDatabase,
    files: fileStore,
    fileExchange,
    computeSha256,
    ...startPhoneStorage(),
  }
}

async function computeSha256(bytes: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource))
}
