import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { MuteButton } from '@/components/audio/mute-button'
import { ProGate } from '@/components/pro/pro-gate'
import { AuditionBar } from '@/components/tone/audition-bar'
import { ChangeList } from '@/components/tone/change-list'
import { finishAudition } from '@/components/tone/finish-audition'
import { RiffCard } from '@/components/tone/riff-card'
import { TaskFooter } from '@/components/tone/task-footer'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { useEditorStore } from '@/stores/editor'
import { useIsPro } from '@/stores/pro'
import { useAuditionStore } from '@/stores/tone/audition'
import { rejectToneEdit, useToneEditStore } from '@/stores/tone/tone-edit'
import { RequestForm } from './request-form'
import { RequestReports } from './request-reports'

export function ToneEditScreen() {
  const isPro = useIsPro()
  const presetName = useEditorStore(({ preset }) => preset.name)
  const hasProposal = useAuditionStore(({ proposal }) => proposal !== undefined)
  const { reports } = useToneEditStore()
  useFocusEffect(useCallback(() => rejectToneEdit, []))

  return (
    <Screen
      title="Tone Edit"
      subtitle={presetName}
      hasBackButton
      actions={isPro && <MuteButton isBesideTitle />}
      footer={isPro && <EditFooter hasProposal={hasProposal} />}>
      <ProGate feature="toneEdit">
        <RequestForm isRefining={hasProposal} showsExamples={reports.length === 0} />
        <RequestReports reports={reports.slice(-1)} />
        <ChangeList />
        <RequestReports reports={reports.slice(0, -1)} />
        {!hasProposal && (
          <RiffCard description="Each change is played with it and measured before you hear it." />
        )}
      </ProGate>
    </Screen>
  )
}

function EditFooter({ hasProposal }: { hasProposal: boolean }) {
  return (
    <TaskFooter>
      {hasProposal ? (
        <AuditionBar proposalLabel="Edit">
          <Button variant="secondary" label="Reject" className="flex-1" onPress={rejectToneEdit} />
          <Button
            label="Accept B"
            className="flex-1"
            onPress={() => runAction(() => finishAudition('toneEdit'))}
          />
        </AuditionBar>
      ) : (
        <Text variant="caption" className="text-center">
          Your preset stays as it is until you accept B.
        </Text>
      )}
    </TaskFooter>
  )
}
