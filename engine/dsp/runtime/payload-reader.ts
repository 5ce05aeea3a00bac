import { Refusal } from '../../protocol/runtime'

/**
 * Reads and validates the fields of a command or a task input. A field that is missing or out of
 * range makes the reader invalid, so a handler reads all its fields and then checks `isValid` once.
 */
export class PayloadReader {
  refusal: Refusal = Refusal.None
  private position: usize = 0
  private end: usize = 0

  get isValid(): bool {
    return this.refusal === Refusal.None
  }

  get remainingBytes(): i32 {
    return i32(this.end - this.position)
  }

  open(pointer: usize, byteLength: i32): void {
    this.position = pointer
    this.end = pointer + usize(byteLength)
    this.refusal = Refusal.None
  }

  /** The first reason is the one reported. */
  refuse(reason: Refusal): void {
    if (this.isValid) this.refusal = reason
  }

  /** Returns the address of the next `byteLength` bytes, or 0 if there are fewer. */
  readBytes(byteLength: i32): usize {
    if (byteLength < 0 || byteLength > this.remainingBytes) {
      this.refuse(Refusal.InvalidPayload)
      return 0
    }
    this.position += usize(byteLength)
    return this.position - usize(byteLength)
  }

  readI32(): i32 {
    const address = this.readBytes(4)
    return address === 0 ? 0 : load<i32>(address)
  }

  readBool(): bool {
    return this.readI32() !== 0
  }

  readI32InRange(minimum: i32, maximum: i32): i32 {
    const value = this.readI32()
    return this.checkField(value >= minimum && value <= maximum) ? value : minimum
  }

  /** Reads an integer from 0 up to, but not including, `limit`. */
  readIndex(limit: i32): i32 {
    return this.readI32InRange(0, limit - 1)
  }

  /** Refuses NaN and the infinities. */
  readF32(): f32 {
    const value = reinterpret<f32>(this.readI32())
    return this.checkField(isFinite(value)) ? value : 0
  }

  readF32InRange(minimum: f32, maximum: f32): f32 {
    const value = this.readF32()
    return this.checkField(value >= minimum && value <= maximum) ? value : minimum
  }

  readF64(): f64 {
    const address = this.readBytes(8)
    const value = address === 0 ? 0.0 : load<f64>(address)
    return this.checkField(isFinite(value)) ? value : 0
  }

  /** Whether the rest of the payload is `text` in ASCII. Consumes nothing. */
  matchesText(text: string): bool {
    if (text.length !== this.remainingBytes) return false
    for (let index = 0; index < text.length; index++) {
      if (i32(load<u8>(this.position + usize(index))) !== text.charCodeAt(index)) return false
    }
    return true
  }

  private checkField(isAcceptable: bool): bool {
    if (!isAcceptable) this.refuse(Refusal.InvalidPayload)
    return isAcceptable
  }
}
