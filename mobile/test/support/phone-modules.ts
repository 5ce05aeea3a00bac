import { SessionState } from '@tonekiln/engine/protocol/session'
import type { Driver } from '../../../engine/native/test/driver'
import { openOfflineTransport } from '../../services/audio/phone/offline-transport'
import { openStream } from '../../services/audio/phone/open-stream'

export type TestPhone = ReturnType<typeof createTestPhone>

/** The phone's TypeScript on its real C++, with `driver` in place of the Swift and Kotlin. */
export function createTestPhone(driver: Driver) {
  const engineModule = {
    openOfflineSession: async (rate) => driver.call('openOfflineSession', [rate]).result,
    closeSession: async (sessionId) => void driver.call('closeSession', [sessionId]),
    sendPacket: (sessionId, packet) => void driver.call('sendPacket', [sessionId], packet),
    computeCrc32: (bytes, previousCrc) => driver.call('computeCrc32', [previousCrc], bytes).result,
    waitForPacket: driver.waitForPacket,
    readPacket(sessionId, packet) {
      const { result, payload } = driver.call('readPacket', [sessionId], packet)
      packet.set(payload)
      return result
    },
  }
  return {
    driver,
    engineModule,
    createTransport: (sampleRate) => openOfflineTransport(engineModule, sampleRate, console.error),
    openStream: (device = {}) => openTestStream(driver, engineModule, device),
  }
}

export function createAudioModule(driver: Driver, inputCount: number, outputCount: number) {
  return {
    async openStream(_inputId, _outputId, requestedRate, bufferFrames) {
      const sampleRate = requestedRate ?? 48_000
      const format = [sampleRate, bufferFrames, inputCount, outputCount]
      const sessionId = driver.call('openStream', format).result
      const channelCounts = { inputChannelCount: inputCount, outputChannelCount: outputCount }
      return { sessionId, sampleRate, bufferFrames, ...channelCounts }
    },
    resumeStream: async () => driver.call('setState', [SessionState.Running]),
    closeStream: async () => driver.call('closeStream'),
    getStatistics: async () => ({ underrunCount: 0, roundTripSeconds: 0 }),
  }
}

async function openTestStream(driver, engineModule, { inputCount = 1, outputCount = 2 }) {
  const states: string[] = []
  let enterForeground = () => {}
  const audioModule = createAudioModule(driver, inputCount, outputCount)
  function subscribeToForeground(listener) {
    enterForeground = listener
    return () => {}
  }
  const stream = await openStream(
    { audioModule, engineModule, subscribeToForeground },
    { inputDeviceId: 'usb', outputDeviceId: 'usb', sampleRate: 48_000, bufferFrames: 128 },
    { onStateChange: (state) => states.push(state), onStatistics: () => {} }
  )
  return {
    ...stream,
    states,
    enterForeground,
    /** Takes and returns interleaved samples. */
    runCallback: (input, frameCount = input.length / inputCount) =>
      new Float32Array(driver.call('runCallback', [frameCount], input).payload.buffer),
    /** Commands are applied without callbacks only while the stream is suspended. */
    async runSuspended(action) {
      driver.call('setState', [SessionState.Suspended])
      await action()
      driver.call('setState', [SessionState.Running])
    },
  }
}
