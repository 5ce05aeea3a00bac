import * as SeparatorPrimitive from '@rn-primitives/separator'
import { mergeClasses } from '@/lib/merge-classes'

interface SeparatorProps {
  orientation?: 'horizontal' | 'vertical'
  className?: string
}

export function Separator({ orientation = 'horizontal', className }: SeparatorProps) {
  return (
    <SeparatorPrimitive.Root
      decorative
      aria-hidden
      orientation={orientation}
      className={mergeClasses(
        'self-stretch bg-border',
        orientation === 'horizontal' ? 'h-px' : 'w-px',
        className
      )}
    />
  )
}
