import type { Preset } from '@tonekiln/rig/model/preset'
import type { BankContents } from '@tonekiln/rig/presets/preset-order'
import { startTransition, useOptimistic } from 'react'
import { ResultList } from '@/components/library/result-list'
import { ReorderableList } from '@/components/ui/reorderable-list'
import { runAction } from '@/lib/run-action'
import { useEditorStore } from '@/stores/editor'
import { movePreset } from '@/stores/presets'
import { PresetRow } from './preset-row'

export function PresetList({ presets, query = '' }: { presets: Preset[]; query?: string }) {
  return (
    <ResultList
      scrollResetKey={query}
      data={presets}
      renderItem={({ item }) => <PresetRow preset={item} />}
    />
  )
}

export function BankPresetList({ bank, presets }: BankContents) {
  const openPresetId = useEditorStore(({ preset }) => preset.id)
  // Shows the new order while it is written, so that a dropped row does not jump back first.
  const [orderedPresets, setOrderedPresets] = useOptimistic(presets)
  const reorderPresets = (fromIndex: number, toIndex: number) => {
    const reordered = [...orderedPresets]
    const [moved] = reordered.splice(fromIndex, 1)
    reordered.splice(toIndex, 0, moved)
    startTransition(async () => {
      setOrderedPresets(reordered)
      await runAction(() => movePreset(moved.id, bank.id, toIndex))
    })
  }

  return (
    <ReorderableList
      isVirtualized
      items={orderedPresets}
      initialIndex={presets.findIndex(({ id }) => id === openPresetId)}
      getKey={({ id }) => id}
      getLabel={({ name }) => name}
      renderItem={(preset) => <PresetRow preset={preset} />}
      onReorder={reorderPresets}
    />
  )
}
