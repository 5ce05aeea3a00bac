import type { ParameterValues } from '@tonekiln/rig/catalog/catalog'
import type { HostedPlugin } from '@tonekiln/rig/model/hosted-plugin'
import type { Block, Preset } from '@tonekiln/rig/model/preset'
import { getActiveScene, listBlocks, resolveBlockState } from '@tonekiln/rig/model/preset-queries'

/** What one Hosted Plug-in block asks of the host. */
export interface PluginRequest {
  key: string
  presetId: string
  blockId: string
  plugin: HostedPlugin
  /** In the preset's active scene. */
  blockValues: ParameterValues
}

/** Blocks with equal keys can be played by the same instance. */
export function getPluginKey(presetId: string, { id, plugin }: Block): string {
  return `${presetId}/${id}/${plugin?.id}`
}

export function listPluginRequests(preset: Preset): PluginRequest[] {
  return listBlocks(preset).flatMap((block) => {
    const { id: blockId, plugin } = block
    if (!plugin) return []
    const blockValues = resolveBlockState(block, getActiveScene(preset)).params
    return {
      key: getPluginKey(preset.id, block),
      presetId: preset.id,
      blockId,
      plugin,
      blockValues,
    }
  })
}
