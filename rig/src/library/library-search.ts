import type { BlockDefinition } from '../catalog/definition'
import type { FileDetails, ModelFile } from '../model/library'
import { createTextSearch, normalizeText } from '../text-search'

export type FileKind = NonNullable<BlockDefinition['fileKind']>

export interface LibraryFilter {
  query?: string
  fileKind?: FileKind
}

const searchFiles = createTextSearch(({ name, maker, gear, architecture }: ModelFile) =>
  [name, maker, gear, architecture].join(' ')
)

export function getFileKind({ kind }: Pick<FileDetails, 'kind'>): FileKind {
  return kind === 'ir' ? 'impulse-response' : 'capture'
}

export function filterLibraryFiles(files: readonly ModelFile[], filter: LibraryFilter) {
  const { query = '', fileKind } = filter
  const candidates = fileKind ? files.filter((file) => getFileKind(file) === fileKind) : files
  return searchFiles(candidates, query)
}

/** Sorts by name with numbers in numeric order, so that "Gain 2" precedes "Gain 10". */
export function sortLibraryFiles(files: Iterable<ModelFile>): ModelFile[] {
  // One key a file: on Hermes every Intl.Collator comparison is a call into the platform.
  return Array.from(files, (file) => ({ file, key: `${createSortKey(file.name)}\0${file.id}` }))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map(({ file }) => file)
}

function createSortKey(name: string): string {
  return normalizeText(name).replace(/\d+/g, (digits) => digits.padStart(10, '0'))
}
