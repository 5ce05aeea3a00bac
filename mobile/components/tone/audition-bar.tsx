import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { formatValue } from '@/lib/format-value'
import { selectSide, useAuditionStore, type Side } from '@/stores/tone/audition'
import { followPlayingLevel } from '@/stores/tone/audition-level'

/** The A/B switch. `children` are the buttons that end the comparison. */
export function AuditionBar({
  proposalLabel,
  children,
}: {
  proposalLabel: string
  children: ReactNode
}) {
  const side = useAuditionStore((state) => state.side)
  const levelChangeDb = useAuditionStore((state) => state.levelChangeDb)
  useEffect(followPlayingLevel, [])

  return (
    <View className="gap-2">
      <View className="gap-2 wide:flex-row wide:gap-4">
        <SegmentedControl<Side>
          label="Listen to"
          className="wide:flex-1"
          options={[
            { value: 'A', label: 'A · Before' },
            { value: 'B', label: `B · ${proposalLabel}` },
          ]}
          value={side}
          onChange={selectSide}
        />
        <View className="flex-row gap-2 wide:w-72">{children}</View>
      </View>
      <Text variant="caption" className="text-center wide:text-left">
        {levelChangeDb === 0
          ? 'Play and switch. B follows the volume of A.'
          : `Play and switch. B is at ${formatValue('decibels', levelChangeDb)}, as you asked.`}
      </Text>
    </View>
  )
}
