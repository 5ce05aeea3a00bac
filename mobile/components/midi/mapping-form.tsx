import { findAction } from '@tonekiln/rig/midi/actions'
import { VOLUME_PEDAL_CC, WAH_PEDAL_CC } from '@tonekiln/rig/midi/mapping-edits'
import { midiMappingSchema, type MidiMapping } from '@tonekiln/rig/model/midi-mapping'
import { UserError } from '@tonekiln/rig/user-error'
import Radio from 'lucide-react-native/icons/radio'
import { useState } from 'react'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { Select } from '@/components/ui/select'
import { SettingRow } from '@/components/ui/setting-row'
import { Switch } from '@/components/ui/switch'
import { TextField } from '@/components/ui/text-field'
import { parseValue } from '@/lib/format-value'
import { describeError } from '@/lib/run-action'
import { setMappingDraft, type MappingDraft } from '@/stores/midi/mapping-dialog'
import { deleteMapping, findMappingScope, saveMapping } from '@/stores/midi/mappings'
import { BehaviorFields } from './behavior-fields'
import { listChannelOptions } from './mapping-text'
import { TargetFields } from './target-fields'

const CHANNEL_OPTIONS = listChannelOptions('Main channel')
const PEDAL_HINT = `The volume pedal sends ${VOLUME_PEDAL_CC}, and the wah pedal ${WAH_PEDAL_CC}.`

export function MappingForm({ draft }: { draft: MappingDraft }) {
  const { mapping, scope } = draft
  const [numberText, setNumberText] = useState(String(mapping.cc))
  const [errorMessage, setErrorMessage] = useState<string>()
  const storedScope = findMappingScope(mapping.id)

  const closeForm = () => setMappingDraft(null)
  const changeMapping = (changes: Partial<MidiMapping>) =>
    setMappingDraft({ ...draft, mapping: { ...mapping, ...changes } })
  const finishWith = (action: () => Promise<void>) =>
    action().then(closeForm, (error: unknown) => setErrorMessage(describeError(error)))
  const submitForm = () =>
    finishWith(async () => saveMapping({ ...mapping, cc: parseController(numberText) }, scope))

  return (
    <Dialog
      isOpen
      title={mapping.control === 'pedal' ? 'Expression pedal' : 'Footswitch'}
      closesOnBackdrop={false}
      onClose={closeForm}
      footer={
        <>
          {storedScope && (
            <Button
              label="Remove"
              variant="ghost"
              className="mr-auto"
              onPress={() => finishWith(() => deleteMapping(mapping, storedScope))}
            />
          )}
          <Button
            icon={Radio}
            label="Learn"
            variant="secondary"
            onPress={() => setMappingDraft({ ...draft, step: 'learn' })}
          />
          <Button label="Save" onPress={submitForm} />
        </>
      }>
      <TargetFields target={mapping.target} onChange={(target) => changeMapping({ target })} />
      <TextField
        label="CC number"
        value={numberText}
        onChangeText={setNumberText}
        onSubmitEditing={submitForm}
        keyboardType="number-pad"
        selectTextOnFocus
        hint={mapping.control === 'pedal' ? PEDAL_HINT : undefined}
        error={errorMessage}
      />
      <BehaviorFields mapping={mapping} onChange={changeMapping} />
      <SettingRow label="Channel">
        <Select
          label="Channel"
          options={CHANNEL_OPTIONS}
          value={mapping.channel}
          onChange={(channel) => changeMapping({ channel })}
        />
      </SettingRow>
      {findAction(mapping.target) && (
        <SettingRow label="Use in every preset">
          <Switch
            label="Use in every preset"
            value={scope === 'global'}
            onChange={(isGlobal) =>
              setMappingDraft({ ...draft, scope: isGlobal ? 'global' : 'preset' })
            }
          />
        </SettingRow>
      )}
    </Dialog>
  )
}

function parseController(text: string): number {
  const result = midiMappingSchema.shape.cc.safeParse(parseValue('none', text))
  if (!result.success) throw new UserError('Enter a whole number from 0 to 127.')
  return result.data
}
