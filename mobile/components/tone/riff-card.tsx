import { RIFF_SECONDS } from '@tonekiln/engine/protocol/input'
import Circle from 'lucide-react-native/icons/circle'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import { View } from 'react-native'
import { LevelMeter } from '@/components/meters/level-meter'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import type { ChoiceOption } from '@/components/ui/choice'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { saveSetting, useSetting } from '@/stores/settings'
import { useIsAnalyzing } from '@/stores/tone/analysis-task'
import {
  importOwnRiff,
  OWN_RIFF_NAME,
  recordOwnRiff,
  RIFF_SOURCE,
  type RiffSource,
} from '@/stores/tone/riff'
import { pickFile } from './pick-file'

const SOURCE_OPTIONS: ChoiceOption<RiffSource>[] = [
  { value: 'guitar', label: 'Guitar riff' },
  { value: 'bass', label: 'Bass riff' },
  { value: 'own', label: 'My own' },
]

export function RiffCard({ description }: { description: string }) {
  const source = useSetting(RIFF_SOURCE)
  const isAnalyzing = useIsAnalyzing()
  return (
    <Card title="Riff" description={description}>
      <SegmentedControl
        label="Riff"
        options={SOURCE_OPTIONS}
        value={source}
        disabled={isAnalyzing}
        onChange={(value) => runAction(() => saveSetting(RIFF_SOURCE, value))}
      />
      {source === 'own' && <OwnRiffControls disabled={isAnalyzing} />}
    </Card>
  )
}

function OwnRiffControls({ disabled }: { disabled: boolean }) {
  const name = useSetting(OWN_RIFF_NAME)
  const buttonProps = { variant: 'secondary', className: 'grow', disabled } as const
  return (
    <>
      <Text variant="muted" numberOfLines={2}>
        {name === null
          ? `Play for ${RIFF_SECONDS} seconds, as hard as you usually do.`
          : `In use: ${name}`}
      </Text>
      <LevelMeter label="Input" source="input" />
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon={Circle}
          label={name === null ? 'Record' : 'Record again'}
          onPress={() => runAction(recordOwnRiff)}
          {...buttonProps}
        />
        <Button
          icon={FolderOpen}
          label="Use a dry file"
          onPress={() => pickFile(importOwnRiff)}
          {...buttonProps}
        />
      </View>
    </>
  )
}
