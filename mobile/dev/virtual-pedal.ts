import { createStore } from 'zustand'
import type { MidiDevice, MidiInputRequest, MidiService } from '@/services/midi/midi-service'

const DEVICE: MidiDevice = { id: 'virtual-pedal', name: 'Virtual pedal', connection: 'usb' }

export type VirtualPedal = ReturnType<typeof createVirtualPedal>

/** A MIDI device driven by code. Its `service` lists it beside the devices of `realService`. */
export function createVirtualPedal(realService: MidiService) {
  const connectionStore = createStore(() => ({ isConnected: false }))
  const isConnected = () => connectionStore.getState().isConnected
  let input: MidiInputRequest | undefined

  const service: MidiService = {
    ...realService,
    getAccess: async () => (isConnected() ? 'granted' : realService.getAccess()),
    async listDevices() {
      const realDevices =
        (await realService.getAccess()) === 'granted' ? await realService.listDevices() : []
      return isConnected() ? [DEVICE, ...realDevices] : realDevices
    },
    subscribeToDeviceChanges(listener) {
      const subscriptions = [
        realService.subscribeToDeviceChanges(listener),
        connectionStore.subscribe(listener),
      ]
      return () => subscriptions.forEach((unsubscribe) => unsubscribe())
    },
    async openInput(request) {
      if (request.deviceId !== DEVICE.id) return realService.openInput(request)
      input = request
      return () => (input = undefined)
    },
  }

  return {
    service,
    connectionStore,
    setConnected: (value: boolean) => connectionStore.setState({ isConnected: value }),
    isOpen: () => input !== undefined,
    sendBytes: (bytes: number[]) => input?.forwardBytes(Uint8Array.from(bytes), performance.now()),
  }
}
