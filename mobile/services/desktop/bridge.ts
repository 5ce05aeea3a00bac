import { encodeFields, PayloadReader } from '@tonekiln/engine/packets'

export interface BridgeMethod<Request = object, Reply = object> {
  request: Request
  reply: Reply
}

/** What desktop/view/web-view.cpp tells the page before its scripts run. */
export interface DesktopShell {
  role: 'app' | 'plugin'
  /** Empty in a build without a server. */
  serverUrl: string
}

/** Undefined in a browser. */
export function findDesktopShell(): DesktopShell | undefined {
  return (globalThis as { tonekilnShell?: DesktopShell }).tonekilnShell
}

/** Returns the typed caller of one topic. */
export function connectTopic<Methods extends Record<keyof Methods, BridgeMethod>>(topic: string) {
  return <Name extends keyof Methods & string>(
    name: Name,
    request: Methods[Name]['request'],
    bytes?: Uint8Array
  ) =>
    callBridge<Methods[Name]['reply'] & { bytes: Uint8Array }>(`${topic}.${name}`, request, bytes)
}

/** Calls `topic.method` of desktop/core/bridge.h. Concurrent calls have no order. */
export async function callBridge<Reply>(
  name: string,
  request: object,
  bytes: Uint8Array = new Uint8Array()
): Promise<Reply> {
  const json = new TextEncoder().encode(JSON.stringify(request))
  const body = encodeFields([json.byteLength, json, bytes]) as BufferSource
  const response = await fetch(`/bridge/${name}`, { method: 'POST', body })
  const reader = new PayloadReader(new Uint8Array(await response.arrayBuffer()))
  const reply = JSON.parse(new TextDecoder().decode(reader.readBytes(reader.readI32())))
  if ('error' in reply) throw new Error(`${name} failed: ${reply.error}`)
  // The copy starts at offset 0, which typed-array views of it need.
  return { ...reply, bytes: reader.readBytes().slice() }
}
