#pragma once

#include <filesystem>

#include "core/bridge.h"
#include "tonekiln-stream.h"

namespace tonekiln {

/** The audio stream into which plug-ins go. */
struct HostedStream {
  std::function<TonekilnStreamFormat()> get_format;
  /** Returns once the previous insert is no longer in use. */
  std::function<void(uint32_t index, const TonekilnInsert*)> set_insert;
};

/** Adds `catalog` and `plugins`, which mobile/services/desktop/plugin-host.ts calls. */
void add_hosting_topics(Bridge& bridge, const std::filesystem::path& scanner_path, HostedStream stream);

}  // namespace tonekiln
