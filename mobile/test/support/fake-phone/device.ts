import { decodeWav } from '@tonekiln/engine/audio-file/decode-wav'
import { SessionState } from '@tonekiln/engine/protocol/session'
import Database from 'better-sqlite3'
import { createHash, getRandomValues, randomUUID } from 'node:crypto'
import { setImmediate as waitForNextTask } from 'node:timers/promises'
import { createAudioModule } from '../phone-modules'
import { createDeviceFiles } from './device-files'

/** The address that the bundles are built with. The device sends its requests to the test server. */
export const BUNDLED_SERVER_URL = 'https://cloud.tonekiln.test'

const ERROR_LEVEL = 3

/** What the stand-in native modules run on: real files, SQLite, HTTP and the native engine. */
export function createDevice(phone, serverUrl) {
  const files = createDeviceFiles(phone.driver.directory)
  const pickedFiles = []
  const sharedFiles = []
  const errors: string[] = []
  let isOff = false

  /** After `turnOff`, the promises of `functions` never settle, so the app runs no further. */
  function haltWhenOff(functions) {
    const waitIfOff = () => isOff && new Promise(() => {})
    const wrapFunction =
      (call) =>
      (...callArguments) => {
        const result = call(...callArguments)
        return result instanceof Promise ? result.finally(waitIfOff) : result
      }
    const entries = Object.entries(functions).map(([name, call]) => [name, wrapFunction(call)])
    return Object.fromEntries(entries)
  }

  return {
    ...haltWhenOff({ sendRequest: (request) => sendRequest(request, serverUrl, files) }),
    files: haltWhenOff(files),
    database: haltWhenOff(createDatabase()),
    engineModule: haltWhenOff(phone.engineModule),
    audioModule: haltWhenOff(createAudioHardware(phone.driver, files)),
    turnOff: () => void (isOff = true),
    pickedFiles,
    sharedFiles,
    errors,
    purchaseProof: { store: 'apple', signedTransaction: `dev-purchase:${randomUUID()}` },
    log: (message, level) => void (level === ERROR_LEVEL && errors.push(message)),
    computeSha256: (bytes) => createHash('sha256').update(bytes).digest(),
    createRandomBytes: (length) => getRandomValues(new Uint8Array(length)),
    shareFile: (uri) => void sharedFiles.push({ uri, bytes: files.read(uri) }),
    takePickedFiles: () =>
      pickedFiles.splice(0).map(({ name, bytes }) => {
        const uri = `file:///Caches/${randomUUID()}`
        files.write(uri, bytes)
        return { name, uri }
      }),
  }
}

/** Each call settles in a later task, as one to another thread does. */
function createDatabase() {
  const database = new Database(':memory:')
  return {
    async execute(script) {
      await waitForNextTask()
      database.exec(script)
    },
    async query(sql, parameters) {
      await waitForNextTask()
      const statement = database.prepare(sql)
      if (statement.reader) {
        const columnNames = statement.columns().map(({ name }) => name)
        return { columnNames, rows: statement.raw().all(parameters) }
      }
      statement.run(parameters)
      return { columnNames: [], rows: [] }
    },
  }
}

/** It decodes only WAV. */
function createAudioHardware(driver, files) {
  const audioModule = createAudioModule(driver, 2, 4)
  return {
    ...audioModule,
    listDevices: async () => ({ inputs: [{ id: 'usb', name: 'USB interface' }], outputs: [] }),
    async openStream(inputId, outputId, sampleRate, bufferFrames) {
      const stream = await audioModule.openStream(inputId, outputId, sampleRate, bufferFrames)
      // No callback runs, and only a suspended stream applies commands without one.
      driver.call('setState', [SessionState.Suspended])
      return stream
    },
    async decodeFile(fileUri, directoryUri) {
      const { channels, sampleRate } = decodeWav(files.read(fileUri))
      channels.forEach((samples, index) => files.write(`${directoryUri}/${index}`, samples))
      return sampleRate
    },
  }
}

async function sendRequest({ method, url, headers, text, form }, serverUrl, files) {
  const { pathname, search } = new URL(url)
  const body = form ? createFormData(form, files) : text
  const response = await fetch(`${serverUrl}${pathname}${search}`, { method, headers, body })
  const bytes = new Uint8Array(await response.arrayBuffer())
  // Foundation capitalizes header names.
  const entries = [...response.headers].map(([name, value]) => [capitalizeWords(name), value])
  const isJson = response.headers.get('content-type')?.includes('json')
  return {
    status: response.status,
    headers: Object.fromEntries(entries),
    bytes,
    text: isJson ? new TextDecoder().decode(bytes) : '',
  }
}

function createFormData({ parameters, fieldName, uri }, files) {
  const formData = new FormData()
  for (const [name, value] of Object.entries(parameters)) formData.append(name, value)
  formData.append(fieldName, new Blob([files.read(uri)]))
  return formData
}

function capitalizeWords(text: string): string {
  return text.replace(/\b\w/g, (letter) => letter.toUpperCase())
}
