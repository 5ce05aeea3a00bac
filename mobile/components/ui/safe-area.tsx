import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets, type Edge } from 'react-native-safe-area-context'
import { mergeClasses } from '@/lib/merge-classes'

/** A screen's background, padded by the insets that no bar around it has consumed. */
export function SafeArea({ className, ...viewProps }: Omit<ViewProps, 'style'>) {
  const { top, right, bottom, left } = useSafeAreaInsets()
  return (
    <View
      className={mergeClasses('flex-1 bg-background', className)}
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      {...viewProps}
    />
  )
}

/** Zeroes the inset at `edge` for `children`, because a sibling bar already covers it. */
export function ConsumedInset({ edge, children }: { edge?: Edge; children: ReactNode }) {
  const insets = useSafeAreaInsets()
  return (
    <SafeAreaInsetsContext value={edge ? { ...insets, [edge]: 0 } : insets}>
      {children}
    </SafeAreaInsetsContext>
  )
}
