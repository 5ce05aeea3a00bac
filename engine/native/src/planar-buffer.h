#pragma once

#include <array>
#include <cstdint>
#include <vector>

#include "tonekiln-protocol.h"

namespace tonekiln {

/** The samples of a device's channels, one channel after another. */
class PlanarBuffer {
 public:
  static constexpr uint32_t MAX_CHANNELS = TONEKILN_FIRST_AUXILIARY_CHANNEL;

  PlanarBuffer(uint32_t channel_count, uint32_t frame_count)
      : channel_count_(channel_count),
        frame_count_(frame_count),
        samples_(channel_count * frame_count) {}

  /** The address of `frame_offset` in each channel. The next call overwrites the list. */
  float* const* get_channels(uint32_t frame_offset) {
    for (uint32_t channel = 0; channel < channel_count_; channel++) {
      channels_[channel] = samples_.data() + channel * frame_count_ + frame_offset;
    }
    return channels_.data();
  }

  uint32_t get_channel_count() const { return channel_count_; }
  uint8_t* get_bytes() { return reinterpret_cast<uint8_t*>(samples_.data()); }
  size_t get_byte_length() const { return samples_.size() * sizeof(float); }

 private:
  const uint32_t channel_count_;
  const uint32_t frame_count_;
  std::vector<float> samples_;
  std::array<float*, MAX_CHANNELS> channels_{};
};

}  // namespace tonekiln
