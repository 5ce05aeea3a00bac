#pragma once

#include <gtk/gtk.h>

namespace tonekiln {

/** Returns once the user has dismissed it. `parent` may be null. */
inline void show_alert(GtkWindow* parent, const char* title, const char* detail) {
  GtkWidget* dialog = gtk_message_dialog_new(parent, GTK_DIALOG_MODAL, GTK_MESSAGE_WARNING,
                                             GTK_BUTTONS_OK, "%s", title);
  gtk_message_dialog_format_secondary_text(GTK_MESSAGE_DIALOG(dialog), "%s", detail);
  gtk_dialog_run(GTK_DIALOG(dialog));
  gtk_widget_destroy(dialog);
}

}  // namespace tonekiln
