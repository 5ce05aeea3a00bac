import type { PluginParameter } from '@tonekiln/rig/model/hosted-plugin'
import { createTaskQueue } from '@/lib/task-queue'
import { explainFailure } from '../explain-failure'
import type {
  PluginDescription,
  PluginHost,
  PluginInstance,
  PluginList,
  PluginSnapshot,
} from '../plugins/plugin-host'
import { connectTopic, type BridgeMethod } from './bridge'

interface LoadedInstance {
  instanceId: number
  parameters: PluginParameter[]
  hasWindow: boolean
}

type InstanceMethod<Request = object, Reply = object> = BridgeMethod<
  Request & { instanceId: number },
  Reply
>

const FAILURE_REASONS = {
  crash: 'It crashed during the scan.',
  refused: "It couldn't be started.",
  timeout: 'It stopped responding during the scan.',
}
const WINDOW_POLL_INTERVAL_MS = 250

const callCatalog = connectTopic<{
  scan: BridgeMethod<
    { retriesFailures: boolean },
    {
      plugins: PluginDescription[]
      failures: { name: string; cause: keyof typeof FAILURE_REASONS }[]
    }
  >
}>('catalog')

const callPluginsAtOnce = connectTopic<{
  load: BridgeMethod<
    { pluginId: string; slotIndex: number; sampleRate: number; bufferFrames: number },
    { instance: LoadedInstance | null }
  >
  unload: InstanceMethod
  readSnapshot: InstanceMethod<object, PluginSnapshot>
  restoreState: InstanceMethod<{ state: string }>
  setParameter: InstanceMethod<{ parameterId: string; value: number }>
  assignControls: InstanceMethod<{ parameterIds: (string | null)[] }>
  showWindow: InstanceMethod
  getWindowState: InstanceMethod<object, { isOpen: boolean }>
}>('plugins')

/** The bridge keeps no order, and the last value of a drag must arrive last. */
const enqueueCall = createTaskQueue()
const callPlugins: typeof callPluginsAtOnce = (name, request) =>
  enqueueCall(() => callPluginsAtOnce(name, request))

let hasScanned = false

/** Hosts the LV2 and CLAP effects that are installed on this computer. */
export const pluginHost: PluginHost = {
  listPlugins: () => scanPlugins({ retriesFailures: false }),
  async rescanPlugins() {
    await scanPlugins({ retriesFailures: true })
  },
  async loadPlugin(pluginId, slotIndex, { sampleRate, bufferFrames }) {
    if (!hasScanned) await scanPlugins({ retriesFailures: false })
    const { instance } = await callPlugins('load', {
      pluginId,
      slotIndex,
      sampleRate,
      bufferFrames,
    })
    return instance && createInstance(instance, bufferFrames)
  },
}

async function scanPlugins(options: { retriesFailures: boolean }): Promise<PluginList> {
  const { plugins, failures } = await callCatalog('scan', options)
  hasScanned = true
  return {
    plugins,
    failures: failures.map(({ name, cause }) => ({ name, reason: FAILURE_REASONS[cause] })),
  }
}

/** The insert rack returns a plug-in's output `loopFrames` after the send. */
function createInstance(
  { instanceId, parameters, hasWindow }: LoadedInstance,
  loopFrames: number
): PluginInstance {
  return {
    parameters,
    async readSnapshot() {
      const { state, values, latencyFrames } = await callPlugins('readSnapshot', { instanceId })
      return { state, values, latencyFrames: loopFrames + latencyFrames }
    },
    async restoreState(state) {
      await explainFailure(
        callPlugins('restoreState', { instanceId, state }),
        "It didn't accept the settings in this preset. They may be from another version of it."
      )
    },
    async setParameter(parameterId, value) {
      await callPlugins('setParameter', { instanceId, parameterId, value })
    },
    async assignControls(parameterIds) {
      await callPlugins('assignControls', { instanceId, parameterIds })
    },
    showWindow: hasWindow ? () => showWindow(instanceId) : undefined,
    async unload() {
      await callPlugins('unload', { instanceId })
    },
  }
}

async function showWindow(instanceId: number): Promise<void> {
  await callPlugins('showWindow', { instanceId })
  while ((await callPlugins('getWindowState', { instanceId })).isOpen) {
    await new Promise((resolve) => setTimeout(resolve, WINDOW_POLL_INTERVAL_MS))
  }
}
