#include "hosting/x11-window.h"

#include <gdk/gdkx.h>

namespace tonekiln {

bool has_x11_display() { return GDK_IS_X11_DISPLAY(gdk_display_get_default()); }

unsigned long create_x11_window(GtkWidget* widget) {
  gtk_widget_realize(widget);
  const Window window = gdk_x11_window_get_xid(gtk_widget_get_window(widget));
  // The plug-in refers to the window through a connection of its own.
  gdk_display_sync(gtk_widget_get_display(widget));
  return window;
}

}  // namespace tonekiln
