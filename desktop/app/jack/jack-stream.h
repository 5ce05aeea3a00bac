#pragma once

#include "app/device-backend.h"
#include "app/jack/jack-client.h"

namespace tonekiln {

/**
 * Runs at the server's rate and buffer size, and returns each cycle's input in the same cycle.
 * RtAudio's JACK backend reads input after its callback, which would add a buffer of latency.
 */
class JackStream : public DeviceStream {
 public:
  JackStream(const std::vector<std::string>& sources, const std::vector<std::string>& destinations);

  uint32_t get_round_trip_frames() override;

 private:
  std::vector<jack_port_t*> register_ports(const char* prefix, size_t count, unsigned long flags);
  /** [audio] */
  void process_cycle(uint32_t frame_count);

  std::vector<jack_port_t*> input_ports_;
  std::vector<jack_port_t*> output_ports_;
  std::vector<float> interleaved_input_;
  std::vector<float> interleaved_output_;
  /** Declared last, so that the callbacks stop first. */
  JackClient client_{"Tonekiln"};
};

}  // namespace tonekiln
