import { SessionState } from '@tonekiln/engine/protocol/session'
import { UserError } from '@tonekiln/rig/user-error'
import type {
  AudioDeviceList,
  AudioDeviceService,
  AudioStream,
  StreamListener,
  StreamRequest,
  StreamState,
} from '../audio/audio-devices'
import { explainFailure } from '../explain-failure'
import { createDeviceWatcher } from './device-watcher'
import { callDevices } from './devices'
import { createEngineTransport } from './engine-transport'

const STATISTICS_INTERVAL_MS = 500

const { recordChange, ...deviceWatcher } = createDeviceWatcher(fetchDevices)

export const audioDevices: AudioDeviceService = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  ...deviceWatcher,
  openStream,
}

async function fetchDevices(): Promise<AudioDeviceList> {
  const { inputs, outputs } = await callDevices('list', {})
  return { inputs, outputs }
}

async function openStream(request: StreamRequest, listener: StreamListener): Promise<AudioStream> {
  checkPairing(request)
  const stream = await explainFailure(
    callDevices('openStream', request),
    "The audio device couldn't be opened. Close other apps that use it, or try another sample rate."
  )
  let state: StreamState = 'running'
  let isOpen = true

  function handleStateChange(sessionState: SessionState): void {
    if (state !== 'running') return
    state = sessionState === SessionState.Crashed ? 'crashed' : 'disconnected'
    if (state === 'disconnected') recordChange()
    if (isOpen) listener.onStateChange(state)
  }

  async function reportStatistics(): Promise<void> {
    // The call fails if the stream closes meanwhile.
    const statistics = await callDevices('getStatistics', {}).catch(() => undefined)
    if (statistics && isOpen && state === 'running') listener.onStatistics(statistics)
  }

  const statisticsTimer = setInterval(reportStatistics, STATISTICS_INTERVAL_MS)
  const { sampleRate, bufferFrames, inputChannelCount, outputChannelCount } = stream
  return {
    transport: createEngineTransport(stream, handleStateChange),
    // The engine has one silent input even where the device has none.
    format: {
      sampleRate,
      bufferFrames,
      inputChannelCount: Math.max(1, inputChannelCount),
      outputChannelCount,
    },
    getState: () => state,
    resume: async () => undefined,
    async close() {
      isOpen = false
      clearInterval(statisticsTimer)
      await callDevices('closeStream', {})
    },
  }
}

/** A device's id starts with the name of its sound system and a colon. */
function checkPairing({ inputDeviceId, outputDeviceId }: StreamRequest): void {
  if (outputDeviceId === null) {
    throw new UserError('No audio device was found. Plug in your interface, or start JACK.')
  }
  if (inputDeviceId === null || inputDeviceId.split(':')[0] === outputDeviceId.split(':')[0]) return
  throw new UserError('Use JACK for both input and output, or for neither.')
}
