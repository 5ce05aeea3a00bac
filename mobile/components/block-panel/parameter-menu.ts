import type { ParameterDefinition } from '@tonekiln/rig/catalog/definition'
import { getParameterName } from '@tonekiln/rig/catalog/parameter-values'
import { setParameterPerScene } from '@tonekiln/rig/edits/block-edits'
import { findBlockControl } from '@tonekiln/rig/midi/targets'
import { formatBlockTarget } from '@tonekiln/rig/model/midi-mapping'
import { isParameterPerScene } from '@tonekiln/rig/model/preset-queries'
import Footprints from 'lucide-react-native/icons/footprints'
import Layers from 'lucide-react-native/icons/layers'
import Radio from 'lucide-react-native/icons/radio'
import { listAutomationItems } from '@/components/daw/automation-menu'
import { getOpenPreset } from '@/stores/chain-actions'
import type { MenuItem } from '@/stores/dialogs'
import { applyEdit } from '@/stores/editor'
import { startExpressionAssignment, startMidiLearn } from '@/stores/midi/mapping-dialog'

/** What a block's parameter offers besides typing and reset. */
export function listParameterMenuItems(
  blockId: string,
  parameter: ParameterDefinition
): MenuItem[] {
  const target = formatBlockTarget(blockId, parameter.id)
  const mappingItems = [
    { label: 'MIDI Learn', icon: Radio, onSelect: () => startMidiLearn(target, 'preset') },
    {
      label: 'Assign to expression',
      icon: Footprints,
      onSelect: () => startExpressionAssignment(target),
    },
    ...listAutomationItems(target, getParameterName(parameter)),
  ]
  const isMappable = findBlockControl(getOpenPreset(), target) !== undefined
  return [createPerSceneItem(blockId, parameter), ...(isMappable ? mappingItems : [])]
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
