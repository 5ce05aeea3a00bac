import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { BUILD_DIRECTORY, DIST_DIRECTORY } from '../../scripts/layout'
import { openRequestChannel } from './request-channel'
import type { Sandbox } from './sandbox'

export type ScriptedHost = ReturnType<typeof startScriptedHost>
type TimedEvent = { frame: number } & ({ midi: number[] } | { parameter: number; value: number })

interface ProcessUsage {
  audioThreadSeconds: number
  otherThreadSeconds: number
  violations: { allocationCount: number; lockCount: number; pageFaultCount: number }
}

export const CLAP_PATH = join(DIST_DIRECTORY, 'clap/Tonekiln/Tonekiln.clap')

/** Starts scripted-host/main.cpp. Each method acts on the instance that was added last. */
export function startScriptedHost({ home, startProgram }: Sandbox) {
  const program = startProgram(join(BUILD_DIRECTORY, 'test/scripted-host'))
  const sendRequest = openRequestChannel(program)

  return {
    program,
    addInstance: (path = CLAP_PATH) => sendRequest('addInstance', { path }),
    /** Resolves with the real-time violations of the call, which shows that they are detected. */
    activate: (sampleRate = 48_000) => sendRequest('activate', { sampleRate }),
    getLatency: (): Promise<number> => sendRequest('getLatency'),
    startBareEngine: (packets: Uint8Array[], sampleRate = 48_000) =>
      sendRequest('startBareEngine', { sampleRate, packets: packets.map((packet) => [...packet]) }),

    /** In Latin-1, so that a test can replace text in it and leave every other byte as it is. */
    async saveState(): Promise<string> {
      await sendRequest('saveState')
      return readFileSync(join(home, 'state'), 'latin1')
    },

    async loadState(state: string) {
      writeFileSync(join(home, 'state'), state, 'latin1')
      await sendRequest('loadState')
    },

    /** With `isRealTime`, it waits between blocks as a device would, and counts `violations`. */
    async process(
      input: Float32Array,
      { blockSize = 128, tempo = 0, events = [] as TimedEvent[], isRealTime = false } = {}
    ) {
      writeFileSync(join(home, 'audio'), input)
      const usage: ProcessUsage = await sendRequest('process', {
        blockSize,
        tempo,
        events,
        isRealTime,
      })
      return {
        ...usage,
        output: new Float32Array(new Uint8Array(readFileSync(join(home, 'audio'))).buffer),
      }
    },
  }
}
