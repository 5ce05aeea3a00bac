#pragma once

#include <webkit2/webkit2.h>

namespace tonekiln {

/** An export is a download from the page. This asks where to save each, and reports a failure. */
void handle_downloads(WebKitWebContext* context, GtkWindow* window);

}  // namespace tonekiln
