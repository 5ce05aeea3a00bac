import { join } from 'node:path'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'
import { BUILD_DIRECTORY } from '../scripts/layout'
import { startJack, WAIT_OPTIONS } from './support/jack'
import { openRequestChannel } from './support/request-channel'
import { createSandbox } from './support/sandbox'

const SOURCE_INDEX = 3

const sandbox = createSandbox()
let driver
let sendRequest
let sendMidi
let device

beforeAll(async () => {
  const jack = await startJack(sandbox)
  driver = sandbox.startProgram(join(BUILD_DIRECTORY, 'test/midi-driver'))
  sendRequest = openRequestChannel(driver)
  sendMidi = jack.startFootController()
  device = await vi.waitUntil(async () => (await sendRequest('list')).inputs[0], WAIT_OPTIONS)
})
afterAll(sandbox.dispose)

function listConnections() {
  return sandbox.runProgram('jack_lsp', '-c', 'Foot')
}

/** JACK lists a port a moment before its client accepts connections. */
function openDevice() {
  return vi.waitUntil(async () => {
    await sendRequest('open', { id: device.id, sourceIndex: SOURCE_INDEX })
    return (await listConnections()).includes('Tonekiln')
  }, WAIT_OPTIONS)
}

test('lists a port under its whole name', () => {
  expect(device.name).toBe('Foot controller:out')
})

test.each([
  ['a Control Change', [0xb0, 11, 64]],
  ['a Program Change', [0xc2, 5]],
  ['a clock tick', [0xf8]],
])('forwards %s with its source', async (_, bytes) => {
  await openDevice()
  sendMidi(bytes)
  await expect.poll(driver.getOutput, WAIT_OPTIONS).toContain(JSON.stringify([SOURCE_INDEX, bytes]))
})

test('disconnects a port that is closed', async () => {
  await openDevice()
  await sendRequest('close')
  await expect.poll(listConnections, WAIT_OPTIONS).not.toContain('Tonekiln')
})

test('refuses a port that is absent', async () => {
  const reply = await sendRequest('open', { id: 'system:Absent', sourceIndex: 0 })
  expect(reply).toEqual({ error: 'There is no device with id system:Absent' })
})
