import { MESSAGE_HEADER_BYTES } from '../protocol/limits'

/** A number is an i32, a boolean is an i32 of 0 or 1, and bytes are copied as they are. */
export type CommandField = number | boolean | { f32: number } | { f64: number } | Uint8Array

/** Reads the fields of an event or a task's output in order. Throws past the end. */
export class PayloadReader {
  private readonly view: DataView
  private offset = 0

  constructor(private readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  }

  get remainingBytes(): number {
    return this.bytes.byteLength - this.offset
  }

  readI32(): number {
    return this.view.getInt32(this.skipBytes(4), true)
  }

  readBool(): boolean {
    return this.readI32() !== 0
  }

  readF32(): number {
    return this.view.getFloat32(this.skipBytes(4), true)
  }

  readF64(): number {
    return this.view.getFloat64(this.skipBytes(8), true)
  }

  readF32List(length: number): number[] {
    return Array.from({ length }, () => this.readF32())
  }

  readBytes(byteLength = this.remainingBytes): Uint8Array {
    return this.bytes.subarray(this.skipBytes(byteLength), this.offset)
  }

  /** Returns the offset of the first byte skipped. */
  private skipBytes(byteLength: number): number {
    if (byteLength < 0 || byteLength > this.remainingBytes) {
      throw new RangeError(`byteLength is ${byteLength} but ${this.remainingBytes} bytes remain`)
    }
    this.offset += byteLength
    return this.offset - byteLength
  }
}

export function encodeCommand(code: number, ...fields: CommandField[]): Uint8Array {
  return encodeFields([code, measureFields(fields), ...fields])
}

/** Also joins encoded commands into a packet, and builds the input of a task. */
export function encodeFields(fields: CommandField[]): Uint8Array {
  const bytes = new Uint8Array(measureFields(fields))
  const view = new DataView(bytes.buffer)
  let offset = 0
  for (const field of fields) {
    if (typeof field !== 'object') view.setInt32(offset, Number(field), true)
    else if ('f32' in field) view.setFloat32(offset, field.f32, true)
    else if ('f64' in field) view.setFloat64(offset, field.f64, true)
    else bytes.set(field, offset)
    offset += measureField(field)
  }
  return bytes
}

export function decodePacket(packet: Uint8Array): { code: number; payload: Uint8Array }[] {
  const reader = new PayloadReader(packet)
  const messages = []
  while (reader.remainingBytes >= MESSAGE_HEADER_BYTES) {
    messages.push({ code: reader.readI32(), payload: reader.readBytes(reader.readI32()) })
  }
  return messages
}

/** The commands of `next` that differ from the one at the same index of `previous`. */
export function listChangedCommands(previous: Uint8Array[] | undefined, next: Uint8Array[]) {
  return next.filter((command, index) =>
    command.some((byte, offset) => byte !== previous?.[index]?.[offset])
  )
}

function measureFields(fields: CommandField[]): number {
  return fields.reduce<number>((total, field) => total + measureField(field), 0)
}

function measureField(field: CommandField): number {
  if (typeof field !== 'object' || 'f32' in field) return 4
  return 'f64' in field ? 8 : field.byteLength
}
