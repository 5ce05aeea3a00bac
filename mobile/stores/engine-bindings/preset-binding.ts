import type { EngineClient, EngineEvents } from '@tonekiln/engine/client/engine-client'
import { selectScene } from '@tonekiln/rig/edits/scene-edits'
import { combineCleanups } from '@/lib/combine-cleanups'
import { describeError } from '@/lib/run-action'
import { useAudioStore } from '../audio'
import { applyLiveChange, findAdjacentPreset, openPreset, useEditorStore } from '../editor'
import { subscribeToRecords } from '../records'
import { showToast } from '../toast-store'

/** Lets a run of preset changes or library imports finish first. */
const PRELOAD_DELAY_MS = 200

/** Plays the editor's preset, and keeps its neighbours loaded. */
export function bindPreset(client: EngineClient): () => void {
  let preloadTimer: ReturnType<typeof setTimeout> | undefined
  let isBound = true

  async function playOpenPreset() {
    const { preset } = useEditorStore.getState()
    const presetError = await client.setPreset(preset).then(() => undefined, describeError)
    if (isBound && preset === useEditorStore.getState().preset) setPresetError(presetError)
  }

  function schedulePreload() {
    clearTimeout(preloadTimer)
    if (isBound) preloadTimer = setTimeout(() => preloadNeighbors(client), PRELOAD_DELAY_MS)
  }

  function loadPresets() {
    void playOpenPreset().then(schedulePreload)
  }

  loadPresets()
  return combineCleanups(
    useEditorStore.subscribe(({ preset }, previous) => {
      if (preset.id !== previous.preset.id) loadPresets()
      else if (preset !== previous.preset) void playOpenPreset()
    }),
    subscribeToRecords('modelFile', loadPresets),
    subscribeToRecords('preset', schedulePreload),
    subscribeToRecords('bank', schedulePreload),
    client.on('selection', followSelection),
    client.on('fault', ({ message }) => showToast(message, { tone: 'error' })),
    () => {
      isBound = false
      clearTimeout(preloadTimer)
      setPresetError(undefined)
    }
  )
}

function preloadNeighbors(client: EngineClient): void {
  const neighbors = [findAdjacentPreset(1), findAdjacentPreset(-1)].flatMap(
    (preset) => preset ?? []
  )
  // The player sees the reason on opening such a preset.
  client
    .preloadPresets(neighbors)
    .catch((error: unknown) => console.warn('Preloading a preset failed', error))
}

function followSelection({ presetId, activeScene }: EngineEvents['selection']): void {
  openPreset(presetId)
  const { preset } = useEditorStore.getState()
  // The preset or the scene may have been deleted while the event was on its way.
  if (preset.id !== presetId || activeScene > preset.scenes.length) return
  applyLiveChange((openedPreset) => selectScene(openedPreset, activeScene))
}

function setPresetError(presetError: string | undefined): void {
  if (presetError !== useAudioStore.getState().presetError) useAudioStore.setState({ presetError })
}
