import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { createPreset, DEFAULT_BANK_ID } from '@tonekiln/rig/model/defaults'
import { createFileReference } from '@tonekiln/rig/model/library'
import { GLOBAL_EQ } from '@tonekiln/rig/model/settings'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { generateCapture } from '../../../engine/test/support/captures'
import { estimateFrequency, measureRmsDecibels } from '../../../engine/test/support/measurements'
import { createChainPreset, createTestBlock } from '../../../engine/test/support/presets'
import {
  createNoise,
  createSilence,
  createSine,
  sliceSeconds,
} from '../../../engine/test/support/signals'
import { startTestAudio } from '../support/test-audio'
import { createPickedFile } from '../support/test-storage'
import { getMediaPath, storeMedia } from '@/db/media'
import { setMuted, useAudioStore } from '@/stores/audio'
import { BUFFER_FRAMES, INPUT_CHANNEL, INPUT_SOURCE, SAMPLE_RATE } from '@/stores/audio-settings'
import { applyEdit, applyLiveChange, undoEdit, useEditorStore } from '@/stores/editor'
import { requireEngineClient } from '@/stores/engine'
import { selectInputFile } from '@/stores/input-file'
import { deleteLibraryFile, importLibraryFile } from '@/stores/library'
import { switchCapturesToLite } from '@/stores/overload'
import { prunePreparedResources } from '@/stores/prepared-resources'
import { addPreset } from '@/stores/presets'
import { setAccountUnlock } from '@/stores/pro'
import { getSetting, saveSetting } from '@/stores/settings'
import { subscribeToMeters, subscribeToSpectrum } from '@/stores/telemetry'

const TONE = createSine(1000, { seconds: 0.3, amplitude: 0.1 })

let nextSeed = 1

async function startPlaying() {
  const audio = await startTestAudio()
  await setMuted(false)
  async function measureGainDb(inputs = [TONE]) {
    const [output] = await audio.hardware.render(...inputs)
    return measureRmsDecibels(sliceSeconds(output, 0.2)) - measureRmsDecibels(TONE)
  }
  return { ...audio, measureGainDb }
}

function setChain(...blocks) {
  applyEdit('Chain', (preset) => ({ ...preset, paths: createChainPreset(blocks).paths }))
}

/** A file that no other test has prepared. It has a deep notch at the tone's frequency. */
async function importCabinet() {
  const burst = createNoise({ seed: nextSeed++, seconds: 0.0005 })
  const bytes = encodeWav({ sampleRate: 48_000, channels: [Float32Array.of(...burst, ...burst)] })
  const { file } = await importLibraryFile({ name: 'Cabinet.wav', bytes })
  return {
    bytes,
    file,
    block: createTestBlock('cab', { voicing: 0 }, { file: createFileReference(file) }),
  }
}

describe('the preset', () => {
  test('an edit changes the sound', async () => {
    const { measureGainDb } = await startPlaying()
    applyEdit('Trim', (preset) => ({ ...preset, trimDb: -6 }))
    expect(await measureGainDb()).toBeCloseTo(-6)
  })

  test('undo restores the sound', async () => {
    const { measureGainDb } = await startPlaying()
    applyEdit('Trim', (preset) => ({ ...preset, trimDb: -6 }))
    await measureGainDb()
    undoEdit()
    expect(await measureGainDb()).toBeCloseTo(0)
  })

  test('the engine that follows a buffer change plays the same preset', async () => {
    const { measureGainDb, hardware } = await startPlaying()
    applyEdit('Trim', (preset) => ({ ...preset, trimDb: -6 }))
    await saveSetting(BUFFER_FRAMES, 512)
    expect(await measureGainDb()).toBeCloseTo(-6)
    expect(hardware.requests.at(-1).bufferFrames).toBe(512)
  })

  test('a refused preset is reported and leaves the sound on', async () => {
    const { measureGainDb } = await startPlaying()
    applyEdit('Trim', (preset) => ({ ...preset, trimDb: -6 }))
    applyLiveChange((preset) => ({ ...preset, trimDb: NaN }))
    expect(await measureGainDb()).toBeCloseTo(-6)
    expect(useAudioStore.getState().presetError).toContain('trimDb')
  })

  test('the next preset is preloaded', async () => {
    await startPlaying()
    const { id } = await addPreset(createPreset(), DEFAULT_BANK_ID)
    await expect
      .poll(() => requireEngineClient().getLoadedRig(id), { timeout: 20_000 })
      .toBeDefined()
  })

  test('the overload remedy makes only A2 captures smaller', async () => {
    await startTestAudio()
    const blocks = []
    for (const shape of ['a2', 'lstm-1x16']) {
      const { file } = await importLibraryFile({
        name: `${shape}.nam`,
        bytes: generateCapture(shape),
      })
      blocks.push(
        createTestBlock('amp', { voicing: 0, size: 1 }, { file: createFileReference(file) })
      )
    }
    setChain(...blocks)
    switchCapturesToLite()
    expect(
      useEditorStore.getState().preset.paths[0].blocks.map(({ params }) => params.size)
    ).toEqual([0, 1])
  })
})

