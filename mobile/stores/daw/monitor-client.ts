import { Emitter } from '@tonekiln/engine/client/emitter'
import { EngineClient, type SpectrumSource } from '@tonekiln/engine/client/engine-client'
import { encodeFields } from '@tonekiln/engine/packets'
import type { EngineTransport } from '@tonekiln/engine/transport'

/** Holds commands until the next exchange with the plug-in instance. */
export class RelayTransport implements EngineTransport {
  /** The host sets the rate, and nothing that the editor shows depends on it. */
  readonly sampleRate = 0
  private readonly events = new Emitter<{ packet: Uint8Array }>()
  private readonly commands: Uint8Array[] = []

  sendCommands(packet: Uint8Array): void {
    this.commands.push(packet)
  }

  subscribeToEvents(listener: (packet: Uint8Array) => void): () => void {
    return this.events.subscribe('packet', listener)
  }

  takeCommands(): Uint8Array {
    return encodeFields(this.commands.splice(0))
  }

  publishEvents(packet: Uint8Array): void {
    this.events.publish('packet', packet)
  }
}

/** Serves meters, analyzer, tuner and MIDI Learn. The instance's own client loads the presets. */
export class MonitorClient extends EngineClient {
  /** Only the instance's client knows the engine's id for a block. */
  requestedSpectrumSource?: SpectrumSource

  override setSpectrumSource(source: SpectrumSource | undefined): void {
    this.requestedSpectrumSource = source
  }
}
