#include "universal-midi.h"

#include "tonekiln-protocol.h"

namespace tonekiln {
namespace {

/** Indexed by the message type, a packet's first four bits. */
constexpr size_t PACKET_WORD_COUNTS[] = {1, 1, 1, 2, 2, 4, 1, 1, 2, 2, 2, 3, 3, 4, 4, 4};
constexpr uint32_t SYSTEM_MESSAGE_TYPE = 1;
constexpr uint32_t CHANNEL_MESSAGE_TYPE = 2;
constexpr uint8_t TIME_CODE = 0xf1;
constexpr uint8_t SONG_POSITION = 0xf2;
constexpr uint8_t SONG_SELECT = 0xf3;

size_t count_data_bytes(uint8_t status) {
  switch (status & 0xf0) {
    case TONEKILN_MIDI_STATUS_PROGRAM_CHANGE:
    case TONEKILN_MIDI_STATUS_CHANNEL_PRESSURE:
      return 1;
    case 0xf0:
      if (status == SONG_POSITION) return 2;
      return status == TIME_CODE || status == SONG_SELECT ? 1 : 0;
    default:
      return 2;
  }
}

}  // namespace

std::vector<uint8_t> convert_universal_midi(const uint32_t* words, size_t word_count) {
  std::vector<uint8_t> bytes;
  for (size_t index = 0; index < word_count; index += PACKET_WORD_COUNTS[words[index] >> 28]) {
    const uint32_t word = words[index];
    if (word >> 28 != SYSTEM_MESSAGE_TYPE && word >> 28 != CHANNEL_MESSAGE_TYPE) continue;
    const uint8_t message[] = {static_cast<uint8_t>(word >> 16),
                               static_cast<uint8_t>(word >> 8 & 0x7f),
                               static_cast<uint8_t>(word & 0x7f)};
    bytes.insert(bytes.end(), message, message + 1 + count_data_bytes(message[0]));
  }
  return bytes;
}

}  // namespace tonekiln
