import { addScene } from '@tonekiln/rig/edits/scene-edits'
import { MAX_SCENES } from '@tonekiln/rig/limits'
import Plus from 'lucide-react-native/icons/plus'
import { Pressable, ScrollView, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { IconButton } from '@/components/ui/icon-button'
import { MenuButton } from '@/components/ui/menu-button'
import { Text } from '@/components/ui/text'
import { getKeyProps } from '@/lib/key-bindings'
import { mergeClasses } from '@/lib/merge-classes'
import { runAction } from '@/lib/run-action'
import { useMeasuredSize } from '@/lib/use-layout'
import { useScrollAxis } from '@/lib/use-scroll-axis'
import { activateScene } from '@/stores/chain-actions'
import { applyEdit, useEditorStore } from '@/stores/editor'
import { listSceneMenuItems } from './scene-menu'

/** A compact bar names only the active scene. */
export function SceneBar({ isCompact }: { isCompact: boolean }) {
  const names = useEditorStore(useShallow(({ preset }) => preset.scenes.map(({ name }) => name)))
  const activeScene = useEditorStore(({ preset }) => preset.activeScene)
  const [viewport, handleLayout] = useMeasuredSize()
  const [scroll, scrollProps] = useScrollAxis('x', viewport.width, Infinity)

  const renderScene = (name: string, sceneIndex: number) => {
    const isActive = sceneIndex === activeScene
    return (
      <Pressable
        key={sceneIndex}
        role="radio"
        aria-label={`Scene ${sceneIndex}: ${name}`}
        aria-checked={isActive}
        onPress={() => activateScene(sceneIndex)}
        {...getKeyProps({ space: () => activateScene(sceneIndex) })}
        onLayout={({ nativeEvent: { layout } }) =>
          isActive && scroll.revealRange(layout.x, layout.x + layout.width)
        }
        className={mergeClasses(
          'min-h-11 min-w-11 max-w-[150px] select-none flex-row items-center justify-center gap-2 rounded-lg border px-3 -outline-offset-2 active:opacity-70',
          isActive ? 'border-primary bg-accent' : 'border-border bg-card'
        )}>
        <Text variant="reading" className={isActive ? 'text-primary' : 'text-muted-foreground'}>
          {sceneIndex}
        </Text>
        {(isActive || !isCompact) && (
          <Text
            variant="muted"
            numberOfLines={1}
            className={mergeClasses(
              'shrink font-medium',
              isActive && 'font-semibold text-foreground'
            )}>
            {name}
          </Text>
        )}
      </Pressable>
    )
  }

  return (
    <View className="flex-1 flex-row items-center">
      <ScrollView
        horizontal
        {...scrollProps}
        onLayout={handleLayout}
        role="radiogroup"
        aria-label="Scenes"
        showsHorizontalScrollIndicator={false}
        className="mr-1 grow-0"
        contentContainerClassName="gap-1">
        {names.map((name, index) => renderScene(name, index + 1))}
      </ScrollView>
      {names.length < MAX_SCENES && (
        <IconButton
          icon={Plus}
          label="Add scene"
          color="muted-foreground"
          className="border-dashed border-input"
          onPress={() => runAction(() => applyEdit('New scene', addScene))}
        />
      )}
      <MenuButton
        label="Scene options"
        title={names[activeScene - 1]}
        color="muted-foreground"
        items={listSceneMenuItems}
      />
    </View>
  )
}
