import { MidiStatus } from '@tonekiln/engine/protocol/midi'
import { findAction } from '@tonekiln/rig/midi/actions'
import { VOLUME_PEDAL_CC, WAH_PEDAL_CC } from '@tonekiln/rig/midi/mapping-edits'
import { createStandardMappings } from '@tonekiln/rig/midi/standard-layout'
import { usePathname } from 'expo-router'
import Unplug from 'lucide-react-native/icons/unplug'
import { useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Slider } from '@/components/ui/slider'
import { ThemeScope } from '@/theme/theme-scope'
import type { VirtualPedal } from './virtual-pedal'

const SPARE_CONTROLLERS = [80, 81, VOLUME_PEDAL_CC]
const SWITCHES = [
  ...SPARE_CONTROLLERS.map((cc) => createSwitch(`CC ${cc}`, cc)),
  ...[0, 1, 2, 3].map((program) => ({
    label: `PC ${program}`,
    bytes: [MidiStatus.ProgramChange, program],
  })),
  ...createStandardMappings([], []).map(({ cc, target }) =>
    createSwitch(`CC ${cc} (${findAction(target)?.label})`, cc)
  ),
]

/** Offers the pedal under the MIDI screen. Once plugged in, it stays under every screen. */
export function VirtualPedalDock({
  pedal,
  children,
}: {
  pedal: VirtualPedal
  children?: ReactNode
}) {
  const [isPluggedIn, setIsPluggedIn] = useState(false)
  const isOffered = usePathname() === '/midi'

  function setConnected(isConnected: boolean) {
    pedal.setConnected(isConnected)
    setIsPluggedIn(isConnected)
  }

  return (
    <View className="flex-1">
      {children}
      {(isOffered || isPluggedIn) && (
        <ThemeScope scheme="dark" className="flex-none gap-1 bg-background p-2">
          {isPluggedIn ? (
            <PedalControls pedal={pedal} onUnplug={() => setConnected(false)} />
          ) : (
            <Button
              label="Plug in the virtual pedal"
              variant="secondary"
              onPress={() => setConnected(true)}
            />
          )}
        </ThemeScope>
      )}
    </View>
  )
}

function PedalControls({ pedal, onUnplug }: { pedal: VirtualPedal; onUnplug: () => void }) {
  return (
    <>
      <View className="flex-row items-center gap-4 pl-2">
        <ExpressionPedal pedal={pedal} cc={WAH_PEDAL_CC} />
        <ExpressionPedal pedal={pedal} cc={VOLUME_PEDAL_CC} />
        <IconButton icon={Unplug} label="Unplug the virtual pedal" onPress={onUnplug} />
      </View>
      <ScrollView horizontal contentContainerClassName="gap-1.5">
        {SWITCHES.map(({ label, bytes }) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            onPress={() => pedal.sendBytes(bytes)}
          />
        ))}
      </ScrollView>
    </>
  )
}

function ExpressionPedal({ pedal, cc }: { pedal: VirtualPedal; cc: number }) {
  const [value, setValue] = useState(127)

  function sendValue(nextValue: number) {
    setValue(nextValue)
    pedal.sendBytes([MidiStatus.ControlChange, cc, nextValue])
  }

  return (
    <Slider
      label={`Pedal CC ${cc}`}
      min={0}
      max={127}
      step={1}
      value={value}
      onChange={sendValue}
      className="flex-1"
    />
  )
}

function createSwitch(label: string, cc: number) {
  return { label, bytes: [MidiStatus.ControlChange, cc, 127] }
}
