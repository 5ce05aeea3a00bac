import type { CloudServices } from './cloud-services'
import { createCookieTokenStore } from './cookie-token-store'
import { networkMonitor } from './network-monitor'

export function createCloudServices(): CloudServices {
  return {
    serverUrl: location.origin,
    tokenStore: createCookieTokenStore(),
    network: networkMonitor,
    async installOfflineCache() {
      await navigator.serviceWorker.register('/service-worker.js')
    },
  }
}
