import { clamp } from '@tonekiln/rig/numbers'
import { View } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number
  label: string
  className?: string
}

export function ProgressBar({ value, label, className }: ProgressBarProps) {
  const percent = Math.round(clamp(value, 0, 1) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={mergeClasses('h-1.5 overflow-hidden rounded-full bg-border', className)}>
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  )
}
