#include "view/downloads.h"

#include "view/alert.h"
#include "view/object-handle.h"

namespace tonekiln {
namespace {

gboolean choose_destination(WebKitDownload* download, const char* name, GtkWindow* window) {
  const ObjectHandle<GtkFileChooserNative> dialog(gtk_file_chooser_native_new(
      "Export", window, GTK_FILE_CHOOSER_ACTION_SAVE, nullptr, nullptr));
  GtkFileChooser* chooser = GTK_FILE_CHOOSER(dialog.get());
  gtk_file_chooser_set_current_name(chooser, name);
  gtk_file_chooser_set_do_overwrite_confirmation(chooser, TRUE);
  if (gtk_native_dialog_run(GTK_NATIVE_DIALOG(dialog.get())) != GTK_RESPONSE_ACCEPT) {
    webkit_download_cancel(download);
    return TRUE;
  }
  const Handle<char, g_free> uri(gtk_file_chooser_get_uri(chooser));
  webkit_download_set_allow_overwrite(download, TRUE);
  webkit_download_set_destination(download, uri.get());
  return TRUE;
}

void report_failure(WebKitDownload*, GError* error, GtkWindow* window) {
  if (g_error_matches(error, WEBKIT_DOWNLOAD_ERROR, WEBKIT_DOWNLOAD_ERROR_CANCELLED_BY_USER))
    return;
  show_alert(window, "The file wasn't saved", error->message);
}

void start_download(WebKitWebContext*, WebKitDownload* download, GtkWindow* window) {
  g_signal_connect(download, "decide-destination", G_CALLBACK(choose_destination), window);
  g_signal_connect(download, "failed", G_CALLBACK(report_failure), window);
}

}  // namespace

void handle_downloads(WebKitWebContext* context, GtkWindow* window) {
  g_signal_connect(context, "download-started", G_CALLBACK(start_download), window);
}

}  // namespace tonekiln
