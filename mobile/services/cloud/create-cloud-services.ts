import type { CloudServices } from './cloud-services'
import { networkMonitor } from './network-monitor'
import { sendPhoneRequest } from './phone-http-adapter'
import { secureTokenStore } from './secure-token-store'

export function createCloudServices(): CloudServices {
  return {
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
    tokenStore: secureTokenStore,
    network: networkMonitor,
    httpAdapter: sendPhoneRequest,
  }
}
