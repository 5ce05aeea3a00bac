import type { HostedPluginMethods } from '@tonekiln/engine/daw/editor-protocol'
import { UserError } from '@tonekiln/rig/user-error'
import { logError } from './native'
import type { PluginInstance } from './plugin-instance'
import { getRackHost, stopRackProcess } from './rack-process'

type Methods = {
  [Name in keyof HostedPluginMethods]: (
    request: HostedPluginMethods[Name]['request']
  ) => Promise<HostedPluginMethods[Name]['reply']>
}

/** Returns the function that answers one editor's calls to `HostedPluginMethods`. */
export function createPluginCallHandler(instance: PluginInstance) {
  async function waitForStatus(key: string) {
    await instance.player?.waitUntilLoaded()
    return instance.player?.pluginStatuses.getStatus(key)
  }

  async function waitForPlugin(key: string) {
    const status = await waitForStatus(key)
    if (status?.kind === 'running') return status.running
    if (status?.kind === 'failed') throw status.error
    throw new UserError("Tonekiln isn't active in your DAW. Turn it on there.")
  }

  const methods: Methods = {
    listPlugins: () => getRackHost().listPlugins(),
    rescanPlugins: () => getRackHost().rescanPlugins(),
    async attachPlugin({ key }) {
      if ((await waitForStatus(key))?.kind !== 'running') instance.player?.retryPlugin(key)
      if ((await waitForStatus(key))?.kind === 'missing') return { plugin: null }
      const { parameters, showWindow } = (await waitForPlugin(key)).instance
      return { plugin: { parameters, hasWindow: showWindow !== undefined } }
    },
    async readSnapshot({ key }) {
      const running = await waitForPlugin(key)
      const snapshot = await running.readSnapshot()
      running.sharedState = snapshot.state
      return snapshot
    },
    setParameter: async ({ key, parameterId, value }) =>
      (await waitForPlugin(key)).instance.setParameter(parameterId, value),
    showWindow: async ({ key }) => (await waitForPlugin(key)).instance.showWindow?.(),
    closeWindow: async ({ key }) =>
      instance.player?.pluginStatuses.findRunningPlugin(key)?.instance.closeWindow?.(),
  }
  return (name: string, request: object) => methods[name as keyof Methods](request as never)
}

/** Only an editor stores what the player changes in a plug-in's window, so those close with it. */
export function releaseEditorPlugins({ player }: PluginInstance): void {
  const runningPlugins = player?.pluginStatuses.listRunningPlugins() ?? []
  for (const { instance } of runningPlugins) instance.closeWindow?.().catch(logError)
  if (!player?.listPluginRequests().length) stopRackProcess()
}
