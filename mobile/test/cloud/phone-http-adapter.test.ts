import { expect, test, vi } from 'vitest'
import { OfflineError } from '@/services/cloud/cloud-errors'
import { sendPhoneRequest } from '@/services/cloud/phone-http-adapter'
import { sendRequest } from '@/services/cloud/send-request'

const { upload, fetch } = vi.hoisted(() => ({ upload: vi.fn(), fetch: vi.fn() }))

vi.mock('expo/fetch', () => ({ fetch }))
vi.mock('expo-file-system', () => ({
  File: class {
    upload = upload
  },
  UploadType: { MULTIPART: 1 },
}))

const REFUSAL = { code: 'unauthorized', message: 'Sign in again.' }
const REFUSAL_OPTIONS = { status: 401, headers: { 'Content-Type': 'application/json' } }
const SERVICES = {
  serverUrl: 'https://cloud.tonekiln.test',
  network: { isOnline: async () => true },
  httpAdapter: sendPhoneRequest,
}

function uploadFile() {
  const data = new FormData()
  data.append('archive', new Blob())
  return sendRequest(SERVICES, { method: 'post', url: '/backups', data })
}

function downloadFile(options = {}) {
  return sendRequest(SERVICES, { url: '/file', responseType: 'arraybuffer', ...options })
}

test("a refused upload rejects with the server's reason", async () => {
  upload.mockResolvedValue({ ...REFUSAL_OPTIONS, body: JSON.stringify(REFUSAL) })
  await expect(uploadFile()).rejects.toMatchObject(REFUSAL)
})

test('an upload that loses its connection counts as offline', async () => {
  upload.mockRejectedValue(new Error('The network connection was lost'))
  await expect(uploadFile()).rejects.toThrow(OfflineError)
})

test("a refused download rejects with the server's reason", async () => {
  fetch.mockResolvedValue(new Response(JSON.stringify(REFUSAL), REFUSAL_OPTIONS))
  await expect(downloadFile()).rejects.toMatchObject(REFUSAL)
})

test('a download that breaks off counts as offline', async () => {
  const body = new ReadableStream({ pull: (controller) => controller.error(new Error('Reset')) })
  fetch.mockResolvedValue(new Response(body))
  await expect(downloadFile()).rejects.toThrow(OfflineError)
})

test('a download reports its byte count after each chunk', async () => {
  fetch.mockResolvedValue(new Response(ReadableStream.from([new Uint8Array(3), new Uint8Array(4)])))
  const onBytesReceived = vi.fn()
  await downloadFile({ onBytesReceived })
  expect(onBytesReceived.mock.calls).toEqual([[3], [7]])
})
