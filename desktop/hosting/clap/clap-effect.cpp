#include "hosting/clap/clap-effect.h"

#include <clap/ext/audio-ports.h>
#include <clap/ext/latency.h>

#include "hosting/clap/clap-library.h"
#include "hosting/clap/clap-state.h"
#include "hosting/clap/clap-view.h"

namespace tonekiln {
namespace {

constexpr unsigned REQUEST_INTERVAL_MILLISECONDS = 20;

bool discard_event(const clap_output_events_t*, const clap_event_header_t*) { return true; }

}  // namespace

ClapEffect::ClapEffect(const PluginLocation& location, AudioFormat format)
    : Effect(format), request_timer_(REQUEST_INTERVAL_MILLISECONDS, [this] { answer_requests(); }) {
  const clap_plugin_factory_t& factory = get_clap_factory(location.path);
  plugin_.reset(factory.create_plugin(&factory, &host_.callbacks, location.identifier.c_str()));
  host_.plugin = plugin_.get();
  if (!plugin_ || !plugin_->init(plugin_.get())) {
    throw std::runtime_error("Could not create " + location.identifier);
  }
  name_ = plugin_->desc->name;
  vendor_ = plugin_->desc->vendor ? plugin_->desc->vendor : "";
  parameters_ = values_.read_parameters(plugin_.get());
  input_ports_ = create_ports(true);
  output_ports_ = create_ports(false);
  if (!input_ports_.channels.empty()) inputs_ = input_ports_.channels.front();
  if (!output_ports_.channels.empty()) outputs_ = output_ports_.channels.front();
  activate_plugin();
  if (!is_active_) throw std::runtime_error("Could not activate " + location.identifier);
}

Bytes ClapEffect::save_state() { return save_clap_state(*this, plugin_.get()); }

void ClapEffect::restore_state(const Bytes& state) {
  restore_clap_state(*this, plugin_.get(), state);
}

uint32_t ClapEffect::get_latency_frames() const {
  const auto* extension = find_extension<clap_plugin_latency_t>(plugin_.get(), CLAP_EXT_LATENCY);
  return extension && is_active_ ? extension->get(plugin_.get()) : 0;
}

bool ClapEffect::has_view() const { return has_clap_view(plugin_.get()); }

std::unique_ptr<EffectView> ClapEffect::create_view(GtkWindow* window) {
  return create_clap_view(host_, window);
}

bool ClapEffect::run_block(uint32_t frame_count) {
  ClapHost::is_audio_thread = true;
  is_processing_ = is_processing_ || (is_active_ && plugin_->start_processing(plugin_.get()));
  if (!is_processing_) return false;
  const clap_input_events_t input_events = values_.take_events();
  const clap_output_events_t output_events{nullptr, discard_event};
  const clap_process_t block{
      .steady_time = processed_frames_,
      .frames_count = frame_count,
      .transport = nullptr,
      .audio_inputs = input_ports_.buffers.data(),
      .audio_outputs = output_ports_.buffers.data(),
      .audio_inputs_count = static_cast<uint32_t>(input_ports_.buffers.size()),
      .audio_outputs_count = static_cast<uint32_t>(output_ports_.buffers.size()),
      .in_events = &input_events,
      .out_events = &output_events};
  processed_frames_ += frame_count;
  return plugin_->process(plugin_.get(), &block) != CLAP_PROCESS_ERROR;
}

ClapEffect::AudioPorts ClapEffect::create_ports(bool is_input) {
  const auto* extension =
      find_extension<clap_plugin_audio_ports_t>(plugin_.get(), CLAP_EXT_AUDIO_PORTS);
  AudioPorts ports;
  for (uint32_t index = 0; extension && index < extension->count(plugin_.get(), is_input);
       index++) {
    clap_audio_port_info_t info{};
    extension->get(plugin_.get(), index, is_input, &info);
    std::vector<float*>& channels = ports.channels.emplace_back(info.channel_count);
    for (float*& channel : channels) channel = allocate_channel();
    ports.buffers.push_back({channels.data(), nullptr, info.channel_count, 0, 0});
  }
  return ports;
}

void ClapEffect::activate_plugin() {
  is_active_ = plugin_->activate(plugin_.get(), format_.sample_rate, 1, format_.max_frames);
}

/** No block can run now, so CLAP lets this thread stand in for the audio thread. */
void ClapEffect::deactivate_plugin() {
  ClapHost::is_audio_thread = true;
  if (std::exchange(is_processing_, false)) plugin_->stop_processing(plugin_.get());
  ClapHost::is_audio_thread = false;
  if (std::exchange(is_active_, false)) plugin_->deactivate(plugin_.get());
}

void ClapEffect::answer_requests() {
  if (host_.needs_callback.exchange(false)) plugin_->on_main_thread(plugin_.get());
  if (!host_.needs_restart.exchange(false)) return;
  const std::lock_guard lock(run_mutex_);
  deactivate_plugin();
  activate_plugin();
}

}  // namespace tonekiln
