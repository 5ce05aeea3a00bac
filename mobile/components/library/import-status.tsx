import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { cancelImport, useImportStore, type ImportProgress } from '@/stores/library-import'
import { ImportReport } from './import-report'

/** The progress of the running import, then its report until that is dismissed. */
export function ImportStatus({ className }: { className?: string }) {
  const { progress, results } = useImportStore()
  if (!progress && results.length === 0) return null
  return (
    <View className={className}>
      {progress ? <ProgressCard {...progress} /> : <ImportReport results={results} />}
    </View>
  )
}

function ProgressCard({ fileName, completedCount, totalCount }: ImportProgress) {
  return (
    <Card className="gap-2 pt-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text className="font-medium">
            Importing {completedCount + 1} of {totalCount}
          </Text>
          <Text variant="muted" numberOfLines={1}>
            {fileName}
          </Text>
        </View>
        <Button variant="secondary" label="Stop" onPress={cancelImport} />
      </View>
      <ProgressBar label="Import progress" value={completedCount / totalCount} />
    </Card>
  )
}
