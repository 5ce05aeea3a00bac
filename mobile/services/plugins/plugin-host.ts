import type {
  PluginDescription,
  PluginInstance,
  PluginList,
} from '@tonekiln/engine/hosting/plugin-instance'
import type { ByteSource } from '@tonekiln/rig/archive/byte-source'
import type { StreamFormat } from '../audio/audio-devices'

export interface PluginHost {
  /** Runs no plug-in's code in this process. */
  listPlugins(): Promise<PluginList>
  /**
   * Starts the plug-in in an empty slot of the open stream. `null` means it is not installed.
   * Absent in the editor of the DAW plug-in, whose instance does the loading.
   */
  loadPlugin?: (
    pluginId: string,
    slotIndex: number,
    format: StreamFormat
  ) => Promise<PluginInstance | null>
  /** Present where scans are cached. It also retries the plug-ins that failed. */
  rescanPlugins?: () => Promise<void>
  /** Present where the app, and not the system, holds the plug-ins. */
  installer?: {
    installArchive(source: ByteSource): Promise<PluginDescription[]>
    uninstallPlugin(pluginId: string): Promise<void>
  }
}

export interface PluginServices {
  /** `null` where nothing can be hosted: on Android. */
  plugins: PluginHost | null
}
