import { MAX_EQ_FREQUENCY, MAX_EQ_GAIN_DB, MIN_EQ_FREQUENCY } from '@tonekiln/rig/eq/bands'
import { UserError } from '@tonekiln/rig/user-error'
import { hasRole, selectTokens, type Polarity } from './clauses'
import { DECIBELS_PER_AMOUNT, type FilterIntent, type Intent } from './intents'
import { listSubjects } from './interpret-words'
import { isTrait, TRAITS } from './qualities'
import type { Token } from './tokenize'
import type { Quantity } from './vocabulary/terms'

const DEFAULT_LOW_CUT_HERTZ = 100
const DEFAULT_HIGH_CUT_HERTZ = 7000

/** The intents of a clause that gives a frequency, a time or a setting, or else undefined. */
export function interpretNumbers(tokens: Token[], polarity: Polarity): Intent[] | undefined {
  const filter = readFilter(tokens, polarity)
  if (filter) checkFilter(filter)
  const intent = filter ?? readSetting(tokens)
  if (intent) return polarity === 'keep' ? [] : [intent]
  return undefined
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
  const size = selectTokens(tokens, 'size').at(-1)?.amount ?? 1
  const gain = Math.abs(decibels ?? size * DECIBELS_PER_AMOUNT) * readDirection(tokens, polarity)
  const isCut = gain < 0 && decibels === undefined
  const filter = { kind: 'filter', frequency, gain } as const
  if (hasRole(tokens, 'below')) return { ...filter, shape: isCut ? 'lowCut' : 'lowShelf' }
  if (hasRole(tokens, 'above')) return { ...filter, shape: isCut ? 'highCut' : 'highShelf' }
  return { ...filter, shape: 'bell' }
}

/** "Scoop 600 Hz" asks for more of a description that lowers a zone. */
function readDirection(tokens: Token[], polarity: Polarity): number {
  const [description] = selectTokens(tokens, 'description')
  const [mainWeight = 1] = Object.values(description?.moves ?? {})
  return Math.sign(mainWeight) * (polarity === 'more' ? 1 : -1)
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

/** "A 300 ms delay" and "reverb at 30%" give a value. "20% more reverb" gives a step. */
function readSetting(tokens: Token[]): Intent | undefined {
  const [subject] = listSubjects(tokens)
  const isStep = tokens.some(({ text }) =>
    ['by', 'more', 'less', 'longer', 'shorter'].includes(text)
  )
  if (!subject || !isTrait(subject.quality) || isStep) return undefined
  const { types, knobs, isEffect } = TRAITS[subject.quality]
  const seconds = findValue(tokens, 'seconds')
  const percent = findValue(tokens, 'percent')
  const setting = { kind: 'enable', amount: 0 } as const
  if (seconds !== undefined && types[0] === 'delay') {
    return {
      ...setting,
      quality: 'delay',
      values: { ...subject.values, sync: 'off', time: seconds * 1000 },
    }
  }
  if (seconds !== undefined && types[0] === 'reverb') {
    return { ...setting, quality: 'reverb', values: { ...subject.values, decay: seconds } }
  }
  if (percent === undefined || !isEffect || subject.quality === 'gate') return undefined
  return {
    ...setting,
    quality: subject.quality,
    values: { ...subject.values, [knobs[0].parameterId]: percent },
  }
}

function findValue(tokens: Token[], unit: Quantity['unit']): number | undefined {
  return selectTokens(tokens, 'quantity').find((quantity) => quantity.unit === unit)?.value
}
