import { proposeTrims, type TrimProposal } from '@tonekiln/rig/tone/levelling'
import { useFocusEffect, useLocalSearchParams } from 'expo-router'
import Gauge from 'lucide-react-native/icons/gauge'
import { useCallback, useState } from 'react'
import { View } from 'react-native'
import { ProGate } from '@/components/pro/pro-gate'
import { RiffCard } from '@/components/tone/riff-card'
import { SkippedBanner } from '@/components/tone/skipped-banner'
import { TaskFooter } from '@/components/tone/task-footer'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { goBack, Screen } from '@/components/ui/screen'
import { formatCount } from '@/lib/format-count'
import { runAction } from '@/lib/run-action'
import { useIsPro } from '@/stores/pro'
import { useRecord } from '@/stores/records'
import { showToast } from '@/stores/toasts'
import { cancelAnalysisTask } from '@/stores/tone/analysis-task'
import { measureSetlist, saveTrims, type SetlistLevels } from '@/stores/tone/levelling'
import { LoudnessChart } from './loudness-chart'

const NO_LEVELS: SetlistLevels = { presets: [], skipped: [] }

export function LevellingScreen() {
  const { setlistId = '' } = useLocalSearchParams<{ setlistId?: string }>()
  const setlist = useRecord('setlist', setlistId)
  const isPro = useIsPro()
  const [{ presets, skipped } = NO_LEVELS, setLevels] = useState<SetlistLevels>()
  const plan = presets.length > 0 ? proposeTrims(presets) : undefined
  useFocusEffect(useCallback(() => cancelAnalysisTask, []))

  function selectReference(presetId: string, referenceIndex: number) {
    setLevels({
      skipped,
      presets: presets.map((levels) =>
        levels.presetId === presetId ? { ...levels, referenceIndex } : levels
      ),
    })
  }

  const footer = isPro && setlist && (
    <TaskFooter>
      {plan ? (
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            label="Start over"
            className="flex-1"
            onPress={() => setLevels(undefined)}
          />
          <Button
            label="Save levels"
            className="flex-1"
            onPress={() => runAction(() => applyProposals(plan.proposals))}
          />
        </View>
      ) : (
        <Button
          size="lg"
          label="Measure the setlist"
          onPress={() => runAction(async () => setLevels(await measureSetlist(setlist)))}
        />
      )}
    </TaskFooter>
  )
  return (
    <Screen title="Level presets" subtitle={setlist?.name} hasBackButton footer={footer}>
      <ProGate feature="setlists">
        <SkippedBanner noun="preset" items={skipped} />
        {plan ? (
          <LoudnessChart {...plan} onSelectReference={selectReference} />
        ) : (
          <Introduction hasSetlist={setlist !== undefined} />
        )}
      </ProGate>
    </Screen>
  )
}

function Introduction({ hasSetlist }: { hasSetlist: boolean }) {
  if (!hasSetlist) {
    return (
      <EmptyState
        icon={Gauge}
        title="No setlist to level"
        description="Open a setlist, and choose Level presets there."
      />
    )
  }
  return (
    <>
      <Card>
        <EmptyState
          icon={Gauge}
          title="No jumps between songs"
          description="Tonekiln measures every scene and proposes one level for each preset. A solo boost stays exactly as big as you made it."
        />
      </Card>
      <RiffCard description="Clean and driven presets balance differently on every instrument, so your own riff is the most accurate." />
    </>
  )
}

async function applyProposals(proposals: TrimProposal[]): Promise<void> {
  const previousTrims = new Map(proposals.map(({ presetId, trimDb }) => [presetId, trimDb]))
  await saveTrims(
    new Map(proposals.map(({ presetId, proposedTrimDb }) => [presetId, proposedTrimDb]))
  )
  goBack()
  showToast(`Levelled ${formatCount(proposals.length, 'preset')}`, {
    tone: 'success',
    action: { label: 'Undo', onPress: () => saveTrims(previousTrims) },
  })
}
