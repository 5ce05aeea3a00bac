import type { ByteSource, Chunks } from '@tonekiln/rig/archive/byte-source'
import type { ComputeCrc32 } from '@tonekiln/rig/archive/zip-writer'
import type { ComputeSha256 } from '@tonekiln/rig/content-hash'

export type SqlValue = string | number | null

export interface SqlDatabase {
  /** Runs one or more statements that take no parameters. */
  execute(script: string): Promise<void>
  run(sql: string, parameters?: SqlValue[]): Promise<void>
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>
}

/** What `FormData` and `XMLHttpRequest` stream from disk: a Blob in browsers, a URI on phones. */
export type UploadBody = Blob | { uri: string; name: string; type: string }

/** The app's private files. Every path is `directory/name`, and never contains a user's text. */
export interface FileStore {
  /** The file appears, or replaces its predecessor, only once all of `chunks` is written. */
  write(path: string, chunks: Chunks): Promise<void>
  open(path: string): Promise<ByteSource | undefined>
  /** Replaces a file at `destinationPath`. */
  move(sourcePath: string, destinationPath: string): Promise<void>
  /** Does nothing if the file does not exist. */
  remove(path: string): Promise<void>
  /** The names of the files in `directory`, without the directory. */
  list(directory: string): Promise<string[]>
  getUploadBody(path: string): Promise<UploadBody>
  /** Asks the system not to evict the app's data. Resolves to whether it agreed. */
  requestPersistence(): Promise<boolean>
}

export interface PickedFile extends ByteSource {
  name: string
}

export interface FileDropListener {
  onDragChange(isDragging: boolean): void
  onDrop(files: PickedFile[]): void
}

/** Moves files between the app and the rest of the device. */
export interface FileExchange {
  /** Resolves to an empty array if the user cancels. */
  pickFiles(options: { multiple: boolean }): Promise<PickedFile[]>
  /** Absent where files cannot be dragged onto the app. */
  subscribeToDrops?(listener: FileDropListener): () => void
  exportFile(name: string, mimeType: string, chunks: Chunks): Promise<void>
}

export interface StorageServices {
  /** Rejects with `StorageLockedError` while another instance of the app holds the database. */
  openDatabase(): Promise<SqlDatabase>
  /** Present where several processes share the storage, as the desktop app and plug-in editors do. */
  hasOtherWriters?(): Promise<boolean>
  files: FileStore
  fileExchange: FileExchange
  computeSha256: ComputeSha256
  /** Present where JavaScript has no JIT. */
  computeCrc32?: ComputeCrc32
}
