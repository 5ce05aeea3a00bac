import { apiErrorSchema } from '@tonekiln/rig/api/errors'
import type { ReportProgress } from '@tonekiln/rig/backup/progress'
import { MEGABYTE } from '@tonekiln/rig/limits'
import { UserError } from '@tonekiln/rig/user-error'
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios'
import { strFromU8 } from 'fflate'
import { OfflineError, RefusalError } from './cloud-errors'
import type { CloudServices } from './cloud-services'

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'responseType'
> {
  url: string
  headers?: Record<string, string>
  onUploadProgress?: ReportProgress
  onBytesReceived?: (byteCount: number) => void
}

const STALL_TIMEOUT_MS = 8000
/** The server checks a whole upload before it replies, and sends nothing meanwhile. */
const VERIFICATION_MS_PER_MEGABYTE = 100

/** Rejects with `OfflineError` after `STALL_TIMEOUT_MS` without a byte in either direction. */
export async function sendRequest(
  { serverUrl, network, httpAdapter }: Omit<CloudServices, 'tokenStore'>,
  request: ApiRequest
): Promise<AxiosResponse> {
  if (!serverUrl) throw new UserError('This copy of Tonekiln has no cloud server set up.')
  if (!(await network.isOnline())) throw new OfflineError()
  const timeout = createStallTimeout()
  try {
    return await axios.request({
      ...request,
      adapter: httpAdapter,
      baseURL: serverUrl,
      withCredentials: true,
      signal: timeout.signal,
      onDownloadProgress({ loaded }) {
        timeout.restart()
        request.onBytesReceived?.(loaded)
      },
      onUploadProgress({ loaded, progress = 0 }) {
        timeout.restart(progress < 1 ? 0 : (loaded / MEGABYTE) * VERIFICATION_MS_PER_MEGABYTE)
        request.onUploadProgress?.(progress)
      },
    })
  } catch (error) {
    throw isAxiosError(error) ? convertFailure(error.response) : error
  } finally {
    timeout.cancel()
  }
}

function createStallTimeout() {
  const controller = new AbortController()
  const startTimer = (extraMs = 0) =>
    setTimeout(() => controller.abort(), STALL_TIMEOUT_MS + extraMs)
  let timer = startTimer()
  return {
    signal: controller.signal,
    restart(extraMs?: number) {
      clearTimeout(timer)
      timer = startTimer(extraMs)
    },
    cancel: () => clearTimeout(timer),
  }
}

/** An error that is not in the API's format came from a proxy, so the server is unreachable. */
function convertFailure(response: AxiosResponse | undefined): UserError {
  if (!response || !String(response.headers['content-type']).includes('json'))
    return new OfflineError()
  const isBinary = response.config.responseType === 'arraybuffer'
  const body = isBinary ? JSON.parse(strFromU8(new Uint8Array(response.data))) : response.data
  const refusal = apiErrorSchema.safeParse(body).data
  return refusal ? new RefusalError(refusal.code, refusal.message) : new OfflineError()
}
