import { createURL } from 'expo-linking'
import { Platform } from 'react-native'
import type { CloudServices } from '@/services/cloud/cloud-services'
import { createPushStandIn } from './push'

const METRO_URL = 'http://localhost:8081'
const DEV_SERVER_URL = 'http://localhost:8787'

const push = createPushStandIn()
// For the JavaScript console: emitTestPush({ title: 'Hello', body: 'A test message' })
Object.assign(globalThis, { emitTestPush: push.emitMessage })

// An export that the dev server serves keeps its own origin.
const isServedByMetro = Platform.OS !== 'web' || createURL('/').startsWith(METRO_URL)

export const cloudStandIns: Partial<CloudServices> = {
  push,
  installOfflineCache: undefined,
  ...(isServedByMetro && { serverUrl: DEV_SERVER_URL }),
}
