import { getDocumentAsync } from 'expo-document-picker'
import { createBlobSource } from './blob-source'
import { sanitizeFileName } from './file-paths'
import type { FileDropListener, FileExchange, PickedFile } from './storage-services'

/** A browser does not report when it has finished reading a download's URL. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000

export const fileExchange: FileExchange = {
  async pickFiles({ multiple }) {
    // With the default type, which is a wildcard, WebKitGTK's dialog hides every file.
    const { assets } = await getDocumentAsync({ multiple, base64: false, type: [] })
    return (assets ?? []).flatMap(({ file }) => (file ? createPickedFile(file) : []))
  },

  subscribeToDrops,

  async exportFile(name, mimeType, chunks) {
    // A browser can page Blobs out to disk, so a large export does not fill the heap.
    const parts: Blob[] = []
    for await (const chunk of chunks) parts.push(new Blob([chunk as BufferSource]))
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }))
    link.download = sanitizeFileName(name)
    link.click()
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS)
  },
}

function subscribeToDrops({ onDragChange, onDrop }: FileDropListener): () => void {
  const handleDragOver = (event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return
    event.preventDefault()
    onDragChange(true)
  }
  const handleDragLeave = (event: DragEvent) => {
    if (!event.relatedTarget) onDragChange(false)
  }
  const handleDrop = async (event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return
    event.preventDefault()
    onDragChange(false)
    const files = await Promise.all(Array.from(event.dataTransfer.items, listItemFiles))
    onDrop(files.flat().map(createPickedFile))
  }
  const controller = new AbortController()
  const { signal } = controller
  window.addEventListener('dragover', handleDragOver, { signal })
  window.addEventListener('dragleave', handleDragLeave, { signal })
  window.addEventListener('drop', handleDrop, { signal })
  return () => controller.abort()
}

async function listItemFiles(item: DataTransferItem): Promise<File[]> {
  const entry = item.webkitGetAsEntry()
  if (entry?.isDirectory) return listEntryFiles(entry)
  const file = item.getAsFile()
  return file ? [file] : []
}

async function listEntryFiles(entry: FileSystemEntry): Promise<File[]> {
  if (entry.isFile) {
    const fileEntry = entry as FileSystemFileEntry
    return [await new Promise<File>((resolve, reject) => fileEntry.file(resolve, reject))]
  }
  const reader = (entry as FileSystemDirectoryEntry).createReader()
  const readBatch = () =>
    new Promise<FileSystemEntry[]>((resolve, reject) => reader.readEntries(resolve, reject))
  const files: File[] = []
  for (let batch = await readBatch(); batch.length > 0; batch = await readBatch()) {
    for (const child of batch) files.push(...(await listEntryFiles(child)))
  }
  return files
}

function createPickedFile(file: File): PickedFile {
  return { name: file.name, ...createBlobSource(file) }
}
