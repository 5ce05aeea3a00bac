import { runCommand } from '@tonekiln/engine/node/command-line'
import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { bundleRuntime } from './bundle-runtime'
import { BUILD_DIRECTORY, DESKTOP_DIRECTORY, DIST_DIRECTORY, RESOURCE_DIRECTORIES } from './layout'

const CMAKE_TIMEOUT_MS = 1_200_000
const MOBILE_DIRECTORY = join(DESKTOP_DIRECTORY, '../mobile')
const WEB_DIRECTORY = join(MOBILE_DIRECTORY, 'dist')

await runCommand(buildDesktop)

function buildDesktop(): void {
  if (!existsSync(WEB_DIRECTORY)) throw new Error(`${WEB_DIRECTORY} is missing. Run npm run build.`)
  runCmake(['--preset', 'host', '--log-level=WARNING'])
  runCmake(['--build', BUILD_DIRECTORY])
  addAppResources(join(DIST_DIRECTORY, 'app'))
  const script = bundleRuntime()
  for (const directory of Object.values(RESOURCE_DIRECTORIES)) {
    addPluginResources(join(DIST_DIRECTORY, directory), script)
  }
}

function addAppResources(directory: string): void {
  addSharedResources(directory)
  cpSync(join(MOBILE_DIRECTORY, 'assets/icon.png'), join(directory, 'icon.png'))
}

function addPluginResources(directory: string, script: string): void {
  addSharedResources(directory)
  cpSync(join(BUILD_DIRECTORY, 'tonekiln-editor'), join(directory, 'tonekiln-editor'))
  writeFileSync(join(directory, 'runtime.js'), script)
}

function addSharedResources(directory: string): void {
  rmSync(join(directory, 'web'), { recursive: true, force: true })
  cpSync(WEB_DIRECTORY, join(directory, 'web'), { recursive: true })
}

function runCmake(cmakeArguments: string[]): void {
  execFileSync('cmake', cmakeArguments, {
    cwd: DESKTOP_DIRECTORY,
    stdio: 'inherit',
    timeout: CMAKE_TIMEOUT_MS,
  })
}
