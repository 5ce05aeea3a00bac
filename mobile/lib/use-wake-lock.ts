import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useFocusEffect } from 'expo-router'
import { useCallback, useId } from 'react'
import { AppState } from 'react-native'

/** Keeps the display on while the screen is in front. */
export function useWakeLock(): void {
  const tag = useId()
  useFocusEffect(useCallback(() => holdWakeLock(tag), [tag]))
}

function holdWakeLock(tag: string): () => void {
  // A browser may refuse, for example in its battery saving mode.
  const acquireLock = () =>
    activateKeepAwakeAsync(tag).then(
      () => true,
      () => false
    )
  let acquisition = acquireLock()
  // A browser releases the lock whenever its page is hidden.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') acquisition = acquireLock()
  })
  return () => {
    subscription.remove()
    void acquisition.then((isHeld) => (isHeld ? deactivateKeepAwake(tag) : undefined))
  }
}
