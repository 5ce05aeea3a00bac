// A message carries any number of packets: `bytes` joins them, and `byteLengths` separates them.

#include "app/topics.h"
#include "tonekiln-session.h"

namespace tonekiln {
namespace {

Message send_packets(const Message& request) {
  std::span bytes(request.bytes);
  for (const size_t byte_length : request.fields.at("byteLengths")) {
    if (byte_length > bytes.size()) throw std::length_error("byteLengths exceeds the bytes sent");
    tonekiln_send_packet(request.fields.at("sessionId"), bytes.data(), byte_length);
    bytes = bytes.subspan(byte_length);
  }
  return {};
}

/** Returns no packets only once the session has closed. */
Message receive_packets(const Message& request) {
  const int32_t session_id = request.fields.at("sessionId");
  Json byte_lengths = Json::array();
  Bytes bytes;
  for (int32_t byte_length = tonekiln_wait_for_packet(session_id); byte_length > 0;) {
    const size_t offset = bytes.size();
    bytes.resize(offset + byte_length);
    byte_lengths.push_back(byte_length);
    byte_length = tonekiln_read_packet(session_id, bytes.data() + offset, byte_length);
  }
  return {{{"byteLengths", std::move(byte_lengths)}}, std::move(bytes)};
}

}  // namespace

Topic create_commands_topic() { return {{"send", send_packets}}; }

Topic create_events_topic() { return {{"receive", receive_packets}}; }

}  // namespace tonekiln
