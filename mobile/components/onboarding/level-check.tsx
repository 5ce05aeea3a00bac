import { convertGainToDecibels } from '@tonekiln/rig/numbers'
import { useEffect, useState } from 'react'
import { LevelMeter } from '@/components/meters/level-meter'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { rateInputLevel, type LevelRating } from '@/lib/input-level'
import { getInstrumentChannel } from '@/stores/audio'
import { subscribeToMeters } from '@/stores/telemetry'

const ADVICE = {
  silent: { tone: 'info', title: 'Listening…', description: 'No signal? Check the cable.' },
  quiet: {
    tone: 'warning',
    title: 'A little quiet',
    description: "Turn your interface's gain up.",
  },
  good: { tone: 'success', title: 'Good level', description: 'Strong, with room to spare.' },
  hot: { tone: 'destructive', title: 'Too hot', description: "Turn your interface's gain down." },
} as const

/** About three seconds of meter readings, so that the advice holds between strums. */
const WINDOW_READINGS = 90

export function LevelCheck() {
  const rating = useLevelRating()
  return (
    <Card title="Going in">
      <LevelMeter label="Input" shortLabel="In" source="input" />
      <Banner {...ADVICE[rating]} />
    </Card>
  )
}

function useLevelRating(): LevelRating {
  const [rating, setRating] = useState<LevelRating>('silent')
  useEffect(() => {
    let recentPeaks: number[] = []
    return subscribeToMeters(({ inputPeaks }) => {
      recentPeaks = [...recentPeaks, inputPeaks[getInstrumentChannel()] ?? 0].slice(
        -WINDOW_READINGS
      )
      setRating(rateInputLevel(convertGainToDecibels(Math.max(...recentPeaks))))
    })
  }, [])
  return rating
}
