#pragma once

#include <string>
#include <vector>

namespace tonekiln {

inline constexpr char CLAP_FORMAT[] = "clap";
inline constexpr char LV2_FORMAT[] = "lv2";

struct PluginLocation {
  std::string format;
  /** A CLAP file or an LV2 bundle. */
  std::string path;
  /** A CLAP id or an LV2 URI. Empty for a CLAP file that has not been opened yet. */
  std::string identifier;
};

/** Searches each format's standard directories, `CLAP_PATH` and `LV2_PATH`. Runs no plug-in. */
std::vector<PluginLocation> find_plugin_locations();

}  // namespace tonekiln
