import { MAX_STREAM_FRAMES, PAGE_FRAMES } from '../../protocol/paged-audio'
import { copyFrames } from '../runtime/channels'
import { beginEvent, writeI32 } from '../runtime/events'
import { PayloadReader } from '../runtime/payload-reader'
import { NO_PAGE, PageSlot } from './page-slot'

/** An unaligned range touches more pages than its length fills. */
const SPARE_SLOT_COUNT = 8
/** Each answer runs on the audio thread, so they must not all arrive at once. */
const MAX_PENDING_PAGES = 8

/** Random access to stereo audio of any length, through a fixed cache of pages. */
export class PagedAudio {
  frameCount: i32 = 0
  streamId: i32 = 0
  private channelCount: i32 = 1
  private slots: StaticArray<PageSlot>
  private useCount: i64 = 0
  private lastFoundIndex: i32 = 0
  private pendingCount: i32 = 0
  private position: i32 = 0
  private loopStart: i32 = 0
  private loopEnd: i32 = 0

  constructor(
    private requestEventCode: i32,
    private prefetchPages: i32
  ) {
    const slots = new StaticArray<PageSlot>(prefetchPages + SPARE_SLOT_COUNT)
    for (let index = 0; index < slots.length; index++) slots[index] = new PageSlot()
    this.slots = slots
  }

  openStream(payload: PayloadReader): void {
    const streamId = payload.readI32()
    const channelCount = payload.readI32InRange(1, 2)
    const frameCount = payload.readI32InRange(0, MAX_STREAM_FRAMES)
    if (payload.isValid) this.open(streamId, channelCount, frameCount)
  }

  open(streamId: i32, channelCount: i32, frameCount: i32): void {
    this.streamId = streamId
    this.channelCount = channelCount
    this.frameCount = frameCount
    this.loopEnd = 0
    for (let index = 0; index < this.slots.length; index++)
      this.slots[index].assignPage(NO_PAGE, false)
  }

  /** For a new recording, whose first pages then play without the client. */
  fillWithSilence(): void {
    const slots = this.slots
    for (let index = slots.length - 1; index >= 0; index--) {
      slots[index].assignPage(index, true)
      slots[index].lastUse = ++this.useCount
    }
  }

  /** Keeps the latest pages of a new recording in the spare slots, for when it closes. */
  extendSilence(frame: i32): void {
    const pageIndex = frame / PAGE_FRAMES
    if (pageIndex < this.slots.length) return
    const slot =
      this.slots[this.prefetchPages + ((pageIndex - this.prefetchPages) % SPARE_SLOT_COUNT)]
    if (slot.pageIndex !== pageIndex) slot.assignPage(pageIndex, true)
  }

  writePage(payload: PayloadReader): void {
    if (payload.readI32() === this.streamId) this.receivePage(payload)
  }

  /** Reads a write command from after its streamId. Ignores a page that is no longer needed. */
  receivePage(payload: PayloadReader): void {
    const slot = this.findSlot(payload.readIndex(MAX_STREAM_FRAMES / PAGE_FRAMES))
    if (slot === null || slot.isLoaded) return
    const pageFrames = min(PAGE_FRAMES, this.frameCount - slot.pageIndex * PAGE_FRAMES)
    const left = payload.readBytes(pageFrames * 4)
    const right = this.channelCount === 2 ? payload.readBytes(pageFrames * 4) : left
    if (!payload.isValid) return
    slot.loadSamples(left, right, pageFrames)
    this.requestMissingPages()
  }

  /** Keeps the pages that play from `position` to `loopEnd`, and then from `loopStart` on. */
  prefetchLoop(position: i32, loopStart: i32, loopEnd: i32): void {
    this.position = position
    this.loopStart = loopStart
    this.loopEnd = loopEnd
    this.requestMissingPages()
  }

  /** True also outside the audio, where nothing needs loading. */
  isFrameLoaded(frame: i32): bool {
    if (frame < 0 || frame >= this.frameCount) return true
    const slot = this.findSlot(frame / PAGE_FRAMES)
    return slot !== null && slot.isLoaded
  }

