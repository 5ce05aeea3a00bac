import { LOOP_MIXES } from '@tonekiln/rig/practice/practice-settings'
import { router } from 'expo-router'
import { View } from 'react-native'
import { LevelSlider } from '@/components/practice/level-slider'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { runAction } from '@/lib/run-action'
import { usePracticeStatus } from '@/stores/practice/engine-status'
import { setLoopMix } from '@/stores/practice/loops'
import { useIsPro } from '@/stores/pro'
import { useSetting } from '@/stores/settings'
import { LoopButtons, LoopSaveBanner } from './loop-buttons'
import { LoopDisplay } from './loop-display'
import { LoopLengthRows } from './loop-length-rows'
import { isLoopActive } from './loop-states'

/** The free looper, which is track 1 of the Multitrack Looper. */
export function LooperCard() {
  const [{ levelDb, isMuted }] = useSetting(LOOP_MIXES)
  const isSilenced = useIsPro() && isMuted
  const areOthersActive = usePracticeStatus(({ loops }) =>
    loops.slice(1).some(({ state }) => isLoopActive(state))
  )
  return (
    <Card
      title="Looper"
      description="Press its switch twice to stop. Hold to undo."
      className="grow">
      <LoopDisplay trackIndex={0} />
      <View className="flex-row gap-2">
        <LoopButtons trackIndex={0} name="loop" variant="secondary" className="grow" />
      </View>
      <LoopSaveBanner trackIndex={0} />
      {(isSilenced || areOthersActive) && (
        <Banner
          title={isSilenced ? 'This track is muted' : 'More tracks are playing'}
          action={{ label: 'Show tracks', onPress: () => router.navigate('/multitrack') }}
        />
      )}
      <LevelSlider
        label="Loop level"
        value={levelDb}
        onChange={(value) => runAction(() => setLoopMix(0, { levelDb: value }))}
      />
      <LoopLengthRows />
    </Card>
  )
}
