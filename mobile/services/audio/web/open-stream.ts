import { MAX_DEVICE_CHANNELS } from '@tonekiln/rig/limits'
import { clamp } from '@tonekiln/rig/numbers'
import type {
  AudioStream,
  StreamFormat,
  StreamListener,
  StreamRequest,
  StreamState,
  StreamStatistics,
} from '../audio-devices'
import { createEngineNode } from './engine-node'
import { openInput } from './open-input'

/** Members that some browsers have and TypeScript's DOM library lacks. */
type ContextOptions = AudioContextOptions & { sinkId?: string }
type ContextWithStatistics = AudioContext & { playbackStats?: { underrunEvents: number } }
type TrackSettings = MediaTrackSettings & { latency?: number }

/** A browser reveals the device's rate only after the latency has been asked for. */
const ASSUMED_SAMPLE_RATE = 48_000
const STATISTICS_INTERVAL_MS = 500

export async function openStream(request: StreamRequest, listener: StreamListener) {
  const { inputDeviceId, outputDeviceId, sampleRate, bufferFrames } = request
  const latencyHint = bufferFrames / (sampleRate ?? ASSUMED_SAMPLE_RATE)
  const options: ContextOptions = {
    latencyHint,
    sampleRate: sampleRate ?? undefined,
    sinkId: outputDeviceId ?? undefined,
  }
  // The input opens first, because a page that is capturing may play without a gesture.
  const track = inputDeviceId === null ? undefined : await openInput(inputDeviceId, latencyHint)
  let context: AudioContext | undefined
  try {
    context = new AudioContext(options)
    return await startStream(context, track, listener)
  } catch (error) {
    track?.stop()
    await context?.close()
    throw error
  }
}

async function startStream(
  context: AudioContext,
  track: MediaStreamTrack | undefined,
  listener: StreamListener
): Promise<AudioStream> {
  const format = readFormat(context, track)
  const { node, transport } = await createEngineNode(context, format)
  const source = track && context.createMediaStreamSource(new MediaStream([track]))
  source?.connect(node)
  if (format.outputChannelCount > 2) {
    context.destination.channelCount = format.outputChannelCount
    context.destination.channelInterpretation = 'discrete'
  }
  node.connect(context.destination)

  const lifetime = new AbortController()
  const { signal } = lifetime
  let finalState: StreamState | undefined =
    track?.readyState === 'ended' ? 'disconnected' : undefined
  const getState = () => finalState ?? (context.state === 'running' ? 'running' : 'suspended')
  const statisticsTimer = setInterval(() => {
    if (getState() === 'running') listener.onStatistics(readStatistics(context, track))
  }, STATISTICS_INTERVAL_MS)

  function endStream(state: StreamState) {
    lifetime.abort()
    node.disconnect()
    finalState = state
    listener.onStateChange(state)
  }

  async function resumeStream() {
    if (getState() === 'suspended') await context.resume()
  }

  async function closeStream() {
    lifetime.abort()
    clearInterval(statisticsTimer)
    source?.disconnect()
    track?.stop()
    node.port.close()
    await context.close()
  }

  track?.addEventListener('ended', () => endStream('disconnected'), { signal })
  context.addEventListener('error', () => endStream('disconnected'), { signal })
  node.addEventListener('processorerror', () => endStream('crashed'), { signal })
  context.addEventListener('statechange', () => listener.onStateChange(getState()), { signal })
  // The autoplay policy lifts at the first gesture, wherever on the page it is.
  for (const type of ['click', 'keydown']) {
    window.addEventListener(type, resumeStream, { signal, capture: true })
  }

  return {
    transport,
    format,
    needsWarmUp: true,
    getState,
    resume: resumeStream,
    close: closeStream,
  }
}

function readFormat(context: AudioContext, track: MediaStreamTrack | undefined): StreamFormat {
  // Safari does not report a channel count, and delivers up to two.
  const inputChannelCount = track ? (track.getSettings().channelCount ?? 2) : 1
  return {
    sampleRate: context.sampleRate,
    bufferFrames: Math.round(context.baseLatency * context.sampleRate),
    inputChannelCount: Math.min(inputChannelCount, MAX_DEVICE_CHANNELS),
    outputChannelCount: clamp(context.destination.maxChannelCount, 2, MAX_DEVICE_CHANNELS),
  }
}

function readStatistics(
  context: ContextWithStatistics,
  track: MediaStreamTrack | undefined
): StreamStatistics {
  const settings: TrackSettings = track?.getSettings() ?? {}
  return {
    underrunCount: context.playbackStats?.underrunEvents ?? 0,
    roundTripSeconds: (settings.latency ?? 0) + context.baseLatency + (context.outputLatency ?? 0),
  }
}
