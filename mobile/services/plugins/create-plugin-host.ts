import { pluginsModule } from '@/modules/tonekiln-audio'
import { createAudioUnitHost } from './phone/audio-unit-host'
import type { PluginHost } from './plugin-host'

export function createPluginHost(): PluginHost | null {
  return pluginsModule && createAudioUnitHost(pluginsModule)
}
