// CLAP's posix-fd-support extension, through which an interface receives its X11 events. The
// headers that DPF carries leave it out.

#pragma once

#include <clap/plugin.h>
#include <glib.h>

namespace tonekiln {

inline constexpr char DESCRIPTOR_EXTENSION_ID[] = "clap.posix-fd-support";

struct HostDescriptorExtension {
  bool (*register_fd)(const clap_host_t*, int descriptor, uint32_t flags);
  bool (*modify_fd)(const clap_host_t*, int descriptor, uint32_t flags);
  bool (*unregister_fd)(const clap_host_t*, int descriptor);
};

/** Tells a plug-in, on the main thread, whenever its file descriptor is ready. */
class DescriptorWatch {
 public:
  DescriptorWatch(const clap_plugin_t* plugin, int descriptor, uint32_t flags);
  DescriptorWatch(const DescriptorWatch&) = delete;
  ~DescriptorWatch() { g_source_remove(source_id_); }

 private:
  const guint source_id_;
};

}  // namespace tonekiln
