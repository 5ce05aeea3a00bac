#include "app/device-backend.h"

#include <chrono>
#include <stdexcept>

namespace tonekiln {

void DeviceStream::create_engine(TonekilnStreamFormat format) {
  format_ = format;
  engine_stream_.reset(tonekiln_create_stream(format));
  if (!engine_stream_) throw std::runtime_error("The engine needs AVX2, FMA and 200 MB of memory");
}

void DeviceStream::report_disconnection() {
  is_disconnected_ = true;
  tonekiln_set_stream_state(engine_stream_.get(), TONEKILN_SESSION_STATE_DISCONNECTED);
}

void MidiInput::forward_bytes(int32_t source_index, const uint8_t* bytes, size_t byte_length) {
  const auto time = std::chrono::steady_clock::now().time_since_epoch();
  const auto microseconds = std::chrono::duration_cast<std::chrono::microseconds>(time).count();
  tonekiln_forward_midi_bytes(source_index, microseconds, bytes, byte_length);
}

}  // namespace tonekiln
