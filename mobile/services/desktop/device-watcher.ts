import isEqual from 'fast-deep-equal'

/** Neither RtAudio nor RtMidi announces a change. */
const POLL_INTERVAL_MS = 1500

/** Every listing counts changes, since a device can leave and return between two polls. */
export function createDeviceWatcher<Devices>(fetchDevices: () => Promise<Devices>) {
  let knownDevices: Devices | undefined
  let changeCount = 0

  async function listDevices(): Promise<Devices> {
    const devices = await fetchDevices()
    if (knownDevices && !isEqual(devices, knownDevices)) changeCount++
    knownDevices = devices
    return devices
  }

  function subscribeToDeviceChanges(listener: () => void): () => void {
    let isWatching = true

    async function pollDevices() {
      let reportedCount = changeCount
      while (isWatching) {
        await listDevices().catch(console.error)
        if (isWatching && changeCount !== reportedCount) listener()
        reportedCount = changeCount
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
      }
    }

    void pollDevices()
    return () => (isWatching = false)
  }

  /** For a loss that a stream has seen, and that no listing may ever show. */
  function recordChange(): void {
    changeCount++
  }

  return { listDevices, subscribeToDeviceChanges, recordChange }
}
