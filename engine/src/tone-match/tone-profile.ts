import { computeDotProduct, subtractValues } from '@tonekiln/rig/statistics'
import { measureCharacter } from '../analysis/character'
import { computeSpectrogramDistanceDb } from '../analysis/spectrogram'
import type { ToneAnalyzer } from '../analysis/tone-analyzer'
import { encodeFields, PayloadReader } from '../packets'
import { CHARACTER_AXES } from './character-axes'

/** How one capture responds to a riff's excerpt at one input gain. */
export interface ToneProfile {
  inputDb: number
  coordinates: number[]
  spectrogram: Uint8Array
}

/** A recording has a spectrogram only if it holds the same performance as the riff. */
export type TargetProfile = Pick<ToneProfile, 'coordinates'> | Pick<ToneProfile, 'spectrogram'>

/** Part of the cache key. Raise it when the axes or the contents of a profile change. */
export const PROFILE_VERSION = 1

// The median distances of wrong captures in the tuning set. They define a closeness of 50%.
const TYPICAL_SPECTROGRAM_DISTANCE_DB = 7.5
const TYPICAL_CHARACTER_DISTANCE = 5.9
/** Without it, three gains would give every wrong capture three chances to fit by accident. */
const DISTANCE_PER_INPUT_DB = 0.25

/** The sound's position along the axes that tell amps apart, whatever is played through them. */
export async function measureCoordinates(
  analyzer: ToneAnalyzer,
  samples: Float32Array
): Promise<number[]> {
  const character = await measureCharacter(analyzer, samples)
  return CHARACTER_AXES.map((axis) => Math.fround(computeDotProduct(axis, character)))
}

/** From 0 to 1, where 1 is identical and 0.5 is no closer than a capture picked at random. */
export function computeCloseness(target: TargetProfile, profile: ToneProfile): number {
  const distance =
    'spectrogram' in target
      ? computeSpectrogramDistanceDb(target.spectrogram, profile.spectrogram) /
        TYPICAL_SPECTROGRAM_DISTANCE_DB
      : Math.hypot(
          ...subtractValues(target.coordinates, profile.coordinates),
          profile.inputDb * DISTANCE_PER_INPUT_DB
        ) / TYPICAL_CHARACTER_DISTANCE
  return 1 / (1 + distance ** 2)
}

export function encodeProfiles(profiles: ToneProfile[]): Uint8Array {
  return encodeFields(
    profiles.flatMap(({ inputDb, coordinates, spectrogram }) => [
      ...[inputDb, ...coordinates].map((value) => ({ f32: value })),
      spectrogram.length,
      spectrogram,
    ])
  )
}

export function decodeProfiles(bytes: Uint8Array): ToneProfile[] {
  const reader = new PayloadReader(bytes)
  const profiles: ToneProfile[] = []
  do {
    const inputDb = reader.readF32()
    const coordinates = reader.readF32List(CHARACTER_AXES.length)
    profiles.push({ inputDb, coordinates, spectrogram: reader.readBytes(reader.readI32()) })
  } while (reader.remainingBytes > 0)
  return profiles
}
