import { JobCancelledError } from '@tonekiln/engine/jobs/job-context'
import type { JobInput, JobName, JobResult } from '@tonekiln/engine/jobs/jobs'
import type { JobWorkerApi } from '@tonekiln/engine/web/job-worker-api'
import { clamp } from '@tonekiln/rig/numbers'
import { UserError } from '@tonekiln/rig/user-error'
import { proxy, wrap, type Remote } from 'comlink'
import type { JobOptions, JobRunner } from '../job-runner'
import { loadEngineModule, WORKER_URL } from './engine-files'

interface JobWorker {
  thread: Worker
  api: Remote<JobWorkerApi>
}

/** A slot's worker starts on first use, and again after a cancellation. */
interface WorkerSlot {
  worker?: JobWorker
}

/** At least two, so that one long job cannot delay a preset's files. */
const MIN_WORKERS = 2
const MAX_WORKERS = 4
/** The UI thread and the audio thread. */
const RESERVED_CORES = 2

export function createWorkerJobRunner(): JobRunner {
  const slotCount = clamp(navigator.hardwareConcurrency - RESERVED_CORES, MIN_WORKERS, MAX_WORKERS)
  const idleSlots: WorkerSlot[] = Array.from({ length: slotCount }, () => ({}))
  const waitingJobs: ((slot: WorkerSlot) => void)[] = []

  return {
    async runJob(name, input, options = {}) {
      const module = await loadEngineModule()
      const slot =
        idleSlots.pop() ?? (await new Promise<WorkerSlot>((resolve) => waitingJobs.push(resolve)))
      try {
        return await runInSlot(slot, module, name, input, options)
      } finally {
        const startNextJob = waitingJobs.shift()
        if (startNextJob) startNextJob(slot)
        else idleSlots.push(slot)
      }
    },
  }
}

function runInSlot<Name extends JobName>(
  slot: WorkerSlot,
  module: WebAssembly.Module,
  name: Name,
  input: JobInput<Name>,
  { onProgress, signal }: JobOptions
): Promise<JobResult<Name>> {
  const lifetime = new AbortController()
  const result = new Promise((resolve, reject) => {
    const cancellation = new JobCancelledError(`Job ${name} was cancelled`)
    if (signal?.aborted) return reject(cancellation)
    const { thread, api } = (slot.worker ??= startWorker())

    // Only termination interrupts a worker that is inside a long computation.
    function terminateJob(error: Error) {
      thread.terminate()
      slot.worker = undefined
      reject(error)
    }
    // Progress travels on its own port, so it can arrive after the result.
    function reportProgress(fraction: number) {
      if (!lifetime.signal.aborted) onProgress?.(fraction)
    }

    signal?.addEventListener('abort', () => terminateJob(cancellation), { signal: lifetime.signal })
    thread.onerror = ({ message = `${WORKER_URL} did not load` }) =>
      terminateJob(new Error(`The worker of job ${name} failed: ${message}`))
    api.runJob(module, name, input, proxy(reportProgress)).then(resolve, reject)
  })
  return result.catch(rethrowWithClass).finally(() => lifetime.abort()) as Promise<JobResult<Name>>
}

function startWorker(): JobWorker {
  const thread = new Worker(WORKER_URL, { type: 'module' })
  return { thread, api: wrap<JobWorkerApi>(thread) }
}

/** An error that crosses threads keeps its name but not its class. */
function rethrowWithClass(error: unknown): never {
  throw error instanceof Error && error.name === 'UserError' ? new UserError(error.message) : error
}
