#include "view/downloads.h"

#include "view/alert.h"
#include "view/object-handle.h"

namespace tonekiln {
namespace {

/** Takes over one reference to each of `dialog` and `download`. */
void apply_choice(GtkFileChooser* dialog, int response, WebKitDownload* download) {
  const ObjectHandle<GtkFileChooser> owned_dialog(dialog);
  const ObjectHandle<WebKitDownload> owned_download(download);
  if (response != GTK_RESPONSE_ACCEPT) return webkit_download_cancel(download);
  const Handle<char, g_free> uri(gtk_file_chooser_get_uri(dialog));
  webkit_download_set_allow_overwrite(download, TRUE);
  webkit_download_set_destination(download, uri.get());
}

/** Does not wait for the answer, because WebKit serves no bridge call until this returns. */
gboolean choose_destination(WebKitDownload* download, const char* name, GtkWindow* window) {
  GtkFileChooserNative* dialog =
      gtk_file_chooser_native_new("Export", window, GTK_FILE_CHOOSER_ACTION_SAVE, nullptr, nullptr);
  gtk_file_chooser_set_current_name(GTK_FILE_CHOOSER(dialog), name);
  gtk_file_chooser_set_do_overwrite_confirmation(GTK_FILE_CHOOSER(dialog), TRUE);
  gtk_native_dialog_set_modal(GTK_NATIVE_DIALOG(dialog), TRUE);
  g_signal_connect(dialog, "response", G_CALLBACK(apply_choice), g_object_ref(download));
  gtk_native_dialog_show(GTK_NATIVE_DIALOG(dialog));
  return TRUE;
}

void report_failure(WebKitDownload*, GError* error, GtkWindow* window) {
  if (g_error_matches(error, WEBKIT_DOWNLOAD_ERROR, WEBKIT_DOWNLOAD_ERROR_CANCELLED_BY_USER))
    return;
  open_alert(window, "The file wasn't saved", error->message);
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
