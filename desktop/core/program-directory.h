#pragma once

#include <filesystem>

namespace tonekiln {

inline std::filesystem::path get_program_directory() {
  return std::filesystem::read_symlink("/proc/self/exe").parent_path();
}

}  // namespace tonekiln
