import type { RemoteCall } from '@tonekiln/engine/daw/remote-caller'

/** Defined by plugin/script-runtime.cpp. Returns the reply's JSON and bytes. */
declare function callBridge(
  name: string,
  json: string,
  bytes: ArrayBufferLike
): [string, ArrayBuffer]

interface Method<Request, Reply = object> {
  request: Request
  reply: Reply
}

/** The topics that plugin/control-thread.cpp adds. */
interface NativeMethods {
  'sql.open': Method<object>
  'sql.query': Method<{ sql: string; parameters: string[] }, { rows: unknown[] }>
  'files.getSize': Method<{ path: string }, { size: number | null }>
  'files.read': Method<{ path: string; offset: number; length: number }>
  'host.createEngine': Method<{ sampleRate: number }>
  'host.setStatus': Method<{ isEnabled: boolean; latencyFrames: number }>
  'host.getValues': Method<object, { values: number[]; tempoBpm: number }>
  'host.setValue': Method<{ index: number; value: number }>
  'host.reportEdit': Method<object>
  'host.logError': Method<{ text: string }>
  'rack.getFormat': Method<object, { bufferFrames: number }>
  'rack.sendCall': Method<RemoteCall>
  'rack.stop': Method<object>
  'tasks.createEngine': Method<{ sampleRate: number }, { engineId: number }>
  'tasks.applyCommands': Method<{ engineId: number }>
  'tasks.destroyEngine': Method<{ engineId: number }>
  'control.sendCommands': Method<object>
  'control.requestMeters': Method<{ isRequested: boolean }>
  'control.startTimer': Method<{ timerId: number; delayMs: number }>
  'control.finishCall': Method<{ callId: number; reply: object }>
}

export function callNative<Name extends keyof NativeMethods>(
  name: Name,
  request: NativeMethods[Name]['request'],
  bytes: Uint8Array = new Uint8Array()
): NativeMethods[Name]['reply'] & { bytes: Uint8Array } {
  const [json, buffer] = callBridge(
    name,
    JSON.stringify(request, repairText),
    getExactBuffer(bytes)
  )
  const reply = JSON.parse(json)
  if ('error' in reply) throw new Error(`${name} failed: ${reply.error}`)
  return { ...reply, bytes: new Uint8Array(buffer) }
}

export function logError(error: unknown): void {
  const stack = error instanceof Error ? `\n${error.stack}` : ''
  callNative('host.logError', { text: `${String(error)}${stack}` })
}

/** Native code reads a whole `ArrayBuffer`, so a partial view is copied. */
export function getExactBuffer(bytes: Uint8Array): ArrayBufferLike {
  return (bytes.byteLength === bytes.buffer.byteLength ? bytes : bytes.slice()).buffer
}

/** The native JSON parser refuses half of a surrogate pair, which a shortened name can end in. */
function repairText(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.toWellFormed() : value
}
