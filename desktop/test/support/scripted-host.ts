import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { BUILD_DIRECTORY, DIST_DIRECTORY } from '../../scripts/layout'
import type { Sandbox } from './sandbox'

export type ScriptedHost = ReturnType<typeof startScriptedHost>
type TimedEvent = { frame: number } & ({ midi: number[] } | { parameter: number; value: number })

export const CLAP_PATH = join(DIST_DIRECTORY, 'clap/Tonekiln/Tonekiln.clap')

const REPLY_PREFIX = 'reply '

/** Starts scripted-host/main.cpp. Each method acts on the instance that was added last. */
export function startScriptedHost({ home, startProgram }: Sandbox) {
  const program = startProgram(join(BUILD_DIRECTORY, 'test/scripted-host'))
  const lines = createInterface(program.child.stdout)[Symbol.asyncIterator]()

  async function sendRequest(action: string, fields = {}) {
    program.child.stdin.write(`${JSON.stringify({ action, ...fields })}\n`)
    for (let line = await lines.next(); !line.done; line = await lines.next()) {
      if (line.value.startsWith(REPLY_PREFIX))
        return JSON.parse(line.value.slice(REPLY_PREFIX.length))
    }
    throw new Error(`The host exited during ${action}:\n${program.getOutput()}`)
  }

  return {
    program,
    addInstance: (path = CLAP_PATH) => sendRequest('addInstance', { path }),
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

    async process(
      input: Float32Array,
      { blockSize = 128, tempo = 0, events = [] as TimedEvent[] } = {}
    ) {
      writeFileSync(join(home, 'audio'), input)
      const cpuSeconds: number = await sendRequest('process', { blockSize, tempo, events })
      return {
        cpuSeconds,
        output: new Float32Array(new Uint8Array(readFileSync(join(home, 'audio'))).buffer),
      }
    },
  }
}
