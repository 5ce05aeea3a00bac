import type { Services } from '../services'
import { audioDecoder } from './audio-decoder'
import { audioDevices } from './audio-devices'
import { findDesktopShell } from './bridge'
import { hasOtherWriters, openDatabase } from './database'
import { fileStore } from './file-store'
import { instancePluginHost } from './instance-plugins'
import { createKeyringTokenStore } from './keyring-token-store'
import { midiService } from './midi'
import { pluginHost } from './plugin-host'
import { callPluginInstance } from './plugin-instance'

/** What the desktop shell replaces. Jobs and file dialogs stay the web view's own. */
export function createDesktopServices(): Partial<Services> {
  const shell = findDesktopShell()
  if (!shell) return {}
  return {
    audioDecoder,
    openDatabase,
    hasOtherWriters,
    files: fileStore,
    serverUrl: shell.serverUrl || undefined,
    tokenStore: createKeyringTokenStore(),
    installOfflineCache: undefined,
    ...(shell.role === 'app'
      ? { audioDevices, midi: midiService, plugins: pluginHost }
      : { callPluginInstance, plugins: instancePluginHost }),
  }
}
