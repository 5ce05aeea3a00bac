import { MAX_SCENES } from '@tonekiln/rig/limits'
import { isRoutingBlock } from '@tonekiln/rig/model/path-layout'
import type { Block } from '@tonekiln/rig/model/preset'
import { findBlock, getBlockLocation } from '@tonekiln/rig/model/preset-queries'
import { shiftBlock } from '@/components/block-panel/block-menu'
import type { KeyBindings } from '@/lib/key-bindings'
import { runAction } from '@/lib/run-action'
import { useKeyboardShortcuts } from '@/lib/use-keyboard-shortcuts'
import { setMuted, useAudioStore } from '@/stores/audio'
import {
  activateScene,
  copyBlock,
  deleteBlock,
  getEndLocation,
  getOpenPreset,
  selectAdjacentBlock,
  toggleBypass,
} from '@/stores/chain-actions'
import { getSelection, openBlockPicker, setSelection } from '@/stores/chain-selection'
import { redoEdit, savePreset, undoEdit } from '@/stores/editor'
import { promptSaveAs } from './preset-menu'

const SCENE_SHORTCUTS: KeyBindings = Object.fromEntries(
  Array.from({ length: MAX_SCENES }, (_, index) => [index + 1, () => activateScene(index + 1)])
)

const SHORTCUTS: KeyBindings = {
  ...SCENE_SHORTCUTS,
  'mod+z': undoEdit,
  'mod+shift+z': redoEdit,
  'mod+y': redoEdit,
  'mod+s': () => runAction(savePreset),
  'mod+shift+s': () => runAction(promptSaveAs),
  'mod+d': () => runOnSelectedBlock(copyBlock),
  delete: () => runOnSelectedBlock(deleteBlock),
  backspace: () => runOnSelectedBlock(deleteBlock),
  b: () => runOnSelectedBlock(toggleBypass),
  'shift+arrowleft': () => runOnSelectedBlock((block) => shiftBlock(block, -1)),
  'shift+arrowright': () => runOnSelectedBlock((block) => shiftBlock(block, 1)),
  arrowleft: () => selectAdjacentBlock(getSelection(), -1),
  arrowright: () => selectAdjacentBlock(getSelection(), 1),
  a: openPickerAfterSelection,
  m: () => runAction(() => setMuted(!useAudioStore.getState().isMuted)),
  escape: () => setSelection(null),
}

export function useEditorShortcuts(): void {
  useKeyboardShortcuts(SHORTCUTS)
}

function findSelectedBlock(): Block | undefined {
  const selectionId = getSelection()
  const block = selectionId ? findBlock(getOpenPreset(), selectionId) : undefined
  return block && !isRoutingBlock(block) ? block : undefined
}

function runOnSelectedBlock(action: (block: Block) => void): void {
  const block = findSelectedBlock()
  if (block) void runAction(() => action(block))
}

function openPickerAfterSelection(): void {
  const block = findSelectedBlock()
  if (!block) return openBlockPicker(getEndLocation(getOpenPreset(), 'A'))
  const location = getBlockLocation(getOpenPreset(), block.id)
  openBlockPicker({ ...location, index: location.index + 1 })
}
