export type Accent = (typeof ACCENTS)[number]
export type TimeSignature = keyof typeof METERS

export interface Meter {
  pulsesPerBar: number
  /** The tempo counts quarter notes, so this is 2 for a meter of eighths. */
  pulsesPerBeat: number
  accentedPulses: readonly number[]
}

/** In the order of the engine's `PulseAccent`. */
export const ACCENTS = ['silent', 'normal', 'strong'] as const

export const METERS = {
  '2/4': { pulsesPerBar: 2, pulsesPerBeat: 1, accentedPulses: [0] },
  '3/4': { pulsesPerBar: 3, pulsesPerBeat: 1, accentedPulses: [0] },
  '4/4': { pulsesPerBar: 4, pulsesPerBeat: 1, accentedPulses: [0] },
  '5/4': { pulsesPerBar: 5, pulsesPerBeat: 1, accentedPulses: [0] },
  '6/8': { pulsesPerBar: 6, pulsesPerBeat: 2, accentedPulses: [0, 3] },
  '7/8': { pulsesPerBar: 7, pulsesPerBeat: 2, accentedPulses: [0, 2, 4] },
  '9/8': { pulsesPerBar: 9, pulsesPerBeat: 2, accentedPulses: [0, 3, 6] },
  '12/8': { pulsesPerBar: 12, pulsesPerBeat: 2, accentedPulses: [0, 3, 6, 9] },
} satisfies Record<string, Meter>

export const TIME_SIGNATURES = Object.keys(METERS) as TimeSignature[]

export function createDefaultAccents(timeSignature: TimeSignature): Accent[] {
  const { pulsesPerBar, accentedPulses } = METERS[timeSignature]
  return Array.from({ length: pulsesPerBar }, (_, index) =>
    accentedPulses.includes(index) ? 'strong' : 'normal'
  )
}

export function cycleAccent(accents: readonly Accent[], pulseIndex: number): Accent[] {
  return accents.map((accent, index) =>
    index === pulseIndex ? ACCENTS[(ACCENTS.indexOf(accent) + 1) % ACCENTS.length] : accent
  )
}
