import {
  COMPLAINT_ROLES,
  findValue,
  hasEffect,
  hasFault,
  hasForm,
  hasRole,
  isBoundary,
  isRole,
  isTopic,
  selectTokens,
  type Role,
  type Token,
} from './tokens'
import { listMoves } from './vocabulary/terms'

const AMOUNT_ROLES: Role[] = ['size', 'indefinite']
const NEUTRAL_ROLES: Role[] = ['filler', 'definite', 'preposition', 'context', 'quantity']

/** "Less bass and treble" and "the delay and reverb are too loud" say one thing about two topics. */
export function sharePredicates(clauses: Token[][]): Token[][] {
  const isListed = (index: number): boolean =>
    index > 0 &&
    index < clauses.length &&
    (clauses[index][0].role === 'conjunction' ||
      (clauses[index][0].phrase === ',' && isListed(index + 1)))
  const shared = [...clauses]
  for (let index = shared.length - 2; index >= 0; index--) {
    if (isListed(index + 1) && takesNextPredicate(shared[index], shared[index + 1]))
      shared[index] = [
        ...shared[index],
        ...shared[index + 1].filter(({ role }) => role !== 'subject'),
      ]
  }
  for (let index = 1; index < shared.length; index++) {
    if (isListed(index) && takesPreviousPredicate(shared[index], shared[index - 1]))
      shared[index] = [...listPredicate(shared[index - 1], shared[index]), ...shared[index]]
  }
  return shared
}

function takesNextPredicate(clause: Token[], next: Token[]): boolean {
  const nextOpening = next.find((token) => !isBoundary(token) && token.role !== 'definite')
  const hasPosition = findValue(clause, 'none') !== undefined
  return (
    !hasPosition &&
    isRole(nextOpening, 'subject') &&
    hasOnlyRoles(clause, 'subject', 'wish', 'adjust')
  )
}

function takesPreviousPredicate(clause: Token[], previous: Token[]): boolean {
  // In "less gain and some reverb", the amount opens a request of its own.
  const opening = clause.slice(0, clause.findIndex(isTopic))
  if (
    !hasOnlyRoles(clause, 'subject', 'description', ...AMOUNT_ROLES) ||
    hasRole(opening, ...AMOUNT_ROLES)
  )
    return false
  if (hasForm(clause, 'comparative', 'verb') || findValue(clause, 'none') !== undefined)
    return false
  if (selectTokens(clause, 'quantity').some(({ isSigned }) => isSigned)) return false
  return hasForm(clause, 'adjective') === hasForm(previous, 'adjective')
}

/** What `source` says about its topic, without what `target` says itself. */
function listPredicate(source: Token[], target: Token[]): Token[] {
  return source.filter((token) => {
    if (token.role === 'description')
      return token.aspect && hasRole(source, 'subject') && !hasRole(target, 'description')
    if (token.role === 'quantity')
      return token.unit === 'decibels' && findValue(target, 'decibels') === undefined
    return !isTopic(token)
  })
}

/** In "dark and muddy", the adjective describes the fault beside it, and so is a complaint too. */
export function shareComplaint(clauses: Token[][]): Token[][] {
  return clauses.map((clause, index) => {
    const neighbors = [clauses[index - 1], clauses[index + 1]]
    return neighbors.some((neighbor) => neighbor && describesFault(clause, neighbor))
      ? [{ role: 'statement', text: 'is', phrase: 'is' }, ...clause]
      : clause
  })
}

function describesFault(clause: Token[], other: Token[]): boolean {
  const isBareAdjective = (tokens: Token[]) =>
    hasForm(tokens, 'adjective') && hasOnlyRoles(tokens, 'description', 'size')
  if (!isBareAdjective(clause) || !isBareAdjective(other) || !hasFault(other)) return false
  const [[adjective], [fault]] = [clause, other].map((tokens) =>
    selectTokens(tokens, 'description')
  )
  return listMoves(adjective.moves)
    .slice(0, 1)
    .some(([quality, weight]) => weight * (fault.moves[quality] ?? 0) > 0)
}

/** "Add a delay and make it long" and "I love the reverb but it's too loud" describe the effect. */
export function shareSubjects(clauses: Token[][]): Token[][] {
  return clauses.map((clause, index) => {
    const previous = clauses[index - 1] ?? []
    const [description] = selectTokens(clause, 'description')
    if (!description?.aspect || hasRole(clause, 'subject') || !hasEffect(previous)) return clause
    const refersBack =
      listMoves(description.moves).every(([quality]) => quality === 'reverbLength') ||
      (clause[0].phrase === 'with' && description.phrase === 'depth') ||
      (hasRole(previous, 'keep', 'praise') && hasRole(clause, ...COMPLAINT_ROLES))
    const subjects = selectTokens(previous, 'subject').map((subject) => ({
      ...subject,
      values: undefined,
    }))
    return refersBack ? [...subjects, ...clause] : clause
  })
}

function hasOnlyRoles(tokens: Token[], ...roles: Role[]): boolean {
  return tokens.every((token) => isBoundary(token) || isRole(token, ...roles, ...NEUTRAL_ROLES))
}
