import type { Block } from '@tonekiln/rig/model/preset'
import { create } from 'zustand'
import { getServices } from '@/services/services'
import { useEditorStore } from '../editor'
import { getPluginKey } from './plugin-requests'
import type { RunningPlugin } from './running-plugin'

export type PluginStatus =
  | { kind: 'running'; running: RunningPlugin }
  | { kind: 'missing' }
  | { kind: 'failed'; message: string }

/** By request key. A block without an entry is waiting for its turn to load. */
type PluginStatuses = Record<string, PluginStatus | undefined>

export const MISSING_STATUS: PluginStatus = { kind: 'missing' }

export const usePluginStatusStore = create<PluginStatuses>(() => ({}))

/** For a block of the open preset. */
export function usePluginStatus(block: Block): PluginStatus | undefined {
  const presetId = useEditorStore(({ preset }) => preset.id)
  const status = usePluginStatusStore((statuses) => statuses[getPluginKey(presetId, block)])
  return block.plugin && !getServices().plugins ? MISSING_STATUS : status
}

export function getPluginStatus(key: string): PluginStatus | undefined {
  return usePluginStatusStore.getState()[key]
}

export function findRunningPlugin(key: string): RunningPlugin | undefined {
  const status = getPluginStatus(key)
  return status?.kind === 'running' ? status.running : undefined
}

export function setPluginStatus(key: string, status: PluginStatus): void {
  usePluginStatusStore.setState({ [key]: status })
}

/** The plug-ins of the matching blocks are unloaded, and loaded again if they are still needed. */
export function clearPluginStatuses(isMatch: (key: string) => boolean): void {
  const entries = Object.entries(usePluginStatusStore.getState())
  const keptEntries = entries.filter(([key]) => !isMatch(key))
  if (keptEntries.length < entries.length)
    usePluginStatusStore.setState(Object.fromEntries(keptEntries), true)
}

export function retryPlugins(): void {
  clearPluginStatuses((key) => !findRunningPlugin(key))
}
