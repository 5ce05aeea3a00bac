import { subtractValues } from '@tonekiln/rig/statistics'
import { measureCharacter } from '../analysis/character'
import { multiplyMatrix } from '../analysis/linear-system'
import { computeSpectrogramDistanceDb } from '../analysis/spectrogram'
import type { ToneAnalyzer } from '../analysis/tone-analyzer'
import { encodeFields, PayloadReader } from '../packets'
import { CHARACTER_MODEL } from './character-model'

/** A spectrogram compares two sounds of one performance, and coordinates any two sounds. */
export type Fingerprint = { spectrogram: Uint8Array } | { coordinates: number[] }

/** How one capture responds to a probe at one input gain. */
export interface ToneProfile {
  inputDb: number
  fingerprint: Fingerprint
}

/** Part of the cache keys. Raise it when the model, a profile or a cabinet's response changes. */
export const PROFILE_VERSION = 2

/** The median distance of a wrong capture in the tuning set. It defines a closeness of 50%. */
const TYPICAL_SPECTROGRAM_DISTANCE_DB = 7.5
/** Without it, three gains would give every wrong capture three chances to fit by accident. */
const DISTANCE_PER_INPUT_DB = 0.3

/** The sound's position along the axes that tell amps apart, whatever is played through them. */
export async function measureCoordinates(
  analyzer: ToneAnalyzer,
  samples: Float32Array
): Promise<number[]> {
  return multiplyMatrix(CHARACTER_MODEL.axes, await measureCharacter(analyzer, samples))
}

/** Where recordings of a capture are expected to lie, given its response to the standard probe. */
export async function predictCoordinates(
  analyzer: ToneAnalyzer,
  probeResponse: Float32Array
): Promise<number[]> {
  const coordinates = await measureCoordinates(analyzer, probeResponse)
  return multiplyMatrix(CHARACTER_MODEL.probeMapping, [...coordinates, 1]).map(Math.fround)
}

/** From 0 to 1, where 1 is identical and 0.5 is no closer than a capture picked at random. */
export function computeCloseness(target: Fingerprint, profile: ToneProfile): number {
  return 1 / (1 + computeRelativeDistance(target, profile) ** 2)
}

export function encodeProfiles(profiles: ToneProfile[]): Uint8Array {
  return encodeFields(
    profiles.flatMap(({ inputDb, fingerprint }) => [
      { f32: inputDb },
      'spectrogram' in fingerprint,
      ...('spectrogram' in fingerprint
        ? [fingerprint.spectrogram.length, fingerprint.spectrogram]
        : [fingerprint.coordinates.length, ...fingerprint.coordinates.map((f32) => ({ f32 }))]),
    ])
  )
}

export function decodeProfiles(bytes: Uint8Array): ToneProfile[] {
  const reader = new PayloadReader(bytes)
  const profiles: ToneProfile[] = []
  do {
    const inputDb = reader.readF32()
    const fingerprint = reader.readBool()
      ? { spectrogram: reader.readBytes(reader.readI32()) }
      : { coordinates: reader.readF32List(reader.readI32()) }
    profiles.push({ inputDb, fingerprint })
  } while (reader.remainingBytes > 0)
  return profiles
}

function computeRelativeDistance(target: Fingerprint, { inputDb, fingerprint }: ToneProfile) {
  if ('spectrogram' in target && 'spectrogram' in fingerprint) {
    const distanceDb = computeSpectrogramDistanceDb(target.spectrogram, fingerprint.spectrogram)
    return distanceDb / TYPICAL_SPECTROGRAM_DISTANCE_DB
  }
  if ('coordinates' in target && 'coordinates' in fingerprint) {
    const differences = subtractValues(target.coordinates, fingerprint.coordinates)
    return (
      Math.hypot(...differences, inputDb * DISTANCE_PER_INPUT_DB) / CHARACTER_MODEL.typicalDistance
    )
  }
  throw new Error('The fingerprints of target and profile are of different kinds')
}
