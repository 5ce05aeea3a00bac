#include "app/jack/jack-stream.h"

namespace tonekiln {
namespace {

/** JACK's own limit. The server may change its buffer size at any time. */
constexpr uint32_t MAX_CYCLE_FRAMES = 8192;

uint32_t get_latency_frames(const std::vector<jack_port_t*>& ports,
                            jack_latency_callback_mode_t mode) {
  jack_latency_range_t range{};
  if (!ports.empty()) jack_port_get_latency_range(ports.front(), mode, &range);
  return range.max;
}

float* get_samples(jack_port_t* port, uint32_t frame_count) {
  return static_cast<float*>(jack_port_get_buffer(port, frame_count));
}

}  // namespace

JackStream::JackStream(const std::vector<std::string>& sources,
                       const std::vector<std::string>& destinations)
    : interleaved_input_(sources.size() * MAX_CYCLE_FRAMES),
      interleaved_output_(destinations.size() * MAX_CYCLE_FRAMES) {
  input_ports_ = register_ports("in_", sources.size(), JackPortIsInput);
  output_ports_ = register_ports("out_", destinations.size(), JackPortIsOutput);
  create_engine({.sample_rate = static_cast<int32_t>(jack_get_sample_rate(client_.get())),
                 .buffer_frames = jack_get_buffer_size(client_.get()),
                 .input_count = static_cast<uint32_t>(sources.size()),
                 .output_count = static_cast<uint32_t>(destinations.size())});

  const auto handle_cycle = [](jack_nframes_t frame_count, void* context) {
    static_cast<JackStream*>(context)->process_cycle(std::min(frame_count, MAX_CYCLE_FRAMES));
    return 0;
  };
  const auto handle_xrun = [](void* context) {
    static_cast<JackStream*>(context)->count_underrun();
    return 0;
  };
  jack_set_process_callback(client_.get(), handle_cycle, this);
  jack_set_xrun_callback(client_.get(), handle_xrun, this);
  client_.activate([this] { report_disconnection(); });

  for (size_t index = 0; index < sources.size(); index++) {
    client_.connect_ports(sources[index], jack_port_name(input_ports_[index]));
  }
  for (size_t index = 0; index < destinations.size(); index++) {
    client_.connect_ports(jack_port_name(output_ports_[index]), destinations[index]);
  }
}

uint32_t JackStream::get_round_trip_frames() {
  if (client_.has_lost_server()) return 0;
  return get_latency_frames(input_ports_, JackCaptureLatency) +
         get_latency_frames(output_ports_, JackPlaybackLatency);
}

std::vector<jack_port_t*> JackStream::register_ports(const char* prefix, size_t count,
                                                     unsigned long flags) {
  std::vector<jack_port_t*> ports;
  for (size_t number = 1; number <= count; number++) {
    const std::string name = prefix + std::to_string(number);
    ports.push_back(client_.register_port(name, JACK_DEFAULT_AUDIO_TYPE, flags));
  }
  return ports;
}

void JackStream::process_cycle(uint32_t frame_count) {
  const size_t input_count = input_ports_.size();
  const size_t output_count = output_ports_.size();
  for (size_t channel = 0; channel < input_count; channel++) {
    const float* samples = get_samples(input_ports_[channel], frame_count);
    for (size_t frame = 0; frame < frame_count; frame++) {
      interleaved_input_[frame * input_count + channel] = samples[frame];
    }
  }
  tonekiln_process_stream(get_engine_stream(), interleaved_input_.data(), frame_count,
                          interleaved_output_.data(), frame_count);
  for (size_t channel = 0; channel < output_count; channel++) {
    float* samples = get_samples(output_ports_[channel], frame_count);
    for (size_t frame = 0; frame < frame_count; frame++) {
      samples[frame] = interleaved_output_[frame * output_count + channel];
    }
  }
}

}  // namespace tonekiln
