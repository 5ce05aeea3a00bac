import {
  setMonitorMode,
  subscribeToMessages,
  type MidiMessage,
} from '@tonekiln/engine/midi/midi-input'
import { MidiStatus, MonitorMode } from '@tonekiln/engine/protocol/midi'
import { combineCleanups } from '@/lib/combine-cleanups'
import { bindToEngine } from '../engine'

type MessageListener = (message: MidiMessage) => void

/** These come with a Program Change, and are not the control that the player moved. */
const BANK_SELECT_CONTROLLERS = [0, 32]

const subscriptions = new Set<{ mode: MonitorMode }>()

/** The engine reports messages only while something listens. */
export function subscribeToMidiMessages(listener: MessageListener): () => void {
  return subscribeInMode(MonitorMode.Report, listener)
}

/** Until the returned function is called, Control Changes go to `listener` and not to mappings. */
export function captureControlChanges(listener: MessageListener): () => void {
  return subscribeInMode(MonitorMode.Learn, (message) => {
    const isBankSelect = BANK_SELECT_CONTROLLERS.includes(message.number)
    if (message.kind === MidiStatus.ControlChange && !isBankSelect) listener(message)
  })
}

function subscribeInMode(mode: MonitorMode, listener: MessageListener): () => void {
  const subscription = { mode }
  subscriptions.add(subscription)
  const unbind = bindToEngine(({ connection }) => {
    const sendMode = () =>
      setMonitorMode(
        connection,
        Math.max(MonitorMode.Off, ...[...subscriptions].map((other) => other.mode))
      )
    sendMode()
    return combineCleanups(subscribeToMessages(connection, listener), sendMode)
  })
  return () => {
    subscriptions.delete(subscription)
    unbind()
  }
}
