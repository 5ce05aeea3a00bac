import { execFileSync } from 'node:child_process'
import { parseArgs } from 'node:util'
import { runCommand } from '../../node/command-line'
import { NATIVE_DIRECTORY, translateModule } from './translate-module'

const CMAKE_TIMEOUT_MS = 1_200_000

await runCommand(buildNativeEngine)

async function buildNativeEngine(): Promise<void> {
  const { values } = parseArgs({
    options: {
      preset: { type: 'string', default: 'host' },
      target: { type: 'string', multiple: true, default: ['tonekiln_engine'] },
    },
  })
  await translateModule()
  runCmake(['--preset', values.preset, '--log-level=WARNING'])
  runCmake(['--build', `build/${values.preset}`, '--target', ...values.target])
}

function runCmake(cmakeArguments: string[]): void {
  execFileSync('cmake', cmakeArguments, {
    cwd: NATIVE_DIRECTORY,
    stdio: 'inherit',
    timeout: CMAKE_TIMEOUT_MS,
  })
}
