import { decodeWav } from '@tonekiln/engine/audio-file/decode-wav'
import { createOfflineTransport } from '@tonekiln/engine/node/offline-transport'
import { createFrameSource } from '@tonekiln/engine/streaming/paged-audio'
import { setImmediate } from 'node:timers/promises'
import { onTestFinished, vi } from 'vitest'
import { createInlineJobRunner } from '@/services/audio/inline-job-runner'
import type { Services } from '@/services/services'
import { startAudio, stopAudio } from '@/stores/audio-stream'
import { registerEngineBindings } from '@/stores/engine-bindings/register-bindings'
import { loadProUnlock } from '@/stores/pro'
import { useToastStore } from '@/stores/toasts'
import { createFakeHardware } from './fake-hardware'
import { startTestStorage } from './test-storage'

/** Starts a fresh install whose stores drive the real engine, on hardware that the test controls. */
export async function startTestAudio(
  hardware = createFakeHardware(),
  otherServices: Partial<Services> = {}
) {
  const jobs = createInlineJobRunner(createOfflineTransport)
  const storage = await startTestStorage({
    audioDevices: hardware.service,
    audioDecoder: {
      decodeAudio: async (file) => ({
        ...createFrameSource(decodeWav(await file.read(0, file.size)).channels),
        dispose: vi.fn(),
      }),
    },
    jobs,
    purchases: null,
    ...otherServices,
  })
  onTestFinished(registerEngineBindings())
  onTestFinished(stopAudio)
  useToastStore.setState({ toasts: [] })

  async function startStores() {
    loadProUnlock()
    await startAudio()
    await setImmediate()
  }

  async function restart() {
    await stopAudio()
    await storage.restart()
    await startStores()
  }

  await startStores()
  return { ...storage, hardware, jobs, restart }
}
