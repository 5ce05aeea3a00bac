import { View } from 'react-native'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useActivityStore } from '@/stores/cloud/activity'

export function ActivityProgress() {
  const { runningCount, label, percent } = useActivityStore()
  if (runningCount === 0) return null
  return (
    <View className="gap-2 py-1">
      <View className="flex-row items-center justify-between gap-3">
        <Text className="shrink font-medium">{label}…</Text>
        <Text variant="reading">{percent}%</Text>
      </View>
      <ProgressBar label={label} value={percent / 100} />
    </View>
  )
}
