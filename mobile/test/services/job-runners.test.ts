import { JobCancelledError } from '@tonekiln/engine/jobs/job-context'
import { executeJob } from '@tonekiln/engine/jobs/jobs'
import { UserError } from '@tonekiln/rig/user-error'
import { expose } from 'comlink'
import { setImmediate } from 'node:timers/promises'
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest'
import { createInlineJobRunner } from '@/services/audio/inline-job-runner'
import { createWorkerJobRunner } from '@/services/audio/web/worker-job-runner'

vi.mock('@tonekiln/engine/jobs/jobs', () => ({ executeJob: vi.fn() }))
vi.mock('@/services/audio/web/engine-files', () => ({
  WORKER_URL: 'worker.js',
  loadEngineModule: async () => ({}),
}))

/** A message channel with the worker's API on its far end, so values are cloned as in a browser. */
function FakeWorker() {
  const { port1, port2 } = new MessageChannel()
  const runJob = (_module, name, input, reportProgress) =>
    executeJob(name, input, { reportProgress })
  expose({ runJob }, port2)
  onTestFinished(() => port1.close())
  return Object.assign(port1, { terminate: () => port1.close() })
}

beforeEach(() => {
  vi.stubGlobal('navigator', { hardwareConcurrency: 2 })
  vi.stubGlobal('Worker', FakeWorker)
  vi.mocked(executeJob)
    .mockReset()
    .mockImplementation(async (_name, input) => input * 2)
})

describe.each([
  { name: 'inline', createRunner: () => createInlineJobRunner(vi.fn()) },
  { name: 'worker', createRunner: createWorkerJobRunner },
])('the $name job runner', ({ createRunner }) => {
  test('gives each of many concurrent jobs its own result', async () => {
    const runner = createRunner()
    const results = await Promise.all(
      [1, 2, 3, 4, 5].map((input) => runner.runJob('double', input))
    )
    expect(results).toEqual([2, 4, 6, 8, 10])
  })

  test("keeps a refusal's class", async () => {
    vi.mocked(executeJob).mockRejectedValue(new UserError('This file is empty.'))
    await expect(createRunner().runJob('double', 1)).rejects.toThrow(UserError)
  })

  test('does not start a job that is already cancelled', async () => {
    const job = createRunner().runJob('double', 1, { signal: AbortSignal.abort() })
    await expect(job).rejects.toThrow(JobCancelledError)
    expect(executeJob).not.toHaveBeenCalled()
  })

  test('runs the next job after one was cancelled halfway', async () => {
    const runner = createRunner()
    const controller = new AbortController()
    vi.mocked(executeJob).mockImplementationOnce(async (_name, _input, { reportProgress }) => {
      reportProgress(0.5)
      while (!controller.signal.aborted) await setImmediate()
    })
    const onProgress = (fraction) => fraction === 0.5 && controller.abort()
    const job = runner.runJob('double', 1, { onProgress, signal: controller.signal })
    await expect(job).rejects.toThrow(JobCancelledError)
    expect(await runner.runJob('double', 4)).toBe(8)
  })
})
