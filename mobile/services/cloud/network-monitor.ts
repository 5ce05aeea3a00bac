import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import type { NetworkMonitor } from './cloud-services'

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => hasConnection(await getNetworkStateAsync()),

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)))
    return () => subscription.remove()
  },
}

/** Ignores `isInternetReachable`, since the server may be on the local network. */
function hasConnection({ isConnected }: NetworkState): boolean {
  return isConnected !== false
}
