import { createExpoModule, EventEmitter } from './stubs'

const DOCUMENT_DIRECTORY = 'file:///Documents/'
const CACHE_DIRECTORY = 'file:///Caches/'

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
          return files.read(uri, this.offset, length)
        },
        writeBytes: (bytes) => files.append(uri, bytes),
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
