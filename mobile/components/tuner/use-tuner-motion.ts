import { useEffect } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { subscribeToNote } from '@/stores/tuner'
import { useColors } from '@/theme/theme-scope'
import type { ColorName } from '@/theme/tokens'

export const IN_TUNE_CENTS = 2

/** Shared values that follow every reading without a render. */
export function useTunerMotion() {
  const colors = useColors()
  const cents = useSharedValue(0)
  const color = useSharedValue(colors.input)
  useEffect(
    () =>
      subscribeToNote((reading) => {
        cents.set(reading?.cents ?? 0)
        color.set(colors[getTuningColor(reading?.cents)])
      }),
    [cents, color, colors]
  )
  return { cents, color }
}

export function getTuningColor(cents: number | undefined): ColorName {
  if (cents === undefined) return 'input'
  return Math.abs(cents) <= IN_TUNE_CENTS ? 'success' : 'primary'
}
