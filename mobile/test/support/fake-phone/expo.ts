import { createFileSystemModule } from './file-system'
import { createExpoModule, createStub, EventEmitter } from './stubs'

const INERT_MODULE_NAMES = [
  'ExpoGlassEffect',
  'ExpoKeepAwake',
  'ExpoSplashScreen',
  'ExpoSystemUI',
  'ExpoUI',
]
const GRANTED = { status: 'granted', granted: true }

/** Installs the `expo` global, with the native side of each Expo module that the app uses. */
export function installExpo(global, device) {
  const secrets = new Map()
  const createInertModule = () => createStub({}, async () => undefined)
  const modules = {
    ...Object.fromEntries(INERT_MODULE_NAMES.map((name) => [name, createInertModule()])),
    ExponentConstants: { executionEnvironment: 'bare', manifest: { scheme: 'tonekiln' } },
    ExpoAsset: { downloadAsync: async (url) => url },
    ExpoAudio: {
      AudioPlayer: class extends EventEmitter {},
      AudioRecorder: class extends EventEmitter {},
      getRecordingPermissionsAsync: async () => GRANTED,
      requestRecordingPermissionsAsync: async () => GRANTED,
    },
    ExpoCrypto: {
      digest: (_algorithm, output, bytes) => output.set(device.computeSha256(bytes)),
      getRandomValues: (output) => output.set(device.createRandomBytes(output.length)),
    },
    ExpoCryptoAES: { EncryptionKey: EventEmitter, SealedData: EventEmitter },
    ExpoDocumentPicker: { getDocumentAsync: async () => ({ assets: device.takePickedFiles() }) },
    ExpoFetchModule: createFetchModule(device),
    ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: async () => undefined },
    ExpoLinking: createExpoModule({ getLinkingURL: () => null }),
    ExpoNetwork: createExpoModule({ getNetworkStateAsync: async () => ({ isConnected: true }) }),
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key) => secrets.get(key) ?? null,
      setValueWithKeyAsync: async (value, key) => void secrets.set(key, value),
      deleteValueWithKeyAsync: async (key) => void secrets.delete(key),
    },
    ExpoSharing: { shareAsync: async (uri) => device.shareFile(uri) },
    ExpoSQLite: createSqliteModule(device.database),
    FileSystem: createFileSystemModule(device),
    ...createTonekilnModules(device),
  }
  global.expo = {
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules,
  }
}

function createTonekilnModules({ audioModule, engineModule, purchaseProof }) {
  return {
    TonekilnAudio: createExpoModule(audioModule),
    TonekilnEngine: engineModule,
    TonekilnKeyboard: createExpoModule({ captureKeys: async () => undefined }),
    TonekilnMidi: createExpoModule({ listDevices: async () => [] }),
    TonekilnStore: createExpoModule({
      getPrice: async () => '$29.99',
      findPurchase: async () => purchaseProof,
      restorePurchase: async () => purchaseProof,
    }),
  }
}

function createSqliteModule(database) {
  class NativeDatabase {
    async initAsync() {}

    execAsync(script) {
      return database.execute(script)
    }

    async prepareAsync(statement, sql) {
      statement.sql = sql
    }
  }

  class NativeStatement {
    sql = ''
    result = { columnNames: [], rows: [] }

    async runAsync(_database, parameters) {
      this.result = await database.query(this.sql, Object.values(parameters))
      return { firstRowValues: this.result.rows[0] ?? [] }
    }

    getAllAsync = async () => this.result.rows.slice(1)
    getColumnNamesAsync = async () => this.result.columnNames
    finalizeAsync = async () => undefined
  }

  return createExpoModule({
    defaultDatabaseDirectory: '/Documents/SQLite',
    ensureDatabasePathExistsAsync: async () => undefined,
    NativeDatabase,
    NativeStatement,
  })
}

function createFetchModule({ sendRequest }) {
  class NativeResponse extends EventEmitter {
    result

    get status() {
      return this.result.status
    }

    get _rawHeaders() {
      return Object.entries(this.result.headers)
    }

    async startStreaming() {
      return this.result.bytes
    }
  }

  class NativeRequest {
    constructor(private response: NativeResponse) {}

    async start(url, { method, headers }) {
      this.response.result = await sendRequest({ method, url, headers })
    }
  }

  return { NativeRequest, NativeResponse }
}
