import { PAGE_FRAMES } from '../../protocol/paged-audio'
import { isUsableSignal } from '../primitives/samples'
import { beginEvent, writeI32 } from '../runtime/events'
import { PayloadReader } from '../runtime/payload-reader'

/** The most that one owner may keep prefetched: 2.7 s at 48 kHz, in up to four ranges. */
export const PREFETCH_FRAMES = 32 * PAGE_FRAMES

/** An unaligned range touches one page more than its length fills. */
const SLOT_COUNT = PREFETCH_FRAMES / PAGE_FRAMES + 8
const MAX_STREAM_FRAMES = 1 << 30
const NO_PAGE = -1

class PageSlot {
  pageIndex: i32 = NO_PAGE
  isLoaded: bool = false
  lastUse: i64 = 0
  left: StaticArray<f32> = new StaticArray<f32>(PAGE_FRAMES)
  right: StaticArray<f32> = new StaticArray<f32>(PAGE_FRAMES)
}

/** Random access to stereo audio of any length, through a fixed cache of pages. */
export class PagedAudio {
  frameCount: i32 = 0
  private streamId: i32 = 0
  private channelCount: i32 = 1
  private useCount: i64 = 0
  private requestEventCode: i32
  private slots: StaticArray<PageSlot> = new StaticArray<PageSlot>(SLOT_COUNT)

  constructor(requestEventCode: i32) {
    this.requestEventCode = requestEventCode
    for (let index = 0; index < SLOT_COUNT; index++) this.slots[index] = new PageSlot()
  }

  openStream(payload: PayloadReader): void {
    const streamId = payload.readI32()
    const channelCount = payload.readI32InRange(1, 2)
    const frameCount = payload.readI32InRange(0, MAX_STREAM_FRAMES)
    if (!payload.isValid) return
    this.streamId = streamId
    this.channelCount = channelCount
    this.frameCount = frameCount
    for (let index = 0; index < SLOT_COUNT; index++) this.slots[index].pageIndex = NO_PAGE
  }

  /** Ignores a page that is no longer needed. A page with a non-finite sample stays silent. */
  writePage(payload: PayloadReader): void {
    if (payload.readI32() !== this.streamId) return
    const slot = this.findSlot(payload.readIndex(MAX_STREAM_FRAMES / PAGE_FRAMES))
    if (slot === null) return
    const pageFrames = min(PAGE_FRAMES, this.frameCount - slot.pageIndex * PAGE_FRAMES)
    const left = payload.readBytes(pageFrames * 4)
    const right = this.channelCount === 2 ? payload.readBytes(pageFrames * 4) : left
    if (!payload.isValid) return
    memory.copy(changetype<usize>(slot.left), left, usize(pageFrames) * 4)
    memory.copy(changetype<usize>(slot.right), right, usize(pageFrames) * 4)
    slot.isLoaded = isUsableSignal(slot.left, pageFrames) && isUsableSignal(slot.right, pageFrames)
  }

  /** Requests the range's missing pages, in place of those prefetched longest ago. */
  prefetchFrames(startFrame: i32, frameCount: i32): void {
    const endFrame = min(startFrame + frameCount, this.frameCount)
    for (
      let pageIndex = startFrame / PAGE_FRAMES;
      pageIndex * PAGE_FRAMES < endFrame;
      pageIndex++
    ) {
      const slot = this.findSlot(pageIndex)
      if (slot === null) this.requestPage(pageIndex)
      else slot.lastUse = ++this.useCount
    }
  }

  /** Writes from index `offset` on. Frames that have not arrived, or lie past the end, are silent. */
  readFrames(
    startFrame: i32,
    left: StaticArray<f32>,
    right: StaticArray<f32>,
    offset: i32,
    frameCount: i32
  ): void {
    let slot: PageSlot | null = null
    for (let frame = 0; frame < frameCount; frame++) {
      const streamFrame = startFrame + frame
      const pageFrame = streamFrame % PAGE_FRAMES
      if (frame === 0 || pageFrame === 0) slot = this.findSlot(streamFrame / PAGE_FRAMES)
      if (slot !== null && slot.isLoaded && streamFrame < this.frameCount) {
        left[offset + frame] = slot.left[pageFrame]
        right[offset + frame] = slot.right[pageFrame]
      } else {
        left[offset + frame] = 0
        right[offset + frame] = 0
      }
    }
  }

  private requestPage(pageIndex: i32): void {
    // If the event packet is full, the next prefetch asks again.
    if (!beginEvent(this.requestEventCode, 8)) return
    writeI32(this.streamId)
    writeI32(pageIndex)
    const slot = this.findOldestSlot()
    slot.pageIndex = pageIndex
    slot.isLoaded = false
    slot.lastUse = ++this.useCount
  }

  private findSlot(pageIndex: i32): PageSlot | null {
    for (let index = 0; index < SLOT_COUNT; index++) {
      if (this.slots[index].pageIndex === pageIndex) return this.slots[index]
    }
    return null
  }

  private findOldestSlot(): PageSlot {
    let oldest = this.slots[0]
    for (let index = 1; index < SLOT_COUNT; index++) {
      if (this.slots[index].lastUse < oldest.lastUse) oldest = this.slots[index]
    }
    return oldest
  }
}
