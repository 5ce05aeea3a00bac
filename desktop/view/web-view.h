#pragma once

#include <gtk/gtk.h>

#include "core/bridge.h"

namespace tonekiln {

/**
 * Fills `window` with the web build, and adds the topics that every view needs to `bridge`, which
 * must outlive the main loop. `role` is "app" or "plugin".
 */
void add_web_view(GtkWindow* window, Bridge& bridge, const char* role);

}  // namespace tonekiln
