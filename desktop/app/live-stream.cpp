#include "app/live-stream.h"

namespace tonekiln {

void LiveStream::set_stream(std::unique_ptr<DeviceStream> stream) {
  const std::lock_guard lock(mutex_);
  stream_ = std::move(stream);
}

void LiveStream::set_insert(uint32_t index, const TonekilnInsert* insert) {
  const std::lock_guard lock(mutex_);
  if (stream_) tonekiln_set_stream_insert(stream_->get_engine_stream(), index, insert);
}

}  // namespace tonekiln
