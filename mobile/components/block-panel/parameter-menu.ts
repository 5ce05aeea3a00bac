import type { ParameterDefinition } from '@tonekiln/rig/catalog/definition'
import { setParameterPerScene } from '@tonekiln/rig/edits/block-edits'
import { isParameterPerScene } from '@tonekiln/rig/model/preset-queries'
import Layers from 'lucide-react-native/icons/layers'
import { getParameterName } from '@/components/ui/parameter-prompt'
import { getOpenPreset } from '@/stores/chain-actions'
import type { MenuItem } from '@/stores/dialog-store'
import { applyEdit } from '@/stores/editor'

/** What a block's parameter offers besides typing and reset. */
export function listParameterMenuItems(
  blockId: string,
  parameter: ParameterDefinition
): MenuItem[] {
  return [createPerSceneItem(blockId, parameter)]
}

export function createPerSceneItem(blockId: string, parameter: ParameterDefinition): MenuItem {
  const isPerScene = isParameterPerScene(getOpenPreset(), blockId, parameter.id)
  const name = getParameterName(parameter)
  const label = isPerScene ? `Share ${name} across scenes` : `Set ${name} per scene`
  return {
    label,
    description: isPerScene
      ? 'Every scene gets the value you hear now.'
      : 'Each scene remembers its own value.',
    icon: Layers,
    onSelect: () =>
      applyEdit(label, (preset) =>
        setParameterPerScene(preset, blockId, parameter.id, !isPerScene)
      ),
  }
}
