import type { SettingDefinition } from '@tonekiln/rig/model/settings'
import type { AudioDevice, AudioDeviceList } from '@/services/audio/audio-devices'
import { useAudioStore } from './audio'
import { INPUT_DEVICE, INPUT_SOURCE, OUTPUT_DEVICE } from './audio-settings'
import { getSetting, saveSetting } from './settings'
import { showToast } from './toasts'

export interface DeviceChoice {
  inputDevice: AudioDevice | null
  outputDevice: AudioDevice | null
  /** A stored device that is not connected. No other device may be substituted for it. */
  missingDeviceName?: string
}

export function isDeviceInput(): boolean {
  return getSetting(INPUT_SOURCE) === 'device'
}

/** Takes the system's default only where no device has been stored yet. */
export function chooseDevices({ inputs, outputs }: AudioDeviceList): DeviceChoice {
  const storedInput = isDeviceInput() ? getSetting(INPUT_DEVICE) : null
  const storedOutput = outputs.length > 0 ? getSetting(OUTPUT_DEVICE) : null
  const inputDevice = isDeviceInput() ? findDevice(inputs, storedInput) : null
  const outputDevice = findDevice(outputs, storedOutput)
  const missingDevice = (inputDevice ? null : storedInput) ?? (outputDevice ? null : storedOutput)
  return { inputDevice, outputDevice, missingDeviceName: missingDevice?.name }
}

/** Stores a default that has been used once, so that unplugging it cannot select another. */
export async function pinDevices({ inputDevice, outputDevice }: DeviceChoice): Promise<void> {
  await Promise.all([pinDevice(INPUT_DEVICE, inputDevice), pinDevice(OUTPUT_DEVICE, outputDevice)])
}

/** Plays through `inputDevice`, and out of the same interface if it has outputs. */
export async function selectInterface(inputDevice: AudioDevice): Promise<void> {
  const { outputs } = useAudioStore.getState().devices
  const outputDevice = outputs.find(({ name }) => name === inputDevice.name)
  await Promise.all([
    saveSetting(INPUT_SOURCE, 'device'),
    saveSetting(INPUT_DEVICE, inputDevice),
    outputDevice && saveSetting(OUTPUT_DEVICE, outputDevice),
  ])
}

/** The stream never moves by itself, so a device that has just been plugged in is offered. */
export function offerNewDevice(previousDevices: AudioDeviceList): void {
  const { devices, inputDevice, outputDevice } = useAudioStore.getState()
  const newInput = findNewDevice(devices.inputs, previousDevices.inputs, inputDevice)
  const newOutput = findNewDevice(devices.outputs, previousDevices.outputs, outputDevice)
  const newDevice = newInput ?? newOutput
  if (!newDevice) return
  const selectDevice = () =>
    newInput ? selectInterface(newInput) : saveSetting(OUTPUT_DEVICE, newDevice)
  showToast(`${newDevice.name} is connected.`, {
    action: { label: 'Use it', onPress: selectDevice },
  })
}

/** After an empty list nothing is new: it was empty for lack of permission, or at start-up. */
function findNewDevice(
  devices: AudioDevice[],
  previous: AudioDevice[],
  openDevice: AudioDevice | null
) {
  if (previous.length === 0) return undefined
  const knownIds = [openDevice, ...previous].map((device) => device?.id)
  return devices.find(({ id }) => !knownIds.includes(id))
}

/** An interface can come back with a new id, for example from another USB port. */
function findDevice(devices: AudioDevice[], storedDevice: AudioDevice | null): AudioDevice | null {
  if (!storedDevice) return devices.at(0) ?? null
  const nameMatches = devices.filter(({ name }) => name === storedDevice.name)
  return nameMatches.find(({ id }) => id === storedDevice.id) ?? nameMatches.at(0) ?? null
}

async function pinDevice(
  setting: SettingDefinition<AudioDevice | null>,
  device: AudioDevice | null
) {
  if (device && !getSetting(setting)) await saveSetting(setting, device)
}
