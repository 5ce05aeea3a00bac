// tailwind.config.js loads this file in Node, so it imports nothing.

const LIGHT_COLORS = {
  background: '#F4EDE1',
  foreground: '#211913',
  card: '#FDFAF3',
  muted: '#EAE0CF',
  'muted-foreground': '#655949',
  border: '#DACDB7',
  input: '#8C7D69',
  primary: '#AB3A09',
  'primary-foreground': '#FFF9F0',
  accent: '#F9E5D3',
  success: '#40643E',
  warning: '#7D5305',
  destructive: '#AC2230',
  scrim: '#211913',

  amp: '#9A2F33',
  cab: '#765031',
  drive: '#845A00',
  dynamics: '#52661C',
  filter: '#6C4899',
  modulation: '#1E6191',
  pitch: '#973879',
  delay: '#1C6B4E',
  reverb: '#116876',
  utility: '#565C66',
  routing: '#655949',
}

const DARK_COLORS: Colors = {
  background: '#14100D',
  foreground: '#F4EADB',
  card: '#1F1914',
  muted: '#2C241D',
  'muted-foreground': '#B3A490',
  border: '#3B3128',
  input: '#7F705F',
  primary: '#FF8440',
  'primary-foreground': '#1A0F07',
  accent: '#382214',
  success: '#9DBF8F',
  warning: '#E9B951',
  destructive: '#FF8780',
  scrim: '#000000',

  amp: '#E8796E',
  cab: '#CBA174',
  drive: '#E8B546',
  dynamics: '#B0C066',
  filter: '#B398E0',
  modulation: '#76AFE2',
  pitch: '#E08CC2',
  delay: '#6BC399',
  reverb: '#60BFCB',
  utility: '#A7ADB6',
  routing: '#B3A490',
}

export type ColorName = keyof typeof LIGHT_COLORS
export type Colors = Record<ColorName, string>
export type ColorScheme = 'light' | 'dark'

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS }

/** Phones select a bundled font by family alone, so each weight is a family of its own. */
export const FONT_FAMILIES = {
  sans: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  display: 'Fraunces_600SemiBold',
  mono: 'JetBrainsMono_500Medium',
} as const

/** The window width, in points, from which the tab bar becomes a side rail. */
export const WIDE_LAYOUT_WIDTH = 700
/** The widest of the small phones. */
export const NARROW_LAYOUT_WIDTH = 375

/** The red, green and blue channels of a `#RRGGBB` colour, from 0 to 255. */
export function parseColorChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16))
}
