import type { PluginDescription } from '@tonekiln/engine/hosting/plugin-instance'
import { getServices } from '@/services/services'
import { confirmAction } from '@/stores/dialogs'
import { installPlugins, uninstallPlugin } from '@/stores/plugins/plugin-list'

const FORMAT_NAMES: Record<string, string | undefined> = {
  auv3: 'Audio Unit',
  clap: 'CLAP',
  lv2: 'LV2',
  wam: 'Web Audio Module',
}

export function describePlugin({ id, vendor }: PluginDescription): string {
  return [vendor, FORMAT_NAMES[id.split(':')[0]]].filter(Boolean).join(' · ')
}

/** Resolves to an empty array if the player cancels. */
export async function addPlugins(): Promise<PluginDescription[]> {
  const archive = (await getServices().fileExchange.pickFiles({ multiple: false })).at(0)
  if (!archive) return []
  const isTrusted = await confirmAction({
    title: `Add "${archive.name}"?`,
    message:
      'A plug-in is a program. It can hear your input and reach your presets and your account, so add it only if you trust its maker.',
    confirmLabel: 'Trust and add',
  })
  return isTrusted ? installPlugins(archive) : []
}

export async function removePlugin({ id, name }: PluginDescription): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Remove "${name}"?`,
    message: 'Presets keep its settings, and pass your sound through until you add it again.',
    confirmLabel: 'Remove',
    isDestructive: true,
  })
  if (isConfirmed) await uninstallPlugin(id)
}
