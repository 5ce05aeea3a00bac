import { combineSubBands } from '@tonekiln/engine/analysis/bands'
import type { MatchResult, RankedCapture } from '@tonekiln/engine/tone-match/match-tone'
import { useState } from 'react'
import { View } from 'react-native'
import { ChangeList } from '@/components/tone/change-list'
import { SkippedBanner } from '@/components/tone/skipped-banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { formatCount } from '@/lib/format-count'
import { formatValue } from '@/lib/format-value'
import { runAction } from '@/lib/run-action'
import { auditionCandidate, playComparison, useToneMatchStore } from '@/stores/tone/tone-match'
import { MatchChart } from './match-chart'
import { PreviewButton } from './preview-button'

const SHORT_LIST_LENGTH = 5
const LONG_LIST_LENGTH = 10
const SAME_TAKE_NOTE =
  'Your riff is the same take as the recording, so they were compared note for note.'
const OTHER_TAKE_NOTE =
  'Your riff is not the take on the recording, so the order is an estimate: try each by ear.'

export function MatchResults({ result }: { result: MatchResult }) {
  return (
    <>
      <SpectrumCard result={result} />
      <RankingCard result={result} />
      <SkippedBanner noun="file" items={result.skipped} />
      <ChangeList />
    </>
  )
}

function SpectrumCard({ result }: { result: MatchResult }) {
  const candidate = useToneMatchStore(({ candidates, selectedIndex }) => candidates[selectedIndex])
  return (
    <Card
      title="Spectrum"
      action={
        candidate && <Text variant="reading">Within {candidate.spectrumErrorDb.toFixed(1)} dB</Text>
      }
      className="gap-2">
      <MatchChart targetDb={combineSubBands(result.target.fineSpectrumDb)} candidate={candidate} />
      <View className="flex-row flex-wrap gap-2">
        <PreviewButton
          name="recording"
          label="Recording"
          disabled={!candidate}
          onPlay={() => playComparison('recording')}
        />
        <PreviewButton
          name="match"
          label="Result"
          disabled={!candidate}
          onPlay={() => playComparison('match')}
        />
      </View>
      {!result.target.isSameTake && (
        <Text variant="caption">
          The result is the riff you chose. Another guitar or part will be a few dB further off.
        </Text>
      )}
    </Card>
  )
}

function RankingCard({ result: { ranking, target } }: { result: MatchResult }) {
  const [listLength, setListLength] = useState(SHORT_LIST_LENGTH)
  return (
    <Card title={`Closest of ${formatCount(ranking.length, 'capture')}`}>
      <View className="-mx-2">
        {ranking.slice(0, listLength).map((capture, index) => (
          <CaptureRow key={capture.file.modelFileId} capture={capture} index={index} />
        ))}
      </View>
      {listLength < Math.min(ranking.length, LONG_LIST_LENGTH) && (
        <Button variant="ghost" label="Show more" onPress={() => setListLength(LONG_LIST_LENGTH)} />
      )}
      <Text variant="caption">
        Closeness compares how the amps compress and distort: 100% is identical, and 50% is no
        closer than an amp picked at random. {target.isSameTake ? SAME_TAKE_NOTE : OTHER_TAKE_NOTE}
      </Text>
    </Card>
  )
}

function CaptureRow({ capture, index }: { capture: RankedCapture; index: number }) {
  const candidate = useToneMatchStore(({ candidates }) => candidates[index])
  const isSelected = useToneMatchStore(({ selectedIndex }) => selectedIndex === index)
  const inputLabel = `Input ${formatValue('decibels', capture.inputDb)}`
  return (
    <ListRow
      title={capture.file.name}
      subtitle={
        candidate ? `${inputLabel} · ${candidate.cabinetLabel ?? 'No cabinet'}` : inputLabel
      }
      leading={
        <Text variant="reading" className="min-w-11 text-[17px] leading-[22px]">
          {Math.floor(capture.closeness * 100)}%
        </Text>
      }
      isSelected={isSelected && candidate !== undefined}
      onPress={() => runAction(() => auditionCandidate(index))}
    />
  )
}
