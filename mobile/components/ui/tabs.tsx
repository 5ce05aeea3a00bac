import * as TabsPrimitive from '@rn-primitives/tabs'
import type { ReactNode } from 'react'
import { mergeClasses } from '@/lib/merge-classes'
import { Text } from './text'

interface TabsProps<Value extends string> {
  label: string
  tabs: readonly { value: Value; label: string; content: ReactNode }[]
  value: Value
  onChange: (value: Value) => void
  className?: string
}

export function Tabs<Value extends string>({
  label,
  tabs,
  value,
  onChange,
  className,
}: TabsProps<Value>) {
  return (
    <TabsPrimitive.Root
      value={value}
      onValueChange={(nextValue) => onChange(nextValue as Value)}
      className={mergeClasses('flex-1 gap-4', className)}>
      <TabsPrimitive.List aria-label={label} className="flex-row gap-2 border-b border-border">
        {tabs.map((tab) => (
          <TabsPrimitive.Trigger
            key={tab.value}
            value={tab.value}
            className={mergeClasses(
              '-mb-px min-h-11 select-none justify-center border-b-2 px-3 active:opacity-70 narrow:px-2',
              tab.value === value ? 'border-primary' : 'border-transparent'
            )}>
            <Text
              variant="strong"
              className={mergeClasses(tab.value !== value && 'text-muted-foreground')}>
              {tab.label}
            </Text>
          </TabsPrimitive.Trigger>
        ))}
      </TabsPrimitive.List>
      <TabsPrimitive.Content key={value} value={value} className="flex-1 gap-4">
        {tabs.find((tab) => tab.value === value)?.content}
      </TabsPrimitive.Content>
    </TabsPrimitive.Root>
  )
}
