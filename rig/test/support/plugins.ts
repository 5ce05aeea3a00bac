import { createBlock } from '../../src/model/defaults'
import type { HostedPlugin, PluginParameter } from '../../src/model/hosted-plugin'
import type { Block } from '../../src/model/preset'

export const GAIN_PLUGIN = { id: 'clap:test.gain', name: 'Test Gain' }
export const GAIN_PARAMETER: PluginParameter = {
  id: 'gain',
  name: 'Gain',
  min: 0,
  max: 4,
  defaultValue: 1,
  scale: 'linear',
}

/** Its first control drives `GAIN_PARAMETER`. */
export function createPluginBlock(fields: Partial<HostedPlugin> = {}): Block {
  return {
    ...createBlock('hosted-plugin', { control1: 1 }),
    plugin: { ...GAIN_PLUGIN, state: '{}', controls: [GAIN_PARAMETER], ...fields },
  }
}
