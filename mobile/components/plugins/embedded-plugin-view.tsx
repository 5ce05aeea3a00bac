import type { RunningPlugin } from '@tonekiln/engine/hosting/running-plugin'

/** On a phone, the system presents a plug-in's interface. */
export function EmbeddedPluginView(_props: { running: RunningPlugin }) {
  return null
}
