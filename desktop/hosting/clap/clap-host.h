#pragma once

#include <clap/plugin.h>

#include <atomic>
#include <map>

#include "hosting/clap/clap-descriptors.h"
#include "hosting/main-loop-timer.h"

namespace tonekiln {

template <typename Extension>
const Extension* find_extension(const clap_plugin_t* plugin, const char* id) {
  return static_cast<const Extension*>(plugin->get_extension(plugin, id));
}

/** What one plug-in can ask of its host. Requests from any thread are flags that the host polls. */
struct ClapHost {
  ClapHost();

  /** Whether this thread is making the calls that CLAP reserves for the audio thread. */
  static thread_local bool is_audio_thread;

  const clap_host_t callbacks;
  const clap_plugin_t* plugin = nullptr;
  std::atomic<bool> needs_restart{false};
  std::atomic<bool> needs_callback{false};
  std::atomic<uint32_t> view_width{0};
  std::atomic<uint32_t> view_height{0};
  std::map<int, DescriptorWatch> descriptors;
  std::map<clap_id, MainLoopTimer> timers;
  clap_id next_timer_id = 0;
};

}  // namespace tonekiln
