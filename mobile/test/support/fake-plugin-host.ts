import { GAIN_PARAMETER, GAIN_PLUGIN } from '../../../rig/test/support/plugins'

const BYPASS_PARAMETER = {
  ...GAIN_PARAMETER,
  id: 'bypass',
  name: 'Bypass',
  max: 1,
  defaultValue: 0,
}

export const FAILING_PLUGIN = { id: 'clap:test.failing', name: 'Failing' }

/** Makes no sound. An instance's state is its values, as JSON. */
export function createFakePluginHost() {
  const slots = []
  const installed = new Set([GAIN_PLUGIN.id])

  function createInstance(slotIndex: number) {
    const instance = {
      parameters: [BYPASS_PARAMETER, GAIN_PARAMETER],
      values: { bypass: 0, gain: 1 },
      controlParameterIds: [],
      snapshotCount: 0,
      async readSnapshot() {
        instance.snapshotCount++
        return {
          state: JSON.stringify(instance.values),
          values: { ...instance.values },
          latencyFrames: 128,
        }
      },
      restoreState: async (state) => Object.assign(instance.values, JSON.parse(state)),
      setParameter: async (id, value) => (instance.values[id] = value),
      assignControls: async (ids) => (instance.controlParameterIds = ids),
      unload: async () => slots[slotIndex] === instance && (slots[slotIndex] = undefined),
    }
    return instance
  }

  return {
    installed,
    listInstances: () => slots.filter(Boolean),
    listPlugins: async () => ({ plugins: [], failures: [] }),
    async loadPlugin(pluginId: string, slotIndex: number) {
      if (pluginId === FAILING_PLUGIN.id) throw new Error('activate failed')
      if (slots[slotIndex]) throw new Error(`slotIndex ${slotIndex} is in use`)
      return installed.has(pluginId) ? (slots[slotIndex] = createInstance(slotIndex)) : null
    },
  }
}
