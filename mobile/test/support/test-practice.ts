import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { PracticeAction } from '@tonekiln/engine/protocol/practice'
import { vi } from 'vitest'
import { measurePeak } from '../../../engine/test/support/measurements'
import { createSine } from '../../../engine/test/support/signals'
import { startTestAudio } from './test-audio'
import { createPickedFile } from './test-storage'
import { setMuted } from '@/stores/audio'
import { importTracks } from '@/stores/practice/backing-import'
import { performAction, usePracticeStatus } from '@/stores/practice/engine-status'
import { storedLoops } from '@/stores/practice/loops'
import { setAccountUnlock } from '@/stores/pro'

export const TONE = createSine(440, { seconds: 1, amplitude: 0.2 })
export const SONG_FILE = createPickedFile(
  'Song.wav',
  encodeWav({ sampleRate: 48_000, channels: [TONE] })
)
export const WAIT_OPTIONS = { timeout: 20_000, interval: 5 }

/** A playing app. `waitUntil` renders silence until its predicate, given the output peak, holds. */
export async function startPractice({ isPro = false, ...services } = {}) {
  const app = await startTestAudio(undefined, services)
  await setMuted(false)
  await setAccountUnlock(isPro)
  await Promise.all(storedLoops.map((loop) => loop.load(48_000)))
  const listen = async () => measurePeak((await app.hardware.render(new Float32Array(2400)))[0])
  const waitUntil = (isDone) => vi.waitUntil(async () => isDone(await listen()), WAIT_OPTIONS)
  return {
    ...app,
    waitUntil,
    waitForState: (trackIndex, state) =>
      waitUntil(() => usePracticeStatus.getState().loops[trackIndex].state === state),
    async playSong() {
      await importTracks([SONG_FILE])
      performAction(PracticeAction.ToggleBackingTrack)
      await waitUntil((peak) => peak > 0.09)
    },
    async record(trackIndex, samples = TONE) {
      performAction(PracticeAction.RecordLoop, trackIndex)
      await app.hardware.render(samples)
      performAction(PracticeAction.RecordLoop, trackIndex)
      await app.hardware.render(new Float32Array(TONE.length))
      await storedLoops[trackIndex].save()
    },
  }
}
