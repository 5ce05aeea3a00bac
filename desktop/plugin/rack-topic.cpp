#include <optional>

#include "hosting/nested-hosting.h"
#include "plugin/rack-process.h"
#include "plugin/topics.h"

namespace tonekiln {

Topic create_rack_topic(Instance& instance) {
  const auto process = std::make_shared<std::optional<RackProcess>>();
  Topic topic;
  topic["getFormat"] = [](const Message&) -> Message {
    return {{{"bufferFrames", RACK_BLOCK_FRAMES}}};
  };
  topic["sendCall"] = [process, &instance](const Message& call) -> Message {
    if (is_hosting_forbidden()) throw std::logic_error("This instance is itself a hosted plug-in");
    if (!*process) process->emplace(instance);
    (*process)->send_call(call);
    return {};
  };
  topic["stop"] = [process](const Message&) -> Message {
    process->reset();
    return {};
  };
  return topic;
}

}  // namespace tonekiln
