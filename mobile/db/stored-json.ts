/** Returns undefined for damaged JSON, so that one bad row cannot stop the app. */
export function parseStoredJson(body: string): unknown {
  try {
    return JSON.parse(body)
  } catch {
    return undefined
  }
}
