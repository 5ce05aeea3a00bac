#pragma once

#include <filesystem>
#include <mutex>
#include <optional>

#include "core/message.h"
#include "hosting/plugin-location.h"

namespace tonekiln {

/** The installed effects. Each is tried in a process of its own before this one may load it. */
class Catalog {
 public:
  explicit Catalog(std::filesystem::path scanner_path) : scanner_path_(std::move(scanner_path)) {}

  /** [one thread] Tries the files that have changed, and returns `{plugins, failures}`. */
  Json scan_plugins(bool retries_failures);

  /** [any thread] Among the results of the last scan. */
  std::optional<PluginLocation> find_location(const std::string& plugin_id);

 private:
  Json run_scanner(const PluginLocation& location) const;

  const std::filesystem::path scanner_path_;
  std::mutex mutex_;
  std::map<std::string, PluginLocation> locations_by_id_;
};

}  // namespace tonekiln
