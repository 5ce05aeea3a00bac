import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'
import { subscribeToLoad } from '@/stores/telemetry'

const READING_INTERVAL_MS = 500
const HIGH_LOAD_PERCENT = 80

export function LoadMeter() {
  const [percent, setPercent] = useState(0)
  const isHigh = percent >= HIGH_LOAD_PERCENT
  const followLoad = useCallback(() => {
    let latestLoad = 0
    const unsubscribe = subscribeToLoad((load) => (latestLoad = load))
    const timer = setInterval(() => setPercent(Math.ceil(latestLoad * 100)), READING_INTERVAL_MS)
    return () => {
      unsubscribe()
      clearInterval(timer)
    }
  }, [])
  useFocusEffect(followLoad)

  return (
    <View
      accessible
      role="meter"
      aria-label="DSP load"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.min(100, percent)}
      className="min-w-9 items-center gap-0.5">
      <Text variant="label" className={mergeClasses(isHigh && 'text-destructive')}>
        {isHigh ? 'DSP!' : 'DSP'}
      </Text>
      <Text variant="reading" className={mergeClasses(isHigh && 'text-destructive')}>
        {percent}%
      </Text>
    </View>
  )
}
