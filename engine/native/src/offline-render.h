#pragma once

#include <functional>

#include "message.h"
#include "tonekiln-engine.h"

namespace tonekiln {

bool is_render_command(const Packet& packet);

/**
 * Returns the `Rendered` event for a `Render` command. `finish_block` runs after each block, and
 * returns false to cancel.
 */
Packet render_offline(TonekilnEngine* engine, const Packet& command,
                      const std::function<bool()>& finish_block);

}  // namespace tonekiln
