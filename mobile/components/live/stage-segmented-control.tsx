import { useRef } from 'react'
import { View } from 'react-native'
import type { ChoiceProps } from '@/components/ui/choice'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { mergeClasses } from '@/lib/merge-classes'

/** Takes the focus from a tapped segment, which would otherwise get a page-turner's arrow keys. */
export function StageSegmentedControl<Value>({
  onChange,
  className,
  ...props
}: ChoiceProps<Value>) {
  const container = useRef<View>(null)

  function changeValue(value: Value) {
    onChange(value)
    container.current?.focus()
  }

  return (
    <View
      ref={container}
      tabIndex={-1}
      className={mergeClasses('rounded-lg outline-none', className)}>
      <SegmentedControl {...props} onChange={changeValue} />
    </View>
  )
}
