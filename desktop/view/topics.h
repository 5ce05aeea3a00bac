#pragma once

#include <filesystem>

#include "core/bridge.h"

namespace tonekiln {

/** Keeps the session's tokens in the user's keyring. */
Topic create_keyring_topic(const std::filesystem::path& library_directory);

/** Registers this process as a writer of the library, and says whether there are others. */
Topic create_writers_topic(const std::filesystem::path& library_directory);

}  // namespace tonekiln
