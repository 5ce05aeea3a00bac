#pragma once

#include <cstdint>
#include <cstring>
#include <vector>

namespace tonekiln {

using Packet = std::vector<uint8_t>;

struct MessageHeader {
  uint32_t code;
  uint32_t payload_bytes;
};

inline Packet encode_message(uint32_t code, const void* payload, size_t payload_bytes) {
  const MessageHeader header{code, static_cast<uint32_t>(payload_bytes)};
  Packet packet(sizeof(header) + payload_bytes);
  std::memcpy(packet.data(), &header, sizeof(header));
  if (payload_bytes > 0) std::memcpy(packet.data() + sizeof(header), payload, payload_bytes);
  return packet;
}

}  // namespace tonekiln
