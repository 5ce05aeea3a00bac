import type { EngineClient, EngineEvents } from '@tonekiln/engine/client/engine-client'
import { sendProgramTable, subscribeToProgramRequests } from '@tonekiln/engine/midi/program-table'
import { selectScene } from '@tonekiln/rig/edits/scene-edits'
import { findProgram } from '@tonekiln/rig/midi/programs'
import type { Preset } from '@tonekiln/rig/model/preset'
import { listContentHashes } from '@tonekiln/rig/model/preset-queries'
import { subscribeToStoredMedia } from '@/db/media'
import { combineCleanups } from '@/lib/combine-cleanups'
import { describeError, runAction } from '@/lib/run-action'
import { setPresetError } from '../audio'
import { getOpenPreset } from '../chain-actions'
import { applyLiveChange, openAdjacentPreset, openPreset, useEditorStore } from '../editor'
import { useMidiStore } from '../midi/devices'
import { listBankContents } from '../preset-queries'
import { useProStore } from '../pro'
import { subscribeToRecords, validateRecordsInBackground } from '../records'
import { getPlayingSetlist, SETLIST_POSITION, stepSong } from '../setlists/playback'
import { subscribeToSetting } from '../settings'
import { showToast } from '../toasts'
import { getPlayingPreset, useAuditionStore } from '../tone/audition'
import { createProgramTable, listTablePresets } from './preload-plan'

/** Lets a run of preset changes or library imports finish first. */
const PRELOAD_DELAY_MS = 200

/** Plays the editor's preset or its B side, and keeps those loaded that a foot may call for next. */
export function bindPreset(client: EngineClient): () => void {
  let preloadTimer: ReturnType<typeof setTimeout> | undefined
  let latestPreset: Preset | undefined
  let pendingLoadCount = 0
  let isBound = true

  async function playOpenPreset() {
    const preset = getPlayingPreset()
    latestPreset = preset
    const presetError = await client.setPreset(preset).then(() => undefined, describeError)
    if (isBound && preset === latestPreset) setPresetError(presetError)
  }

  /** The engine takes a table as the sign that the preset it asked for is playing. */
  async function updateProgramTable() {
    await validateRecordsInBackground()
    if (isBound && pendingLoadCount === 0) await sendProgramTable(client, createProgramTable())
  }

  async function preloadPresets() {
    // The engine must stop selecting a preset before that preset is unloaded.
    await updateProgramTable()
    if (isBound) await client.preloadPresets(listTablePresets(createProgramTable()))
    await updateProgramTable()
  }

  function schedulePreload() {
    clearTimeout(preloadTimer)
    if (isBound)
      preloadTimer = setTimeout(() => preloadPresets().catch(logPreloadError), PRELOAD_DELAY_MS)
  }

  async function loadPresets() {
    pendingLoadCount++
    await playOpenPreset()
    pendingLoadCount--
    schedulePreload()
    await updateProgramTable()
  }

  function answerRequest(action: () => unknown) {
    void runAction(action)
    void loadPresets()
  }

  void loadPresets()
  return combineCleanups(
    useEditorStore.subscribe(({ preset }, previous) => {
      if (preset.id !== previous.preset.id) void loadPresets()
      else if (preset !== previous.preset) void playOpenPreset()
    }),
    useAuditionStore.subscribe(playOpenPreset),
    subscribeToRecords('modelFile', loadPresets),
    subscribeToStoredMedia((contentHash) => {
      if (listContentHashes(getPlayingPreset()).includes(contentHash)) void playOpenPreset()
      schedulePreload()
    }),
    subscribeToSetting(SETLIST_POSITION, loadPresets),
    subscribeToRecords('preset', schedulePreload),
    subscribeToRecords('bank', schedulePreload),
    subscribeToRecords('setlist', loadPresets),
    useMidiStore.subscribe(schedulePreload),
    useProStore.subscribe(loadPresets),
    subscribeToProgramRequests(client, {
      onProgram: (request) => answerRequest(() => openProgram(request)),
      onPresetStep: (direction) => answerRequest(() => openAdjacentPreset(direction)),
      onSongStep: (direction, isApplied) =>
        answerRequest(() => followSongStep(direction, isApplied)),
    }),
    client.on('selection', followSelection),
    client.on('fault', ({ message }) => showToast(message, { tone: 'error' })),
    () => {
      isBound = false
      clearTimeout(preloadTimer)
      setPresetError(undefined)
    }
  )
}

/** The player sees the reason on opening such a preset. */
function logPreloadError(error: unknown): void {
  console.warn('Preloading a preset failed', error)
}

function openProgram(request: Parameters<typeof findProgram>[2]): void {
  const preset = findProgram(listBankContents(), getOpenPreset().id, request)
  if (preset) openPreset(preset.id)
}

/** Without a setlist, the selection that the engine reported is the whole step. */
async function followSongStep(direction: 1 | -1, isApplied: boolean): Promise<void> {
  if (!isApplied || getPlayingSetlist()) await stepSong(direction)
}

function followSelection({ presetId, activeScene }: EngineEvents['selection']): void {
  openPreset(presetId)
  const preset = getOpenPreset()
  // The preset or the scene may have been deleted while the event was on its way.
  if (preset.id !== presetId || activeScene > preset.scenes.length) return
  applyLiveChange((openedPreset) => selectScene(openedPreset, activeScene))
}
