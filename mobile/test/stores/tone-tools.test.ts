import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { setParameters } from '@tonekiln/rig/edits/block-edits'
import { DEFAULT_BANK_ID } from '@tonekiln/rig/model/defaults'
import { createId } from '@tonekiln/rig/model/fields'
import { ProRequiredError } from '@tonekiln/rig/pro'
import { proposeTrims } from '@tonekiln/rig/tone/levelling'
import { setImmediate } from 'node:timers/promises'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import {
  CLICK_LIMIT_DECIBELS,
  CLICK_TONE_HERTZ,
  estimateFrequency,
  measureClickDecibels,
  measurePeak,
  measureRmsDecibels,
} from '../../../engine/test/support/measurements'
import {
  createChainPreset,
  createFileBlock,
  createTestBlock,
} from '../../../engine/test/support/presets'
import {
  concatenateSignals,
  createImpulse,
  createSilence,
  createSine,
  DEFAULT_SAMPLE_RATE,
  sliceSeconds,
} from '../../../engine/test/support/signals'
import { measureLoudnessDecibels } from '../../../engine/test/support/starter-loudness'
import { measureSpectrumErrorDb } from '../../../engine/test/support/third-octaves'
import {
  CLIPPER_CAPTURES,
  getGuitarPhrase,
  recordCapture,
  renderTone,
} from '../../../engine/test/support/tone'
import { startTestAudio } from '../support/test-audio'
import { createPickedFile } from '../support/test-storage'
import { setMuted } from '@/stores/audio'
import { getDrafts } from '@/stores/drafts'
import { applyEdit, applyLiveChange, openPreset, undoEdit, useEditorStore } from '@/stores/editor'
import { importLibraryFile } from '@/stores/library'
import { addPreset } from '@/stores/presets'
import { setAccountUnlock } from '@/stores/pro'
import { getRecord } from '@/stores/records'
import { cancelAnalysisTask, useAnalysisTaskStore } from '@/stores/tone/analysis-task'
import { acceptAudition, selectSide, useAuditionStore } from '@/stores/tone/audition'
import { followPlayingLevel } from '@/stores/tone/audition-level'
import { measureSetlist, saveTrims } from '@/stores/tone/levelling'
import { stopPreview } from '@/stores/tone/preview'
import { openRecording, playRegion, setRegion } from '@/stores/tone/recording'
import { importOwnRiff, loadRiff, recordOwnRiff } from '@/stores/tone/riff'
import { rejectToneEdit, requestToneEdit } from '@/stores/tone/tone-edit'
import {
  discardMatches,
  findMatches,
  playComparison,
  useToneMatchStore,
} from '@/stores/tone/tone-match'

const riff = await getGuitarPhrase(0, 1.5)

const createWavFile = (samples) =>
  createPickedFile('take.wav', encodeWav({ sampleRate: DEFAULT_SAMPLE_RATE, channels: [samples] }))
const getOpenPreset = () => useEditorStore.getState().preset
const addChain = (blocks, fields = {}) =>
  addPreset(createChainPreset(blocks, fields), DEFAULT_BANK_ID)

async function startProPlayer(blocks = []) {
  const audio = await startTestAudio()
  await setAccountUnlock(true)
  await setMuted(false)
  await importOwnRiff(createWavFile(riff))
  openPreset((await addChain(blocks)).id)
  onTestFinished(discardMatches)
  return audio
}

async function startMatching() {
  const audio = await startProPlayer()
  for (const [name, bytes] of Object.entries(CLIPPER_CAPTURES))
    await importLibraryFile({ name, bytes })
  const recording = await recordCapture(CLIPPER_CAPTURES['Crunch.nam'], riff, [
    createTestBlock('cab'),
    createTestBlock('eq', { band4Gain: -7 }),
  ])
  await openRecording(createWavFile(recording))
  const runJob = vi.spyOn(audio.jobs, 'runJob')
  const countJobs = (jobName) => runJob.mock.calls.filter(([name]) => name === jobName).length
  return { ...audio, recording, countJobs }
}

/** Lets the client serve the pages of a preview after every 0.1 s. */
async function renderPreview(hardware, seconds) {
  const parts = []
  while (parts.length < seconds * 10) {
    await setImmediate()
    parts.push((await hardware.render(createSilence({ seconds: 0.1 })))[0])
  }
  return concatenateSignals(...parts)
}

