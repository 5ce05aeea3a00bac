import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { ProcessTimer } from '../../web/process-timer'

const QUANTA_PER_SECOND = 375
const DEADLINE_MILLISECONDS = 1000 / QUANTA_PER_SECOND
/** Irrational, so that quanta start at every fraction of a millisecond. */
const IDLE_MILLISECONDS = Math.SQRT2

let time
let timer

beforeEach(() => {
  time = 0
  timer = new ProcessTimer(DEADLINE_MILLISECONDS)
  vi.spyOn(Date, 'now').mockImplementation(() => Math.floor(time))
  runQuanta({ seconds: 2, quantumMilliseconds: 0.3 })
})

afterEach(() => vi.restoreAllMocks())

test('measures a time that is shorter than one tick of the clock', () => {
  runQuanta({ seconds: 60, quantumMilliseconds: 0.3 })
  expect(timer.meanMilliseconds).toBeCloseTo(0.3, 1)
})

test('reads the clock fewer than 15 times a second at a steady load', () => {
  Date.now.mockClear()
  runQuanta({ seconds: 10, quantumMilliseconds: 0.3 })
  expect(Date.now.mock.calls.length).toBeLessThan(150)
})

test('follows a new load within two seconds of a burst', () => {
  timer.startBurst()
  runQuanta({ seconds: 2, quantumMilliseconds: 1.2 })
  expect(timer.meanMilliseconds).toBeCloseTo(1.2, 1)
})

test('notices an overload within two seconds by itself', () => {
  runQuanta({ seconds: 2, quantumMilliseconds: 3 })
  expect(timer.meanMilliseconds).toBeGreaterThan(DEADLINE_MILLISECONDS)
})

function runQuanta({ seconds, quantumMilliseconds }) {
  for (let index = 0; index < seconds * QUANTA_PER_SECOND; index++) {
    timer.runQuantum(() => (time += quantumMilliseconds))
    time += IDLE_MILLISECONDS
  }
}
