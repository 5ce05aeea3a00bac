import { collectChunks } from '@tonekiln/rig/archive/byte-source'
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios'
import { File, UploadType } from 'expo-file-system'
import { fetch } from 'expo/fetch'

type TransferResult = Pick<AxiosResponse, 'status' | 'data'> & { headers: Headers }

/**
 * An axios adapter that moves files without React Native's XMLHttpRequest. That one holds a whole
 * upload in memory on iOS, and decodes every download from base64 on the JavaScript thread.
 */
export async function sendPhoneRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  if (config.data instanceof FormData) return settleTransfer(config, uploadForm(config))
  if (config.responseType === 'arraybuffer') return settleTransfer(config, downloadBytes(config))
  return axios.getAdapter('xhr')(config)
}

async function settleTransfer(
  config: InternalAxiosRequestConfig,
  transfer: Promise<TransferResult>
): Promise<AxiosResponse> {
  const { status, data, headers } = await transfer.catch((error: Error) => {
    throw AxiosError.from(error, AxiosError.ERR_NETWORK, config)
  })
  const response = { status, statusText: '', data, headers: Object.fromEntries(headers), config }
  if (config.validateStatus?.(status)) return response
  const message = `The transfer failed with status ${status}`
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response)
}

/** `config.data` is a form of `createUploadForm`: text fields, then one file. */
async function uploadForm(config: InternalAxiosRequestConfig): Promise<TransferResult> {
  const textFields = [...config.data]
  const [fieldName, { uri, type }] = textFields.pop()
  const { status, headers, body } = await new File(uri).upload(axios.getUri(config), {
    httpMethod: config.method === 'put' ? 'PUT' : 'POST',
    // The upload task writes its own Content-Type, with the boundary.
    headers: getHeaders(config.headers.concat({ 'Content-Type': false })),
    signal: config.signal as AbortSignal,
    // A background session may postpone the transfer, which would count as a stall.
    sessionType: 'foreground',
    uploadType: UploadType.MULTIPART,
    fieldName,
    mimeType: type,
    parameters: Object.fromEntries(textFields),
    onProgress: ({ bytesSent, totalBytes }) =>
      config.onUploadProgress?.(createProgressEvent(bytesSent, bytesSent / totalBytes)),
  })
  return { status, headers: new Headers(headers), data: body }
}

async function downloadBytes(config: InternalAxiosRequestConfig): Promise<TransferResult> {
  const response = await fetch(axios.getUri(config), {
    headers: getHeaders(config.headers),
    signal: config.signal as AbortSignal,
  })
  const chunks: Uint8Array[] = []
  let byteCount = 0
  const reader = response.body?.getReader()
  for (let part = await reader?.read(); part?.value; part = await reader?.read()) {
    chunks.push(part.value)
    byteCount += part.value.length
    config.onDownloadProgress?.(createProgressEvent(byteCount))
  }
  const { buffer } = await collectChunks(chunks)
  return { status: response.status, headers: response.headers, data: buffer }
}

function getHeaders(headers: InternalAxiosRequestConfig['headers']) {
  return headers.toJSON(true) as Record<string, string>
}

function createProgressEvent(loaded: number, progress?: number) {
  return { loaded, progress, bytes: 0, lengthComputable: progress !== undefined }
}
