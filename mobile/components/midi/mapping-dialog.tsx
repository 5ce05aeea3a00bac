import { useEffect } from 'react'
import { useEditorStore } from '@/stores/editor'
import { setMappingDraft, useMappingDraft } from '@/stores/midi/mapping-dialog'
import { LearnDialog } from './learn-dialog'
import { MappingForm } from './mapping-form'

/** Shows the mapping that is being learned or edited. */
export function MappingDialog() {
  const draft = useMappingDraft()
  useEffect(closeOnPresetChange, [])
  if (!draft) return null
  return draft.step === 'learn' ? <LearnDialog draft={draft} /> : <MappingForm draft={draft} />
}

function closeOnPresetChange(): () => void {
  return useEditorStore.subscribe(({ preset }, previous) => {
    if (preset.id !== previous.preset.id && useMappingDraft.getState()?.scope === 'preset')
      setMappingDraft(null)
  })
}
