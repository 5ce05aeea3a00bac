import { clamp } from '@tonekiln/rig/numbers'
import type { SceneLevel, TrimProposal } from '@tonekiln/rig/tone/levelling'
import { Pressable, View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { formatValue } from '@/lib/format-value'
import { mergeClasses } from '@/lib/merge-classes'

interface LoudnessChartProps {
  targetLufs: number
  proposals: TrimProposal[]
  onSelectReference: (presetId: string, sceneIndex: number) => void
}

interface SceneBarProps {
  scene: SceneLevel
  targetLufs: number
  changeDb: number
  isReference: boolean
  onPress: () => void
}

/** The bars span this far to each side of the target. */
const SCALE_LU = 15

export function LoudnessChart({ targetLufs, proposals, onSelectReference }: LoudnessChartProps) {
  return (
    <Card
      title={`Target ${formatLufs(targetLufs)} LUFS`}
      description="Bars show each scene after levelling, and dots where it is now. The marked scene of each preset meets the line; tap another to use that one.">
      {proposals.map(
        ({ presetId, name, scenes, referenceIndex, trimDb, proposedTrimDb, reachesTarget }) => (
          <View key={presetId} className="border-t border-border pt-3">
            <View className="flex-row items-center gap-2 pb-1">
              <Text variant="strong" numberOfLines={1} className="flex-1">
                {name}
              </Text>
              {!reachesTarget && <Badge tone="warning" label="At its limit" />}
              <Text variant="reading">{formatValue('decibels', proposedTrimDb - trimDb)}</Text>
            </View>
            <View
              role="radiogroup"
              aria-label={`Scene of ${name} that meets the target`}
              className="-mx-2">
              {scenes.map((scene, index) => (
                <SceneBar
                  key={index}
                  scene={scene}
                  targetLufs={targetLufs}
                  changeDb={proposedTrimDb - trimDb}
                  isReference={index === referenceIndex}
                  onPress={() => onSelectReference(presetId, index)}
                />
              ))}
            </View>
          </View>
        )
      )}
    </Card>
  )
}

function SceneBar({
  scene: { name, loudnessLufs },
  targetLufs,
  changeDb,
  isReference,
  onPress,
}: SceneBarProps) {
  const isSilent = loudnessLufs === undefined
  const getPosition = (lufs: number) =>
    `${clamp(50 + (50 * (lufs - targetLufs)) / SCALE_LU, 2, 98)}%` as const
  return (
    <Pressable
      role="radio"
      aria-checked={isReference}
      disabled={isSilent}
      onPress={onPress}
      className={mergeClasses(
        'min-h-11 flex-row items-center gap-3 rounded-lg border px-2 active:bg-foreground/10',
        isReference ? 'border-primary bg-accent' : 'border-transparent hover:bg-foreground/5'
      )}>
      <Text variant="muted" numberOfLines={1} className="w-20 wide:w-36">
        {name}
      </Text>
      <View className="flex-1 justify-center self-stretch">
        <View className="h-2.5 overflow-hidden rounded-full bg-border">
          {!isSilent && (
            <View
              className={mergeClasses('h-full', isReference ? 'bg-primary' : 'bg-input')}
              style={{ width: getPosition(loudnessLufs + changeDb) }}
            />
          )}
        </View>
        <View className="absolute inset-y-0 left-1/2 w-px bg-foreground/50" />
        {!isSilent && (
          <View
            className="absolute -ml-1.5 h-3 w-3 rounded-full border-2 border-foreground bg-card"
            style={{ left: getPosition(loudnessLufs) }}
          />
        )}
      </View>
      <Text variant="reading" className="min-w-12 text-right">
        {isSilent ? 'Silent' : formatLufs(loudnessLufs + changeDb)}
      </Text>
    </Pressable>
  )
}

function formatLufs(lufs: number): string {
  return formatValue('none', lufs)
}
