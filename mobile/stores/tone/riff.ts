import { MAX_CLIP_SECONDS, type Clip } from '@tonekiln/engine/analysis/clips'
import { decodeWav, type AudioData } from '@tonekiln/engine/audio-file/decode-wav'
import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { ANALYSIS_SAMPLE_RATE } from '@tonekiln/engine/protocol/analysis'
import { InputSource, RIFF_SECONDS } from '@tonekiln/engine/protocol/input'
import { defineSetting, type SettingValue } from '@tonekiln/rig/model/settings'
import { UserError } from '@tonekiln/rig/user-error'
import { z } from 'zod'
import { getServices } from '@/services/services'
import type { PickedFile } from '@/services/storage/storage-services'
import { decodePickedFile } from '../audio-files'
import { getSetting, saveSetting } from '../settings'
import { runAnalysisTask } from './analysis-task'
import { recordInput } from './record-input'

export type RiffSource = SettingValue<typeof RIFF_SOURCE>

/** The playing that Tone Match, Tone Edit and levelling run through presets. */
export const RIFF_SOURCE = defineSetting(
  'riffSource',
  'install',
  z.enum(['guitar', 'bass', 'own']),
  'guitar'
)
export const OWN_RIFF_NAME = defineSetting('ownRiffName', 'install', z.string().nullable(), null)

const OWN_RIFF_PATH = 'riffs/own.wav'
const BUILT_IN_RIFFS = { guitar: InputSource.GuitarRiff, bass: InputSource.BassRiff } as const

export async function loadRiff(signal: AbortSignal): Promise<Clip> {
  const { files, jobs } = getServices()
  const source = getSetting(RIFF_SOURCE)
  if (source !== 'own')
    return jobs.runJob('prepareBuiltInRiff', { riff: BUILT_IN_RIFFS[source] }, { signal })
  const file = await files.open(OWN_RIFF_PATH)
  if (!file) throw new UserError('Record your riff first, or choose a built-in one.')
  return jobs.runJob(
    'prepareClip',
    { ...decodeWav(await file.read(0, file.size)), role: 'riff' },
    { signal }
  )
}

export function recordOwnRiff(): Promise<void> {
  return runAnalysisTask('Play now. Recording starts with your first note', async (options) =>
    saveOwnRiff('Recorded riff', await recordInput(RIFF_SECONDS, options), options.signal)
  )
}

export function importOwnRiff(file: PickedFile): Promise<void> {
  return runAnalysisTask('Reading the riff', async ({ signal }) => {
    const audio = await decodePickedFile(file, ANALYSIS_SAMPLE_RATE)
    try {
      const channels = await audio.readFrames(0, MAX_CLIP_SECONDS * ANALYSIS_SAMPLE_RATE)
      await saveOwnRiff(file.name, { channels, sampleRate: ANALYSIS_SAMPLE_RATE }, signal)
    } finally {
      audio.dispose()
    }
  })
}

/** A silent or short take is refused, and the previous riff stays. */
async function saveOwnRiff(name: string, audio: AudioData, signal: AbortSignal): Promise<void> {
  const { files, jobs } = getServices()
  const { samples } = await jobs.runJob('prepareClip', { ...audio, role: 'riff' }, { signal })
  await files.write(OWN_RIFF_PATH, [
    encodeWav({ channels: [samples], sampleRate: ANALYSIS_SAMPLE_RATE }),
  ])
  await saveSetting(OWN_RIFF_NAME, name)
  await saveSetting(RIFF_SOURCE, 'own')
}
