import type { Preset } from '@tonekiln/rig/model/preset'
import type { BankContents } from '@tonekiln/rig/presets/preset-order'
import { startTransition, useOptimistic } from 'react'
import { FlatList } from 'react-native'
import { ReorderableList } from '@/components/ui/reorderable-list'
import { runAction } from '@/lib/run-action'
import { movePreset } from '@/stores/presets'
import { PresetRow } from './preset-row'

export function PresetList({ presets }: { presets: Preset[] }) {
  return (
    <FlatList
      data={presets}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PresetRow preset={item} />}
      contentContainerClassName="pb-4"
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      windowSize={5}
    />
  )
}

export function BankPresetList({ bank, presets }: BankContents) {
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
      getKey={({ id }) => id}
      getLabel={({ name }) => name}
      renderItem={(preset) => <PresetRow preset={preset} />}
      onReorder={reorderPresets}
    />
  )
}
