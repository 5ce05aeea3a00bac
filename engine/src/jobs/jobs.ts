import { prepareBuiltInRiff, prepareClip } from '../analysis/clips'
import { compareLevels } from '../analysis/match-level'
import { measureScenes } from '../analysis/measure-scenes'
import { warmUpCapture } from '../capture/warm-up-capture'
import { inspectLibraryFile } from '../library-file'
import { measureLoad } from '../measure-load'
import { prepareResource, type PreparationRequest, type SourceFile } from '../prepare-resource'
import { editTone } from '../tone-edit/edit-tone'
import { analyzeTarget } from '../tone-match/analyze-target'
import { measureBuiltInCabinets, measureImpulseResponse } from '../tone-match/cabinets'
import { fitCabinet, fitEqualizers } from '../tone-match/fit-candidate'
import { profileCapture } from '../tone-match/profile-capture'
import type { JobContext } from './job-context'

/**
 * Work that is too slow for the UI thread. To add a job, list an async function of
 * `(input, context)` whose input and result survive structured cloning.
 */
const JOBS = {
  inspectLibraryFile: ({ bytes }: { bytes: Uint8Array }, context: JobContext) =>
    inspectLibraryFile(bytes, context.createOfflineTransport),
  prepareResource: (
    input: { request: PreparationRequest; file: SourceFile },
    context: JobContext
  ) => prepareResource(input.request, input.file, context.createOfflineTransport),
  warmUpCapture,
  measureLoad,
  prepareClip,
  prepareBuiltInRiff,
  compareLevels,
  measureScenes,
  analyzeTarget,
  profileCapture,
  measureBuiltInCabinets,
  measureImpulseResponse,
  fitCabinet,
  fitEqualizers,
  editTone,
} satisfies Record<string, (input: never, context: JobContext) => unknown>

export type JobName = keyof typeof JOBS
export type JobInput<Name extends JobName> = Parameters<(typeof JOBS)[Name]>[0]
export type JobResult<Name extends JobName> =
  ReturnType<(typeof JOBS)[Name]> extends Promise<infer Result> ? Result : never

export function executeJob<Name extends JobName>(
  name: Name,
  input: JobInput<Name>,
  context: JobContext
): Promise<JobResult<Name>> {
  const job = JOBS[name] as (input: unknown, context: JobContext) => Promise<JobResult<Name>>
  return job(input, context)
}
