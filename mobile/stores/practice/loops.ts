import { encodeTake, readRetainedTake } from '@tonekiln/engine/practice/take'
import { writeZip } from '@tonekiln/rig/archive/zip-writer'
import { MAX_LOOP_TRACKS } from '@tonekiln/rig/limits'
import { changeLoopMix, requireLoopTrack } from '@tonekiln/rig/practice/loop-rules'
import { LOOP_MIXES, type LoopMix } from '@tonekiln/rig/practice/practice-settings'
import { requirePro } from '@tonekiln/rig/pro'
import { UserError } from '@tonekiln/rig/user-error'
import { create } from 'zustand'
import { getServices } from '@/services/services'
import { getEntitlement } from '../pro'
import { getSetting, saveSetting } from '../settings'
import { StoredLoop, type LoopSummary } from './stored-loop'

export const LOOP_TRACK_INDICES = Array.from({ length: MAX_LOOP_TRACKS }, (_, index) => index)

const EMPTY_SUMMARY: LoopSummary = { canUndo: false, canRedo: false, isSaved: true }

const useSummaries = create<Partial<Record<number, LoopSummary>>>(() => ({}))

export const storedLoops = LOOP_TRACK_INDICES.map(
  (trackIndex) =>
    new StoredLoop(trackIndex, (summary) => useSummaries.setState({ [trackIndex]: summary }))
)

export function useLoopSummary(trackIndex: number): LoopSummary {
  return useSummaries((summaries) => summaries[trackIndex] ?? EMPTY_SUMMARY)
}

export function getLoopSummary(trackIndex: number): LoopSummary {
  return useSummaries.getState()[trackIndex] ?? EMPTY_SUMMARY
}

export async function setLoopMix(trackIndex: number, changes: Partial<LoopMix>): Promise<void> {
  await saveSetting(
    LOOP_MIXES,
    changeLoopMix(getSetting(LOOP_MIXES), trackIndex, changes, getEntitlement())
  )
}

export async function exportLoop(trackIndex: number): Promise<void> {
  requireLoopTrack(trackIndex, getEntitlement())
  const [file] = listLoopFiles([trackIndex])
  await readRetainedTake(file.take, () =>
    getServices().fileExchange.exportFile(file.name, 'audio/wav', encodeTake(file.take))
  )
}

export async function exportStems(): Promise<void> {
  requirePro('multitrackLooper', getEntitlement())
  const files = listLoopFiles(LOOP_TRACK_INDICES)
  const entries = files.map(({ name, take }) => ({
    name,
    chunks: encodeTake(take),
    isCompressed: false,
  }))
  const { fileExchange, computeCrc32 } = getServices()
  await readRetainedTake({ blocks: files.flatMap(({ take }) => take.blocks) }, () =>
    fileExchange.exportFile('Loop stems.zip', 'application/zip', writeZip(entries, computeCrc32))
  )
}

function listLoopFiles(trackIndices: number[]) {
  const files = trackIndices.flatMap((trackIndex) => {
    const { take } = getLoopSummary(trackIndex)
    if (!take) return []
    return { take, name: `Loop ${trackIndex + 1} (${Number(take.tempoBpm.toFixed(2))} BPM).wav` }
  })
  if (files.length === 0) throw new UserError('Record a loop first.')
  return files
}
