#pragma once

#include <cstdint>
#include <nlohmann/json.hpp>
#include <span>
#include <vector>

namespace tonekiln {

using Json = nlohmann::json;
using Bytes = std::vector<uint8_t>;

/** A request or a reply. Bulk data travels in `bytes`, so that it is never encoded as text. */
struct Message {
  Json fields = Json::object();
  Bytes bytes = {};
};

/** `[u32 byte length of the JSON][JSON][bytes]`, little-endian. */
Bytes encode_frame(const Message& message);

/** Throws if `frame` is malformed. */
Message decode_frame(std::span<const uint8_t> frame);

}  // namespace tonekiln