describe('audition', () => {
  test('B plays without touching the editor or the database', async () => {
    const { connection, hardware } = await startProPlayer()
    const tone = createSine(400, { seconds: 0.2, amplitude: 0.1 })
    const [sideA] = await hardware.render(tone)
    const [editorState, database] = [useEditorStore.getState(), connection.serialize()]
    await requestToneEdit('6 dB quieter')
    const [sideB] = await hardware.render(tone)
    expect(
      measureRmsDecibels(sliceSeconds(sideB, 0.1)) - measureRmsDecibels(sliceSeconds(sideA, 0.1))
    ).toBeCloseTo(-6, 1)
    expect(useEditorStore.getState()).toBe(editorState)
    expect(connection.serialize().equals(database)).toBe(true)
  })

  test('Reject brings back the sound of A', async () => {
    const { hardware } = await startProPlayer()
    await requestToneEdit('add fuzz')
    rejectToneEdit()
    await hardware.render(createSilence({ seconds: 0.2 }))
    expect(measureSpectrumErrorDb((await hardware.render(riff))[0], riff)).toBeLessThan(0.01)
  })

  test('two requests are accepted as one undo step', async () => {
    await startProPlayer()
    const original = getOpenPreset()
    await requestToneEdit('add chorus')
    await requestToneEdit('brighter')
    acceptAudition('toneEdit')
    expect(getOpenPreset().paths[0].blocks).toMatchObject([{ type: 'eq' }, { type: 'chorus' }])
    undoEdit()
    expect(getOpenPreset()).toEqual(original)
  })

  test('A and B are within 0.3 dB on the last 3 s of playing', async () => {
    const { hardware } = await startProPlayer()
    const tone = createSine(3000, { seconds: 3.2, amplitude: 0.1 })
    await requestToneEdit('boost 3 kHz by 9 dB')
    onTestFinished(followPlayingLevel())
    await hardware.render(tone)
    await expect
      .poll(() => useAuditionStore.getState().correctionDb, { timeout: 20_000 })
      .toBeLessThan(0)
    const [sideB] = await hardware.render(tone)
    selectSide('A')
    const [sideA] = await hardware.render(tone)
    expect(Math.abs(measureRmsDecibels(sideB) - measureRmsDecibels(sideA))).toBeLessThan(0.3)
  })

  test('switching sides does not click', async () => {
    const { hardware } = await startProPlayer()
    const wholeCycles = createSine(CLICK_TONE_HERTZ, { seconds: 0.2, amplitude: 0.2 })
    await requestToneEdit('cut 9 dB at 200 Hz')
    await hardware.render(wholeCycles)
    const parts = []
    for (const side of ['B', 'A', 'B']) {
      selectSide(side)
      parts.push((await hardware.render(wholeCycles))[0])
    }
    expect(measureClickDecibels(concatenateSignals(...parts))).toBeLessThan(CLICK_LIMIT_DECIBELS)
  })

  test('B follows the volume pedal', async () => {
    const volume = createTestBlock('volume')
    const { hardware } = await startProPlayer([volume])
    await requestToneEdit('brighter')
    applyLiveChange((preset) => setParameters(preset, volume.id, { position: 0 }))
    const [output] = await hardware.render(riff)
    expect(useAuditionStore.getState().side).toBe('B')
    expect(measurePeak(sliceSeconds(output, 0.1))).toBeLessThan(1e-5)
  })

  test('opening another preset ends the audition', async () => {
    await startProPlayer()
    await requestToneEdit('brighter')
    openPreset((await addChain([])).id)
    expect(useAuditionStore.getState().proposal).toBeUndefined()
  })
})

describe('the player’s riff', () => {
  test('recording starts with the first note', async () => {
    const { hardware } = await startProPlayer()
    const tone = createSine(220, { seconds: 8.2, amplitude: 0.1 })
    const recorded = recordOwnRiff()
    await hardware.render(concatenateSignals(createSilence({ seconds: 4 }), tone))
    await recorded
    const { samples } = await loadRiff(new AbortController().signal)
    expect(measureRmsDecibels(samples)).toBeCloseTo(measureRmsDecibels(tone), 0)
  })

  test('a silent take is refused with advice', async () => {
    const { hardware } = await startProPlayer()
    const recorded = recordOwnRiff()
    await hardware.render(createSilence({ seconds: 8.2 }))
    await recorded
    expect(useAnalysisTaskStore.getState().errorMessage).toMatch(/riff is silent/)
  })
})

