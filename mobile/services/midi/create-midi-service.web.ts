import { UserError } from '@tonekiln/rig/user-error'
import type { MidiAccess, MidiDevice, MidiInputRequest, MidiService } from './midi-service'

/** The software ports of Linux and macOS. Web MIDI does not say how a port is connected. */
const VIRTUAL_PORT_PATTERN = /midi through|iac driver|network session/i

export function createMidiService(): MidiService {
  const listeners = new Set<() => void>()
  let ports: MIDIAccess | undefined

  async function getInputs(): Promise<MIDIInput[]> {
    ports ??= await navigator.requestMIDIAccess()
    ports.onstatechange = () => listeners.forEach((listener) => listener())
    return [...ports.inputs.values()].filter(({ state }) => state === 'connected')
  }

  return {
    getAccess,
    requestAccess: () => getInputs().then(() => 'granted', classifyRefusal),
    listDevices: async () => (await getInputs()).map(describeInput),
    subscribeToDeviceChanges(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    openInput: async (request) => openInput(await getInputs(), request),
  }
}

async function getAccess(): Promise<MidiAccess> {
  if (!('requestMIDIAccess' in navigator)) return 'unsupported'
  const { state } = await navigator.permissions.query({ name: 'midi' })
  return state === 'prompt' ? 'undetermined' : state
}

function describeInput(input: MIDIInput): MidiDevice {
  const name = input.name || 'MIDI device'
  return { id: input.id, name, connection: VIRTUAL_PORT_PATTERN.test(name) ? 'virtual' : undefined }
}

function classifyRefusal({ name }: Error): MidiAccess {
  return name === 'NotAllowedError' || name === 'SecurityError' ? 'denied' : 'unsupported'
}

async function openInput(inputs: MIDIInput[], { deviceId, forwardBytes }: MidiInputRequest) {
  const input = inputs.find(({ id }) => id === deviceId)
  if (!input) throw new UserError('It is no longer connected.')
  await input.open().catch((cause: unknown) => {
    throw new UserError('Another app may be using it.', { cause })
  })
  const handleMessage = ({ data, timeStamp }: MIDIMessageEvent) => {
    if (data) forwardBytes(data, timeStamp)
  }
  input.addEventListener('midimessage', handleMessage)
  return () => {
    input.removeEventListener('midimessage', handleMessage)
    void input.close()
  }
}
