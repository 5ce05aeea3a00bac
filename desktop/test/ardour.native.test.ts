import { cpSync, readFileSync, utimesSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { measureErrorToSignalDecibels } from '../../engine/test/support/measurements'
import { DIST_DIRECTORY, RESOURCE_DIRECTORIES } from '../scripts/layout'
import { createAmpRig, writeLibrary } from './support/library'
import { readFirstChannel, renderReference } from './support/reference-render'
import { createSandbox } from './support/sandbox'
import { createTestSandbox } from './support/test-sandbox'

const ARDOUR_DIRECTORY = '/usr/lib/ardour7'
const SCRIPT_DIRECTORY = join(import.meta.dirname, 'ardour')

describe.each(['LV2', 'VST3'])('the %s in Ardour', (format) => {
  const sandbox = createSandbox()
  const projectDirectory = join(sandbox.home, 'song')
  let results
  let expected

  beforeAll(async () => {
    const rig = await createAmpRig()
    await writeLibrary(sandbox, rig)
    results = await runArdour(sandbox, format, `create_project("${projectDirectory}", "${format}")`)
    expected = await renderReference(sandbox, rig, readFirstChannel(results.dry))
  })
  afterAll(sandbox.dispose)

  function measureError(wavPath) {
    const actual = readFirstChannel(wavPath)
    return measureErrorToSignalDecibels(actual, expected)
  }

  test('bounces what the render command gives', () => {
    expect(measureError(results.wet)).toBeLessThan(-80)
  })

  test('bounces the same from the saved project, on a computer with an empty library', async () => {
    const otherComputer = createTestSandbox()
    await writeLibrary(otherComputer, {})
    const { reopened } = await runArdour(
      otherComputer,
      format,
      `reopen_project("${projectDirectory}")`
    )
    expect(measureError(reopened)).toBeLessThan(-80)
  })
})

/** `ardour7-lua` has no GUI, and so never checks for announcements. */
async function runArdour(sandbox, format, call) {
  const { home, environment, runProgram } = sandbox
  if (format === 'VST3') await installVst3(sandbox)
  else environment.LV2_PATH = join(DIST_DIRECTORY, 'lv2')
  cpSync(
    join(SCRIPT_DIRECTORY, 'guitar-source.lua'),
    join(home, '.config/ardour7/scripts/source.lua')
  )
  writeFileSync(join(home, 'run.lua'), readFileSync(join(SCRIPT_DIRECTORY, 'session.lua')) + call)
  const output = await runProgram('ardour7-lua', 'run.lua')
  const lines = [...output.matchAll(/^result (\w+) (.*)$/gm)]
  if (lines.length === 0) throw new Error(`Ardour printed no result:\n${output}`)
  return Object.fromEntries(lines.map(([, name, value]) => [name, value]))
}

async function installVst3({ home, runProgram }) {
  cpSync(join(DIST_DIRECTORY, 'vst3'), join(home, '.vst3'), { recursive: true })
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
