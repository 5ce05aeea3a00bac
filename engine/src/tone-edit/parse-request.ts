import { clamp } from '@tonekiln/rig/numbers'
import { UserError } from '@tonekiln/rig/user-error'
import { splitClauses } from './clauses'
import type { AdjustIntent, Intent } from './intents'
import { interpretFollowUp } from './interpret-follow-up'
import { interpretNumbers } from './interpret-numbers'
import { interpretWords } from './interpret-words'
import { readPolarity } from './polarity'
import type { Quality } from './qualities'
import { tokenizeRequest, type Correction } from './tokenize'
import { COMPLAINT_ROLES, DIRECTION_ROLES, hasRole, isTopic, type Token } from './tokens'

export interface ParsedRequest {
  intents: Intent[]
  /** The words that led to no intent, as they were typed. */
  unknownWords: string[]
  corrections: Correction[]
  /** The request names nothing, and asks for more or less of the one before it. */
  isFollowUp: boolean
}

export const MAX_REQUEST_LENGTH = 300
const MAX_AMOUNT = 4

/** `previousIntents` are what a request without a topic, such as "a bit more", refers to. */
export function parseRequest(text: string, previousIntents: Intent[] = []): ParsedRequest {
  if (text.trim() === '') {
    throw new UserError('Describe the change you want, such as “warmer, a bit less gain”.')
  }
  if (text.length > MAX_REQUEST_LENGTH)
    throw new UserError(`Limit: ${MAX_REQUEST_LENGTH} characters`)
  const { tokens, corrections } = tokenizeRequest(text)
  const clauses = splitClauses(tokens)
  const clauseIntents = clauses.map((clause) => interpretClause(clause, clauses.length > 1))
  const unusedTokens = clauses
    .filter((clause, index) => clauseIntents[index].length === 0 && !hasRole(clause, 'unknown'))
    .flat()
    .filter((token) => isTopic(token) || token.role === 'quantity')
  const unknownTokens = tokens.filter(
    (token) => token.role === 'unknown' || unusedTokens.includes(token)
  )
  const isFollowUp = !tokens.some(isTopic)
  return {
    intents: mergeIntents(
      isFollowUp
        ? interpretFollowUp(tokens, previousIntents)
        : preferNamedQualities(clauses, clauseIntents)
    ),
    unknownWords: [...new Set(unknownTokens.map((token) => token.text))],
    corrections,
    isFollowUp,
  }
}

function interpretClause(tokens: Token[], hasOtherClauses: boolean): Intent[] {
  const polarity = readPolarity(tokens, hasOtherClauses)
  if (!polarity) return []
  return (
    interpretNumbers(tokens, polarity) ??
    (namesKnobPosition(tokens) ? [] : interpretWords(tokens, polarity))
  )
}

/** "Gain at 30%" and "bass to 7" name a value that no single control holds, and no direction. */
function namesKnobPosition(tokens: Token[]): boolean {
  const hasUnsignedNumber = tokens.some((token) => token.role === 'quantity' && !token.isSigned)
  return (
    hasUnsignedNumber && !hasRole(tokens, ...DIRECTION_ROLES, ...COMPLAINT_ROLES, 'description')
  )
}

/** In "a rock crunch, less distortion", the quality that is named overrides the one that is described. */
function preferNamedQualities(clauses: Token[][], clauseIntents: Intent[][]): Intent[] {
  const named = clauseIntents.filter((_, index) => hasRole(clauses[index], 'subject')).flat()
  const isContradicted = ({ quality, amount }: AdjustIntent) =>
    named.some(
      (other) =>
        other.kind === 'adjust' &&
        other.quality === quality &&
        !other.isImplied &&
        other.amount * amount < 0
    )
  return clauseIntents
    .flat()
    .filter(
      (intent) => named.includes(intent) || intent.kind !== 'adjust' || !isContradicted(intent)
    )
}

/** Leaves one adjustment per quality. What was asked for overrides a limit, which overrides a side effect. */
function mergeIntents(intents: Intent[]): Intent[] {
  const adjustments = intents.filter((intent) => intent.kind === 'adjust')
  const requestedQualities = new Set(
    adjustments.flatMap(({ quality, isImplied }) => (isImplied ? [] : quality))
  )
  const enabledQualities = new Set<Quality>(
    intents.flatMap((intent) => (intent.kind === 'enable' ? intent.quality : []))
  )
  const others = intents.filter((intent) => {
    // "A hall instead of the spring" changes the reverb, and does not turn it off.
    if (intent.kind === 'remove') return !enabledQualities.has(intent.quality)
    if (intent.kind === 'keep')
      return !requestedQualities.has(intent.quality) && !enabledQualities.has(intent.quality)
    return intent.kind !== 'adjust'
  })
  const keptQualities = new Set(
    others.flatMap((intent) => (intent.kind === 'keep' ? intent.quality : []))
  )
  const merged = [...new Set(adjustments.map(({ quality }) => quality))]
    .filter((quality) => !keptQualities.has(quality))
    .map((quality) =>
      combineAdjustments(
        adjustments.filter(
          (intent) =>
            intent.quality === quality && !(intent.isImplied && requestedQualities.has(quality))
        )
      )
    )
  return [...others, ...merged.filter(({ amount }) => amount !== 0)]
}

/** Synonyms do not add up, and opposites cancel. */
function combineAdjustments(adjustments: AdjustIntent[]): AdjustIntent {
  const amounts = adjustments.map(({ amount }) => amount)
  const amount = Math.max(0, ...amounts) + Math.min(0, ...amounts)
  return { ...adjustments[0], amount: clamp(amount, -MAX_AMOUNT, MAX_AMOUNT) }
}
