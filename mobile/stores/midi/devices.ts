import { resetMidiSource, sendMidiBytes } from '@tonekiln/engine/midi/midi-input'
import { MIDI_SOURCE_COUNT } from '@tonekiln/engine/protocol/midi'
import { UserError } from '@tonekiln/rig/user-error'
import { create } from 'zustand'
import { combineCleanups } from '@/lib/combine-cleanups'
import { describeError, reportError } from '@/lib/run-action'
import { createTaskQueue } from '@/lib/task-queue'
import type { MidiAccess, MidiDevice } from '@/services/midi/midi-service'
import { getServices } from '@/services/services'
import { findEngineClient } from '../engine'
import { getSetting, saveSetting, subscribeToSetting } from '../settings'
import { showToast } from '../toasts'
import { IGNORED_MIDI_DEVICES } from './midi-settings'

export interface MidiDeviceStatus extends MidiDevice {
  isOpen: boolean
  /** Why a device that is turned on could not be opened. */
  errorMessage?: string
}

interface MidiState {
  access: MidiAccess
  devices: MidiDeviceStatus[]
  /** Devices that disappeared while open. Each is opened again when it returns. */
  lostDeviceNames: string[]
}

interface OpenInput {
  name: string
  sourceIndex: number
  close: () => void
}

const INITIAL_STATE: MidiState = { access: 'undetermined', devices: [], lostDeviceNames: [] }

const enqueueTask = createTaskQueue()
const openInputs = new Map<string, OpenInput>()

export const useMidiStore = create<MidiState>(() => INITIAL_STATE)

/** Keeps every connected device open that the player has not turned off. Never prompts. */
export function startMidi(): () => void {
  const refresh = () => void refreshMidiDevices().catch(reportError)
  refresh()
  return combineCleanups(
    getServices().midi.subscribeToDeviceChanges(refresh),
    subscribeToSetting(IGNORED_MIDI_DEVICES, refresh),
    () => openInputs.forEach(closeInput),
    () => useMidiStore.setState(INITIAL_STATE)
  )
}

export async function requestMidiAccess(): Promise<void> {
  const access = await getServices().midi.requestAccess()
  await enqueueTask(() => applyAccess(access))
}

function refreshMidiDevices(): Promise<void> {
  return enqueueTask(async () => applyAccess(await getServices().midi.getAccess()))
}

export function setDeviceEnabled(name: string, isEnabled: boolean): Promise<void> {
  const otherNames = getSetting(IGNORED_MIDI_DEVICES).filter((other) => other !== name)
  return saveSetting(IGNORED_MIDI_DEVICES, isEnabled ? otherNames : [...otherNames, name])
}

async function applyAccess(access: MidiAccess): Promise<void> {
  const connectedDevices = access === 'granted' ? await getServices().midi.listDevices() : []
  const lostNames = new Set(useMidiStore.getState().lostDeviceNames)
  for (const [deviceId, input] of openInputs) {
    if (connectedDevices.some(({ id }) => id === deviceId)) continue
    closeInput(input, deviceId)
    lostNames.add(input.name)
    showToast(`${input.name} was disconnected.`, { tone: 'error' })
  }
  const devices: MidiDeviceStatus[] = []
  for (const device of connectedDevices) {
    devices.push(await updateInput(device))
    if (lostNames.delete(device.name)) showToast(`${device.name} is back.`, { tone: 'success' })
  }
  useMidiStore.setState({ access, devices, lostDeviceNames: [...lostNames] })
}

async function updateInput(device: MidiDevice): Promise<MidiDeviceStatus> {
  const isEnabled = !getSetting(IGNORED_MIDI_DEVICES).includes(device.name)
  const input = openInputs.get(device.id)
  if (input && !isEnabled) closeInput(input, device.id)
  try {
    if (!input && isEnabled) await openInput(device)
    return { ...device, isOpen: isEnabled }
  } catch (error) {
    return { ...device, isOpen: false, errorMessage: describeError(error) }
  }
}

async function openInput({ id, name }: MidiDevice): Promise<void> {
  const usedIndices = [...openInputs.values()].map((input) => input.sourceIndex)
  let sourceIndex = 0
  while (usedIndices.includes(sourceIndex)) sourceIndex++
  if (sourceIndex === MIDI_SOURCE_COUNT)
    throw new UserError(`Limit: ${MIDI_SOURCE_COUNT} devices. Turn another one off.`)
  const forwardBytes = (bytes: Uint8Array, timeMilliseconds: number) => {
    const client = findEngineClient()
    if (client) sendMidiBytes(client.connection, bytes, { sourceIndex, timeMilliseconds })
  }
  const close = await getServices().midi.openInput({ deviceId: id, sourceIndex, forwardBytes })
  openInputs.set(id, { name, sourceIndex, close })
}

function closeInput({ close, sourceIndex }: OpenInput, deviceId: string): void {
  close()
  openInputs.delete(deviceId)
  const client = findEngineClient()
  if (client) resetMidiSource(client.connection, sourceIndex)
}
