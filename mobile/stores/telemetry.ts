import type { SpectrumSource } from '@tonekiln/engine/client/engine-client'
import type { MeterReading } from '@tonekiln/engine/client/telemetry'
import { combineCleanups } from '@/lib/combine-cleanups'
import { bindToEngine } from './engine'

const SILENT_READING: MeterReading = {
  inputPeaks: [0],
  outputPeaks: [0, 0],
  isInputClipping: false,
  isLimiting: false,
  dspLoad: 0,
}

/** The engine has one analyzer. The newest subscription gets it, and then hands it back. */
let spectrumSubscriptions: { source: SpectrumSource }[] = []

/** Ends with a silent reading whenever the engine stops, so that no meter freezes. */
export function subscribeToMeters(listener: (reading: MeterReading) => void): () => void {
  return bindToEngine((client) =>
    combineCleanups(client.on('meters', listener), () => listener(SILENT_READING))
  )
}

export function subscribeToLoad(listener: (load: number) => void): () => void {
  return subscribeToMeters(({ dspLoad }) => listener(dspLoad))
}

/** `target` is a block's id, or `output` for the Global EQ. */
export function subscribeToSpectrum(
  target: string,
  listener: (levelsDb: Float32Array) => void
): () => void {
  const subscription = {
    source: target === 'output' ? ('global-eq' as const) : { blockId: target },
  }
  spectrumSubscriptions.push(subscription)
  const unbind = bindToEngine((client) => {
    const selectSource = () => client.setSpectrumSource(spectrumSubscriptions.at(-1)?.source)
    selectSource()
    const unsubscribe = client.on('spectrum', (levelsDb) => {
      if (spectrumSubscriptions.at(-1) === subscription) listener(levelsDb)
    })
    return combineCleanups(unsubscribe, selectSource)
  })
  return () => {
    spectrumSubscriptions = spectrumSubscriptions.filter((other) => other !== subscription)
    unbind()
  }
}
