import { UserError } from '@tonekiln/rig/user-error'
import { splitClauses } from './clauses'
import type { AdjustIntent, Intent } from './intents'
import { interpretFollowUp } from './interpret-follow-up'
import { interpretNumbers } from './interpret-numbers'
import { interpretWords } from './interpret-words'
import { mergeIntents } from './merge-intents'
import { readPolarity } from './polarity'
import { tokenizeRequest, type Correction } from './tokenize'
import { COMPLAINT_ROLES, DIRECTION_ROLES, hasPhrase, hasRole, isTopic, type Token } from './tokens'

export interface ParsedRequest {
  intents: Intent[]
  /** The words that led to no intent, as they were typed. */
  unknownWords: string[]
  corrections: Correction[]
  /** The request names nothing, and asks for more or less of the one before it. */
  isFollowUp: boolean
}

export const MAX_REQUEST_LENGTH = 300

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

/** "Gain at 30%" and "bass to 7" name a value that no single control holds, and no direction. "3 dB of bass" has one. */
function namesKnobPosition(tokens: Token[]): boolean {
  const hasUnsignedNumber = tokens.some((token) => token.role === 'quantity' && !token.isSigned)
  return (
    hasUnsignedNumber &&
    !hasPhrase(tokens, 'of') &&
    !hasRole(tokens, ...DIRECTION_ROLES, ...COMPLAINT_ROLES, 'description')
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
