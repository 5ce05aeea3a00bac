import { NUMBER_WORDS, POSITION_WORDS } from './vocabulary/spellings'
import type { Quantity } from './vocabulary/terms'

const UNIT_ROWS: [Quantity['unit'], scale: number, names: string[]][] = [
  ['decibels', 1, ['db', 'dbs', 'decibel', 'decibels']],
  ['hertz', 1, ['hz', 'hertz']],
  ['hertz', 1000, ['k', 'khz', 'kilohertz']],
  ['seconds', 0.001, ['ms', 'msec', 'millisecond', 'milliseconds']],
  ['seconds', 1, ['s', 'sec', 'secs', 'second', 'seconds']],
  ['percent', 1, ['%', 'percent']],
]
const UNITS = new Map(
  UNIT_ROWS.flatMap(([unit, scale, names]) => names.map((name) => [name, { unit, scale }] as const))
)
const NO_UNIT = { unit: 'none', scale: 1 } as const

const UNIT = `(${[...UNITS.keys()].join('|')})(?![a-z])`
const NUMBER_WORD_PATTERN = new RegExp(
  `\\b(${Object.keys(NUMBER_WORDS).join('|')})[ -]${UNIT}`,
  'g'
)
const SPACED_UNIT_PATTERN = new RegExp(`(\\d)[ -]+${UNIT}`, 'g')
const POSITION_WORD_PATTERN = new RegExp(
  `\\b(at|to|on) (${Object.keys(POSITION_WORDS).join('|')})(?= *(?:$|[,.;!]|and |but |please|o ?clock|out of))`,
  'g'
)
const CLOCK_PATTERN = /\b(1[0-2]|[1-57-9]) ?o ?clock\b/g
const OUT_OF_TEN_PATTERN = /(\d)(?: out of |\/)(?:10|ten)\b/g
const RATIO_PATTERN = /(\d):1\b/g
const RANGE_PATTERN = /\d[\d.]*(?:-| to )\d[\d.]*(?=k|hz)|between \d[\d.]* and \d[\d.]*/g
const DECADE_PATTERN = /^(19)?[5-9]0s$/
const QUANTITY_PATTERN = /^([+-])?(\d*\.?\d+)([a-z%]*)$/

/** Rewrites each number and its unit as one word, and a range of frequencies as its centre. */
export function joinQuantities(text: string): string {
  return text
    .replace(/\b2 (?=much|many)/g, 'too ')
    .replace(/(\w+) (more|less|extra) (dbs?|decibels?)\b/g, '$1 $3 $2')
    .replace(/\bto (?:about|around|roughly|like) (?=\d)/g, 'to ')
    .replace(/(\d),(\d{3})/g, '$1$2')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/\b(\d+)k(\d)\b/g, '$1.$2k')
    .replace(NUMBER_WORD_PATTERN, (_, words: string, unit: string) => NUMBER_WORDS[words] + unit)
    .replace(
      POSITION_WORD_PATTERN,
      (_, lead: string, word: string) => `${lead} ${POSITION_WORDS[word]}`
    )
    .replace(/\ba (?=db\b|decibel)/g, '1')
    .replace(CLOCK_PATTERN, (_, hour: string) => String(convertHourToPosition(Number(hour))))
    .replace(OUT_OF_TEN_PATTERN, '$1')
    .replace(RATIO_PATTERN, '$1')
    .replace(SPACED_UNIT_PATTERN, '$1$2')
    .replace(RANGE_PATTERN, formatRangeCentre)
}

export function parseQuantity(word: string): Quantity | undefined {
  const [, sign, digits, suffix] = QUANTITY_PATTERN.exec(word) ?? []
  const definition = suffix === '' ? NO_UNIT : UNITS.get(suffix)
  if (!definition || DECADE_PATTERN.test(word)) return undefined
  const value = Number(digits) * definition.scale * (sign === '-' ? -1 : 1)
  return { role: 'quantity', value, unit: definition.unit, isSigned: sign !== undefined }
}

/** A knob turns from 0 at seven o'clock to 10 at five o'clock. */
function convertHourToPosition(hour: number): number {
  return (hour + 5) % 12
}

function formatRangeCentre(range: string): string {
  const [low, high] = (range.match(/[\d.]+/g) ?? []).map(Number)
  return low < high ? String(Number(Math.sqrt(low * high).toPrecision(2))) : range
}
