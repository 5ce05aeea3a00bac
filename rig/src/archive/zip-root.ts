/**
 * The entries below the directory that holds `manifestName`, by their names within it. Safari
 * unpacks a downloaded zip, and zipping the result again adds such a directory.
 */
export function removeRootDirectory<Entry>(
  entries: ReadonlyMap<string, Entry>,
  manifestName: string
): ReadonlyMap<string, Entry> {
  if (entries.has(manifestName)) return entries
  const manifestPath = [...entries.keys()].find((name) => name.split('/').at(-1) === manifestName)
  const root = manifestPath?.slice(0, -manifestName.length) ?? ''
  const entriesInRoot = [...entries].filter(([name]) => name.startsWith(root))
  return new Map(entriesInRoot.map(([name, entry]) => [name.slice(root.length), entry]))
}
