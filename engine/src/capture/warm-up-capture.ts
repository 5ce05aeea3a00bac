import type { JobContext } from '../jobs/job-context'
import { runCaptureTask } from './capture-tasks'

/** Sets the length of the run. A capture's kernels are the same at every rate. */
const SAMPLE_RATE = 48_000

/** Runs a prepared capture, so that a just-in-time compiler optimizes the kernels that it uses. */
export async function warmUpCapture(
  { program }: { program: Uint8Array },
  { createOfflineTransport }: JobContext
): Promise<void> {
  const capture = { program, sampleRate: SAMPLE_RATE }
  await runCaptureTask('settle-capture', capture, createOfflineTransport)
}
