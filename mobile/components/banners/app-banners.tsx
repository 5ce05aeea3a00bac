import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { ConsumedInset, SafeArea } from '@/components/ui/safe-area'
import { useAudioStore } from '@/stores/audio'
import { useHasOnboarded } from '@/stores/onboarding'
import { AudioStatusBanner, useHasAudioProblem } from './audio-status-banner'
import { OverloadBanner } from './overload-banner'

/** Shows the most urgent problem with the sound above every screen. */
export function AppBanners({ children }: { children?: ReactNode }) {
  const banner = useMostUrgentBanner()
  return (
    <>
      {banner && (
        <ConsumedInset edge="bottom">
          <SafeArea className="flex-none">
            <View className="p-2">{banner}</View>
          </SafeArea>
        </ConsumedInset>
      )}
      <ConsumedInset edge={banner ? 'top' : undefined}>{children}</ConsumedInset>
    </>
  )
}

function useMostUrgentBanner(): ReactNode {
  const hasOnboarded = useHasOnboarded()
  const hasAudioProblem = useHasAudioProblem()
  const presetError = useAudioStore((state) => state.presetError)
  const isOverloaded = useAudioStore((state) => state.isOverloaded)
  const [isOverloadDismissed, setOverloadDismissed] = useState(false)

  // Onboarding shows these problems beside the controls that fix them.
  if (!hasOnboarded) return null
  if (hasAudioProblem) return <AudioStatusBanner />
  if (presetError) {
    return (
      <Banner
        tone="destructive"
        title="You aren't hearing the preset on screen"
        description={presetError}
      />
    )
  }
  if (isOverloaded && !isOverloadDismissed) {
    return <OverloadBanner onDismiss={() => setOverloadDismissed(true)} />
  }
  return null
}