describe('Tone Match', () => {
  test('after Apply the live sound is within 1.5 dB of the recording', async () => {
    const { hardware, recording } = await startMatching()
    await findMatches()
    acceptAudition('toneMatch')
    await hardware.render(createSilence({ seconds: 0.2 }))
    expect(measureSpectrumErrorDb((await hardware.render(riff))[0], recording)).toBeLessThan(1.5)
  })

  test('after Apply the riff is within 0.3 dB of its level before', async () => {
    const { hardware } = await startMatching()
    await findMatches()
    acceptAudition('toneMatch')
    await hardware.render(createSilence({ seconds: 0.2 }))
    const [output] = await hardware.render(riff)
    expect(Math.abs(measureRmsDecibels(output) - measureRmsDecibels(riff))).toBeLessThan(0.3)
  })

  test('a second run gives the same ranking from the cache', async () => {
    const { countJobs } = await startMatching()
    await findMatches()
    const { ranking } = useToneMatchStore.getState().result
    await findMatches()
    expect(useToneMatchStore.getState().result.ranking).toEqual(ranking)
    expect(countJobs('profileCapture')).toBe(ranking.length)
  })

  test('another take is not answered from the profiles of the same take', async () => {
    const { countJobs } = await startMatching()
    await findMatches()
    await importOwnRiff(createWavFile(await getGuitarPhrase(4, 5)))
    await findMatches()
    expect(countJobs('profileCapture')).toBe(2 * Object.keys(CLIPPER_CAPTURES).length)
  })

  test('an impulse response is measured only in the first run', async () => {
    const { countJobs } = await startMatching()
    const channels = [createImpulse({ seconds: 0.02 })]
    await importLibraryFile({
      name: 'Cab.wav',
      bytes: encodeWav({ sampleRate: DEFAULT_SAMPLE_RATE, channels }),
    })
    await findMatches()
    await findMatches()
    expect(countJobs('measureImpulseResponse')).toBe(1)
  })

  test('the region of the recording repeats while it is previewed', async () => {
    const { hardware } = await startProPlayer()
    const tones = [200, 300, 400].map((hertz) => createSine(hertz, { seconds: 1 }))
    await openRecording(createWavFile(concatenateSignals(...tones)))
    setRegion({ start: 1, end: 2 })
    playRegion()
    const output = await renderPreview(hardware, 1.8)
    expect(estimateFrequency(sliceSeconds(output, 1.4))).toBeCloseTo(300, 0)
  })

  test('the recording and the result are previewed within 0.3 dB', async () => {
    const { hardware } = await startMatching()
    await findMatches()
    const levelsDb = []
    for (const name of ['recording', 'match']) {
      playComparison(name)
      levelsDb.push(measureRmsDecibels(await renderPreview(hardware, 1.4)))
      stopPreview()
    }
    expect(Math.abs(levelsDb[0] - levelsDb[1])).toBeLessThan(0.3)
  })

  test('starting over stops the preview', async () => {
    const { hardware } = await startMatching()
    playRegion()
    await renderPreview(hardware, 0.2)
    discardMatches()
    expect(measurePeak(sliceSeconds(await renderPreview(hardware, 0.2), 0.1))).toBe(0)
  })

  test('cancelling midway leaves neither a result nor an error', async () => {
    await startMatching()
    onTestFinished(
      useAnalysisTaskStore.subscribe(({ progress }) => progress > 0 && cancelAnalysisTask())
    )
    await findMatches()
    expect(useToneMatchStore.getState().result).toBeUndefined()
    expect(useAnalysisTaskStore.getState()).toEqual({ progress: 0 })
  })
})

describe('levelling', () => {
  const measurePresets = (presets) =>
    measureSetlist({ items: presets.map(({ id }) => ({ presetId: id })) })
  const measureSaved = async ({ id }, activeScene) =>
    measureLoudnessDecibels(await renderTone({ ...getRecord('preset', id), activeScene }, riff))

  test('presets end within 1 LU, and a solo scene keeps its boost', async () => {
    await startProPlayer()
    const boost = createTestBlock('volume', { level: 4 }, { bypassed: true })
    const scenes = [
      { id: createId(), name: 'Rhythm', overrides: {} },
      { id: createId(), name: 'Solo', overrides: { [boost.id]: { bypassed: false, params: {} } } },
    ]
    const driven = await addChain([createTestBlock('amp'), boost], { scenes })
    const clean = await addChain([], { trimDb: -5 })
    const { proposals } = proposeTrims((await measurePresets([driven, clean])).presets)
    await saveTrims(
      new Map(proposals.map(({ presetId, proposedTrimDb }) => [presetId, proposedTrimDb]))
    )
    expect(await measureSaved(driven, 1)).toBeCloseTo(await measureSaved(clean, 1), 0)
    expect((await measureSaved(driven, 2)) - (await measureSaved(driven, 1))).toBeCloseTo(4, 1)
  })

  test('unsaved edits stay unsaved, and get the trim too', async () => {
    await startProPlayer()
    applyEdit('Tempo', (preset) => ({ ...preset, tempoBpm: 90 }))
    const { id } = getOpenPreset()
    await saveTrims(new Map([[id, -3]]))
    expect(getRecord('preset', id)).toMatchObject({ trimDb: -3, tempoBpm: 120 })
    expect(getDrafts().get(id)).toMatchObject({ trimDb: -3, tempoBpm: 90 })
  })

  test('a preset whose capture is missing is left out', async () => {
    await startProPlayer()
    const broken = await addChain([createFileBlock('amp')], { name: 'Broken' })
    const { skipped } = await measurePresets([broken, getOpenPreset()])
    expect(skipped).toEqual([{ name: 'Broken', reason: 'One of its files is missing.' }])
  })
})

test.each([
  ['Tone Edit', () => requestToneEdit('brighter')],
  ['Tone Match', findMatches],
  ['Accept', async () => acceptAudition('toneEdit')],
  ['measuring a setlist', () => measureSetlist({ items: [] })],
  ['saving trims', () => saveTrims(new Map())],
])('%s needs Pro', async (_name, action) => {
  await startTestAudio()
  await expect(action()).rejects.toThrow(ProRequiredError)
})
