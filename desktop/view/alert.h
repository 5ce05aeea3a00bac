#pragma once

#include <gtk/gtk.h>

namespace tonekiln {

/** Returns at once. The dialog destroys itself when dismissed. `parent` may be null. */
inline GtkDialog* open_alert(GtkWindow* parent, const char* title, const char* detail) {
  GtkWidget* dialog = gtk_message_dialog_new(parent, GTK_DIALOG_MODAL, GTK_MESSAGE_WARNING,
                                             GTK_BUTTONS_OK, "%s", title);
  gtk_message_dialog_format_secondary_text(GTK_MESSAGE_DIALOG(dialog), "%s", detail);
  g_signal_connect_after(dialog, "response", G_CALLBACK(gtk_widget_destroy), nullptr);
  gtk_widget_show(dialog);
  return GTK_DIALOG(dialog);
}

/** Returns once the user has dismissed it, so it is not for use while a page is running. */
inline void show_alert(GtkWindow* parent, const char* title, const char* detail) {
  gtk_dialog_run(open_alert(parent, title, detail));
}

}  // namespace tonekiln
