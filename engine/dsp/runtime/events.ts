import { MAX_PACKET_BYTES, MESSAGE_HEADER_BYTES } from '../../protocol/limits'

export const eventPacket = new StaticArray<u8>(MAX_PACKET_BYTES)

let packetByteLength: i32 = 0
let isDiscarding: bool = false

/**
 * Starts an event, whose writes must add up to `payloadBytes`. If the packet has no room, it
 * returns false and those writes do nothing.
 */
export function beginEvent(code: i32, payloadBytes: i32): bool {
  isDiscarding = packetByteLength + MESSAGE_HEADER_BYTES + payloadBytes > MAX_PACKET_BYTES
  writeI32(code)
  writeI32(payloadBytes)
  return !isDiscarding
}

export function writeI32(value: i32): void {
  if (isDiscarding) return
  store<i32>(changetype<usize>(eventPacket) + usize(packetByteLength), value)
  packetByteLength += 4
}

export function writeF32(value: f32): void {
  writeI32(reinterpret<i32>(value))
}

export function writeF64(value: f64): void {
  const bits = reinterpret<i64>(value)
  writeI32(i32(bits))
  writeI32(i32(bits >> 32))
}

export function writeBytes(pointer: usize, byteLength: i32): void {
  if (isDiscarding) return
  memory.copy(changetype<usize>(eventPacket) + usize(packetByteLength), pointer, usize(byteLength))
  packetByteLength += byteLength
}

/** Returns the packet's byte length. The next event starts a new packet. */
export function finishEventPacket(): i32 {
  const byteLength = packetByteLength
  packetByteLength = 0
  return byteLength
}
