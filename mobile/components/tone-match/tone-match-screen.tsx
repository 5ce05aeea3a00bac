import { router, useFocusEffect } from 'expo-router'
import LibraryBig from 'lucide-react-native/icons/library-big'
import { useCallback, useEffect } from 'react'
import { MuteButton } from '@/components/audio/mute-button'
import { ProGate } from '@/components/pro/pro-gate'
import { AuditionBar } from '@/components/tone/audition-bar'
import { finishAudition } from '@/components/tone/finish-audition'
import { RiffCard } from '@/components/tone/riff-card'
import { TaskFooter } from '@/components/tone/task-footer'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { formatCount } from '@/lib/format-count'
import { runAction } from '@/lib/run-action'
import { useLibraryFiles } from '@/stores/library-queries'
import { useIsPro } from '@/stores/pro'
import { useAuditionStore } from '@/stores/tone/audition'
import { closeRecording, useRecordingStore } from '@/stores/tone/recording'
import { discardMatches, findMatches, useToneMatchStore } from '@/stores/tone/tone-match'
import { MatchResults } from './match-results'
import { RecordingCard } from './recording-card'

export function ToneMatchScreen() {
  const isPro = useIsPro()
  const captureCount = useLibraryFiles({ fileKind: 'capture' }).length
  const result = useToneMatchStore((state) => state.result)
  useFocusEffect(useCallback(() => discardMatches, []))
  useEffect(() => closeRecording, [])

  const canMatch = isPro && captureCount > 0
  const footer = (
    <TaskFooter>
      {result ? <ResultActions /> : <CompareButton captureCount={captureCount} />}
    </TaskFooter>
  )
  return (
    <Screen
      title="Tone Match"
      hasBackButton
      actions={canMatch && <MuteButton isBesideTitle />}
      footer={canMatch && footer}>
      <ProGate feature="toneMatch">
        {result ? <MatchResults result={result} /> : <MatchSetup captureCount={captureCount} />}
      </ProGate>
    </Screen>
  )
}

function MatchSetup({ captureCount }: { captureCount: number }) {
  if (captureCount === 0) {
    return (
      <EmptyState
        icon={LibraryBig}
        title="Add some captures first"
        description="Tone Match picks the amp capture in your library that is closest to a recording. The more you have, the closer it gets.">
        <Button label="Open the Library" onPress={() => router.navigate('/library')} />
      </EmptyState>
    )
  }
  return (
    <>
      <RecordingCard />
      <RiffCard description="The cabinet and EQ are fitted to it. For the best match, play the same part as the recording." />
    </>
  )
}

function CompareButton({ captureCount }: { captureCount: number }) {
  const hasRecording = useRecordingStore(({ recording }) => recording !== undefined)
  return (
    <Button
      size="lg"
      label={`Compare ${formatCount(captureCount, 'capture')}`}
      disabled={!hasRecording}
      onPress={() => runAction(findMatches)}
    />
  )
}

function ResultActions() {
  const hasProposal = useAuditionStore(({ proposal }) => proposal !== undefined)
  return (
    <AuditionBar proposalLabel="Match">
      <Button variant="secondary" label="Start over" className="flex-1" onPress={discardMatches} />
      <Button
        label="Apply"
        className="flex-1"
        disabled={!hasProposal}
        onPress={() => runAction(() => finishAudition('toneMatch'))}
      />
    </AuditionBar>
  )
}
