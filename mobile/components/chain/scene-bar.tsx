import { addScene } from '@tonekiln/rig/edits/scene-edits'
import { MAX_SCENES } from '@tonekiln/rig/limits'
import { clamp } from '@tonekiln/rig/numbers'
import { useIsFocused } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import { useEffect, useRef, type Ref } from 'react'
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

interface SceneButtonProps {
  sceneIndex: number
  name: string
  isActive: boolean
  isNameVisible: boolean
  ref?: Ref<View>
}

/** Shows the button on either side of the active scene. */
const REVEAL_MARGIN = 48

/** A compact bar names only the active scene. */
export function SceneBar({ isCompact }: { isCompact: boolean }) {
  const names = useEditorStore(useShallow(({ preset }) => preset.scenes.map(({ name }) => name)))
  const activeScene = useEditorStore(({ preset }) => preset.activeScene)
  const [viewport, handleLayout] = useMeasuredSize()
  const [{ revealRange }, scrollProps] = useScrollAxis('x', viewport.width, Infinity)
  const isFocused = useIsFocused()
  const groupRef = useRef<View>(null)
  const activeButtonRef = useRef<View>(null)

  useEffect(() => {
    if (!isFocused || !groupRef.current || viewport.width === 0) return
    activeButtonRef.current?.measureLayout(groupRef.current, (x, _y, width) => {
      const margin = clamp((viewport.width - width) / 2, 0, REVEAL_MARGIN)
      revealRange(x - margin, x + width + margin)
    })
  }, [isFocused, activeScene, names, viewport, revealRange])

  return (
    <View className="flex-1 flex-row items-center">
      <ScrollView
        horizontal
        {...scrollProps}
        onLayout={handleLayout}
        showsHorizontalScrollIndicator={false}
        className="grow-0"
        contentContainerClassName="gap-1">
        <View ref={groupRef} role="radiogroup" aria-label="Scenes" className="flex-row gap-1">
          {names.map((name, index) => {
            const isActive = index + 1 === activeScene
            return (
              <SceneButton
                key={index}
                ref={isActive ? activeButtonRef : undefined}
                sceneIndex={index + 1}
                name={name}
                isActive={isActive}
                isNameVisible={isActive || !isCompact}
              />
            )
          })}
        </View>
        {names.length < MAX_SCENES && (
          <IconButton
            icon={Plus}
            label="Add scene"
            color="muted-foreground"
            className="border-dashed border-input"
            onPress={() => runAction(() => applyEdit('New scene', addScene))}
          />
        )}
      </ScrollView>
      <MenuButton
        label="Scene options"
        title={names[activeScene - 1]}
        color="muted-foreground"
        items={listSceneMenuItems}
      />
    </View>
  )
}

function SceneButton({ sceneIndex, name, isActive, isNameVisible, ref }: SceneButtonProps) {
  return (
    <Pressable
      ref={ref}
      role="radio"
      aria-label={`Scene ${sceneIndex}: ${name}`}
      aria-checked={isActive}
      onPress={() => activateScene(sceneIndex)}
      {...getKeyProps({ space: () => activateScene(sceneIndex) })}
      className={mergeClasses(
        'min-h-11 min-w-11 max-w-[140px] select-none flex-row items-center justify-center gap-2 rounded-lg border px-3 active:opacity-70',
        isActive ? 'border-primary bg-accent' : 'border-border bg-card'
      )}>
      <Text variant="reading" className={isActive ? 'text-primary' : 'text-muted-foreground'}>
        {sceneIndex}
      </Text>
      {isNameVisible && (
        <Text
          variant="muted"
          numberOfLines={1}
          className={mergeClasses('shrink font-medium', isActive && 'text-foreground')}>
          {name}
        </Text>
      )}
    </Pressable>
  )
}
