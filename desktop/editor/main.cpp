// The plug-in's editor. It is a process of its own, so that the host loads neither GTK nor WebKit
// and survives their crashes. The plug-in starts it as `tonekiln-editor <X11 window id>`.

#include <glib-unix.h>

#include <iostream>

#include "core/message-socket.h"
#include "editor/embedded-window.h"
#include "view/web-view.h"

namespace tonekiln {
namespace {

/** Relays each call to the plug-in instance, and waits for its reply. */
Topic create_instance_topic(const FileDescriptor& socket) {
  const auto relay_call = [&socket](const Message& request) {
    send_message(socket, request);
    return receive_message(socket);
  };
  return {{"call", relay_call}};
}

gboolean quit_on_hangup(gint, GIOCondition, gpointer) {
  gtk_main_quit();
  return G_SOURCE_REMOVE;
}

void run_editor(unsigned long parent_id) {
  const FileDescriptor socket(PARENT_SOCKET_DESCRIPTOR);
  // WebKit's own processes would otherwise keep the socket open after a crash of this one.
  check_system_call(fcntl(socket.get(), F_SETFD, FD_CLOEXEC), "The plug-in's socket");
  g_unix_fd_add(socket.get(), G_IO_HUP, quit_on_hangup, nullptr);

  Bridge bridge;
  bridge.add_topic("instance", TopicThread::WORKER, create_instance_topic(socket));
  GtkWindow* window = create_embedded_window(parent_id);
  add_web_view(window, bridge, "plugin");
  gtk_widget_show_all(GTK_WIDGET(window));
  gtk_main();
}

}  // namespace
}  // namespace tonekiln

int main(int argument_count, char** arguments) try {
  if (argument_count != 2) throw std::invalid_argument("Usage: tonekiln-editor <window id>");
  gdk_set_allowed_backends("x11");
  gtk_init(nullptr, nullptr);
  tonekiln::run_editor(std::stoul(arguments[1]));
  return EXIT_SUCCESS;
} catch (const std::exception& error) {
  std::cerr << "tonekiln-editor: " << error.what() << '\n';
  return EXIT_FAILURE;
}
