import type { MidiMessage } from '@tonekiln/engine/midi/midi-input'
import { describeTarget } from '@tonekiln/rig/midi/targets'
import Radio from 'lucide-react-native/icons/radio'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { describeError } from '@/lib/run-action'
import { getOpenPreset } from '@/stores/chain-actions'
import { setMappingDraft, startMidiLearn, type MappingDraft } from '@/stores/midi/mapping-dialog'
import { applyLearnedMessage, saveMapping } from '@/stores/midi/mappings'
import { captureControlChanges } from '@/stores/midi/monitor'
import { showToast } from '@/stores/toasts'
import { ConnectionNotice } from './connection-notice'
import { TargetFields } from './target-fields'

export function LearnDialog({ draft }: { draft: MappingDraft }) {
  return (
    <Dialog
      isOpen
      title="MIDI Learn"
      onClose={() => setMappingDraft(null)}
      footer={
        <Button
          label="Enter a number instead"
          variant="secondary"
          onPress={() => setMappingDraft({ ...draft, step: 'edit' })}
        />
      }>
      <TargetFields
        target={draft.mapping.target}
        onChange={(target) => startMidiLearn(target, draft.scope)}
      />
      <ControlListener key={draft.mapping.target} {...draft} />
      <ConnectionNotice />
    </Dialog>
  )
}

function ControlListener({ mapping, scope }: MappingDraft) {
  const [warning, setWarning] = useState<string>()
  /** A refused switch also sends its release, and a pedal goes on sending while it is saved. */
  const attempt = useRef({ isSaving: false, refusedController: -1 })

  const learnMessage = useEffectEvent(async (message: MidiMessage) => {
    if (attempt.current.isSaving || message.number === attempt.current.refusedController) return
    attempt.current.isSaving = true
    try {
      await saveMapping(applyLearnedMessage(mapping, message), scope)
      showToast(
        `CC ${message.number} now controls ${describeTarget(getOpenPreset(), mapping.target)}.`,
        { tone: 'success' }
      )
      setMappingDraft(null)
    } catch (error) {
      attempt.current = { isSaving: false, refusedController: message.number }
      setWarning(describeError(error))
    }
  })
  useEffect(() => captureControlChanges((message) => void learnMessage(message)), [])

  return (
    <>
      <EmptyState
        icon={Radio}
        title={mapping.control === 'pedal' ? 'Move a pedal or a knob' : 'Press a footswitch'}
        description="The first control that you touch is mapped."
      />
      {warning !== undefined && <Banner tone="warning" title="Not saved" description={warning} />}
    </>
  )
}
