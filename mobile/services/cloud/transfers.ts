import { MEGABYTE } from '@tonekiln/rig/limits'
import type { UploadBody } from '../storage/storage-services'
import type { ApiClient } from './api-client'
import { OfflineError } from './cloud-errors'
import type { CloudServices } from './cloud-services'
import type { ApiRequest } from './send-request'

const RANGE_BYTES = 4 * MEGABYTE

/** XMLHttpRequest holds a whole response in memory, so a file is requested in ranges. */
export async function* downloadFile(
  client: ApiClient,
  url: string,
  onBytesReceived?: (byteCount: number) => void
): AsyncGenerator<Uint8Array> {
  let offset = 0
  let totalBytes: number
  do {
    const { data, headers } = await client.sendAuthorized({
      url,
      responseType: 'arraybuffer',
      headers: { Range: `bytes=${offset}-${offset + RANGE_BYTES - 1}` },
      onBytesReceived: (byteCount) => onBytesReceived?.(offset + byteCount),
    })
    const chunk = new Uint8Array(data)
    totalBytes = Number(String(headers['content-range']).split('/')[1])
    if (chunk.length === 0 || !Number.isInteger(totalBytes)) throw new OfflineError()
    offset += chunk.length
    yield chunk
  } while (offset < totalBytes)
}

/** The parts of a request that streams `file` from disk as multipart form data. */
export function createUploadForm(
  fileField: string,
  file: UploadBody,
  textFields: Record<string, string | undefined> = {}
): Pick<ApiRequest, 'data' | 'headers'> {
  const data = new FormData()
  for (const [name, value] of Object.entries(textFields)) {
    if (value !== undefined) data.append(name, value)
  }
  // React Native's FormData takes a URI descriptor where the DOM's takes a Blob.
  data.append(fileField, file as Blob)
  return { data, headers: { 'Content-Type': 'multipart/form-data' } }
}

/** The parts of a request that sends `value` as JSON, compressed if the platform can. */
export async function createJsonBody(
  value: object,
  compressGzip: CloudServices['compressGzip']
): Promise<Pick<ApiRequest, 'data' | 'headers'>> {
  if (!compressGzip) return { data: value }
  return {
    data: await compressGzip(JSON.stringify(value)),
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
  }
}
