import type { AudioServices } from './audio-services'
import { decodeAudio } from './web/decode-audio'
import {
  getPermission,
  listDevices,
  requestPermission,
  subscribeToDeviceChanges,
} from './web/devices'
import { openStream } from './web/open-stream'
import { createWorkerJobRunner } from './web/worker-job-runner'

export function createAudioServices(): AudioServices {
  return {
    audioDevices: {
      getPermission,
      requestPermission,
      listDevices,
      subscribeToDeviceChanges,
      openStream,
    },
    audioDecoder: { decodeAudio },
    jobs: createWorkerJobRunner(),
    purchases: null,
  }
}
