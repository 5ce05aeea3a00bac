import { applyInstanceChange, type InstanceChange } from '@tonekiln/engine/daw/editor-protocol'
import { listPluginRequests } from '@tonekiln/engine/hosting/plugin-requests'
import type { ModelFile } from '@tonekiln/rig/model/library'
import { UserError } from '@tonekiln/rig/user-error'
import { formatCount } from '@/lib/format-count'
import { describeError, reportError } from '@/lib/run-action'
import {
  attachInstancePlugin,
  receivePluginReplies,
  takePluginCalls,
} from '@/services/desktop/instance-plugins'
import type { DawServices } from '@/services/desktop/plugin-instance'
import { setPresetError, useAudioStore } from '../audio'
import { getOpenPreset } from '../chain-actions'
import { applyLiveChange, followControlChange, openWorkingCopy } from '../editor'
import { bindToEngine, setEngineClient } from '../engine'
import { bindTuner } from '../engine-bindings/tuner-binding'
import { importLibraryFile } from '../library'
import { findLibraryFile } from '../library-queries'
import { pluginStatuses } from '../plugins/plugin-status'
import { startRack } from '../plugins/start-rack'
import { showToast } from '../toasts'
import { useHostTempo } from './host-tempo'
import { useMacroStore } from './macros'
import { MonitorClient, RelayTransport } from './monitor-client'

type CallInstance = NonNullable<DawServices['callPluginInstance']>

const EXCHANGE_INTERVAL_MS = 15

/** Resolves once the editor shows the instance's preset, and keeps the two equal from then on. */
export async function linkToInstance(callInstance: CallInstance): Promise<void> {
  const transport = new RelayTransport()
  const client = new MonitorClient(transport)
  let agreed = readEditorState()

  async function exchangeUpdates() {
    const { preset, macroTargets } = readEditorState()
    const update = {
      preset: preset === agreed.preset ? undefined : preset,
      macroTargets: macroTargets === agreed.macroTargets ? undefined : macroTargets,
      spectrumSource: client.requestedSpectrumSource,
      pluginCalls: takePluginCalls(),
    }
    agreed = { preset, macroTargets }
    const reply = await callInstance('exchangeUpdates', update, transport.takeCommands())
    for (const change of reply.changes) followChange(change)
    for (const message of reply.faultMessages) showToast(message, { tone: 'error' })
    setPresetError(reply.presetError)
    useHostTempo.setState(reply.hostTempoBpm)
    for (const { key, message } of reply.pluginFailures) {
      pluginStatuses.setStatus(key, { kind: 'failed', error: new UserError(message) })
    }
    receivePluginReplies(reply.pluginReplies)
    transport.publishEvents(reply.bytes)
  }

  function followChange(change: InstanceChange) {
    if (change.kind === 'preset') {
      openWorkingCopy(change.preset)
      useMacroStore.setState({ macroTargets: change.macroTargets })
      agreed = readEditorState()
      importProjectFiles(callInstance, change.files).catch(reportError)
      return
    }
    const hasUnsentEdit = getOpenPreset() !== agreed.preset
    if (change.kind === 'control') followControlChange(change)
    else applyLiveChange((preset) => applyInstanceChange(preset, change))
    if (!hasUnsentEdit) agreed.preset = getOpenPreset()
  }

  function scheduleExchange() {
    const reportFailure = (error: unknown) => setPresetError(describeError(error))
    setTimeout(
      () => exchangeUpdates().catch(reportFailure).then(scheduleExchange),
      EXCHANGE_INTERVAL_MS
    )
  }

  await callInstance('attach', {})
  await exchangeUpdates()
  setEngineClient(client)
  bindToEngine(bindTuner)
  startRack({
    listRequests: () => listPluginRequests(getOpenPreset()),
    startInstance: ({ key }) => attachInstancePlugin(key),
    connectSlots: async () => undefined,
  })
  useAudioStore.setState({ status: 'running', isMuted: false })
  scheduleExchange()
}

function readEditorState() {
  return { preset: getOpenPreset(), macroTargets: useMacroStore.getState().macroTargets }
}

/** A project from another computer brings files that the pickers and Save need in the library. */
async function importProjectFiles(callInstance: CallInstance, files: ModelFile[]): Promise<void> {
  const newFiles = files.filter(({ contentHash }) => !findLibraryFile(contentHash))
  for (const { contentHash, name, maker, gear } of newFiles) {
    const { bytes } = await callInstance('readFile', { contentHash })
    await importLibraryFile({ name, maker, gear, bytes })
  }
  if (newFiles.length === 0) return
  showToast(`Added ${formatCount(newFiles.length, 'file')} from this project to your library.`)
}
