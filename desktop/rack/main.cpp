// Hosts the plug-ins of one instance of the Tonekiln plug-in. It is a process of its own, because
// they need GTK and a main thread, which in a DAW are the DAW's. plugin/rack-process.cpp starts it.

#include <gtk/gtk.h>

#include <iostream>

#include "core/message-socket.h"
#include "core/program-directory.h"
#include "hosting/nested-hosting.h"
#include "hosting/topics.h"
#include "rack/block-server.h"

namespace tonekiln {
namespace {

using Task = std::function<void()>;

void post_to_main_loop(Task task) {
  const auto run_task = [](gpointer data) -> gboolean {
    (*std::unique_ptr<Task>(static_cast<Task*>(data)))();
    return G_SOURCE_REMOVE;
  };
  g_idle_add_full(G_PRIORITY_DEFAULT, run_task, new Task(std::move(task)), nullptr);
}

class Rack {
 public:
  Rack() {
    add_hosting_topics(bridge_, get_program_directory() / "tonekiln-scanner",
                       std::bind_front(&Rack::set_insert, this));
  }

  /** The process exits when the socket closes, even if a plug-in blocks the main thread. */
  void run_main_loop() {
    std::thread(&BlockServer::serve_blocks, &server_).detach();
    std::thread(&Rack::receive_calls, this).detach();
    g_main_loop_run(g_main_loop_new(nullptr, false));
  }

 private:
  void receive_calls() try {
    while (true)
      post_to_main_loop([this, call = receive_message(socket_)] { run_call(call.fields); });
  } catch (const std::exception&) {
    std::_Exit(EXIT_SUCCESS);
  }

  void run_call(const Json& call) {
    bridge_.dispatch(call.at("name"), {call.at("request")},
                     [this, call_id = call.at("callId")](const Message& reply) {
                       send_fields({{"callId", call_id}, {"reply", reply.fields}});
                     });
  }

  void set_insert(uint32_t slot_index, const TonekilnInsert* insert) {
    server_.set_insert(slot_index, insert);
    send_fields({{"slotIndex", slot_index}, {"hasInsert", insert != nullptr}});
  }

  void send_fields(Json fields) try {
    const std::lock_guard lock(send_mutex_);
    send_message(socket_, {std::move(fields)});
  } catch (const std::exception&) {
    std::_Exit(EXIT_SUCCESS);
  }

  const FileDescriptor socket_{PARENT_SOCKET_DESCRIPTOR};
  std::mutex send_mutex_;
  BlockServer server_{FileDescriptor(SHARED_MEMORY_DESCRIPTOR)};
  Bridge bridge_;
};

}  // namespace
}  // namespace tonekiln

int main() try {
  using namespace tonekiln;
  forbid_nested_hosting();
  // A plug-in's own child processes would otherwise keep the socket open after a crash of this one.
  check_system_call(fcntl(PARENT_SOCKET_DESCRIPTOR, F_SETFD, FD_CLOEXEC), "The plug-in's socket");
  gdk_set_allowed_backends("x11");
  // Without a display, as on a render server, plug-ins play and have no windows.
  gtk_init_check(nullptr, nullptr);
  Rack().run_main_loop();
} catch (const std::exception& error) {
  std::cerr << "tonekiln-rack: " << error.what() << '\n';
  return EXIT_FAILURE;
}
