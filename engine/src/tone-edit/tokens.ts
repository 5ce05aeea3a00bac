import { DECIBELS_PER_AMOUNT } from './intents'
import { isEffect } from './qualities'
import type { Form, Quantity, Term } from './vocabulary/terms'

/** `text` is what was typed, and `phrase` is the vocabulary's spelling of it. */
export type Token = Term & { text: string; phrase: string }
export type QuantityToken = Extract<Token, Quantity>
export type Role = Token['role']

/** The words that ask for a move, as opposed to those that complain. */
export const DIRECTION_ROLES: Role[] = ['raise', 'lower', 'up', 'down', 'less', 'remove', 'replace']
export const COMPLAINT_ROLES: Role[] = ['excess', 'lack', 'enough']

const PERCENT_PER_AMOUNT = 25

export function isRole(token: Token | undefined, ...roles: Role[]): boolean {
  return token !== undefined && roles.includes(token.role)
}

export function hasRole(tokens: Token[], ...roles: Role[]): boolean {
  return tokens.some(({ role }) => roles.includes(role))
}

export function hasPhrase(tokens: Token[], ...phrases: string[]): boolean {
  return tokens.some(({ phrase }) => phrases.includes(phrase))
}

export function selectTokens<Selected extends Role>(tokens: Token[], role: Selected) {
  return tokens.filter((token): token is Extract<Token, { role: Selected }> => token.role === role)
}

export function hasForm(tokens: Token[], ...forms: Form[]): boolean {
  return selectTokens(tokens, 'description').some(({ form }) => forms.includes(form))
}

export function hasFault(tokens: Token[]): boolean {
  return selectTokens(tokens, 'description').some(({ isFault }) => isFault)
}

export function hasEffect(tokens: Token[]): boolean {
  return selectTokens(tokens, 'subject').some(({ quality }) => isEffect(quality))
}

/** Whether the token says what to change, and not how. */
export function isTopic(token: Token): boolean {
  if (token.role === 'quantity') return token.unit === 'hertz'
  return isRole(token, 'subject', 'description', 'parameter', 'lowCut', 'highCut')
}

export function isBoundary(token: Token): boolean {
  return isRole(token, 'separator', 'conjunction', 'without')
}

export function findValue(tokens: Token[], unit: Quantity['unit']): number | undefined {
  return selectTokens(tokens, 'quantity').find((quantity) => quantity.unit === unit)?.value
}

/** The amount that a number or a word such as "slightly" gives. */
export function readSize(tokens: Token[]): number | undefined {
  const decibels = findValue(tokens, 'decibels')
  if (decibels !== undefined) return Math.abs(decibels) / DECIBELS_PER_AMOUNT
  const percent = findValue(tokens, 'percent')
  if (percent !== undefined) return Math.abs(percent) / PERCENT_PER_AMOUNT
  return selectTokens(tokens, 'size').at(-1)?.amount
}

/** Starts a new group at each token for which `startsGroup` holds. */
export function splitTokens(
  tokens: Token[],
  startsGroup: (token: Token, group: Token[], following: Token[]) => boolean
): Token[][] {
  const groups: Token[][] = [[]]
  tokens.forEach((token, index) => {
    if (startsGroup(token, groups[groups.length - 1], tokens.slice(index + 1))) groups.push([])
    groups[groups.length - 1].push(token)
  })
  return groups
}
