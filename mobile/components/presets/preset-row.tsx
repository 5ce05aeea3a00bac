import type { Preset } from '@tonekiln/rig/model/preset'
import { listBlockNames } from '@tonekiln/rig/presets/preset-search'
import Star from 'lucide-react-native/icons/star'
import { memo } from 'react'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { MenuButton } from '@/components/ui/menu-button'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { useDraftsStore } from '@/stores/drafts'
import { useEditorStore } from '@/stores/editor'
import { useLibraryFilesByHash } from '@/stores/library-queries'
import { setPresetFavorite } from '@/stores/presets'
import { listPresetMenuItems, openPresetAndReturn } from './preset-actions'

export const PresetRow = memo(function PresetRow({ preset }: { preset: Preset }) {
  const { id, name, favorite } = preset
  const isOpen = useEditorStore((state) => state.preset.id === id)
  const draft = useDraftsStore(({ drafts }) => drafts.get(id))
  const files = useLibraryFilesByHash()
  const chainSummary = listBlockNames(draft ?? preset, files).join(' › ') || 'Empty chain'

  return (
    <ListRow
      title={name}
      detail={
        <Text variant="muted" numberOfLines={1}>
          {draft ? `Edited · ${chainSummary}` : chainSummary}
        </Text>
      }
      isSelected={isOpen}
      onPress={() => openPresetAndReturn(id)}
      trailing={
        <>
          <IconButton
            icon={Star}
            label={`Favorite ${name}`}
            color={favorite ? 'primary' : 'muted-foreground'}
            isSelected={favorite}
            isFilled={favorite}
            className="-mr-1"
            onPress={() => runAction(() => setPresetFavorite(id, !favorite))}
          />
          <MenuButton
            label={`Options for ${name}`}
            title={name}
            color="muted-foreground"
            items={() => listPresetMenuItems(preset)}
          />
        </>
      }
    />
  )
})
