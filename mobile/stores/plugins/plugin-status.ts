import { getPluginKey } from '@tonekiln/engine/hosting/plugin-requests'
import {
  PluginStatuses,
  type PluginStatus,
  type StatusesByKey,
} from '@tonekiln/engine/hosting/plugin-statuses'
import type { Block } from '@tonekiln/rig/model/preset'
import { create } from 'zustand'
import { getServices } from '@/services/services'
import { useEditorStore } from '../editor'

const MISSING_STATUS: PluginStatus = { kind: 'missing' }

export const usePluginStatusStore = create<StatusesByKey>(() => ({}))

export const pluginStatuses = new PluginStatuses((statuses) =>
  usePluginStatusStore.setState(statuses, true)
)

/** For a block of the open preset. */
export function usePluginStatus(block: Block): PluginStatus | undefined {
  const presetId = useEditorStore(({ preset }) => preset.id)
  const status = usePluginStatusStore((statuses) => statuses[getPluginKey(presetId, block)])
  return block.plugin && !getServices().plugins ? MISSING_STATUS : status
}

export function retryPlugins(): void {
  pluginStatuses.clearStatuses((key) => !pluginStatuses.findRunningPlugin(key))
}
