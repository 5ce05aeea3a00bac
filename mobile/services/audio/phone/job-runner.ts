import type { TonekilnEngineModule } from '@/modules/tonekiln-audio'
import { createInlineJobRunner } from '../inline-job-runner'
import type { JobRunner } from '../job-runner'
import { openOfflineTransport } from './offline-transport'

/** A job whose engine traps would wait forever, so the trap rejects it. */
export function createPhoneJobRunner(engineModule: TonekilnEngineModule): JobRunner {
  return {
    runJob: (name, input, options) =>
      new Promise((resolve, reject) => {
        async function createTransport(sampleRate: number) {
          const transport = await openOfflineTransport(engineModule, sampleRate, (error) => {
            transport.dispose()
            reject(error)
          })
          return transport
        }
        createInlineJobRunner(createTransport).runJob(name, input, options).then(resolve, reject)
      }),
  }
}
