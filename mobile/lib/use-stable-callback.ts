import { useCallback, useLayoutEffect, useRef } from 'react'

/** Returns a function with a constant identity that calls the latest `callback`. */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...callArguments: Arguments) => Result
): (...callArguments: Arguments) => Result {
  const callbackRef = useRef(callback)
  useLayoutEffect(() => {
    callbackRef.current = callback
  })
  return useCallback((...callArguments) => callbackRef.current(...callArguments), [])
}
