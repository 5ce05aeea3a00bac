import type { PluginHost } from './plugin-host'

export function createPluginHost(): PluginHost | null {
  return null
}
