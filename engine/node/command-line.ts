import { access, constants, readFile, stat, writeFile } from 'node:fs/promises'
import { dirname, resolve } from 'node:path'
import { getSystemErrorMap } from 'node:util'
import { MEGABYTE } from '@tonekiln/rig/limits'
import { UserError } from '@tonekiln/rig/user-error'

/** The most that `readFile` returns. */
const MAX_FILE_BYTES = 2047 * MEGABYTE
const DIRECTORY_MESSAGE = 'This is a directory, not a file.'
const HELP_OPTIONS = ['--help', '-h']

/** Runs a command. A failure exits with 1 and its reason on standard error, without a stack trace. */
export async function runCommand(
  main: (argumentList: string[]) => void | Promise<void>,
  usage?: string
): Promise<void> {
  const argumentList = process.argv.slice(2)
  if (usage && HELP_OPTIONS.some((option) => argumentList.includes(option))) {
    return console.log(usage)
  }
  try {
    await main(argumentList)
  } catch (error) {
    const { code, path } = error as NodeJS.ErrnoException
    console.error(path ? `${path}: ${describeError(error)}` : describeError(error))
    if (usage && code?.startsWith('ERR_PARSE_ARGS')) console.error(usage)
    process.exitCode = 1
  }
}

/** Reads and parses a file. A failure of either names the file. */
export function parseFile<Result>(
  path: string,
  parse: (bytes: Uint8Array) => Result | Promise<Result>,
  maxBytes = MAX_FILE_BYTES
): Promise<Result> {
  return runFileTask(path, async (absolutePath) => {
    if ((await stat(absolutePath)).size > maxBytes) {
      throw new UserError(`This file is too large. Limit: ${maxBytes / MEGABYTE} MB`)
    }
    return parse(await readFile(absolutePath))
  })
}

/** Refuses an `outputPath` that cannot be written, or that is one of `inputPaths`. */
export function checkOutputPath(outputPath: string, inputPaths: string[]): Promise<void> {
  return runFileTask(outputPath, async (absolutePath) => {
    const [output, ...inputs] = await Promise.all([outputPath, ...inputPaths].map(findStats))
    if (output?.isDirectory()) throw new UserError(DIRECTORY_MESSAGE)
    if (output && inputs.some((input) => input?.dev === output.dev && input.ino === output.ino)) {
      throw new UserError('The output would overwrite an input. Give it another name.')
    }
    await access(output ? absolutePath : dirname(absolutePath), constants.W_OK)
  })
}

export function writeOutputFile(path: string, bytes: Uint8Array): Promise<void> {
  return runFileTask(path, (absolutePath) => writeFile(absolutePath, bytes))
}

/** npm runs scripts in the repository's root, and passes the caller's directory as `INIT_CWD`. */
export function resolvePath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path)
}

/** A failure of `task` names the file as the user typed it. */
async function runFileTask<Result>(path: string, task: (absolutePath: string) => Promise<Result>) {
  try {
    return await task(resolvePath(path))
  } catch (cause) {
    throw new UserError(`${path}: ${describeError(cause)}`, { cause })
  }
}

/** Inode numbers can exceed the precision of a `number`. */
function findStats(path: string) {
  return stat(resolvePath(path), { bigint: true }).catch(() => undefined)
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error)
  const { code, errno = 0, message }: NodeJS.ErrnoException = error
  return code === 'EISDIR' ? DIRECTORY_MESSAGE : (getSystemErrorMap().get(errno)?.[1] ?? message)
}
