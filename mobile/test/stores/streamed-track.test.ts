import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { loadEngineModule } from '@tonekiln/engine/node/offline-transport'
import { PAGE_FRAMES } from '@tonekiln/engine/protocol/paged-audio'
import { PracticeAction } from '@tonekiln/engine/protocol/practice'
import { MEGABYTE } from '@tonekiln/rig/limits'
import { expect, test, vi } from 'vitest'
import { streamAudio } from '@/services/audio/web/stream-audio'
import { useBackingAudio } from '@/stores/practice/backing-audio'
import { importTracks } from '@/stores/practice/backing-import'
import { performAction } from '@/stores/practice/engine-status'
import { measureErrorToSignalDecibels } from '../../../engine/test/support/measurements'
import { createSine } from '../../../engine/test/support/signals'
import { startPractice } from '../support/test-practice'
import { createPickedFile } from '../support/test-storage'

vi.mock('@/services/audio/web/engine-files', () => ({
  loadEngineModule: async () => loadEngineModule(),
}))

const TONE = { seconds: 30, amplitude: 0.2 }
/** 5.3 MB, at a rate that the stream does not have. */
const SONG = encodeWav({
  sampleRate: 44_100,
  channels: [createSine(440, { ...TONE, sampleRate: 44_100 })],
})

async function importSong() {
  const app = await startPractice({ isPro: true, audioDecoder: { streamAudio } })
  const file = createPickedFile('Song.wav', SONG)
  const read = vi.spyOn(file, 'read')
  await importTracks([file])
  return { ...app, read }
}

test('the import of a WAV track never reads the whole file at once', async () => {
  const { read } = await importSong()
  const lengths = read.mock.calls.map(([, length]) => length)
  expect(Math.max(...lengths)).toBeLessThanOrEqual(4 * MEGABYTE)
})

test('an imported WAV track plays after the picked file is gone', async () => {
  const { read, waitUntil } = await importSong()
  read.mockRejectedValue(new Error('The file was deleted'))
  performAction(PracticeAction.ToggleBackingTrack)
  expect(await waitUntil((peak) => peak > 0.09 && peak)).toBeCloseTo(0.1)
})

test("a page near the end of a WAV track holds its tone at the stream's rate", async () => {
  const { waitUntil } = await importSong()
  const audio = await waitUntil(() => useBackingAudio.getState().audio)
  const startFrame = audio.frameCount - 2 * PAGE_FRAMES
  const [samples] = await audio.readFrames(startFrame, PAGE_FRAMES)
  const expected = createSine(440, TONE).subarray(startFrame, startFrame + PAGE_FRAMES)
  expect(measureErrorToSignalDecibels(samples, expected)).toBeLessThan(-80)
})

test('a WAV file at an unusual rate is left to the platform decoder', async () => {
  const bytes = encodeWav({ sampleRate: 44_101, channels: [new Float32Array(100)] })
  const options = { sampleRate: 48_000, maxDurationSeconds: 60 }
  expect(await streamAudio(createPickedFile('Song.wav', bytes), options)).toBeUndefined()
})
