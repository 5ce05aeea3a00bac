#include "hosting/clap/clap-library.h"

#include <clap/entry.h>
#include <dlfcn.h>

#include <map>
#include <stdexcept>

namespace tonekiln {
namespace {

const clap_plugin_factory_t* open_factory(const std::string& path) {
  void* library = dlopen(path.c_str(), RTLD_NOW | RTLD_LOCAL);
  if (!library) throw std::runtime_error(dlerror());
  const auto* entry = static_cast<const clap_plugin_entry_t*>(dlsym(library, "clap_entry"));
  if (!entry || !clap_version_is_compatible(entry->clap_version) || !entry->init(path.c_str())) {
    throw std::runtime_error(path + " has no usable clap_entry");
  }
  const void* factory = entry->get_factory(CLAP_PLUGIN_FACTORY_ID);
  if (!factory) throw std::runtime_error(path + " has no plug-in factory");
  return static_cast<const clap_plugin_factory_t*>(factory);
}

}  // namespace

const clap_plugin_factory_t& get_clap_factory(const std::string& path) {
  static std::map<std::string, const clap_plugin_factory_t*> factories;
  if (!factories.contains(path)) factories.emplace(path, open_factory(path));
  return *factories.at(path);
}

std::vector<PluginLocation> list_clap_plugins(const std::string& path) {
  const clap_plugin_factory_t& factory = get_clap_factory(path);
  std::vector<PluginLocation> locations;
  for (uint32_t index = 0; index < factory.get_plugin_count(&factory); index++) {
    locations.push_back({CLAP_FORMAT, path, factory.get_plugin_descriptor(&factory, index)->id});
  }
  return locations;
}

}  // namespace tonekiln
