import type { EngineClient } from '@tonekiln/engine/client/engine-client'
import { listPluginRequests } from '@tonekiln/engine/hosting/plugin-requests'
import { combineCleanups } from '@/lib/combine-cleanups'
import { getServices } from '@/services/services'
import { useAudioStore } from '../audio'
import { getOpenPreset } from '../chain-actions'
import { useEditorStore } from '../editor'
import { findLatestPreset } from '../plugins/latest-preset'
import { startRack } from '../plugins/start-rack'

/** Runs the plug-ins of the open preset, and in the slots that remain those of preloaded ones. */
export function bindPlugins(client: EngineClient): () => void {
  const loadPlugin = getServices().plugins?.loadPlugin
  const { format } = useAudioStore.getState()
  if (!loadPlugin || !format) return () => undefined
  let standbyPresetIds: string[] = []

  const { updateSlots, stopRack } = startRack({
    listRequests: () =>
      [...new Set([getOpenPreset().id, ...standbyPresetIds])]
        .flatMap((presetId) => findLatestPreset(presetId) ?? [])
        .flatMap(listPluginRequests),
    startInstance: ({ plugin }, slotIndex) => loadPlugin(plugin.id, slotIndex, format),
    connectSlots: (pluginSlots) => client.setSettings({ pluginSlots }),
  })
  return combineCleanups(
    useEditorStore.subscribe(({ preset }, previous) => {
      // The preset that closes is heard until the new one has loaded, and new preloads follow that.
      if (preset.id !== previous.preset.id) standbyPresetIds.unshift(previous.preset.id)
    }),
    client.on('preloads', (presets) => {
      standbyPresetIds = presets.map(({ id }) => id)
      updateSlots()
    }),
    stopRack
  )
}
