import { EngineClient } from '@tonekiln/engine/client/engine-client'
import isEqual from 'fast-deep-equal'
import { combineCleanups } from '@/lib/combine-cleanups'
import { describeError, reportError } from '@/lib/run-action'
import { createTaskQueue } from '@/lib/task-queue'
import type {
  AudioStream,
  StreamRequest,
  StreamState,
  StreamStatistics,
} from '@/services/audio/audio-devices'
import { getServices } from '@/services/services'
import { restorePairingMute, useAudioStore, type AudioState } from './audio'
import {
  BUFFER_FRAMES,
  INPUT_DEVICE,
  INPUT_SOURCE,
  OUTPUT_DEVICE,
  SAMPLE_RATE,
} from './audio-settings'
import { warmUpCaptureOnce } from './capture-warm-up'
import {
  chooseDevices,
  isDeviceInput,
  offerNewDevice,
  pinDevices,
  type DeviceChoice,
} from './device-choice'
import { setEngineClient } from './engine'
import { forgetPlayback, rememberPlayback, resumePlayback } from './practice/interrupted-playback'
import { loadPreparedResource } from './prepared-resources'
import { getSetting, subscribeToSetting } from './settings'
import { showToast } from './toasts'

/** A stream that ends twice within this time is not reopened until the player asks. */
const REOPEN_COOLDOWN_MS = 10_000

const enqueueTask = createTaskQueue()
let openStream: { stream: AudioStream; request: StreamRequest } | undefined
let unsubscribeFromChanges: (() => void) | undefined
let lastReopenTime = -Infinity

/**
 * Asks for the input permission, opens the stream, and from then on keeps it equal to the settings
 * and the connected devices. Failures appear in the audio store. Call it again to retry.
 */
export function startAudio(): Promise<void> {
  unsubscribeFromChanges ??= combineCleanups(
    getServices().audioDevices.subscribeToDeviceChanges(refreshStream),
    subscribeToSetting(INPUT_DEVICE, refreshStream),
    subscribeToSetting(OUTPUT_DEVICE, refreshStream),
    subscribeToSetting(SAMPLE_RATE, refreshStream),
    subscribeToSetting(BUFFER_FRAMES, refreshStream),
    subscribeToSetting(INPUT_SOURCE, startAudio)
  )
  if (!openStream) useAudioStore.setState({ status: 'starting' })
  return refreshWithPermission({ mayPrompt: isDeviceInput() })
}

/**
 * The app plays until its process ends. Tests start it many times in one process, and only this
 * module can release the stream and the subscriptions that `startAudio` holds.
 */
export function stopAudio(): Promise<void> {
  unsubscribeFromChanges?.()
  unsubscribeFromChanges = undefined
  lastReopenTime = -Infinity
  return enqueueTask(() => closeStream({ status: 'idle' }))
}

export async function resumeAudio(): Promise<void> {
  await openStream?.stream.resume()
}

function refreshStream(): Promise<void> {
  return refreshWithPermission({ mayPrompt: false })
}

function refreshWithPermission({ mayPrompt }: { mayPrompt: boolean }): Promise<void> {
  return enqueueTask(async () => {
    const { audioDevices } = getServices()
    const previousDevices = useAudioStore.getState().devices
    try {
      const permission = await (mayPrompt
        ? audioDevices.requestPermission()
        : audioDevices.getPermission())
      useAudioStore.setState({ permission, devices: await audioDevices.listDevices() })
      if (permission === 'denied' && isDeviceInput()) await closeStream({ status: 'denied' })
      else await applyChoice(chooseDevices(useAudioStore.getState().devices))
      offerNewDevice(previousDevices)
    } catch (error) {
      await closeStream({ status: 'failed', errorMessage: describeError(error) })
    }
  })
}

async function applyChoice(choice: DeviceChoice): Promise<void> {
  const { inputDevice, outputDevice, missingDeviceName } = choice
  if (missingDeviceName !== undefined)
    return closeStream({ status: 'disconnected', missingDeviceName })
  const request: StreamRequest = {
    inputDeviceId: inputDevice?.id ?? null,
    outputDeviceId: outputDevice?.id ?? null,
    sampleRate: getSetting(SAMPLE_RATE),
    bufferFrames: getSetting(BUFFER_FRAMES),
  }
  if (isEqual(request, openStream?.request)) return

  await closeStream({ status: 'starting' })
  const stream = await getServices().audioDevices.openStream(request, {
    onStateChange: handleStreamState,
    onStatistics: handleStatistics,
  })
  openStream = { stream, request }
  useAudioStore.setState({
    inputDevice,
    outputDevice: outputDevice ?? stream.systemOutput ?? null,
    format: stream.format,
  })
  const client = createClient(stream)
  setEngineClient(client)
  restorePairingMute()
  handleStreamState(stream.getState())
  pinDevices(choice).catch(reportError)
  resumePlayback(client).catch(reportError)
}

function createClient({ transport, needsWarmUp }: AudioStream): EngineClient {
  return new EngineClient(transport, async (request) => {
    const resource = await loadPreparedResource(request, transport.sampleRate)
    if (needsWarmUp && resource && request.fileKind === 'capture') {
      await warmUpCaptureOnce(request, resource.bytes)
    }
    return resource
  })
}

function handleStreamState(state: StreamState): void {
  if (state === 'running' || state === 'suspended') useAudioStore.setState({ status: state })
  else void recoverStream(state)
}

/** Keeps the first latency, as later ones jitter and the FX Loop's lanes are aligned to it. */
function handleStatistics({ underrunCount, roundTripSeconds }: StreamStatistics): void {
  useAudioStore.setState(({ reportedRoundTripSeconds = roundTripSeconds }) => ({
    underrunCount,
    reportedRoundTripSeconds,
  }))
}

async function recoverStream(state: 'disconnected' | 'crashed'): Promise<void> {
  const { inputDevice, outputDevice } = useAudioStore.getState()
  const endedStream = openStream
  const outcome: Partial<AudioState> =
    state === 'crashed'
      ? { status: 'failed', errorMessage: 'The sound engine keeps stopping. Try another preset.' }
      : { status: 'disconnected', missingDeviceName: (inputDevice ?? outputDevice)?.name }
  await enqueueTask(async () => {
    if (openStream === endedStream) await closeStream(outcome)
  })
  if (Date.now() - lastReopenTime < REOPEN_COOLDOWN_MS) return
  lastReopenTime = Date.now()
  if (state === 'crashed')
    showToast('The sound engine stopped and was restarted.', { tone: 'error' })
  await refreshStream()
}

async function closeStream(outcome: Partial<AudioState>): Promise<void> {
  const stream = openStream?.stream
  openStream = undefined
  // After an unplug or a failure, the next stream may open when nobody expects drums.
  if (outcome.status !== 'starting') forgetPlayback()
  else if (stream) rememberPlayback()
  setEngineClient(undefined)
  useAudioStore.setState({
    inputDevice: null,
    outputDevice: null,
    format: null,
    underrunCount: 0,
    reportedRoundTripSeconds: undefined,
    isMuted: true,
    missingDeviceName: undefined,
    errorMessage: undefined,
    ...outcome,
  })
  await stream?.close()
}
