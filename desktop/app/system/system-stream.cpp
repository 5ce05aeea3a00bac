#include "app/system/system-stream.h"

namespace tonekiln {
namespace {

constexpr unsigned int PERIOD_COUNT = 2;
constexpr int REAL_TIME_PRIORITY = 70;

}  // namespace

SystemStream::SystemStream(RtAudio::StreamParameters input, RtAudio::StreamParameters output,
                           uint32_t sample_rate, uint32_t buffer_frames) {
  RtAudio::StreamOptions options;
  options.flags = RTAUDIO_SCHEDULE_REALTIME;
  options.numberOfBuffers = PERIOD_COUNT;
  options.priority = REAL_TIME_PRIORITY;
  options.streamName = "Tonekiln";
  audio_.openStream(&output, input.nChannels > 0 ? &input : nullptr, RTAUDIO_FLOAT32, sample_rate,
                    &buffer_frames, process_buffer, this, &options, handle_error);
  create_engine({.sample_rate = static_cast<int32_t>(audio_.getStreamSampleRate()),
                 .buffer_frames = buffer_frames,
                 .input_count = input.nChannels,
                 .output_count = output.nChannels});
  audio_.startStream();
  // With an error callback set, RtAudio no longer throws.
  if (!audio_.isStreamRunning()) throw std::runtime_error("The device did not start");
  current_stream_ = this;
}

SystemStream::~SystemStream() { current_stream_ = nullptr; }

uint32_t SystemStream::get_round_trip_frames() {
  const long minimum_frames = PERIOD_COUNT * get_format().buffer_frames;
  return std::max(audio_.getStreamLatency(), minimum_frames);
}

int SystemStream::process_buffer(void* output, void* input, unsigned int frame_count, double,
                                 RtAudioStreamStatus status, void* context) {
  auto& stream = *static_cast<SystemStream*>(context);
  if (status != 0) stream.count_underrun();
  tonekiln_process_stream(stream.get_engine_stream(), static_cast<const float*>(input), frame_count,
                          static_cast<float*>(output), frame_count);
  return 0;
}

/** RtAudio reports an unplugged device as a warning, like an underrun, so only its text tells. */
void SystemStream::handle_error(RtAudioError::Type, const std::string& text) {
  const auto contains = [&](const char* part) { return text.find(part) != text.npos; };
  const bool has_failed =
      contains("read error") || contains("write error") || contains("preparing");
  if (!has_failed || text.ends_with("underrun.")) return;
  if (SystemStream* stream = current_stream_) stream->report_disconnection();
}

}  // namespace tonekiln
