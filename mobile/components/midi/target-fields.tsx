import { getParameterName } from '@tonekiln/rig/catalog/parameter-values'
import { MIDI_ACTIONS } from '@tonekiln/rig/midi/actions'
import { getBlockName, listBlockControls } from '@tonekiln/rig/midi/targets'
import { listBlocks } from '@tonekiln/rig/model/preset-queries'
import { View } from 'react-native'
import { Select } from '@/components/ui/select'
import { getOpenPreset } from '@/stores/chain-actions'

/** Picks a block or a group of actions, and then one of its controls. */
export function TargetFields({
  target,
  onChange,
}: {
  target: string
  onChange: (target: string) => void
}) {
  const groups = listTargetGroups()
  const selectedGroup = groups.find(({ options }) => options.some(({ value }) => value === target))
  return (
    <View className="flex-row gap-2">
      <Select
        label="Block or action"
        options={groups.map((group) => ({ value: group, label: group.label }))}
        value={selectedGroup}
        onChange={(group) => group && group !== selectedGroup && onChange(group.options[0].value)}
        className="flex-1"
      />
      <Select
        label="Control"
        options={selectedGroup?.options ?? []}
        value={target}
        onChange={onChange}
        className="flex-1"
      />
    </View>
  )
}

function listTargetGroups() {
  const preset = getOpenPreset()
  const blockGroups = listBlocks(preset).map((block) => ({
    label: getBlockName(preset, block),
    options: listBlockControls(block).map(({ target, parameter }) => ({
      value: target,
      label: getParameterName(parameter),
    })),
  }))
  const actionGroups = [...new Set(MIDI_ACTIONS.map(({ group }) => group))].map((groupName) => ({
    label: groupName,
    options: MIDI_ACTIONS.filter(({ group }) => group === groupName).map(({ target, label }) => ({
      value: target,
      label,
    })),
  }))
  return [...blockGroups, ...actionGroups].filter(({ options }) => options.length > 0)
}
