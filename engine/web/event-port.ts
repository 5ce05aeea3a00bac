import { MAX_PACKET_BYTES } from '../protocol/limits'

/** A preallocated message: the packet's byte length, and then room for the packet. */
interface MessageBuffer {
  header: Uint32Array<ArrayBuffer>
  body: Uint8Array
  /** As many of the engine's event bytes as `body` holds. */
  source: Uint8Array
}

const HEADER_BYTES = Uint32Array.BYTES_PER_ELEMENT
const MIN_BODY_BYTES = 64

/**
 * Returns a function that posts the first `byteLength` of `eventBytes` and creates no object. A
 * port clones the whole buffer behind a view, so there is one buffer for each power of two.
 */
export function createEventPoster(port: MessagePort, eventBytes: Uint8Array) {
  const buffers: MessageBuffer[] = []
  for (let bodyBytes = MIN_BODY_BYTES; bodyBytes <= MAX_PACKET_BYTES; bodyBytes *= 2) {
    const buffer = new ArrayBuffer(HEADER_BYTES + bodyBytes)
    buffers.push({
      header: new Uint32Array(buffer, 0, 1),
      body: new Uint8Array(buffer, HEADER_BYTES),
      source: eventBytes.subarray(0, bodyBytes),
    })
  }
  return (byteLength: number): void => {
    let index = 0
    while (buffers[index].body.length < byteLength) index++
    const { header, body, source } = buffers[index]
    header[0] = byteLength
    body.set(source)
    port.postMessage(header.buffer)
  }
}

/**
 * Hands `buffer` to the other thread to free. Buffers that are left on the audio thread cause a
 * major garbage collection there for every 16 MB.
 */
export function discardBuffer(port: MessagePort, buffer: ArrayBufferLike): void {
  port.postMessage(null, [buffer])
}

/** `message` comes from the function of `createEventPoster`, or is the null of `discardBuffer`. */
export function readEventPacket(message: ArrayBuffer | null): Uint8Array {
  if (!message) return new Uint8Array()
  const [byteLength] = new Uint32Array(message, 0, 1)
  return new Uint8Array(message, HEADER_BYTES, byteLength)
}
