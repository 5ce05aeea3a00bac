import { createExpoModule, EventEmitter } from './stubs'

const DOCUMENT_DIRECTORY = 'file:///Documents/'
const CACHE_DIRECTORY = 'file:///Caches/'
/** Stands for Android's Java heap, which every read and write passes through. */
const HEAP_BYTES = 6_000_000

/** The native side of expo-file-system. It refuses what that package's Swift and Kotlin refuse. */
export function createFileSystemModule({ files, sendRequest }) {
  files.createDirectory(DOCUMENT_DIRECTORY)
  files.createDirectory(CACHE_DIRECTORY)

  class FileSystemPath {
    constructor(public uri: string) {}

    validatePath() {}

    get exists() {
      return files.exists(this.uri)
    }

    delete() {
      files.remove(this.uri)
    }
  }

  class FileSystemDirectory extends FileSystemPath {
    create({ idempotent = false } = {}) {
      if (!idempotent) requireAbsence(this)
      files.createDirectory(this.uri)
    }

    listAsRecords() {
      return files.list(this.uri)
    }
  }

  class FileSystemFile extends FileSystemPath {
    get size() {
      return files.getSize(this.uri)
    }

    create({ intermediates = false, overwrite = false } = {}) {
      if (!overwrite) requireAbsence(this)
      if (intermediates) files.createDirectory(this.uri.replace(/[^/]+$/, ''))
      files.write(this.uri, new Uint8Array())
    }

    async copy(destination, { overwrite = false } = {}) {
      if (!overwrite) requireAbsence(destination)
      await files.copy(this.uri, destination.uri)
    }

    async move(destination, { overwrite = false } = {}) {
      if (!overwrite) requireAbsence(destination)
      await files.move(this.uri, destination.uri)
      this.uri = destination.uri
    }

    open() {
      const { uri } = this
      return {
        offset: 0,
        readBytes(length) {
          requireHeapSpace(length)
          const bytes = files.read(uri, this.offset, length)
          this.offset += bytes.length
          return bytes
        },
        writeBytes(bytes) {
          requireHeapSpace(bytes.length)
          files.append(uri, bytes)
        },
        close() {},
      }
    }
  }

  class FileSystemUploadTask extends EventEmitter {
    async start(url, file, { httpMethod, headers, fieldName, parameters }) {
      const form = { parameters, fieldName, uri: file.uri }
      const response = await sendRequest({ method: httpMethod, url, headers, form })
      this.emit('progress', { bytesSent: file.size, totalBytes: file.size })
      return { status: response.status, headers: response.headers, body: response.text }
    }
  }

  return createExpoModule({
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    FileSystemDirectory,
    FileSystemFile,
    FileSystemUploadTask,
  })
}

function requireAbsence({ exists, uri }) {
  if (exists) throw new Error(`${uri} already exists`)
}

function requireHeapSpace(byteCount) {
  if (byteCount > HEAP_BYTES) throw new Error(`OutOfMemoryError: byteCount is ${byteCount}`)
}
