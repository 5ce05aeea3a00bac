#include "hosting/clap/clap-host.h"

#include <clap/ext/gui.h>
#include <clap/ext/latency.h>
#include <clap/ext/params.h>
#include <clap/ext/state.h>
#include <clap/ext/thread-check.h>
#include <clap/ext/timer-support.h>
#include <unistd.h>

#include <string_view>

namespace tonekiln {
namespace {

constexpr uint32_t MIN_TIMER_MILLISECONDS = 16;

ClapHost& get_host(const clap_host_t* host) { return *static_cast<ClapHost*>(host->host_data); }

/** The host processes without pause, and reads values, state and latency when it needs them. */
template <typename... Arguments>
void ignore_notification(const clap_host_t*, Arguments...) {}

bool refuse_request(const clap_host_t*) { return false; }

bool request_resize(const clap_host_t* host, uint32_t width, uint32_t height) {
  get_host(host).view_width = width;
  get_host(host).view_height = height;
  return true;
}

bool register_timer(const clap_host_t* callbacks, uint32_t period_milliseconds, clap_id* timer_id) {
  ClapHost& host = get_host(callbacks);
  const clap_id id = *timer_id = host.next_timer_id++;
  host.timers.try_emplace(id, std::max(period_milliseconds, MIN_TIMER_MILLISECONDS), [&host, id] {
    const auto* support =
        find_extension<clap_plugin_timer_support_t>(host.plugin, CLAP_EXT_TIMER_SUPPORT);
    if (support) support->on_timer(host.plugin, id);
  });
  return true;
}

bool unregister_timer(const clap_host_t* host, clap_id timer_id) {
  return get_host(host).timers.erase(timer_id) > 0;
}

bool unwatch_descriptor(const clap_host_t* host, int descriptor) {
  return get_host(host).descriptors.erase(descriptor) > 0;
}

bool watch_descriptor(const clap_host_t* callbacks, int descriptor, uint32_t flags) {
  ClapHost& host = get_host(callbacks);
  host.descriptors.erase(descriptor);
  return host.descriptors.try_emplace(descriptor, host.plugin, descriptor, flags).second;
}

bool is_main_thread(const clap_host_t*) { return gettid() == getpid(); }

bool is_audio_thread(const clap_host_t*) { return ClapHost::is_audio_thread; }

constexpr HostDescriptorExtension DESCRIPTORS{watch_descriptor, watch_descriptor,
                                              unwatch_descriptor};
constexpr clap_host_gui_t GUI{ignore_notification, request_resize, refuse_request, refuse_request,
                              ignore_notification};
constexpr clap_host_latency_t LATENCY{ignore_notification};
constexpr clap_host_params_t PARAMETERS{ignore_notification, ignore_notification,
                                        ignore_notification};
constexpr clap_host_state_t STATE{ignore_notification};
constexpr clap_host_thread_check_t THREAD_CHECK{is_main_thread, is_audio_thread};
constexpr clap_host_timer_support_t TIMER_SUPPORT{register_timer, unregister_timer};

const void* find_host_extension(const clap_host_t*, const char* extension_id) {
  const std::string_view id = extension_id;
  if (id == DESCRIPTOR_EXTENSION_ID) return &DESCRIPTORS;
  if (id == CLAP_EXT_GUI) return &GUI;
  if (id == CLAP_EXT_LATENCY) return &LATENCY;
  if (id == CLAP_EXT_PARAMS) return &PARAMETERS;
  if (id == CLAP_EXT_STATE) return &STATE;
  if (id == CLAP_EXT_THREAD_CHECK) return &THREAD_CHECK;
  if (id == CLAP_EXT_TIMER_SUPPORT) return &TIMER_SUPPORT;
  return nullptr;
}

}  // namespace

thread_local bool ClapHost::is_audio_thread = false;

ClapHost::ClapHost()
    : callbacks{
          .clap_version = CLAP_VERSION,
          .host_data = this,
          .name = "Tonekiln",
          .vendor = "Tonekiln",
          .url = "",
          .version = TONEKILN_VERSION,
          .get_extension = find_host_extension,
          .request_restart = [](const clap_host_t* host) { get_host(host).needs_restart = true; },
          .request_process = ignore_notification,
          .request_callback =
              [](const clap_host_t* host) { get_host(host).needs_callback = true; }} {}

}  // namespace tonekiln
