import { resolve } from 'node:path'
import { fileURLToPath } from 'node:url'

const DEFAULT_DATA_DIRECTORY = fileURLToPath(new URL('../../.data/production', import.meta.url))

/** npm runs scripts in the workspace's directory; INIT_CWD is where the operator typed the path. */
export function resolveOperatorPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path)
}

export function getDataDirectory(environment: NodeJS.ProcessEnv): string {
  return resolveOperatorPath(environment.DATA_DIR || DEFAULT_DATA_DIRECTORY)
}
