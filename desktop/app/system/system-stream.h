#pragma once

#include <RtAudio.h>

#include "app/device-backend.h"

namespace tonekiln {

constexpr RtAudio::Api SYSTEM_AUDIO_API = RtAudio::LINUX_ALSA;

/** At most one exists at a time, because RtAudio's error callback has no context argument. */
class SystemStream : public DeviceStream {
 public:
  /** `input` has no channels if the stream has no input. */
  SystemStream(RtAudio::StreamParameters input, RtAudio::StreamParameters output,
               uint32_t sample_rate, uint32_t buffer_frames);
  ~SystemStream() override;

  uint32_t get_round_trip_frames() override;

  static bool is_open() { return current_stream_ != nullptr; }

 private:
  /** [audio] */
  static int process_buffer(void* output, void* input, unsigned int frame_count, double,
                            RtAudioStreamStatus status, void* context);
  /** [audio] */
  static void handle_error(RtAudioError::Type type, const std::string& text);

  static inline std::atomic<SystemStream*> current_stream_{nullptr};

  /** Closes the device when destroyed. */
  RtAudio audio_{SYSTEM_AUDIO_API};
};

}  // namespace tonekiln
