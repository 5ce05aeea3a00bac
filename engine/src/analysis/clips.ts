import { computeSum } from '@tonekiln/rig/statistics'
import { UserError } from '@tonekiln/rig/user-error'
import { ANALYSIS_SAMPLE_RATE, LEVEL_STEP_FRAMES } from '../../protocol/analysis'
import type { AudioData } from '../audio-file/decode-wav'
import { renderRiff, type Riff as BuiltInRiff } from '../input/render-riff'
import type { JobContext } from '../jobs/job-context'
import { computeRmsDb, convertPowerToDecibels, LEVEL_STEP_SECONDS } from './levels'
import { runAnalysis, type ToneAnalyzer } from './tone-analyzer'

/** Mono audio at `ANALYSIS_SAMPLE_RATE` that is long and loud enough to analyze. */
export interface Clip {
  samples: Float32Array
  /** The first frame of the fullest `EXCERPT_SECONDS`. */
  excerptStartFrame: number
}

export interface ClipRequest extends AudioData {
  role: keyof typeof ADVICE
}

export const MIN_CLIP_SECONDS = 1
export const MAX_CLIP_SECONDS = 30
export const EXCERPT_SECONDS = 3
const EXCERPT_FRAMES = EXCERPT_SECONDS * ANALYSIS_SAMPLE_RATE

const SILENCE_DB = -60
const MIN_AUDIBLE_SECONDS = 0.5
const ADVICE = {
  recording: 'Choose a part where the instrument plays on its own.',
  riff: 'Check your cable and input, and play from start to end.',
}

/** Takes the first `MAX_CLIP_SECONDS`. Rejects silence and too short a clip with a `UserError`. */
export async function prepareClip(
  { channels, sampleRate, role }: ClipRequest,
  context: JobContext
): Promise<Clip> {
  if (channels[0].length < MIN_CLIP_SECONDS * sampleRate) {
    throw new UserError(
      `This ${role} is too short. It needs at least ${MIN_CLIP_SECONDS} second, and 5 to 15 work best.`
    )
  }
  return runAnalysis({}, context, async (analyzer) => {
    const trimmed = channels.map((channel) => channel.subarray(0, MAX_CLIP_SECONDS * sampleRate))
    const samples = await analyzer.resampleSignal(
      await findLoudestChannel(analyzer, trimmed),
      sampleRate
    )
    const { powers } = await analyzer.measureLevels([samples])
    const audibleSteps = powers.filter((power) => convertPowerToDecibels(power) > SILENCE_DB)
    if (audibleSteps.length * LEVEL_STEP_SECONDS < MIN_AUDIBLE_SECONDS) {
      throw new UserError(`This ${role} is silent, or nearly. ${ADVICE[role]}`)
    }
    return { samples, excerptStartFrame: findFullestStartFrame(powers, EXCERPT_FRAMES) }
  })
}

export async function prepareBuiltInRiff({ riff }: { riff: BuiltInRiff }, context: JobContext) {
  const samples = await renderRiff(riff, ANALYSIS_SAMPLE_RATE, context.createOfflineTransport)
  return prepareClip(
    { channels: [samples], sampleRate: ANALYSIS_SAMPLE_RATE, role: 'riff' },
    context
  )
}

export function getExcerpt({ samples, excerptStartFrame }: Clip): Float32Array {
  return samples.slice(excerptStartFrame, excerptStartFrame + EXCERPT_FRAMES)
}

/** Summing amplitudes rather than powers favours continuous playing over one loud hit. */
export function findFullestStartFrame(powers: number[], frameCount: number): number {
  const stepCount = frameCount / LEVEL_STEP_FRAMES
  const amplitudes = powers.map(Math.sqrt)
  const sums = Array.from({ length: Math.max(1, powers.length - stepCount + 1) }, (_, start) =>
    computeSum(amplitudes.slice(start, start + stepCount))
  )
  return sums.indexOf(Math.max(...sums)) * LEVEL_STEP_FRAMES
}

/** A sum would blend the two takes of a double-tracked part, which reads as more distortion. */
async function findLoudestChannel(analyzer: ToneAnalyzer, channels: Float32Array[]) {
  const levelsDb: number[] = []
  for (const samples of channels) {
    levelsDb.push(computeRmsDb((await analyzer.measureLevels([samples])).powers))
  }
  return channels[levelsDb.indexOf(Math.max(...levelsDb))]
}
