import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import { useState } from 'react'
import { FlatList, View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { formatCount } from '@/lib/format-count'
import { dismissImportResults, type ImportResult } from '@/stores/library-import'

const INLINE_MESSAGE_COUNT = 4

export function ImportReport({ results }: { results: ImportResult[] }) {
  const [isExpanded, setIsExpanded] = useState(false)
  const refusals = results.filter(({ outcome }) => outcome === 'refused')
  const notices = results.filter(({ outcome, message }) => outcome !== 'refused' && message)
  const messages = [...refusals, ...notices]

  return (
    <View className="gap-2">
      <Banner
        tone={refusals.length > 0 ? 'warning' : 'success'}
        title={summarizeResults(results)}
        onDismiss={dismissImportResults}
      />
      {messages.length > 0 && (
        <Card className="px-3.5 py-3">
          {messages.slice(0, INLINE_MESSAGE_COUNT).map((result, index) => (
            <ResultMessage key={index} {...result} />
          ))}
          {messages.length > INLINE_MESSAGE_COUNT && (
            <Button
              variant="secondary"
              label={`Show all ${messages.length}`}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </Card>
      )}
      <Dialog
        isOpen={isExpanded}
        title="Import report"
        size="lg"
        isScrollable={false}
        onClose={() => setIsExpanded(false)}>
        <FlatList
          tabIndex={0}
          data={messages}
          renderItem={({ item }) => <ResultMessage {...item} />}
          contentContainerClassName="gap-3 pb-4"
        />
      </Dialog>
    </View>
  )
}

function ResultMessage({ fileName, outcome, message }: ImportResult) {
  const isRefused = outcome === 'refused'
  return (
    <View className="flex-row gap-3">
      <Icon
        as={isRefused ? CircleAlert : Info}
        color={isRefused ? 'destructive' : 'muted-foreground'}
      />
      <View className="flex-1">
        <Text numberOfLines={1} className="font-medium">
          {fileName}
        </Text>
        <Text variant="muted">{message}</Text>
      </View>
    </View>
  )
}

function summarizeResults(results: ImportResult[]): string {
  const [addedCount, duplicateCount, refusedCount] = ['added', 'duplicate', 'refused'].map(
    (outcome) => results.filter((result) => result.outcome === outcome).length
  )
  const sentences = [
    addedCount > 0 && `Imported ${formatCount(addedCount, 'file')}.`,
    duplicateCount > 0 && `${formatCount(duplicateCount, 'file')} already in your library.`,
    refusedCount > 0 && `${formatCount(refusedCount, 'file')} couldn't be imported.`,
  ]
  return sentences.filter(Boolean).join(' ')
}
