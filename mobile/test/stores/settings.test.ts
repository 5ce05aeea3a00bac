import { FX_LOOP, GLOBAL_BPM, WET_DUCK } from '@tonekiln/rig/model/settings'
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest'
import { listRecords, saveRecord } from '@/stores/records'
import { getSetting, saveSetting, subscribeToSetting } from '@/stores/settings'
import { startTestStorage } from '../support/test-storage'

const FX_LOOP_CHANNELS = { sendCh: 3, returnCh: 2 }

let storage
beforeEach(async () => {
  storage = await startTestStorage()
})

test('settings of both scopes survive a restart', async () => {
  await saveSetting(GLOBAL_BPM, 90)
  await saveSetting(FX_LOOP, FX_LOOP_CHANNELS)
  await storage.restart()
  expect([getSetting(GLOBAL_BPM), getSetting(FX_LOOP)]).toEqual([90, FX_LOOP_CHANNELS])
})

test('an install setting is not a record, so no backup or sync carries it', async () => {
  await saveSetting(FX_LOOP, FX_LOOP_CHANNELS)
  expect(listRecords('setting')).toEqual([])
})

test('a burst of values is visible at once and written once', async () => {
  const saves = [91, 92, 93].map((tempo) => saveSetting(GLOBAL_BPM, tempo))
  expect(getSetting(GLOBAL_BPM)).toBe(93)
  await Promise.all(saves)
  const row = storage.connection.prepare("SELECT * FROM outbox WHERE kind = 'setting'").get()
  expect(row.pending_version).toBe(1)
})

test('a failed write withdraws the value', async () => {
  await saveSetting(GLOBAL_BPM, 90)
  storage.connection.pragma('query_only = ON')
  await expect(saveSetting(GLOBAL_BPM, 100)).rejects.toThrow("Couldn't save")
  expect(getSetting(GLOBAL_BPM)).toBe(90)
})

test('an invalid stored value reads as the default', async () => {
  await saveRecord('setting', { id: GLOBAL_BPM.key, value: 'fast', updatedAt: 0 })
  expect(getSetting(GLOBAL_BPM)).toBe(GLOBAL_BPM.defaultValue)
})

test('a subscriber is called once for each change of its setting', async () => {
  const listener = vi.fn()
  onTestFinished(subscribeToSetting(WET_DUCK, listener))
  const value = { ...WET_DUCK.defaultValue, depthDb: 20 }
  await saveSetting(WET_DUCK, value)
  await saveSetting(GLOBAL_BPM, 90)
  expect(listener.mock.calls).toEqual([[value]])
})
