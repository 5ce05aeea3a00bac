import type { MidiMessage } from '@tonekiln/engine/midi/midi-input'
import { MessageOutcome, MidiStatus } from '@tonekiln/engine/protocol/midi'
import { TempoSource } from '@tonekiln/engine/protocol/practice'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { usePlayingTempo } from '@/stores/practice/engine-status'
import { subscribeToMidiMessages } from '@/stores/midi/monitor'

const ROW_COUNT = 5
const REFRESH_INTERVAL_MS = 80
const KIND_LABELS: Record<MidiStatus, string> = {
  [MidiStatus.NoteOff]: 'Note off',
  [MidiStatus.NoteOn]: 'Note',
  [MidiStatus.KeyPressure]: 'Pressure',
  [MidiStatus.ControlChange]: 'CC',
  [MidiStatus.ProgramChange]: 'Program',
  [MidiStatus.ChannelPressure]: 'Pressure',
  [MidiStatus.PitchBend]: 'Bend',
}
const OUTCOME_BADGES = {
  [MessageOutcome.Routed]: { label: 'Used', tone: 'success' },
  [MessageOutcome.Unmapped]: { label: 'Unmapped', tone: 'neutral' },
  [MessageOutcome.OtherChannel]: { label: 'Filtered', tone: 'warning' },
} as const

export function ActivityCard() {
  const messages = useRecentMessages()
  const { tempoBpm, source } = usePlayingTempo()
  const clockBadge = source === TempoSource.MidiClock && (
    <Badge label={`Clock ${Math.round(tempoBpm)} BPM`} tone="primary" />
  )
  return (
    <Card title="Activity" action={clockBadge} className="wide:flex-1">
      <View role="group" aria-label="Recent messages" className="gap-2">
        {messages.length === 0 && (
          <Text variant="muted">Press a switch or move a pedal to see what it sends.</Text>
        )}
        {messages.map((message, index) => (
          <View key={index} className="flex-row items-center gap-3">
            <Text variant="reading" className="min-w-11 text-muted-foreground">
              Ch {message.channel}
            </Text>
            <Text variant="reading" className="flex-1">
              {describeMessage(message)}
            </Text>
            <Badge {...OUTCOME_BADGES[message.outcome]} />
          </View>
        ))}
      </View>
    </Card>
  )
}

/** The newest first, with one row for each control, however fast it sends. */
function useRecentMessages(): MidiMessage[] {
  const [messages, setMessages] = useState<MidiMessage[]>([])
  const followMessages = useCallback(() => {
    let latest: MidiMessage[] = []
    const timer = setInterval(() => setMessages(latest), REFRESH_INTERVAL_MS)
    const unsubscribe = subscribeToMidiMessages((message) => {
      latest = [message, ...latest.filter((other) => !isSameControl(other, message))].slice(
        0,
        ROW_COUNT
      )
    })
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [])
  useFocusEffect(followMessages)
  return messages
}

function isSameControl(left: MidiMessage, right: MidiMessage): boolean {
  if (left.kind !== right.kind || left.channel !== right.channel) return false
  return left.kind !== MidiStatus.ControlChange || left.number === right.number
}

function describeMessage({ kind, number, value }: MidiMessage): string {
  if (kind === MidiStatus.ControlChange) return `CC ${number} = ${value}`
  return `${KIND_LABELS[kind]} ${kind === MidiStatus.PitchBend ? value : number}`
}
