import { usePathname } from 'expo-router'
import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { runAction } from '@/lib/run-action'
import { useIsWide } from '@/lib/use-layout'
import { dismissToast, useToastStore, type Toast } from '@/stores/toasts'
import { Banner } from './banner'
import { useHasModal } from './modal'
import { SlideIn } from './slide-in'

const SHORT_TIMEOUT_MS = 4000
const LONG_TIMEOUT_MS = 9000
const TAB_BAR_CLEARANCE = 72
const WINDOW_MARGIN = 16
const TOP_MARGIN = 8
/** Routes whose bottom edge holds controls that are pressed while playing. */
const TOP_TOAST_PATHNAMES = ['/live', '/practice', '/tuner']

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: WINDOW_MARGIN,
    right: WINDOW_MARGIN,
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
  toast: { width: '100%', maxWidth: 440 },
})

export function ToastHost() {
  const toasts = useToastStore((state) => state.toasts)
  const insets = useSafeAreaInsets()
  const bottom = insets.bottom + (useIsWide() ? WINDOW_MARGIN : TAB_BAR_CLEARANCE)
  const pathname = usePathname()
  // A dialog has its buttons at the bottom too.
  const isAtTop = useHasModal() || TOP_TOAST_PATHNAMES.includes(pathname)
  const position = isAtTop ? { top: insets.top + TOP_MARGIN } : { bottom }
  return (
    <View style={[styles.stack, position]}>
      {toasts.map((toast) => (
        <ToastCard key={toast.id} toast={toast} />
      ))}
    </View>
  )
}

function ToastCard({ toast: { id, message, tone = 'info', action } }: { toast: Toast }) {
  const timeoutMs = tone === 'error' || action ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message)
    const timer = setTimeout(() => dismissToast(id), timeoutMs)
    return () => clearTimeout(timer)
  }, [id, message, timeoutMs])

  const bannerAction = action && {
    label: action.label,
    onPress: () => {
      dismissToast(id)
      void runAction(action.onPress)
    },
  }
  return (
    <SlideIn style={styles.toast}>
      <Banner
        tone={tone === 'error' ? 'destructive' : tone}
        title={message}
        action={bannerAction}
        onDismiss={() => dismissToast(id)}
        className="bg-card shadow-lg"
      />
    </SlideIn>
  )
}
