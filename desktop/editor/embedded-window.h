#pragma once

#include <gtk/gtk.h>

namespace tonekiln {

/** Creates a window that fills `parent_id`, an X11 window of another process, and follows its size.
 */
GtkWindow* create_embedded_window(unsigned long parent_id);

}  // namespace tonekiln
