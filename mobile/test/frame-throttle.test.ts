import { afterEach, expect, test, vi } from 'vitest'
import { createFrameThrottle } from '@/lib/use-frame-throttle'

afterEach(() => vi.unstubAllGlobals())

test('only the first value of a frame is delivered at once', () => {
  expect(pushValues([1, 2, 3]).delivered).toEqual([1])
})

test('the next frame delivers the latest value', () => {
  const { delivered, runFrame } = pushValues([1, 2, 3])
  runFrame()
  expect(delivered).toEqual([1, 3])
})

test('a flushed value is not delivered again', () => {
  const { throttle, delivered, runFrame } = pushValues([1, 2])
  throttle.flush()
  expect(delivered).toEqual([1, 2])
  runFrame()
  expect(delivered).toEqual([1, 2])
})

test('a value waits for frameInterval frames', () => {
  const { delivered, runFrame } = pushValues([1, 2], 2)
  runFrame()
  expect(delivered).toEqual([1])
  runFrame()
  expect(delivered).toEqual([1, 2])
})

function pushValues(values, frameInterval = 1) {
  const frameCallbacks = []
  vi.stubGlobal('requestAnimationFrame', (callback) => frameCallbacks.push(callback))
  const delivered = []
  const throttle = createFrameThrottle((value) => delivered.push(value), frameInterval)
  for (const value of values) throttle.push(value)
  return {
    throttle,
    delivered,
    runFrame: () => frameCallbacks.splice(0).forEach((callback) => callback()),
  }
}
