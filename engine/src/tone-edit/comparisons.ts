import { hasEffect, hasForm, hasPhrase, hasRole, isRole, isTopic, type Token } from './tokens'
import { LEXICON } from './vocabulary/lexicon'

// Rules of `disambiguate.ts` for "sounds like X" and "more X than Y".

/** In "sounds like angry bees" and "like the bottom of a well", only the head noun names the sound. */
export function readSimile(token: Token, before: Token[], after: Token[]): Token | undefined {
  if (!isTopic(token) || !hasRole(before, 'resemblance')) return undefined
  const next = after.slice(0, 1)
  const isAdjective = hasForm([token], 'adjective')
  const modifiesNoun = isAdjective && (hasForm(next, 'noun') || hasEffect(next))
  // The last word of "a stinking cold" is a noun, which the vocabulary does not have.
  const isOtherNoun = isAdjective && after.length === 0 && isRole(before.at(-1), 'unknown')
  const namesPart = token.role === 'subject' && hasPhrase(next, 'of')
  if (modifiesNoun) return { role: 'filler', text: token.text, phrase: token.phrase }
  return isOtherNoun || namesPart
    ? { role: 'unknown', text: token.text, phrase: token.phrase }
    : undefined
}

/** An unknown word in "wobble like a cassette" or "a syrupy hall" cannot be the clause's verb. */
export function readUnknownStyle(token: Token, before: Token[], after: Token[]): Token | undefined {
  if (token.role !== 'unknown' || LEXICON.has(token.phrase)) return undefined
  const tail = before.some(isTopic) ? before.slice(before.findIndex(isTopic)) : []
  const isStyle =
    hasPhrase(tail, 'like', 'for', 'during') ||
    hasPhrase(after.slice(0, 1), 'like', 'style', 'esque') ||
    (isRole(before.at(-1), 'indefinite') && hasEffect(after.slice(0, 1)))
  return isStyle ? { ...token, role: 'style' } : undefined
}

/** "As much gain as possible" asks for it, whereas "not as much gain" does not. */
export function readExtreme(token: Token, _: Token[], after: Token[]): Token | undefined {
  const hasLimit = after.some(({ role, phrase }) => role === 'size' && phrase.startsWith('as '))
  return token.phrase === 'as much' && hasLimit ? { ...token, role: 'raise' } : undefined
}

/** "Darker than I'd like" and "there's more reverb than guitar" report the sound as it is now. */
export function isComparisonReport(tokens: Token[], isStatement: boolean): boolean {
  const index = tokens.findIndex(({ phrase }) => phrase === 'than')
  return index >= 0 && (isStatement || hasRole(tokens.slice(index), 'wish'))
}
