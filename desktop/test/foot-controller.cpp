// A JACK MIDI source, which sends each three bytes of its standard input as one message.

#include <jack/jack.h>
#include <jack/midiport.h>
#include <jack/ringbuffer.h>

#include <cstdio>

namespace {

constexpr size_t MESSAGE_BYTES = 3;

jack_port_t* port;
jack_ringbuffer_t* const pending_bytes = jack_ringbuffer_create(1024);

int send_messages(jack_nframes_t frame_count, void*) {
  void* buffer = jack_port_get_buffer(port, frame_count);
  jack_midi_clear_buffer(buffer);
  while (jack_ringbuffer_read_space(pending_bytes) >= MESSAGE_BYTES) {
    auto* message = reinterpret_cast<char*>(jack_midi_event_reserve(buffer, 0, MESSAGE_BYTES));
    jack_ringbuffer_read(pending_bytes, message, MESSAGE_BYTES);
  }
  return 0;
}

}  // namespace

int main() {
  jack_client_t* client = jack_client_open("Foot controller", JackNoStartServer, nullptr);
  if (!client) return 1;
  port = jack_port_register(client, "out", JACK_DEFAULT_MIDI_TYPE, JackPortIsOutput, 0);
  jack_set_process_callback(client, send_messages, nullptr);
  jack_activate(client);
  for (char message[MESSAGE_BYTES]; std::fread(message, MESSAGE_BYTES, 1, stdin) == 1;) {
    jack_ringbuffer_write(pending_bytes, message, MESSAGE_BYTES);
  }
  return jack_client_close(client);
}
