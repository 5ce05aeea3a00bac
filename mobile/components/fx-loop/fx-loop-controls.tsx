import type { ReactNode } from 'react'
import { View } from 'react-native'
import { isDawEditor } from '@/lib/is-daw-editor'
import { useHasFxLoopChannels } from '@/stores/audio'
import { useIsPro } from '@/stores/pro'
import { FxLoopChannels } from './fx-loop-channels'

/** The FX Loop's Block Panel: its channels, where they can be chosen, beside the knobs in `children`. */
export function FxLoopControls({ children }: { children: ReactNode }) {
  const isPro = useIsPro()
  const hasChannels = useHasFxLoopChannels()
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-12 gap-y-3">
      {isPro && hasChannels && !isDawEditor() && (
        <FxLoopChannels className="w-full max-w-[360px]" />
      )}
      {children}
    </View>
  )
}
