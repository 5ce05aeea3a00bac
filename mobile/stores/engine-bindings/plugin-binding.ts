import type { EngineClient } from '@tonekiln/engine/client/engine-client'
import { combineCleanups } from '@/lib/combine-cleanups'
import { getServices } from '@/services/services'
import { useAudioStore } from '../audio'
import { getOpenPreset } from '../chain-actions'
import { useEditorStore } from '../editor'
import { PluginRack } from '../plugins/plugin-rack'
import { findLatestPreset, listPluginRequests } from '../plugins/plugin-requests'
import { usePluginStatusStore } from '../plugins/plugin-status'
import { getEntitlement, useProStore } from '../pro'

/** Lets a change reach the plug-in, and a pedal come to rest. */
const LATENCY_CHECK_DELAY_MS = 300

/** Runs the plug-ins of the open preset, and in the slots that remain those of preloaded ones. */
export function bindPlugins(client: EngineClient): () => void {
  const host = getServices().plugins
  const { format } = useAudioStore.getState()
  if (!host || !format) return () => undefined
  const rack = new PluginRack(
    client,
    (pluginId, slotIndex) => host.loadPlugin(pluginId, slotIndex, format),
    listRequests
  )
  let standbyPresetIds: string[] = []
  let latencyTimer: ReturnType<typeof setTimeout> | undefined

  function listRequests() {
    if (!getEntitlement().isPro) return []
    return [...new Set([getOpenPreset().id, ...standbyPresetIds])]
      .flatMap((presetId) => findLatestPreset(presetId) ?? [])
      .flatMap(listPluginRequests)
  }

  function updateSlots() {
    void rack.updateSlots()
    clearTimeout(latencyTimer)
    latencyTimer = setTimeout(() => rack.refreshLatencies(), LATENCY_CHECK_DELAY_MS)
  }

  updateSlots()
  return combineCleanups(
    useEditorStore.subscribe(({ preset }, previous) => {
      // The preset that closes is heard until the new one has loaded, and new preloads follow that.
      if (preset.id !== previous.preset.id) standbyPresetIds.unshift(previous.preset.id)
      updateSlots()
    }),
    client.on('preloads', (presets) => {
      standbyPresetIds = presets.map(({ id }) => id)
      updateSlots()
    }),
    useProStore.subscribe(updateSlots),
    usePluginStatusStore.subscribe(updateSlots),
    () => clearTimeout(latencyTimer),
    () => rack.dispose()
  )
}
