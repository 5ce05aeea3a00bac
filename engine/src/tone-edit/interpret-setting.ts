import { findParameter, type BlockType } from '@tonekiln/rig/catalog/catalog'
import type { NamedValues } from '@tonekiln/rig/catalog/named-values'
import { listSubjects } from './clause-subjects'
import type { Intent } from './intents'
import { resolveKnobValue } from './knob-positions'
import {
  DIALS,
  isEffect,
  isModulation,
  isTrait,
  isZone,
  TRAITS,
  type Quality,
  type Trait,
} from './qualities'
import {
  COMPLAINT_ROLES,
  DIRECTION_ROLES,
  hasPhrase,
  hasRole,
  selectTokens,
  type QuantityToken,
  type Token,
} from './tokens'
import { PARAMETER_IDS, PEDAL_PHRASES } from './vocabulary/subjects'

const TIME_PARAMETER_IDS: Partial<Record<BlockType, string>> = { delay: 'time', reverb: 'decay' }
/** These are hidden while the block follows the tempo. */
const UNSYNCED_PARAMETER_IDS = ['time', 'rate']
const POSITION_PREPOSITIONS = ['at', 'to', 'on']
const MAX_PERCENT = 100

/**
 * The intents of a clause that gives knob values: "gain at 7", "a 300 ms delay". Empty if no knob
 * takes them, and undefined if the clause gives none.
 */
export function interpretSetting(tokens: Token[]): Intent[] | undefined {
  const quality = findSettingQuality(tokens)
  if (!quality) return undefined
  const positions = selectTokens(tokens, 'quantity').filter((quantity) =>
    isKnobPosition(quantity, tokens, quality)
  )
  if (positions.length === 0) return undefined
  if (hasRole(tokens, ...COMPLAINT_ROLES, 'negation')) return []
  if (isTrait(quality) && !['gain', 'width', 'speed'].includes(quality))
    return interpretEffectSetting(quality, positions, tokens)
  const dialed = hasPhrase(tokens, ...PEDAL_PHRASES) ? 'drive' : quality
  const [{ value: typedValue, unit, isSigned }] = positions
  // "Gain on 11" is the top of the dial, and not 11%.
  const value = typedValue === 11 && unit === 'none' && !isSigned ? 10 : typedValue
  return DIALS[dialed]
    ? [{ kind: 'set', quality: dialed, position: { value, unit, isSigned } }]
    : []
}

/** In "chorus rate at 2 Hz", the chorus has the knob. */
function findSettingQuality(tokens: Token[]): Quality | undefined {
  if (hasPhrase(tokens, 'pre delay')) return 'reverb'
  const subject = listSubjects(tokens).at(0)
  if (subject?.quality !== 'speed' && subject?.quality !== 'width') return subject?.quality
  const effect = selectTokens(tokens, 'subject').find(({ quality }) => isEffect(quality))
  return (effect ?? subject).quality
}

/** "Down to 3" and "gain 7" give a position. "Down 3", "20% more" and "3 dB of bass" give a step. */
function isKnobPosition(quantity: QuantityToken, tokens: Token[], quality: Quality): boolean {
  const index = tokens.indexOf(quantity)
  const [previous, next] = [tokens.slice(0, index).slice(-1), tokens.slice(index + 1, index + 2)]
  // "From 5 to 7" ends at 7, and the 2 in "2 guitars" counts them.
  const countsThings =
    quantity.unit === 'none' && (hasRole(next, 'context', 'bystander') || hasPhrase(next, 'guitar'))
  if (hasPhrase(previous, 'from') || countsThings) return false
  if (quantity.unit === 'hertz') return isModulation(quality)
  if (quantity.unit === 'decibels') return isDecibelPosition(previous, tokens, quality)
  if (hasPhrase(previous, 'at', 'to') || hasRole(previous, 'parameter')) return true
  if (hasPhrase(tokens, 'by', 'more', 'less', 'longer', 'shorter')) return false
  return quantity.unit === 'seconds' || !(quantity.isSigned || asksForStep(tokens, quality))
}

/** "Bass at 3 dB" gives a position, and "cut the bass at 3 dB" does not. */
function isDecibelPosition(previous: Token[], tokens: Token[], quality: Quality): boolean {
  if (hasPhrase(tokens, 'threshold')) return !hasPhrase(tokens, 'by')
  const hasDecibelKnob = quality === 'gate' || (isZone(quality) && quality in DIALS)
  const prepositions = hasRole(tokens, 'raise', 'lower') ? ['to'] : POSITION_PREPOSITIONS
  return hasDecibelKnob && hasPhrase(previous, ...prepositions)
}

function asksForStep(tokens: Token[], quality: Quality): boolean {
  // "Add 30% reverb" gives the mix of the reverb.
  if (isEffect(quality)) return hasRole(tokens, ...DIRECTION_ROLES) && !hasPhrase(tokens, 'add')
  return hasRole(tokens, ...DIRECTION_ROLES, 'description') || hasPhrase(tokens, 'of')
}

function interpretEffectSetting(
  named: Trait,
  positions: QuantityToken[],
  tokens: Token[]
): Intent[] {
  const [type] = TRAITS[named].types
  const quality = type === 'delay' || type === 'reverb' ? type : named
  const values: NamedValues = {}
  for (const position of positions) {
    const parameter = findParameter(type, findParameterId(position, named, tokens))
    const value = parameter?.kind === 'range' ? resolveKnobValue(parameter, position) : undefined
    if (!parameter || value === undefined || isCount(position, tokens)) return []
    if (UNSYNCED_PARAMETER_IDS.includes(parameter.id)) values.sync = 'off'
    values[parameter.id] = value
  }
  if (!isEffect(quality)) return []
  if (values.mix === 0) return [{ kind: 'remove', quality }]
  const impliedValues = listSubjects(tokens).at(0)?.values
  return [{ kind: 'enable', quality, values: { ...impliedValues, ...values }, amount: 0 }]
}

/** "3 repeats" counts something, and sets no knob to 3. */
function isCount(quantity: QuantityToken, tokens: Token[]): boolean {
  return (
    quantity.unit === 'none' &&
    !hasRole(tokens.slice(0, tokens.indexOf(quantity)), 'subject', 'parameter')
  )
}

function findParameterId(position: QuantityToken, quality: Trait, tokens: Token[]): string {
  const { types, knobs } = TRAITS[quality]
  const [type] = types
  const isTime =
    position.unit === 'seconds' || (position.unit === 'none' && position.value > MAX_PERCENT)
  return (
    findNamedParameterId(position, tokens) ??
    (isTime ? TIME_PARAMETER_IDS[type] : undefined) ??
    (position.unit === 'hertz' ? 'rate' : knobs[0].parameterId)
  )
}

/** The name stands before its number, as in "mix at 30%", or right after it, as in "30% mix". */
function findNamedParameterId(quantity: QuantityToken, tokens: Token[]): string | undefined {
  const index = tokens.indexOf(quantity)
  const preceding = tokens
    .slice(0, index)
    .filter((token) => token.role === 'quantity' || PARAMETER_IDS.has(token.phrase))
    .at(-1)
  const hasOwnNumber = hasRole(tokens.slice(index + 2, index + 4), 'quantity')
  const following = hasOwnNumber ? undefined : tokens[index + 1]
  return PARAMETER_IDS.get(following?.phrase ?? '') ?? PARAMETER_IDS.get(preceding?.phrase ?? '')
}
