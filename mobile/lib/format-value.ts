import type { ParameterDefinition, Unit } from '@tonekiln/rig/catalog/definition'

const FORMATTERS: Record<Unit, (value: number) => string> = {
  none: (value) => formatNumber(value, Math.abs(value) < 1 && value !== 0 ? 2 : 1),
  percent: (value) => `${formatNumber(value, 0)}%`,
  decibels: (value) => `${formatSigned(value, 1)} dB`,
  hertz: (value) => formatScaled(value, 'Hz', 'kHz'),
  milliseconds: (value) => formatScaled(value, 'ms', 's'),
  seconds: (value) => `${formatSignificant(value)} s`,
  semitones: (value) => `${formatSigned(value, Number.isInteger(value) ? 0 : 1)} st`,
  cents: (value) => `${formatSigned(value, 0)} ct`,
  ratio: (value) => `${formatNumber(value, 1)}:1`,
  pan: formatPan,
}

/** The suffixes accepted after a typed number, each with its factor to the unit. */
const SUFFIX_FACTORS: Record<Unit, Record<string, number>> = {
  none: {},
  percent: { '%': 1 },
  decibels: { db: 1 },
  hertz: { hz: 1, k: 1000, khz: 1000 },
  milliseconds: { ms: 1, s: 1000 },
  seconds: { s: 1, ms: 0.001 },
  semitones: { st: 1 },
  cents: { ct: 1 },
  ratio: { ':1': 1 },
  pan: { l: -1, r: 1 },
}

export function formatValue(unit: Unit, value: number): string {
  return FORMATTERS[unit](value)
}

export function formatParameterValue(parameter: ParameterDefinition, value: number): string {
  if (parameter.kind === 'range') return formatValue(parameter.unit, value)
  if (parameter.kind === 'choice') return parameter.options[value].label
  return value ? 'On' : 'Off'
}

/** Parses text such as `1.2k`, `−3,5 dB` or `L 30`. Returns undefined for any other text. */
export function parseValue(unit: Unit, text: string): number | undefined {
  const normalized = text
    .toLowerCase()
    .replace(/\s/g, '')
    .replace('−', '-')
    .replace(/^([1-9]\d?),(\d{3})(hz|ms)?$/, '$1$2$3')
    .replace(',', '.')
    .replace(/^([lr])(.+)$/, '$2$1')
  if (unit === 'pan' && ['c', 'center', 'centre'].includes(normalized)) return 0
  const match = /^([+-]?(?:\d+\.?\d*|\.\d+))(.*)$/.exec(normalized)
  if (!match) return undefined
  const [, digits, suffix] = match
  const value = Number(digits) * (suffix === '' ? 1 : SUFFIX_FACTORS[unit][suffix])
  return Number.isFinite(value) ? value : undefined
}

function formatNumber(value: number, decimals: number): string {
  const digits = Math.abs(value).toFixed(decimals)
  return value < 0 && Number(digits) > 0 ? `−${digits}` : digits
}

function formatSigned(value: number, decimals: number): string {
  const text = formatNumber(value, decimals)
  return Number(text) > 0 ? `+${text}` : text
}

function formatSignificant(value: number): string {
  if (value >= 99.95) return formatNumber(value, 0)
  return formatNumber(value, value >= 9.995 ? 1 : 2)
}

function formatScaled(value: number, unit: string, thousandfoldUnit: string): string {
  if (value < 999.5) return `${formatSignificant(value)} ${unit}`
  return `${formatSignificant(value / 1000)} ${thousandfoldUnit}`
}

function formatPan(value: number): string {
  const amount = Math.round(Math.abs(value))
  if (amount === 0) return 'Center'
  return `${value < 0 ? 'L' : 'R'} ${amount}`
}
