#pragma once

#include <filesystem>

#include "core/bridge.h"
#include "tonekiln-insert.h"

namespace tonekiln {

/** Returns once the slot's previous insert is no longer in use. */
using SetStreamInsert = std::function<void(uint32_t slot_index, const TonekilnInsert*)>;

/** Adds `catalog` and `plugins`, which engine/src/hosting/desktop-host.ts calls. */
void add_hosting_topics(Bridge& bridge, const std::filesystem::path& scanner_path,
                        SetStreamInsert set_insert);

}  // namespace tonekiln
