import type { JobInput, JobName, JobResult } from '@tonekiln/engine/jobs/jobs'

export interface JobOptions {
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void
  /** Aborting rejects the job with `JobCancelledError`. */
  signal?: AbortSignal
}

export interface JobRunner {
  /** A `UserError` thrown by the job arrives as a `UserError`. `input` stays usable. */
  runJob<Name extends JobName>(
    name: Name,
    input: JobInput<Name>,
    options?: JobOptions
  ): Promise<JobResult<Name>>
}
