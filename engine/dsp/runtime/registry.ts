import { Refusal } from '../../protocol/runtime'
import { openRegion } from './arena'
import { PayloadReader } from './payload-reader'

/** Scene tables hold ids as f32, which is exact up to here. */
const MAX_ID = 1 << 24

/** Lets a client that attaches later continue the sequence of ids. */
export let highestId: i32 = 0

export function readNewId(payload: PayloadReader): i32 {
  const id = payload.readI32InRange(1, MAX_ID)
  highestId = max(highestId, id)
  return id
}

/** The live objects of one kind, by the ids that the client gave them. */
export class Registry<Item> {
  count: i32 = 0
  private ids: StaticArray<i32>
  private items: StaticArray<Item | null>

  constructor(capacity: i32) {
    this.ids = new StaticArray<i32>(capacity)
    this.items = new StaticArray<Item | null>(capacity)
  }

  /** Opens the arena region for a new item, or refuses the command and returns false. */
  openItemRegion(id: i32, requiredBytes: i64, payload: PayloadReader): bool {
    if (this.findItem(id) !== null) payload.refuse(Refusal.InvalidId)
    if (this.count === this.ids.length) payload.refuse(Refusal.OutOfMemory)
    if (payload.isValid && !openRegion(requiredBytes)) payload.refuse(Refusal.OutOfMemory)
    return payload.isValid
  }

  addItem(id: i32, item: Item): void {
    this.ids[this.count] = id
    this.items[this.count++] = item
  }

  getItem(index: i32): Item {
    return this.items[index]!
  }

  findItem(id: i32): Item | null {
    for (let index = this.count - 1; index >= 0; index--) {
      if (this.ids[index] === id) return this.items[index]
    }
    return null
  }

  /** Refuses the command if there is no such item. */
  requireItem(id: i32, payload: PayloadReader): Item | null {
    const item = this.findItem(id)
    if (item === null) payload.refuse(Refusal.InvalidId)
    return item
  }

  /** Moves the last item to `index`. */
  removeItem(index: i32): void {
    this.count--
    this.ids[index] = this.ids[this.count]
    this.items[index] = this.items[this.count]
  }
}
