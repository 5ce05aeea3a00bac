import { runCommand } from '@tonekiln/engine/node/command-line'
import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, rmSync, writeFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { bundleRuntime } from './bundle-runtime'
import {
  BUILD_DIRECTORY,
  DESKTOP_DIRECTORY,
  DIST_DIRECTORY,
  NOTICES_FILE_NAME,
  RESOURCE_DIRECTORIES,
} from './layout'
import { collectThirdPartyNotices } from './third-party-notices'

const CMAKE_TIMEOUT_MS = 1_200_000
const MOBILE_DIRECTORY = join(DESKTOP_DIRECTORY, '../mobile')
const WEB_DIRECTORY = join(MOBILE_DIRECTORY, 'dist')
const PLUGIN_PROGRAM_PATHS = [
  join(BUILD_DIRECTORY, 'tonekiln-editor'),
  join(BUILD_DIRECTORY, 'tonekiln-rack'),
  join(DIST_DIRECTORY, 'app/tonekiln-scanner'),
]

await runCommand(buildDesktop)

function buildDesktop(): void {
  if (!existsSync(WEB_DIRECTORY)) throw new Error(`${WEB_DIRECTORY} is missing. Run npm run build.`)
  runCmake(['--preset', 'host', '--log-level=WARNING'])
  runCmake(['--build', BUILD_DIRECTORY])
  const notices = collectThirdPartyNotices()
  for (const directory of ['app', ...Object.values(RESOURCE_DIRECTORIES)]) {
    addSharedResources(join(DIST_DIRECTORY, directory), notices)
  }
  cpSync(join(MOBILE_DIRECTORY, 'assets/icon.png'), join(DIST_DIRECTORY, 'app/icon.png'))
  const script = bundleRuntime()
  for (const directory of Object.values(RESOURCE_DIRECTORIES)) {
    addPluginResources(join(DIST_DIRECTORY, directory), script)
  }
}

function addPluginResources(directory: string, script: string): void {
  for (const path of PLUGIN_PROGRAM_PATHS) cpSync(path, join(directory, basename(path)))
  writeFileSync(join(directory, 'runtime.js'), script)
}

function addSharedResources(directory: string, notices: string): void {
  rmSync(join(directory, 'web'), { recursive: true, force: true })
  cpSync(WEB_DIRECTORY, join(directory, 'web'), { recursive: true })
  writeFileSync(join(directory, NOTICES_FILE_NAME), notices)
}

function runCmake(cmakeArguments: string[]): void {
  execFileSync('cmake', cmakeArguments, {
    cwd: DESKTOP_DIRECTORY,
    stdio: 'inherit',
    timeout: CMAKE_TIMEOUT_MS,
  })
}
