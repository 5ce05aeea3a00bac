import type { EngineClient } from '@tonekiln/engine/client/engine-client'
import { listChangedCommands } from '@tonekiln/engine/packets'
import {
  encodeConfiguration,
  type PracticeConfiguration,
} from '@tonekiln/engine/practice/practice-commands'
import { IDLE_STATUS, readPracticeStatus } from '@tonekiln/engine/practice/practice-status'
import { PracticeEvent } from '@tonekiln/engine/protocol/practice'
import type { SettingDefinition } from '@tonekiln/rig/model/settings'
import { PRACTICE_SETTINGS, type PracticeSettings } from '@tonekiln/rig/practice/practice-settings'
import { shallow } from 'zustand/shallow'
import { combineCleanups } from '@/lib/combine-cleanups'
import { runAction } from '@/lib/run-action'
import { useAudioStore } from '../audio'
import { isDeviceInput } from '../device-choice'
import { usePracticeStatus } from '../practice/engine-status'
import { getEntitlement, useProStore } from '../pro'
import { getRoundTrip } from '../round-trip'
import { getSetting, subscribeToSettings } from '../settings'
import { setTempoBpm } from '../tempo'

/** Sends the practice settings, and follows the engine's status and tapped tempo. */
export function bindPractice({ connection }: EngineClient): () => void {
  let sent: { configuration: PracticeConfiguration; commands: Uint8Array[] } | undefined

  function sendChanges() {
    const configuration = readConfiguration()
    if (shallow(configuration, sent?.configuration)) return
    const previousCommands = sent?.commands
    sent = { configuration, commands: encodeConfiguration(configuration) }
    connection.send(listChangedCommands(previousCommands, sent.commands))
  }

  sendChanges()
  return combineCleanups(
    subscribeToSettings(sendChanges),
    useProStore.subscribe(sendChanges),
    useAudioStore.subscribe(sendChanges),
    connection.subscribe(PracticeEvent.Status, (reader) =>
      usePracticeStatus.setState(readPracticeStatus(reader))
    ),
    connection.subscribe(PracticeEvent.TempoTapped, (reader) => {
      void runAction(() => setTempoBpm(Number(reader.readF32().toFixed(1))))
    }),
    () => usePracticeStatus.setState(IDLE_STATUS)
  )
}

function readConfiguration(): PracticeConfiguration {
  const entries = Object.entries<SettingDefinition<unknown>>(PRACTICE_SETTINGS)
  const settings = Object.fromEntries(
    entries.map(([name, definition]) => [name, getSetting(definition)])
  )
  const roundTripFrames = isDeviceInput() ? (getRoundTrip()?.frameCount ?? 0) : 0
  return { ...(settings as PracticeSettings), ...getEntitlement(), roundTripFrames }
}
