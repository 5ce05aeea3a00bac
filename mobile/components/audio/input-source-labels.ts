import type { InputSourceName } from '@/stores/audio-settings'

export const INPUT_SOURCE_LABELS: Record<InputSourceName, string> = {
  device: 'My instrument',
  'guitar-riff': 'Guitar riff',
  'bass-riff': 'Bass riff',
  file: 'Audio file',
}
