import { router } from 'expo-router'
import Gauge from 'lucide-react-native/icons/gauge'
import { Banner } from '@/components/ui/banner'
import { BUFFER_FRAMES } from '@/stores/audio-settings'
import { showActionMenu, type MenuItem } from '@/stores/dialogs'
import { findLargerBufferSize, hasFullSizeCaptures, switchCapturesToLite } from '@/stores/overload'
import { saveSetting } from '@/stores/settings'

export function OverloadBanner({ onDismiss }: { onDismiss: () => void }) {
  return (
    <Banner
      tone="warning"
      icon={Gauge}
      title="This device can't keep up"
      description="You may hear crackles."
      action={{
        label: 'Fix',
        onPress: () => showActionMenu({ title: 'Stop the crackles', items: listRemedies() }),
      }}
      onDismiss={onDismiss}
    />
  )
}

function listRemedies(): MenuItem[] {
  const remedies: MenuItem[] = []
  const bufferFrames = findLargerBufferSize()
  if (bufferFrames) {
    remedies.push({
      label: `Raise the buffer to ${bufferFrames} samples`,
      description: 'The same tone, with a little more latency.',
      onSelect: () => saveSetting(BUFFER_FRAMES, bufferFrames),
    })
  }
  if (hasFullSizeCaptures()) {
    remedies.push({
      label: 'Use A2 Lite in this preset',
      description: 'Nearly the same tone, for a fraction of the work.',
      onSelect: switchCapturesToLite,
    })
  }
  remedies.push({
    label: 'Lighten the chain',
    description: 'Amp captures and long IRs cost the most.',
    onSelect: () => router.navigate('/'),
  })
  return remedies
}
