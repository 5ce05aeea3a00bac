import type { PracticeStatus } from '@tonekiln/engine/practice/practice-status'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'
import { useStableCallback } from '@/lib/use-stable-callback'
import { usePracticeStatus } from '@/stores/practice/engine-status'

/** Calls `listener` with each status of the engine while the screen is in front. */
export function useStatusListener(listener: (status: PracticeStatus) => void): void {
  const handleStatus = useStableCallback(listener)
  useFocusEffect(
    useCallback(() => {
      handleStatus(usePracticeStatus.getState())
      return usePracticeStatus.subscribe(handleStatus)
    }, [handleStatus])
  )
}

/** Follows a value that changes with every status, without rendering anything. */
export function useSharedStatus(
  selectValue: (status: PracticeStatus) => number
): SharedValue<number> {
  const value = useSharedValue(selectValue(usePracticeStatus.getState()))
  useStatusListener((status) => value.set(selectValue(status)))
  return value
}

/** For a running time. A screen in the background does not render for it. */
export function useStatusText(formatStatus: (status: PracticeStatus) => string): string {
  const [text, setText] = useState(() => formatStatus(usePracticeStatus.getState()))
  useStatusListener((status) => setText(formatStatus(status)))
  return text
}
