#include "clap-instance.h"

#include <clap/ext/latency.h>
#include <clap/ext/state.h>
#include <clap/plugin-factory.h>
#include <dlfcn.h>

#include <stdexcept>

namespace tonekiln {
namespace {

constexpr uint32_t MAX_BLOCK_FRAMES = 16384;

void ignore_request(const clap_host_t*) {}

const clap_host_latency_t HOST_LATENCY{ignore_request};

const clap_host_t HOST{
    .clap_version = CLAP_VERSION,
    .name = "Scripted host",
    .get_extension = [](const clap_host_t*, const char* id) -> const void* {
      return std::string_view(id) == CLAP_EXT_LATENCY ? &HOST_LATENCY : nullptr;
    },
    .request_restart = ignore_request,
    .request_process = ignore_request,
    .request_callback = ignore_request,
};

std::vector<ClapEvent>& get_events(const clap_input_events_t* list) {
  return *static_cast<std::vector<ClapEvent>*>(list->ctx);
}

}  // namespace

ClapInstance::ClapInstance(const std::string& path) {
  void* library = dlopen(path.c_str(), RTLD_NOW);
  if (!library) throw std::runtime_error(dlerror());
  const auto* entry = static_cast<const clap_plugin_entry_t*>(dlsym(library, "clap_entry"));
  entry->init(path.c_str());
  const auto* factory =
      static_cast<const clap_plugin_factory_t*>(entry->get_factory(CLAP_PLUGIN_FACTORY_ID));
  plugin_ = factory->create_plugin(factory, &HOST, factory->get_plugin_descriptor(factory, 0)->id);
  if (!plugin_ || !plugin_->init(plugin_)) throw std::runtime_error("The plug-in did not start");
}

ClapInstance::~ClapInstance() {
  if (is_active_) plugin_->deactivate(plugin_);
  plugin_->destroy(plugin_);
}

void ClapInstance::activate(double sample_rate) {
  if (is_active_) plugin_->deactivate(plugin_);
  is_active_ = plugin_->activate(plugin_, sample_rate, 1, MAX_BLOCK_FRAMES);
  plugin_->start_processing(plugin_);
}

std::string ClapInstance::save_state() const {
  std::string state;
  const auto write_bytes = [](const clap_ostream_t* stream, const void* data, uint64_t size) {
    static_cast<std::string*>(stream->ctx)->append(static_cast<const char*>(data), size);
    return static_cast<int64_t>(size);
  };
  const clap_ostream_t stream{&state, write_bytes};
  get_extension<clap_plugin_state_t>(CLAP_EXT_STATE).save(plugin_, &stream);
  return state;
}

void ClapInstance::load_state(std::string_view state) const {
  const auto read_bytes = [](const clap_istream_t* stream, void* data, uint64_t size) {
    auto& remainder = *static_cast<std::string_view*>(stream->ctx);
    const size_t byte_count = remainder.copy(static_cast<char*>(data), size);
    remainder.remove_prefix(byte_count);
    return static_cast<int64_t>(byte_count);
  };
  const clap_istream_t stream{&state, read_bytes};
  get_extension<clap_plugin_state_t>(CLAP_EXT_STATE).load(plugin_, &stream);
}

uint32_t ClapInstance::get_latency_frames() const {
  return get_extension<clap_plugin_latency_t>(CLAP_EXT_LATENCY).get(plugin_);
}

void ClapInstance::process(float** channels, uint32_t frame_count, std::vector<ClapEvent>& events,
                           double tempo) const {
  const clap_input_events_t input_events{
      &events, [](const clap_input_events_t* list) -> uint32_t { return get_events(list).size(); },
      [](const clap_input_events_t* list, uint32_t index) -> const clap_event_header_t* {
        return &get_events(list)[index].header;
      }};
  const clap_event_transport_t transport{.flags = CLAP_TRANSPORT_HAS_TEMPO |
                                                  CLAP_TRANSPORT_HAS_BEATS_TIMELINE |
                                                  CLAP_TRANSPORT_HAS_TIME_SIGNATURE,
                                         .tempo = tempo,
                                         .tsig_num = 4,
                                         .tsig_denom = 4};
  clap_audio_buffer_t buffer{.data32 = channels, .channel_count = 2};
  const clap_process_t block{.frames_count = frame_count,
                             .transport = tempo > 0 ? &transport : nullptr,
                             .audio_inputs = &buffer,
                             .audio_outputs = &buffer,
                             .audio_inputs_count = 1,
                             .audio_outputs_count = 1,
                             .in_events = &input_events};
  plugin_->process(plugin_, &block);
}

}  // namespace tonekiln
