import type { ReportProgress } from '@tonekiln/rig/backup/progress'
import { create } from 'zustand'
import { runWithRetainedMedia } from '@/db/media'

interface ActivityState {
  runningCount: number
  label: string
  percent: number
}

/** The backup or restore in progress. */
export const useActivityStore = create<ActivityState>(() => ({
  runningCount: 0,
  label: '',
  percent: 0,
}))

export function useIsBusy(): boolean {
  return useActivityStore(({ runningCount }) => runningCount > 0)
}

export async function runActivity<Result>(task: () => Promise<Result>): Promise<Result> {
  if (useActivityStore.getState().runningCount === 0) startPhase('Getting ready')
  useActivityStore.setState(({ runningCount }) => ({ runningCount: runningCount + 1 }))
  try {
    return await runWithRetainedMedia(task)
  } finally {
    useActivityStore.setState(({ runningCount }) => ({ runningCount: runningCount - 1 }))
  }
}

/** Progress is kept in whole percent, which bounds the renders of a phase. */
export function startPhase(label: string): ReportProgress {
  useActivityStore.setState({ label, percent: 0 })
  return (fraction) => {
    const percent = Math.floor(fraction * 100)
    if (percent !== useActivityStore.getState().percent)
      useActivityStore.setState({ label, percent })
  }
}
