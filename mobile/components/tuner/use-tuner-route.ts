import { router, usePathname } from 'expo-router'
import { useEffect, useRef } from 'react'
import { goBack } from '@/components/ui/screen'
import { setTunerOpen, useIsTunerOpen } from '@/stores/tuner'

/** Keeps the tuner open exactly while its screen shows, whichever of the two changes first. */
export function useTunerRoute(): void {
  const isOnTunerRoute = usePathname() === '/tuner'
  const isNavigating = useRef(false)

  useEffect(() => {
    function followTuner() {
      const isOpen = useIsTunerOpen.getState()
      isNavigating.current = isOpen !== isOnTunerRoute
      if (isOpen && !isOnTunerRoute) router.navigate('/tuner')
      if (!isOpen && isOnTunerRoute) goBack()
    }

    // A footswitch may have been pressed again before the route changed.
    if (isNavigating.current) followTuner()
    else setTunerOpen(isOnTunerRoute)
    return useIsTunerOpen.subscribe(() => {
      if (!isNavigating.current) followTuner()
    })
  }, [isOnTunerRoute])
}
