import type { ReactNode } from 'react'
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'
import { METER_FLOOR_DB } from './meter-ballistics'
import { useLevelMeter, type MeterSource } from './use-level-meter'

interface LevelMeterProps {
  label: string
  /** Drawn instead of `label` where space is tight. */
  shortLabel?: string
  source: MeterSource
  className?: string
}

/** Lets a browser move the bar without painting. Phones already do. */
const LAYER_STYLE = Platform.select({ web: { willChange: 'transform' } as ViewStyle })

export function LevelMeter({ label, shortLabel = label, source, className }: LevelMeterProps) {
  const { levelDb, heldPeakDb, readingDb, isOverloaded } = useLevelMeter(source)
  const overloadText = source === 'output' ? 'Limit' : 'Clip'
  const levelText = readingDb > METER_FLOOR_DB ? String(readingDb).replace('-', '−') : '−∞'

  return (
    <View
      accessible
      role="meter"
      aria-label={`${label} level`}
      aria-valuemin={METER_FLOOR_DB}
      aria-valuemax={0}
      aria-valuenow={readingDb}
      aria-valuetext={isOverloaded ? overloadText : `${levelText} dB`}
      className={mergeClasses('min-h-5 flex-row items-center gap-1.5', className)}>
      <Text variant="label" className="min-w-6">
        {shortLabel}
      </Text>
      <View className="h-2 flex-1 flex-row overflow-hidden bg-success">
        <View className="ml-auto w-[15%] bg-primary" />
        <View className="w-[5%] bg-destructive" />
        <LevelOffset levelDb={levelDb}>
          <View className="flex-1 bg-border" />
        </LevelOffset>
        <LevelOffset levelDb={heldPeakDb}>
          <View className="-ml-0.5 w-0.5 flex-1 bg-foreground" />
        </LevelOffset>
      </View>
      <Text
        variant="label"
        className={mergeClasses(
          'min-w-[38px] rounded text-center tracking-normal',
          isOverloaded && 'bg-destructive text-primary-foreground'
        )}>
        {isOverloaded ? overloadText : levelText}
      </Text>
    </View>
  )
}

/** Shifts `children` so that their left edge sits at `levelDb` on the bar. */
function LevelOffset({ levelDb, children }: { levelDb: SharedValue<number>; children: ReactNode }) {
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(1 - levelDb.get() / METER_FLOOR_DB) * 100}%` }],
  }))
  return (
    <Animated.View style={[StyleSheet.absoluteFill, LAYER_STYLE, style]}>{children}</Animated.View>
  )
}
