import { UserError } from '@tonekiln/rig/user-error'
import { splitClauses } from './clauses'
import type { AdjustIntent, Intent } from './intents'
import { interpretFilter } from './interpret-filter'
import { interpretFollowUp } from './interpret-follow-up'
import { interpretSetting } from './interpret-setting'
import { interpretWords } from './interpret-words'
import { mergeIntents } from './merge-intents'
import { readPolarity } from './polarity'
import { tokenizeRequest, type Correction } from './tokenize'
import { hasRole, isRole, isTopic, type Token } from './tokens'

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
    .filter((token) => isTopic(token) || isRole(token, 'quantity', 'parameter'))
  const unusedTexts = new Set(unusedTokens.map((token) => token.text))
  const unknownTokens = tokens.filter(
    (token) => isRole(token, 'unknown', 'style') || unusedTexts.has(token.text)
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
  const settings = interpretSetting(tokens)
  if (settings) return settings
  // More of a threshold or a release is not more of its effect.
  if (hasRole(tokens, 'parameter')) return []
  return interpretFilter(tokens, polarity) ?? interpretWords(tokens, polarity)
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
