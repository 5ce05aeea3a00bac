// The script of one plug-in instance. plugin/control-thread.cpp makes the calls.

import './polyfills'
import type { EditorMethods } from '@tonekiln/engine/daw/editor-protocol'
import { EditorSession } from './editor-session'
import { publishLiveEvents } from './live-transport'
import { callNative, logError } from './native'
import { PluginInstance } from './plugin-instance'
import { receiveRackReply } from './rack-process'
import { runTimer } from './timers'

type EditorCall = {
  [Name in keyof EditorMethods]: { name: Name; request: EditorMethods[Name]['request'] }
}[keyof EditorMethods]

type Method = (request: never, bytes: Uint8Array) => unknown

/** SQLite has no notification of another process's commit. */
const LIBRARY_POLL_INTERVAL_MS = 3000
const EDITING_POLL_INTERVAL_MS = 1000

const instance = new PluginInstance()
let editor: EditorSession | undefined

const METHODS: Record<string, Method> = {
  startEngine: ({ sampleRate }: { sampleRate: number }) => instance.startEngine(sampleRate),
  getState: () => ({ text: instance.getState() }),
  setState: ({ text }: { text: string }) => instance.setState(text),
  followHostProgram: () => instance.followHostProgram(),
  waitUntilLoaded: () => instance.player?.waitUntilLoaded(),
  restartEngine: () => instance.restartEngine(),
  handleRackExit: () => instance.handleRackExit(),
  receiveRackReply,
  runTimer,
  receiveEvents,
  callEditorMethod,
  detachEditor,
}

Object.assign(globalThis, { handleCall })
setTimeout(pollLibrary, LIBRARY_POLL_INTERVAL_MS)

async function handleCall(callId: number, name: string, json: string, buffer: ArrayBuffer) {
  try {
    const result = await METHODS[name](JSON.parse(json) as never, new Uint8Array(buffer))
    const { bytes, ...reply } = (result ?? {}) as { bytes?: Uint8Array }
    if (callId !== 0) callNative('control.finishCall', { callId, reply }, bytes)
  } catch (error) {
    logError(error)
    callNative('control.finishCall', { callId, reply: { error: String(error) } })
  }
}

function pollLibrary(): Promise<void> {
  setTimeout(pollLibrary, editor ? EDITING_POLL_INTERVAL_MS : LIBRARY_POLL_INTERVAL_MS)
  return instance.checkLibrary()
}

function receiveEvents(_request: object, packet: Uint8Array): void {
  publishLiveEvents(packet)
  editor?.queueEvents(packet)
}

function callEditorMethod(call: EditorCall, bytes: Uint8Array) {
  if (call.name === 'attach') {
    detachEditor()
    editor = new EditorSession(instance)
    return {}
  }
  if (!editor) throw new Error(`${call.name} was called before attach`)
  if (call.name === 'exchangeUpdates') return editor.exchangeUpdates(call.request, bytes)
  return { bytes: instance.project.files.readFile(call.request.contentHash)?.bytes }
}

function detachEditor(): void {
  editor?.close()
  editor = undefined
}
