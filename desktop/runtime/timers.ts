import { callNative } from './native'

const callbacks = new Map<number, () => unknown>()
let lastTimerId = 0

/** QuickJS's `setTimeout`. Nothing here cancels a timer. */
export function startTimer(callback: () => unknown, delayMs: number): void {
  callbacks.set(++lastTimerId, callback)
  callNative('control.startTimer', { timerId: lastTimerId, delayMs })
}

export function runTimer({ timerId }: { timerId: number }): unknown {
  const callback = callbacks.get(timerId)
  callbacks.delete(timerId)
  return callback?.()
}
