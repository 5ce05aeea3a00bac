import type { CloudServices } from './cloud-services'
import { createCookieTokenStore } from './cookie-token-store'
import { networkMonitor } from './network-monitor'

export function createCloudServices(): CloudServices {
  return {
    serverUrl: location.origin,
    tokenStore: createCookieTokenStore(),
    network: networkMonitor,
    compressGzip,
    async installOfflineCache() {
      await navigator.serviceWorker.register('/service-worker.js')
    },
  }
}

function compressGzip(text: string): Promise<ArrayBuffer> {
  const stream = new Response(text).body?.pipeThrough(new CompressionStream('gzip'))
  return new Response(stream).arrayBuffer()
}
