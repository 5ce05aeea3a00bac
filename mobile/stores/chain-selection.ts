import type { BlockLocation } from '@tonekiln/rig/model/path-layout'
import type { PathLabel, Preset } from '@tonekiln/rig/model/preset'
import { listBlocks } from '@tonekiln/rig/model/preset-queries'
import { create } from 'zustand'
import { finishContinuousEdit, useEditorStore } from './editor'

/** A block's id or a path's label. */
export type SelectionId = string | PathLabel

interface ChainSelectionState {
  /** Null after the panel was closed, and undefined before the first selection. */
  selectionId?: SelectionId | null
  /** Where the open Block Picker inserts. */
  pickerLocation?: BlockLocation
}

export const useChainSelectionStore = create<ChainSelectionState>(() => ({}))

export function setSelection(selectionId: SelectionId | null): void {
  // Ends an audition, whose choices share one undo step.
  if (useEditorStore.getState().continuousLabel) finishContinuousEdit()
  useChainSelectionStore.setState({ selectionId })
}

export function useSelection(): SelectionId | undefined {
  const selectionId = useChainSelectionStore((state) => state.selectionId)
  return useEditorStore(({ preset }) => resolveSelection(preset, selectionId))
}

export function getSelection(): SelectionId | undefined {
  const { selectionId } = useChainSelectionStore.getState()
  return resolveSelection(useEditorStore.getState().preset, selectionId)
}

export function isPathLabel(selectionId: SelectionId): selectionId is PathLabel {
  return selectionId === 'A' || selectionId === 'B'
}

export function openBlockPicker(pickerLocation: BlockLocation): void {
  useChainSelectionStore.setState({ pickerLocation })
}

export function closeBlockPicker(): void {
  useChainSelectionStore.setState({ pickerLocation: undefined })
}

/** A selection that is not in `preset` falls back to its first amp, then to its first block. */
function resolveSelection(preset: Preset, selectionId: SelectionId | null | undefined) {
  if (selectionId === null) return undefined
  if (selectionId && isPathLabel(selectionId)) return selectionId
  const blocks = listBlocks(preset)
  const block =
    blocks.find(({ id }) => id === selectionId) ??
    blocks.find(({ type }) => type === 'amp') ??
    blocks.at(0)
  return block?.id
}
