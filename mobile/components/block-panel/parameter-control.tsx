import type { ParameterDefinition } from '@tonekiln/rig/catalog/definition'
import { getParameterName } from '@tonekiln/rig/catalog/parameter-values'
import Keyboard from 'lucide-react-native/icons/keyboard'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { Pressable, View } from 'react-native'
import { Knob } from '@/components/ui/knob'
import { promptForParameterValue } from '@/components/ui/parameter-prompt'
import { Select } from '@/components/ui/select'
import { Slider } from '@/components/ui/slider'
import { Switch } from '@/components/ui/switch'
import { Text } from '@/components/ui/text'
import { useAnchoredMenu } from '@/components/ui/use-anchored-menu'
import { formatParameterValue, formatValue } from '@/lib/format-value'
import { mergeClasses } from '@/lib/merge-classes'
import type { MenuItem } from '@/stores/dialogs'
import type { ColorName } from '@/theme/tokens'
import { SceneMark } from './scene-mark'

export interface ParameterControlProps {
  parameter: ParameterDefinition
  value: number
  onChange: (value: number) => void
  /** Called once after each drag, and after every other kind of change. */
  onChangeEnd?: () => void
  color?: ColorName
  isLarge?: boolean
  /** Draws a range as a slider instead of a knob. */
  isSlider?: boolean
  /** Puts the label beside a switch or a choice instead of under it. */
  isInline?: boolean
  isPerScene?: boolean
  /** Entries that follow typing and reset in the caption's menu. */
  listMenuItems?: () => MenuItem[]
}

const KNOB_SIZE = 60
const LARGE_KNOB_SIZE = 84

/** The control for any catalogue parameter, above a caption that opens its menu. */
export function ParameterControl(props: ParameterControlProps) {
  const { parameter, value, isLarge, isInline, isPerScene } = props
  const knobSize = isLarge ? LARGE_KNOB_SIZE : KNOB_SIZE
  const [setAnchor, openMenu] = useAnchoredMenu()
  const name = getParameterName(parameter)

  return (
    <View
      className={mergeClasses(
        isLarge ? 'min-w-[100px]' : 'min-w-[84px]',
        isInline && 'flex-row-reverse'
      )}>
      <View
        style={{ minHeight: isInline ? 0 : knobSize }}
        className="items-center justify-center px-1">
        <ParameterInput {...props} knobSize={knobSize} />
      </View>
      <Pressable
        ref={setAnchor}
        role="button"
        aria-label={`${name} options`}
        aria-haspopup="menu"
        onPress={() => openMenu({ title: name, items: listCaptionMenuItems(props) })}
        className={mergeClasses(
          'min-h-11 min-w-11 select-none items-center rounded-lg px-1 hover:bg-foreground/5 active:bg-foreground/10',
          isInline ? 'justify-center' : 'pt-1'
        )}>
        <Text variant="label">{parameter.label}</Text>
        {parameter.kind !== 'choice' && !isInline && (
          <Text variant="reading" className={mergeClasses(isPerScene && 'text-primary')}>
            {formatParameterValue(parameter, value)}
          </Text>
        )}
      </Pressable>
      {isPerScene && <SceneMark className="absolute -top-1.5 right-0" />}
    </View>
  )
}

function ParameterInput(props: ParameterControlProps & { knobSize: number }) {
  const { parameter, value, onChange, onChangeEnd, color, isLarge, isSlider } = props
  const label = getParameterName(parameter)

  if (parameter.kind === 'toggle') {
    return (
      <Switch
        label={label}
        value={value === 1}
        onChange={(isOn) => commitValue(props, Number(isOn))}
      />
    )
  }
  if (parameter.kind === 'choice') {
    const options = parameter.options.map((option, index) => ({ ...option, value: index }))
    return (
      <Select
        label={label}
        options={options}
        value={value}
        onChange={(index) => commitValue(props, index)}
      />
    )
  }
  const rangeProps = { value, onChange, onChangeEnd, color }
  if (isSlider) {
    const { min, max, step, unit } = parameter
    return (
      <Slider
        {...rangeProps}
        label={label}
        min={min}
        max={max}
        step={step}
        formatValue={(position) => formatValue(unit, position)}
        hasHeader={false}
        className={isLarge ? 'w-[200px]' : 'w-[164px]'}
      />
    )
  }
  return <Knob {...rangeProps} parameter={parameter} size={props.knobSize} />
}

function commitValue({ onChange, onChangeEnd }: ParameterControlProps, value: number | undefined) {
  if (value === undefined) return
  onChange(value)
  onChangeEnd?.()
}

function listCaptionMenuItems(props: ParameterControlProps): MenuItem[] {
  const { parameter, value, listMenuItems } = props
  const items: MenuItem[] = []
  if (parameter.kind === 'range') {
    items.push({
      label: 'Type a value',
      icon: Keyboard,
      onSelect: async () => commitValue(props, await promptForParameterValue(parameter, value)),
    })
  }
  items.push({
    label: `Reset to ${formatParameterValue(parameter, parameter.defaultValue)}`,
    icon: RotateCcw,
    onSelect: () => commitValue(props, parameter.defaultValue),
  })
  return [...items, ...(listMenuItems?.() ?? [])]
}
