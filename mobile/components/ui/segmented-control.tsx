import { useRef } from 'react'
import { Pressable, View } from 'react-native'
import { dispatchKeyEvent, type KeyEvent } from '@/lib/key-bindings'
import { mergeClasses } from '@/lib/merge-classes'
import type { ChoiceProps } from './choice'
import { Text } from './text'

export function SegmentedControl<Value>(props: ChoiceProps<Value>) {
  const { label, options, value, onChange, disabled = false, className } = props
  const segmentRefs = useRef<(View | null)[]>([])
  const selectedIndex = options.findIndex((option) => option.value === value)

  const moveSelection = (offset: number) => {
    const index = (selectedIndex + offset + options.length) % options.length
    onChange(options[index].value)
    segmentRefs.current[index]?.focus()
  }
  const onKeyDown = (event: KeyEvent) =>
    dispatchKeyEvent(event, {
      arrowleft: () => moveSelection(-1),
      arrowright: () => moveSelection(1),
    })

  return (
    <View
      role="radiogroup"
      aria-label={label}
      {...(!disabled && { onKeyDown })}
      className={mergeClasses(
        'max-w-full flex-row rounded-lg bg-muted',
        disabled && 'opacity-40',
        className
      )}>
      {options.map((option, index) => (
        <Pressable
          key={index}
          ref={(view) => {
            segmentRefs.current[index] = view
          }}
          role="radio"
          aria-checked={index === selectedIndex}
          tabIndex={index === Math.max(0, selectedIndex) && !disabled ? 0 : -1}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          className={mergeClasses(
            'min-h-11 min-w-11 shrink grow select-none items-center justify-center rounded-lg border px-3 active:opacity-70',
            index === selectedIndex ? 'border-input bg-card' : 'border-transparent'
          )}>
          <Text
            variant="muted"
            className={mergeClasses(
              'text-center font-medium',
              index === selectedIndex && 'text-foreground'
            )}>
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
