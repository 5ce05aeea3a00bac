import { getResourceKey, type ResourceRequest } from '@tonekiln/engine/compiler/compile-preset'
import { getServices } from '@/services/services'

/** Optimized code lasts as long as the page. */
const warmResourceKeys = new Set<string>()

/** Never rejects, as the capture also plays without a warm-up. */
export async function warmUpCaptureOnce(request: ResourceRequest, program: Uint8Array) {
  const key = getResourceKey(request)
  if (warmResourceKeys.has(key)) return
  warmResourceKeys.add(key)
  await getServices()
    .jobs.runJob('warmUpCapture', { program })
    .catch((error: unknown) => console.warn('Warming up a capture failed', error))
}
