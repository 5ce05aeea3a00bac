#include "hosting/lv2/lv2-effect.h"

#include "hosting/lv2/lv2-view.h"

namespace tonekiln {
namespace {

using Lv2State = Handle<LilvState, lilv_state_free>;

constexpr char STATE_URI[] = "urn:tonekiln:state";
constexpr char SIDE_CHAIN_URI[] = LV2_CORE_PREFIX "isSideChain";

const LilvPlugin* load_description(const Lv2World& world, const PluginLocation& location) {
  const Lv2Node bundle_uri(lilv_new_file_uri(world.get(), nullptr, location.path.c_str()));
  lilv_world_load_bundle(world.get(), bundle_uri.get());
  const LilvPlugin* plugin = lilv_plugins_get_by_uri(
      lilv_world_get_all_plugins(world.get()), world.create_uri(location.identifier.c_str()).get());
  if (!plugin) throw std::runtime_error(location.path + " does not hold " + location.identifier);
  return plugin;
}

void check_required_features(const LilvPlugin* plugin, const Lv2Features& features) {
  const Handle<LilvNodes, lilv_nodes_free> uris(lilv_plugin_get_required_features(plugin));
  LILV_FOREACH(nodes, iterator, uris.get()) {
    const std::string uri = lilv_node_as_string(lilv_nodes_get(uris.get(), iterator));
    // lilv supplies the state extension's path features when it saves and restores.
    if (!features.has_feature(uri) && !uri.starts_with(LV2_STATE_PREFIX)) {
      throw std::runtime_error("The plug-in requires the feature " + uri);
    }
  }
}

}  // namespace

Lv2Effect::Lv2Effect(const PluginLocation& location, AudioFormat format)
    : Effect(format),
      plugin_(load_description(world_, location)),
      features_(format, {worker_.get_feature()}) {
  check_required_features(plugin_, features_);
  instance_.reset(lilv_plugin_instantiate(plugin_, format.sample_rate, features_.get_array()));
  if (!instance_) throw std::runtime_error("Could not create " + location.identifier);
  name_ = get_node_text(Lv2Node(lilv_plugin_get_name(plugin_)));
  vendor_ = get_node_text(Lv2Node(lilv_plugin_get_author_name(plugin_)));
  for (uint32_t index = 0; index < lilv_plugin_get_num_ports(plugin_); index++) {
    lilv_instance_connect_port(instance_.get(), index, create_port_buffer(index));
  }
  if (lilv_plugin_has_feature(plugin_, world_.create_uri(LV2_STATE__loadDefaultState).get())) {
    const Lv2State state(
        lilv_state_new_from_world(world_.get(), &urid_map, lilv_plugin_get_uri(plugin_)));
    if (state) apply_state(state.get());
  }
  worker_.start_thread(instance_.get());
  lilv_instance_activate(instance_.get());
  // A plug-in reports its latency only while it runs.
  run_block(format.max_frames);
}

Lv2Effect::~Lv2Effect() {
  worker_.stop_thread();
  lilv_instance_deactivate(instance_.get());
}

Bytes Lv2Effect::save_state() {
  const Lv2State state(lilv_state_new_from_instance(
      plugin_, instance_.get(), &urid_map, nullptr, nullptr, nullptr, nullptr, save_port, this,
      LV2_STATE_IS_POD | LV2_STATE_IS_PORTABLE, features_.get_array()));
  const Handle<char, lilv_free> text(
      lilv_state_to_string(world_.get(), &urid_map, &urid_unmap, state.get(), STATE_URI, nullptr));
  if (!text) throw std::runtime_error(name_ + " could not save its state");
  return {text.get(), text.get() + std::strlen(text.get())};
}

void Lv2Effect::restore_state(const Bytes& bytes) {
  const std::string text(bytes.begin(), bytes.end());
  const Lv2State state(lilv_state_new_from_string(world_.get(), &urid_map, text.c_str()));
  if (!state ||
      !lilv_node_equals(lilv_state_get_plugin_uri(state.get()), lilv_plugin_get_uri(plugin_))) {
    throw std::runtime_error(name_ + " refused the stored state");
  }
  apply_state(state.get());
}

uint32_t Lv2Effect::get_latency_frames() const {
  if (!lilv_plugin_has_latency(plugin_)) return 0;
  const uint32_t index = lilv_plugin_get_latency_port_index(plugin_);
  for (const ControlPort& port : ports_.control_outputs) {
    if (port.index == index) return std::fmax(port.shared_value.load(), 0.0f);
  }
  return 0;
}

bool Lv2Effect::has_view() const { return has_lv2_view(world_, plugin_); }

std::unique_ptr<EffectView> Lv2Effect::create_view(GtkWindow* window) {
  return create_lv2_view({world_, plugin_, instance_.get(), ports_, format_}, window);
}

const void* Lv2Effect::save_port(const char* symbol, void* context, uint32_t* size,
                                 uint32_t* type) {
  Lv2Effect& effect = *static_cast<Lv2Effect*>(context);
  effect.saved_value_ = effect.find_control_input(symbol)->shared_value;
  *size = sizeof(float);
  *type = map_uri(LV2_ATOM__Float);
  return &effect.saved_value_;
}

void Lv2Effect::restore_port(const char* symbol, void* effect, const void* value, uint32_t,
                             uint32_t type) {
  ControlPort* port = static_cast<Lv2Effect*>(effect)->find_control_input(symbol);
  if (port && type == map_uri(LV2_ATOM__Float)) {
    port->shared_value = *static_cast<const float*>(value);
  }
}

bool Lv2Effect::run_block(uint32_t frame_count) {
  ports_.begin_block();
  lilv_instance_run(instance_.get(), frame_count);
  worker_.deliver_responses();
  ports_.end_block();
  return true;
}

void* Lv2Effect::create_port_buffer(uint32_t index) {
  const PortDescription port(world_, plugin_, index);
  const bool is_input = port.has_type(LV2_CORE__InputPort);
  if (port.has_type(LV2_CORE__ControlPort)) {
    if (!is_input) return &ports_.control_outputs.emplace_back(index, 0).value;
    const Parameter& parameter = parameters_.emplace_back(port.get_parameter(format_.sample_rate));
    return &ports_.control_inputs.emplace_back(index, parameter.default_value).value;
  }
  if (port.has_type(LV2_ATOM__AtomPort)) {
    return ports_.atoms.emplace_back(index, is_input, port.get_min_bytes()).get_sequence();
  }
  if (port.has_type(LV2_CORE__CVPort) || port.has_property(SIDE_CHAIN_URI)) {
    return allocate_channel();
  }
  if (port.has_type(LV2_CORE__AudioPort)) {
    return (is_input ? inputs_ : outputs_).emplace_back(allocate_channel());
  }
  if (port.has_property(LV2_CORE__connectionOptional)) return nullptr;
  throw std::runtime_error("The type of port " + std::to_string(index) + " is not supported");
}

ControlPort* Lv2Effect::find_control_input(std::string_view symbol) {
  for (size_t index = 0; index < parameters_.size(); index++) {
    if (parameters_[index].id == symbol) return &ports_.control_inputs[index];
  }
  return nullptr;
}

/** LV2 allows no other call on the instance during a restore. */
void Lv2Effect::apply_state(const LilvState* state) {
  const auto work_lock = worker_.pause_work();
  const std::lock_guard run_lock(run_mutex_);
  lilv_state_restore(state, instance_.get(), restore_port, this, 0, features_.get_array());
}

}  // namespace tonekiln
