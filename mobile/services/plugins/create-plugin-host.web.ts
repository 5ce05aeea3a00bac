import { getNewestEngineNode } from '../audio/web/engine-node'
import type { PluginHost } from './plugin-host'
import { readModuleArchive } from './web/module-archive'
import { createModuleInstance } from './web/module-instance'
import { findModuleUrl, listModules, removeModule, storeModules } from './web/module-store'
import { startModule } from './web/start-module'

/** Hosts the Web Audio Modules that the player has added to this browser, and no others. */
export function createPluginHost(): PluginHost | null {
  return {
    listPlugins: async () => ({ plugins: await listModules(), failures: [] }),
    async loadPlugin(pluginId, slotIndex) {
      const engine = getNewestEngineNode()
      const url = await findModuleUrl(pluginId)
      if (!url) return null
      return createModuleInstance(await startModule(url, engine.node.context), engine, slotIndex)
    },
    installer: {
      async installArchive(source) {
        const { modules, files } = await readModuleArchive(source)
        await storeModules(modules, files)
        return modules
      },
      uninstallPlugin: removeModule,
    },
  }
}
