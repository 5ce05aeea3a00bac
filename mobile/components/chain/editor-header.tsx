import { router } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Redo2 from 'lucide-react-native/icons/redo-2'
import Save from 'lucide-react-native/icons/save'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { MenuButton } from '@/components/ui/menu-button'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'
import { runAction } from '@/lib/run-action'
import { openAdjacentPreset, redoEdit, savePreset, undoEdit, useEditorStore } from '@/stores/editor'
import { useRecord, useRecords } from '@/stores/records'
import { listPresetMenuItems } from './preset-menu'

/** `children` go between the preset's name and the edit buttons. */
export function EditorHeader({
  isCompact,
  children,
}: {
  isCompact: boolean
  children?: ReactNode
}) {
  const undoLabel = useEditorStore(({ undoStack }) => undoStack.at(-1)?.label)
  const redoLabel = useEditorStore(({ redoStack }) => redoStack.at(-1)?.label)
  return (
    <View
      className={mergeClasses(
        'flex-row items-center pl-2 pr-1',
        isCompact ? 'min-h-14' : 'min-h-[68px] gap-1 pr-2'
      )}>
      <View className="flex-1 flex-row items-center">
        {!isCompact && <PresetSteppers />}
        <PresetButton isCompact={isCompact} />
      </View>
      {children}
      <IconButton
        icon={Undo2}
        label={undoLabel ? `Undo ${undoLabel}` : 'Undo'}
        disabled={!undoLabel}
        onPress={undoEdit}
      />
      <IconButton
        icon={Redo2}
        label={redoLabel ? `Redo ${redoLabel}` : 'Redo'}
        disabled={!redoLabel}
        onPress={redoEdit}
      />
      <SaveButton isCompact={isCompact} />
      <MenuButton label="Preset options" items={listPresetMenuItems} />
    </View>
  )
}

function PresetButton({ isCompact }: { isCompact: boolean }) {
  const name = useEditorStore(({ preset }) => preset.name)
  const bankId = useEditorStore(({ preset }) => preset.bankId)
  const isDirty = useEditorStore((state) => state.isDirty)
  const bankName = useRecord('bank', bankId)?.name ?? 'Presets'
  return (
    <Pressable
      role="button"
      aria-label={`Browse presets. Open now: ${name}${isDirty ? ', edited' : ''}`}
      onPress={() => router.navigate('/presets')}
      className="min-h-11 shrink select-none rounded-lg px-2 pt-1 hover:bg-foreground/5 active:bg-foreground/10 narrow:pr-0">
      <View className="flex-row gap-2">
        <Text variant="label" numberOfLines={1} className="shrink">
          {bankName}
        </Text>
        {isDirty && (
          <Text variant="label" className="text-primary">
            Edited
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-1">
        <Text
          variant="title"
          numberOfLines={1}
          className={mergeClasses(
            'shrink',
            isCompact && 'text-[21px] leading-[28px] narrow:text-[17px]'
          )}>
          {name}
        </Text>
        <Icon as={ChevronDown} size={18} color="muted-foreground" />
      </View>
    </Pressable>
  )
}

function PresetSteppers() {
  const isOnlyPreset = useRecords('preset').rowCount < 2
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label="Previous preset"
        disabled={isOnlyPreset}
        onPress={() => openAdjacentPreset(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next preset"
        disabled={isOnlyPreset}
        onPress={() => openAdjacentPreset(1)}
      />
    </>
  )
}

function SaveButton({ isCompact }: { isCompact: boolean }) {
  const isDirty = useEditorStore((state) => state.isDirty)
  const Control = isCompact ? IconButton : Button
  return (
    <Control
      icon={isDirty ? Save : Check}
      label={isDirty ? 'Save' : 'Saved'}
      variant={isDirty ? 'primary' : 'ghost'}
      disabled={!isDirty}
      className={isCompact ? '' : 'min-w-[106px]'}
      onPress={() => runAction(savePreset)}
    />
  )
}
