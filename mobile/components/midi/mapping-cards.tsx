import { MIDI_ACTIONS } from '@tonekiln/rig/midi/actions'
import { getProgramAddresses } from '@tonekiln/rig/midi/programs'
import { describeTarget, listBlockControls } from '@tonekiln/rig/midi/targets'
import type { MidiMapping } from '@tonekiln/rig/model/midi-mapping'
import { listBlocks } from '@tonekiln/rig/model/preset-queries'
import Plus from 'lucide-react-native/icons/plus'
import { useMemo } from 'react'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { getOpenPreset } from '@/stores/chain-actions'
import { savePreset, useEditorStore } from '@/stores/editor'
import { setMappingDraft, startMidiLearn } from '@/stores/midi/mapping-dialog'
import type { MappingScope } from '@/stores/midi/mappings'
import { useBankContents } from '@/stores/preset-queries'
import { useRecords } from '@/stores/records'
import { summarizeMapping } from './mapping-text'
import { StandardLayoutButton } from './standard-layout-button'

export function PresetMappingsCard() {
  const mappings = useEditorStore(({ preset }) => preset.mappings)
  const isDirty = useEditorStore((state) => state.isDirty)
  const addButton = (
    <IconButton
      icon={Plus}
      label="Add a mapping to this preset"
      variant="secondary"
      onPress={addPresetMapping}
    />
  )
  return (
    <Card title="This preset" description={usePresetAddress()} action={addButton}>
      {mappings.length === 0 && (
        <Text variant="muted">
          No mappings yet. A Volume or Wah block gets its pedal by itself.
        </Text>
      )}
      <MappingList label="Preset mappings" mappings={mappings} scope="preset" />
      {isDirty && (
        <Banner
          title="This preset has unsaved edits"
          action={{ label: 'Save', onPress: () => runAction(savePreset) }}
        />
      )}
    </Card>
  )
}

export function GlobalMappingsCard() {
  const mappings = [...useRecords('midiMapping').values()]
  const nextAction = MIDI_ACTIONS.find(
    (action) => !mappings.some(({ target }) => target === action.target)
  )
  const addMapping = () => startMidiLearn((nextAction ?? MIDI_ACTIONS[0]).target, 'global')
  return (
    <Card
      title="Every preset"
      description="A preset's own mapping of the same number comes first."
      action={
        <IconButton
          icon={Plus}
          label="Add a global mapping"
          variant="secondary"
          onPress={addMapping}
        />
      }>
      <MappingList label="Global mappings" mappings={mappings} scope="global" />
      <StandardLayoutButton />
    </Card>
  )
}

function MappingList({
  label,
  mappings,
  scope,
}: {
  label: string
  mappings: MidiMapping[]
  scope: MappingScope
}) {
  if (mappings.length === 0) return null
  return (
    <View role="group" aria-label={label} className="-mx-3">
      {[...mappings]
        .sort((left, right) => left.cc - right.cc)
        .map((mapping) => (
          <MappingRow key={mapping.id} mapping={mapping} scope={scope} />
        ))}
    </View>
  )
}

function MappingRow({ mapping, scope }: { mapping: MidiMapping; scope: MappingScope }) {
  return (
    <ListRow
      title={useEditorStore(({ preset }) => describeTarget(preset, mapping.target))}
      subtitle={useEditorStore(({ preset }) => summarizeMapping(preset, mapping))}
      leading={
        <View className="min-w-[66px] items-center rounded-md bg-muted px-2 py-2">
          <Text variant="reading">CC {mapping.cc}</Text>
        </View>
      }
      hasChevron
      onPress={() => setMappingDraft({ step: 'edit', mapping, scope })}
    />
  )
}

function usePresetAddress(): string {
  const id = useEditorStore(({ preset }) => preset.id)
  const name = useEditorStore(({ preset }) => preset.name)
  const banks = useBankContents()
  const address = useMemo(() => getProgramAddresses(banks), [banks]).get(id)
  return address ? `${name} · Bank ${address.bankIndex}, Program ${address.program}` : name
}

function addPresetMapping(): void {
  const preset = getOpenPreset()
  const unmapped = [...listBlocks(preset).flatMap(listBlockControls), ...MIDI_ACTIONS].find(
    (candidate) => !preset.mappings.some(({ target }) => target === candidate.target)
  )
  startMidiLearn((unmapped ?? MIDI_ACTIONS[0]).target, 'preset')
}
