#include "hosting/catalog.h"

#include <glib.h>
#include <sys/wait.h>

#include <fstream>

#include "core/handle.h"

namespace tonekiln {
namespace {

namespace fs = std::filesystem;

fs::path get_cache_path() { return fs::path(g_get_user_cache_dir()) / "tonekiln/plugins-v1.json"; }

Json read_cache() {
  const Json cache = Json::parse(std::ifstream(get_cache_path()), nullptr, false);
  return cache.is_object() ? cache : Json::object();
}

/** A failure only makes the next scan slower. */
void write_cache(const Json& cache) {
  const std::string text = cache.dump(-1, ' ', false, Json::error_handler_t::replace);
  g_mkdir_with_parents(get_cache_path().parent_path().c_str(), 0700);
  g_file_set_contents(get_cache_path().c_str(), text.data(), text.size(), nullptr);
}

/** Changes whenever the plug-in is updated. */
std::string get_cache_key(const PluginLocation& location) {
  std::error_code error;
  fs::file_time_type time = fs::last_write_time(location.path, error);
  for (const fs::directory_entry& entry : fs::directory_iterator(location.path, error)) {
    time = std::max(time, entry.last_write_time(error));
  }
  return location.path + " " + location.identifier + " " +
         std::to_string(time.time_since_epoch().count());
}

std::string get_failure_name(const PluginLocation& location) {
  if (!location.identifier.empty()) return location.identifier;
  return Handle<char, g_free>(g_filename_display_basename(location.path.c_str())).get();
}

const char* get_failure_cause(int wait_status) {
  if (!WIFSIGNALED(wait_status)) return "refused";
  return WTERMSIG(wait_status) == SIGALRM ? "timeout" : "crash";
}

}  // namespace

Json Catalog::scan_plugins(bool retries_failures) {
  const Json cached_results = read_cache();
  Json results = Json::object();
  Json list{{"plugins", Json::array()}, {"failures", Json::array()}};
  std::map<std::string, PluginLocation> locations_by_id;
  for (const PluginLocation& location : find_plugin_locations()) {
    const std::string key = get_cache_key(location);
    Json& result = results[key] = cached_results.value(key, Json());
    if (result.is_null() || (retries_failures && result.is_string()))
      result = run_scanner(location);
    if (result.is_string()) {
      list["failures"].push_back({{"name", get_failure_name(location)}, {"cause", result}});
      continue;
    }
    for (const Json& plugin : result) {
      const std::string identifier = plugin.at("identifier");
      const std::string id = location.format + ":" + identifier;
      if (!locations_by_id.insert({id, {location.format, location.path, identifier}}).second)
        continue;
      list["plugins"].push_back(
          {{"id", id}, {"name", plugin.at("name")}, {"vendor", plugin.at("vendor")}});
    }
  }
  if (results != cached_results) write_cache(results);
  const std::lock_guard lock(mutex_);
  locations_by_id_ = std::move(locations_by_id);
  return list;
}

std::optional<PluginLocation> Catalog::find_location(const std::string& plugin_id) {
  const std::lock_guard lock(mutex_);
  const auto entry = locations_by_id_.find(plugin_id);
  return entry == locations_by_id_.end() ? std::nullopt : std::optional(entry->second);
}

/** Returns the array that scanner/main.cpp prints, or the cause of its failure as a string. */
Json Catalog::run_scanner(const PluginLocation& location) const {
  const char* arguments[]{scanner_path_.c_str(), location.format.c_str(), location.path.c_str(),
                          location.identifier.c_str(), nullptr};
  char* output_text = nullptr;
  int wait_status = 0;
  if (!g_spawn_sync(nullptr, const_cast<char**>(arguments), nullptr, G_SPAWN_DEFAULT, nullptr,
                    nullptr, &output_text, nullptr, &wait_status, nullptr)) {
    throw std::runtime_error("Could not start " + scanner_path_.string());
  }
  const Handle<char, g_free> output(output_text);
  const Json plugins = Json::parse(output.get(), nullptr, false);
  return wait_status == 0 && plugins.is_array() ? plugins : Json(get_failure_cause(wait_status));
}

}  // namespace tonekiln
