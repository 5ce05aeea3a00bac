import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

export const ENGINE_DIRECTORY = join(import.meta.dirname, '..')
export const BUILD_DIRECTORY = join(ENGINE_DIRECTORY, 'build')
export const PUBLIC_DIRECTORY = join(ENGINE_DIRECTORY, '../mobile/public/engine')

/** The sorted names, without `suffix`, of the matching files in a directory of the engine. */
export function listFileNames(directory: string, suffix: string, recursive = false): string[] {
  const path = join(ENGINE_DIRECTORY, directory)
  if (!existsSync(path)) return []
  return readdirSync(path, { recursive, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith(suffix))
    .map((fileName) => fileName.slice(0, -suffix.length))
    .sort()
}

/** The SHA-256 of all TypeScript files under some directories of the engine, and of `extraPaths`. */
export function hashSources(directories: string[], extraPaths: string[] = []): string {
  const paths = directories.flatMap((directory) =>
    listFileNames(directory, '.ts', true).map((name) =>
      join(ENGINE_DIRECTORY, directory, `${name}.ts`)
    )
  )
  const hash = createHash('sha256')
  for (const path of [...paths, ...extraPaths]) hash.update(readFileSync(path))
  return hash.digest('hex')
}

export function hasContents(path: string, contents: string | Uint8Array): boolean {
  return existsSync(path) && readFileSync(path).equals(Buffer.from(contents))
}

/** Leaves an unchanged file alone, so that file watchers stay idle. */
export function writeIfChanged(path: string, contents: string | Uint8Array): void {
  if (hasContents(path, contents)) return
  mkdirSync(dirname(path), { recursive: true })
  writeFileSync(path, contents)
}
