// In a DAW, the plug-in instance hosts the other plug-ins, so that they play without the editor.

import type { HostedPluginMethods } from '@tonekiln/engine/daw/editor-protocol'
import { RemoteCaller, type RemoteCall, type RemoteReply } from '@tonekiln/engine/daw/remote-caller'
import type { PluginInstance } from '@tonekiln/engine/hosting/plugin-instance'
import type { PluginHost } from '../plugins/plugin-host'

const queuedCalls: RemoteCall[] = []
const caller = new RemoteCaller((call) => queuedCalls.push(call))

export const instancePluginHost: PluginHost = {
  listPlugins: () => callMethod('listPlugins', {}),
  async rescanPlugins() {
    await callMethod('rescanPlugins', {})
  },
}

/** The instance applies a block's state and controls itself, as the preset reaches it. */
export async function attachInstancePlugin(key: string): Promise<PluginInstance | null> {
  const { plugin } = await callMethod('attachPlugin', { key })
  if (!plugin) return null
  const showWindow = async () => void (await callMethod('showWindow', { key }))
  return {
    parameters: plugin.parameters,
    readSnapshot: () => callMethod('readSnapshot', { key }),
    restoreState: async () => undefined,
    assignControls: async () => undefined,
    async setParameter(parameterId, value) {
      await callMethod('setParameter', { key, parameterId, value })
    },
    showWindow: plugin.hasWindow ? showWindow : undefined,
    async unload() {
      await callMethod('closeWindow', { key })
    },
  }
}

export function takePluginCalls(): RemoteCall[] {
  return queuedCalls.splice(0)
}

export function receivePluginReplies(replies: RemoteReply[]): void {
  for (const reply of replies) caller.receiveReply(reply)
}

function callMethod<Name extends keyof HostedPluginMethods>(
  name: Name,
  request: HostedPluginMethods[Name]['request']
): Promise<HostedPluginMethods[Name]['reply']> {
  return caller.callMethod(name, request)
}
