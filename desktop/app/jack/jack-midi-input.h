#pragma once

#include <readerwriterqueue/readerwriterqueue.h>

#include <array>
#include <thread>

#include "app/device-backend.h"
#include "app/jack/jack-client.h"

namespace tonekiln {

/** JACK delivers MIDI on a real-time thread, and forwarding takes a lock, so a queue joins them. */
class JackMidiInput : public MidiInput {
 public:
  JackMidiInput(const std::string& source, int32_t source_index);

 private:
  /** Only System Exclusive is longer, and the engine has no use for it. */
  struct ShortMessage {
    std::array<uint8_t, 3> bytes;
    size_t byte_length;
  };

  /** [audio] */
  void queue_messages(uint32_t frame_count);
  void forward_messages(std::stop_token stop_token, int32_t source_index);

  moodycamel::BlockingReaderWriterQueue<ShortMessage> messages_;
  std::jthread forwarder_;
  jack_port_t* port_ = nullptr;
  /** Declared last, so that the callback stops first. */
  JackClient client_{"Tonekiln MIDI"};
};

}  // namespace tonekiln
