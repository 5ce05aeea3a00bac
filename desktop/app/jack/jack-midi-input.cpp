#include "app/jack/jack-midi-input.h"

#include <jack/midiport.h>

#include <algorithm>

namespace tonekiln {
namespace {

constexpr size_t QUEUE_CAPACITY = 1024;
constexpr auto STOP_POLL_INTERVAL = std::chrono::milliseconds(100);

}  // namespace

JackMidiInput::JackMidiInput(const std::string& source, int32_t source_index)
    : messages_(QUEUE_CAPACITY), forwarder_([this, source_index](std::stop_token token) {
        forward_messages(token, source_index);
      }) {
  port_ = client_.register_port("in", JACK_DEFAULT_MIDI_TYPE, JackPortIsInput);
  const auto handle_cycle = [](jack_nframes_t frame_count, void* context) {
    static_cast<JackMidiInput*>(context)->queue_messages(frame_count);
    return 0;
  };
  jack_set_process_callback(client_.get(), handle_cycle, this);
  client_.activate();
  client_.connect_ports(source, jack_port_name(port_));
}

void JackMidiInput::queue_messages(uint32_t frame_count) {
  void* buffer = jack_port_get_buffer(port_, frame_count);
  const uint32_t event_count = jack_midi_get_event_count(buffer);
  for (uint32_t index = 0; index < event_count; index++) {
    jack_midi_event_t event;
    ShortMessage message{};
    if (jack_midi_event_get(&event, buffer, index) != 0) continue;
    if (event.size > message.bytes.size()) continue;
    std::copy_n(event.buffer, event.size, message.bytes.begin());
    message.byte_length = event.size;
    messages_.try_enqueue(message);
  }
}

void JackMidiInput::forward_messages(std::stop_token stop_token, int32_t source_index) {
  ShortMessage message;
  while (!stop_token.stop_requested()) {
    if (!messages_.wait_dequeue_timed(message, STOP_POLL_INTERVAL)) continue;
    forward_bytes(source_index, message.bytes.data(), message.byte_length);
  }
}

}  // namespace tonekiln
