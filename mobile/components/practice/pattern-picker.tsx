import { DRUM_PATTERNS, DRUM_STYLES } from '@tonekiln/rig/practice/drum-patterns'
import type { DrumPattern } from '@tonekiln/rig/practice/patterns/notation'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { selectDrumPattern } from '@/stores/practice/rhythm'
import { RhythmToggle } from './rhythm-switches'

/** The list stays open after a choice, so that the player can try one pattern after another. */
export function PatternPicker({ pattern }: { pattern: DrumPattern }) {
  const [isOpen, setIsOpen] = useState(false)
  const close = () => setIsOpen(false)
  const stepPattern = (offset: number) => {
    const index =
      (DRUM_PATTERNS.indexOf(pattern) + offset + DRUM_PATTERNS.length) % DRUM_PATTERNS.length
    return runAction(() => selectDrumPattern(DRUM_PATTERNS[index]))
  }

  return (
    <View className="flex-row gap-2">
      <IconButton
        variant="secondary"
        icon={ChevronLeft}
        label="Previous pattern"
        onPress={() => stepPattern(-1)}
      />
      <Button
        variant="secondary"
        label={pattern.name}
        aria-label={`Pattern: ${pattern.name}`}
        className="flex-1 border-input"
        onPress={() => setIsOpen(true)}
      />
      <IconButton
        variant="secondary"
        icon={ChevronRight}
        label="Next pattern"
        onPress={() => stepPattern(1)}
      />
      <Dialog
        isOpen={isOpen}
        onClose={close}
        title="Drum patterns"
        size="lg"
        footer={
          <>
            <RhythmToggle source="drums" />
            <Button label="Done" className="grow" onPress={close} />
          </>
        }>
        {DRUM_STYLES.map(({ name, patterns }) => (
          <View key={name} className="gap-1">
            <Text variant="label">{name}</Text>
            <View className="flex-row flex-wrap">
              {patterns.map((option) => (
                <ListRow
                  key={option.id}
                  title={option.name}
                  subtitle={option.timeSignature}
                  className="w-1/2 wide:w-1/4"
                  isSelected={option === pattern}
                  onPress={() => runAction(() => selectDrumPattern(option))}
                />
              ))}
            </View>
          </View>
        ))}
      </Dialog>
    </View>
  )
}
