import type { PluginDescription } from '@tonekiln/engine/hosting/plugin-instance'
import type { RunningPlugin } from '@tonekiln/engine/hosting/running-plugin'
import { MAX_NAME_LENGTH } from '@tonekiln/rig/limits'
import type { PluginParameter } from '@tonekiln/rig/model/hosted-plugin'
import {
  assignPluginControl,
  releasePluginControl,
  setBlockPlugin,
  setPluginState,
} from '@tonekiln/rig/plugins/plugin-edits'
import { requirePro } from '@tonekiln/rig/pro'
import { applyEdit } from '../editor'
import { getEntitlement } from '../pro'
import { watchPlugin } from './plugin-watch'

// Each action is for a block of the open preset.

export function choosePlugin(blockId: string, { id, name }: PluginDescription): void {
  requirePro('hostedPlugins', getEntitlement())
  applyEdit(`Load ${name}`, (preset) =>
    setBlockPlugin(preset, blockId, { id, name: name.slice(0, MAX_NAME_LENGTH) })
  )
}

export async function pinParameter(running: RunningPlugin, parameter: PluginParameter) {
  const { values } = await running.readSnapshot()
  applyEdit(`Pin ${parameter.name}`, (preset) =>
    assignPluginControl(preset, running.blockId, parameter, values[parameter.id])
  )
}

/** From now on only the state holds the parameter's value, so the state is stored too. */
export async function unpinParameter(running: RunningPlugin, { id, name }: PluginParameter) {
  const { blockId } = running
  const { state } = await running.readSnapshot()
  applyEdit(`Unpin ${name}`, (preset) =>
    releasePluginControl(setPluginState(preset, blockId, state), blockId, id)
  )
}

export async function showPluginWindow(running: RunningPlugin): Promise<void> {
  const stopWatching = watchPlugin(running)
  try {
    await running.instance.showWindow?.()
  } finally {
    stopWatching()
  }
}
