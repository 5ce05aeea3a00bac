import { formatNote, getNoteName, getOctave, type NoteReading } from '@tonekiln/rig/tuner/note'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import { subscribeToNote } from '@/stores/tuner'
import { useColors } from '@/theme/theme-scope'
import { getTuningColor, IN_TUNE_CENTS } from './use-tuner-motion'

/** Digits that change faster than this cannot be read. */
const CENTS_INTERVAL_MS = 150

export function NoteReadout({ fontSize }: { fontSize: number }) {
  const reading = useThrottledReading()
  const colors = useColors()
  const tuningColor = getTuningColor(reading?.cents)
  const noteColor = colors[tuningColor === 'primary' ? 'foreground' : tuningColor]
  const noteLabel = reading ? formatNote(reading.noteNumber) : 'No note'

  return (
    <View className="items-center">
      <View
        accessible
        role="status"
        aria-label={`${noteLabel}: ${describeTuning(reading)}`}
        className="items-center">
        <Text
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.15, color: noteColor }}
          className="font-display">
          {reading ? getNoteName(reading.noteNumber) : '–'}
          <Text
            allowFontScaling={false}
            style={{ fontSize: fontSize * 0.36 }}
            className="font-display text-muted-foreground">
            {reading && getOctave(reading.noteNumber)}
          </Text>
        </Text>
        <Text
          variant="label"
          style={reading && { color: colors[tuningColor] }}
          className="text-[20px] leading-[28px] tracking-[2px]">
          {describeTuning(reading)}
        </Text>
      </View>
      <Text variant="reading" className="min-h-7 text-[17px] leading-[28px] text-muted-foreground">
        {reading && formatCents(reading.cents)}
      </Text>
    </View>
  )
}

/** A new note shows at once. */
function useThrottledReading(): NoteReading | undefined {
  const [reading, setReading] = useState<NoteReading>()
  useEffect(() => {
    let shownNoteNumber: number | undefined
    let shownTime = 0
    return subscribeToNote((nextReading) => {
      const isDue = performance.now() - shownTime >= CENTS_INTERVAL_MS
      if (!isDue && nextReading?.noteNumber === shownNoteNumber) return
      shownNoteNumber = nextReading?.noteNumber
      shownTime = performance.now()
      setReading(nextReading)
    })
  }, [])
  return reading
}

function describeTuning(reading: NoteReading | undefined): string {
  if (!reading) return 'Play one string'
  if (Math.abs(reading.cents) <= IN_TUNE_CENTS) return 'In tune'
  return reading.cents < 0 ? 'Flat' : 'Sharp'
}

function formatCents(cents: number): string {
  const tenths = Math.round(cents * 10)
  return `${tenths < 0 ? '−' : '+'}${(Math.abs(tenths) / 10).toFixed(1)} cents`
}
