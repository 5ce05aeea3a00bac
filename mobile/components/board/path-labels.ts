import type { PathInput } from '@tonekiln/rig/model/preset'
import { INPUT_SOURCE_LABELS } from '@/components/audio/input-source-labels'
import type { InputSourceName } from '@/stores/audio-settings'

export function describePathInput(
  input: PathInput,
  inputSource: InputSourceName = 'device'
): string {
  switch (input.source) {
    case 'instrument':
      return inputSource === 'device' ? 'Instrument' : INPUT_SOURCE_LABELS[inputSource]
    case 'path-a':
      return 'From A'
    case 'off':
      return 'Off'
    case 'channel':
      return `Input ${input.channel + 1}`
    case 'stereo':
      return `Inputs ${formatPair(input.pair)}`
  }
}

export function describeOutputPair(pairIndex: number): string {
  return `Out ${formatPair(pairIndex)}`
}

function formatPair(pairIndex: number): string {
  return `${2 * pairIndex + 1}–${2 * pairIndex + 2}`
}
