import { getServices } from '@/services/services'

/** Whether the app runs as the editor of the plug-in, where the DAW owns the audio and the preset. */
export function isDawEditor(): boolean {
  return getServices().callPluginInstance !== undefined
}
