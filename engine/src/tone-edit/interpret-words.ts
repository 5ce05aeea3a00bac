import { hasRole, selectTokens, type Polarity } from './clauses'
import { DECIBELS_PER_AMOUNT, type Intent } from './intents'
import { isTrait, isZone, TRAITS, ZONES, type Quality } from './qualities'
import type { Token } from './tokenize'
import type { Aspect, Description, Moves, Subject } from './vocabulary/terms'

/** For "no bass" and "no gain", which cannot be turned off. */
const REMOVAL_AMOUNT = 2.5
const PERCENT_PER_AMOUNT = 25
const ZONE_ORDER = Object.keys(ZONES)

/** What "longer" and "faster" move for subjects that have a control for it. */
const ASPECT_MOVES: Record<Aspect[0], Partial<Record<Quality, Moves>>> = {
  level: { delayRepeats: { delay: 1 } },
  length: { reverb: { reverbLength: 1 }, ambience: { reverbLength: 1 }, delay: { delayTime: 1 } },
  speed: {
    delay: { delayTime: -1 },
    delayRepeats: { delayTime: -1 },
    delayTime: { delayTime: -1 },
    reverbLength: { reverbLength: -1 },
  },
}
const TONE_TRAITS: Partial<Record<Quality, Quality>> = {
  reverb: 'reverbTone',
  reverbLength: 'reverbTone',
  delay: 'delayTone',
  delayRepeats: 'delayTone',
}

/** The intents of a clause that is made of subjects and descriptions. */
export function interpretWords(tokens: Token[], polarity: Polarity): Intent[] {
  const subjects = listSubjects(tokens)
  const descriptions = listDescriptions(tokens)
  const size = readSize(tokens)
  if (descriptions.length === 0)
    return subjects.flatMap((subject) => interpretSubject(subject, polarity, size))
  const described = descriptions.flatMap((description) => {
    const moves =
      subjects.length > 0 ? applyToSubject(description, subjects[0].quality) : description.moves
    return interpretMoves(moves, getOwnPolarity(description, tokens, polarity), size)
  })
  const named = asksForSubject(tokens, polarity) ? subjects.flatMap(requireSubject) : []
  return [...named, ...described]
}

/** Joins "spring" with "reverb", and drops "level" from "delay level". */
export function listSubjects(tokens: Token[]): Subject[] {
  const subjects = new Map<Quality, Subject>()
  for (const subject of selectTokens(tokens, 'subject')) {
    const earlierValues = subjects.get(subject.quality)?.values
    subjects.set(
      subject.quality,
      earlierValues ? { ...subject, values: { ...earlierValues, ...subject.values } } : subject
    )
  }
  const speed = subjects.get('speed')
  if (subjects.size > 1) subjects.delete('volume')
  return speed ? [speed] : moveSyncToModulation([...subjects.values()])
}

/** A note value means the delay, unless it stands beside a modulation: "eighth-note tremolo". */
function moveSyncToModulation(subjects: Subject[]): Subject[] {
  const sync = subjects.find(({ values }) => values?.sync)?.values?.sync
  const modulation = subjects.find(
    ({ quality }) => isTrait(quality) && TRAITS[quality].measure === 'movement'
  )
  if (!sync || !modulation) return subjects
  // A rotary speaker cannot follow the tempo.
  return modulation.quality === 'rotary'
    ? [modulation]
    : [{ ...modulation, values: { ...modulation.values, sync } }]
}

/** In "clean up the mud" and "smooth the fizz", the fault says what to change. */
function listDescriptions(tokens: Token[]): Description[] {
  const descriptions = selectTokens(tokens, 'description')
  const faults = descriptions.filter(({ isFault, form }) => isFault && form === 'noun')
  return faults.length > 0 ? faults : descriptions
}

function getOwnPolarity(
  { isFault, form }: Description,
  tokens: Token[],
  polarity: Polarity
): Polarity {
  const isUnwanted = isFault && form === 'noun' && !hasRole(tokens, 'raise', 'lack', 'enough')
  return isUnwanted && polarity === 'more' ? 'less' : polarity
}

function readSize(tokens: Token[]): number | undefined {
  for (const { unit, value } of selectTokens(tokens, 'quantity')) {
    if (unit === 'decibels') return Math.abs(value) / DECIBELS_PER_AMOUNT
    if (unit === 'percent') return Math.abs(value) / PERCENT_PER_AMOUNT
  }
  return selectTokens(tokens, 'size').at(-1)?.amount
}

function interpretSubject(
  { quality, values }: Subject,
  polarity: Polarity,
  size?: number
): Intent[] {
  if (isTrait(quality) && TRAITS[quality].isEffect) {
    if (polarity === 'remove' && (size === undefined || size > REMOVAL_AMOUNT))
      return [{ kind: 'remove', quality }]
    if (polarity === 'more' && values)
      return [{ kind: 'enable', quality, values, amount: size ?? 1 }]
  }
  return interpretMoves({ [quality]: 1 }, polarity, size)
}

function interpretMoves(moves: Moves, polarity: Polarity, size?: number): Intent[] {
  const magnitude = size ?? (polarity === 'remove' ? REMOVAL_AMOUNT : 1)
  return listMoves(moves).flatMap(([quality, weight]): Intent[] => {
    const isImplied = Math.abs(weight) < 1
    if (polarity === 'keep') return isImplied ? [] : [{ kind: 'keep', quality }]
    const amount = weight * magnitude * (polarity === 'more' ? 1 : -1)
    return [{ kind: 'adjust', quality, amount, isImplied }]
  })
}

/** "A slow tremolo" asks for a tremolo. "Slower tremolo" and "the tremolo is slow" do not. */
function asksForSubject(tokens: Token[], polarity: Polarity): boolean {
  const isComparative = selectTokens(tokens, 'description').some(
    ({ form }) => form === 'comparative'
  )
  return polarity === 'more' && !isComparative && !hasRole(tokens, 'statement', 'enough', 'lack')
}

function requireSubject({ quality, values = {} }: Subject): Intent[] {
  if (quality === 'gain') return [{ kind: 'adjust', quality, amount: 0.5, isImplied: true }]
  return isTrait(quality) && TRAITS[quality].isEffect
    ? [{ kind: 'enable', quality, values, amount: 1 }]
    : []
}

/** Narrows what a description moves to the subject that it describes. */
function applyToSubject({ moves, aspect }: Description, subject: Quality): Moves {
  if (aspect) {
    const [name, direction] = aspect
    const aspectMoves = ASPECT_MOVES[name][subject] ?? { [name === 'speed' ? 'speed' : subject]: 1 }
    return Object.fromEntries(
      listMoves(aspectMoves).map(([quality, weight]) => [quality, weight * direction])
    )
  }
  const toneTrait = TONE_TRAITS[subject]
  const brightness = moves.highs ?? moves.top
  if (toneTrait && brightness) return { [toneTrait]: Math.sign(brightness) }
  if (!isZone(subject)) return moves
  const isNeighbor = (quality: Quality) =>
    isZone(quality) && Math.abs(ZONE_ORDER.indexOf(quality) - ZONE_ORDER.indexOf(subject)) <= 1
  const nearbyMoves = listMoves(moves).filter(([quality]) => isNeighbor(quality))
  if (nearbyMoves.length === 0) return moves
  const largestWeight = Math.max(...nearbyMoves.map(([, weight]) => Math.abs(weight)))
  return Object.fromEntries(
    nearbyMoves.map(([quality, weight]) => [quality, weight / largestWeight])
  )
}

function listMoves(moves: Moves) {
  return Object.entries(moves) as [Quality, number][]
}
