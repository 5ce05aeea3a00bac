import type { PluginSnapshot } from '@tonekiln/engine/hosting/plugin-instance'
import { PluginRack, type RackOwner } from '@tonekiln/engine/hosting/plugin-rack'
import { listPluginRequests } from '@tonekiln/engine/hosting/plugin-requests'
import type { RunningPlugin } from '@tonekiln/engine/hosting/running-plugin'
import { initializePlugin } from '@tonekiln/rig/plugins/plugin-capture'
import { combineCleanups } from '@/lib/combine-cleanups'
import { getOpenPreset } from '../chain-actions'
import { applyLiveChange, useEditorStore } from '../editor'
import { getEntitlement, useProStore } from '../pro'
import { pluginStatuses, usePluginStatusStore } from './plugin-status'

/** Lets a change reach the plug-in, and a pedal come to rest. */
const LATENCY_CHECK_DELAY_MS = 300

/** Starts a rack that follows the editor and the Pro unlock, and whose statuses the screens show. */
export function startRack(owner: RackOwner) {
  const rack = new PluginRack(pluginStatuses, {
    ...owner,
    listRequests: () => (getEntitlement().isPro ? owner.listRequests() : []),
    initializer: { isNewlyChosen, storeSettings },
  })
  let latencyTimer: ReturnType<typeof setTimeout> | undefined

  function updateSlots() {
    void rack.updateSlots()
    clearTimeout(latencyTimer)
    latencyTimer = setTimeout(() => rack.refreshLatencies(), LATENCY_CHECK_DELAY_MS)
  }

  updateSlots()
  const stopRack = combineCleanups(
    useEditorStore.subscribe(updateSlots),
    useProStore.subscribe(updateSlots),
    usePluginStatusStore.subscribe(updateSlots),
    () => clearTimeout(latencyTimer),
    () => rack.dispose()
  )
  return { updateSlots, stopRack }
}

function isNewlyChosen(key: string): boolean {
  return listPluginRequests(getOpenPreset()).some(
    (request) => request.key === key && request.plugin.state === undefined
  )
}

/** This completes the edit that chose the plug-in, so it adds no undo step. */
function storeSettings({ blockId, parameters }: RunningPlugin, snapshot: PluginSnapshot): void {
  applyLiveChange((preset) => initializePlugin(preset, blockId, parameters, snapshot))
}
