import { createId } from '@tonekiln/rig/model/fields'

/** Emptied at every start. */
export const TEMPORARY_DIRECTORY = 'temporary'

/** Keeps a name under the common limit of 255 bytes, at four bytes a character. */
const MAX_STEM_LENGTH = 56
const RESERVED_CHARACTERS = /[\u0000-\u001f"*/:<>?\\|]/g

export function createTemporaryPath(): string {
  return `${TEMPORARY_DIRECTORY}/${createId()}`
}

/** Makes a name that contains a user's text valid on every file system. */
export function sanitizeFileName(fileName: string): string {
  const stem = fileName.replace(/\.[\w-]+$/, '')
  const validStem = stem.replace(RESERVED_CHARACTERS, '-').replace(/^[.\s]+/, '')
  const shortStem = Array.from(validStem).slice(0, MAX_STEM_LENGTH).join('')
  return `${shortStem || 'Untitled'}${fileName.slice(stem.length)}`
}
