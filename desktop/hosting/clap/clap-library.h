#pragma once

#include <clap/plugin-factory.h>

#include "hosting/plugin-location.h"

namespace tonekiln {

/** Opens the file once. It stays loaded, since plug-ins leave threads and exit handlers behind. */
const clap_plugin_factory_t& get_clap_factory(const std::string& path);

std::vector<PluginLocation> list_clap_plugins(const std::string& path);

}  // namespace tonekiln
