import { hasGain, MAX_EQ_FREQUENCY, MAX_EQ_GAIN_DB, MIN_EQ_FREQUENCY } from '@tonekiln/rig/eq/bands'
import { UserError } from '@tonekiln/rig/user-error'
import { DECIBELS_PER_AMOUNT, type FilterIntent, type Intent } from './intents'
import type { Polarity } from './polarity'
import { isZone, ZONES } from './qualities'
import {
  COMPLAINT_ROLES,
  DIRECTION_ROLES,
  findValue,
  hasRole,
  readSize,
  selectTokens,
  type Token,
} from './tokens'
import { listMoves } from './vocabulary/terms'

const DEFAULT_LOW_CUT_HERTZ = 100
const DEFAULT_HIGH_CUT_HERTZ = 7000

/** The intents of a clause that gives a frequency or names a cut, or else undefined. */
export function interpretFilter(tokens: Token[], polarity: Polarity): Intent[] | undefined {
  const intent = readFilter(tokens, polarity)
  if (!intent) return undefined
  checkFilter(intent)
  // "Remove the low cut" must not add one.
  const opposesCut =
    hasRole(tokens, 'lowCut', 'highCut') && polarity !== 'more' && !hasRole(tokens, 'quantity')
  // "Squash 400 Hz" gives no direction.
  const isUndirected = hasGain(intent.shape) && intent.gain === 0
  return polarity === 'keep' || opposesCut || isUndirected ? [] : [intent]
}

function readFilter(tokens: Token[], polarity: Polarity): FilterIntent | undefined {
  const frequency = findValue(tokens, 'hertz')
  const cut = { kind: 'filter', gain: 0 } as const
  if (hasRole(tokens, 'lowCut'))
    return { ...cut, shape: 'lowCut', frequency: frequency ?? DEFAULT_LOW_CUT_HERTZ }
  if (hasRole(tokens, 'highCut'))
    return { ...cut, shape: 'highCut', frequency: frequency ?? DEFAULT_HIGH_CUT_HERTZ }
  if (frequency === undefined) return undefined
  const decibels = findValue(tokens, 'decibels')
  const size = readSize(tokens) ?? 1
  const gain =
    Math.abs(decibels ?? Math.round(size * DECIBELS_PER_AMOUNT)) *
    readDirection(tokens, polarity, frequency)
  const isCut = gain < 0 && decibels === undefined
  const filter = { kind: 'filter', frequency, gain } as const
  if (hasRole(tokens, 'below')) return { ...filter, shape: isCut ? 'lowCut' : 'lowShelf' }
  if (hasRole(tokens, 'above')) return { ...filter, shape: isCut ? 'highCut' : 'highShelf' }
  return { ...filter, shape: 'bell' }
}

/** "Scoop 600 Hz" asks for more of a description that lowers the zone nearest to `frequency`. */
function readDirection(tokens: Token[], polarity: Polarity, frequency: number): number {
  const [description] = selectTokens(tokens, 'description')
  const [nearest] = listMoves(description?.moves ?? {})
    .flatMap(([quality, weight]) =>
      isZone(quality)
        ? { weight, octaves: Math.abs(Math.log2(ZONES[quality].frequency / frequency)) }
        : []
    )
    .sort((first, second) => first.octaves - second.octaves)
  const isDirected = !description || hasRole(tokens, ...DIRECTION_ROLES, ...COMPLAINT_ROLES)
  const weight = nearest?.weight ?? description?.aspect?.[1] ?? (isDirected ? 1 : 0)
  return Math.sign(weight) * (polarity === 'more' ? 1 : -1)
}

function checkFilter({ frequency, gain }: FilterIntent): void {
  if (frequency < MIN_EQ_FREQUENCY || frequency > MAX_EQ_FREQUENCY) {
    throw new UserError(
      `Choose a frequency from ${MIN_EQ_FREQUENCY} Hz to ${MAX_EQ_FREQUENCY / 1000} kHz.`
    )
  }
  if (Math.abs(gain) > MAX_EQ_GAIN_DB)
    throw new UserError(`Limit: ${MAX_EQ_GAIN_DB} dB of boost or cut`)
}
