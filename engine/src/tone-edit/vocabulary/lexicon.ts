import { DESCRIPTION_ENTRIES } from './descriptions'
import { FAULT_ENTRIES } from './faults'
import { GRAMMAR_ENTRIES } from './grammar'
import { SUBJECT_ENTRIES } from './subjects'
import type { Entry } from './terms'

export const LISTED_ENTRIES = [
  ...SUBJECT_ENTRIES,
  ...DESCRIPTION_ENTRIES,
  ...FAULT_ENTRIES,
  ...GRAMMAR_ENTRIES,
]

const LISTED_PHRASES = new Set(LISTED_ENTRIES.map(([phrase]) => phrase))

/** A listed phrase overrides a derived one: "lower" is a verb before it is a comparative. */
export const LEXICON = new Map([
  ...LISTED_ENTRIES,
  ...LISTED_ENTRIES.flatMap(deriveEntries).filter(([phrase]) => !LISTED_PHRASES.has(phrase)),
])

/** The comparative and the noun in -ness of a one-word adjective. */
function deriveEntries([phrase, term]: Entry): Entry[] {
  if (term.role !== 'description' || term.form !== 'adjective' || phrase.includes(' ')) return []
  return [
    [getComparative(phrase), { ...term, form: 'comparative' }],
    [`${phrase.replace(/(...)y$/, '$1i')}ness`, { ...term, form: 'noun' }],
  ]
}

function getComparative(adjective: string): string {
  if (adjective.endsWith('y')) return adjective.replace(/e?y$/, 'ier')
  if (/^[^aeiou]+[aeiou][gmnt]$/.test(adjective)) return `${adjective}${adjective.at(-1)}er`
  return adjective.replace(/e?$/, 'er')
}
