#pragma once

#include <algorithm>
#include <cstddef>

#include "message.h"
#include "tonekiln-engine.h"

namespace tonekiln {

struct MidiCommand {
  MessageHeader header;
  uint32_t source_index;
  uint32_t time_microseconds;
  uint8_t bytes[240];
};

/** Calls `send_packet(packet, byte_length)` with each command that `midi` needs. No allocation. */
template <typename SendPacket>
void encode_midi(const TonekilnMidi& midi, SendPacket send_packet) {
  MidiCommand command{
      {TONEKILN_MIDI_COMMAND_RECEIVE_BYTES, 0}, midi.source_index, midi.time_microseconds, {}};
  for (size_t offset = 0; offset < midi.byte_length; offset += sizeof(command.bytes)) {
    const size_t piece_bytes = std::min(sizeof(command.bytes), midi.byte_length - offset);
    const size_t packet_bytes = offsetof(MidiCommand, bytes) + piece_bytes;
    command.header.payload_bytes = static_cast<uint32_t>(packet_bytes - sizeof(MessageHeader));
    std::copy_n(midi.bytes + offset, piece_bytes, command.bytes);
    send_packet(reinterpret_cast<const uint8_t*>(&command), packet_bytes);
  }
}

}  // namespace tonekiln
