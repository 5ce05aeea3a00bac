export interface ChoiceOption<Value> {
  value: Value
  label: string
  description?: string
}

/** The props of a control that picks one of `options`. `label` is its accessible name. */
export interface ChoiceProps<Value> {
  label: string
  options: readonly ChoiceOption<Value>[]
  value: Value
  onChange: (value: Value) => void
  disabled?: boolean
  className?: string
}
