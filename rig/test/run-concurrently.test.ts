import { setImmediate } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { runConcurrently } from '../src/run-concurrently'

test('runs as many calls at a time as allowed', async () => {
  const runningCounts = []
  let runningCount = 0
  await runConcurrently([1, 2, 3, 4], 2, async () => {
    runningCounts.push(++runningCount)
    await setImmediate()
    runningCount--
  })
  expect(runningCounts).toEqual([1, 2, 2, 2])
})

test('after a failure finishes the running calls and starts no other', async () => {
  const finishedItems = []
  const run = runConcurrently([1, 2, 3, 4], 2, async (item) => {
    if (item === 1) throw new Error('Failed')
    await setImmediate()
    finishedItems.push(item)
  })
  await expect(run).rejects.toThrow('Failed')
  expect(finishedItems).toEqual([2])
})
