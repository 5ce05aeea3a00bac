#include "editor/embedded-window.h"

#include <gdk/gdkx.h>

#include <stdexcept>

namespace tonekiln {
namespace {

void resize_in_pixels(GtkWindow* window, int width, int height) {
  const int scale = gtk_widget_get_scale_factor(GTK_WIDGET(window));
  gtk_window_resize(window, MAX(1, width / scale), MAX(1, height / scale));
}

/** No window manager sees an embedded window, so it follows the size and takes the focus itself. */
GdkFilterReturn follow_parent(GdkXEvent* native_event, GdkEvent*, gpointer window) {
  const XEvent& event = *static_cast<XEvent*>(native_event);
  if (event.type == ConfigureNotify) {
    resize_in_pixels(GTK_WINDOW(window), event.xconfigure.width, event.xconfigure.height);
  }
  return GDK_FILTER_REMOVE;
}

void focus_on_click(GdkEvent* event, gpointer window) {
  GdkWindow* own_window = gtk_widget_get_window(GTK_WIDGET(window));
  if (event->type == GDK_BUTTON_PRESS && gdk_window_get_toplevel(event->any.window) == own_window) {
    XSetInputFocus(GDK_WINDOW_XDISPLAY(own_window), GDK_WINDOW_XID(own_window), RevertToParent,
                   CurrentTime);
  }
  gtk_main_do_event(event);
}

}  // namespace

GtkWindow* create_embedded_window(unsigned long parent_id) {
  GdkDisplay* display = gdk_display_get_default();
  GdkWindow* parent = gdk_x11_window_foreign_new_for_display(display, parent_id);
  if (!parent) throw std::invalid_argument("There is no window with parent_id");

  GtkWidget* widget = gtk_window_new(GTK_WINDOW_TOPLEVEL);
  auto* window = GTK_WINDOW(widget);
  gtk_window_set_decorated(window, FALSE);
  gdk_window_set_events(parent, GDK_STRUCTURE_MASK);
  gdk_window_add_filter(parent, follow_parent, window);
  XWindowAttributes attributes;
  XGetWindowAttributes(GDK_DISPLAY_XDISPLAY(display), parent_id, &attributes);
  resize_in_pixels(window, attributes.width, attributes.height);

  gtk_widget_realize(widget);
  GdkWindow* own_window = gtk_widget_get_window(widget);
  // GDK would wait for a compositor to confirm each frame.
  gdk_x11_window_set_frame_sync_enabled(own_window, FALSE);
  XReparentWindow(GDK_DISPLAY_XDISPLAY(display), GDK_WINDOW_XID(own_window), parent_id, 0, 0);
  gdk_event_handler_set(focus_on_click, window, nullptr);
  return window;
}

}  // namespace tonekiln
