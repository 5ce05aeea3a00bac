import { expect, onTestFinished, test, vi } from 'vitest'
import { createDeviceWatcher } from '@/services/desktop/device-watcher'

const SEVERAL_POLLS_MS = 10_000

test('an unchanged device list is not reported', async () => {
  const { listener } = await startWatching()
  await vi.advanceTimersByTimeAsync(SEVERAL_POLLS_MS)
  expect(listener).not.toHaveBeenCalled()
})

test('a removed device is reported once', async () => {
  const { fetchDevices, listener } = await startWatching()
  fetchDevices.mockResolvedValue([])
  await vi.advanceTimersByTimeAsync(SEVERAL_POLLS_MS)
  expect(listener).toHaveBeenCalledOnce()
})

test('a device that was listed as absent and returned before the next poll is reported', async () => {
  const { fetchDevices, watcher, listener } = await startWatching()
  fetchDevices.mockResolvedValueOnce([])
  await watcher.listDevices()
  await vi.advanceTimersByTimeAsync(SEVERAL_POLLS_MS)
  expect(listener).toHaveBeenCalledOnce()
})

test('a loss that only a stream has seen is reported', async () => {
  const { watcher, listener } = await startWatching()
  watcher.recordChange()
  await vi.advanceTimersByTimeAsync(SEVERAL_POLLS_MS)
  expect(listener).toHaveBeenCalledOnce()
})

test('polling continues after a listing fails', async () => {
  const { fetchDevices, listener } = await startWatching()
  fetchDevices.mockRejectedValueOnce(new Error('The listing failed')).mockResolvedValue([])
  await vi.advanceTimersByTimeAsync(SEVERAL_POLLS_MS)
  expect(listener).toHaveBeenCalledOnce()
})

async function startWatching() {
  vi.useFakeTimers()
  onTestFinished(() => void vi.useRealTimers())
  const fetchDevices = vi.fn().mockResolvedValue(['interface'])
  const watcher = createDeviceWatcher(fetchDevices)
  const listener = vi.fn()
  onTestFinished(watcher.subscribeToDeviceChanges(listener))
  await vi.advanceTimersByTimeAsync(0)
  return { fetchDevices, watcher, listener }
}
