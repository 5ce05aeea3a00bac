import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import { listBlockChanges, type BlockChange } from '@tonekiln/rig/tone/block-changes'
import { View } from 'react-native'
import { BlockSwatch } from '@/components/board/block-icon'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useEditorStore } from '@/stores/editor'
import { useAuditionStore } from '@/stores/tone/audition'
import { describeBlockChange, describePresetChanges } from './describe-changes'

const STATUS_LABELS = { added: 'Added', turnedOn: 'Turned on', turnedOff: 'Turned off' }

/** Everything in which B differs from A. */
export function ChangeList() {
  const preset = useEditorStore((state) => state.preset)
  const proposal = useAuditionStore((state) => state.proposal)
  if (!proposal) return null
  return (
    <Card title="What changes">
      {listBlockChanges(preset, proposal).map((change) => (
        <ChangeRow key={change.block.id} change={change} />
      ))}
      {describePresetChanges(preset, proposal).map((line) => (
        <Text key={line} variant="muted">
          {line}
        </Text>
      ))}
    </Card>
  )
}

function ChangeRow({ change }: { change: BlockChange }) {
  const { block, status } = change
  const definition = getBlockDefinition(block.type)
  return (
    <View className="flex-row gap-3">
      <BlockSwatch definition={definition} />
      <View className="flex-1 justify-center gap-0.5">
        <View className="flex-row flex-wrap items-center gap-2">
          <Text className="font-medium">{definition.label}</Text>
          {status !== 'changed' && <Badge label={STATUS_LABELS[status]} />}
        </View>
        {describeBlockChange(change).map((line, index) => (
          <Text key={index} variant="reading" className="text-muted-foreground">
            {line}
          </Text>
        ))}
      </View>
    </View>
  )
}
