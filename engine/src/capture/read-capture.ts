import {
  MAX_CAPTURE_BYTES,
  MAX_CAPTURE_NESTING,
  MAX_CAPTURE_RECEPTIVE_FIELD_SECONDS,
  MAX_CAPTURE_WEIGHTS,
  MEGABYTE,
} from '@tonekiln/rig/limits'
import { z } from 'zod'
import { MAX_CAPTURE_SAMPLE_RATE, MIN_CAPTURE_SAMPLE_RATE } from '../../protocol/capture'
import { readContainer } from './architectures/container'
import { readConvNet } from './architectures/convnet'
import { readLinear } from './architectures/linear'
import { readLstm } from './architectures/lstm'
import type { Model } from './architectures/model'
import { readSequential } from './architectures/sequential'
import { readWaveNet } from './architectures/wavenet'
import { WeightReader } from './architectures/weight-reader'
import { createRefusal, parseCaptureData } from './refusal'

export interface Capture {
  model: Model
  sampleRate: number
  metadata: unknown
}

/** What the models of one file share. */
interface FileTotals {
  weightCount: number
  sampleRates: Set<number>
}

const STRING_OR_NON_FINITE = /("[^"\\]*(?:\\.[^"\\]*)*"?)|NaN|-?Infinity/g
const DEFAULT_SAMPLE_RATE = 48_000
const OLDEST_MINOR_VERSION = 5
const NEWEST_MINOR_VERSION = 7

const ARCHITECTURE_READERS = new Map([
  ['WaveNet', readWaveNet],
  ['LSTM', readLstm],
  ['ConvNet', readConvNet],
  ['Linear', readLinear],
  ['SlimmableContainer', readContainer],
  ['Sequential', readSequential],
])

const identitySchema = z.object({
  architecture: z.string('It is not a .nam model').max(100),
  version: z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/, 'Invalid version number'),
})

const modelFileSchema = identitySchema.extend({
  config: z.unknown(),
  weights: z.custom<unknown[]>(Array.isArray, 'It has no list of weights'),
  // Files state an unknown rate as null, NaN or -1.
  sample_rate: z.coerce.number().positive().transform(Math.round).optional().catch(undefined),
  metadata: z.unknown().optional(),
})

/** Validates a .nam file. Throws a `UserError` with the reason if it cannot be played. */
export function readCapture(bytes: Uint8Array): Capture {
  const totals: FileTotals = { weightCount: 0, sampleRates: new Set() }
  const { model, metadata } = readModel(parseJson(bytes), totals, 1)
  const sampleRate = resolveSampleRate(totals.sampleRates)
  if (model.inputCount !== 1 || model.outputCount !== 1) {
    throw createRefusal(
      `It has ${model.inputCount} in and ${model.outputCount} out. Only mono captures play.`
    )
  }
  if (model.lookbackFrames > MAX_CAPTURE_RECEPTIVE_FIELD_SECONDS * sampleRate) {
    throw createRefusal(
      `Its receptive field is too long. Limit: ${MAX_CAPTURE_RECEPTIVE_FIELD_SECONDS} s`
    )
  }
  return { model, sampleRate, metadata }
}

function parseJson(bytes: Uint8Array): unknown {
  if (bytes.length > MAX_CAPTURE_BYTES) {
    throw createRefusal(`The file is too large. Limit: ${MAX_CAPTURE_BYTES / MEGABYTE} MB`)
  }
  const text = new TextDecoder().decode(bytes).trim()
  if (text === '') throw createRefusal('The file is empty.')
  if (text.startsWith('<'))
    throw createRefusal('The file is a web page. Download the .nam file itself.')
  if (!text.startsWith('{'))
    throw createRefusal('It is not a .nam model, which is JSON text in UTF-8.')
  try {
    // Python writes non-finite numbers as bare tokens, which JSON does not have.
    return JSON.parse(text.replace(STRING_OR_NON_FINITE, (_, string?: string) => string ?? 'null'))
  } catch {
    throw createRefusal('The file is incomplete or damaged. Download it again.')
  }
}

function readModel(
  data: unknown,
  totals: FileTotals,
  depth: number
): Pick<Capture, 'model' | 'metadata'> {
  if (depth > MAX_CAPTURE_NESTING) {
    throw createRefusal(`Its models are nested too deeply. Limit: ${MAX_CAPTURE_NESTING} levels`)
  }
  requireSupportedVersion(parseCaptureData(identitySchema, data).version)
  const file = parseCaptureData(modelFileSchema, data)
  const readArchitecture = ARCHITECTURE_READERS.get(file.architecture)
  if (!readArchitecture)
    throw createRefusal(`Its architecture, "${file.architecture}", is unknown.`)
  if (file.sample_rate !== undefined) totals.sampleRates.add(file.sample_rate)
  totals.weightCount += file.weights.length
  if (totals.weightCount > MAX_CAPTURE_WEIGHTS) {
    throw createRefusal(`It has too many weights. Limit: ${MAX_CAPTURE_WEIGHTS / 1e6} million`)
  }
  const weights = new WeightReader(file.weights)
  const readSubmodel = (submodel: unknown) => readModel(submodel, totals, depth + 1).model
  const model = readArchitecture({ config: file.config, weights, readSubmodel })
  weights.requireEnd()
  return { model, metadata: file.metadata }
}

function requireSupportedVersion(version: string): void {
  const [major, minor] = version.split('.').map(Number)
  const isNewer = major > 0 || minor > NEWEST_MINOR_VERSION
  if (!isNewer && minor >= OLDEST_MINOR_VERSION) return
  throw createRefusal(
    `Its file version, ${version}, is too ${isNewer ? 'new' : 'old'}. ` +
      `Tonekiln plays versions 0.${OLDEST_MINOR_VERSION} to 0.${NEWEST_MINOR_VERSION}.`
  )
}

function resolveSampleRate(statedRates: Set<number>): number {
  if (statedRates.size > 1) throw createRefusal('Its models have different sample rates.')
  const [sampleRate = DEFAULT_SAMPLE_RATE] = statedRates
  if (sampleRate < MIN_CAPTURE_SAMPLE_RATE || sampleRate > MAX_CAPTURE_SAMPLE_RATE) {
    throw createRefusal(
      `Its sample rate is ${sampleRate} Hz. Limit: ${MIN_CAPTURE_SAMPLE_RATE} to ${MAX_CAPTURE_SAMPLE_RATE} Hz`
    )
  }
  return sampleRate
}
