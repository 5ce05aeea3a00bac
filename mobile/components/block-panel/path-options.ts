import { MAX_DEVICE_CHANNELS } from '@tonekiln/rig/limits'
import type { Path, PathInput } from '@tonekiln/rig/model/preset'
import { describeOutputPair, describePathInput } from '@/components/board/path-labels'
import type { ChoiceOption } from '@/components/ui/choice'

const UNAVAILABLE_DESCRIPTION = 'Not on this interface.'
const SOURCE_DESCRIPTIONS: Partial<Record<PathInput['source'], string>> = {
  instrument: 'The input chosen in Settings.',
  'path-a': 'Continues path A as one long chain.',
  stereo: 'In stereo.',
}

/** The path's own input is always listed, as the same object, so that a Select can match it. */
export function listInputOptions(
  path: Path,
  deviceChannelCount: number
): ChoiceOption<PathInput>[] {
  const channelCount = Math.min(deviceChannelCount, MAX_DEVICE_CHANNELS)
  const inputs: PathInput[] = [
    { source: 'instrument' },
    ...(path.label === 'B' ? [{ source: 'path-a' as const }] : []),
    ...listIndices(channelCount).map((channel) => ({ source: 'channel' as const, channel })),
    ...listIndices(Math.floor(channelCount / 2)).map((pair) => ({
      source: 'stereo' as const,
      pair,
    })),
    { source: 'off' },
  ]
  const options = inputs.map((input) => ({
    value: input,
    label: describePathInput(input),
    description: SOURCE_DESCRIPTIONS[input.source],
  }))
  return includeCurrentValue(options, path.input, describePathInput(path.input))
}

export function listOutputOptions(path: Path, deviceChannelCount: number): ChoiceOption<number>[] {
  const pairCount = Math.ceil(Math.min(deviceChannelCount, MAX_DEVICE_CHANNELS) / 2)
  const options = listIndices(pairCount).map((value) => ({
    value,
    label: describeOutputPair(value),
  }))
  return includeCurrentValue(options, path.outputPair, describeOutputPair(path.outputPair))
}

function includeCurrentValue<Value>(options: ChoiceOption<Value>[], value: Value, label: string) {
  if (!options.some((option) => option.label === label)) {
    return [...options, { value, label, description: UNAVAILABLE_DESCRIPTION }]
  }
  return options.map((option) => (option.label === label ? { ...option, value } : option))
}

function listIndices(length: number): number[] {
  return Array.from({ length }, (_, index) => index)
}
