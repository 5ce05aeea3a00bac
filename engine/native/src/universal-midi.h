#pragma once

#include <cstddef>
#include <cstdint>
#include <vector>

namespace tonekiln {

/** Returns the system and channel messages among Universal MIDI Packets as MIDI 1.0 bytes. */
std::vector<uint8_t> convert_universal_midi(const uint32_t* words, size_t word_count);

}  // namespace tonekiln
