import { isModulation, isTrait, type Quality } from './qualities'
import { isRole, type Token } from './tokens'
import type { Subject } from './vocabulary/terms'

type SubjectToken = Extract<Token, Subject>

/** What a quality means beside an effect: "less bass in the reverb", "delay level". */
const REVERB_PARTS = {
  sub: 'reverbLows',
  lows: 'reverbLows',
  lowMids: 'reverbLows',
  highs: 'reverbTone',
  top: 'reverbTone',
} as const
const DELAY_PARTS = { highs: 'delayTone', top: 'delayTone', reverbLength: 'delayRepeats' } as const

export const EFFECT_PARTS: Partial<Record<Quality, Partial<Record<Quality, Quality>>>> = {
  reverb: REVERB_PARTS,
  reverbLength: REVERB_PARTS,
  delay: DELAY_PARTS,
  delayRepeats: DELAY_PARTS,
}

/** The subjects that a clause asks to change. */
export function listSubjects(tokens: Token[]): Subject[] {
  const named = tokens.filter((token): token is SubjectToken => token.role === 'subject')
  const part = findEffectPart(named, tokens)
  if (part) return [{ role: 'subject', quality: part }]
  const speed = named.find(({ quality }) => quality === 'speed')
  if (speed) return [speed]
  const specific = omitSubjects(named, ({ quality }) => quality === 'volume')
  // "Treble on the distortion" says where the treble is heard, and "fuzz bass" names the instrument.
  const unlocated = omitSubjects(
    specific,
    (subject) =>
      subject.isRegister || (isLocation(subject, tokens) && subject.quality !== specific[0].quality)
  )
  const hasTrait = unlocated.some(({ quality }) => isTrait(quality))
  const requested = omitSubjects(unlocated, ({ phrase }) => hasTrait && phrase === 'bass')
  return moveSyncToModulation(mergeSubjects(requested))
}

function findEffectPart(subjects: SubjectToken[], tokens: Token[]): Quality | undefined {
  const parts = subjects.filter((subject) => !isLocation(subject, tokens))
  return subjects
    .flatMap((effect) => parts.map(({ quality }) => EFFECT_PARTS[effect.quality]?.[quality]))
    .find(Boolean)
}

/** Omits nothing if no subject would be left. */
function omitSubjects(subjects: SubjectToken[], isOmitted: (subject: SubjectToken) => boolean) {
  return subjects.every(isOmitted) ? subjects : subjects.filter((subject) => !isOmitted(subject))
}

function isLocation(subject: SubjectToken, tokens: Token[]): boolean {
  const index = tokens.indexOf(subject)
  return isRole(tokens[index - 2], 'preposition') && isRole(tokens[index - 1], 'definite')
}

/** Joins "spring" with "reverb". */
function mergeSubjects(subjects: Subject[]): Subject[] {
  const merged = new Map<Quality, Subject>()
  for (const subject of subjects) {
    const earlierValues = merged.get(subject.quality)?.values
    merged.set(
      subject.quality,
      earlierValues ? { ...subject, values: { ...earlierValues, ...subject.values } } : subject
    )
  }
  return [...merged.values()]
}

/** A note value means the delay, unless it stands beside a modulation: "eighth-note tremolo". */
function moveSyncToModulation(subjects: Subject[]): Subject[] {
  const sync = subjects.find(({ values }) => values?.sync)?.values?.sync
  const modulation = subjects.find(({ quality }) => isModulation(quality))
  if (!sync || !modulation) return subjects
  // A rotary speaker cannot follow the tempo.
  return modulation.quality === 'rotary'
    ? [modulation]
    : [{ ...modulation, values: { ...modulation.values, sync } }]
}
