import type { CreateOfflineTransport } from '../transport'

/** What a platform gives to a running job. */
export interface JobContext {
  createOfflineTransport: CreateOfflineTransport
  /** `fraction` runs from 0 to 1. Throws `JobCancelledError` once the job has been cancelled. */
  reportProgress(fraction: number): void
}

export class JobCancelledError extends Error {
  override name = 'JobCancelledError'
}
