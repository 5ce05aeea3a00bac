import { createBlock } from '@tonekiln/rig/model/defaults'
import type { FileReference } from '@tonekiln/rig/model/preset'
import { createSerialPreset } from '@tonekiln/rig/tone/instrument-chain'
import { ANALYSIS_SAMPLE_RATE } from '../../protocol/analysis'
import { runAnalysis, type RenderEnvironment, type ToneAnalyzer } from '../analysis/tone-analyzer'
import { FULL_SIZE } from '../capture/capture-tasks'
import { getResourceKey, type ResourceRequest } from '../compiler/compile-preset'
import type { JobContext } from '../jobs/job-context'
import { prepareResource, type SourceFile } from '../prepare-resource'
import { predictCoordinates, type ToneProfile } from './tone-profile'

export interface CaptureRequest extends Pick<RenderEnvironment, 'settings'> {
  file: FileReference
  source: SourceFile
  input: Float32Array
}

type RenderCapture = (inputDb: number) => Promise<Float32Array>

const INPUT_GAINS_DB = [0, -6, 6]

/** The request's input is the target's probe. */
export function profileCapture(
  request: CaptureRequest & { isSameTake: boolean },
  context: JobContext
): Promise<ToneProfile[]> {
  return analyzeCapture(request, context, async (analyzer, renderCapture) => {
    const profiles: ToneProfile[] = []
    for (const inputDb of INPUT_GAINS_DB) {
      const samples = await renderCapture(inputDb)
      const fingerprint = request.isSameTake
        ? { spectrogram: await analyzer.computeSpectrogram(samples) }
        : { coordinates: await predictCoordinates(analyzer, samples) }
      profiles.push({ inputDb, fingerprint })
      context.reportProgress(profiles.length / INPUT_GAINS_DB.length)
    }
    return profiles
  })
}

/** Like `runAnalysis`, with a function that plays the request's input through its capture. */
export async function analyzeCapture<Result>(
  { file, source, input, settings }: CaptureRequest,
  context: JobContext,
  analyze: (analyzer: ToneAnalyzer, renderCapture: RenderCapture) => Promise<Result>
): Promise<Result> {
  const resources = await prepareResources('capture', file, source, context)
  return runAnalysis({ settings, resources }, context, (analyzer) =>
    analyze(analyzer, async (inputDb) => {
      const amp = { ...createBlock('amp', { voicing: 0, input: inputDb }), file }
      const [samples] = await analyzer.renderPreset(createSerialPreset([amp]), input)
      return samples
    })
  )
}

/** The `resources` of a `RenderEnvironment` that plays one file. */
export async function prepareResources(
  fileKind: ResourceRequest['fileKind'],
  file: FileReference,
  source: SourceFile,
  { createOfflineTransport }: JobContext
) {
  const request = { file, fileKind, size: FULL_SIZE, sampleRate: ANALYSIS_SAMPLE_RATE }
  return {
    [getResourceKey(request)]: await prepareResource(request, source, createOfflineTransport),
  }
}
