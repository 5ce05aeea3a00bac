import type { PluginInstance, PluginSnapshot } from '@tonekiln/engine/hosting/plugin-instance'
import { subscribeToPluginControls } from '@tonekiln/engine/hosting/plugin-controls'
import type { PluginParameter } from '@tonekiln/rig/model/hosted-plugin'
import { clamp } from '@tonekiln/rig/numbers'
import type { WamNode, WamParameterInfo, WebAudioModule } from '@webaudiomodules/api'
import type { EngineNode } from '../../audio/web/engine-node'
import { connectSlot, LOOP_LATENCY_FRAMES } from './connect-slot'

/** Every module built on the SDK's ParamMgr reports these frames, though its audio has no delay. */
const PARAMETER_MANAGER_DELAY = 128

export async function createModuleInstance(
  module: WebAudioModule,
  engine: EngineNode,
  slotIndex: number
): Promise<PluginInstance> {
  const node = module.audioNode
  const parameters = Object.values(await node.getParameterInfo()).map(describeParameter)
  let controlParameterIds: (string | null)[] = []

  async function setParameter(parameterId: string | null, value: number) {
    const parameter = parameters.find(({ id }) => id === parameterId)
    if (!parameter) return
    const { id, min, max, scale } = parameter
    const validValue = clamp(scale === 'integer' ? Math.round(value) : value, min, max)
    await node.setParameterValues({ [id]: { id, value: validValue, normalized: false } })
  }

  const disconnectSlot = connectSlot(engine.node, slotIndex, node)
  const unsubscribe = subscribeToPluginControls(engine.transport, (change) => {
    if (change.slotIndex === slotIndex)
      void setParameter(controlParameterIds[change.controlIndex], change.value)
  })

  return {
    parameters,
    setParameter,
    readSnapshot: () => readSnapshot(node),
    restoreState: async (state) => node.setState(JSON.parse(state)),
    async assignControls(parameterIds) {
      controlParameterIds = parameterIds
    },
    async mountView(container) {
      const view = await module.createGui()
      container.append(view)
      return () => {
        view.remove()
        module.destroyGui(view)
      }
    },
    async unload() {
      unsubscribe()
      disconnectSlot()
      node.destroy()
    },
  }
}

async function readSnapshot(node: WamNode): Promise<PluginSnapshot> {
  const [state, values, delayFrames] = await Promise.all([
    node.getState(),
    node.getParameterValues(false),
    node.getCompensationDelay(),
  ])
  return {
    state: JSON.stringify(state ?? {}),
    values: Object.fromEntries(Object.entries(values).map(([id, { value }]) => [id, value])),
    latencyFrames:
      LOOP_LATENCY_FRAMES + (delayFrames === PARAMETER_MANAGER_DELAY ? 0 : delayFrames),
  }
}

function describeParameter(info: WamParameterInfo): PluginParameter {
  const { id, label, minValue, maxValue, defaultValue, discreteStep } = info
  return {
    id,
    // Modules made with Faust have a path, such as "/BigMuff/Drive", for a label.
    name: (label || id).replace(/^\/.*\//, '').replaceAll('_', ' '),
    min: minValue,
    max: maxValue,
    defaultValue,
    scale: discreteStep === 1 ? 'integer' : 'linear',
  }
}
