import { useEffect, useEffectEvent } from 'react'
import { BackHandler, type View } from 'react-native'

/** Calls `onClose` for Android's back button. The most recently opened modal receives it. */
export function useModalBehavior(_container: View | null, onClose: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onClose()
    return true
  })

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress)
    return () => subscription.remove()
  }, [])
}
