import { listSubjects } from './clause-subjects'
import { applyToSubject } from './describe-subject'
import { REMOVAL_AMOUNT, type Intent } from './intents'
import { isStatement, type Polarity } from './polarity'
import { isEffect } from './qualities'
import {
  COMPLAINT_ROLES,
  hasForm,
  hasPhrase,
  hasRole,
  isRole,
  readSize,
  selectTokens,
  type Token,
} from './tokens'
import { listMoves, type Description, type Moves, type Subject } from './vocabulary/terms'

/** For "get rid of the mud" and "take the edge off". */
const DESCRIPTION_REMOVAL_AMOUNT = 1.5

/** The intents of a clause that is made of subjects and descriptions. */
export function interpretWords(tokens: Token[], polarity: Polarity): Intent[] {
  const subjects = listSubjects(tokens)
  const descriptions = listDescriptions(tokens)
  if (asksForMono(tokens, polarity)) return [createMonoIntent(subjects)]
  const [softened] = listSoftenedNouns(descriptions)
  if (softened && polarity === 'more')
    return interpretMoves(softened.moves, 'less', readSize(tokens) ?? 1)
  if (descriptions.length === 0)
    return subjects.flatMap((subject) => interpretSubject(subject, polarity, tokens))
  const size = readSize(tokens) ?? (polarity === 'remove' ? DESCRIPTION_REMOVAL_AMOUNT : 1)
  const described = descriptions.flatMap((description) => {
    const moves = subjects.length > 0 ? applyToSubject(description, subjects[0]) : description.moves
    return interpretMoves(moves, getOwnPolarity(description, tokens, polarity), size)
  })
  const named = asksForSubject(tokens, polarity) ? subjects.flatMap(requireSubject) : []
  return [...named, ...described]
}

/** "Mono" and "no stereo" name a state. "A bit more mono" is a step towards it. */
function asksForMono(tokens: Token[], polarity: Polarity): boolean {
  if ((readSize(tokens) ?? REMOVAL_AMOUNT) < REMOVAL_AMOUNT) return false
  if (hasPhrase(selectTokens(tokens, 'description'), 'mono', 'monaural'))
    return polarity === 'more' && !hasPhrase(tokens, 'more', 'enough')
  return (
    polarity === 'remove' &&
    selectTokens(tokens, 'subject').some(({ quality }) => quality === 'width')
  )
}

function createMonoIntent(subjects: Subject[]): Intent {
  return { kind: 'mono', quality: subjects.map(({ quality }) => quality).find(isEffect) ?? 'width' }
}

/** "Soften the attack" and "subtler sparkle" ask for less of the noun. */
function listSoftenedNouns(descriptions: Description[]): Description[] {
  const [first, ...others] = descriptions
  const lowersLevel = first?.aspect?.[0] === 'level' && first.aspect[1] < 0
  return lowersLevel && ['verb', 'comparative'].includes(first.form)
    ? others.filter(({ form }) => form === 'noun')
    : []
}

/** In "clean up the mud" and "compress it harder", the word with an aspect only qualifies the other. */
function listDescriptions(tokens: Token[]) {
  const descriptions = selectTokens(tokens, 'description')
  const isQualified = descriptions.some(
    (description) =>
      isFaultNoun(description) || (description.form === 'verb' && !description.aspect)
  )
  if (isQualified)
    return descriptions.filter((description) => isFaultNoun(description) || !description.aspect)
  // "Faster attack" says nothing about the speed of a modulation.
  return hasPhrase(tokens, 'attack')
    ? descriptions.filter(({ aspect }) => aspect?.[0] !== 'speed')
    : descriptions
}

function isFaultNoun({ isFault, form }: Description): boolean {
  return isFault === true && form === 'noun'
}

/** A named fault is unwanted, unless the player asks for it: "more clank". */
function getOwnPolarity(
  description: Description & Token,
  tokens: Token[],
  polarity: Polarity
): Polarity {
  if (polarity === 'less' && isReportedFaint(description, tokens)) return 'more'
  if (polarity !== 'more' || !description.isFault || description.form === 'verb') return polarity
  // "The mids have gone missing" states one lack twice.
  const repeatsLack = hasRole(tokens, 'lack') && description.aspect?.[1] === -1
  if (hasForm(tokens, 'verb') || repeatsLack) return 'less'
  const before = tokens.slice(0, tokens.indexOf(description))
  const isRequested =
    hasRole(tokens, 'lack', 'enough') ||
    (hasRole(tokens, 'raise', 'wish') && !hasRole(before, 'definite'))
  return description.form === 'noun' && !isRequested ? 'less' : 'more'
}

/** "The sparkle is gone" and "the growl is too subtle" complain of too little of the noun. */
function isReportedFaint(description: Description & Token, tokens: Token[]): boolean {
  const following = selectTokens(tokens.slice(tokens.indexOf(description) + 1), 'description')
  return (
    description.form === 'noun' &&
    !description.isFault &&
    following.some(({ aspect }) => aspect?.[1] === -1)
  )
}

function interpretSubject(
  { quality, values }: Subject,
  polarity: Polarity,
  tokens: Token[]
): Intent[] {
  const size = readSize(tokens) ?? (polarity === 'remove' ? REMOVAL_AMOUNT : 1)
  if (isEffect(quality)) {
    if (polarity === 'remove' && size >= REMOVAL_AMOUNT) return [{ kind: 'remove', quality }]
    if (polarity === 'more' && values)
      return [{ kind: 'enable', quality, values, amount: changesKindOnly(tokens) ? 0 : size }]
  }
  return interpretMoves({ [quality]: 1 }, polarity, size)
}

/** "Switch to a plate" and "make the delay a dotted eighth" do not ask for more of the effect. */
function changesKindOnly(tokens: Token[]): boolean {
  const subjectIndex = tokens.findIndex(({ role }) => role === 'subject')
  const isChange = hasRole(tokens, 'change') || isRole(tokens[subjectIndex - 1], 'definite')
  return (
    isChange && !hasRole(tokens, 'raise', 'up', ...COMPLAINT_ROLES) && !hasPhrase(tokens, 'max')
  )
}

function interpretMoves(moves: Moves, polarity: Polarity, size: number): Intent[] {
  return listMoves(moves).flatMap(([quality, weight]): Intent[] => {
    const isImplied = Math.abs(weight) < 1
    if (polarity === 'keep') return isImplied ? [] : [{ kind: 'keep', quality }]
    // "Completely dry" asks for none of the effect.
    if (polarity === 'more' && weight * size < -REMOVAL_AMOUNT && !isImplied && isEffect(quality))
      return [{ kind: 'remove', quality }]
    const amount = weight * size * (polarity === 'more' ? 1 : -1)
    return [{ kind: 'adjust', quality, amount, isImplied }]
  })
}

/** "A slow tremolo" asks for a tremolo. "Slower tremolo" and "the tremolo is slow" do not. */
function asksForSubject(tokens: Token[], polarity: Polarity): boolean {
  const describesExisting =
    hasForm(tokens, 'comparative', 'verb') ||
    isStatement(tokens) ||
    hasRole(tokens, 'denial', ...COMPLAINT_ROLES)
  return polarity === 'more' && !describesExisting
}

function requireSubject({ quality, values = {} }: Subject): Intent[] {
  if (quality === 'gain') return [{ kind: 'adjust', quality, amount: 0.5, isImplied: true }]
  return isEffect(quality) ? [{ kind: 'enable', quality, values, amount: 0 }] : []
}
