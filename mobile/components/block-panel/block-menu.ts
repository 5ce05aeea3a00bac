import { findParameter } from '@tonekiln/rig/catalog/catalog'
import { VOICING_PARAMETER_ID } from '@tonekiln/rig/catalog/definition'
import { BYPASS_TARGET, formatBlockTarget } from '@tonekiln/rig/model/midi-mapping'
import { getPathLayout, isRoutingBlock } from '@tonekiln/rig/model/path-layout'
import type { Block } from '@tonekiln/rig/model/preset'
import { getBlockLocation, getPath } from '@tonekiln/rig/model/preset-queries'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import Copy from 'lucide-react-native/icons/copy'
import Merge from 'lucide-react-native/icons/merge'
import Move from 'lucide-react-native/icons/move'
import Plus from 'lucide-react-native/icons/plus'
import Split from 'lucide-react-native/icons/split'
import Trash from 'lucide-react-native/icons/trash'
import { findAdjacentLocation, listOtherSections } from '@/components/board/block-destinations'
import { listAutomationItems } from '@/components/daw/automation-menu'
import {
  copyBlock,
  deleteBlock,
  getOpenPreset,
  relocateBlock,
  splitLanes,
} from '@/stores/chain-actions'
import { openBlockPicker } from '@/stores/chain-selection'
import { showActionMenu, type MenuItem } from '@/stores/dialogs'
import { createPerSceneItem } from './parameter-menu'

export function listBlockMenuItems(block: Block): MenuItem[] {
  if (isRoutingBlock(block)) {
    const description = 'The blocks of both lanes stay, in series.'
    return [{ label: 'Merge lanes', description, icon: Merge, onSelect: () => deleteBlock(block) }]
  }
  const preset = getOpenPreset()
  const location = getBlockLocation(preset, block.id)
  const voicing = findParameter(block.type, VOICING_PARAMETER_ID)
  return [
    { label: 'Move left', icon: ArrowLeft, ...createShiftAction(block, -1) },
    { label: 'Move right', icon: ArrowRight, ...createShiftAction(block, 1) },
    { label: 'Move to…', icon: Move, onSelect: () => showDestinationMenu(block) },
    {
      label: 'Run in parallel',
      icon: Split,
      disabled: getPathLayout(getPath(preset, location.path)).fork !== undefined,
      onSelect: () => splitLanes(location.path, location.index, location.index + 1),
    },
    { label: 'Insert a block before', icon: Plus, onSelect: () => openBlockPicker(location) },
    { label: 'Duplicate', icon: Copy, onSelect: () => copyBlock(block) },
    ...(voicing ? [createPerSceneItem(block.id, voicing)] : []),
    ...listAutomationItems(formatBlockTarget(block.id, BYPASS_TARGET), 'On/Off'),
    { label: 'Remove', icon: Trash, isDestructive: true, onSelect: () => deleteBlock(block) },
  ]
}

export function shiftBlock(block: Block, direction: 1 | -1): void {
  const destination = findAdjacentLocation(getOpenPreset(), block.id, direction)
  if (destination) relocateBlock(block.id, destination)
}

function createShiftAction(block: Block, direction: 1 | -1) {
  return {
    disabled: !findAdjacentLocation(getOpenPreset(), block.id, direction),
    onSelect: () => shiftBlock(block, direction),
  }
}

function showDestinationMenu(block: Block): void {
  const items = listOtherSections(getOpenPreset(), block.id).map(({ label, location }) => ({
    label,
    onSelect: () => relocateBlock(block.id, location),
  }))
  showActionMenu({ title: 'Move to', items })
}
