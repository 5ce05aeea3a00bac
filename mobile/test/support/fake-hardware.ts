import { loadEngineModule } from '@tonekiln/engine/node/offline-transport'
import { createWasmOfflineTransport } from '@tonekiln/engine/wasm/offline-transport'
import { MEGABYTE } from '@tonekiln/rig/limits'
import { setImmediate } from 'node:timers/promises'

export const INTERFACE = { id: 'usb-1', name: 'USB Interface' }
export const MICROPHONE = { id: 'microphone', name: 'Built-in Microphone' }
export const SPEAKERS = { id: 'speakers', name: 'Built-in Speakers' }

/** A computer with an interface plugged in. Each of its streams runs a real engine instance. */
export function createFakeHardware(overrides = {}) {
  const changeListeners = new Set<() => void>()
  const hardware = {
    permission: 'granted',
    inputs: [INTERFACE, MICROPHONE],
    outputs: [INTERFACE, SPEAKERS],
    outputChannelCount: 2,
    systemOutput: undefined,
    needsWarmUp: false,
    openError: undefined,
    ...overrides,
    /** Every stream request so far. */
    requests: [],
    /** The open stream's transport and listener. */
    stream: undefined,

    service: {
      getPermission: async () => hardware.permission,
      requestPermission: async () => hardware.permission,
      listDevices: async () => ({ inputs: hardware.inputs, outputs: hardware.outputs }),
      subscribeToDeviceChanges(listener) {
        changeListeners.add(listener)
        return () => changeListeners.delete(listener)
      },
      openStream,
    },

    /** Changes the devices or the permission, and waits for the app to react. */
    async applyChange(changes) {
      Object.assign(hardware, changes)
      changeListeners.forEach((listener) => listener())
      await setImmediate()
    },

    async reportState(state) {
      hardware.stream.listener.onStateChange(state)
      await setImmediate()
    },

    /** Takes and returns one array for each channel. Pending commands are applied first. */
    async render(...inputs) {
      await setImmediate()
      const { outputChannelCount, stream } = hardware
      const frameCount = inputs[0].length
      return stream.transport.render({ inputs, frameCount, outputChannelCount, blockSize: 128 })
    },
  }

  async function openStream(request, listener) {
    hardware.requests.push(request)
    if (hardware.openError) throw hardware.openError
    const { outputChannelCount } = hardware
    const sampleRate = request.sampleRate ?? 48_000
    const options = { isRealTime: true, arenaBytes: 32 * MEGABYTE }
    const transport = createWasmOfflineTransport(loadEngineModule(), sampleRate, options)
    hardware.stream = { transport, listener }
    return {
      transport,
      format: {
        sampleRate,
        bufferFrames: request.bufferFrames,
        inputChannelCount: 2,
        outputChannelCount,
      },
      systemOutput: hardware.systemOutput,
      needsWarmUp: hardware.needsWarmUp,
      getState: () => 'running',
      resume: async () => listener.onStateChange('running'),
      close: async () => (hardware.stream = undefined),
    }
  }

  return hardware
}
