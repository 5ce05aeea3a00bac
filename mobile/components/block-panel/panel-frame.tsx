import ChevronDown from 'lucide-react-native/icons/chevron-down'
import X from 'lucide-react-native/icons/x'
import { useMemo, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'
import { setSelection } from '@/stores/chain-selection'

export type PanelPlacement = keyof typeof PLACEMENT_CLASSES

interface PanelFrameProps {
  placement: PanelPlacement
  title: string
  subtitle: string
  swatch: ReactNode
  actions?: ReactNode
  children: ReactNode
}

export const PLACEMENT_CLASSES = {
  sheet: 'max-h-[68%] rounded-t-2xl border border-b-0',
  side: 'w-[380px] max-w-[50%] border-l',
  docked: 'h-[42%] max-h-[460px] min-h-[240px] border-t',
}

const SWIPE_ACTIVATION_DISTANCE = 10
const SWIPE_CLOSE_DISTANCE = 72

/** Never modal: the chain, the meters and undo stay in reach while a block is edited. */
export function PanelFrame({
  placement,
  title,
  subtitle,
  swatch,
  actions,
  children,
}: PanelFrameProps) {
  const isSheet = placement === 'sheet'
  const [swipeOffset, setSwipeOffset] = useState(0)
  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(isSheet)
        .activeOffsetY(SWIPE_ACTIVATION_DISTANCE)
        .onUpdate(({ translationY }) => setSwipeOffset(Math.max(0, translationY)))
        .onEnd(({ translationY }) => {
          setSwipeOffset(0)
          if (translationY > SWIPE_CLOSE_DISTANCE) closePanel()
        }),
    [isSheet]
  )

  return (
    <View
      role="region"
      aria-label={`${title} panel`}
      style={{ top: swipeOffset }}
      className={mergeClasses('border-border bg-card', PLACEMENT_CLASSES[placement])}>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false}>
          {isSheet && <View className="-mb-1 mt-1.5 h-1 w-9 self-center rounded-full bg-border" />}
          <View
            className={mergeClasses(
              'flex-row items-center gap-1 pl-4 pr-2',
              placement === 'docked' ? 'py-3' : 'pb-1 pt-2'
            )}>
            <View className="mr-2 narrow:hidden">{swatch}</View>
            <View className="flex-1">
              <Text variant="heading" numberOfLines={2} className="leading-[22px]">
                {title}
              </Text>
              {placement === 'docked' && (
                <Text variant="caption" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </View>
            {actions}
            <IconButton
              icon={placement === 'side' ? X : ChevronDown}
              label="Hide panel"
              color="muted-foreground"
              className="-ml-1"
              onPress={closePanel}
            />
          </View>
        </View>
      </GestureDetector>
      {children}
    </View>
  )
}

function closePanel(): void {
  setSelection(null)
}
