import { Select } from '@/components/ui/select'
import { useSettingControl } from '@/lib/use-setting-control'
import { INPUT_FILE, INPUT_SOURCE, type InputSourceName } from '@/stores/audio-settings'
import { useSetting } from '@/stores/settings'
import { INPUT_SOURCE_LABELS } from './input-source-labels'

const OPTIONS = Object.entries(INPUT_SOURCE_LABELS).map(([value, label]) => ({
  value: value as InputSourceName,
  label,
}))

/** Offers the audio file only once one has been chosen in Settings. */
export function InputSourceSelect(props: { label: string; className?: string }) {
  const hasFile = useSetting(INPUT_FILE) !== null
  return (
    <Select
      options={OPTIONS.filter(({ value }) => hasFile || value !== 'file')}
      {...props}
      {...useSettingControl(INPUT_SOURCE)}
    />
  )
}
