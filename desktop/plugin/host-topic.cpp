#include <cstdio>

#include "plugin/topics.h"

namespace tonekiln {

Topic create_host_topic(HostParameters& parameters, EngineProcessor& processor) {
  Topic topic;
  topic["createEngine"] = [&](const Message& request) -> Message {
    processor.create_engine(request.fields.at("sampleRate"));
    return {};
  };
  topic["setStatus"] = [&](const Message& request) -> Message {
    processor.set_status(request.fields.at("isEnabled"), request.fields.at("latencyFrames"));
    return {};
  };
  topic["getValues"] = [&](const Message&) -> Message {
    Json values = Json::array();
    for (const HostParameter& parameter : parameters.automated) values += parameter.value.load();
    return {{{"values", std::move(values)}, {"tempoBpm", parameters.beats_per_minute.load()}}};
  };
  topic["setValue"] = [&](const Message& request) -> Message {
    parameters.automated.at(request.fields.at("index")).set_from_editor(request.fields.at("value"));
    return {};
  };
  topic["reportEdit"] = [&](const Message&) -> Message {
    parameters.has_unreported_edit = true;
    return {};
  };
  topic["logError"] = [](const Message& request) -> Message {
    std::fprintf(stderr, "Tonekiln: %s\n", request.fields.at("text").get<std::string>().c_str());
    return {};
  };
  return topic;
}

}  // namespace tonekiln
