import { Emitter } from '@tonekiln/engine/client/emitter'
import type { OfflineTransport } from '@tonekiln/engine/transport'
import { callNative } from './native'

/** A second engine, which prepares captures and IRs on the control thread. */
export async function createTaskTransport(sampleRate: number): Promise<OfflineTransport> {
  const { engineId } = callNative('tasks.createEngine', { sampleRate })
  const events = new Emitter<{ packet: Uint8Array }>()
  return {
    sampleRate,
    sendCommands(packet) {
      const { bytes } = callNative('tasks.applyCommands', { engineId }, packet)
      void Promise.resolve().then(() => events.publish('packet', bytes))
    },
    subscribeToEvents: (listener) => events.subscribe('packet', listener),
    render: () => Promise.reject(new Error('A task transport renders no audio')),
    dispose: () => void callNative('tasks.destroyEngine', { engineId }),
  }
}
