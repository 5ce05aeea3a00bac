import { createStub } from './stubs'
import { createViews, SAFE_AREA_METRICS, WINDOW } from './views'

const INERT_MODULE_NAMES = [
  'AccessibilityInfo',
  'AccessibilityManager',
  'DeviceEventManager',
  'ExceptionsManager',
  'ImageLoader',
  'KeyboardObserver',
  'NativeAnimatedModule',
  'NativeAnimatedTurboModule',
  'NativeReactNativeFeatureFlagsCxx',
  'RNSModule',
  'SoundManager',
]

/** What React Native's host installs before it runs a bundle. Worklets are never run. */
export function installReactNative(global, device) {
  const views = createViews(device.scheduleTask)
  const emitEvent = (name, payload) => global.__rctDeviceEventEmitter.emit(name, payload)
  const linking = createStub({ getInitialURL: async () => null })
  const createConstants = (constants) => createStub({ getConstants: () => constants })
  const modules = {
    ...Object.fromEntries(INERT_MODULE_NAMES.map((name) => [name, createStub()])),
    Appearance: createStub({ getColorScheme: () => 'light' }),
    AppState: createConstants({ initialAppState: 'active' }),
    DeviceInfo: createConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    PlatformConstants: createConstants({
      osVersion: '18.0',
      Version: 35,
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    }),
    RNCSafeAreaContext: createConstants({ initialWindowMetrics: SAFE_AREA_METRICS }),
    SourceCode: createConstants({ scriptURL: 'file:///bundle/main.jsbundle' }),
    StatusBarManager: createConstants({ HEIGHT: SAFE_AREA_METRICS.insets.top }),
    IntentAndroid: linking,
    LinkingManager: linking,
    NativeDOMCxx: createStub(views.measurements),
    NativeIdleCallbacksCxx: createStub({ requestIdleCallback: device.scheduleTask }),
    NativeMicrotasksCxx: { queueMicrotask: device.queueMicrotask },
    Networking: createNetworking(device, emitEvent),
    ReanimatedModule: createStub({ installTurboModule: () => true }),
    WorkletsModule: createStub(),
    RNGestureHandlerModule: createStub({ install: () => true }),
    RNCAsyncStorage: createAsyncStorage(),
  }
  Object.assign(global, device.timers, {
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule: () => undefined,
    nativeFabricUIManager: views.uiManager,
    nativeLoggingHook: device.log,
    nativeModuleProxy: modules,
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createStub({ getSettledUpdates: () => [] }),
    __workletsModuleProxy: createStub(
      { getStaticFeatureFlag: () => false },
      () => new global.Object()
    ),
  })
  return { ...views, emitEvent }
}

function createAsyncStorage() {
  const values = new Map()
  return {
    multiGet(keys, callback) {
      const entries = keys.map((key) => [key, values.get(key) ?? null])
      callback(null, entries)
    },
    multiSet(entries, callback) {
      for (const [key, value] of entries) values.set(key, value)
      callback(null)
    },
  }
}

/** The native side of XMLHttpRequest on iOS, for text only. */
function createNetworking(device, emitEvent) {
  let lastRequestId = 0
  return createStub({
    async sendRequest({ method, url, headers, data }, onCreate) {
      const requestId = ++lastRequestId
      onCreate(requestId)
      const response = await device.sendRequest({ method, url, headers, text: data.string })
      emitEvent('didReceiveNetworkResponse', [requestId, response.status, response.headers, url])
      emitEvent('didReceiveNetworkData', [requestId, response.text])
      emitEvent('didCompleteNetworkResponse', [requestId, null, false])
    },
  })
}
