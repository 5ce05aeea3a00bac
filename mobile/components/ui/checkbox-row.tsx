import Check from 'lucide-react-native/icons/check'
import { Pressable, View } from 'react-native'
import { getKeyProps } from '@/lib/key-bindings'
import { mergeClasses } from '@/lib/merge-classes'
import { Icon } from './icon'
import { Text } from './text'

interface CheckboxRowProps {
  label: string
  detail?: string
  isChecked: boolean
  onChange: (isChecked: boolean) => void
}

export function CheckboxRow({ label, detail, isChecked, onChange }: CheckboxRowProps) {
  const toggleValue = () => onChange(!isChecked)
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={toggleValue}
      {...getKeyProps({ space: toggleValue })}
      className="min-h-11 flex-row items-center gap-3 rounded-lg px-2 hover:bg-foreground/5 active:bg-foreground/10">
      <View
        className={mergeClasses(
          'h-6 w-6 items-center justify-center rounded-md border',
          isChecked ? 'border-primary bg-primary' : 'border-input'
        )}>
        {isChecked && <Icon as={Check} size={16} color="primary-foreground" />}
      </View>
      <Text className="grow font-medium">{label}</Text>
      {detail !== undefined && (
        <Text variant="muted" className="shrink text-right">
          {detail}
        </Text>
      )}
    </Pressable>
  )
}
