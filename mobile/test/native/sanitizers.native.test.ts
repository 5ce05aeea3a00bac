import { EngineClient } from '@tonekiln/engine/client/engine-client'
import { execFileSync } from 'node:child_process'
import { join } from 'node:path'
import { describe, expect, onTestFinished, test } from 'vitest'
import { HOST_PROGRAM_DIRECTORY } from '../../../engine/native/test/driver'
import { createFullRig, prepareFullRigFiles } from '../../../engine/test/support/full-rig'
import { createChainPreset, createTestBlock } from '../../../engine/test/support/presets'
import { startTestPhone } from '../support/start-test-phone'

const SWITCH_COUNT = 5

describe.each(['address', 'thread'] as const)('under the %s sanitizer', (sanitizer) => {
  async function startDevice({ shouldAllocate }) {
    const phone = startTestPhone(sanitizer)
    const stream = await phone.openStream()
    onTestFinished(stream.close)
    phone.driver.call('startThreads', [Number(shouldAllocate)])
    return { phone, stream, countAllocations: () => phone.driver.call('stopThreads').result }
  }

  test('the queue delivers every packet between two threads', () => {
    const program = join(HOST_PROGRAM_DIRECTORY, `queue-stress-${sanitizer}`)
    expect(execFileSync(program, { encoding: 'utf8', timeout: 100_000 })).toBe('20000 of 20000')
  })

  test('the callback allocates nothing while presets, MIDI and inserts change', async () => {
    const { phone, stream, countAllocations } = await startDevice({ shouldAllocate: false })
    const loadResource = await prepareFullRigFiles(phone.createTransport)
    const client = new EngineClient(stream.transport, loadResource)
    client.setMuted(false)
    for (let index = 0; index < SWITCH_COUNT; index++) {
      await client.setPreset(createFullRig())
      await client.setPreset(createChainPreset([createTestBlock('volume')]))
    }
    expect(countAllocations()).toBe(0)
  })

  test('the counter detects an allocation in the callback', async () => {
    const { stream, countAllocations } = await startDevice({ shouldAllocate: true })
    await new EngineClient(stream.transport).connection.request([])
    expect(countAllocations()).toBeGreaterThan(0)
  })
})
