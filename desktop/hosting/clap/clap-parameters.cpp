#include "hosting/clap/clap-parameters.h"

#include "hosting/clap/clap-host.h"

namespace tonekiln {
namespace {

using ValueEvents = std::vector<clap_event_param_value_t>;

constexpr uint32_t UNLISTED_FLAGS = CLAP_PARAM_IS_HIDDEN | CLAP_PARAM_IS_READONLY;

Parameter describe_parameter(const clap_param_info_t& info) {
  return {.id = std::to_string(info.id),
          .name = info.name,
          .min = static_cast<float>(info.min_value),
          .max = static_cast<float>(info.max_value),
          .default_value = static_cast<float>(info.default_value),
          .scale = info.flags & CLAP_PARAM_IS_STEPPED ? ParameterScale::INTEGER
                                                      : ParameterScale::LINEAR};
}

clap_event_param_value_t create_value_event(clap_id id, void* cookie, double value) {
  // -1 addresses every note, port, channel and key.
  return {
      {sizeof(clap_event_param_value_t), 0, CLAP_CORE_EVENT_SPACE_ID, CLAP_EVENT_PARAM_VALUE, 0},
      id,
      cookie,
      -1,
      -1,
      -1,
      -1,
      value};
}

uint32_t count_events(const clap_input_events_t* list) {
  return static_cast<ValueEvents*>(list->ctx)->size();
}

const clap_event_header_t* get_event(const clap_input_events_t* list, uint32_t index) {
  return &(*static_cast<ValueEvents*>(list->ctx))[index].header;
}

}  // namespace

std::vector<Parameter> ClapParameters::read_parameters(const clap_plugin_t* plugin) {
  plugin_ = plugin;
  extension_ = find_extension<clap_plugin_params_t>(plugin, CLAP_EXT_PARAMS);
  std::vector<Parameter> parameters;
  for (uint32_t index = 0; extension_ && index < extension_->count(plugin); index++) {
    clap_param_info_t info{};
    if (!extension_->get_info(plugin, index, &info) || (info.flags & UNLISTED_FLAGS)) continue;
    Entry& entry = entries_.emplace_back();
    entry.id = info.id;
    entry.cookie = info.cookie;
    parameters.push_back(describe_parameter(info));
  }
  events_.reserve(entries_.size());
  return parameters;
}

float ClapParameters::get_value(size_t index) const {
  const float pending_value = entries_[index].pending_value;
  if (!std::isnan(pending_value)) return pending_value;
  double value = 0;
  extension_->get_value(plugin_, entries_[index].id, &value);
  return value;
}

clap_input_events_t ClapParameters::take_events() {
  events_.clear();
  for (Entry& entry : entries_) {
    if (std::isnan(entry.pending_value.load())) continue;
    events_.push_back(
        create_value_event(entry.id, entry.cookie, entry.pending_value.exchange(NAN)));
  }
  return {&events_, count_events, get_event};
}

}  // namespace tonekiln
