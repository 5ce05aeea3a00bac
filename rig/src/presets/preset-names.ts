import { MAX_NAME_LENGTH } from '../limits'

/** Returns `name`, or `name 2`, `name 3` and so on if one of `items` already has it. */
export function createUniqueName(name: string, items: readonly { name: string }[]): string {
  const usedNames = new Set(items.map((item) => item.name))
  let candidate = name
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber++) {
    candidate = appendNameSuffix(name, ` ${copyNumber}`)
  }
  return candidate
}

/** Shortens `name` if the result would exceed `MAX_NAME_LENGTH`. */
export function appendNameSuffix(name: string, suffix: string): string {
  return name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix
}
