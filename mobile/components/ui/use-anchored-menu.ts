import { useState } from 'react'
import type { View } from 'react-native'
import { showActionMenu, type MenuOptions } from '@/stores/dialogs'

/** Returns a ref callback for the anchor view, and a function that opens a menu beside it. */
export function useAnchoredMenu() {
  const [anchorView, setAnchorView] = useState<View | null>(null)
  const openMenu = (options: MenuOptions) =>
    anchorView?.measureInWindow((x, y, width, height) =>
      showActionMenu({ ...options, anchor: { x, y, width, height } })
    )
  return [setAnchorView, openMenu] as const
}
