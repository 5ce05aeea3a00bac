import { tonePageSchema, type Tone, type ToneQuery } from '@tonekiln/rig/api/tones'
import { collectChunks } from '@tonekiln/rig/archive/byte-source'
import { computeContentHash } from '@tonekiln/rig/content-hash'
import { UserError } from '@tonekiln/rig/user-error'
import { create } from 'zustand'
import { downloadFile } from '@/services/cloud/transfers'
import { getServices } from '@/services/services'
import { importLibraryFile } from '../library'
import { getApiClient } from './session'

export type ToneFilter = Omit<ToneQuery, 'page'>

interface ToneSearchState {
  filter: ToneFilter
  tones: Tone[]
  nextPage: number | null
  isLoading: boolean
  error?: unknown
}

export const useToneSearchStore = create<ToneSearchState>(() => ({
  filter: { q: '', kind: '' },
  tones: [],
  nextPage: null,
  isLoading: true,
}))

/** The progress, from 0 to 1, of each running download by tone id. */
export const useToneDownloadsStore = create<Record<string, number | undefined>>(() => ({}))

export function searchTones(filter: ToneFilter): Promise<void> {
  // The copy gives each search its own identity, by which late replies are recognized.
  useToneSearchStore.setState({ filter: { ...filter } })
  return loadPage(1)
}

export async function loadMoreTones(): Promise<void> {
  const { nextPage, isLoading } = useToneSearchStore.getState()
  if (nextPage && !isLoading) await loadPage(nextPage)
}

/** Nothing is stored until the whole file has arrived and matches its hash. */
export async function downloadTone(tone: Tone) {
  const { id, name, maker, gear, sizeBytes, contentHash } = tone
  const setProgress = (progress?: number) => useToneDownloadsStore.setState({ [id]: progress })
  setProgress(0)
  try {
    const bytes = await collectChunks(
      downloadFile(getApiClient(), `/tones/${id}/file`, (byteCount) =>
        setProgress(byteCount / sizeBytes)
      )
    )
    if ((await computeContentHash([bytes], getServices().computeSha256)) !== contentHash) {
      throw new UserError('The download was damaged. Try again.')
    }
    return await importLibraryFile({ name, bytes, remoteId: id, maker, gear: gear ?? undefined })
  } finally {
    setProgress(undefined)
  }
}

async function loadPage(page: number): Promise<void> {
  const { filter, tones } = useToneSearchStore.getState()
  const finishLoading = (changes: Partial<ToneSearchState>) => {
    if (useToneSearchStore.getState().filter !== filter) return
    useToneSearchStore.setState({ ...changes, isLoading: false })
  }
  const earlierTones = page === 1 ? [] : tones
  useToneSearchStore.setState({ isLoading: true, error: undefined })
  try {
    const reply = await getApiClient().fetchJson(tonePageSchema, {
      url: '/tones',
      params: { ...filter, page },
    })
    finishLoading({ tones: [...earlierTones, ...reply.tones], nextPage: reply.nextPage })
  } catch (error) {
    finishLoading({ tones: earlierTones, nextPage: page, error })
  }
}
