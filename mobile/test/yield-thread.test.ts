import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { yieldThreadIfDue } from '@/services/storage/yield-thread'

const requestIdleCallback = vi.fn()
let timeMs = 0

beforeEach(() => {
  timeMs += 1000
  vi.useFakeTimers({ toFake: ['setTimeout'] })
  vi.spyOn(performance, 'now').mockImplementation(() => timeMs)
  vi.stubGlobal('requestIdleCallback', requestIdleCallback.mockReset())
})

afterEach(() => {
  vi.useRealTimers()
  vi.restoreAllMocks()
})

/** Returns a function that says whether the caller has resumed. */
function startYield() {
  let hasResumed = false
  void yieldThreadIfDue().then(() => (hasResumed = true))
  return () => new Promise((resolve) => setImmediate(() => resolve(hasResumed)))
}

test('long work waits for a later task', async () => {
  const checkResumed = startYield()
  expect(await checkResumed()).toBe(false)
})

test('it resumes on a thread that is never idle', async () => {
  const checkResumed = startYield()
  vi.runAllTimers()
  expect(await checkResumed()).toBe(true)
})

test('it resumes while timers are paused', async () => {
  requestIdleCallback.mockImplementation((callback) => callback())
  const checkResumed = startYield()
  expect(await checkResumed()).toBe(true)
})

test('work that has just yielded goes on at once', async () => {
  const firstYield = yieldThreadIfDue()
  vi.runAllTimers()
  await firstYield
  const checkResumed = startYield()
  expect(await checkResumed()).toBe(true)
})
