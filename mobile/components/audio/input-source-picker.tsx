import type { LucideIcon } from 'lucide-react-native'
import AudioWaveform from 'lucide-react-native/icons/audio-waveform'
import Cable from 'lucide-react-native/icons/cable'
import FileMusic from 'lucide-react-native/icons/file-music'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import Guitar from 'lucide-react-native/icons/guitar'
import { useState } from 'react'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { runAction } from '@/lib/run-action'
import { getServices } from '@/services/services'
import { INPUT_FILE, INPUT_SOURCE, type InputSourceName } from '@/stores/audio-settings'
import { selectInputFile } from '@/stores/input-file'
import { useSetting } from '@/stores/settings'
import { useSettingControl } from '@/lib/use-setting-control'
import { INPUT_SOURCE_LABELS } from './input-source-labels'

const SOURCES: { source: InputSourceName; icon: LucideIcon; subtitle: string }[] = [
  { source: 'device', icon: Cable, subtitle: 'Guitar, bass or voice' },
  { source: 'guitar-riff', icon: Guitar, subtitle: 'Built in, on a loop' },
  { source: 'bass-riff', icon: AudioWaveform, subtitle: 'Built in, on a loop' },
]

const ROW_CLASSES = 'w-full wide:w-1/2'

export function InputSourcePicker() {
  const { value, onChange } = useSettingControl(INPUT_SOURCE)
  return (
    <View role="group" aria-label="Input source" className="flex-row flex-wrap">
      {SOURCES.map(({ source, ...rowProps }) => (
        <ListRow
          key={source}
          title={INPUT_SOURCE_LABELS[source]}
          className={ROW_CLASSES}
          isSelected={source === value}
          onPress={() => onChange(source)}
          {...rowProps}
        />
      ))}
      <FileSourceRow isSelected={value === 'file'} onSelect={() => onChange('file')} />
    </View>
  )
}

function FileSourceRow({ isSelected, onSelect }: { isSelected: boolean; onSelect: () => void }) {
  const file = useSetting(INPUT_FILE)
  const [isReading, setReading] = useState(false)

  async function pickInputFile() {
    const [pickedFile] = await getServices().fileExchange.pickFiles({ multiple: false })
    if (!pickedFile) return
    setReading(true)
    await selectInputFile(pickedFile).finally(() => setReading(false))
  }
  const handlePick = () => runAction(pickInputFile)

  return (
    <ListRow
      className={ROW_CLASSES}
      icon={FileMusic}
      title={INPUT_SOURCE_LABELS.file}
      subtitle={isReading ? 'Reading…' : (file?.name ?? 'A dry recording of yours')}
      isSelected={isSelected}
      onPress={file ? onSelect : handlePick}
      trailing={
        file && <IconButton icon={FolderOpen} label="Choose another file" onPress={handlePick} />
      }
    />
  )
}
