export interface NoteReading {
  /** Counts semitones as MIDI does: A4 is 69. */
  noteNumber: number
  /** From -50 to 50. */
  cents: number
}

export const STANDARD_REFERENCE_HERTZ = 440
export const MIN_REFERENCE_HERTZ = 410
export const MAX_REFERENCE_HERTZ = 480

const NOTE_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B']
const REFERENCE_NOTE_NUMBER = 69

export function findNearestNote(
  hertz: number,
  referenceHertz = STANDARD_REFERENCE_HERTZ
): NoteReading {
  const semitones = REFERENCE_NOTE_NUMBER + 12 * Math.log2(hertz / referenceHertz)
  const noteNumber = Math.round(semitones)
  return { noteNumber, cents: (semitones - noteNumber) * 100 }
}

export function getNoteName(noteNumber: number): string {
  return NOTE_NAMES[noteNumber % 12]
}

export function getOctave(noteNumber: number): number {
  return Math.floor(noteNumber / 12) - 1
}

export function formatNote(noteNumber: number): string {
  return `${getNoteName(noteNumber)}${getOctave(noteNumber)}`
}
