/**
 * The link to one instance of the DSP core. Every platform implements only this: it moves packets
 * in order and never looks inside them.
 */
export interface EngineTransport {
  readonly sampleRate: number
  /** Takes ownership of `packet`, which is at most `MAX_PACKET_BYTES` long. */
  sendCommands(packet: Uint8Array): void
  subscribeToEvents(listener: (packet: Uint8Array) => void): () => void
}

export interface RenderRequest {
  /** One array per input channel. Frames past the end of an array are silent. */
  inputs: Float32Array[]
  frameCount: number
  outputChannelCount: number
  blockSize: number
}

/**
 * An instance that no device drives. It applies commands and emits their events without waiting
 * for `render`.
 */
export interface OfflineTransport extends EngineTransport {
  render(request: RenderRequest): Promise<Float32Array[]>
  dispose(): void
}

export type CreateOfflineTransport = (sampleRate: number) => Promise<OfflineTransport>
