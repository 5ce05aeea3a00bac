#include "tonekiln-pcm.h"

#include <algorithm>
#include <cmath>
#include <cstdio>
#include <cstring>
#include <string>
#include <vector>

namespace {

constexpr int32_t MAX_STORED_CHANNELS = 2;
constexpr float INT32_FULL_SCALE = 2147483648.0f;

bool is_valid(const TonekilnPcmFormat& format) {
  const int32_t min_bytes = format.is_float ? 4 : 1;
  return format.channel_count > 0 && format.bytes_per_sample >= min_bytes &&
         format.bytes_per_sample <= 4;
}

float read_sample(const uint8_t* bytes, const TonekilnPcmFormat& format) {
  if (format.is_float) {
    float sample;
    std::memcpy(&sample, bytes, sizeof(sample));
    return std::isfinite(sample) ? sample : 0;
  }
  if (format.bytes_per_sample == 1) return static_cast<float>(bytes[0] - 128) / 128;
  uint32_t bits = 0;
  for (int32_t index = 0; index < format.bytes_per_sample; index++) {
    bits = (bits >> 8) | (static_cast<uint32_t>(bytes[index]) << 24);
  }
  return static_cast<float>(static_cast<int32_t>(bits)) / INT32_FULL_SCALE;
}

/** Returns the file's sample count, or -1. */
int64_t append_samples(const std::string& path, const std::vector<float>& samples) {
  std::FILE* file = std::fopen(path.c_str(), "ab");
  if (!file) return -1;
  const size_t written_count =
      samples.empty() ? 0 : std::fwrite(samples.data(), sizeof(float), samples.size(), file);
  const bool is_written = written_count == samples.size() && std::fseek(file, 0, SEEK_END) == 0;
  const int64_t sample_count = std::ftell(file) / static_cast<int64_t>(sizeof(float));
  return std::fclose(file) == 0 && is_written ? sample_count : -1;
}

}  // namespace

int64_t tonekiln_append_pcm(const char* directory, const void* samples, size_t byte_length,
                            TonekilnPcmFormat format) {
  if (!is_valid(format)) return -1;
  const auto* bytes = static_cast<const uint8_t*>(samples);
  const size_t frame_bytes = static_cast<size_t>(format.channel_count) * format.bytes_per_sample;
  std::vector<float> channel_samples(byte_length / frame_bytes);
  int64_t frame_count = 0;
  for (int32_t channel = 0; channel < std::min(format.channel_count, MAX_STORED_CHANNELS);
       channel++) {
    for (size_t frame = 0; frame < channel_samples.size(); frame++) {
      const size_t offset = frame * frame_bytes + channel * format.bytes_per_sample;
      channel_samples[frame] = read_sample(bytes + offset, format);
    }
    frame_count = append_samples(directory + ("/" + std::to_string(channel)), channel_samples);
    if (frame_count < 0) break;
  }
  return frame_count;
}
