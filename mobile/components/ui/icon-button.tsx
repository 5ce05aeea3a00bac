import type { LucideIcon } from 'lucide-react-native'
import { memo } from 'react'
import { Pressable } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import { getTooltipProps } from '@/lib/pointer'
import type { ColorName } from '@/theme/tokens'
import { BUTTON_CONTENT_COLORS, buttonVariants, type ButtonProps } from './button'
import { Icon } from './icon'

export interface IconButtonProps extends Omit<ButtonProps, 'size' | 'isLoading'> {
  icon: LucideIcon
  color?: ColorName
  /** Makes the button a toggle, and says whether it is on. */
  isSelected?: boolean
  isFilled?: boolean
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  variant = 'ghost',
  color,
  isSelected,
  isFilled,
  disabled,
  className,
  ...pressableProps
}: IconButtonProps) {
  const defaultColor = isSelected ? 'primary' : BUTTON_CONTENT_COLORS[variant]
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      className={mergeClasses(
        buttonVariants({ variant, size: 'icon', disabled }),
        isSelected && !isFilled && 'border-primary bg-accent',
        className
      )}
      {...getTooltipProps(label)}
      {...pressableProps}>
      <Icon as={icon} color={color ?? defaultColor} isFilled={isFilled} />
    </Pressable>
  )
})
