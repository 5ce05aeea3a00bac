import { sharePredicates, shareSubjects } from './coordination'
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

/** Splits a request into clauses that each hold a topic and all that is said about it. */
export function splitClauses(tokens: Token[]): Token[][] {
  const groups = splitTokens(tokens, isBoundary).flatMap((group) =>
    splitTokens(group, startsClause)
  )
  const clauses = joinFragments(groups).filter((clause, index) => !isAside(clause, index))
  return shareSubjects(sharePredicates(clauses))
}

/** Finds the second clause in "more bass less treble" and "less bass for a tighter sound". */
function startsClause(token: Token, current: Token[], following: Token[]): boolean {
  const isComplete = current.some(isTopic) && hasRole(current, ...PREDICATE_ROLES, 'description')
  if (!isComplete || !following.some(isTopic))
    return startsParticleClause(token, current, following)
  if (isRole(token, 'purpose', 'condition')) return true
  if (hasPhrase([token], 'for', 'to'))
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
    else if (previous) clauses[clauses.length - 1] = appendFragment(previous, group)
  }
  return clauses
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
function isAside(clause: Token[], index: number): boolean {
  const [first, second] = clause.filter((token) => !isBoundary(token) && token.role !== 'definite')
  if (first.role === 'bystander' && isRole(second, 'statement')) return true
  if (first.phrase === 'than') return true
  const isPurpose = isRole(first, 'purpose', 'condition') || hasPhrase([first], 'for', 'to')
  return (
    index > 0 && isPurpose && !hasRole(clause, 'wish', ...DIRECTION_ROLES) && !hasEffect(clause)
  )
}
