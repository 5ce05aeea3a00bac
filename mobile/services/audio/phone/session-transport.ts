import { Emitter } from '@tonekiln/engine/client/emitter'
import { PayloadReader } from '@tonekiln/engine/packets'
import { SessionEvent, type SessionState } from '@tonekiln/engine/protocol/session'
import type { EngineTransport } from '@tonekiln/engine/transport'
import type { TonekilnEngineModule } from '@/modules/tonekiln-audio'

interface SessionOptions {
  sessionId: number
  sampleRate: number
  onStateChange(state: SessionState): void
  onRendered?(samples: Uint8Array): void
}

/** Reads the session's packets until it closes. It uses no timer, as Android pauses those. */
export function createSessionTransport(
  engineModule: TonekilnEngineModule,
  { sessionId, sampleRate, onStateChange, onRendered }: SessionOptions
): EngineTransport {
  const events = new Emitter<{ packet: Uint8Array }>()

  function dispatchPacket(packet: Uint8Array): void {
    const reader = new PayloadReader(packet)
    const code = reader.readI32()
    const byteLength = reader.readI32()
    if (code === SessionEvent.StateChanged) onStateChange(reader.readI32())
    else if (code === SessionEvent.Rendered) onRendered?.(reader.readBytes(byteLength))
    else events.publish('packet', packet)
  }

  async function readPackets(): Promise<void> {
    let byteLength = await engineModule.waitForPacket(sessionId)
    while (byteLength > 0) {
      const packet = new Uint8Array(byteLength)
      byteLength = engineModule.readPacket(sessionId, packet)
      try {
        dispatchPacket(packet)
      } catch (error) {
        console.error('An engine event listener threw', error)
      }
      if (byteLength === 0) byteLength = await engineModule.waitForPacket(sessionId)
    }
  }

  void readPackets()
  return {
    sampleRate,
    sendCommands: (packet) => engineModule.sendPacket(sessionId, packet),
    subscribeToEvents: (listener) => events.subscribe('packet', listener),
  }
}
