import { useFocusEffect } from 'expo-router'
import { memo, useCallback } from 'react'
import { StyleSheet } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import Svg from 'react-native-svg'
import { AnimatedPath } from '@/components/ui/animated-path'
import type { Size } from '@/lib/use-layout'
import { subscribeToSpectrum } from '@/stores/telemetry'
import { useColors } from '@/theme/theme-scope'
import { createSpectrumPath } from './eq-geometry'

/** Draws the engine's spectrum through a shared value, so a new frame renders no component. */
export const SpectrumAnalyzer = memo(function SpectrumAnalyzer({
  target,
  size,
}: {
  target: string
  size: Size
}) {
  const outline = useSharedValue('M0 0')
  useFocusEffect(
    useCallback(
      () =>
        subscribeToSpectrum(target, (levelsDb) => outline.set(createSpectrumPath(levelsDb, size))),
      [target, size, outline]
    )
  )

  return (
    <Svg aria-hidden {...size} style={StyleSheet.absoluteFill} testID="spectrum">
      <AnimatedPath outline={outline} fill={useColors().primary} fillOpacity={0.28} />
    </Svg>
  )
})
