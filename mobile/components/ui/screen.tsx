import { router } from 'expo-router'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { useEffect, useRef, type ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import { IconButton } from './icon-button'
import { SafeArea } from './safe-area'
import { Text } from './text'
import { EdgeScrollerContext, useEdgeScroller } from './use-edge-scroller'

export interface ScreenProps {
  title: string
  subtitle?: string
  hasBackButton?: boolean
  actions?: ReactNode
  footer?: ReactNode
  /** False for a screen that brings its own list. */
  isScrollable?: boolean
  /** The body returns to its top when this changes. */
  scrollResetKey?: string
  width?: keyof typeof WIDTH_CLASSES
  children?: ReactNode
}

type ScrollingBodyProps = Pick<ScreenProps, 'scrollResetKey' | 'children'> & { className: string }

const WIDTH_CLASSES = { narrow: 'max-w-[520px]', regular: 'max-w-[840px]', full: '' }

export function Screen({
  title,
  subtitle,
  hasBackButton = false,
  actions,
  footer,
  isScrollable = true,
  scrollResetKey,
  width = 'regular',
  children,
}: ScreenProps) {
  const columnClasses = mergeClasses('mx-auto w-full px-4', WIDTH_CLASSES[width])
  return (
    <SafeArea>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View
          className={mergeClasses(
            columnClasses,
            'min-h-[68px] flex-row flex-wrap content-center items-center justify-end gap-2 py-2'
          )}>
          {hasBackButton && (
            <IconButton icon={ArrowLeft} label="Back" className="-ml-2" onPress={goBack} />
          )}
          <View className="shrink grow basis-20">
            <Text
              variant="title"
              numberOfLines={2}
              className="narrow:text-[21px] narrow:leading-[28px]">
              {title}
            </Text>
            {subtitle !== undefined && <Text variant="muted">{subtitle}</Text>}
          </View>
          {actions}
        </View>
        {isScrollable ? (
          <ScrollingBody
            scrollResetKey={scrollResetKey}
            className={mergeClasses(columnClasses, 'grow gap-4 pb-6 pt-1')}>
            {children}
          </ScrollingBody>
        ) : (
          <View className={mergeClasses(columnClasses, 'flex-1 gap-4 pt-1')}>{children}</View>
        )}
        {footer && (
          <View className="border-t border-border">
            <View className={mergeClasses(columnClasses, 'gap-2 py-3')}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeArea>
  )
}

/** A screen opened by a link has no history, so it returns to the Chain Editor. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

function ScrollingBody({ scrollResetKey, className, children }: ScrollingBodyProps) {
  const scrollViewRef = useRef<ScrollView>(null)
  const { scroller, viewportRef, scrollProps } = useEdgeScroller((y) =>
    scrollViewRef.current?.scrollTo({ y, animated: false })
  )
  useEffect(() => {
    if (scrollResetKey !== undefined) scrollViewRef.current?.scrollTo({ y: 0 })
  }, [scrollResetKey])
  return (
    <View ref={viewportRef} collapsable={false} className="flex-1">
      <ScrollView
        ref={scrollViewRef}
        {...scrollProps}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={className}>
        <EdgeScrollerContext value={scroller}>{children}</EdgeScrollerContext>
      </ScrollView>
    </View>
  )
}
