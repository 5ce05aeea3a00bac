import { splitIntoBatches } from '@tonekiln/rig/archive/file-batches'
import {
  deriveLibraryName,
  listImportCandidates,
  type ImportCandidate,
} from '@tonekiln/rig/library/import-candidates'
import { getTrimNotice } from '@tonekiln/rig/library/trim-notice'
import type { ModelFile } from '@tonekiln/rig/model/library'
import { UserError } from '@tonekiln/rig/user-error'
import { create } from 'zustand'
import { createTaskQueue } from '@/lib/task-queue'
import { getServices } from '@/services/services'
import type { PickedFile } from '@/services/storage/storage-services'
import { commitStagedFiles, stageLibraryFile, type ImportedFile } from './library'

export interface ImportResult {
  fileName: string
  outcome: 'added' | 'duplicate' | 'refused'
  file?: ModelFile
  /** The reason for a refusal, or a notice about a file that is in the library. */
  message?: string
}

export interface ImportProgress {
  fileName: string
  completedCount: number
  totalCount: number
}

interface ImportState {
  /** Present while an import runs. */
  progress?: ImportProgress
  /** Of the last import, and of any that were queued with it. */
  results: ImportResult[]
  isCancelled: boolean
}

interface StagedCandidate {
  fileName: string
  file: ModelFile
}

type StagingOutcome = { file: ModelFile } | { error: unknown }

/** Drawing the progress costs as much as importing a small file. */
const PROGRESS_INTERVAL_MS = 100

const enqueueImport = createTaskQueue()

export const useImportStore = create<ImportState>(() => ({ results: [], isCancelled: false }))

export async function pickAndImportFiles(): Promise<ModelFile[]> {
  return importFiles(await getServices().fileExchange.pickFiles({ multiple: true }))
}

/** Resolves to the files that are now in the library. Refusals go to `useImportStore`. */
export async function importFiles(pickedFiles: PickedFile[]): Promise<ModelFile[]> {
  if (pickedFiles.length === 0) return []
  if (!useImportStore.getState().progress) dismissImportResults()
  const results = await enqueueImport(() => runImport(pickedFiles))
  return results.flatMap(({ file }) => file ?? [])
}

/** Stops after the current batch of files. The files imported so far stay. */
export function cancelImport(): void {
  useImportStore.setState({ isCancelled: true })
}

export function dismissImportResults(): void {
  useImportStore.setState({ results: [] })
}

async function runImport(pickedFiles: PickedFile[]): Promise<ImportResult[]> {
  useImportStore.setState({
    progress: { fileName: pickedFiles[0].name, completedCount: 0, totalCount: pickedFiles.length },
    isCancelled: false,
  })
  const candidates: ImportCandidate[] = []
  for (const file of pickedFiles) candidates.push(...(await listCandidates(file)))

  const results = await importCandidates(candidates)
  useImportStore.setState((state) => ({
    progress: undefined,
    results: [...state.results, ...results],
  }))
  return results
}

/** A pack that cannot be opened becomes one candidate that is refused with the reason. */
function listCandidates(file: PickedFile): Promise<ImportCandidate[]> {
  return listImportCandidates(file.name, file).catch((error) => [
    { fileName: file.name, size: 0, readBytes: () => Promise.reject(error) },
  ])
}

/** Commits once a batch, because every commit redraws the library. */
async function importCandidates(candidates: ImportCandidate[]): Promise<ImportResult[]> {
  const results: ImportResult[] = []
  let reportTimeMs = 0
  for (const batch of splitIntoBatches(candidates)) {
    if (useImportStore.getState().isCancelled) break
    const pendingOutcomes = batch.map(stageCandidate)
    const staged: StagedCandidate[] = []
    for (const [index, { fileName }] of batch.entries()) {
      const completedCount = results.length + staged.length
      if (index === 0 || performance.now() - reportTimeMs > PROGRESS_INTERVAL_MS) {
        reportTimeMs = performance.now()
        useImportStore.setState({
          progress: { fileName, completedCount, totalCount: candidates.length },
        })
      }
      const outcome = await pendingOutcomes[index]
      if ('error' in outcome) results.push(describeRefusal(fileName, outcome.error))
      else staged.push({ fileName, file: outcome.file })
    }
    results.push(...(await commitGroup(staged)))
  }
  return results
}

async function stageCandidate({ fileName, readBytes }: ImportCandidate): Promise<StagingOutcome> {
  try {
    const request = { name: deriveLibraryName(fileName), bytes: await readBytes() }
    return { file: await stageLibraryFile(request) }
  } catch (error) {
    return { error }
  }
}

async function commitGroup(group: StagedCandidate[]): Promise<ImportResult[]> {
  try {
    const importedFiles = await commitStagedFiles(group.map(({ file }) => file))
    return group.map(({ fileName }, index) => describeImport(fileName, importedFiles[index]))
  } catch (error) {
    return group.map(({ fileName }) => describeRefusal(fileName, error))
  }
}

function describeImport(fileName: string, { file, isDuplicate }: ImportedFile): ImportResult {
  if (!isDuplicate) return { fileName, outcome: 'added', file, message: getTrimNotice(file) }
  const hasSameName = file.name === deriveLibraryName(fileName)
  const message = hasSameName ? undefined : `Already in your library as "${file.name}".`
  return { fileName, outcome: 'duplicate', file, message }
}

function describeRefusal(fileName: string, error: unknown): ImportResult {
  const message =
    error instanceof UserError ? error.message : `This file couldn't be read (${error}).`
  return { fileName, outcome: 'refused', message }
}
