// The app's RtMidi code on RtMidi's JACK back end, since a build server has no ALSA sequencer.
// support/request-channel.ts drives it, and it prints the messages that the engine would get.

#include <iostream>

#include "app/system/system-midi.h"
#include "core/message.h"

using namespace tonekiln;

void MidiInput::forward_bytes(int32_t source_index, const uint8_t* bytes, size_t byte_length) {
  const Json message{source_index, Bytes(bytes, bytes + byte_length)};
  std::cout << "message " + message.dump() + '\n' << std::flush;
}

int main() {
  SystemMidi midi(RtMidi::UNIX_JACK);
  std::unique_ptr<MidiInput> input;
  const auto handle_request = [&](const Json& request) {
    if (request["action"] == "open") input = midi.open_input(request["id"], request["sourceIndex"]);
    if (request["action"] == "close") input.reset();
    Json inputs = Json::array();
    for (const auto& [id, name] : midi.list_inputs()) inputs += {{"id", id}, {"name", name}};
    return Json{{"inputs", inputs}};
  };
  for (std::string line; std::getline(std::cin, line);) {
    Json reply;
    try {
      reply = handle_request(Json::parse(line));
    } catch (const std::exception& error) {
      reply["error"] = error.what();
    }
    std::cout << "reply " + reply.dump() + '\n' << std::flush;
  }
}
