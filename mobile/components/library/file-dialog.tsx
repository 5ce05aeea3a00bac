import { getTrimNotice } from '@tonekiln/rig/library/trim-notice'
import type { ModelFile } from '@tonekiln/rig/model/library'
import { format } from 'date-fns/format'
import { router } from 'expo-router'
import Cable from 'lucide-react-native/icons/cable'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { formatBytes } from '@/lib/format-bytes'
import { formatCount } from '@/lib/format-count'
import { formatValue } from '@/lib/format-value'
import { runAction } from '@/lib/run-action'
import { openPreset } from '@/stores/editor'
import { listPresetsUsingFile } from '@/stores/library-queries'
import { playFile } from './file-actions'
import { formatSampleRate } from './file-text'

export interface FileDialogRequest {
  kind: 'details' | 'in-use'
  file: ModelFile
}

type FileDialogProps = FileDialogRequest & { onClose: () => void }

const MAX_LISTED_PRESETS = 50
/** A longer name may be cut off in the dialog's title, so the body repeats it. */
const MAX_TITLE_LENGTH = 44

export function FileDialog(props: FileDialogProps) {
  return props.kind === 'details' ? <DetailsDialog {...props} /> : <InUseDialog {...props} />
}

function DetailsDialog(props: FileDialogProps) {
  const { file, onClose } = props
  const trimNotice = getTrimNotice(file)
  const closeAndPlay = () => {
    onClose()
    void runAction(() => playFile(file))
  }
  return (
    <Dialog
      isOpen
      title={file.name}
      description={file.name.length > MAX_TITLE_LENGTH ? file.name : undefined}
      footer={<Button icon={Cable} label="Play in the chain" onPress={closeAndPlay} />}
      onClose={onClose}>
      <View className="gap-2">
        {listFileFacts(file).map(([label, value]) => (
          <View key={label} className="flex-row items-baseline gap-4">
            <Text variant="label">{label}</Text>
            <Text className="flex-1 text-right">{value}</Text>
          </View>
        ))}
      </View>
      {trimNotice !== undefined && <Banner title={trimNotice} />}
      <UsingPresets {...props} />
    </Dialog>
  )
}

function InUseDialog(props: FileDialogProps) {
  return (
    <Dialog
      isOpen
      title="This file is in use"
      description={`To delete "${props.file.name}", first remove it from each preset below, and save.`}
      onClose={props.onClose}>
      <UsingPresets {...props} />
    </Dialog>
  )
}

function UsingPresets({ file, onClose }: FileDialogProps) {
  const presets = listPresetsUsingFile(file.contentHash)
  if (presets.length === 0) return null
  const editPreset = (presetId: string) => {
    onClose()
    openPreset(presetId)
    router.navigate('/')
  }
  return (
    <View className="gap-1 pt-2">
      <Text variant="label">Used in {formatCount(presets.length, 'preset')}</Text>
      <View className="-mx-3">
        {presets.slice(0, MAX_LISTED_PRESETS).map(({ id, name }) => (
          <ListRow key={id} title={name} hasChevron onPress={() => editPreset(id)} />
        ))}
      </View>
      {presets.length > MAX_LISTED_PRESETS && (
        <Text variant="muted">and {presets.length - MAX_LISTED_PRESETS} more</Text>
      )}
    </View>
  )
}

function listFileFacts(file: ModelFile) {
  const { durationSeconds } = file
  return Object.entries({
    Architecture: file.architecture,
    'Sample rate': formatSampleRate(file.sampleRate),
    Length: durationSeconds ? formatValue('milliseconds', durationSeconds * 1000) : undefined,
    Gear: file.gear,
    Maker: file.maker,
    Size: formatBytes(file.sizeBytes),
    [file.source === 'online' ? 'Downloaded' : 'Imported']: format(file.createdAt, 'PP'),
  }).filter(([, value]) => value !== undefined)
}
