import * as SplashScreen from 'expo-splash-screen'
import AppWindow from 'lucide-react-native/icons/app-window'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import { useCallback, useEffect, useState, type ReactNode } from 'react'
import { Mark } from '@/components/brand/mark'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { SafeArea } from '@/components/ui/safe-area'
import { describeError } from '@/lib/run-action'
import { startApp } from '@/lib/start-app'
import { StorageLockedError } from '@/services/storage/storage-errors'

type Startup = { status: 'loading' | 'ready' | 'locked' } | { status: 'failed'; message: string }

const LOCK_RETRY_DELAY_MS = 1000

void SplashScreen.preventAutoHideAsync()

/** Mounts `children` once the data has loaded, and explains why if it cannot. */
export function StartupGate({ children }: { children: ReactNode }) {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' })
  const retryStart = useCallback(() => void attemptStart().then(setStartup), [])

  useEffect(() => retryStart(), [retryStart])
  useEffect(() => {
    if (startup.status !== 'loading') SplashScreen.hide()
    if (startup.status !== 'locked') return
    const timer = setTimeout(retryStart, LOCK_RETRY_DELAY_MS)
    return () => clearTimeout(timer)
  }, [startup, retryStart])

  if (startup.status === 'ready') return children
  return (
    <SafeArea className="items-center justify-center" aria-busy={startup.status === 'loading'}>
      {startup.status === 'loading' && <Mark size={72} />}
      {startup.status === 'locked' && (
        <EmptyState
          icon={AppWindow}
          title="Tonekiln is open in another tab"
          description="One tab at a time keeps your presets safe. Play in that tab, or close it and this one takes over."
        />
      )}
      {startup.status === 'failed' && (
        <EmptyState
          icon={HardDrive}
          title="Tonekiln couldn't open your data"
          description={startup.message}>
          <Button label="Try again" onPress={retryStart} />
        </EmptyState>
      )}
    </SafeArea>
  )
}

async function attemptStart(): Promise<Startup> {
  try {
    await startApp()
    return { status: 'ready' }
  } catch (error) {
    if (error instanceof StorageLockedError) return { status: 'locked' }
    return { status: 'failed', message: describeError(error) }
  }
}
