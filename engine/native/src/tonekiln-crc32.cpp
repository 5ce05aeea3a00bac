#include "tonekiln-crc32.h"

#include <array>

namespace {

constexpr uint32_t REVERSED_POLYNOMIAL = 0xedb88320;

constexpr std::array<uint32_t, 256> create_crc_table() {
  std::array<uint32_t, 256> table{};
  for (uint32_t byte = 0; byte < table.size(); byte++) {
    uint32_t crc = byte;
    for (int bit = 0; bit < 8; bit++) crc = (crc >> 1) ^ (crc & 1 ? REVERSED_POLYNOMIAL : 0);
    table[byte] = crc;
  }
  return table;
}

constexpr auto CRC_TABLE = create_crc_table();

}  // namespace

int32_t tonekiln_compute_crc32(const void* bytes, size_t byte_length, int32_t previous_crc) {
  const auto* data = static_cast<const uint8_t*>(bytes);
  uint32_t crc = ~previous_crc;
  for (size_t index = 0; index < byte_length; index++) {
    crc = CRC_TABLE[(crc ^ data[index]) & 0xff] ^ (crc >> 8);
  }
  return static_cast<int32_t>(~crc);
}
