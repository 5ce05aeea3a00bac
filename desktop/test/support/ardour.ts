import { cpSync, readFileSync, renameSync, utimesSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { DIST_DIRECTORY, RESOURCE_DIRECTORIES } from '../../scripts/layout'
import { installWithProbe } from './view'

const ARDOUR_DIRECTORY = '/usr/lib/ardour7'
const SCRIPT_DIRECTORY = join(import.meta.dirname, '../ardour')

/** `ardour7-lua` has no GUI, and so never checks for announcements. */
export async function runArdour(sandbox, format, call) {
  const { home, environment, runProgram } = sandbox
  if (format === 'VST3') await installVst3(sandbox)
  else environment.LV2_PATH = join(DIST_DIRECTORY, 'lv2')
  for (const name of ['guitar-source.lua', 'midi-source.lua']) {
    cpSync(join(SCRIPT_DIRECTORY, name), join(home, '.config/ardour7/scripts', name))
  }
  writeFileSync(join(home, 'run.lua'), readFileSync(join(SCRIPT_DIRECTORY, 'session.lua')) + call)
  const output = await runProgram('ardour7-lua', 'run.lua')
  const lines = [...output.matchAll(/^result (\w+) (.*)$/gm)]
  if (lines.length === 0) throw new Error(`Ardour printed no result:\n${output}`)
  return Object.fromEntries(lines.map(([, name, value]) => [name, value]))
}

/** Opens a project with the VST3 on its master bus, on the sandbox's JACK server. */
export async function startArdourWindow(sandbox) {
  const { home, startProgram } = sandbox
  await runArdour(sandbox, 'VST3', `create_live_project("${home}/song")`)
  // Each of these spares a dialog: the changed device, the first run and the choice of a device.
  const projectPath = join(home, 'song/song.ardour')
  writeFileSync(projectPath, readFileSync(projectPath, 'utf8').replace(/<EngineHints.*/, ''))
  writeFileSync(join(home, '.config/ardour7/.a7'), '')
  cpSync(join(SCRIPT_DIRECTORY, 'config.xml'), join(home, '.config/ardour7/config'))
  return startProgram('ardour', '--no-announcements', '--no-splash', 'song')
}

async function installVst3(sandbox) {
  const { home, runProgram } = sandbox
  renameSync(installWithProbe(sandbox, 'vst3'), join(home, '.vst3'))
  // Ardour ignores a scan that is not at least a second newer than the binary.
  utimesSync(join(home, `.${RESOURCE_DIRECTORIES.vst3}`, '../Tonekiln.so'), 0, 0)
  const scanner = join(ARDOUR_DIRECTORY, 'ardour-vst3-scanner')
  await runProgram(
    'env',
    `LD_LIBRARY_PATH=${ARDOUR_DIRECTORY}`,
    scanner,
    join(home, '.vst3/Tonekiln.vst3')
  )
}
