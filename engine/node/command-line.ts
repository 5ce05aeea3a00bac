import { readFile, writeFile } from 'node:fs/promises'
import { resolve } from 'node:path'
import { UserError } from '@tonekiln/rig/user-error'

/** Runs a command. A failure exits with 1 and its reason on standard error, without a stack trace. */
export async function runCommand(
  main: (argumentList: string[]) => void | Promise<void>
): Promise<void> {
  try {
    await main(process.argv.slice(2))
  } catch (error) {
    console.error(error instanceof Error ? error.message : error)
    process.exitCode = 1
  }
}

/** Reads and parses a file. A failure of either names the file. */
export async function parseFile<Result>(
  path: string,
  parse: (bytes: Uint8Array) => Result | Promise<Result>
): Promise<Result> {
  try {
    return await parse(await readFile(resolvePath(path)))
  } catch (cause) {
    throw new UserError(`${path}: ${cause instanceof Error ? cause.message : cause}`, { cause })
  }
}

export function writeOutputFile(path: string, bytes: Uint8Array): Promise<void> {
  return writeFile(resolvePath(path), bytes)
}

/** npm runs scripts in the repository's root, and passes the caller's directory as `INIT_CWD`. */
export function resolvePath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path)
}
