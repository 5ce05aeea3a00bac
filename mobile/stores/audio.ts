import { create } from 'zustand'
import type {
  AudioDevice,
  AudioDeviceList,
  InputPermission,
  StreamFormat,
} from '@/services/audio/audio-devices'
import { INPUT_CHANNEL, UNMUTED_PAIRINGS } from './audio-settings'
import { getSetting, saveSetting, useSetting } from './settings'

export type AudioStatus =
  'idle' | 'starting' | 'running' | 'suspended' | 'denied' | 'disconnected' | 'failed'

export interface AudioState {
  status: AudioStatus
  permission: InputPermission
  devices: AudioDeviceList
  /** The devices of the open stream. `null` is no input, or the system's output route. */
  inputDevice: AudioDevice | null
  outputDevice: AudioDevice | null
  format: StreamFormat | null
  isMuted: boolean
  underrunCount: number
  /** The device has been failing to keep up for a few seconds. */
  isOverloaded: boolean
  reportedRoundTripSeconds?: number
  /** Why the engine is not playing the editor's preset. */
  presetError?: string
  /** Set while `status` is `disconnected`. */
  missingDeviceName?: string
  /** Set while `status` is `failed`. */
  errorMessage?: string
}

const MIN_FX_LOOP_INPUTS = 2
const MIN_FX_LOOP_OUTPUTS = 4

export const useAudioStore = create<AudioState>(() => ({
  status: 'idle',
  permission: 'undetermined',
  devices: { inputs: [], outputs: [] },
  inputDevice: null,
  outputDevice: null,
  format: null,
  isMuted: true,
  underrunCount: 0,
  isOverloaded: false,
}))

/** Takes effect before it is stored, so that a failed write cannot keep the sound on. */
export async function setMuted(isMuted: boolean): Promise<void> {
  if (!useAudioStore.getState().format) return
  useAudioStore.setState({ isMuted })
  const pairingKey = getPairingKey()
  const otherKeys = getSetting(UNMUTED_PAIRINGS).filter((key) => key !== pairingKey)
  await saveSetting(UNMUTED_PAIRINGS, isMuted ? otherKeys : [...otherKeys, pairingKey])
}

/** A microphone beside a speaker feeds back, so a pairing is muted until the player unmutes it. */
export function restorePairingMute(): void {
  useAudioStore.setState({ isMuted: !getSetting(UNMUTED_PAIRINGS).includes(getPairingKey()) })
}

export function useCanUnmute(): boolean {
  return useAudioStore(({ isMuted, format }) => isMuted && format !== null)
}

export function setPresetError(presetError: string | undefined): void {
  if (presetError !== useAudioStore.getState().presetError) useAudioStore.setState({ presetError })
}

export function useHasFxLoopChannels(): boolean {
  return useAudioStore(
    ({ format }) =>
      format !== null &&
      format.inputChannelCount >= MIN_FX_LOOP_INPUTS &&
      format.outputChannelCount >= MIN_FX_LOOP_OUTPUTS
  )
}

export function getInstrumentChannel(): number {
  return resolveChannel(getSetting(INPUT_CHANNEL), useAudioStore.getState().format)
}

export function useInstrumentChannel(): number {
  const format = useAudioStore((state) => state.format)
  return resolveChannel(useSetting(INPUT_CHANNEL), format)
}

/** The stored channel may belong to an interface with more inputs. */
function resolveChannel(channel: number, format: StreamFormat | null): number {
  return channel < (format?.inputChannelCount ?? 0) ? channel : 0
}

function getPairingKey(): string {
  const { inputDevice, outputDevice } = useAudioStore.getState()
  return JSON.stringify([inputDevice?.name, outputDevice?.name])
}
