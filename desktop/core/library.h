// The library is one directory, which the app and every plug-in instance of a user share.

#pragma once

#include <filesystem>

#include "core/bridge.h"

namespace tonekiln {

enum class Access { READ_ONLY, READ_WRITE };

/** `$XDG_DATA_HOME/tonekiln`. It may not exist. */
std::filesystem::path get_library_directory();

/** Creates the library's directory, for this user only, and returns it. */
std::filesystem::path create_library_directory();

Topic create_sql_topic(const std::filesystem::path& library_directory, Access access);
Topic create_files_topic(const std::filesystem::path& library_directory, Access access);

}  // namespace tonekiln
