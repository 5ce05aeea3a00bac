import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import { Icon } from './icon'
import { IconButton } from './icon-button'
import { Input, type InputProps } from './text-field'

interface SearchFieldProps extends InputProps {
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({ className, ...inputProps }: SearchFieldProps) {
  return (
    <View className={mergeClasses('justify-center', className)}>
      <Input
        placeholder={inputProps.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="pl-10 pr-11"
        {...inputProps}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon as={Search} size={18} color="muted-foreground" />
      </View>
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear"
          color="muted-foreground"
          className="absolute right-0"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  )
}
