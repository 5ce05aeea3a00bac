import type { ViewProps } from 'react-native'
import { getKeyProps, type KeyBindings } from '@/lib/key-bindings'

export interface RangeProps {
  label: string
  value: number
  min: number
  max: number
  step?: number
  formatValue?: (value: number) => string
  onChange: (value: number) => void
  disabled?: boolean
  className?: string
}

interface AdjustableOptions extends Pick<
  RangeProps,
  'label' | 'value' | 'min' | 'max' | 'disabled'
> {
  valueText: string
  /** The value `stepCount` steps from the current one. `stepCount` is negative to decrease. */
  getSteppedValue: (stepCount: number) => number
  onCommit: (value: number) => void
  extraBindings?: KeyBindings
}

const PAGE_STEP_COUNT = 10
const FINE_STEP_COUNT = 0.1
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** The props that make a view a slider for keyboards and screen readers. */
export function getAdjustableProps(options: AdjustableOptions): ViewProps {
  const { label, value, min, max, valueText, getSteppedValue, onCommit, disabled } = options
  const description: ViewProps = {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-disabled': disabled,
    // React Native accepts only integers here. `aria-valuetext` carries the exact reading.
    'aria-valuemin': Math.floor(min),
    'aria-valuemax': Math.ceil(max),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
  }
  if (disabled) return description

  const stepBy = (stepCount: number) => onCommit(getSteppedValue(stepCount))
  return {
    ...description,
    tabIndex: 0,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: (event) => stepBy(event.nativeEvent.actionName === 'increment' ? 1 : -1),
    ...getKeyProps({
      ...createArrowBindings('', (direction) => stepBy(direction)),
      ...createArrowBindings('shift+', (direction) => stepBy(direction * FINE_STEP_COUNT)),
      pageup: () => stepBy(PAGE_STEP_COUNT),
      pagedown: () => stepBy(-PAGE_STEP_COUNT),
      home: () => onCommit(min),
      end: () => onCommit(max),
      ...options.extraBindings,
    }),
  }
}

function createArrowBindings(modifier: string, onStep: (direction: number) => void): KeyBindings {
  return {
    [`${modifier}arrowup`]: () => onStep(1),
    [`${modifier}arrowright`]: () => onStep(1),
    [`${modifier}arrowdown`]: () => onStep(-1),
    [`${modifier}arrowleft`]: () => onStep(-1),
  }
}
