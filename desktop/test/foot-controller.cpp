// A JACK MIDI source, which sends each `Message` of its standard input.

#include <jack/jack.h>
#include <jack/midiport.h>
#include <jack/ringbuffer.h>

#include <cstdio>

namespace {

struct Message {
  uint8_t byte_length;
  uint8_t bytes[3];
};

jack_port_t* port;
jack_ringbuffer_t* const pending_bytes = jack_ringbuffer_create(1024);

int send_messages(jack_nframes_t frame_count, void*) {
  void* buffer = jack_port_get_buffer(port, frame_count);
  jack_midi_clear_buffer(buffer);
  for (Message message; jack_ringbuffer_read_space(pending_bytes) >= sizeof(message);) {
    jack_ringbuffer_read(pending_bytes, reinterpret_cast<char*>(&message), sizeof(message));
    jack_midi_event_write(buffer, 0, message.bytes, message.byte_length);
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
  for (char message[sizeof(Message)]; std::fread(message, sizeof(Message), 1, stdin) == 1;) {
    jack_ringbuffer_write(pending_bytes, message, sizeof(Message));
  }
  return jack_client_close(client);
}
