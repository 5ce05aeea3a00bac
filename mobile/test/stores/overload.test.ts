import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { useAudioStore } from '@/stores/audio'
import { bindOverloadMonitor } from '@/stores/overload'

let publishMeters
let unbind

beforeEach(() => {
  vi.useFakeTimers()
  useAudioStore.setState({ underrunCount: 0 })
  unbind = bindOverloadMonitor({
    on(_name, listener) {
      publishMeters = listener
      return vi.fn()
    },
  })
})

afterEach(() => {
  unbind()
  vi.useRealTimers()
})

test('one burst of underruns is not an overload', () => {
  useAudioStore.setState({ underrunCount: 50 })
  vi.advanceTimersByTime(3000)
  expect(useAudioStore.getState().isOverloaded).toBe(false)
})

test('a load that stays near the limit is an overload, also where underruns are not reported', () => {
  publishMeters({ dspLoad: 0.95 })
  vi.advanceTimersByTime(3000)
  expect(useAudioStore.getState().isOverloaded).toBe(true)
})

test('an overload ends after five seconds at a safe load', () => {
  publishMeters({ dspLoad: 0.95 })
  vi.advanceTimersByTime(3000)
  publishMeters({ dspLoad: 0.4 })
  vi.advanceTimersByTime(5000)
  expect(useAudioStore.getState().isOverloaded).toBe(false)
})
