import * as fs from 'node:fs'
import { copyFile, rename } from 'node:fs/promises'
import { join } from 'node:path'

/** The phone's storage, by URI, kept under `rootDirectory`. */
export function createDeviceFiles(rootDirectory: string) {
  const getPath = (uri) => join(rootDirectory, decodeURIComponent(new URL(uri).pathname))
  return {
    exists: (uri) => fs.existsSync(getPath(uri)),
    getSize: (uri) => fs.statSync(getPath(uri)).size,
    createDirectory: (uri) => void fs.mkdirSync(getPath(uri), { recursive: true }),
    remove: (uri) => fs.rmSync(getPath(uri), { recursive: true }),
    copy: (uri, destinationUri) => copyFile(getPath(uri), getPath(destinationUri)),
    move: (uri, destinationUri) => rename(getPath(uri), getPath(destinationUri)),
    write: (uri, bytes) => fs.writeFileSync(getPath(uri), bytes),
    append: (uri, bytes) => fs.appendFileSync(getPath(uri), bytes),

    read(uri, offset = 0, length = fs.statSync(getPath(uri)).size) {
      const bytes = new Uint8Array(length)
      const descriptor = fs.openSync(getPath(uri), 'r')
      const readCount = fs.readSync(descriptor, bytes, 0, length, offset)
      fs.closeSync(descriptor)
      return bytes.subarray(0, readCount)
    },

    list: (uri) =>
      fs.readdirSync(getPath(uri), { withFileTypes: true }).map((entry) => ({
        uri: `${uri.replace(/\/$/, '')}/${encodeURIComponent(entry.name)}`,
        isDirectory: entry.isDirectory(),
      })),
  }
}
