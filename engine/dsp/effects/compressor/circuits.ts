import { CompressorVoicing } from '../../generated/parameters'

/** The fixed behaviour of a voicing. The studio voicing takes ratio and times from its knobs. */
export class CompressorCircuit {
  /** The threshold with Amount at 100%. */
  lowestThresholdDb: f32 = 0
  ratio: f32 = 1
  kneeDb: f32 = 6
  attackMilliseconds: f32 = 10
  releaseMilliseconds: f32 = 100
  /** How far a peak can exceed its settled level before the gain element saturates. */
  maxOvershootDb: f32 = 120
  /** The share of a long-lasting gain reduction that releases slowly, as in a photocell. */
  slowReleaseShare: f32 = 0
}

export function createCircuit(voicing: i32): CompressorCircuit {
  switch (voicing) {
    case CompressorVoicing.Pedal:
      return {
        lowestThresholdDb: -50,
        ratio: 8,
        kneeDb: 8,
        attackMilliseconds: 4,
        releaseMilliseconds: 300,
        maxOvershootDb: 6,
      }
    case CompressorVoicing.Optical:
      return {
        lowestThresholdDb: -46,
        ratio: 3,
        kneeDb: 14,
        attackMilliseconds: 10,
        releaseMilliseconds: 70,
        maxOvershootDb: 9,
        slowReleaseShare: 0.5,
      }
    case CompressorVoicing.Limiter:
      return {
        lowestThresholdDb: -36,
        ratio: 20,
        kneeDb: 2,
        attackMilliseconds: 0.2,
        releaseMilliseconds: 90,
        maxOvershootDb: 2,
      }
    default:
      return new CompressorCircuit()
  }
}
