import type { Token } from './tokenize'

export type Polarity = 'more' | 'less' | 'remove' | 'keep'

export interface Clause {
  tokens: Token[]
  /** Undefined if an unknown word may have said what to do. */
  polarity?: Polarity
}

type Role = Token['role']

const TOPIC_ROLES: Role[] = ['subject', 'description', 'quantity']
const OPENING_ROLES: Role[] = ['raise', 'lower', 'down', 'remove', 'lack', 'keep']
const VERB_POLARITIES: Partial<Record<Role, Polarity>> = {
  raise: 'more',
  lower: 'less',
  remove: 'remove',
}

export function splitClauses(tokens: Token[]): Clause[] {
  const groups: Token[][] = [[]]
  tokens.forEach((token, index) => {
    if (startsClause(token, groups[groups.length - 1], tokens.slice(index + 1))) groups.push([])
    groups[groups.length - 1].push(token)
  })
  const topics = joinDirections(groups)
  const stated = topics.map((group) => readStatedPolarity(group, topics.length > 1))
  return topics.map((group, index) => ({
    tokens: group,
    polarity: stated[index] ?? findSharedPolarity(topics, stated, index) ?? inferPolarity(group),
  }))
}

export function readStatedPolarity(
  tokens: Token[],
  hasOtherClauses: boolean
): Polarity | undefined {
  if (hasRole(tokens, 'negation', 'without')) return readNegatedPolarity(tokens, hasOtherClauses)
  if (hasRole(tokens, 'lack')) return 'more'
  if (hasRole(tokens, 'excess') && tokens.at(-1)?.text !== 'too') return 'less'
  if (hasRole(tokens, 'down')) return 'less'
  if (hasForm(tokens, 'comparative')) return 'more'
  if (hasRole(tokens, 'up') && !hasFault(tokens)) return 'more'
  if (hasRole(tokens, 'keep')) return 'keep'
  return tokens.map(({ role }) => VERB_POLARITIES[role]).find(Boolean)
}

export function hasRole(tokens: Token[], ...roles: Role[]): boolean {
  return tokens.some(({ role }) => roles.includes(role))
}

export function selectTokens<Selected extends Role>(tokens: Token[], role: Selected) {
  return tokens.filter((token): token is Extract<Token, { role: Selected }> => token.role === role)
}

/** Also splits "more bass less treble", where only a second verb marks the second clause. */
function startsClause(token: Token, current: Token[], following: Token[]): boolean {
  if (hasRole([token], 'separator', 'conjunction', 'without')) return true
  if (!OPENING_ROLES.includes(token.role) || !hasRole(current, 'subject', 'description'))
    return false
  if (!hasRole(current, ...OPENING_ROLES, 'excess', 'description')) return false
  const next = following.find(({ role }) => role !== 'filler' && role !== 'size')
  return next !== undefined && TOPIC_ROLES.includes(next.role) && token.text !== 'off'
}

/** Drops the groups without a topic, but joins those as in "nice reverb, just a bit less". */
function joinDirections(groups: Token[][]): Token[][] {
  const topics: Token[][] = []
  for (const group of groups) {
    const previous = topics.at(-1) ?? []
    if (hasRole(group, ...TOPIC_ROLES, 'lowCut', 'highCut')) topics.push(group)
    else if (hasRole(group, 'up', 'down') && !hasRole(previous, 'description'))
      previous.push(...group)
  }
  return topics
}

function readNegatedPolarity(tokens: Token[], hasOtherClauses: boolean): Polarity {
  if (hasRole(tokens, 'enough') || tokens.some(({ text }) => text === 'doesnt')) return 'more'
  const forbidsChange =
    hasRole(tokens, 'raise', 'lower', 'remove', 'up', 'down', 'change', 'wish', 'keep') ||
    hasForm(tokens, 'comparative')
  if (forbidsChange) return 'keep'
  if (hasRole(tokens, 'without') && !hasRole(tokens, 'description', 'excess')) return 'remove'
  if (hasRole(tokens, 'statement'))
    return hasFault(tokens) || hasRole(tokens, 'excess', 'without') ? 'keep' : 'more'
  // In "brighter but not harsh", the second clause sets a limit and asks for nothing.
  return hasOtherClauses ? 'keep' : 'less'
}

/** "Less bass and treble" and "turn bass and treble down" state one polarity for both clauses. */
function findSharedPolarity(
  topics: Token[][],
  stated: (Polarity | undefined)[],
  index: number
): Polarity | undefined {
  const isJoined = (clauseIndex: number) => topics[clauseIndex]?.[0].role === 'conjunction'
  if (isJoined(index + 1) && hasRole(topics[index + 1].slice(-1), 'up', 'down', 'remove')) {
    return hasRole(topics[index], 'description') ? undefined : stated[index + 1]
  }
  if (index === 0 || !isJoined(index) || hasRole(topics[index], 'wish')) return undefined
  const previous = topics[index - 1]
  if (hasForm(previous, 'adjective') !== hasForm(topics[index], 'adjective')) return undefined
  return (
    stated[index - 1] ?? findSharedPolarity(topics, stated, index - 1) ?? inferPolarity(previous)
  )
}

function inferPolarity(tokens: Token[]): Polarity | undefined {
  const isWish = hasRole(tokens, 'wish') && !hasRole(tokens, 'statement')
  const isComplaint =
    hasRole(tokens, 'statement') || selectTokens(tokens, 'size').some(({ isHedge }) => isHedge)
  if (selectTokens(tokens, 'quantity').some(({ isSigned }) => isSigned)) return 'more'
  if (hasFault(tokens)) return isWish && hasForm(tokens, 'adjective') ? 'more' : 'less'
  if (isComplaint && !isWish && hasForm(tokens, 'adjective')) return 'less'
  const isUnclear =
    hasRole(tokens, 'statement') || (hasRole(tokens, 'unknown') && !hasForm(tokens, 'adjective'))
  return isUnclear ? undefined : 'more'
}

function hasForm(tokens: Token[], form: 'adjective' | 'comparative'): boolean {
  return selectTokens(tokens, 'description').some((description) => description.form === form)
}

function hasFault(tokens: Token[]): boolean {
  return selectTokens(tokens, 'description').some(({ isFault }) => isFault)
}
