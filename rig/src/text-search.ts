/**
 * Returns a filter that keeps the items whose text contains every word of a query, ignoring case,
 * accents and typographic forms. It caches each item's text, so items must be immutable.
 */
export function createTextSearch<Item extends object>(getText: (item: Item) => string) {
  const textCache = new WeakMap<Item, string>()

  function getNormalizedText(item: Item): string {
    const text = textCache.get(item) ?? normalizeText(getText(item))
    textCache.set(item, text)
    return text
  }

  return function searchItems(items: readonly Item[], query: string): Item[] {
    const words = normalizeText(query).split(/\s+/).filter(Boolean)
    return items.filter((item) => {
      // An empty query also fills the cache, so the first key typed does not pay for it.
      const text = getNormalizedText(item)
      return words.every((word) => text.includes(word))
    })
  }
}

export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/×/g, 'x')
    .toLowerCase()
}
