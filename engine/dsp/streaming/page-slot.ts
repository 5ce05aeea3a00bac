import { PAGE_FRAMES } from '../../protocol/paged-audio'
import { addSamples, clearSamples, isUsableSignal } from '../primitives/samples'

export const NO_PAGE = -1

const incomingLeft = new StaticArray<f32>(PAGE_FRAMES)
const incomingRight = new StaticArray<f32>(PAGE_FRAMES)

/** One cached page. It holds the sum of what the client sent and what was recorded onto it. */
export class PageSlot {
  pageIndex: i32 = NO_PAGE
  isLoaded: bool = false
  /** The page is silent, and its arrays have not been cleared. */
  isBlank: bool = true
  lastUse: i64 = 0
  readonly left: StaticArray<f32> = new StaticArray<f32>(PAGE_FRAMES)
  readonly right: StaticArray<f32> = new StaticArray<f32>(PAGE_FRAMES)

  assignPage(pageIndex: i32, isLoaded: bool): void {
    this.pageIndex = pageIndex
    this.isLoaded = isLoaded
    this.isBlank = true
  }

  /** A page with a non-finite sample counts as silence. */
  loadSamples(leftAddress: usize, rightAddress: usize, frameCount: i32): void {
    memory.copy(changetype<usize>(incomingLeft), leftAddress, usize(frameCount) * 4)
    memory.copy(changetype<usize>(incomingRight), rightAddress, usize(frameCount) * 4)
    this.isLoaded = true
    if (!isUsableSignal(incomingLeft, frameCount) || !isUsableSignal(incomingRight, frameCount))
      return
    this.prepareWrite()
    addSamples(this.left, incomingLeft, frameCount)
    addSamples(this.right, incomingRight, frameCount)
  }

  prepareWrite(): void {
    if (!this.isBlank) return
    this.isBlank = false
    clearSamples(this.left, PAGE_FRAMES)
    clearSamples(this.right, PAGE_FRAMES)
  }
}
