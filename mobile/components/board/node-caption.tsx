import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'

interface NodeCaptionProps {
  text: string
  /** How far the caption may extend past each side of its node. */
  overhang: number
  className?: string
}

/** Hidden from screen readers, because the node's accessible name includes it. */
export function NodeCaption({ text, overhang, className }: NodeCaptionProps) {
  return (
    <Text
      aria-hidden
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={1.25}
      style={{ left: -overhang, right: -overhang }}
      className={mergeClasses(
        'absolute top-full mt-1.5 select-none text-center font-medium web:max-w-none',
        className
      )}>
      {text}
    </Text>
  )
}
