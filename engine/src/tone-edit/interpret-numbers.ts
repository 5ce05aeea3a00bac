import type { NamedValues } from '@tonekiln/rig/catalog/named-values'
import { MAX_EQ_FREQUENCY, MAX_EQ_GAIN_DB, MIN_EQ_FREQUENCY } from '@tonekiln/rig/eq/bands'
import { UserError } from '@tonekiln/rig/user-error'
import { listSubjects } from './clause-subjects'
import { DECIBELS_PER_AMOUNT, type FilterIntent, type Intent } from './intents'
import type { Polarity } from './polarity'
import { isTrait, TRAITS, type TraitDefinition } from './qualities'
import { findValue, hasPhrase, hasRole, readSize, selectTokens, type Token } from './tokens'

const DEFAULT_LOW_CUT_HERTZ = 100
const DEFAULT_HIGH_CUT_HERTZ = 7000

/** The intents of a clause that gives a frequency, a time or a setting, or else undefined. */
export function interpretNumbers(tokens: Token[], polarity: Polarity): Intent[] | undefined {
  const intent = readSetting(tokens) ?? readFilter(tokens, polarity)
  if (!intent) return undefined
  if (intent.kind === 'filter') checkFilter(intent)
  // "Remove the low cut" must not add one.
  const opposesCut =
    hasRole(tokens, 'lowCut', 'highCut') && polarity !== 'more' && !hasRole(tokens, 'quantity')
  return polarity === 'keep' || opposesCut ? [] : [intent]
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
    Math.abs(decibels ?? Math.round(size * DECIBELS_PER_AMOUNT)) * readDirection(tokens, polarity)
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
  const isStep = hasPhrase(tokens, 'by', 'more', 'less', 'longer', 'shorter')
  if (!subject || !isTrait(subject.quality) || isStep) return undefined
  const trait = TRAITS[subject.quality]
  const values = readValues(tokens, trait)
  if (Object.keys(values).length === 0) return undefined
  const [type] = trait.types
  const quality = type === 'delay' || type === 'reverb' ? type : subject.quality
  return { kind: 'enable', quality, values: { ...subject.values, ...values }, amount: 0 }
}

function readValues(tokens: Token[], { types, knobs, measure, isEffect }: TraitDefinition) {
  const seconds = findValue(tokens, 'seconds')
  const hertz = findValue(tokens, 'hertz')
  const percent = findValue(tokens, 'percent')
  const [{ parameterId }] = knobs
  const values: NamedValues = {}
  if (seconds !== undefined && types[0] === 'delay')
    Object.assign(values, { sync: 'off', time: seconds * 1000 })
  if (seconds !== undefined && types[0] === 'reverb') values.decay = seconds
  if (!isEffect) return values
  if (hertz !== undefined && measure === 'movement' && types[0] !== 'rotary')
    Object.assign(values, { sync: 'off', rate: hertz })
  if (percent !== undefined && parameterId !== 'threshold') values[parameterId] = percent
  return values
}
