import { createAudioServices } from './audio/create-audio-services'
import { createCloudServices } from './cloud/create-cloud-services'
import { createDesktopServices } from './desktop/create-desktop-services'
import { createMidiService } from './midi/create-midi-service'
import { createPluginHost } from './plugins/create-plugin-host'
import type { Services } from './services'
import { createStorageServices } from './storage/create-storage-services'

export function createServices(): Services {
  return {
    ...createStorageServices(),
    ...createAudioServices(),
    ...createCloudServices(),
    midi: createMidiService(),
    plugins: createPluginHost(),
    ...createDesktopServices(),
  }
}
