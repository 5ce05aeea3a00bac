import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { cancelAnalysisTask, useAnalysisTaskStore } from '@/stores/tone/analysis-task'

/** Shows the running task in place of `children`, and the reason why the last one was refused. */
export function TaskFooter({ children }: { children?: ReactNode }) {
  const { label, progress, errorMessage } = useAnalysisTaskStore()
  if (label === undefined) {
    return (
      <>
        {errorMessage !== undefined && (
          <Banner tone="warning" title={errorMessage} onDismiss={cancelAnalysisTask} />
        )}
        {children}
      </>
    )
  }
  return (
    <View className="min-h-14 flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <View className="flex-row items-center justify-between gap-3">
          <Text className="shrink font-medium">{label}…</Text>
          <Text variant="reading">{Math.floor(progress * 100)}%</Text>
        </View>
        <ProgressBar label={label} value={progress} />
      </View>
      <Button variant="secondary" label="Cancel" onPress={cancelAnalysisTask} />
    </View>
  )
}
