#pragma once

#include <mutex>

#include "app/device-backend.h"

namespace tonekiln {

/** Holds the app's one stream. Any thread but the audio thread may call it. */
class LiveStream {
 public:
  /** Null while no device is open. Only the thread that calls `set_stream` may use the result. */
  DeviceStream* get_stream() const { return stream_.get(); }

  /** Closes the current stream. `stream` may be null. */
  void set_stream(std::unique_ptr<DeviceStream> stream);

  /**
   * Puts a hosted effect in the current stream, or with null empties its slot. Returns once the
   * previous one is no longer in use. A new stream starts with none, as its rate may differ.
   */
  void set_insert(uint32_t index, const TonekilnInsert* insert);

 private:
  std::mutex mutex_;
  std::unique_ptr<DeviceStream> stream_;
};

}  // namespace tonekiln
