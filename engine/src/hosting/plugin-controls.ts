import { HostingEvent } from '../../protocol/hosting'
import { getConnection } from '../client/connection'
import type { EngineTransport } from '../transport'

export interface PluginControlChange {
  slotIndex: number
  controlIndex: number
  value: number
}

/** For a host in JavaScript. The native insert rack reads the same events on the audio thread. */
export function subscribeToPluginControls(
  transport: EngineTransport,
  listener: (change: PluginControlChange) => void
): () => void {
  return getConnection(transport).subscribe(HostingEvent.ControlChanged, (reader) =>
    listener({
      slotIndex: reader.readI32(),
      controlIndex: reader.readI32(),
      value: reader.readF32(),
    })
  )
}
