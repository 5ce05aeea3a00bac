import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Pressable, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'
import { runAction } from '@/lib/run-action'
import { useEditorStore } from '@/stores/editor'
import { useBankContents } from '@/stores/preset-queries'
import {
  findAdjacentSong,
  getSongTitle,
  stepSong,
  usePlayingSetlist,
} from '@/stores/setlists/playback'
import { SongTitle } from './song-title'

interface SongStepperProps {
  isCompact?: boolean
  /** Shown first, for an active scene that has no tile. */
  sceneName?: string
  onOpenList?: () => void
}

/** What plays now, between the buttons for the previous and the next song or preset. */
export function SongStepper({ isCompact = false, sceneName, onOpenList }: SongStepperProps) {
  const { title, location, presetName, noun } = useNowPlaying()
  const nextSong = findAdjacentSong(1)
  const endText = noun === 'song' ? 'Last song' : undefined
  const details = [presetName, nextSong ? `Next: ${getSongTitle(nextSong)}` : endText]
  const buttonClasses = isCompact ? 'w-14' : 'h-[76px] w-14 wide:h-28 wide:w-24'

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${noun}`}
        variant="secondary"
        disabled={!findAdjacentSong(-1)}
        className={buttonClasses}
        onPress={() => runAction(() => stepSong(-1))}
      />
      <View aria-live="polite" className="flex-1">
        <Text
          variant="label"
          numberOfLines={1}
          className={mergeClasses(
            'text-center',
            !isCompact && 'wide:text-[15px] wide:leading-[20px]'
          )}>
          {sceneName ? `${sceneName} · ${location}` : location}
        </Text>
        <SongTitle title={title} isCompact={isCompact} />
        {!isCompact && (
          <Text
            variant="muted"
            numberOfLines={1}
            className="min-h-5 text-center wide:text-[19px] wide:leading-[24px]">
            {details.filter(Boolean).join(' · ')}
          </Text>
        )}
        {onOpenList && (
          <Pressable
            role="button"
            aria-label={`Choose a ${noun}`}
            onPress={onOpenList}
            className="absolute inset-0 rounded-lg hover:bg-foreground/5 active:bg-foreground/10"
          />
        )}
      </View>
      <IconButton
        icon={ChevronRight}
        label={`Next ${noun}`}
        variant="secondary"
        disabled={!nextSong}
        className={buttonClasses}
        onPress={() => runAction(() => stepSong(1))}
      />
    </View>
  )
}

function useNowPlaying() {
  const { id, name, bankId } = useEditorStore(
    useShallow(({ preset }) => ({ id: preset.id, name: preset.name, bankId: preset.bankId }))
  )
  const playing = usePlayingSetlist()
  const banks = useBankContents()
  if (playing) {
    const { setlist, index } = playing
    const song = setlist.items[index]
    const title = (song.presetId === id ? song.title : undefined) ?? name
    const location = `${index + 1}/${setlist.items.length} · ${setlist.name}`
    return { title, location, presetName: title === name ? undefined : name, noun: 'song' }
  }
  const { bank, presets } = banks.find((contents) => contents.bank.id === bankId) ?? banks[0]
  const number = presets.findIndex((preset) => preset.id === id) + 1
  const location = number > 0 ? `${number}/${presets.length} · ${bank.name}` : bank.name
  return { title: name, location, noun: 'preset' }
}
