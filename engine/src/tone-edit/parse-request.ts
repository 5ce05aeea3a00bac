import { clamp } from '@tonekiln/rig/numbers'
import { UserError } from '@tonekiln/rig/user-error'
import { hasRole, selectTokens, splitClauses, type Clause } from './clauses'
import type { AdjustIntent, Intent } from './intents'
import { interpretFollowUp } from './interpret-follow-up'
import { interpretNumbers } from './interpret-numbers'
import { interpretWords } from './interpret-words'
import { tokenizeRequest, type Correction } from './tokenize'

export interface ParsedRequest {
  intents: Intent[]
  /** The words that led to no intent, as they were typed. */
  unknownWords: string[]
  corrections: Correction[]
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
  const clauseIntents = clauses.map(interpretClause)
  const unusedTokens = clauses
    .flatMap((clause, index) =>
      clauseIntents[index].length === 0 && !hasRole(clause.tokens, 'unknown') ? clause.tokens : []
    )
    .filter((token) => hasRole([token], 'subject', 'description', 'quantity'))
  const unknownTokens = tokens.filter(
    (token) => token.role === 'unknown' || unusedTokens.includes(token)
  )
  return {
    intents: mergeIntents(
      clauses.length > 0 ? clauseIntents.flat() : interpretFollowUp(tokens, previousIntents)
    ),
    unknownWords: [...new Set(unknownTokens.map((token) => token.text))],
    corrections,
  }
}

function interpretClause({ tokens, polarity }: Clause): Intent[] {
  if (!polarity) return []
  const quantities = selectTokens(tokens, 'quantity')
  const signedPolarity =
    polarity === 'more' && quantities.some(({ value }) => value < 0) ? 'less' : polarity
  const numberIntents = interpretNumbers(tokens, signedPolarity)
  if (numberIntents) return numberIntents
  // "Gain at 30%" names a value that no single control holds, and it is not a step either.
  const hasDirection = polarity !== 'more' || hasRole(tokens, 'raise', 'up', 'description')
  if (!hasDirection && quantities.some(({ isSigned }) => !isSigned)) return []
  return interpretWords(tokens, signedPolarity)
}

/** Leaves one adjustment per quality. What was asked for overrides a limit, which overrides a side effect. */
function mergeIntents(intents: Intent[]): Intent[] {
  const adjustments = intents.filter((intent) => intent.kind === 'adjust')
  const requestedQualities = new Set(
    adjustments.flatMap(({ quality, isImplied }) => (isImplied ? [] : quality))
  )
  const others = intents.filter(
    (intent) =>
      intent.kind !== 'adjust' &&
      !(intent.kind === 'keep' && requestedQualities.has(intent.quality))
  )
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
