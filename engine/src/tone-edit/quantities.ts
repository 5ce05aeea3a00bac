import { NUMBER_WORDS } from './vocabulary/spellings'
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
const RANGE_PATTERN = /\d[\d.]*(?:-| to )\d[\d.]*(?=k|hz)|between \d[\d.]* and \d[\d.]*/g
const DECADE_PATTERN = /^(19)?[5-9]0s$/
const QUANTITY_PATTERN = /^([+-])?(\d*\.?\d+)([a-z%]*)$/

/** Rewrites each number and its unit as one word, and a range of frequencies as its centre. */
export function joinQuantities(text: string): string {
  return text
    .replace(/(\d),(\d{3})/g, '$1$2')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/\b(\d+)k(\d)\b/g, '$1.$2k')
    .replace(NUMBER_WORD_PATTERN, (_, words: string, unit: string) => NUMBER_WORDS[words] + unit)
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

function formatRangeCentre(range: string): string {
  const [low, high] = (range.match(/[\d.]+/g) ?? []).map(Number)
  return low < high ? String(Number(Math.sqrt(low * high).toPrecision(2))) : range
}
