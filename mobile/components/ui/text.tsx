import { cva, type VariantProps } from 'class-variance-authority'
import { memo } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'

export type TextProps = NativeTextProps & VariantProps<typeof textVariants>

const textVariants = cva('font-sans text-foreground', {
  variants: {
    variant: {
      title: 'font-display text-[26px] leading-[34px]',
      heading: 'font-display text-[19px] leading-[26px]',
      body: 'text-[15px] leading-[22px]',
      strong: 'font-semibold text-[15px] leading-[22px]',
      muted: 'text-[14px] leading-[20px] text-muted-foreground',
      caption: 'text-[12px] leading-[16px] text-muted-foreground',
      label: 'font-mono text-[11px] uppercase leading-[16px] tracking-[1px] text-muted-foreground',
      reading: 'font-mono text-[13px] leading-[18px]',
    },
  },
  defaultVariants: { variant: 'body' },
})

export const Text = memo(function Text({ variant, className, ...textProps }: TextProps) {
  const isHeading = variant === 'title' || variant === 'heading'
  return (
    <NativeText
      className={mergeClasses(textVariants({ variant }), className)}
      maxFontSizeMultiplier={2}
      {...(isHeading && { role: 'heading', 'aria-level': variant === 'title' ? 1 : 2 })}
      {...textProps}
    />
  )
})
