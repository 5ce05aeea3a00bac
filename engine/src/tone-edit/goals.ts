import { isEffect, isTrait } from './qualities'
import { hasPhrase, hasRole, isRole, isTopic, selectTokens, type Token } from './tokens'

// Rules of `disambiguate.ts` for "from X to Y".

/** In "collapse to mono" and "back to clean", the goal gives the direction, and the verb does not. */
export function readGoal(token: Token, before: Token[], after: Token[]): Token | undefined {
  if (!isRole(token, 'lower', 'down', 'remove') || hasRole(before, 'negation', 'denial'))
    return undefined
  const returnsToSubject =
    token.phrase === 'back' &&
    after[0]?.phrase === 'to' &&
    hasRole(after, 'subject') &&
    !before.some(isTopic)
  if (returnsToSubject) return { ...token, role: 'change' }
  const goals = selectTokens(listGoalTokens(after), 'description')
  const isFirstTopic =
    goals[0] === [...before, ...after].find((other) => isTopic(other) && !isWidth(other))
  if (goals.length === 0 || !isFirstTopic) return undefined
  // A crunch lies between clean and high gain, so "down to a crunch" needs its verb.
  const needsVerb = token.phrase !== 'take' && goals.some(({ moves }) => (moves.gain ?? 0) > 0)
  return needsVerb ? undefined : { ...token, role: 'wish' }
}

/** "From dark to bright" asks only for its goal. */
export function readOrigin(token: Token, before: Token[], after: Token[]): Token | undefined {
  const [goal] = listGoalTokens(after).filter(isTopic)
  const isOrigin = isTopic(token) && hasPhrase(before, 'from') && !hasPhrase(before, 'to', 'into')
  if (!isOrigin || !goal || token.role === 'quantity') return undefined
  if (token.role === 'subject' && isEffect(token.quality) && !hasSameQuality(token, goal))
    return undefined
  return { role: 'filler', text: token.text, phrase: token.phrase }
}

/** "Change the chorus to a phaser" takes the chorus away. */
export function readReplacement(token: Token, _: Token[], after: Token[]): Token | undefined {
  if (!hasPhrase([token], 'change', 'switch', 'turn', 'go')) return undefined
  const [origin] = selectTokens(after, 'subject')
  const [goal] = selectTokens(listGoalTokens(after), 'subject')
  const isReplacement =
    goal !== undefined &&
    isEffect(origin.quality) &&
    isTrait(goal.quality) &&
    !goal.values?.sync &&
    !hasSameQuality(origin, goal)
  return isReplacement ? { ...token, role: 'replace' } : undefined
}

function listGoalTokens(tokens: Token[]): Token[] {
  const index = tokens.findIndex(
    (token) => token.role === 'preposition' && hasPhrase([token], 'to', 'into')
  )
  return index < 0 ? [] : tokens.slice(index + 1)
}

function hasSameQuality(first: Token, second: Token): boolean {
  return first.role === 'subject' && second.role === 'subject' && first.quality === second.quality
}

/** "Collapse the stereo to mono" names the same quality twice. */
function isWidth(token: Token): boolean {
  return token.role === 'subject' && token.quality === 'width'
}
