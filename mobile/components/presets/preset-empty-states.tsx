import ListMusic from 'lucide-react-native/icons/list-music'
import SearchX from 'lucide-react-native/icons/search-x'
import Star from 'lucide-react-native/icons/star'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'

export function NoPresets({ isFirst, onCreate }: { isFirst: boolean; onCreate: () => void }) {
  return (
    <EmptyState
      icon={ListMusic}
      title={isFirst ? 'Create your first preset' : 'This bank is empty'}
      description="Start with an empty chain, or from a sound for guitar, bass or voice.">
      <Button variant="secondary" label="Choose a starting point" onPress={onCreate} />
    </EmptyState>
  )
}

export function NoFavorites() {
  return (
    <EmptyState icon={Star} title="No favorites yet" description="Star a preset to keep it here." />
  )
}

export function NoMatches() {
  return (
    <EmptyState
      icon={SearchX}
      title="No matching presets"
      description="Try fewer words. Search covers names, blocks, captures and IRs."
    />
  )
}
