import { createHash } from 'node:crypto'
import { readdir, readFile, stat } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { MAX_NAME_LENGTH } from '@tonekiln/rig/limits'
import { createId } from '@tonekiln/rig/model/fields'
import type { FileReference } from '@tonekiln/rig/model/preset'
import type { JobContext } from '../src/jobs/job-context'
import { executeJob } from '../src/jobs/jobs'
import type { MatchServices } from '../src/tone-match/match-tone'
import { createOfflineTransport } from './offline-transport'

export const JOB_CONTEXT: JobContext = { createOfflineTransport, reportProgress: () => undefined }

/** Leaves out the `._` files that macOS writes beside each file on other file systems. */
const FILE_NAME_PATTERN = /^(?!\._).*\.(nam|wav)$/i

/** The .nam and .wav files in and below `directory`, as a library for `matchTone`. */
export async function openCaptureDirectory(directory: string) {
  const paths = new Map<FileReference, string>()
  for (const path of (await readdir(directory, { recursive: true })).sort()) {
    if (!FILE_NAME_PATTERN.test(basename(path))) continue
    if ((await stat(join(directory, path))).isFile()) paths.set(createReference(path), path)
  }
  const getRelativePath = (file: FileReference) => paths.get(file) ?? file.name
  const listFiles = (extension: string) =>
    [...paths.keys()].filter((file) => getRelativePath(file).toLowerCase().endsWith(extension))
  const services: MatchServices = {
    runJob: (name, input) => executeJob(name, input, JOB_CONTEXT),
    readFile: async (file) => ({ bytes: await readFile(join(directory, getRelativePath(file))) }),
    openProfileCache: async () => (_file, compute) => compute(),
    getCabinetResponse: (_file, compute) => compute(),
  }
  return {
    captures: listFiles('.nam'),
    impulseResponses: listFiles('.wav'),
    services,
    getRelativePath,
  }
}

/** The hash only has to tell the files apart, so it is taken of the path. */
function createReference(path: string): FileReference {
  const contentHash = createHash('sha256').update(path).digest('hex')
  return { modelFileId: createId(), contentHash, name: basename(path).slice(0, MAX_NAME_LENGTH) }
}
