import type { EngineSettings } from '@tonekiln/engine/client/engine-settings'
import { ENGINE_BUILD_ID } from '@tonekiln/engine/generated/build-id'
import { getBytes } from '@tonekiln/engine/streaming/paged-audio'
import type { Target } from '@tonekiln/engine/tone-match/analyze-target'
import type { FileCache } from '@tonekiln/engine/tone-match/match-tone'
import {
  decodeProfiles,
  encodeProfiles,
  PROFILE_VERSION,
  type ToneProfile,
} from '@tonekiln/engine/tone-match/tone-profile'
import { computeContentHash } from '@tonekiln/rig/content-hash'
import { strToU8 } from 'fflate'
import { getServices } from '@/services/services'
import { findLibraryFile } from '../library-queries'

const CACHE_DIRECTORY = 'profiles'
/** The cache holds the profiles of one probe of each kind. */
const PROBE_KINDS = ['standard', 'take']

/** Caches the profiles of each capture for the target's probe, and removes those of earlier ones. */
export async function openProfileCache(
  { probe, isSameTake }: Target,
  settings: EngineSettings
): Promise<FileCache<ToneProfile[]>> {
  const { files } = getServices()
  const probeKind = isSameTake ? 'take' : 'standard'
  const probeKey = await computeProbeKey(probe, settings)
  await removeStaleProfiles(probeKind, probeKey)
  return async ({ contentHash }, compute) => {
    const path = `${CACHE_DIRECTORY}/${probeKind}-${probeKey}-${contentHash}`
    // A damaged entry is computed again, and a full disk only costs the cache.
    const cached = await readProfiles(path).catch(warnOfFailure)
    if (cached) return cached
    const profiles = await compute()
    await files.write(path, [encodeProfiles(profiles)]).catch(warnOfFailure)
    return profiles
  }
}

/** Covers everything besides the capture that decides a profile. */
function computeProbeKey(probe: Float32Array, { inputLevelDbu }: EngineSettings): Promise<string> {
  const conditions = strToU8(JSON.stringify([ENGINE_BUILD_ID, PROFILE_VERSION, inputLevelDbu]))
  return computeContentHash([conditions, getBytes(probe)], getServices().computeSha256)
}

async function removeStaleProfiles(probeKind: string, probeKey: string): Promise<void> {
  const { files } = getServices()
  for (const name of await files.list(CACHE_DIRECTORY)) {
    const [kind, key, contentHash] = name.split('-')
    const isCurrent = kind === probeKind ? key === probeKey : PROBE_KINDS.includes(kind)
    if (!isCurrent || !findLibraryFile(contentHash))
      await files.remove(`${CACHE_DIRECTORY}/${name}`)
  }
}

async function readProfiles(path: string) {
  const source = await getServices().files.open(path)
  return source && decodeProfiles(await source.read(0, source.size))
}

function warnOfFailure(error: unknown): undefined {
  console.warn('The tone profile cache failed', error)
}
