import type { Tone } from '@tonekiln/rig/api/tones'
import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import { getTrimNotice } from '@tonekiln/rig/library/trim-notice'
import Download from 'lucide-react-native/icons/download'
import { memo } from 'react'
import { BlockSwatch } from '@/components/board/block-icon'
import { playFile } from '@/components/library/file-actions'
import { formatSampleRate } from '@/components/library/file-text'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { formatBytes } from '@/lib/format-bytes'
import { joinFacts } from '@/lib/join-facts'
import { runAction } from '@/lib/run-action'
import { downloadTone, useToneDownloadsStore } from '@/stores/cloud/tone-library'
import { useLibraryFile } from '@/stores/library-queries'
import { showToast } from '@/stores/toasts'

export const ToneRow = memo(function ToneRow({ tone }: { tone: Tone }) {
  const facts = [
    tone.architecture,
    formatSampleRate(tone.sampleRate),
    formatBytes(tone.sizeBytes),
    tone.gear,
  ]
  return (
    <ListRow
      title={tone.name}
      subtitle={joinFacts(facts)}
      detail={<Text variant="caption">{joinFacts([`By ${tone.maker}`, tone.licence])}</Text>}
      leading={<BlockSwatch definition={getBlockDefinition(tone.kind === 'ir' ? 'cab' : 'amp')} />}
      trailing={<ToneAction tone={tone} />}
    />
  )
})

function ToneAction({ tone }: { tone: Tone }) {
  const progress = useToneDownloadsStore((downloads) => downloads[tone.id])
  const file = useLibraryFile(tone.contentHash)
  if (progress !== undefined) {
    return <ProgressBar label={`Downloading ${tone.name}`} value={progress} className="w-14" />
  }
  if (file) {
    return (
      <Button
        variant="secondary"
        label="Play"
        aria-label={`Play ${tone.name}`}
        onPress={() => runAction(() => playFile(file))}
      />
    )
  }
  return (
    <IconButton
      variant="secondary"
      icon={Download}
      label={`Download ${tone.name}`}
      onPress={() => runAction(() => addToLibrary(tone))}
    />
  )
}

async function addToLibrary(tone: Tone): Promise<void> {
  const { file } = await downloadTone(tone)
  showToast(`Added ${file.name} to your library`, { tone: 'success' })
  const trimNotice = getTrimNotice(file)
  if (trimNotice) showToast(trimNotice)
}
