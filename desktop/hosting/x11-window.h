// Plug-in interfaces on Linux embed themselves through X11.

#pragma once

#include <gtk/gtk.h>

namespace tonekiln {

bool has_x11_display();

/** Gives `widget`, which is inside a window, an X11 window of its own. */
unsigned long create_x11_window(GtkWidget* widget);

}  // namespace tonekiln
