import { Pressable, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { getKeyProps } from '@/lib/key-bindings'
import { mergeClasses } from '@/lib/merge-classes'

interface SwitchProps {
  label: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

const THUMB_TRAVEL = 20

export function Switch({ label, value, onChange, disabled = false }: SwitchProps) {
  const toggleValue = () => onChange(!value)
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
      {...getKeyProps({ space: disabled ? undefined : toggleValue })}
      className={mergeClasses(
        'h-11 w-12 justify-center rounded-lg active:opacity-70',
        disabled && 'opacity-40'
      )}>
      <View
        className={mergeClasses(
          'h-7 w-12 items-start justify-center rounded-full border px-[3px]',
          value ? 'border-primary bg-primary' : 'border-input bg-muted'
        )}>
        <Animated.View
          style={{
            transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: 120,
          }}>
          <View
            className={mergeClasses(
              'h-5 w-5 rounded-full',
              value ? 'bg-primary-foreground' : 'bg-input'
            )}
          />
        </Animated.View>
      </View>
    </Pressable>
  )
}
