import { UserError } from '@tonekiln/rig/user-error'
import { create } from 'zustand'
import type { JobOptions } from '@/services/audio/job-runner'

export type TaskOptions = Required<JobOptions>

interface AnalysisTaskState {
  /** Set while a task runs. */
  label?: string
  /** From 0 to 1. */
  progress: number
  /** Why the last task was refused. */
  errorMessage?: string
}

let runningTask: AbortController | undefined

/** The one recording or analysis that the tone screens run at a time. */
export const useAnalysisTaskStore = create<AnalysisTaskState>(() => ({ progress: 0 }))

export function useIsAnalyzing(): boolean {
  return useAnalysisTaskStore(({ label }) => label !== undefined)
}

/** Cancels any earlier task. Resolves to undefined if this one is cancelled or refused. */
export async function runAnalysisTask<Result>(
  label: string,
  task: (options: TaskOptions) => Promise<Result>
): Promise<Result | undefined> {
  cancelAnalysisTask()
  runningTask = new AbortController()
  const { signal } = runningTask
  const onProgress = (progress: number) => {
    if (!signal.aborted) useAnalysisTaskStore.setState({ progress })
  }
  useAnalysisTaskStore.setState({ label })
  try {
    const result = await task({ signal, onProgress })
    return signal.aborted ? undefined : result
  } catch (error) {
    if (signal.aborted) return undefined
    if (!(error instanceof UserError)) throw error
    useAnalysisTaskStore.setState({ errorMessage: error.message })
    return undefined
  } finally {
    if (!signal.aborted) stopRunningTask()
  }
}

export function cancelAnalysisTask(): void {
  stopRunningTask()
  useAnalysisTaskStore.setState({ errorMessage: undefined })
}

/** Aborting also ends the jobs that a failed task has left running. */
function stopRunningTask(): void {
  runningTask?.abort()
  useAnalysisTaskStore.setState({ label: undefined, progress: 0 })
}
