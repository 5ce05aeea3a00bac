import type { AudioServices } from './audio-services'
import { decodeAudio } from './web/decode-audio'
import {
  getPermission,
  listDevices,
  requestPermission,
  subscribeToDeviceChanges,
} from './web/devices'
import { loadEngineModule } from './web/engine-files'
import { openStream } from './web/open-stream'
import { streamAudio } from './web/stream-audio'
import { createWorkerJobRunner } from './web/worker-job-runner'

export function createAudioServices(): AudioServices {
  // Compiles while the database opens. Opening a stream retries, and reports a failure.
  loadEngineModule().catch(() => undefined)
  return {
    audioDevices: {
      getPermission,
      requestPermission,
      listDevices,
      subscribeToDeviceChanges,
      openStream,
    },
    audioDecoder: { decodeAudio, streamAudio },
    jobs: createWorkerJobRunner(),
    purchases: null,
  }
}
