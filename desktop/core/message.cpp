#include "core/message.h"

#include <cstring>
#include <stdexcept>

namespace tonekiln {

Bytes encode_frame(const Message& message) {
  // Device names come from drivers, and need not be valid UTF-8.
  const std::string text = message.fields.dump(-1, ' ', false, Json::error_handler_t::replace);
  const auto text_length = static_cast<uint32_t>(text.size());
  Bytes frame(sizeof(text_length));
  std::memcpy(frame.data(), &text_length, sizeof(text_length));
  frame.insert(frame.end(), text.begin(), text.end());
  frame.insert(frame.end(), message.bytes.begin(), message.bytes.end());
  return frame;
}

Message decode_frame(std::span<const uint8_t> frame) {
  uint32_t text_length = 0;
  if (frame.size() < sizeof(text_length)) throw std::length_error("frame has no header");
  std::memcpy(&text_length, frame.data(), sizeof(text_length));
  const auto body = frame.subspan(sizeof(text_length));
  if (text_length > body.size()) throw std::length_error("frame is shorter than its JSON");
  const auto text_end = body.begin() + text_length;
  return {Json::parse(body.begin(), text_end), Bytes(text_end, body.end())};
}

}  // namespace tonekiln
