import type { PluginDescription, PluginList } from '@tonekiln/engine/hosting/plugin-instance'
import { requirePro } from '@tonekiln/rig/pro'
import { create } from 'zustand'
import { describeError } from '@/lib/run-action'
import { createTaskQueue } from '@/lib/task-queue'
import { getServices } from '@/services/services'
import type { PickedFile } from '@/services/storage/storage-services'
import { getEntitlement } from '../pro'
import { pluginStatuses, retryPlugins } from './plugin-status'

interface PluginListState extends PluginList {
  isLoading: boolean
  errorMessage?: string
}

const enqueueTask = createTaskQueue()

export const usePluginListStore = create<PluginListState>(() => ({
  plugins: [],
  failures: [],
  isLoading: false,
}))

export function loadPluginList(): Promise<void> {
  return changePluginList(async () => undefined)
}

export async function rescanPlugins(): Promise<void> {
  await changePluginList(async () => getServices().plugins?.rescanPlugins?.())
  retryPlugins()
}

export async function installPlugins(archive: PickedFile): Promise<PluginDescription[]> {
  requirePro('hostedPlugins', getEntitlement())
  const installer = getServices().plugins?.installer
  const plugins = await changePluginList(async () => installer?.installArchive(archive) ?? [])
  for (const { id } of plugins) restartPlugin(id)
  return plugins
}

export async function uninstallPlugin(pluginId: string): Promise<void> {
  await changePluginList(async () => getServices().plugins?.installer?.uninstallPlugin(pluginId))
  restartPlugin(pluginId)
}

function restartPlugin(pluginId: string): void {
  pluginStatuses.clearStatuses((key) => key.endsWith(`/${pluginId}`))
}

function changePluginList<Result>(change: () => Promise<Result>): Promise<Result> {
  return enqueueTask(async () => {
    usePluginListStore.setState({ isLoading: true, errorMessage: undefined })
    try {
      return await change()
    } finally {
      usePluginListStore.setState({ ...(await readPluginList()), isLoading: false })
    }
  })
}

async function readPluginList(): Promise<Partial<PluginListState>> {
  try {
    const { plugins = [], failures = [] } = (await getServices().plugins?.listPlugins()) ?? {}
    return { plugins: plugins.sort((left, right) => left.name.localeCompare(right.name)), failures }
  } catch (error) {
    return { errorMessage: describeError(error) }
  }
}
