import { getServices } from '@/services/services'
import { startAudio } from '@/stores/audio-stream'
import { linkToInstance } from '@/stores/daw/instance-link'
import { registerEngineBindings } from '@/stores/engine-bindings/register-bindings'
import { loadStorage } from '@/stores/load-storage'
import { startMidi } from '@/stores/midi/devices'
import { loadOnboardingFlag, useHasOnboarded } from '@/stores/onboarding'
import { followOtherWriters } from '@/stores/other-writers'
import { prunePreparedResources } from '@/stores/prepared-resources'
import { loadProUnlock, refreshPurchase } from '@/stores/pro'
import { followSongTracks } from '@/stores/setlists/playback'
import { isDawEditor } from './is-daw-editor'
import { startCloud } from './start-cloud'

/** Keeps the scan of the cache out of the time to the first sound. */
const CACHE_PRUNE_DELAY_MS = 30_000

let pendingStart: Promise<void> | undefined

/** Resolves once the screens can be shown. It starts the app once, and retries after a failure. */
export function startApp(): Promise<void> {
  pendingStart ??= loadData().then(startFeatures, (error: unknown) => {
    pendingStart = undefined
    throw error
  })
  return pendingStart
}

async function loadData(): Promise<void> {
  await Promise.all([loadStorage(), loadOnboardingFlag()])
  loadProUnlock()
  const { callPluginInstance } = getServices()
  if (callPluginInstance) await linkToInstance(callPluginInstance)
}

function startFeatures(): void {
  if (getServices().hasOtherWriters) followOtherWriters()
  // The DAW has the devices, and the desktop app does the syncing.
  if (isDawEditor()) return
  registerEngineBindings()
  // Onboarding explains the permission prompt before it starts audio.
  if (useHasOnboarded.getState()) void startAudio()
  startMidi()
  followSongTracks()
  startCloud()
  refreshPurchase().catch(logBackgroundError)
  setTimeout(() => prunePreparedResources().catch(logBackgroundError), CACHE_PRUNE_DELAY_MS)
}

function logBackgroundError(error: unknown): void {
  console.warn('A start-up task failed', error)
}
