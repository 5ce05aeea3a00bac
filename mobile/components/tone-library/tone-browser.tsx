import { MAX_NAME_LENGTH } from '@tonekiln/rig/limits'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import SearchX from 'lucide-react-native/icons/search-x'
import { useEffect, useState } from 'react'
import { ActivityIndicator, FlatList, View } from 'react-native'
import { Button } from '@/components/ui/button'
import type { ChoiceOption } from '@/components/ui/choice'
import { EmptyState } from '@/components/ui/empty-state'
import { SearchField } from '@/components/ui/search-field'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { describeError } from '@/lib/run-action'
import {
  loadMoreTones,
  searchTones,
  useToneSearchStore,
  type ToneFilter,
} from '@/stores/cloud/tone-library'
import { useColors } from '@/theme/theme-scope'
import { ToneRow } from './tone-row'

const TYPING_DEBOUNCE_MS = 200
const KIND_OPTIONS: ChoiceOption<ToneFilter['kind']>[] = [
  { value: '', label: 'All' },
  { value: 'amp', label: 'Captures' },
  { value: 'ir', label: 'IRs' },
]

export function ToneBrowser() {
  const [query, setQuery] = useState('')
  const [kind, setKind] = useState<ToneFilter['kind']>('')
  const { tones, error } = useToneSearchStore()

  useEffect(() => {
    const filter = { q: query.slice(0, MAX_NAME_LENGTH), kind }
    const timer = setTimeout(() => searchTones(filter), query ? TYPING_DEBOUNCE_MS : 0)
    return () => clearTimeout(timer)
  }, [query, kind])

  return (
    <View className="flex-1 gap-3">
      <View className="gap-2 wide:flex-row">
        <View className="wide:flex-1">
          <SearchField label="Search the tone library" value={query} onChangeText={setQuery} />
        </View>
        <SegmentedControl
          label="Kind of tone"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      </View>
      <FlatList
        data={tones}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ToneRow tone={item} />}
        ListFooterComponent={SearchStatus}
        onEndReached={error ? undefined : loadMoreTones}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="pb-4"
      />
    </View>
  )
}

function SearchStatus() {
  const { tones, filter, isLoading, error } = useToneSearchStore()
  const { primary } = useColors()
  if (isLoading)
    return <ActivityIndicator aria-label="Loading tones" color={primary} className="py-8" />
  if (error) {
    return (
      <EmptyState icon={CloudOff} title={describeError(error)}>
        <Button variant="secondary" label="Try again" onPress={loadMoreTones} />
      </EmptyState>
    )
  }
  if (tones.length > 0) return null
  const description = filter.q
    ? 'Try fewer words, or the name of an amp or a maker.'
    : 'Nothing has been published here yet.'
  return <EmptyState icon={SearchX} title="No tones found" description={description} />
}
