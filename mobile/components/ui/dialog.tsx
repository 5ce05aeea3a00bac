import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { mergeClasses } from '@/lib/merge-classes'
import { useIsWide } from '@/lib/use-layout'
import { IconButton } from './icon-button'
import { Modal } from './modal'
import { SlideIn } from './slide-in'
import { Text } from './text'

interface DialogProps {
  isOpen: boolean
  onClose: () => void
  title: string
  description?: string
  footer?: ReactNode
  size?: keyof typeof MAX_WIDTHS
  /** False for content that brings its own list, which gets a fixed height to fill. */
  isScrollable?: boolean
  closesOnBackdrop?: boolean
  children?: ReactNode
}

const MAX_WIDTHS = { sm: 440, lg: 760 }
const LIST_DIALOG_HEIGHT = 680
const WINDOW_MARGIN = 16

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
})

/** A bottom sheet on phones, and a centred card in wide layouts. */
export function Dialog(props: DialogProps) {
  if (!props.isOpen) return null
  return (
    <Modal label={props.title} onClose={props.onClose} closesOnBackdrop={props.closesOnBackdrop}>
      <DialogSurface {...props} />
    </Modal>
  )
}

function DialogSurface(props: DialogProps) {
  const { onClose, title, description, footer, size = 'sm', isScrollable = true, children } = props
  const isWide = useIsWide()
  const insets = useSafeAreaInsets()
  const content = (
    <>
      {description !== undefined && <Text className="text-muted-foreground">{description}</Text>}
      {children}
    </>
  )

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.layer, { justifyContent: isWide ? 'center' : 'flex-end' }]}>
      <SlideIn
        style={{
          flexShrink: 1,
          width: '100%',
          maxWidth: isWide ? MAX_WIDTHS[size] : undefined,
          height: isScrollable ? undefined : LIST_DIALOG_HEIGHT,
          marginTop: insets.top + WINDOW_MARGIN,
          marginBottom: isWide ? insets.bottom + WINDOW_MARGIN : 0,
        }}>
        <View
          style={{ paddingBottom: isWide ? 0 : insets.bottom }}
          className={mergeClasses(
            'shrink grow overflow-hidden border-border bg-card',
            isWide ? 'rounded-2xl border' : 'rounded-t-2xl border-t'
          )}>
          <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
            <Text variant="heading" numberOfLines={2} className="min-w-0 flex-1">
              {title}
            </Text>
            <IconButton icon={X} label="Close" color="muted-foreground" onPress={() => onClose()} />
          </View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-4 pb-4 pt-1">
              {content}
            </ScrollView>
          ) : (
            <View className="flex-1 gap-3 px-4 pt-1">{content}</View>
          )}
          {footer && (
            <View className="flex-row flex-wrap justify-end gap-2 border-t border-border px-4 py-3">
              {footer}
            </View>
          )}
        </View>
      </SlideIn>
    </KeyboardAvoidingView>
  )
}
