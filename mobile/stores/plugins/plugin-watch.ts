import type { PluginSnapshot } from '@tonekiln/engine/hosting/plugin-instance'
import { listPluginRequests } from '@tonekiln/engine/hosting/plugin-requests'
import type { RunningPlugin } from '@tonekiln/engine/hosting/running-plugin'
import type { Preset } from '@tonekiln/rig/model/preset'
import { capturePluginEdit } from '@tonekiln/rig/plugins/plugin-capture'
import { getPlugin } from '@tonekiln/rig/plugins/plugin-edits'
import { reportError } from '@/lib/run-action'
import { createTaskQueue } from '@/lib/task-queue'
import { getOpenPreset } from '../chain-actions'
import { commitDrafts, setDraft } from '../drafts'
import { applyContinuousEdit, finishContinuousEdit, useEditorStore } from '../editor'
import { findLatestPreset } from './latest-preset'
import { pluginStatuses } from './plugin-status'

/** No plug-in format reports every change of state, so an open interface is polled. */
const POLL_INTERVAL_MS = 200
const EDIT_LABEL = 'Plug-in settings'

/** Copies the player's changes in a plug-in to its preset, until the result is called. */
export function watchPlugin(
  running: RunningPlugin,
  onSnapshot?: (snapshot: PluginSnapshot) => void
): () => void {
  const enqueueTask = createTaskQueue()
  const isRunning = () => pluginStatuses.findRunningPlugin(running.key) === running
  let isWatching = true
  let timer: ReturnType<typeof setTimeout> | undefined

  async function readPlugin() {
    const { appliedPlugin } = running
    const snapshot = await running.readSnapshot()
    onSnapshot?.(snapshot)
    // A snapshot that overlaps an undo shows neither the old settings nor the new.
    if (appliedPlugin === running.appliedPlugin) await captureSnapshot(running, snapshot)
  }

  async function pollPlugin() {
    if (!isRunning()) return
    await enqueueTask(readPlugin).catch((error: unknown) => isRunning() && reportError(error))
    if (isWatching) timer = setTimeout(pollPlugin, POLL_INTERVAL_MS)
    else finishEdit()
  }

  running.lastReading = undefined
  void pollPlugin()
  return () => {
    isWatching = false
    clearTimeout(timer)
    void pollPlugin()
  }
}

async function captureSnapshot(running: RunningPlugin, snapshot: PluginSnapshot): Promise<void> {
  const preset = findLatestPreset(running.presetId)
  const request = preset && listPluginRequests(preset).find(({ key }) => key === running.key)
  if (!request || !running.isUpToDate(request)) return
  const reading = { ...snapshot, blockValues: request.blockValues }
  const previousReading = running.lastReading ?? reading
  running.lastReading = reading
  const edited = capturePluginEdit(preset, running.blockId, previousReading, reading)
  if (edited === preset) return finishEdit()
  running.appliedPlugin = getPlugin(edited, running.blockId)
  await storeEdit(edited)
}

/** A plug-in's window can stay open after its preset has been left. */
async function storeEdit(edited: Preset): Promise<void> {
  if (edited.id === getOpenPreset().id) return applyContinuousEdit(EDIT_LABEL, () => edited)
  setDraft(edited.id, edited)
  await commitDrafts()
}

/** Changes in consecutive polls share one undo step. */
function finishEdit(): void {
  if (useEditorStore.getState().continuousLabel === EDIT_LABEL) finishContinuousEdit()
}
