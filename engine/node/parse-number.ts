/** NaN for blank text, which `Number` would read as 0. */
export function parseNumber(text: string): number {
  return text.trim() === '' ? NaN : Number(text)
}
