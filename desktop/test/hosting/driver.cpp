// Usage: hosting-driver SCANNER_PATH
// The app's hosting topics without its window or a device. support/hosting-driver.ts drives it.

#include <gtk/gtk.h>
#include <poll.h>
#include <unistd.h>

#include <iostream>

#include "hosting/topics.h"

namespace tonekiln {
namespace {

const TonekilnInsert* inserts[TONEKILN_INSERT_COUNT];

/** Plays `samples` into both channels of the first slot, and returns its left output. */
Message process_audio(const Message& request) {
  std::vector<float> left = request.fields.at("samples");
  std::vector<float> right = left;
  inserts[0]->process(inserts[0]->context, left.data(), right.data(), left.size());
  return {{{"samples", left}}};
}

Message set_control(const Message& request) {
  inserts[0]->set_control(inserts[0]->context, request.fields.at("index"),
                          request.fields.at("value"));
  return {};
}

/** Runs the main loop, as the app does, until a request arrives. */
bool wait_for_request(std::string& line) {
  pollfd input{STDIN_FILENO, POLLIN, 0};
  while (poll(&input, 1, 1) == 0) g_main_context_iteration(nullptr, false);
  return static_cast<bool>(std::getline(std::cin, line));
}

}  // namespace
}  // namespace tonekiln

int main(int, char** arguments) {
  using namespace tonekiln;
  gtk_init(nullptr, nullptr);
  Bridge bridge;
  add_hosting_topics(bridge, arguments[1],
                     [](uint32_t index, const TonekilnInsert* insert) { inserts[index] = insert; });
  bridge.add_topic("stream", TopicThread::WORKER,
                   {{"process", process_audio}, {"setControl", set_control}});
  for (std::string line; wait_for_request(line);) {
    const Json request = Json::parse(line);
    bridge.dispatch(request.at("action"), {request}, [](const Message& reply) {
      std::cout << "reply " << reply.fields << std::endl;
    });
  }
}
