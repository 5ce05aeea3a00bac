import { spawn } from 'node:child_process'
import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

export type Sandbox = ReturnType<typeof createSandbox>
export type Program = ReturnType<Sandbox['startProgram']>

const PROGRAM_TIMEOUT_SECONDS = '600'
const KILL_DELAY_SECONDS = '3'
const CHECKOUT_ID = createHash('sha256')
  .update(import.meta.url)
  .digest('hex')
  .slice(0, 8)
/** JACK has eight server slots, and only a server of the same name frees that of one that crashed. */
const JACK_SERVER_NAME = `tonekiln-${CHECKOUT_ID}-${process.env.VITEST_POOL_ID ?? 0}`

/** A home directory, and programs that see no display, session bus or JACK server but its own. */
export function createSandbox() {
  const home = mkdtempSync(join(tmpdir(), 'tonekiln-'))
  const stopFunctions: (() => Promise<unknown>)[] = []
  const environment: NodeJS.ProcessEnv = {
    PATH: process.env.PATH,
    HOME: home,
    LANG: 'C.UTF-8',
    DBUS_SESSION_BUS_ADDRESS: `unix:path=${home}/no-bus`,
    DBUS_SYSTEM_BUS_ADDRESS: `unix:path=${home}/no-bus`,
    XDG_RUNTIME_DIR: home,
    GSETTINGS_BACKEND: 'memory',
    NO_AT_BRIDGE: '1',
    JACK_DEFAULT_SERVER: JACK_SERVER_NAME,
    JACK_NO_AUDIO_RESERVATION: '1',
    JACK_NO_START_SERVER: '1',
  }

  function startProgram(command: string, ...commandArguments: (string | number)[]) {
    const limits = ['-k', KILL_DELAY_SECONDS, PROGRAM_TIMEOUT_SECONDS]
    const child = spawn('timeout', [...limits, command, ...commandArguments.map(String)], {
      cwd: home,
      env: environment,
    })
    let output = ''
    child.stdout.on('data', (chunk) => (output += chunk))
    child.stderr.on('data', (chunk) => (output += chunk))
    const exitCode = once(child, 'exit').then(([code]) => code)
    const stop = () => (child.kill(), exitCode)
    stopFunctions.push(stop)
    return { child, exitCode, stop, getOutput: () => output }
  }

  async function runProgram(command: string, ...commandArguments: (string | number)[]) {
    const { child, getOutput } = startProgram(command, ...commandArguments)
    const [exitCode] = await once(child, 'close')
    if (exitCode !== 0) throw new Error(`${command} exited with ${exitCode}:\n${getOutput()}`)
    return getOutput()
  }

  async function dispose() {
    for (const stop of stopFunctions.reverse()) await stop()
    rmSync(home, { recursive: true, force: true, maxRetries: 5 })
  }

  return { home, environment, startProgram, runProgram, dispose }
}
