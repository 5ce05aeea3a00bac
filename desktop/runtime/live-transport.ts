import { Emitter } from '@tonekiln/engine/client/emitter'
import type { EngineTransport } from '@tonekiln/engine/transport'
import { callNative } from './native'

let currentEvents: Emitter<{ packet: Uint8Array }> | undefined

/** Replaces the engine in the host's callback. The transport of the previous one goes dead. */
export function createLiveTransport(sampleRate: number): EngineTransport {
  callNative('host.createEngine', { sampleRate })
  const events = new Emitter<{ packet: Uint8Array }>()
  currentEvents = events
  return {
    sampleRate,
    sendCommands(packet) {
      if (events === currentEvents) callNative('control.sendCommands', {}, packet)
    },
    subscribeToEvents: (listener) => events.subscribe('packet', listener),
  }
}

export function publishLiveEvents(packet: Uint8Array): void {
  currentEvents?.publish('packet', packet)
}
