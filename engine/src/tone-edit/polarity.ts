import { isComparisonReport } from './comparisons'
import {
  COMPLAINT_ROLES,
  DIRECTION_ROLES,
  findValue,
  hasEffect,
  hasFault,
  hasForm,
  hasPhrase,
  hasRole,
  isRole,
  isTopic,
  readSize,
  selectTokens,
  type Role,
  type Token,
} from './tokens'

export type Polarity = 'more' | 'less' | 'remove' | 'keep'

const VERB_POLARITIES: Partial<Record<Role, Polarity>> = {
  raise: 'more',
  lower: 'less',
  remove: 'remove',
  replace: 'remove',
}
/** After a negation, these say that there is too much now: "not so bright". */
const DEGREE_PHRASES = [
  'so',
  'as',
  'that',
  'this',
  'so much',
  'so many',
  'as much',
  'that much',
  'this much',
]

/** What a clause asks of its topic. Undefined if it does not say, or if an unknown word may. */
export function readPolarity(tokens: Token[], hasOtherClauses: boolean): Polarity | undefined {
  if (hasUnknownVerb(tokens)) return undefined
  const polarity = readStatedPolarity(tokens, hasOtherClauses) ?? inferPolarity(tokens)
  const isNegative = selectTokens(tokens, 'quantity').some(({ value }) => value < 0)
  if (polarity === 'more' && isNegative) return 'less'
  if (polarity !== 'keep' || hasOtherClauses) return polarity
  // On their own, "don't make it muddy" and "keep it steady" have no other change to limit.
  if (!hasForm(tokens, 'adjective')) return 'keep'
  if (hasFault(tokens)) return 'less'
  return hasPhrase(tokens, 'keep') ? 'more' : 'keep'
}

export function readStatedPolarity(
  tokens: Token[],
  hasOtherClauses: boolean
): Polarity | undefined {
  if (hasRole(tokens, 'negation', 'denial', 'without'))
    return readNegatedPolarity(tokens, hasOtherClauses)
  if (hasRole(tokens, 'lack')) return namesObstacle(tokens) ? 'less' : 'more'
  if (isCutTooFar(tokens)) return 'more'
  if (refusesChange(tokens)) return 'keep'
  if (isComparisonReport(tokens, isStatement(tokens)))
    return hasRole(tokens, 'less') ? 'more' : 'less'
  if (hasRole(tokens, 'excess', 'less') || isRole(tokens[0], 'enough')) return 'less'
  if (hasForm(tokens, 'verb')) return 'more'
  if (hasForm(tokens, 'comparative'))
    return isStatement(tokens) && hasFault(tokens) ? 'less' : 'more'
  if (hasRole(tokens, 'down')) return 'less'
  if (hasRole(tokens, 'up') && !hasFault(tokens)) return 'more'
  if (hasRole(tokens, 'keep', 'lower') && asksForLevel(tokens)) return 'more'
  if (hasRole(tokens, 'keep') && !hasRole(tokens, 'lower')) return 'keep'
  return readVerbPolarity(tokens)
}

/** Whether the clause reports how it sounds now. In "make it so it's warm", the wish comes first. */
export function isStatement(tokens: Token[]): boolean {
  const first = tokens.find((token) =>
    isRole(token, 'wish', 'adjust', 'purpose', 'statement', 'resemblance')
  )
  return isRole(first, 'statement', 'resemblance')
}

/** "Banish the dark tone" and "the delay muddies it up" turn on a word that is not known. */
function hasUnknownVerb(tokens: Token[]): boolean {
  const index = tokens.findIndex(({ role }) => role === 'unknown')
  if (index < 0 || hasRole(tokens, ...COMPLAINT_ROLES) || hasFault(tokens)) return false
  const [before, after] = [tokens.slice(0, index), tokens.slice(index + 1)]
  if (hasRole(before, ...DIRECTION_ROLES, 'wish', 'adjust', 'description')) return false
  const hasParticle = hasRole(after, 'up', 'down')
  if (hasRole(before, 'subject')) return hasParticle
  // "Up" gives no direction: "mop up the reverb" asks for less.
  return (
    isRole(after[0], 'definite', 'up') &&
    !hasRole(after, ...DIRECTION_ROLES.filter((role) => role !== 'up'), 'statement') &&
    !hasForm(after, 'comparative')
  )
}

function readVerbPolarity(tokens: Token[]): Polarity | undefined {
  const verbs = tokens.filter(({ role }) => role in VERB_POLARITIES)
  const phrases = verbs.map(({ phrase }) => phrase).join(' ')
  if (phrases === 'take off') return 'remove'
  if (['no extra', 'no additional'].includes(phrases)) return 'keep'
  // "I want my mids back", but not "I want to dial the mids back".
  if (phrases === 'back' && hasRole(tokens, 'wish') && !hasRole(tokens, 'adjust')) return 'more'
  return verbs.length > 0 ? VERB_POLARITIES[verbs[0].role] : undefined
}

