import { readFileSync } from 'node:fs'
import { constants, createContext, Script } from 'node:vm'
import { installExpo } from './expo'
import { installReactNative } from './react-native'

const FRAME_MS = 16

const compiledScripts = new Map<string, Script>()

/** Runs an exported bundle in a context without Node's globals, and mounts the app. */
export function runBundle(bundlePath: string, device) {
  const global = createContext(constants.DONT_CONTEXTIFY)
  const { stop, ...scheduling } = createScheduling()
  installHermesGlobals(global)
  const { screen, emitEvent } = installReactNative(global, { ...device, ...scheduling })
  installExpo(global, device)
  compileScript(bundlePath).runInContext(global)
  global.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true })
  return { ...screen, openUrl: (url) => emitEvent('url', { url }), stop }
}

/** Where Hermes differs from a new V8 context. */
function installHermesGlobals(global) {
  // Shared constructors let `instanceof` recognize the bytes that the device returns.
  Object.assign(global, { ArrayBuffer, Uint8Array, TextEncoder, atob, btoa })
  delete global.WebAssembly
  delete global.SharedArrayBuffer
  delete global.FinalizationRegistry
  delete global.Array.prototype.toSorted
  global.HermesInternal = { hasPromise: () => true }
}

function compileScript(path: string): Script {
  if (!compiledScripts.has(path)) {
    compiledScripts.set(path, new Script(readFileSync(path, 'utf8'), { filename: path }))
  }
  return compiledScripts.get(path)
}

function createScheduling() {
  const timerIds = new Set<number>()
  let isStopped = false

  function startTimer(start, callback, ...timerArguments) {
    if (isStopped) return 0
    const timerId = Number(start(callback, ...timerArguments))
    timerIds.add(timerId)
    return timerId
  }

  return {
    queueMicrotask,
    scheduleTask: (callback) => startTimer(setTimeout, callback),
    timers: {
      setTimeout: (...timerArguments) => startTimer(setTimeout, ...timerArguments),
      setInterval: (...timerArguments) => startTimer(setInterval, ...timerArguments),
      requestAnimationFrame: (callback) => startTimer(setTimeout, callback, FRAME_MS, Date.now()),
      clearTimeout,
      clearInterval,
      cancelAnimationFrame: clearTimeout,
    },
    stop() {
      isStopped = true
      timerIds.forEach((timerId) => clearTimeout(timerId))
    },
  }
}
