import { expect, test } from 'vitest'
import { MAX_PACKET_BYTES } from '../../protocol/limits'
import { createEventPoster, readEventPacket } from '../../web/event-port'

const eventBytes = Uint8Array.from({ length: MAX_PACKET_BYTES }, (_, index) => index % 251)

test.each([8, 64, 65, 1001, MAX_PACKET_BYTES])(
  'a packet of %i bytes arrives whole',
  (byteLength) => {
    const [message] = postPackets([byteLength])
    expect(Buffer.compare(readEventPacket(message), eventBytes.subarray(0, byteLength))).toBe(0)
  }
)

test('packets of a similar size reuse one small buffer', () => {
  const [first, second] = postPackets([36, 60])
  expect(second).toBe(first)
  expect(first.byteLength).toBeLessThan(100)
})

function postPackets(byteLengths) {
  const messages = []
  const port = { postMessage: (message) => messages.push(message) }
  byteLengths.forEach(createEventPoster(port, eventBytes))
  return messages
}