function readNegatedPolarity(tokens: Token[], hasOtherClauses: boolean): Polarity | undefined {
  if (hasRole(tokens, 'enough')) return 'more'
  if (hasRole(tokens, 'praise')) return undefined
  const negated = tokens.slice(
    tokens.findIndex((token) => isRole(token, 'negation', 'denial', 'without'))
  )
  // "It's not the bass" rules a cause out.
  if (isRole(negated[1], 'definite') && hasPhrase([negated[0]], 'not', 'isnt')) return 'keep'
  const isLack =
    hasRole(tokens, 'denial') && !hasFault(tokens) && !hasRole(tokens, 'wish', 'purpose')
  if (isLack && !hasPhrase(tokens, 'too', 'too much')) return 'more'
  if (
    hasRole(negated, ...DIRECTION_ROLES, 'change', 'keep') ||
    hasForm(tokens, 'comparative', 'verb')
  )
    return 'keep'
  if (hasPhrase(negated, ...DEGREE_PHRASES)) return 'less'
  const namesSubject = hasEffect(tokens) || hasRole(tokens, 'definite') || !hasOtherClauses
  if (hasRole(tokens, 'without') && namesSubject && !hasRole(tokens, 'description', 'excess'))
    return 'remove'
  // In "brighter but not harsh", the second clause sets a limit and asks for nothing.
  return hasOtherClauses ? 'keep' : 'less'
}

/** For a clause without a word of direction. */
function inferPolarity(tokens: Token[]): Polarity | undefined {
  if (selectTokens(tokens, 'quantity').some(({ isSigned }) => isSigned)) return 'more'
  if (hasRole(tokens, 'remedy')) return hasRole(tokens, 'description') ? 'less' : undefined
  if (isStatement(tokens)) return inferStatementPolarity(tokens)
  const isWish = hasRole(tokens, 'wish', 'adjust', 'change', 'purpose')
  const determiner = tokens
    .slice(0, tokens.findIndex(isTopic))
    .filter((token) => isRole(token, 'definite', 'indefinite', 'size'))
    .at(-1)
  const asksForSome = isRole(determiner, 'indefinite', 'size')
  if (isExtraction(tokens)) return 'less'
  if (hasFault(tokens))
    return isWish && (hasForm(tokens, 'adjective') || asksForSome) ? 'more' : 'less'
  if (hasForm(tokens, 'adjective')) return !isWish && isHedged(tokens) ? 'less' : 'more'
  if (hasRole(tokens, 'unknown')) return isWish && asksForSome ? 'more' : undefined
  if (isUndirectedFrequency(tokens)) return undefined
  const isMention =
    hasRole(tokens, 'definite') && !hasRole(tokens, 'indefinite', 'size', 'quantity')
  return isMention && !isWish ? undefined : 'more'
}

/** In "get the mids out" and "5 dB from 160 Hz", the particle gives the direction, whatever the verb. */
function isExtraction(tokens: Token[]): boolean {
  if (hasRole(tokens, 'description') || hasPhrase(tokens, 'max')) return false
  if (findValue(tokens, 'decibels') !== undefined)
    return hasPhrase(tokens, 'out', 'away', 'from') && !hasPhrase(tokens, 'to')
  return hasPhrase(tokens, 'out', 'away') && !hasRole(tokens, 'unknown')
}

/** "400 Hz" and "nudge 400 Hz by 2 dB" may mean a cut as well as a boost. */
function isUndirectedFrequency(tokens: Token[]): boolean {
  if (!tokens.filter(isTopic).every(({ role }) => role === 'quantity')) return false
  if (hasRole(tokens, 'adjust', 'change')) return !hasPhrase(tokens, 'set')
  return findValue(tokens, 'decibels') === undefined && !hasRole(tokens, 'wish', 'size')
}

function inferStatementPolarity(tokens: Token[]): Polarity | undefined {
  if (hasRole(tokens, 'praise')) return 'keep'
  const isComplaint =
    hasFault(tokens) ||
    hasForm(tokens, 'adjective') ||
    hasRole(tokens, 'resemblance') ||
    // An inflected subject acts as an adjective: "it's breaking up", "it sounds reverby".
    selectTokens(tokens, 'subject').some(({ text, phrase }) => text !== phrase) ||
    (readSize(tokens) ?? 0) > 1
  return isComplaint ? 'less' : undefined
}

/** "A bit dark" and "on the dark side" are complaints, but "a bit of dark reverb" is not. */
function isHedged(tokens: Token[]): boolean {
  if (hasPhrase(tokens, 'side')) return !hasPhrase(tokens, 'of')
  const hedgeIndex = tokens.findIndex((token) => token.role === 'size' && token.isHedge)
  return (
    hedgeIndex >= 0 &&
    !hasPhrase(tokens.slice(hedgeIndex + 1, hedgeIndex + 2), 'of') &&
    !hasEffect(tokens.slice(hedgeIndex))
  )
}

/** "I can't hear the notes through the reverb". */
function namesObstacle(tokens: Token[]): boolean {
  return hasPhrase(tokens.slice(0, tokens.findIndex(isTopic)), 'through', 'over', 'under')
}

/** "I don't want to lose the bass" and "don't need it any brighter". */
function refusesChange(tokens: Token[]): boolean {
  const namesChange = hasPhrase(tokens, 'lose', 'change', 'more') || hasForm(tokens, 'comparative')
  return namesChange && hasPhrase(tokens, 'dont want', 'do not want', 'dont need', 'do not need')
}

/** "You cut too much bass". */
function isCutTooFar(tokens: Token[]): boolean {
  const index = tokens.findIndex(({ phrase }) => phrase === 'too much')
  return isRole(tokens[index - 1], 'lower', 'remove') && tokens.some(isTopic)
}

/** In "keep the gain low" and "cut the tail short", the last word gives the goal. */
function asksForLevel(tokens: Token[]): boolean {
  const last = tokens.at(-1)
  return hasRole(tokens, 'subject') && last?.role === 'description' && last.aspect?.[1] === -1
}
