#include "hosting/clap/clap-descriptors.h"

#include <glib-unix.h>

#include "hosting/clap/clap-host.h"

namespace tonekiln {
namespace {

constexpr uint32_t READ_FLAG = 1;
constexpr uint32_t WRITE_FLAG = 2;
constexpr uint32_t ERROR_FLAG = 4;

struct PluginDescriptorExtension {
  void (*on_fd)(const clap_plugin_t*, int descriptor, uint32_t flags);
};

GIOCondition convert_flags(uint32_t flags) {
  return static_cast<GIOCondition>((flags & READ_FLAG ? G_IO_IN : 0) |
                                   (flags & WRITE_FLAG ? G_IO_OUT : 0) |
                                   (flags & ERROR_FLAG ? G_IO_ERR : 0));
}

uint32_t convert_condition(GIOCondition condition) {
  return (condition & G_IO_IN ? READ_FLAG : 0) | (condition & G_IO_OUT ? WRITE_FLAG : 0) |
         (condition & (G_IO_ERR | G_IO_HUP) ? ERROR_FLAG : 0);
}

gboolean notify_plugin(int descriptor, GIOCondition condition, gpointer context) {
  const auto* plugin = static_cast<const clap_plugin_t*>(context);
  const auto* extension =
      find_extension<PluginDescriptorExtension>(plugin, DESCRIPTOR_EXTENSION_ID);
  if (extension) extension->on_fd(plugin, descriptor, convert_condition(condition));
  return G_SOURCE_CONTINUE;
}

}  // namespace

DescriptorWatch::DescriptorWatch(const clap_plugin_t* plugin, int descriptor, uint32_t flags)
    : source_id_(g_unix_fd_add(descriptor, convert_flags(flags), notify_plugin,
                               const_cast<clap_plugin_t*>(plugin))) {}

}  // namespace tonekiln
