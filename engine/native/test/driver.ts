import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { closeSync, mkdtempSync, openSync, readSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { encodeFields } from '../../src/packets'

export type Driver = ReturnType<typeof startDriver>
export type DriverName = keyof typeof DRIVER_COMMANDS

export const HOST_PROGRAM_DIRECTORY = join(import.meta.dirname, '../build/host/test')

const DRIVER_COMMANDS = {
  host: [join(HOST_PROGRAM_DIRECTORY, 'driver')],
  aarch64: ['qemu-aarch64', join(import.meta.dirname, '../build/aarch64/test/driver')],
  address: [join(HOST_PROGRAM_DIRECTORY, 'driver-address')],
  thread: [join(HOST_PROGRAM_DIRECTORY, 'driver-thread')],
}
const TIMEOUT_SECONDS = '600'
const NAME_BYTES = 24
const ARGUMENT_COUNT = 4

/** Starts driver.cpp. Calls are synchronous, as those of a native module are. */
export function startDriver(driverName: DriverName) {
  const directory = mkdtempSync(join(tmpdir(), 'tonekiln-driver-'))
  const requests = createPipe(join(directory, 'requests'))
  const responses = createPipe(join(directory, 'responses'))
  const child = spawn('timeout', ['-k', '5', TIMEOUT_SECONDS, ...DRIVER_COMMANDS[driverName]], {
    cwd: directory,
    stdio: [requests.reader, 'pipe', 'inherit', responses.writer],
  })
  closeSync(requests.reader)
  closeSync(responses.writer)
  const exit = once(child, 'close')
  const pendingWaits = new Map<number, (byteLength: number) => void>()
  createInterface(child.stdout as NodeJS.ReadableStream).on('line', (line) => {
    const [sessionId, byteLength] = line.split(' ').map(Number)
    pendingWaits.get(sessionId)?.(byteLength)
  })

  function call(name: string, numbers: number[] = [], data: ArrayBufferView = new Uint8Array()) {
    const nameBytes = Buffer.from(name.padEnd(NAME_BYTES, '\0'))
    const fields = Array.from({ length: ARGUMENT_COUNT }, (_, index) => numbers[index] ?? 0)
    const bytes = new Uint8Array(data.buffer, data.byteOffset, data.byteLength)
    writeFileSync(requests.writer, encodeFields([nameBytes, ...fields, bytes.length, bytes]))
    const [result, byteLength] = new Int32Array(readBytes(responses.reader, 8).buffer)
    return { result, payload: readBytes(responses.reader, byteLength) }
  }

  return {
    directory,
    call,
    waitForPacket: (sessionId: number) =>
      new Promise<number>((resolve) => {
        pendingWaits.set(sessionId, resolve)
        call('waitForPacket', [sessionId])
      }),
    /** Resolves with the exit code, which a sanitizer's finding makes nonzero. */
    async stop(): Promise<number> {
      pendingWaits.clear()
      closeSync(requests.writer)
      const [exitCode] = await exit
      closeSync(responses.reader)
      rmSync(directory, { recursive: true })
      return exitCode
    },
  }
}

/** Node's own pipes do not block. */
function createPipe(path: string) {
  execFileSync('mkfifo', [path])
  // Opening one end blocks until the other is open.
  const bothEnds = openSync(path, 'r+')
  const pipe = { reader: openSync(path, 'r'), writer: openSync(path, 'w') }
  closeSync(bothEnds)
  return pipe
}

function readBytes(descriptor: number, byteLength: number) {
  const bytes = new Uint8Array(byteLength)
  for (let offset = 0; offset < byteLength;) {
    const readCount = readSync(descriptor, bytes, offset, byteLength - offset, null)
    if (readCount === 0) throw new Error('The driver exited')
    offset += readCount
  }
  return bytes
}
