import { JobCancelledError } from '@tonekiln/engine/jobs/job-context'
import type { LoadRequest } from '@tonekiln/engine/measure-load'
import type { BackingTrack } from '@tonekiln/rig/model/practice'
import type { Preset } from '@tonekiln/rig/model/preset'
import { listBlocks } from '@tonekiln/rig/model/preset-queries'
import type { Setlist, SetlistItem } from '@tonekiln/rig/model/setlist'
import { requirePro } from '@tonekiln/rig/pro'
import {
  checkAudio,
  checkController,
  checkFiles,
  checkLoads,
  checkPlugins,
  type GigFinding,
  type PresetLoad,
  type SongFacts,
} from '@tonekiln/rig/setlists/gig-check'
import { UserError } from '@tonekiln/rig/user-error'
import { hasMedia } from '@/db/media'
import type { JobOptions } from '@/services/audio/job-runner'
import { getServices } from '@/services/services'
import { useAudioStore } from '../audio'
import { getStreamSampleRate } from '../audio-files'
import { BUFFER_FRAMES } from '../audio-settings'
import { findLibraryFile } from '../library-queries'
import { useMidiStore } from '../midi/devices'
import { findDecodingError } from '../practice/backing-audio'
import { findWorkingPreset } from '../preset-queries'
import { getEntitlement } from '../pro'
import { getRecord } from '../records'
import { listPlayedFiles, loadRenderEnvironment } from '../render-environment'
import { getSetting } from '../settings'
import { getSongTitle } from './playback'

/** Why each stored track cannot be decoded, or undefined if it can, by track id. */
type TrackErrors = Map<string, string | undefined>

export async function runGigCheck(
  { items }: Setlist,
  { onProgress, signal }: JobOptions = {}
): Promise<GigFinding[]> {
  requirePro('setlists', getEntitlement())
  const presetIds = new Set(items.map(({ presetId }) => presetId))
  const presets = [...presetIds].flatMap((id) => findWorkingPreset(id) ?? [])
  const tracks = await listStoredTracks(items)
  const stepCount = presets.length + tracks.length
  const loads: PresetLoad[] = []
  for (const preset of presets) {
    loads.push(await measurePresetLoad(preset, signal))
    onProgress?.(loads.length / stepCount)
  }
  const trackErrors: TrackErrors = new Map()
  for (const track of tracks) {
    if (signal?.aborted) throw new JobCancelledError()
    trackErrors.set(track.id, await findDecodingError(track))
    onProgress?.((loads.length + trackErrors.size) / stepCount)
  }
  const songs = await Promise.all(items.map((item) => collectSongFacts(item, trackErrors)))
  return [
    ...checkFiles(songs),
    ...(await checkInstalledPlugins(presets)),
    ...checkLoads(loads),
    ...checkHardware(),
  ]
}

/** A scan can be slow, so it is skipped for presets that host nothing. */
async function checkInstalledPlugins(presets: Preset[]): Promise<GigFinding[]> {
  if (!presets.flatMap(listBlocks).some(({ plugin }) => plugin)) return []
  const list = await getServices().plugins?.listPlugins()
  return checkPlugins(presets, list?.plugins.map(({ id }) => id) ?? [])
}

function checkHardware(): GigFinding[] {
  const { status, inputDevice, missingDeviceName, isMuted } = useAudioStore.getState()
  const controllers = useMidiStore
    .getState()
    .devices.filter(({ isOpen, connection }) => isOpen && connection !== 'virtual')
  return [
    checkAudio({
      isRunning: status === 'running',
      inputName: inputDevice?.name,
      missingDeviceName,
      isMuted,
    }),
    checkController(controllers.map(({ name }) => name)),
  ]
}

async function collectSongFacts(item: SetlistItem, trackErrors: TrackErrors): Promise<SongFacts> {
  const preset = findWorkingPreset(item.presetId)
  const trackId = item.backingTrackId
  return {
    title: getSongTitle(item),
    isPresetMissing: !preset,
    isTrackMissing: trackId !== undefined && !trackErrors.has(trackId),
    unplayableTrack: trackId === undefined ? undefined : findUnplayableTrack(trackId, trackErrors),
    missingFileNames: preset ? await listMissingFileNames(preset) : [],
  }
}

async function listStoredTracks(items: SetlistItem[]): Promise<BackingTrack[]> {
  const tracks: BackingTrack[] = []
  for (const trackId of new Set(items.flatMap(({ backingTrackId }) => backingTrackId ?? []))) {
    const track = getRecord('backingTrack', trackId)
    if (track && (await hasMedia(track.contentHash))) tracks.push(track)
  }
  return tracks
}

function findUnplayableTrack(trackId: string, trackErrors: TrackErrors) {
  const track = getRecord('backingTrack', trackId)
  const errorMessage = trackErrors.get(trackId)
  return track && errorMessage !== undefined ? { name: track.name, errorMessage } : undefined
}

async function listMissingFileNames(preset: Preset): Promise<string[]> {
  const names = new Set<string>()
  for (const { file } of listPlayedFiles(preset).values()) {
    if (!findLibraryFile(file.contentHash) || !(await hasMedia(file.contentHash)))
      names.add(file.name)
  }
  return [...names]
}

async function measurePresetLoad(preset: Preset, signal?: AbortSignal): Promise<PresetLoad> {
  try {
    const request = await createLoadRequest(preset)
    return {
      presetName: preset.name,
      load: await getServices().jobs.runJob('measureLoad', request, { signal }),
    }
  } catch (error) {
    if (!(error instanceof UserError)) throw error
    return { presetName: preset.name, load: 0, errorMessage: error.message }
  }
}

async function createLoadRequest(preset: Preset): Promise<LoadRequest> {
  const { format } = useAudioStore.getState()
  const sampleRate = getStreamSampleRate()
  const blockSize = format?.bufferFrames ?? getSetting(BUFFER_FRAMES)
  return { ...(await loadRenderEnvironment([preset], sampleRate)), preset, sampleRate, blockSize }
}
