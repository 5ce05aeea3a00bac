import { PRO_FEATURES, type ProFeature } from '@tonekiln/rig/pro'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { MuteButton } from '@/components/audio/mute-button'
import { ProGate } from '@/components/pro/pro-gate'
import { Screen, type ScreenProps } from '@/components/ui/screen'
import { useIsPro } from '@/stores/pro'

interface ProPracticeScreenProps extends Pick<ScreenProps, 'footer' | 'scrollResetKey'> {
  feature: ProFeature
  main: ReactNode
  /** Beside `main` where there is room, and under it otherwise. */
  side?: ReactNode
}

export function ProPracticeScreen({ feature, main, side, ...screenProps }: ProPracticeScreenProps) {
  return (
    <Screen
      title={PRO_FEATURES[feature]}
      {...screenProps}
      hasBackButton
      width="full"
      actions={useIsPro() && <MuteButton isBesideTitle />}>
      <ProGate feature={feature}>
        {side ? (
          <View className="flex-row flex-wrap items-start gap-4">
            <View className="shrink grow-[20] basis-[640px] gap-4">{main}</View>
            <View className="shrink grow basis-[360px] gap-4">{side}</View>
          </View>
        ) : (
          main
        )}
      </ProGate>
    </Screen>
  )
}
