import type { PluginParameter } from '@tonekiln/rig/model/hosted-plugin'
import { UserError } from '@tonekiln/rig/user-error'
import type {
  PluginDescription,
  PluginInstance,
  PluginList,
  PluginSnapshot,
} from './plugin-instance'

interface AudioFormat {
  sampleRate: number
  /** The insert rack returns a plug-in's output this many frames after the send. */
  bufferFrames: number
}

interface LoadedInstance {
  instanceId: number
  parameters: PluginParameter[]
  hasWindow: boolean
}

interface InstanceMethod<Request = object, Reply = object> {
  request: Request & { instanceId: number }
  reply: Reply
}

/** The topics of desktop/hosting/topics.h. */
interface HostingMethods {
  'catalog.scan': {
    request: { retriesFailures: boolean }
    reply: {
      plugins: PluginDescription[]
      failures: { name: string; cause: keyof typeof FAILURE_REASONS }[]
    }
  }
  'plugins.load': {
    request: AudioFormat & { pluginId: string; slotIndex: number }
    reply: { instance: LoadedInstance | null }
  }
  'plugins.unload': InstanceMethod
  'plugins.readSnapshot': InstanceMethod<object, PluginSnapshot>
  'plugins.restoreState': InstanceMethod<{ state: string }>
  'plugins.setParameter': InstanceMethod<{ parameterId: string; value: number }>
  'plugins.assignControls': InstanceMethod<{ parameterIds: (string | null)[] }>
  'plugins.showWindow': InstanceMethod
  'plugins.closeWindow': InstanceMethod
  'plugins.getWindowState': InstanceMethod<object, { isOpen: boolean }>
}

/** Calls to `plugins` must arrive in order, so that the last value of a drag arrives last. */
export type CallHosting = <Name extends keyof HostingMethods>(
  name: Name,
  request: HostingMethods[Name]['request']
) => Promise<HostingMethods[Name]['reply']>

const FAILURE_REASONS = {
  crash: 'It crashed during the scan.',
  refused: "It couldn't be started.",
  timeout: 'It stopped responding during the scan.',
}
const REFUSED_STATE_MESSAGE =
  "It didn't accept the settings in this preset. They may be from another version of it."
const WINDOW_POLL_INTERVAL_MS = 250

/** Hosts the LV2 and CLAP effects that are installed on this computer. */
export function createDesktopHost(callHosting: CallHosting) {
  let hasScanned = false

  async function scanPlugins(options: { retriesFailures: boolean }): Promise<PluginList> {
    const { plugins, failures } = await callHosting('catalog.scan', options)
    hasScanned = true
    return {
      plugins,
      failures: failures.map(({ name, cause }) => ({ name, reason: FAILURE_REASONS[cause] })),
    }
  }

  return {
    listPlugins: () => scanPlugins({ retriesFailures: false }),
    async rescanPlugins() {
      await scanPlugins({ retriesFailures: true })
    },
    async loadPlugin(
      pluginId: string,
      slotIndex: number,
      { sampleRate, bufferFrames }: AudioFormat
    ) {
      if (!hasScanned) await scanPlugins({ retriesFailures: false })
      const request = { pluginId, slotIndex, sampleRate, bufferFrames }
      const { instance } = await callHosting('plugins.load', request)
      return instance && createInstance(callHosting, instance, bufferFrames)
    },
  }
}

function createInstance(
  callHosting: CallHosting,
  { instanceId, parameters, hasWindow }: LoadedInstance,
  loopFrames: number
): PluginInstance {
  return {
    parameters,
    async readSnapshot() {
      const { state, values, latencyFrames } = await callHosting('plugins.readSnapshot', {
        instanceId,
      })
      return { state, values, latencyFrames: loopFrames + latencyFrames }
    },
    async restoreState(state) {
      await callHosting('plugins.restoreState', { instanceId, state }).catch((cause: unknown) => {
        throw new UserError(REFUSED_STATE_MESSAGE, { cause })
      })
    },
    async setParameter(parameterId, value) {
      await callHosting('plugins.setParameter', { instanceId, parameterId, value })
    },
    async assignControls(parameterIds) {
      await callHosting('plugins.assignControls', { instanceId, parameterIds })
    },
    showWindow: hasWindow ? () => showWindow(callHosting, instanceId) : undefined,
    async closeWindow() {
      await callHosting('plugins.closeWindow', { instanceId })
    },
    async unload() {
      await callHosting('plugins.unload', { instanceId })
    },
  }
}

async function showWindow(callHosting: CallHosting, instanceId: number): Promise<void> {
  await callHosting('plugins.showWindow', { instanceId })
  while ((await callHosting('plugins.getWindowState', { instanceId })).isOpen) {
    await new Promise((resolve) => setTimeout(resolve, WINDOW_POLL_INTERVAL_MS))
  }
}
