import { LoopClient } from '@tonekiln/engine/practice/loop-client'
import type { Take } from '@tonekiln/engine/practice/take'
import { getLoopId } from '@tonekiln/rig/model/practice'
import { describeError, reportError } from '@/lib/run-action'
import { createTaskQueue } from '@/lib/task-queue'
import { deleteRecord, getRecord, saveRecord } from '../records'
import {
  openLoopMedia,
  releaseLoopMedia,
  resampleTake,
  storeBlock,
  storeLoopMedia,
} from './loop-files'

export interface LoopSummary {
  take?: Take
  canUndo: boolean
  canRedo: boolean
  isSaved: boolean
  /** Why the take is not saved. */
  saveError?: string
}

/** Keeps a track's take and its record in step, in both directions. */
export class StoredLoop {
  readonly client: LoopClient
  private readonly recordId: string
  private readonly enqueueTask = createTaskQueue()
  /** The take that was last loaded or saved, and the media that holds it. */
  private saved: { take?: Take; contentHash?: string } = {}
  private saveError?: string

  constructor(
    private readonly trackIndex: number,
    private readonly onChange: (summary: LoopSummary) => void
  ) {
    this.recordId = getLoopId(trackIndex + 1)
    this.client = new LoopClient(trackIndex, {
      storeBlock,
      onEdit: () => void this.save(),
      onError: reportError,
    })
  }

  /** Takes in a record that sync or a restore has changed, and converts the take to `sampleRate`. */
  load(sampleRate: number): Promise<void> {
    return this.enqueueTask(async () => {
      // The take under way will be the later write, and replacing the track would discard it.
      if (this.client.isRecording) return
      const record = getRecord('loop', this.recordId)
      const { current } = this.client.history
      const isSameRecord = record?.contentHash === this.saved.contentHash
      if (isSameRecord && (!current || current.sampleRate === sampleRate)) return
      try {
        const take = isSameRecord ? current : record && (await openLoopMedia(record))
        this.replaceTake(take && (await resampleTake(take, sampleRate)), record?.contentHash)
      } catch (error) {
        this.replaceTake(undefined, undefined)
        reportError(error)
      }
    })
  }

  /** Of the takes that finish during one save, only the last is written. */
  save(): Promise<void> {
    this.publishSummary()
    return this.enqueueTask(async () => {
      this.saveError = await this.writeTake(this.client.history.current).catch(describeError)
      this.publishSummary()
    })
  }

  private async writeTake(take: Take | undefined): Promise<undefined> {
    const previous = this.saved
    if (take === previous.take) return
    if (take) {
      const { blocks, ...format } = take
      const contentHash = await storeLoopMedia(take)
      const fields = { id: this.recordId, updatedAt: 0, trackIndex: this.trackIndex + 1 }
      await saveRecord('loop', { ...fields, ...format, contentHash })
      this.saved = { take, contentHash }
    } else {
      await deleteRecord('loop', this.recordId)
      this.saved = {}
    }
    if (previous.contentHash) await releaseLoopMedia(previous.contentHash)
  }

  private replaceTake(take: Take | undefined, contentHash: string | undefined): void {
    // A take that failed to save is still unsaved after it has been resampled.
    if (contentHash !== this.saved.contentHash) this.saveError = undefined
    if (!this.saveError) this.saved = { take, contentHash }
    this.client.replaceTake(take)
    this.publishSummary()
  }

  private publishSummary(): void {
    const { current, canUndo, canRedo } = this.client.history
    const isSaved = current === this.saved.take
    this.onChange({ take: current, canUndo, canRedo, isSaved, saveError: this.saveError })
  }
}