  /** Writes from index `offset` on. Frames that have not arrived, or lie outside, are silent. */
  readFrames(
    startFrame: i32,
    left: StaticArray<f32>,
    right: StaticArray<f32>,
    offset: i32,
    frameCount: i32
  ): void {
    for (let doneFrames = 0; doneFrames < frameCount;) {
      const frame = startFrame + doneFrames
      const index = offset + doneFrames
      const pageFrame = frame & (PAGE_FRAMES - 1)
      const slot = frame >= 0 && frame < this.frameCount ? this.findSlot(frame / PAGE_FRAMES) : null
      let spanFrames = min(frameCount - doneFrames, PAGE_FRAMES - pageFrame)
      if (slot !== null && slot.isLoaded && !slot.isBlank) {
        spanFrames = min(spanFrames, this.frameCount - frame)
        copyFrames(left, index, slot.left, pageFrame, spanFrames)
        copyFrames(right, index, slot.right, pageFrame, spanFrames)
      } else {
        left.fill(0, index, index + spanFrames)
        right.fill(0, index, index + spanFrames)
      }
      doneFrames += spanFrames
    }
  }

  /** Adds to the pages that are cached or requested. The client adds the same to its own copy. */
  addInterleavedFrames(startFrame: i32, samples: StaticArray<f32>, frameCount: i32): void {
    let slot: PageSlot | null = null
    for (let frame = 0; frame < frameCount; frame++) {
      const pageFrame = (startFrame + frame) & (PAGE_FRAMES - 1)
      if (frame === 0 || pageFrame === 0) slot = this.findSlot((startFrame + frame) / PAGE_FRAMES)
      if (slot === null) continue
      slot.prepareWrite()
      slot.left[pageFrame] += samples[frame * 2]
      slot.right[pageFrame] += samples[frame * 2 + 1]
    }
  }

  private requestMissingPages(): void {
    const prefetchFrames = this.prefetchPages * PAGE_FRAMES
    const wrappedFrames = prefetchFrames - max(this.loopEnd - this.position, 0)
    this.pendingCount = 0
    this.requestRange(this.position, min(this.position + prefetchFrames, this.loopEnd))
    this.requestRange(this.loopStart, min(this.loopStart + wrappedFrames, this.loopEnd))
  }

  /** A missing page replaces the one that was needed longest ago. */
  private requestRange(startFrame: i32, endFrame: i32): void {
    for (
      let pageIndex = startFrame / PAGE_FRAMES;
      pageIndex * PAGE_FRAMES < endFrame;
      pageIndex++
    ) {
      let slot = this.findSlot(pageIndex)
      if (slot === null) slot = this.requestPage(pageIndex)
      if (slot === null) return
      slot.lastUse = ++this.useCount
      if (!slot.isLoaded) this.pendingCount++
    }
  }

  /** Returns null if the request has to wait for a later prefetch. */
  private requestPage(pageIndex: i32): PageSlot | null {
    if (this.pendingCount >= MAX_PENDING_PAGES || !beginEvent(this.requestEventCode, 8)) return null
    writeI32(this.streamId)
    writeI32(pageIndex)
    const slot = this.findOldestSlot()
    slot.assignPage(pageIndex, false)
    return slot
  }

  /** Starts at the last match, because consecutive pages tend to lie in consecutive slots. */
  private findSlot(pageIndex: i32): PageSlot | null {
    const slots = this.slots
    for (let count = 0, index = this.lastFoundIndex; count < slots.length; count++, index++) {
      if (index === slots.length) index = 0
      if (slots[index].pageIndex !== pageIndex) continue
      this.lastFoundIndex = index
      return slots[index]
    }
    return null
  }

  private findOldestSlot(): PageSlot {
    let oldest = this.slots[0]
    for (let index = 1; index < this.slots.length; index++) {
      if (this.slots[index].lastUse < oldest.lastUse) oldest = this.slots[index]
    }
    return oldest
  }
}
