import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Mark } from '@/components/brand/mark'
import { Button, type ButtonProps } from '@/components/ui/button'
import { SafeArea } from '@/components/ui/safe-area'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'

interface StepFrameProps {
  stepNumber: number
  title: string
  description: string
  mainAction: ButtonProps
  onBack?: () => void
  children: ReactNode
}

const STEP_NUMBERS = [1, 2, 3]
const COLUMN_CLASSES = 'mx-auto w-full max-w-[680px] px-4'

export function StepFrame({
  stepNumber,
  title,
  description,
  mainAction,
  onBack,
  children,
}: StepFrameProps) {
  return (
    <SafeArea>
      <View className={mergeClasses(COLUMN_CLASSES, 'min-h-14 flex-row items-center gap-2')}>
        <Mark size={28} />
        <Text className="flex-1 font-display text-[19px]">Tonekiln</Text>
        {STEP_NUMBERS.map((number) => (
          <View
            key={number}
            className={mergeClasses(
              'h-1 w-7 rounded-full',
              number <= stepNumber ? 'bg-primary' : 'bg-border'
            )}
          />
        ))}
      </View>
      <ScrollView
        tabIndex={0}
        contentContainerClassName={mergeClasses(COLUMN_CLASSES, 'gap-4 pb-6 pt-3 wide:pt-6')}>
        <View className="gap-2">
          <Text variant="label" className="text-primary">
            Step {stepNumber} of {STEP_NUMBERS.length}
          </Text>
          <Text
            variant="title"
            className="text-[32px] leading-[38px] wide:text-[44px] wide:leading-[50px]">
            {title}
          </Text>
          <Text className="text-muted-foreground">{description}</Text>
        </View>
        {children}
      </ScrollView>
      <View className="border-t border-border">
        <View className={mergeClasses(COLUMN_CLASSES, 'flex-row gap-2 py-3')}>
          {onBack && <Button size="lg" variant="secondary" label="Back" onPress={onBack} />}
          <Button
            size="lg"
            className="ml-auto shrink grow wide:min-w-56 wide:grow-0"
            {...mainAction}
          />
        </View>
      </View>
    </SafeArea>
  )
}
