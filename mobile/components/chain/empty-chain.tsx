import { router } from 'expo-router'
import Guitar from 'lucide-react-native/icons/guitar'
import { ScrollView, View } from 'react-native'
import { PLACEMENT_CLASSES, type PanelPlacement } from '@/components/block-panel/panel-frame'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { mergeClasses } from '@/lib/merge-classes'
import { insertAmpAndCab } from '@/stores/chain-actions'
import { useRecords } from '@/stores/records'

export function EmptyChain({ placement }: { placement: PanelPlacement }) {
  const hasOtherPresets = useRecords('preset').rowCount > 1
  return (
    <View className={mergeClasses('border-border bg-card', PLACEMENT_CLASSES[placement])}>
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          icon={Guitar}
          title="Build your tone"
          description="This chain is empty. Start with an amp and its cab, or press + on a cable for any block.">
          <Button label="Start with an amp" className="narrow:px-2" onPress={insertAmpAndCab} />
          <Button
            variant="secondary"
            label="Pick a preset"
            className="narrow:px-2"
            onPress={() => router.navigate(hasOtherPresets ? '/presets' : '/presets?dialog=new')}
          />
        </EmptyState>
      </ScrollView>
    </View>
  )
}
