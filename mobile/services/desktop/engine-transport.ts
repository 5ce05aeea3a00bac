import { Emitter } from '@tonekiln/engine/client/emitter'
import { decodePacket, encodeFields, PayloadReader } from '@tonekiln/engine/packets'
import { SessionEvent, SessionState } from '@tonekiln/engine/protocol/session'
import type { EngineTransport } from '@tonekiln/engine/transport'
import { createTaskQueue } from '@/lib/task-queue'
import { connectTopic, type BridgeMethod } from './bridge'
import type { NativeStream } from './devices'

const callCommands = connectTopic<{
  send: BridgeMethod<{ sessionId: number; byteLengths: number[] }>
}>('commands')

const callEvents = connectTopic<{
  receive: BridgeMethod<{ sessionId: number }, { byteLengths: number[] }>
}>('events')

/** One call is in flight each way, which keeps the order. It carries every packet that is waiting. */
export function createEngineTransport(
  { sessionId, sampleRate }: NativeStream,
  onStateChange: (state: SessionState) => void
): EngineTransport {
  const events = new Emitter<{ packet: Uint8Array }>()
  const enqueueCall = createTaskQueue()
  const unsentPackets: Uint8Array[] = []

  async function sendPackets(): Promise<void> {
    const packets = unsentPackets.splice(0)
    const byteLengths = packets.map(({ byteLength }) => byteLength)
    await callCommands('send', { sessionId, byteLengths }, encodeFields(packets))
  }

  function dispatchPacket(packet: Uint8Array): void {
    const [{ code, payload }] = decodePacket(packet)
    try {
      if (code === SessionEvent.StateChanged) onStateChange(new PayloadReader(payload).readI32())
      else events.publish('packet', packet)
    } catch (error) {
      console.error('An engine event listener threw', error)
    }
  }

  async function receivePackets(): Promise<void> {
    for (;;) {
      const { byteLengths, bytes } = await callEvents('receive', { sessionId })
      if (byteLengths.length === 0) return onStateChange(SessionState.Disconnected)
      const reader = new PayloadReader(bytes)
      for (const byteLength of byteLengths) dispatchPacket(reader.readBytes(byteLength))
    }
  }

  receivePackets().catch(console.error)
  return {
    sampleRate,
    sendCommands(packet) {
      if (unsentPackets.push(packet) === 1) enqueueCall(sendPackets).catch(console.error)
    },
    subscribeToEvents: (listener) => events.subscribe('packet', listener),
  }
}
