import { isTrait } from './qualities'
import {
  COMPLAINT_ROLES,
  DIRECTION_ROLES,
  hasEffect,
  hasFault,
  hasPhrase,
  hasRole,
  isRole,
  isTopic,
  type Token,
} from './tokens'

const INFLECTION_PATTERN = /^\w+(s|ing)\b/

/**
 * In a report, the verb says what the sound does now: "the lows are building up", "the fuzz loses
 * low end". This rewrites such a clause as the complaint that it makes.
 */
export function rewriteReport(clause: Token[]): Token[] {
  return (
    rewriteMotionReport(clause) ??
    rewriteSideEffectReport(clause) ??
    rewriteCulpritReport(clause) ??
    clause
  )
}

function rewriteMotionReport(clause: Token[]): Token[] | undefined {
  const index = clause.findIndex(isMotion)
  const [before, verb, after] = [clause.slice(0, index), clause[index], clause.slice(index + 1)]
  if (index < 0 || !isReport(before, verb)) return undefined
  const isFalling = !isRole(verb, 'raise', 'up')
  const complaint: Token = { ...verb, role: isFalling ? 'lack' : 'excess' }
  // The subject only causes the change: "the reverb takes away the attack".
  const changesOther = after.some(isTopic) && !hasFault(after) && after[0].phrase !== 'too'
  if (changesOther && before.filter(isTopic).every(isTraitName))
    return [complaint, ...after.filter((token) => !isRole(token, 'excess'))]
  const hasObject = hasRole(after, 'definite', 'pronoun', 'subject', 'description')
  // "The highs are cutting" may mean too many as well as too few.
  const isAmbiguous = verb.phrase === 'cut' && !hasPhrase(after, 'out')
  const isComplaint = hasRole(clause, ...COMPLAINT_ROLES) || (isFalling && hasFault(clause))
  if (hasObject || isAmbiguous || isComplaint) return undefined
  return [...before, complaint, ...after.filter((token) => !isMotion(token))]
}

/** "The chorus thins it out" complains that it is thin. */
function rewriteSideEffectReport(clause: Token[]): Token[] | undefined {
  const index = clause.findIndex(({ role }) => role === 'description')
  const verb = clause[index]
  if (index < 1 || !isTraitName(clause[index - 1]) || !isInflected(verb)) return undefined
  const hasObject =
    isRole(clause[index + 1], 'pronoun', 'definite') || /\b(it|me)\b/.test(verb.phrase)
  return hasObject ? [{ role: 'excess', text: 'too', phrase: 'too' }, verb] : undefined
}

/** "The bass is masking the mids" and "the echoes blur my runs" complain about their first subject. */
function rewriteCulpritReport(clause: Token[]): Token[] | undefined {
  const index = clause.findIndex((token) => token.role === 'excess' || hasFault([token]))
  const before = clause.slice(0, index)
  if (index < 1 || !isRole(clause[index + 1], 'definite', 'pronoun')) return undefined
  const namesCulprit = hasFault([clause[index]]) ? hasEffect(before) : hasRole(before, 'subject')
  if (!namesCulprit || hasRole(before, ...DIRECTION_ROLES, 'wish', 'negation', 'denial'))
    return undefined
  return [...before, { role: 'excess', text: clause[index].text, phrase: 'too' }]
}

function isReport(before: Token[], verb: Token): boolean {
  if (hasRole(before, 'wish', 'adjust', 'praise', 'negation', 'denial')) return false
  const subjectIndex = before.findIndex(
    (token) => isRole(token, 'subject', 'quantity') || hasFault([token])
  )
  if (subjectIndex < 0) return hasPhrase(before, 'it', 'its') && isInflected(verb)
  const hasLinkingVerb = hasRole(before.slice(subjectIndex), 'statement')
  const isParticle = isRole(verb, 'up', 'down') || verb.phrase === 'back'
  const isPluralNoun = verb.text === 'boosts' && !hasRole(before, 'definite')
  // "The repeats pile up".
  const followsPlural = verb.phrase.endsWith(' up') && isRole(before.at(-1), 'subject')
  return (
    isHarm(verb) ||
    followsPlural ||
    (isInflected(verb) && !isPluralNoun) ||
    (hasLinkingVerb && isParticle)
  )
}

function isMotion(token: Token): boolean {
  return isRole(token, 'raise', 'lower', 'up', 'down', 'remove') || isHarm(token)
}

function isHarm(token: Token): boolean {
  return hasPhrase([token], 'is killing', 'are killing')
}

export function isInflected({ text, phrase }: Token): boolean {
  return text !== phrase && INFLECTION_PATTERN.test(text) && !INFLECTION_PATTERN.test(phrase)
}

function isTraitName(token: Token): boolean {
  return token.role === 'subject' && isTrait(token.quality)
}
