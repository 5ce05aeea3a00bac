import { denormalizeValue } from '@tonekiln/rig/catalog/parameter-values'
import type { ParameterDefinition } from '@tonekiln/rig/catalog/definition'
import { findBlockControl } from '@tonekiln/rig/midi/targets'
import { MIDI_CHANNEL_COUNT, type MidiMapping } from '@tonekiln/rig/model/midi-mapping'
import type { Preset } from '@tonekiln/rig/model/preset'
import type { ChoiceOption } from '@/components/ui/choice'
import { formatValue } from '@/lib/format-value'

export const SWITCH_MODE_OPTIONS: ChoiceOption<MidiMapping['switchMode']>[] = [
  {
    value: 'trigger',
    label: 'Every press',
    description: 'Each 127 acts or toggles. A release is ignored.',
  },
  {
    value: 'latching',
    label: 'Latching',
    description: 'The switch sends 127 and 0 on alternate presses.',
  },
  {
    value: 'momentary',
    label: 'Momentary',
    description: 'On only while you hold the switch down.',
  },
]

export function listChannelOptions(defaultLabel: string): ChoiceOption<number | null>[] {
  const channels = Array.from({ length: MIDI_CHANNEL_COUNT }, (_, index) => index + 1)
  return [
    { value: null, label: defaultLabel },
    ...channels.map((value) => ({ value, label: `Channel ${value}` })),
  ]
}

export function formatPosition(parameter: ParameterDefinition, position: number): string {
  const value = denormalizeValue(parameter, position)
  if (parameter.kind === 'range') return formatValue(parameter.unit, value)
  if (parameter.kind === 'choice') return parameter.options[value].label
  return value ? 'On' : 'Off'
}

export function summarizeMapping(preset: Preset, mapping: MidiMapping): string {
  const parameter = findBlockControl(preset, mapping.target)?.parameter
  const isPedal = mapping.control === 'pedal'
  const hasRange = parameter && (isPedal || parameter.kind !== 'toggle')
  return [
    isPedal ? 'Pedal' : 'Switch',
    !isPedal && SWITCH_MODE_OPTIONS.find(({ value }) => value === mapping.switchMode)?.label,
    hasRange &&
      `${formatPosition(parameter, mapping.heel)} to ${formatPosition(parameter, mapping.toe)}`,
    mapping.channel && `Channel ${mapping.channel}`,
    !mapping.userMade && 'Automatic',
  ]
    .filter(Boolean)
    .join(' · ')
}
