import type { JobInput, JobName } from '../src/jobs/jobs'

export interface JobWorkerApi {
  /** Sharing the page's `module` also shares the machine code that a job has warmed up. */
  runJob(
    module: WebAssembly.Module,
    name: JobName,
    input: JobInput<JobName>,
    reportProgress: (fraction: number) => void
  ): Promise<unknown>
}
