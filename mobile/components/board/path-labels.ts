import type { PathInput } from '@tonekiln/rig/model/preset'

export function describePathInput(input: PathInput): string {
  switch (input.source) {
    case 'instrument':
      return 'Instrument'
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
