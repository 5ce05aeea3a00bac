export type MidiAccess = 'granted' | 'denied' | 'undetermined' | 'unsupported'

export interface MidiDevice {
  /** May change when the device reconnects, so settings refer to a device by its name. */
  id: string
  name: string
  /** Absent where the system does not say. */
  connection?: 'usb' | 'bluetooth' | 'virtual'
}

export interface MidiInputRequest {
  deviceId: string
  /** The `sourceIndex` of this device's `MidiCommand.ReceiveBytes` commands. */
  sourceIndex: number
  /**
   * Passes bytes to the live engine. A service whose driver callback reaches that engine directly
   * never calls it.
   */
  forwardBytes(bytes: Uint8Array, timeMilliseconds: number): void
}

/** Input only: nothing is ever sent to a device, so no feedback loop can form. */
export interface MidiService {
  /** Never prompts. */
  getAccess(): Promise<MidiAccess>
  requestAccess(): Promise<MidiAccess>
  /** The connected inputs. Called only once access is granted. */
  listDevices(): Promise<MidiDevice[]>
  subscribeToDeviceChanges(listener: () => void): () => void
  /**
   * Feeds the current live engine, and each later one, until the returned function is called.
   * Rejects with a `UserError` if the device cannot be opened.
   */
  openInput(request: MidiInputRequest): Promise<() => void>
  /** Shows the system's picker, where there is one. The service reconnects what was paired. */
  pairBluetoothDevice?: () => Promise<void>
}

export interface MidiServices {
  midi: MidiService
}
