import { LOOP_MIXES } from '@tonekiln/rig/practice/practice-settings'
import { router } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'
import { LevelSlider } from '@/components/practice/level-slider'
import { Badge } from '@/components/ui/badge'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { usePracticeStatus } from '@/stores/practice/engine-status'
import { setLoopMix, useLoopSummary } from '@/stores/practice/loops'
import { useIsPro } from '@/stores/pro'
import { useSetting } from '@/stores/settings'
import { LoopButtons, LoopSaveBanner } from './loop-buttons'
import { LoopDisplay } from './loop-display'
import { LoopLengthRows } from './loop-length-rows'
import { isLoopActive } from './loop-states'

/** The free looper, which is track 1 of the Multitrack Looper. */
export function LooperCard() {
  const [{ levelDb, isMuted }] = useSetting(LOOP_MIXES)
  const { take, isSaved } = useLoopSummary(0)
  const isSilenced = useIsPro() && isMuted
  const areOthersActive = usePracticeStatus(({ loops }) =>
    loops.slice(1).some(({ state }) => isLoopActive(state))
  )
  return (
    <Card
      title="Looper"
      action={take && isSaved && <Badge label="Saved" tone="success" icon={Check} />}
      className="grow">
      <LoopDisplay trackIndex={0} className="grow" />
      <View className="flex-row gap-2">
        <LoopButtons trackIndex={0} name="loop" variant="secondary" className="grow" />
      </View>
      <Text variant="muted">Press the switch twice to stop, or hold it to undo.</Text>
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
