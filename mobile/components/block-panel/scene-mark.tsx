import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'
import { useEditorStore } from '@/stores/editor'

/** Marks a block or a value that the active scene overrides. */
export function SceneMark({ className }: { className?: string }) {
  const sceneIndex = useEditorStore(({ preset }) => preset.activeScene)
  return (
    <View
      accessible
      role="img"
      aria-label={`Set by scene ${sceneIndex}`}
      className={mergeClasses(
        'pointer-events-none rounded-md border border-primary bg-accent px-1',
        className
      )}>
      <Text variant="label" allowFontScaling={false} className="tracking-normal text-primary">
        S{sceneIndex}
      </Text>
    </View>
  )
}
