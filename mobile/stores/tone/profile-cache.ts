import { getExcerpt, type Clip } from '@tonekiln/engine/analysis/clips'
import type { EngineSettings } from '@tonekiln/engine/client/engine-settings'
import { ENGINE_BUILD_ID } from '@tonekiln/engine/generated/build-id'
import type { MatchServices } from '@tonekiln/engine/tone-match/match-tone'
import {
  decodeProfiles,
  encodeProfiles,
  PROFILE_VERSION,
} from '@tonekiln/engine/tone-match/tone-profile'
import { computeContentHash } from '@tonekiln/rig/content-hash'
import { strToU8 } from 'fflate'
import { getServices } from '@/services/services'
import { findLibraryFile } from '../library-queries'
import type { RiffSource } from './riff'

const CACHE_DIRECTORY = 'profiles'

/** Caches a profile for each capture and riff, and removes those that the riff's earlier takes left. */
export async function openProfileCache(
  riffSource: RiffSource,
  riff: Clip,
  settings: EngineSettings
): Promise<MatchServices['getProfiles']> {
  const { files } = getServices()
  const riffKey = await computeRiffKey(riff, settings)
  await removeStaleProfiles(riffSource, riffKey)
  return async ({ contentHash }, compute) => {
    const path = `${CACHE_DIRECTORY}/${riffSource}-${riffKey}-${contentHash}`
    // A damaged entry is computed again, and a full disk only costs the cache.
    const cached = await readProfiles(path).catch(warnOfFailure)
    if (cached) return cached
    const profiles = await compute()
    await files.write(path, [encodeProfiles(profiles)]).catch(warnOfFailure)
    return profiles
  }
}

/** Covers everything besides the capture that decides a profile. */
function computeRiffKey(riff: Clip, { inputLevelDbu }: EngineSettings): Promise<string> {
  const conditions = strToU8(JSON.stringify([ENGINE_BUILD_ID, PROFILE_VERSION, inputLevelDbu]))
  return computeContentHash(
    [conditions, new Uint8Array(getExcerpt(riff).buffer)],
    getServices().computeSha256
  )
}

async function removeStaleProfiles(riffSource: RiffSource, riffKey: string): Promise<void> {
  const { files } = getServices()
  for (const name of await files.list(CACHE_DIRECTORY)) {
    const [source, key, contentHash] = name.split('-')
    const isStale = (source === riffSource && key !== riffKey) || !findLibraryFile(contentHash)
    if (isStale) await files.remove(`${CACHE_DIRECTORY}/${name}`)
  }
}

async function readProfiles(path: string) {
  const source = await getServices().files.open(path)
  return source && decodeProfiles(await source.read(0, source.size))
}

function warnOfFailure(error: unknown): undefined {
  console.warn('The tone profile cache failed', error)
}
