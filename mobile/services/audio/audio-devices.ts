import type { EngineTransport } from '@tonekiln/engine/transport'

export type InputPermission = 'granted' | 'denied' | 'undetermined'

export interface AudioDevice {
  /** Names one piece of hardware, never "whatever is the default". */
  id: string
  name: string
}

/** The system's current choice comes first. `outputs` is empty where the system routes output. */
export interface AudioDeviceList {
  inputs: AudioDevice[]
  outputs: AudioDevice[]
}

export interface StreamRequest {
  /** `null` opens no input. */
  inputDeviceId: string | null
  /** `null` leaves the route to the system. */
  outputDeviceId: string | null
  /** `null` keeps the device's rate. The device may choose another: see the transport's rate. */
  sampleRate: number | null
  bufferFrames: number
}

export interface StreamFormat {
  sampleRate: number
  bufferFrames: number
  inputChannelCount: number
  outputChannelCount: number
}

export interface StreamStatistics {
  /** Buffers that missed their deadline since the stream opened. */
  underrunCount: number
  /** From input jack to output jack, as the driver reports it. */
  roundTripSeconds: number
}

/**
 * `suspended` lasts until `resume` succeeds (autoplay policy, a phone call). `disconnected` and
 * `crashed` (the engine trapped) are final, and the stream is already silent when it reports them.
 */
export type StreamState = 'running' | 'suspended' | 'disconnected' | 'crashed'

export interface StreamListener {
  onStateChange(state: StreamState): void
  /** Called about twice a second while the stream runs. */
  onStatistics(statistics: StreamStatistics): void
}

/** A duplex stream with one engine instance in its callback. */
export interface AudioStream {
  readonly transport: EngineTransport
  readonly format: StreamFormat
  /** The output that the system chose, if it says. Another choice ends the stream. */
  readonly systemOutput?: AudioDevice
  /** The engine starts on unoptimized machine code, which it shares with the jobs. */
  readonly needsWarmUp?: boolean
  getState(): StreamState
  resume(): Promise<void>
  close(): Promise<void>
}

export interface AudioDeviceService {
  /** Never prompts. */
  getPermission(): Promise<InputPermission>
  /** Prompts unless the player has already decided. */
  requestPermission(): Promise<InputPermission>
  /** Absent where an app cannot open them, as in browsers. */
  openSystemSettings?: () => Promise<void>
  listDevices(): Promise<AudioDeviceList>
  /** Also fires when the permission may have changed. */
  subscribeToDeviceChanges(listener: () => void): () => void
  /** Opens exactly the requested devices, or rejects with a `UserError`. */
  openStream(request: StreamRequest, listener: StreamListener): Promise<AudioStream>
}
