import { shareComplaint, sharePredicates, shareSubjects } from './coordination'
import { isInflected, rewriteReport } from './reports'
import {
  COMPLAINT_ROLES,
  DIRECTION_ROLES,
  hasEffect,
  hasFault,
  hasForm,
  hasPhrase,
  hasRole,
  isBoundary,
  isRole,
  isTopic,
  splitTokens,
  type Role,
  type Token,
} from './tokens'

const PREDICATE_ROLES: Role[] = [...DIRECTION_ROLES, ...COMPLAINT_ROLES, 'keep']
const OPENING_ROLES: Role[] = [
  'raise',
  'lower',
  'less',
  'remove',
  'remedy',
  'excess',
  'lack',
  'keep',
  'wish',
  'adjust',
  'negation',
  'denial',
  'resemblance',
]

const VOLUME_TOKEN: Token = { role: 'subject', quality: 'volume', text: 'volume', phrase: 'volume' }

/** Splits a request into clauses that each hold a topic and all that is said about it. */
export function splitClauses(tokens: Token[]): Token[][] {
  const groups = splitTokens(tokens, isBoundary).flatMap((group) =>
    splitTokens(group, startsClause)
  )
  const clauses = joinFragments(groups).filter(
    (clause, index, all) =>
      !isAside(clause, all[index - 1]) && !(index < all.length - 1 && isOccasion(clause))
  )
  return shareSubjects(shareComplaint(sharePredicates(clauses))).map(rewriteReport)
}

/** Finds the second clause in "more bass less treble" and "less bass for a tighter sound". */
function startsClause(token: Token, current: Token[], following: Token[]): boolean {
  if (startsNextSetting(token, current)) return true
  if (qualifiesReport(token, current, following)) return false
  const isComplete = current.some(isTopic) && hasRole(current, ...PREDICATE_ROLES, 'description')
  // The "less" of "more bass less wire" must not reach the bass.
  if (isComplete && isRole(token, 'raise', 'less') && isRole(following[0], 'unknown')) return true
  // In "some overdrive before the delay", the amount alone makes a request.
  const isSizedSubject = hasRole(current, 'subject') && hasRole(current, 'size')
  if (isSizedSubject && token.role === 'condition' && token.phrase !== 'than') return true
  if (!isComplete || !following.some(isTopic))
    return startsParticleClause(token, current, following)
  if (isRole(token, 'purpose', 'condition')) return true
  if (token.phrase === 'for' && !isRole(following[0], 'definite')) return true
  if (hasPhrase([token], 'for', 'to', 'into'))
    return hasRole(following, 'description') || hasRole(current, 'replace')
  // In "the long reverb is too loud", the predicate is still to come.
  if (isRole(current.at(-1), 'statement', 'size')) return false
  // "The notes die too fast" is one complaint.
  if (token.role === 'excess' && !hasRole(current, ...PREDICATE_ROLES) && hasForm(current, 'noun'))
    return false
  const opening = [token, ...following].find((next) => !isRole(next, 'size', 'indefinite'))
  if (hasPhrase([token], 'its', 'im', 'theres')) return true
  if (isRole(opening, ...OPENING_ROLES)) return !['off', 'back'].includes(opening?.phrase ?? '')
  return startsParticleClause(token, current, following)
}

/** Finds the second clause in "bass 5 treble 7". */
function startsNextSetting(token: Token, current: Token[]): boolean {
  const last = current.at(-1)
  const followsPosition = last?.role === 'quantity' && last.unit === 'none'
  return token.role === 'subject' && followsPosition && hasRole(current, 'subject')
}

/** "The bass is up too high" and "the drive adds too much bass" are one complaint each. */
function qualifiesReport(token: Token, current: Token[], following: Token[]): boolean {
  const verb = current.at(-1)
  if (token.role !== 'excess' || !verb) return false
  if (verb.role === 'excess') return true
  if (!isRole(verb, ...DIRECTION_ROLES)) return false
  return (
    isInflected(verb) || (!hasRole(following, 'subject') && hasRole(current, 'statement', 'adjust'))
  )
}

/** Finds the second clause in "bass up treble down". */
function startsParticleClause(token: Token, current: Token[], following: Token[]): boolean {
  const isParticle = (other?: Token) => isRole(other, 'up', 'down', 'remove')
  return (
    token.role === 'subject' &&
    hasRole(current, 'subject') &&
    isParticle(current.at(-1)) &&
    isParticle(following[0])
  )
}

/** A group without a topic belongs to the clause before it: "nice reverb, just a bit less". */
function joinFragments(groups: Token[][]): Token[][] {
  const clauses: Token[][] = []
  for (const group of groups) {
    const previous = clauses.at(-1)
    if (group.some(isTopic)) clauses.push(group)
    else if (previous && addsVolumeChange(previous, group)) clauses.push([...group, VOLUME_TOKEN])
    else if (previous) clauses[clauses.length - 1] = appendFragment(previous, group)
  }
  return clauses
}

/** In "darker, and turn it down", the second request is not about the first one's topic. */
function addsVolumeChange(clause: Token[], fragment: Token[]): boolean {
  const turnsVolume = hasPhrase(fragment, 'turn') && hasRole(fragment, 'up', 'down')
  const isRequest = hasForm(clause, 'comparative') && !hasRole(clause, 'subject', 'statement')
  return turnsVolume && isRequest && !hasRole(fragment, 'unknown', 'negation')
}

function appendFragment(clause: Token[], fragment: Token[]): Token[] {
  const hasDirection = (tokens: Token[]) => hasRole(tokens, ...DIRECTION_ROLES, ...COMPLAINT_ROLES)
  if (hasRole(fragment, 'negation', 'unknown') && !hasRole(fragment, 'enough')) return clause
  const isOpen =
    !hasDirection(clause) &&
    !hasFault(clause) &&
    !hasForm(clause, 'adjective', 'comparative', 'verb')
  if (isOpen && hasDirection(fragment))
    return [...clause.filter((token) => !isRole(token, 'keep', 'praise')), ...fragment]
  return [...clause, ...fragment.filter((token) => isRole(token, 'size', 'quantity'))]
}

/** A reason or an occasion asks for nothing: "so it sits better", "the drummer is loud". */
function isAside(clause: Token[], previous: Token[] | undefined): boolean {
  const [first, second] = clause.filter((token) => !isBoundary(token) && token.role !== 'definite')
  const isRelayed = hasRole(clause, 'wish', 'statement', ...PREDICATE_ROLES) || hasFault(clause)
  const affectsPlayer = clause.some(({ phrase }) => / me\b/.test(phrase))
  if (first.role === 'bystander' && (isRole(second, 'statement') || !isRelayed))
    return !affectsPlayer
  if (first.phrase === 'than') return true
  if (!previous || hasRole(previous, 'replace') || hasRole(clause, 'wish', ...DIRECTION_ROLES))
    return false
  if (first.phrase === 'to') return !hasEffect(clause)
  return isRole(first, 'purpose', 'condition') || first.phrase === 'for'
}

/** "We play in a church" and "for a quiet ballad" introduce the request that follows them. */
function isOccasion(clause: Token[]): boolean {
  const opening = clause.find(
    (token) => !isBoundary(token) && !isRole(token, 'filler', 'statement')
  )
  const namesOccasion =
    opening?.phrase === 'play' || (opening?.phrase === 'for' && hasRole(clause, 'context'))
  return namesOccasion && !hasRole(clause, 'wish', ...PREDICATE_ROLES) && !hasFault(clause)
}
