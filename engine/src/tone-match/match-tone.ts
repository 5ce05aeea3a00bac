import type { FileReference } from '@tonekiln/rig/model/preset'
import { UserError } from '@tonekiln/rig/user-error'
import { getExcerpt, type Clip } from '../analysis/clips'
import type { RenderEnvironment } from '../analysis/tone-analyzer'
import type { JobInput, JobName, JobResult } from '../jobs/jobs'
import type { SourceFile } from '../prepare-resource'
import type { FittedTone } from './fit-candidate'
import { computeCloseness, type TargetProfile, type ToneProfile } from './tone-profile'

export interface MatchRequest extends Pick<RenderEnvironment, 'settings'> {
  recording: Clip
  riff: Clip
  captures: FileReference[]
  candidateCount?: number
}

export interface MatchServices {
  runJob<Name extends JobName>(name: Name, input: JobInput<Name>): Promise<JobResult<Name>>
  readCapture(file: FileReference): Promise<SourceFile>
  /** Returns the profiles that are cached for `file` and this riff, or else those of `compute`. */
  getProfiles(file: FileReference, compute: () => Promise<ToneProfile[]>): Promise<ToneProfile[]>
  onProgress?(fraction: number): void
}

export interface RankedCapture {
  file: FileReference
  inputDb: number
  closeness: number
}

export type Candidate = RankedCapture & FittedTone

export interface MatchResult {
  /** Whether the recording holds the same performance as the riff, which makes the ranking exact. */
  isSameTake: boolean
  targetDb: number[]
  ranking: RankedCapture[]
  /** The head of `ranking`, with cabinet and EQ. */
  candidates: Candidate[]
  skipped: { name: string; reason: string }[]
}

const DEFAULT_CANDIDATE_COUNT = 5
/** Keeps every worker busy, with only a few files in memory. */
const CONCURRENCY = 4

export async function matchTone(
  request: MatchRequest,
  services: MatchServices
): Promise<MatchResult> {
  const { recording, riff, captures, settings, candidateCount = DEFAULT_CANDIDATE_COUNT } = request
  const { runJob, readCapture, getProfiles, onProgress } = services
  if (captures.length === 0) {
    throw new UserError(
      'There are no captures to compare. Add some .nam files to your library first.'
    )
  }
  const stepCount = captures.length + Math.min(candidateCount, captures.length)
  let finishedCount = 0
  const finishStep = () => onProgress?.(++finishedCount / stepCount)
  const target = await runJob('analyzeTarget', { recording, riff })
  const isSameTake = 'spectrogram' in target.profile
  const excerpt = getExcerpt(riff)
  const skipped: MatchResult['skipped'] = []

  async function scoreCapture(file: FileReference): Promise<RankedCapture[]> {
    try {
      const profiles = await getProfiles(file, async () =>
        runJob('profileCapture', {
          file,
          source: await readCapture(file),
          input: excerpt,
          settings,
        })
      )
      return [findClosestGain(file, target.profile, profiles)]
    } catch (error) {
      if (!(error instanceof UserError)) throw error
      skipped.push({ name: file.name, reason: error.message })
      return []
    }
  }

  async function fitCapture(ranked: RankedCapture): Promise<Candidate> {
    const source = await readCapture(ranked.file)
    const input = riff.samples.subarray(...target.riffRange)
    return {
      ...ranked,
      ...(await runJob('fitCandidate', {
        ...ranked,
        source,
        input,
        settings,
        isSameTake,
        targetDb: target.spectrumDb,
      })),
    }
  }

  const ranking = (await mapConcurrently(captures, scoreCapture, finishStep))
    .flat()
    .sort(compareCloseness)
  if (ranking.length === 0) throw new UserError(`No capture could be played. ${skipped[0].reason}`)
  const candidates = await mapConcurrently(ranking.slice(0, candidateCount), fitCapture, finishStep)
  return {
    isSameTake,
    targetDb: target.spectrumDb,
    ranking,
    candidates,
    skipped,
  }
}

function findClosestGain(
  file: FileReference,
  target: TargetProfile,
  profiles: ToneProfile[]
): RankedCapture {
  return profiles
    .map((profile) => ({
      file,
      inputDb: profile.inputDb,
      closeness: computeCloseness(target, profile),
    }))
    .sort(compareCloseness)[0]
}

function compareCloseness(first: RankedCapture, second: RankedCapture): number {
  return second.closeness - first.closeness
}

async function mapConcurrently<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Promise<Result>,
  onItemMapped: () => void
): Promise<Result[]> {
  const results: Result[] = []
  const sharedEntries = items.entries()
  async function consumeEntries() {
    for (const [index, item] of sharedEntries) {
      results[index] = await mapItem(item)
      onItemMapped()
    }
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, consumeEntries))
  return results
}