describe('library files', () => {
  const POLLING = { timeout: 20_000 }

  test('a missing file sounds as soon as it is imported', async () => {
    const { measureGainDb } = await startPlaying()
    const { bytes, file, block } = await importCabinet()
    await deleteLibraryFile(file.contentHash)
    setChain(block)
    expect(await measureGainDb()).toBeCloseTo(0)
    await importLibraryFile({ name: 'Cabinet.wav', bytes })
    await expect.poll(measureGainDb, POLLING).toBeLessThan(-20)
  })

  test.each([
    ['is imported again', (bytes) => importLibraryFile({ name: 'Cabinet.wav', bytes })],
    ['arrives by sync', (bytes) => storeMedia([bytes])],
  ])('a file whose record lacks its media sounds when that %s', async (_, supplyMedia) => {
    const { measureGainDb, services } = await startPlaying()
    const { bytes, file, block } = await importCabinet()
    await services.files.remove(getMediaPath(file.contentHash))
    setChain(block)
    await requireEngineClient().setPreset(useEditorStore.getState().preset)
    await supplyMedia(bytes)
    await expect.poll(measureGainDb, POLLING).toBeLessThan(-20)
  })

  test('a file is prepared once for each sample rate', async () => {
    const { jobs, measureGainDb, services } = await startPlaying()
    const { block } = await importCabinet()
    const runJob = vi.spyOn(jobs, 'runJob')
    setChain(block)
    await expect.poll(measureGainDb, POLLING).toBeLessThan(-20)
    await saveSetting(BUFFER_FRAMES, 512)
    await measureGainDb()
    await saveSetting(SAMPLE_RATE, 96_000)
    await expect.poll(() => services.files.list('prepared'), POLLING).toHaveLength(2)
    const preparedRates = runJob.mock.calls.map(([, { request }]) => request.sampleRate)
    expect(preparedRates).toEqual([48_000, 96_000])
  })

  test('pruning keeps only the cache entries that this build needs for a preset', async () => {
    const { services } = await startPlaying()
    const listCache = () => services.files.list('prepared')
    const [auditioned, kept] = [await importCabinet(), await importCabinet()]
    await services.files.write(`prepared/olderbuild-${kept.file.contentHash}-rate48000`, [
      kept.bytes,
    ])
    setChain(auditioned.block, kept.block)
    await expect.poll(listCache, POLLING).toHaveLength(3)
    setChain(kept.block)
    await prunePreparedResources()
    expect(await listCache()).toEqual([
      expect.stringMatching(`^[0-9a-f]+-${kept.file.contentHash}`),
    ])
  })
})

describe('settings', () => {
  test('the chosen input channel is the one that sounds', async () => {
    const { measureGainDb } = await startPlaying()
    await saveSetting(INPUT_CHANNEL, 1)
    expect(await measureGainDb([createSilence({ seconds: 0.3 }), TONE])).toBeCloseTo(0)
  })

  test('a stored Global EQ is active only with Pro', async () => {
    const { measureGainDb } = await startPlaying()
    await saveSetting(GLOBAL_EQ, {
      isEnabled: true,
      params: { band5Frequency: 1000, band5Gain: -9 },
    })
    expect(await measureGainDb()).toBeCloseTo(0)
    await setAccountUnlock(true)
    expect(await measureGainDb()).toBeCloseTo(-9)
  })
})

describe('the input file', () => {
  test('plays in place of the device, also after a restart', async () => {
    const { hardware, restart } = await startTestAudio()
    const bytes = encodeWav({ sampleRate: 48_000, channels: [createSine(330)] })
    await selectInputFile(createPickedFile('Take 1.wav', bytes))
    await restart()
    await setMuted(false)
    const measureHertz = async () => estimateFrequency((await hardware.render(TONE))[0])
    await expect.poll(measureHertz, { timeout: 20_000 }).toBeCloseTo(330, 0)
  })

  test('that cannot be decoded changes nothing', async () => {
    await startTestAudio()
    await expect(
      selectInputFile(createPickedFile('notes.txt', new Uint8Array(9)))
    ).rejects.toThrow()
    expect(getSetting(INPUT_SOURCE)).toBe('device')
  })
})

describe('telemetry', () => {
  test('a meter subscription follows the next engine, and moves while muted', async () => {
    const { hardware } = await startTestAudio()
    const listener = vi.fn()
    onTestFinished(subscribeToMeters(listener))
    await saveSetting(BUFFER_FRAMES, 512)
    await hardware.render(TONE)
    expect(listener.mock.lastCall[0].inputPeaks[0]).toBeCloseTo(0.1)
  })

  test('the analyzer returns to the earlier subscriber when the later one leaves', async () => {
    const { hardware } = await startPlaying()
    const listener = vi.fn()
    onTestFinished(subscribeToSpectrum('output', listener))
    const unsubscribe = subscribeToSpectrum('another-block', vi.fn())
    unsubscribe()
    await hardware.render(TONE)
    expect(listener).toHaveBeenCalled()
  })
})
