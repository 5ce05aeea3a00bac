#include "plugin/topics.h"

namespace tonekiln {
namespace {

class TaskEngines {
 public:
  Message add_engine(const Message& request) {
    engines_[++last_id_] = create_offline_engine(request.fields.at("sampleRate"));
    return {{{"engineId", last_id_}}};
  }

  /** The reply holds all the events that the packet caused. */
  Message apply_commands(const Message& request) {
    TonekilnEngine* engine = engines_.at(request.fields.at("engineId")).get();
    tonekiln_send_commands(engine, request.bytes.data(), request.bytes.size());
    Bytes packet(TONEKILN_MAX_PACKET_BYTES);
    Message reply;
    while (true) {
      tonekiln_flush_commands(engine);
      const size_t byte_length = tonekiln_receive_events(engine, packet.data());
      if (byte_length == 0) break;
      reply.bytes.insert(reply.bytes.end(), packet.begin(), packet.begin() + byte_length);
    }
    if (const char* trap = tonekiln_get_trap(engine)) throw std::runtime_error(trap);
    return reply;
  }

  Message remove_engine(const Message& request) {
    engines_.erase(request.fields.at("engineId").get<int>());
    return {};
  }

 private:
  std::map<int, EngineHandle> engines_;
  int last_id_ = 0;
};

}  // namespace

Topic create_tasks_topic() {
  const auto engines = std::make_shared<TaskEngines>();
  return {
      {"createEngine", bind_method(engines, &TaskEngines::add_engine)},
      {"applyCommands", bind_method(engines, &TaskEngines::apply_commands)},
      {"destroyEngine", bind_method(engines, &TaskEngines::remove_engine)},
  };
}

}  // namespace tonekiln
