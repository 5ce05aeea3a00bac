import type { AudioDecoder } from './audio-decoder'
import type { AudioDeviceService } from './audio-devices'
import type { JobRunner } from './job-runner'
import type { PurchaseService } from './purchases'

export interface AudioServices {
  audioDevices: AudioDeviceService
  audioDecoder: AudioDecoder
  /** Offline engine instances exist only inside jobs, away from the UI thread. */
  jobs: JobRunner
  /** `null` where there is no app store: in browsers and on the desktop. */
  purchases: PurchaseService | null
}
