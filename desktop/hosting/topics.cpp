#include "hosting/topics.h"

#include "hosting/catalog.h"
#include "hosting/slot.h"

namespace tonekiln {

NLOHMANN_JSON_SERIALIZE_ENUM(ParameterScale, {{ParameterScale::LINEAR, "linear"},
                                              {ParameterScale::LOGARITHMIC, "logarithmic"},
                                              {ParameterScale::INTEGER, "integer"}})

void to_json(Json& json, const Parameter& parameter) {
  json = {{"id", parameter.id},
          {"name", parameter.name},
          {"min", parameter.min},
          {"max", parameter.max},
          {"defaultValue", parameter.default_value},
          {"scale", parameter.scale}};
}

namespace {

class Plugins {
 public:
  Plugins(std::shared_ptr<Catalog> catalog, SetStreamInsert set_insert)
      : catalog_(std::move(catalog)), set_insert_(std::move(set_insert)) {}

  /** Replaces the slot's plug-in, which a closed stream or a page that crashed may have left. */
  Message load_plugin(const Message& request) {
    const uint32_t slot_index = request.fields.at("slotIndex");
    Instance& instance = instances_.at(slot_index);
    const auto location = catalog_->find_location(request.fields.at("pluginId"));
    if (!location) return {{{"instance", nullptr}}};
    instance = {};
    const AudioFormat format{request.fields.at("sampleRate"), request.fields.at("bufferFrames")};
    auto effect = create_effect(*location, format);
    if (!effect->is_audio_effect()) throw std::runtime_error("The plug-in is not an audio effect");
    instance.slot =
        std::make_unique<Slot>(std::move(effect), std::bind_front(set_insert_, slot_index));
    instance.id = next_instance_id_++;
    return {{{"instance",
              {{"instanceId", instance.id},
               {"parameters", instance.slot->get_effect().get_parameters()},
               {"hasWindow", instance.slot->has_window()}}}}};
  }

  Message unload_plugin(const Message& request) {
    if (Instance* instance = find_instance(request)) *instance = {};
    return {};
  }

  Message read_snapshot(const Message& request) {
    Effect& effect = get_slot(request).get_effect();
    const Bytes state = effect.save_state();
    const Handle<char, g_free> encoded_state(g_base64_encode(state.data(), state.size()));
    return {{{"state", encoded_state.get()},
             {"values", effect.get_values()},
             {"latencyFrames", effect.get_latency_frames()}}};
  }

  Message restore_state(const Message& request) {
    const std::string encoded_state = request.fields.at("state");
    gsize byte_length = 0;
    const Handle<guchar, g_free> state(g_base64_decode(encoded_state.c_str(), &byte_length));
    get_slot(request).get_effect().restore_state({state.get(), state.get() + byte_length});
    return {};
  }

  Message set_parameter(const Message& request) {
    get_slot(request).set_parameter(request.fields.at("parameterId"), request.fields.at("value"));
    return {};
  }

  Message assign_controls(const Message& request) {
    get_slot(request).assign_controls(request.fields.at("parameterIds"));
    return {};
  }

  Message show_window(const Message& request) {
    get_slot(request).show_window();
    return {};
  }

  Message close_window(const Message& request) {
    get_slot(request).close_window();
    return {};
  }

  Message get_window_state(const Message& request) {
    const Instance* instance = find_instance(request);
    return {{{"isOpen", instance && instance->slot->is_window_open()}}};
  }

 private:
  struct Instance {
    int id = 0;
    std::unique_ptr<Slot> slot;
  };

  Instance* find_instance(const Message& request) {
    for (Instance& instance : instances_) {
      if (instance.slot && request.fields.at("instanceId") == instance.id) return &instance;
    }
    return nullptr;
  }

  Slot& get_slot(const Message& request) {
    const Instance* instance = find_instance(request);
    if (!instance) throw std::invalid_argument("No plug-in is loaded with this instanceId");
    return *instance->slot;
  }

  const std::shared_ptr<Catalog> catalog_;
  const SetStreamInsert set_insert_;
  std::array<Instance, TONEKILN_PLUGIN_SLOT_COUNT> instances_;
  int next_instance_id_ = 1;
};

}  // namespace

void add_hosting_topics(Bridge& bridge, const std::filesystem::path& scanner_path,
                        SetStreamInsert set_insert) {
  const auto catalog = std::make_shared<Catalog>(scanner_path);
  const auto scan_plugins = [catalog](const Message& request) {
    return Message{catalog->scan_plugins(request.fields.at("retriesFailures"))};
  };
  bridge.add_topic("catalog", TopicThread::WORKER, {{"scan", scan_plugins}});

  const auto plugins = std::make_shared<Plugins>(catalog, std::move(set_insert));
  bridge.add_topic("plugins", TopicThread::CALLER,
                   {
                       {"load", bind_method(plugins, &Plugins::load_plugin)},
                       {"unload", bind_method(plugins, &Plugins::unload_plugin)},
                       {"readSnapshot", bind_method(plugins, &Plugins::read_snapshot)},
                       {"restoreState", bind_method(plugins, &Plugins::restore_state)},
                       {"setParameter", bind_method(plugins, &Plugins::set_parameter)},
                       {"assignControls", bind_method(plugins, &Plugins::assign_controls)},
                       {"showWindow", bind_method(plugins, &Plugins::show_window)},
                       {"closeWindow", bind_method(plugins, &Plugins::close_window)},
                       {"getWindowState", bind_method(plugins, &Plugins::get_window_state)},
                   });
}

}  // namespace tonekiln
