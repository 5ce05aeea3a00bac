import { UserError } from '@tonekiln/rig/user-error'
import { requestRecordingPermissionsAsync } from 'expo-audio'
import type { AudioDevice, AudioDeviceList, InputPermission } from '../audio-devices'

/** Chromium's entries that follow the system's choice, and would hide an unplugged interface. */
const ALIAS_IDS = ['default', 'communications']

export async function getPermission(): Promise<InputPermission> {
  const state = (await queryPermission())?.state ?? 'prompt'
  return state === 'prompt' ? 'undetermined' : state
}

export async function requestPermission(): Promise<InputPermission> {
  const inputs = (await enumerateDevices()).filter(({ kind }) => kind === 'audioinput')
  // With no input to ask about, a request would fail as if it had been denied.
  if (inputs.length === 0) return 'undetermined'
  // Safari and Firefox hide the labels until this page has asked, whatever the stored permission.
  if (inputs.some(({ label }) => label !== '')) return 'granted'
  return (await requestRecordingPermissionsAsync()).status
}

export async function listDevices(): Promise<AudioDeviceList> {
  const devices = await enumerateDevices()
  const canChooseOutput = 'setSinkId' in AudioContext.prototype
  return {
    inputs: listHardware(devices, 'audioinput'),
    outputs: canChooseOutput ? listHardware(devices, 'audiooutput') : [],
  }
}

export function subscribeToDeviceChanges(listener: () => void): () => void {
  const subscription = new AbortController()
  const { signal } = subscription
  navigator.mediaDevices?.addEventListener('devicechange', listener, { signal })
  void queryPermission().then((status) => status?.addEventListener('change', listener, { signal }))
  return () => subscription.abort()
}

function enumerateDevices(): Promise<MediaDeviceInfo[]> {
  if (!window.isSecureContext) {
    throw new UserError('Browsers allow audio only on secure pages. Open Tonekiln over HTTPS.')
  }
  return navigator.mediaDevices.enumerateDevices()
}

/** Firefox before version 132 rejects the name. */
function queryPermission(): Promise<PermissionStatus | undefined> {
  return navigator.permissions.query({ name: 'microphone' }).catch(() => undefined)
}

/** Without permission, ids are empty and so is the result. */
function listHardware(devices: MediaDeviceInfo[], kind: MediaDeviceKind): AudioDevice[] {
  const candidates = devices.filter((device) => device.kind === kind && device.deviceId !== '')
  const defaultAlias = candidates.find(({ deviceId }) => deviceId === 'default')
  // The alias shares its device's group, and its label ends with that device's label.
  const rankDevice = ({ groupId, label }: MediaDeviceInfo) =>
    Number(groupId === defaultAlias?.groupId) + Number(defaultAlias?.label.endsWith(label) ?? false)
  return candidates
    .filter(({ deviceId }) => !ALIAS_IDS.includes(deviceId))
    .sort((first, second) => rankDevice(second) - rankDevice(first))
    .map(({ deviceId, label }) => ({ id: deviceId, name: label }))
}
