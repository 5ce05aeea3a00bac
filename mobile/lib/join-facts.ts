const NO_BREAK_SPACE = '\u00a0'

/** Joins `facts` into one line, which never wraps between a number and its unit. */
export function joinFacts(facts: (string | null)[]): string {
  return facts
    .filter(Boolean)
    .join(' · ')
    .replaceAll(/(\d) (?!·)/g, `$1${NO_BREAK_SPACE}`)
}
