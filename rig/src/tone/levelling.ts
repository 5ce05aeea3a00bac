import { MAX_TRIM_DB } from '../limits'
import { computeMedian } from '../statistics'
import { constrainTrim } from './trim'

export interface SceneLevel {
  name: string
  /** Undefined for a silent scene. */
  loudnessLufs?: number
  peakDb: number
}

export interface PresetLevels {
  presetId: string
  name: string
  /** The trim that `scenes` were measured with. */
  trimDb: number
  scenes: SceneLevel[]
  /** The index in `scenes` of the one that is brought to the target. */
  referenceIndex: number
}

export interface TrimProposal extends PresetLevels {
  proposedTrimDb: number
  /** False if the range of the trim is not enough. */
  reachesTarget: boolean
}

/** The limiter takes 1 dB off peaks at this level, which leaves the loudness as measured. */
const MAX_PEAK_DB = 0
const TOLERANCE_LU = 0.5

/**
 * The scene of median loudness, which is neither a solo boost nor a quiet intro. Undefined if all
 * scenes are silent.
 */
export function findReferenceIndex(scenes: SceneLevel[]): number | undefined {
  const loudnesses = scenes.flatMap(({ loudnessLufs }) => loudnessLufs ?? [])
  if (loudnesses.length === 0) return undefined
  return scenes.findIndex(({ loudnessLufs }) => loudnessLufs === computeMedian(loudnesses))
}

/** A trim moves all of a preset's scenes together, so the steps between them stay. */
export function proposeTrims(presets: PresetLevels[]): {
  targetLufs: number
  proposals: TrimProposal[]
} {
  const targetLufs = Math.min(
    computeMedian(presets.map(getReferenceLufs)),
    ...presets.map(getHighestCleanLufs)
  )
  const proposals = presets.map((levels) => {
    const neededTrimDb = levels.trimDb + targetLufs - getReferenceLufs(levels)
    const reachesTarget = Math.abs(neededTrimDb) <= MAX_TRIM_DB + TOLERANCE_LU
    return { ...levels, proposedTrimDb: constrainTrim(neededTrimDb), reachesTarget }
  })
  return { targetLufs, proposals }
}

function getReferenceLufs({ presetId, scenes, referenceIndex }: PresetLevels): number {
  const { loudnessLufs } = scenes[referenceIndex]
  if (loudnessLufs === undefined) {
    throw new Error(`Preset ${presetId} is silent at referenceIndex ${referenceIndex}`)
  }
  return loudnessLufs
}

/** The highest target at which none of the preset's scenes runs into the limiter. */
function getHighestCleanLufs(levels: PresetLevels): number {
  return (
    getReferenceLufs(levels) + MAX_PEAK_DB - Math.max(...levels.scenes.map(({ peakDb }) => peakDb))
  )
}
