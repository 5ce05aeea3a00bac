import { useState } from 'react'
import { View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { SettingRow } from '@/components/ui/setting-row'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { getInstrumentChannel, setMuted } from '@/stores/audio'
import { confirmAction } from '@/stores/dialogs'
import { measureRoundTrip, useRoundTrip } from '@/stores/round-trip'
import { showToast } from '@/stores/toasts'

export function RoundTripRow() {
  const roundTrip = useRoundTrip()
  const [isMeasuring, setMeasuring] = useState(false)

  async function runMeasurement() {
    if (!(await confirmLoopback())) return
    setMeasuring(true)
    await measureRoundTrip().finally(() => setMeasuring(false))
    showToast('Done. Remove the cable before you turn the sound on.', { tone: 'success' })
  }

  if (!roundTrip) {
    return <SettingRow label="Round trip" description="Shown while an input device is running." />
  }
  return (
    <SettingRow
      label="Round trip"
      description="From your instrument to your ears, before any effect.">
      <View className="flex-row flex-wrap items-center gap-3">
        <Text variant="reading" className="text-[19px] leading-[26px]">
          {roundTrip.milliseconds.toFixed(1)} ms
        </Text>
        {roundTrip.isMeasured ? (
          <Badge label="Measured" tone="success" />
        ) : (
          <Badge label="Reported" />
        )}
        <Button
          variant="secondary"
          label="Measure"
          isLoading={isMeasuring}
          onPress={() => runAction(runMeasurement)}
        />
      </View>
    </SettingRow>
  )
}

/** Mutes first, because the cable would otherwise feed the rig into itself. */
async function confirmLoopback(): Promise<boolean> {
  await setMuted(true)
  return confirmAction({
    title: 'Measure the round trip',
    message: `The sound is now off. Connect output 1 to input ${getInstrumentChannel() + 1} with a cable. Tonekiln sends five quiet chirps and times their return.`,
    confirmLabel: 'Start measuring',
  })
}
