import { appendSongPart, listSongSteps } from '@tonekiln/rig/practice/loop-rules'
import {
  LOOP_SONG,
  MAX_PART_REPEATS,
  type SongPart,
} from '@tonekiln/rig/practice/practice-settings'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { ReorderableList } from '@/components/ui/reorderable-list'
import { Stepper } from '@/components/ui/stepper'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { useSettingFields } from '@/lib/use-setting-control'
import { usePracticeStatus } from '@/stores/practice/engine-status'
import { LOOP_TRACK_INDICES } from '@/stores/practice/loops'

interface PartRowProps {
  part: SongPart
  label: string
  isPlaying: boolean
  /** Called with no parts to remove this one. */
  onReplace: (...parts: SongPart[]) => void
}

export function SongOrderCard() {
  const [{ parts }, saveFields] = useSettingFields(LOOP_SONG, 'multitrackLooper')
  const stepIndex = usePracticeStatus(({ songStepIndex }) => songStepIndex)
  const playingPartId = listSongSteps(parts)[stepIndex]?.partId
  const getLabel = (part: SongPart) => `part ${parts.indexOf(part) + 1}`

  const movePart = (fromIndex: number, toIndex: number) => {
    const movedParts = [...parts]
    movedParts.splice(toIndex, 0, ...movedParts.splice(fromIndex, 1))
    saveFields({ parts: movedParts })
  }
  const replacePart = (part: SongPart, replacements: SongPart[]) =>
    saveFields({ parts: parts.flatMap((other) => (other === part ? replacements : other)) })

  return (
    <Card
      title="Song order"
      description={
        parts.length === 0
          ? 'The tracks play in turn until you add parts.'
          : 'After the last part, the song starts again.'
      }>
      {parts.length > 0 && (
        <ReorderableList
          items={parts}
          getKey={({ id }) => id}
          getLabel={getLabel}
          onReorder={movePart}
          renderItem={(part) => (
            <PartRow
              part={part}
              label={getLabel(part)}
              isPlaying={part.id === playingPartId}
              onReplace={(...replacements) => replacePart(part, replacements)}
            />
          )}
        />
      )}
      <View className="flex-row gap-2">
        {LOOP_TRACK_INDICES.map((trackIndex) => (
          <Button
            key={trackIndex}
            variant="secondary"
            icon={Plus}
            label={String(trackIndex + 1)}
            aria-label={`Add track ${trackIndex + 1} to the song`}
            className="flex-1 gap-1 px-0"
            onPress={() =>
              runAction(() => saveFields({ parts: appendSongPart(parts, trackIndex + 1) }))
            }
          />
        ))}
      </View>
    </Card>
  )
}

function PartRow({ part, label, isPlaying, onReplace }: PartRowProps) {
  return (
    <View
      role="group"
      aria-label={label}
      aria-current={isPlaying}
      className="flex-row items-center py-1">
      <View className="flex-1 flex-row items-center gap-1">
        <Text variant="strong" numberOfLines={1} className={isPlaying ? 'text-primary' : undefined}>
          Track {part.trackNumber}
        </Text>
        {isPlaying && <Icon as={Play} size={12} color="primary" isFilled />}
      </View>
      <Stepper
        label={`repeats of ${label}`}
        value={part.repeatCount}
        min={1}
        max={MAX_PART_REPEATS}
        formatValue={(count) => `× ${count}`}
        onChange={(repeatCount) => onReplace({ ...part, repeatCount })}
      />
      <IconButton
        icon={X}
        label={`Remove ${label}`}
        color="muted-foreground"
        onPress={() => onReplace()}
      />
    </View>
  )
}
