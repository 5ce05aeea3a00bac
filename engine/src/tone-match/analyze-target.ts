import { clamp } from '@tonekiln/rig/numbers'
import { ANALYSIS_SAMPLE_RATE } from '../../protocol/analysis'
import { findFullestStartFrame, getExcerpt, type Clip } from '../analysis/clips'
import { computePlayingLevelDb } from '../analysis/levels'
import { runAnalysis, type ToneAnalyzer } from '../analysis/tone-analyzer'
import type { JobContext } from '../jobs/job-context'
import { PROBE_FRAMES, renderStandardProbe, TYPICAL_PLAYING_DB } from './probe'
import { measureCoordinates, type Fingerprint } from './tone-profile'

export interface Target {
  /** Whether the recording holds the same performance as the riff, which makes the ranking exact. */
  isSameTake: boolean
  fingerprint: Fingerprint
  /** What every capture plays to be compared with `fingerprint`. */
  probe: Float32Array
  /** The input gain at which the riff drives an amp as hard as `probe` stands for. */
  inputOffsetDb: number
  /** The parts of the riff and of the recording whose spectra are to be equal. */
  riffSamples: Float32Array
  recordingSamples: Float32Array
  fineSpectrumDb: number[]
  levelDb: number
}

/** Frames of the riff. */
interface Alignment {
  recordingStartFrame: number
  /** A part that the recording is known to hold. */
  matchedRange: [startFrame: number, endFrame: number]
}

/**
 * For the correlation times the square root of both signals' seconds. In the tuning set, unrelated
 * takes stay under 0.19 and the same take scores 0.26 or more.
 */
const MIN_SAME_TAKE_SCORE = 0.22
/** How much of an excerpt the other signal must hold for a comparison window by window. */
const MIN_OVERLAP_FRACTION = 0.9
const INPUT_OFFSET_STEP_DB = 3
const MAX_INPUT_OFFSET_DB = 12

export function analyzeTarget(
  { recording, riff }: { recording: Clip; riff: Clip },
  context: JobContext
): Promise<Target> {
  return runAnalysis({}, context, async (analyzer) => {
    const alignment = await alignTakes(analyzer, recording, riff)
    const comparison = alignment
      ? await prepareSameTake(analyzer, recording.samples, riff.samples, alignment)
      : await prepareOtherTake(analyzer, recording.samples, riff.samples, context)
    const channels = [comparison.recordingSamples]
    return {
      ...comparison,
      isSameTake: alignment !== undefined,
      fineSpectrumDb: await analyzer.measureFineSpectrum(channels),
      levelDb: computePlayingLevelDb(await analyzer.measureLevels(channels)),
    }
  })
}

async function prepareSameTake(
  analyzer: ToneAnalyzer,
  recording: Float32Array,
  riff: Float32Array,
  { recordingStartFrame, matchedRange }: Alignment
) {
  const sliceRecording = (startFrame: number, endFrame: number) =>
    recording.slice(startFrame - recordingStartFrame, endFrame - recordingStartFrame)
  const { powers } = await analyzer.measureLevels([riff.subarray(...matchedRange)])
  const probeStart = matchedRange[0] + findFullestStartFrame(powers, PROBE_FRAMES)
  const probeEnd = Math.min(probeStart + PROBE_FRAMES, matchedRange[1])
  const sharedStart = Math.max(0, recordingStartFrame)
  const sharedEnd = Math.min(riff.length, recordingStartFrame + recording.length)
  const spectrogram = await analyzer.computeSpectrogram(sliceRecording(probeStart, probeEnd))
  return {
    fingerprint: { spectrogram },
    probe: riff.slice(probeStart, probeEnd),
    inputOffsetDb: 0,
    riffSamples: riff.slice(sharedStart, sharedEnd),
    recordingSamples: sliceRecording(sharedStart, sharedEnd),
  }
}

async function prepareOtherTake(
  analyzer: ToneAnalyzer,
  recording: Float32Array,
  riff: Float32Array,
  context: JobContext
) {
  const shortfallDb =
    TYPICAL_PLAYING_DB - computePlayingLevelDb(await analyzer.measureLevels([riff]))
  const offsetDb = shortfallDb - (shortfallDb % INPUT_OFFSET_STEP_DB)
  return {
    fingerprint: { coordinates: await measureCoordinates(analyzer, recording) },
    probe: await renderStandardProbe(context),
    inputOffsetDb: clamp(offsetDb, -MAX_INPUT_OFFSET_DB, MAX_INPUT_OFFSET_DB),
    riffSamples: riff,
    recordingSamples: recording,
  }
}

/** Finds the very take of the riff in the recording, as in a re-amped track. Either may be longer. */
async function alignTakes(
  analyzer: ToneAnalyzer,
  recording: Clip,
  riff: Clip
): Promise<Alignment | undefined> {
  const inRecording = await findExcerpt(analyzer, recording.samples, riff)
  if (inRecording) {
    const { clipStartFrame, startFrame, endFrame } = inRecording
    return {
      recordingStartFrame: -clipStartFrame,
      matchedRange: [startFrame - clipStartFrame, endFrame - clipStartFrame],
    }
  }
  const inRiff = await findExcerpt(analyzer, riff.samples, recording)
  return (
    inRiff && {
      recordingStartFrame: inRiff.clipStartFrame,
      matchedRange: [inRiff.startFrame, inRiff.endFrame],
    }
  )
}

/** The frames of `signal` at which `clip` starts, and between which its excerpt lies. */
async function findExcerpt(analyzer: ToneAnalyzer, signal: Float32Array, clip: Clip) {
  const excerpt = getExcerpt(clip)
  const match = await analyzer.alignSignals(signal, excerpt)
  const seconds = (signal.length + excerpt.length) / ANALYSIS_SAMPLE_RATE
  const startFrame = Math.max(0, match.startFrame)
  const endFrame = Math.min(signal.length, match.startFrame + excerpt.length)
  if (match.correlation * Math.sqrt(seconds) < MIN_SAME_TAKE_SCORE) return undefined
  if (endFrame - startFrame < MIN_OVERLAP_FRACTION * excerpt.length) return undefined
  return { clipStartFrame: match.startFrame - clip.excerptStartFrame, startFrame, endFrame }
}
