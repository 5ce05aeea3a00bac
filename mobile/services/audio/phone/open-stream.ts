import { SessionState } from '@tonekiln/engine/protocol/session'
import { MAX_DEVICE_CHANNELS } from '@tonekiln/rig/limits'
import { clamp } from '@tonekiln/rig/numbers'
import type {
  NativeStream,
  TonekilnAudioModule,
  TonekilnEngineModule,
} from '@/modules/tonekiln-audio'
import type {
  AudioStream,
  StreamFormat,
  StreamListener,
  StreamRequest,
  StreamState,
} from '../audio-devices'
import { explainFailure } from '../../explain-failure'
import { createSessionTransport } from './session-transport'

export interface PhoneAudio {
  audioModule: TonekilnAudioModule
  engineModule: TonekilnEngineModule
  subscribeToForeground(listener: () => void): () => void
}

const STATISTICS_INTERVAL_MS = 500

const STREAM_STATES: Record<SessionState, StreamState> = {
  [SessionState.Running]: 'running',
  [SessionState.Suspended]: 'suspended',
  [SessionState.Disconnected]: 'disconnected',
  [SessionState.Crashed]: 'crashed',
}

export async function openStream(
  { audioModule, engineModule, subscribeToForeground }: PhoneAudio,
  { inputDeviceId, outputDeviceId, sampleRate, bufferFrames }: StreamRequest,
  listener: StreamListener
): Promise<AudioStream> {
  const stream = await explainFailure(
    audioModule.openStream(inputDeviceId, outputDeviceId, sampleRate, bufferFrames),
    "The audio device couldn't be opened. Close other apps that use it, or plug it in again."
  )
  let state: StreamState = 'running'
  let isOpen = true

  function handleStateChange(sessionState: SessionState): void {
    state = STREAM_STATES[sessionState]
    if (isOpen) listener.onStateChange(state)
  }

  async function reportStatistics(): Promise<void> {
    const statistics = await audioModule.getStatistics()
    // Android knows its latency only once the first timestamps have arrived.
    if (isOpen && state === 'running' && statistics.roundTripSeconds > 0)
      listener.onStatistics(statistics)
  }

  async function resumeStream(): Promise<void> {
    if (state !== 'suspended') return
    await explainFailure(audioModule.resumeStream(), 'A call or another app is using the audio.')
  }

  const statisticsTimer = setInterval(reportStatistics, STATISTICS_INTERVAL_MS)
  // iOS does not always announce the end of an interruption. If it goes on, the banner stays.
  const unsubscribe = subscribeToForeground(() => void resumeStream().catch(console.warn))
  return {
    transport: createSessionTransport(engineModule, {
      sessionId: stream.sessionId,
      sampleRate: stream.sampleRate,
      onStateChange: handleStateChange,
    }),
    format: readFormat(stream),
    systemOutput: stream.systemOutput,
    getState: () => state,
    resume: resumeStream,
    async close() {
      isOpen = false
      clearInterval(statisticsTimer)
      unsubscribe()
      await audioModule.closeStream()
    },
  }
}

function readFormat(stream: NativeStream): StreamFormat {
  return {
    sampleRate: stream.sampleRate,
    bufferFrames: stream.bufferFrames,
    inputChannelCount: clamp(stream.inputChannelCount, 1, MAX_DEVICE_CHANNELS),
    outputChannelCount: Math.min(stream.outputChannelCount, MAX_DEVICE_CHANNELS),
  }
}
