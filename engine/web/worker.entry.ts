import { expose } from 'comlink'
import { executeJob } from '../src/jobs/jobs'
import { createWasmOfflineTransport } from '../wasm/offline-transport'
import type { JobWorkerApi } from './job-worker-api'

const workerApi: JobWorkerApi = {
  runJob: (module, name, input, reportProgress) =>
    executeJob(name, input, {
      createOfflineTransport: async (sampleRate) => createWasmOfflineTransport(module, sampleRate),
      reportProgress,
    }),
}

expose(workerApi)
