import { cva } from 'class-variance-authority'
import type { LucideIcon } from 'lucide-react-native'
import type { Ref } from 'react'
import { ActivityIndicator, Pressable, type PressableProps, type View } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import { useColors } from '@/theme/theme-scope'
import type { ColorName } from '@/theme/tokens'
import { Icon } from './icon'
import { Text } from './text'

export type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'destructive'

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string
  icon?: LucideIcon
  variant?: ButtonVariant
  size?: 'md' | 'lg'
  isLoading?: boolean
  ref?: Ref<View>
}

export const BUTTON_CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'primary-foreground',
  secondary: 'foreground',
  ghost: 'foreground',
  destructive: 'primary-foreground',
}

export const buttonVariants = cva(
  'select-none flex-row items-center justify-center gap-2 rounded-lg border border-transparent',
  {
    variants: {
      variant: {
        primary: 'bg-primary hover:bg-primary/95 active:bg-primary/80',
        secondary: 'border-border bg-card hover:bg-muted active:bg-border',
        ghost: 'hover:bg-foreground/5 active:bg-foreground/10',
        destructive: 'bg-destructive hover:bg-destructive/95 active:bg-destructive/80',
      },
      size: { md: 'min-h-11 px-4 py-2', lg: 'min-h-14 px-6 py-3', icon: 'h-11 w-11' },
      disabled: { true: 'opacity-40' },
    },
  }
)

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'md',
  isLoading = false,
  disabled,
  className,
  ...pressableProps
}: ButtonProps) {
  const colorName = BUTTON_CONTENT_COLORS[variant]
  const color = useColors()[colorName]
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={mergeClasses(buttonVariants({ variant, size, disabled }), className)}
      {...pressableProps}>
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon && <Icon as={icon} size={18} color={colorName} />}
      <Text variant="strong" className="shrink text-center" style={{ color }}>
        {label}
      </Text>
    </Pressable>
  )
}
