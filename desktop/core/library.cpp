#include "core/library.h"

#include <cstdlib>

namespace tonekiln {

namespace fs = std::filesystem;

fs::path get_library_directory() {
  const char* data_home = std::getenv("XDG_DATA_HOME");
  if (data_home && fs::path(data_home).is_absolute()) return fs::path(data_home) / "tonekiln";
  const char* home = std::getenv("HOME");
  if (!home) throw std::runtime_error("Neither XDG_DATA_HOME nor HOME is set");
  return fs::path(home) / ".local/share/tonekiln";
}

fs::path create_library_directory() {
  const fs::path directory = get_library_directory();
  if (fs::create_directories(directory)) fs::permissions(directory, fs::perms::owner_all);
  return directory;
}

}  // namespace tonekiln
