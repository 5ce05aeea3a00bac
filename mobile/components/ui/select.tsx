import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { Pressable } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import type { ChoiceProps } from './choice'
import { Icon } from './icon'
import { Text } from './text'
import { useAnchoredMenu } from './use-anchored-menu'

export function Select<Value>(props: ChoiceProps<Value>) {
  const { label, options, value, onChange, disabled = false, className } = props
  const [setAnchor, openMenu] = useAnchoredMenu()
  const selectedLabel = options.find((option) => option.value === value)?.label ?? 'Choose…'
  const items = options.map((option) => ({
    label: option.label,
    description: option.description,
    isChecked: option.value === value,
    onSelect: () => onChange(option.value),
  }))

  return (
    <Pressable
      ref={setAnchor}
      role="button"
      aria-label={`${label}: ${selectedLabel}`}
      aria-haspopup="menu"
      disabled={disabled}
      onPress={() => openMenu({ title: label, items })}
      className={mergeClasses(
        'min-h-11 max-w-full select-none flex-row items-center justify-between gap-2 rounded-lg border border-input bg-card px-3 hover:bg-muted active:bg-border',
        disabled && 'opacity-40',
        className
      )}>
      <Text numberOfLines={1} className="shrink">
        {selectedLabel}
      </Text>
      <Icon as={ChevronDown} size={16} color="muted-foreground" />
    </Pressable>
  )
}
