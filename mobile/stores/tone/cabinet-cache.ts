import type { CabinetResponse } from '@tonekiln/engine/tone-match/cabinets'
import type { FileCache } from '@tonekiln/engine/tone-match/match-tone'
import { PROFILE_VERSION } from '@tonekiln/engine/tone-match/tone-profile'
import { strFromU8, strToU8 } from 'fflate'
import { getServices } from '@/services/services'
import { findLibraryFile } from '../library-queries'

type CacheEntry = [contentHash: string, response: CabinetResponse]

/** One file, because a library can hold thousands of impulse responses. */
const CACHE_PATH = 'cabinets/responses.json'

/** Gives `runWithCache` the responses that earlier runs measured, and stores those that it adds. */
export async function withCabinetCache<Result>(
  runWithCache: (getResponse: FileCache<CabinetResponse>) => Promise<Result>
): Promise<Result> {
  // A damaged cache is computed again, and a full disk only costs the cache.
  const responses = new Map(await readEntries().catch(warnOfFailure))
  const storedCount = responses.size
  try {
    return await runWithCache(async ({ contentHash }, compute) => {
      if (!responses.has(contentHash)) responses.set(contentHash, await compute())
      return responses.get(contentHash) ?? null
    })
  } finally {
    if (responses.size > storedCount) await writeEntries([...responses]).catch(warnOfFailure)
  }
}

async function readEntries(): Promise<CacheEntry[]> {
  const source = await getServices().files.open(CACHE_PATH)
  if (!source) return []
  const { version, entries } = JSON.parse(strFromU8(await source.read(0, source.size)))
  return version === PROFILE_VERSION ? entries : []
}

async function writeEntries(allEntries: CacheEntry[]): Promise<void> {
  const entries = allEntries.filter(([contentHash]) => findLibraryFile(contentHash))
  const bytes = strToU8(JSON.stringify({ version: PROFILE_VERSION, entries }))
  await getServices().files.write(CACHE_PATH, [bytes])
}

function warnOfFailure(error: unknown): undefined {
  console.warn('The cabinet response cache failed', error)
}
