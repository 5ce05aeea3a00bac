#include <sys/file.h>

#include "app/topics.h"
#include "core/file-descriptor.h"
#include "core/library.h"
#include "core/program-directory.h"
#include "hosting/topics.h"
#include "tonekiln-session.h"
#include "view/alert.h"
#include "view/web-view.h"

namespace tonekiln {
namespace {

constexpr int DEFAULT_WIDTH = 1280;
constexpr int DEFAULT_HEIGHT = 820;
constexpr int MIN_WIDTH = 360;
constexpr int MIN_HEIGHT = 480;

GtkWindow* create_window() {
  auto* window = GTK_WINDOW(gtk_window_new(GTK_WINDOW_TOPLEVEL));
  gtk_window_set_title(window, "Tonekiln");
  gtk_window_set_default_size(window, DEFAULT_WIDTH, DEFAULT_HEIGHT);
  gtk_widget_set_size_request(GTK_WIDGET(window), MIN_WIDTH, MIN_HEIGHT);
  gtk_window_set_icon_from_file(window, (get_program_directory() / "icon.png").c_str(), nullptr);
  g_signal_connect(window, "destroy", G_CALLBACK(gtk_main_quit), nullptr);
  return window;
}

void run_app() {
  LiveStream live_stream;
  Bridge bridge;
  bridge.add_topic("devices", TopicThread::WORKER, create_devices_topic(live_stream));
  bridge.add_topic("commands", TopicThread::CALLER, create_commands_topic());
  bridge.add_topic("events", TopicThread::WORKER, create_events_topic());
  add_hosting_topics(bridge, get_program_directory() / "tonekiln-scanner",
                     std::bind_front(&LiveStream::set_insert, &live_stream));

  GtkWindow* window = create_window();
  add_web_view(window, bridge, "app");
  gtk_widget_show_all(GTK_WIDGET(window));
  gtk_main();
  // Wakes the events topic, whose thread the bridge is about to join.
  tonekiln_close_all_sessions();
}

}  // namespace
}  // namespace tonekiln

int main(int argument_count, char** arguments) try {
  using namespace tonekiln;
  // The interfaces of hosted plug-ins need X11, which XWayland also provides.
  gdk_set_allowed_backends("x11,*");
  gtk_init(&argument_count, &arguments);
  // Two apps would compete for the audio device, the drafts and the session's tokens.
  const FileDescriptor instance_lock(create_library_directory() / "app.lock", O_RDWR | O_CREAT);
  if (flock(instance_lock.get(), LOCK_EX | LOCK_NB) != 0) {
    show_alert(nullptr, "Tonekiln is already open", "Switch to its window to keep playing.");
    return EXIT_FAILURE;
  }
  run_app();
  return EXIT_SUCCESS;
} catch (const std::exception& error) {
  tonekiln::show_alert(nullptr, "Tonekiln couldn't start", error.what());
  return EXIT_FAILURE;
}
