import { FxLoopChannels } from '@/components/fx-loop/fx-loop-channels'
import { useHasFxLoopChannels } from '@/stores/audio'
import { ProSettingCard } from './pro-setting-card'

export function FxLoopCard() {
  if (!useHasFxLoopChannels()) return null
  return (
    <ProSettingCard feature="fxLoop">
      <FxLoopChannels />
    </ProSettingCard>
  )
}
