/**
 * The file name of each path. Packs repeat a name for each speaker or sample rate, so it is preceded
 * by those of its directories that not all of its namesakes have.
 */
export function shortenPaths(paths: string[]): string[] {
  const files = paths.map(splitPath)
  const sharedDirectories = new Map<string, Set<string>>()
  for (const { directories, fileName } of files) {
    const shared = sharedDirectories.get(fileName)
    sharedDirectories.set(
      fileName,
      new Set(directories.filter((name) => shared?.has(name) ?? true))
    )
  }
  return files.map(({ directories, fileName }) => {
    const shared = sharedDirectories.get(fileName)
    return [...directories.filter((name) => !shared?.has(name)), fileName].join(' / ')
  })
}

function splitPath(path: string) {
  const segments = path.split('/')
  return { directories: segments.slice(0, -1), fileName: segments[segments.length - 1] }
}
