import type { ParameterDefinition } from '@tonekiln/rig/catalog/definition'
import { findBlockControl } from '@tonekiln/rig/midi/targets'
import { MAX_SMOOTHING_MS, type MidiMapping } from '@tonekiln/rig/model/midi-mapping'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Select } from '@/components/ui/select'
import { SettingRow } from '@/components/ui/setting-row'
import { Slider } from '@/components/ui/slider'
import { Switch } from '@/components/ui/switch'
import { getOpenPreset } from '@/stores/chain-actions'
import { formatPosition, SWITCH_MODE_OPTIONS } from './mapping-text'

interface FieldsProps {
  mapping: MidiMapping
  onChange: (changes: Partial<MidiMapping>) => void
}

const CONTROL_OPTIONS = [
  { value: 'pedal', label: 'Pedal' },
  { value: 'switch', label: 'Switch' },
] as const

/** How the control's values move its target. */
export function BehaviorFields({ mapping, onChange }: FieldsProps) {
  const parameter = findBlockControl(getOpenPreset(), mapping.target)?.parameter
  return (
    <>
      {parameter && (
        <>
          <SegmentedControl
            label="Kind of control"
            options={CONTROL_OPTIONS}
            value={mapping.control}
            onChange={(control) => onChange({ control })}
          />
          <RangeFields parameter={parameter} mapping={mapping} onChange={onChange} />
        </>
      )}
      {mapping.control === 'pedal' ? (
        <Slider
          label="Smoothing"
          min={0}
          max={MAX_SMOOTHING_MS}
          step={10}
          value={mapping.smoothingMs}
          formatValue={(milliseconds) => (milliseconds === 0 ? 'Off' : `${milliseconds} ms`)}
          onChange={(smoothingMs) => onChange({ smoothingMs })}
        />
      ) : (
        <SettingRow label="Switch type">
          <Select
            label="Switch type"
            options={SWITCH_MODE_OPTIONS}
            value={mapping.switchMode}
            onChange={(switchMode) => onChange({ switchMode })}
          />
        </SettingRow>
      )}
    </>
  )
}

function RangeFields({
  parameter,
  mapping,
  onChange,
}: FieldsProps & { parameter: ParameterDefinition }) {
  const { heel, toe } = mapping
  const isPedal = mapping.control === 'pedal'
  const range = {
    min: 0,
    max: 1,
    step: 0.01,
    formatValue: (position: number) => formatPosition(parameter, position),
  }
  return (
    <>
      {parameter.kind !== 'toggle' && (
        <>
          <Slider
            label={isPedal ? 'Heel' : 'When off'}
            value={heel}
            onChange={(position) => onChange({ heel: position })}
            {...range}
          />
          <Slider
            label={isPedal ? 'Toe' : 'When on'}
            value={toe}
            onChange={(position) => onChange({ toe: position })}
            {...range}
          />
        </>
      )}
      <SettingRow label="Reverse direction">
        <Switch
          label="Reverse direction"
          value={heel > toe}
          onChange={() => onChange({ heel: toe, toe: heel })}
        />
      </SettingRow>
    </>
  )
}
