import type { PluginInstance } from '@tonekiln/engine/hosting/plugin-instance'
import type { NativePlugin, TonekilnPluginsModule } from '@/modules/tonekiln-audio'
import { explainFailure } from '../../explain-failure'
import type { PluginHost } from '../plugin-host'

export function createAudioUnitHost(pluginsModule: TonekilnPluginsModule): PluginHost {
  return {
    listPlugins: async () => ({ plugins: await pluginsModule.listPlugins(), failures: [] }),
    async loadPlugin(pluginId, slotIndex) {
      const plugin = await explainFailure(
        pluginsModule.loadPlugin(pluginId, slotIndex),
        "This plug-in couldn't start as a stereo effect. Open its own app once, then try again."
      )
      return plugin ? createInstance(pluginsModule, plugin) : null
    },
  }
}

function createInstance(
  pluginsModule: TonekilnPluginsModule,
  { instanceId, hasView, parameters }: NativePlugin
): PluginInstance {
  const showWindow = () =>
    explainFailure(pluginsModule.showView(instanceId), "This plug-in's window couldn't open.")
  return {
    parameters,
    readSnapshot: () => pluginsModule.readSnapshot(instanceId),
    restoreState: (state) => pluginsModule.restoreState(instanceId, state),
    setParameter: (parameterId, value) =>
      pluginsModule.setParameter(instanceId, parameterId, value),
    assignControls: (parameterIds) =>
      pluginsModule.assignControls(
        instanceId,
        parameterIds.map((id) => id ?? '')
      ),
    showWindow: hasView ? showWindow : undefined,
    unload: () => pluginsModule.unloadPlugin(instanceId),
  }
}
