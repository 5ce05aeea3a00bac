import type { AudioServices } from './audio-services'

export function createAudioServices(): AudioServices {
  return {}
}
