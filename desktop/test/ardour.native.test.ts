import { join } from 'node:path'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { measureErrorToSignalDecibels } from '../../engine/test/support/measurements'
import { createTestBlock } from '../../engine/test/support/presets'
import { runArdour } from './support/ardour'
import { createAmpRig, writeLibrary } from './support/library'
import { createGainPreset } from './support/presets'
import { readFirstChannel, renderReference } from './support/reference-render'
import { createSandbox } from './support/sandbox'
import { createTestSandbox } from './support/test-sandbox'

describe.each(['LV2', 'VST3'])('the %s in Ardour', (format) => {
  const sandbox = createSandbox()
  const projectDirectory = join(sandbox.home, 'song')
  let results
  let expected

  beforeAll(async () => {
    const rig = await createAmpRig()
    // It follows CC 11, which a VST3 host stores and restores as a parameter.
    rig.presets[0].paths[0].blocks.push(createTestBlock('volume'))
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

test('the VST3 follows a program change with its editor never opened, and ignores aftertouch', async () => {
  const sandbox = createTestSandbox()
  await writeLibrary(sandbox, { presets: [0, -20, -12].map((level) => createGainPreset(level)) })
  const { wet } = await runArdour(
    sandbox,
    'VST3',
    `select_program("${sandbox.home}/song", "Preset 2")`
  )
  expect(readFirstChannel(wet).at(-1)).toBeCloseTo(0.01, 4)
})
