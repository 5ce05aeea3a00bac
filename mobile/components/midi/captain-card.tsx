import type { CaptainOptions } from '@tonekiln/rig/midi/captain-files'
import Download from 'lucide-react-native/icons/download'
import Footprints from 'lucide-react-native/icons/footprints'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { LinkCard } from '@/components/ui/link-card'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { exportCaptainSetup } from '@/stores/midi/captain-setup'
import { useRecords } from '@/stores/records'
import { CaptainCheck } from './captain-check'
import { StandardLayoutButton } from './standard-layout-button'

const FIRMWARE_OPTIONS = [
  { value: 4, label: 'Firmware 4' },
  { value: 5, label: 'Firmware 5' },
] as const
const INSTALL_STEPS = [
  'Export the setup files, and unpack them on a computer.',
  'Connect the Captain by USB, and turn it on while you hold the top left switch.',
  'Open the MIDICAPTAIN drive, and keep a copy of its supersetup folder.',
  'Put the new page files in supersetup. If you use the wireless receiver, copy your old WIRELESS_ID into them.',
  'Eject the drive, and turn the Captain off and on. In Super Mode its screen shows TK1.',
]

export function CaptainCard() {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <LinkCard
        icon={Footprints}
        title="Set up a MIDI Captain"
        subtitle="Setup files that match your mappings, with install steps."
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CaptainDialog onClose={() => setIsOpen(false)} />}
    </>
  )
}

function CaptainDialog({ onClose }: { onClose: () => void }) {
  const [firmware, setFirmware] = useState<CaptainOptions['firmware']>()
  const hasMappings = useRecords('midiMapping').size > 0
  const exportFiles = () => firmware && runAction(() => exportCaptainSetup(firmware))
  return (
    <Dialog
      isOpen
      size="lg"
      title="Set up a MIDI Captain"
      description="For Paint Audio's ten-switch model. Its two firmware versions read different files, so choose the one that you have."
      onClose={onClose}
      footer={
        <Button
          icon={Download}
          label={firmware ? 'Export setup files' : 'Choose a firmware to export'}
          disabled={!firmware}
          onPress={exportFiles}
        />
      }>
      <SegmentedControl
        label="Firmware"
        options={FIRMWARE_OPTIONS}
        value={firmware}
        onChange={setFirmware}
      />
      {!hasMappings && (
        <>
          <Text variant="muted">
            No switch is mapped for every preset yet. The standard ones cover scenes, stomps, songs,
            tuner, tap and looper.
          </Text>
          <StandardLayoutButton />
        </>
      )}
      <Text variant="label" className="mt-2">
        Install
      </Text>
      {INSTALL_STEPS.map((step, index) => (
        <View key={step} className="flex-row gap-3">
          <Text variant="reading" className="leading-[22px] text-primary">
            {index + 1}
          </Text>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
      <Text variant="label" className="mt-2">
        Check
      </Text>
      <CaptainCheck />
    </Dialog>
  )
}
