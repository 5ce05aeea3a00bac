import { ANALYSIS_SAMPLE_RATE } from '../../protocol/analysis'
import { getExcerpt, type Clip } from '../analysis/clips'
import { runAnalysis, type ToneAnalyzer } from '../analysis/tone-analyzer'
import type { JobContext } from '../jobs/job-context'
import { measureCoordinates, type TargetProfile } from './tone-profile'

export interface Target {
  profile: TargetProfile
  spectrumDb: number[]
  /** The part of the riff whose sound is equalized to `spectrumDb`. */
  riffRange: [startFrame: number, endFrame: number]
}

/**
 * For the correlation times the square root of both signals' seconds. In the tuning set, unrelated
 * takes stay under 0.19 and the same take scores 0.26 or more.
 */
const MIN_SAME_TAKE_SCORE = 0.22
/** How much of the excerpt the recording must hold for a comparison window by window. */
const MIN_OVERLAP_FRACTION = 0.9

export function analyzeTarget(
  { recording, riff }: { recording: Clip; riff: Clip },
  context: JobContext
): Promise<Target> {
  return runAnalysis({}, context, async (analyzer) => {
    const excerpt = getExcerpt(riff)
    const startFrame = await findExcerpt(analyzer, recording.samples, excerpt)
    if (startFrame === undefined) {
      return {
        profile: { coordinates: await measureCoordinates(analyzer, recording.samples) },
        spectrumDb: await analyzer.measureSpectrum([recording.samples]),
        riffRange: [0, riff.samples.length],
      }
    }
    const aligned = new Float32Array(excerpt.length)
    aligned.set(
      recording.samples.subarray(Math.max(0, startFrame), startFrame + excerpt.length),
      Math.max(0, -startFrame)
    )
    const riffOffset = startFrame - riff.excerptStartFrame
    const sharedPart = recording.samples.subarray(
      Math.max(0, riffOffset),
      riffOffset + riff.samples.length
    )
    return {
      profile: { spectrogram: await analyzer.computeSpectrogram(aligned) },
      spectrumDb: await analyzer.measureSpectrum([sharedPart]),
      riffRange: [Math.max(0, -riffOffset), recording.samples.length - riffOffset],
    }
  })
}

/** The frame at which the recording plays the very take of `excerpt`, as a re-amped track does. */
async function findExcerpt(analyzer: ToneAnalyzer, recording: Float32Array, excerpt: Float32Array) {
  const { startFrame, correlation } = await analyzer.alignSignals(recording, excerpt)
  const score = correlation * Math.sqrt((recording.length + excerpt.length) / ANALYSIS_SAMPLE_RATE)
  const overlapFrames =
    Math.min(recording.length, startFrame + excerpt.length) - Math.max(0, startFrame)
  return score >= MIN_SAME_TAKE_SCORE && overlapFrames >= MIN_OVERLAP_FRACTION * excerpt.length
    ? startFrame
    : undefined
}
