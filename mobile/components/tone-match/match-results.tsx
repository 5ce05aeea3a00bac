import type { Candidate, MatchResult } from '@tonekiln/engine/tone-match/match-tone'
import { View } from 'react-native'
import { ChangeList } from '@/components/tone/change-list'
import { SkippedBanner } from '@/components/tone/skipped-banner'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { formatCount } from '@/lib/format-count'
import { formatValue } from '@/lib/format-value'
import { runAction } from '@/lib/run-action'
import { auditionCandidate, useToneMatchStore } from '@/stores/tone/tone-match'
import { MatchChart } from './match-chart'

const SAME_TAKE_NOTE =
  'Your riff is the same take as the recording, so they were compared note for note.'
const OTHER_TAKE_NOTE =
  'Your riff is not the take on the recording, so the order is an estimate: try each by ear.'

export function MatchResults({ result }: { result: MatchResult }) {
  const { candidates, ranking, skipped, targetDb, isSameTake } = result
  const selectedIndex = useToneMatchStore((state) => state.selectedIndex)
  const selected = candidates[selectedIndex]
  return (
    <>
      <Card
        title="Spectrum"
        action={<Text variant="reading">Within {selected.spectrumErrorDb.toFixed(1)} dB</Text>}
        className="gap-1 pb-2">
        <MatchChart targetDb={targetDb} candidate={selected} />
      </Card>
      <Card title={`Closest of ${formatCount(ranking.length, 'capture')}`}>
        <View className="-mx-2">
          {candidates.map((candidate, index) => (
            <CandidateRow
              key={candidate.file.modelFileId}
              candidate={candidate}
              index={index}
              isSelected={index === selectedIndex}
            />
          ))}
        </View>
        <Text variant="caption">
          Closeness compares how the amps compress and distort: 100% is identical, and 50% is no
          closer than an amp picked at random. {isSameTake ? SAME_TAKE_NOTE : OTHER_TAKE_NOTE}
        </Text>
      </Card>
      <SkippedBanner noun="capture" items={skipped} />
      <ChangeList />
    </>
  )
}

function CandidateRow({
  candidate,
  index,
  isSelected,
}: {
  candidate: Candidate
  index: number
  isSelected: boolean
}) {
  const { file, cabinetLabel = 'No cabinet', inputDb, closeness } = candidate
  return (
    <ListRow
      title={file.name}
      subtitle={
        inputDb === 0 ? cabinetLabel : `${cabinetLabel} · Input ${formatValue('decibels', inputDb)}`
      }
      leading={
        <Text variant="reading" className="min-w-11 text-[17px] leading-[22px]">
          {Math.floor(closeness * 100)}%
        </Text>
      }
      isSelected={isSelected}
      onPress={() => runAction(() => auditionCandidate(index))}
    />
  )
}
