import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'

export const APP_DIRECTORY = join(import.meta.dirname, '../..')
export const TOOL_TIMEOUT_MS = 900_000

/** Resolves with the program's standard output. */
export async function runProgram(path, programArguments, options = {}) {
  const allOptions = { timeout: TOOL_TIMEOUT_MS, ...options }
  const { stdout } = await promisify(execFile)(path, programArguments, allOptions)
  return stdout
}

/** Runs a command of an installed package. */
export function runTool(cwd, toolArguments, env = {}) {
  const options = { cwd, env: { ...process.env, NODE_ENV: 'production', ...env } }
  return runProgram('npx', ['--no', '--', ...toolArguments], options)
}
