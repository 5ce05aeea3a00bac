import { JobCancelledError } from '@tonekiln/engine/jobs/job-context'
import { executeJob } from '@tonekiln/engine/jobs/jobs'
import type { CreateOfflineTransport } from '@tonekiln/engine/transport'
import type { JobRunner } from './job-runner'

/** Runs jobs on the calling thread, for platforms whose offline transport has its own thread. */
export function createInlineJobRunner(createOfflineTransport: CreateOfflineTransport): JobRunner {
  return {
    async runJob(name, input, { onProgress, signal } = {}) {
      function throwIfCancelled() {
        if (signal?.aborted) throw new JobCancelledError(`Job ${name} was cancelled`)
      }
      function reportProgress(fraction: number) {
        throwIfCancelled()
        onProgress?.(fraction)
      }

      throwIfCancelled()
      const result = await executeJob(name, input, { createOfflineTransport, reportProgress })
      throwIfCancelled()
      return result
    },
  }
}
