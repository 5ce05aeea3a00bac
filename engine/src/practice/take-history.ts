import { releaseBlocks } from './sample-block'
import type { Take } from './take'

export const MAX_LOOP_UNDO_STEPS = 16

/** A track's takes, for undo and redo. `undefined` is the empty track. */
export class TakeHistory {
  private readonly takes: (Take | undefined)[] = [undefined]
  private index = 0

  get current(): Take | undefined {
    return this.takes[this.index]
  }

  get canUndo(): boolean {
    return this.index > 0
  }

  get canRedo(): boolean {
    return this.index < this.takes.length - 1
  }

  /** Takes over the references to the blocks of `take`, as `reset` does. */
  push(take: Take | undefined): void {
    releaseTakes(this.takes.splice(this.index + 1, Infinity, take))
    releaseTakes(this.takes.splice(0, this.takes.length - MAX_LOOP_UNDO_STEPS - 1))
    this.index = this.takes.length - 1
  }

  reset(take: Take | undefined): void {
    releaseTakes(this.takes.splice(0, Infinity, take))
    this.index = 0
  }

  undo(): void {
    if (this.canUndo) this.index--
  }

  redo(): void {
    if (this.canRedo) this.index++
  }
}

function releaseTakes(takes: (Take | undefined)[]): void {
  for (const take of takes) releaseBlocks(take?.blocks ?? [])
}
