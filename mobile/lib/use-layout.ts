import { useState } from 'react'
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native'
import { NARROW_LAYOUT_WIDTH, WIDE_LAYOUT_WIDTH } from '@/theme/tokens'

export interface Size {
  width: number
  height: number
}

const SHORT_LAYOUT_HEIGHT = 560

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_WIDTH
}

export function useIsNarrow(): boolean {
  return useWindowDimensions().width <= NARROW_LAYOUT_WIDTH
}

/** True on a phone in landscape. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < SHORT_LAYOUT_HEIGHT
}

/** Returns a view's size, 0 x 0 until measured, and the `onLayout` handler that measures it. */
export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 })
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden tab measures 0 x 0. Keeping the last size avoids a second layout on return.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height })
  }
  return [size, handleLayout]
}
