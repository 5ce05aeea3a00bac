import { useId, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import { useColors, useScheme } from '@/theme/theme-scope'
import { Text } from './text'

export interface InputProps extends TextInputProps {
  label: string
  ref?: Ref<TextInput>
}

interface TextFieldProps extends InputProps {
  error?: string
  hint?: string
}

export function TextField({ error, hint, className, ...inputProps }: TextFieldProps) {
  const messageId = useId()
  const message = error || hint
  return (
    <View className="gap-1.5">
      <Text variant="label">{inputProps.label}</Text>
      <Input
        aria-invalid={Boolean(error)}
        aria-describedby={message ? messageId : undefined}
        className={mergeClasses(error && 'border-destructive', className)}
        {...inputProps}
      />
      {message ? (
        <Text
          id={messageId}
          variant="muted"
          role={error ? 'alert' : undefined}
          className={mergeClasses(error && 'text-destructive')}>
          {message}
        </Text>
      ) : null}
    </View>
  )
}

/** A bare text input. `label` is its accessible name only. */
export function Input({ label, className, ...inputProps }: InputProps) {
  const colors = useColors()
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={useScheme()}
      placeholderTextColor={colors['muted-foreground']}
      cursorColor={colors.primary}
      className={mergeClasses(
        'min-h-11 rounded-lg border border-input bg-card px-3 py-2 font-sans text-[16px] text-foreground',
        className
      )}
      {...inputProps}
    />
  )
}
