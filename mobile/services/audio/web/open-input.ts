import { MAX_DEVICE_CHANNELS } from '@tonekiln/rig/limits'
import { UserError } from '@tonekiln/rig/user-error'

/** Keyed by the name of the `DOMException` that `getUserMedia` rejects with. */
const FAILURE_MESSAGES: Record<string, string | undefined> = {
  NotAllowedError: 'The microphone is blocked for this site or browser. Allow it and try again.',
  NotFoundError: 'The input device is no longer connected.',
  OverconstrainedError: 'The input device is no longer connected.',
  NotReadableError: 'The input device is busy. Close other apps that use it and try again.',
}

/** Opens every channel of the device, with the browser's voice processing off. */
export async function openInput(
  deviceId: string,
  latencySeconds: number
): Promise<MediaStreamTrack> {
  const constraints = {
    deviceId: { exact: deviceId },
    channelCount: { ideal: MAX_DEVICE_CHANNELS },
    latency: { ideal: latencySeconds },
    autoGainControl: false,
    echoCancellation: false,
    noiseSuppression: false,
    voiceIsolation: false,
  }
  try {
    const mediaStream = await navigator.mediaDevices.getUserMedia({ audio: constraints })
    return mediaStream.getAudioTracks()[0]
  } catch (error) {
    const message = FAILURE_MESSAGES[(error as DOMException).name]
    throw message ? new UserError(message, { cause: error }) : error
  }
}
