#include "hosting/plugin-location.h"

#include <glib.h>

#include <filesystem>
#include <sstream>

#include "hosting/lv2/lv2-world.h"

namespace tonekiln {
namespace {

namespace fs = std::filesystem;

std::vector<fs::path> list_clap_directories() {
  std::vector<fs::path> directories;
  const char* search_path = std::getenv("CLAP_PATH");
  std::istringstream entries(search_path ? search_path : "");
  for (std::string entry; std::getline(entries, entry, ':');) directories.emplace_back(entry);
  directories.insert(directories.end(), {fs::path(g_get_home_dir()) / ".clap",
                                         "/usr/local/lib/clap", "/usr/lib/clap"});
  return directories;
}

void append_clap_files(const fs::path& directory, std::vector<PluginLocation>& locations) {
  const auto options = fs::directory_options::follow_directory_symlink |
                       fs::directory_options::skip_permission_denied;
  // Most of the directories do not exist.
  std::error_code error;
  for (fs::recursive_directory_iterator entry(directory, options, error); entry != end(entry);
       entry.increment(error)) {
    if (entry->path().extension() == ".clap" && entry->is_regular_file(error)) {
      locations.push_back({CLAP_FORMAT, fs::absolute(entry->path()), ""});
    }
  }
}

void append_lv2_plugins(std::vector<PluginLocation>& locations) {
  const Lv2World world;
  lilv_world_load_all(world.get());
  const LilvPlugins* plugins = lilv_world_get_all_plugins(world.get());
  LILV_FOREACH(plugins, iterator, plugins) {
    const LilvPlugin* plugin = lilv_plugins_get(plugins, iterator);
    locations.push_back({LV2_FORMAT, get_node_path(lilv_plugin_get_bundle_uri(plugin)),
                         lilv_node_as_uri(lilv_plugin_get_uri(plugin))});
  }
}

}  // namespace

std::vector<PluginLocation> find_plugin_locations() {
  std::vector<PluginLocation> locations;
  for (const fs::path& directory : list_clap_directories()) append_clap_files(directory, locations);
  append_lv2_plugins(locations);
  return locations;
}

}  // namespace tonekiln
