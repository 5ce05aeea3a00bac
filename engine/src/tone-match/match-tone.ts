import type { FileReference } from '@tonekiln/rig/model/preset'
import { UserError } from '@tonekiln/rig/user-error'
import { combineSubBands } from '../analysis/bands'
import type { Clip } from '../analysis/clips'
import type { RenderEnvironment } from '../analysis/tone-analyzer'
import type { JobInput, JobName, JobResult } from '../jobs/jobs'
import type { SourceFile } from '../prepare-resource'
import type { Target } from './analyze-target'
import type { CabinetOption, CabinetResponse } from './cabinets'
import type { EqualizerFit } from './fit-candidate'
import { computeCloseness, type ToneProfile } from './tone-profile'

export interface MatchRequest extends Pick<RenderEnvironment, 'settings'> {
  recording: Clip
  riff: Clip
  captures: FileReference[]
  impulseResponses: FileReference[]
}

export interface FitServices {
  runJob<Name extends JobName>(name: Name, input: JobInput<Name>): Promise<JobResult<Name>>
  readFile(file: FileReference): Promise<SourceFile>
  onProgress?(fraction: number): void
}

/** Returns the value that is cached for `file`, or else that of `compute`. */
export type FileCache<Value> = (
  file: FileReference,
  compute: () => Promise<Value>
) => Promise<Value>

export interface MatchServices extends FitServices {
  openProfileCache(target: Target): Promise<FileCache<ToneProfile[]>>
  getCabinetResponse: FileCache<CabinetResponse>
}

export interface RankedCapture {
  file: FileReference
  inputDb: number
  closeness: number
}

export interface MatchResult extends Pick<RenderEnvironment, 'settings'> {
  target: Target
  ranking: RankedCapture[]
  cabinets: CabinetOption[]
  skipped: { name: string; reason: string }[]
}

export type Candidate = RankedCapture & Omit<CabinetOption, 'responseDb'> & EqualizerFit

/** Keeps every worker busy, with only a few files in memory. */
const CONCURRENCY = 4
/** The work for an impulse response, relative to that for a capture. */
const IMPULSE_RESPONSE_WORK = 0.1

/** Ranks the captures and measures the cabinets. `fitCandidate` completes an entry of the ranking. */
export async function matchTone(
  { recording, riff, captures, impulseResponses, settings }: MatchRequest,
  { runJob, readFile, openProfileCache, getCabinetResponse, onProgress }: MatchServices
): Promise<MatchResult> {
  if (captures.length === 0) {
    throw new UserError(
      'There are no captures to compare. Add some .nam files to your library first.'
    )
  }
  const [target, builtInCabinets] = await Promise.all([
    runJob('analyzeTarget', { recording, riff }),
    runJob('measureBuiltInCabinets', {}),
  ])
  const { probe, isSameTake } = target
  const getProfiles = await openProfileCache(target)
  const skipped: MatchResult['skipped'] = []
  const totalWork = captures.length + impulseResponses.length * IMPULSE_RESPONSE_WORK
  let finishedWork = 0

  async function mapFiles<Result>(
    files: FileReference[],
    workPerFile: number,
    mapFile: (file: FileReference) => Promise<Result[]>
  ): Promise<Result[]> {
    const results = await mapConcurrently(files, async (file) => {
      try {
        return await mapFile(file)
      } catch (error) {
        if (!(error instanceof UserError)) throw error
        skipped.push({ name: file.name, reason: error.message })
        return []
      } finally {
        finishedWork += workPerFile
        onProgress?.(finishedWork / totalWork)
      }
    })
    return results.flat()
  }

  const ranking = await mapFiles(captures, 1, async (file) => {
    const profiles = await getProfiles(file, async () =>
      runJob('profileCapture', {
        file,
        source: await readFile(file),
        input: probe,
        settings,
        isSameTake,
      })
    )
    return [findClosestGain(file, target, profiles)]
  })
  if (ranking.length === 0) throw new UserError(`No capture could be played. ${skipped[0].reason}`)
  const libraryCabinets = await mapFiles(impulseResponses, IMPULSE_RESPONSE_WORK, async (file) => {
    const responseDb = await getCabinetResponse(file, async () =>
      runJob('measureImpulseResponse', await readFile(file))
    )
    return responseDb ? [{ cabinet: { file }, cabinetLabel: file.name, responseDb }] : []
  })
  const cabinets = [...builtInCabinets, ...libraryCabinets]
  return { target, ranking: ranking.sort(compareCloseness), cabinets, skipped, settings }
}

/** Plays the riff through the capture at `index` of the ranking, and fits its cabinet and EQ. */
export async function fitCandidate(
  { target, ranking, cabinets, settings }: MatchResult,
  index: number,
  { runJob, readFile, onProgress }: FitServices
): Promise<Candidate> {
  const { file, inputDb } = ranking[index]
  const { ampOutput, cabinet, cabinetLabel } = await runJob('fitCabinet', {
    file,
    source: await readFile(file),
    input: target.riffSamples,
    inputDb,
    settings,
    targetFineDb: target.fineSpectrumDb,
    cabinets,
  })
  onProgress?.(0.5)
  const fit = await runJob('fitEqualizers', {
    dryRiff: target.riffSamples,
    ampOutput,
    cabinet,
    cabinetSource: cabinet && 'file' in cabinet ? await readFile(cabinet.file) : undefined,
    targetDb: combineSubBands(target.fineSpectrumDb),
    isSameTake: target.isSameTake,
  })
  return { ...ranking[index], cabinet, cabinetLabel, ...fit }
}

function findClosestGain(
  file: FileReference,
  target: Target,
  profiles: ToneProfile[]
): RankedCapture {
  return profiles
    .map((profile) => ({
      file,
      inputDb: profile.inputDb + target.inputOffsetDb,
      closeness: computeCloseness(target.fingerprint, profile),
    }))
    .sort(compareCloseness)[0]
}

function compareCloseness(first: RankedCapture, second: RankedCapture): number {
  return second.closeness - first.closeness
}

async function mapConcurrently<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Promise<Result>
): Promise<Result[]> {
  const results: Result[] = []
  const sharedEntries = items.entries()
  async function consumeEntries() {
    for (const [index, item] of sharedEntries) results[index] = await mapItem(item)
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, consumeEntries))
  return results
}
