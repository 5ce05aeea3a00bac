#include "plugin/editor-process.h"

#include <signal.h>
#include <spawn.h>
#include <sys/socket.h>
#include <sys/wait.h>

#include "core/message-socket.h"

namespace tonekiln {
namespace {

constexpr auto QUIT_TIMEOUT = std::chrono::milliseconds(500);
constexpr auto QUIT_POLL_INTERVAL = std::chrono::milliseconds(5);
/** Hosts point these at their own copies of GTK and GLib. */
constexpr std::string_view HOST_VARIABLES[] = {
    "LD_LIBRARY_PATH=", "GTK_PATH=", "GTK_MODULES=", "GDK_PIXBUF_MODULE_FILE=", "FONTCONFIG_FILE="};

std::pair<FileDescriptor, FileDescriptor> create_socket_pair() {
  int sockets[2];
  check_system_call(socketpair(AF_UNIX, SOCK_STREAM | SOCK_CLOEXEC, 0, sockets), "socketpair");
  return {FileDescriptor(sockets[0]), FileDescriptor(sockets[1])};
}

std::vector<char*> create_environment() {
  std::vector<char*> variables;
  for (char** variable = environ; *variable; variable++) {
    const auto is_match = [&](auto prefix) {
      return std::string_view(*variable).starts_with(prefix);
    };
    if (std::any_of(std::begin(HOST_VARIABLES), std::end(HOST_VARIABLES), is_match)) continue;
    variables.push_back(*variable);
  }
  variables.push_back(nullptr);
  return variables;
}

pid_t spawn_editor(std::string program, std::string window_id, const FileDescriptor& socket) {
  char* const arguments[] = {program.data(), window_id.data(), nullptr};
  const std::vector<char*> environment = create_environment();
  posix_spawn_file_actions_t actions;
  posix_spawn_file_actions_init(&actions);
  const Handle<posix_spawn_file_actions_t, posix_spawn_file_actions_destroy> cleanup(&actions);
  posix_spawn_file_actions_adddup2(&actions, socket.get(), EDITOR_SOCKET_DESCRIPTOR);
  // An inherited descriptor could keep the host's audio device open.
  posix_spawn_file_actions_addclosefrom_np(&actions, EDITOR_SOCKET_DESCRIPTOR + 1);
  pid_t process_id = 0;
  const int error =
      posix_spawn(&process_id, program.c_str(), &actions, nullptr, arguments, environment.data());
  if (error != 0) throw std::system_error(error, std::generic_category(), program);
  return process_id;
}

}  // namespace

EditorProcess::EditorProcess(Instance& instance, uintptr_t window_id)
    : EditorProcess(instance, window_id, create_socket_pair()) {}

EditorProcess::EditorProcess(Instance& instance, uintptr_t window_id,
                             std::pair<FileDescriptor, FileDescriptor> sockets)
    : socket_(std::move(sockets.first)),
      process_id_(spawn_editor(instance.resource_directory / "tonekiln-editor",
                               std::to_string(window_id), sockets.second)),
      relay_thread_([this, &instance] { relay_calls(instance); }) {}

EditorProcess::~EditorProcess() {
  shutdown(socket_.get(), SHUT_RDWR);
  const auto deadline = std::chrono::steady_clock::now() + QUIT_TIMEOUT;
  // A host that reaps children itself makes this fail, and the id is then no longer ours to kill.
  while (waitpid(process_id_, nullptr, WNOHANG) == 0) {
    if (std::chrono::steady_clock::now() > deadline) kill(process_id_, SIGKILL);
    std::this_thread::sleep_for(QUIT_POLL_INTERVAL);
  }
}

void EditorProcess::relay_calls(Instance& instance) try {
  while (true) {
    send_message(socket_,
                 instance.control.call_method("callEditorMethod", receive_message(socket_)));
  }
} catch (const std::exception&) {
  instance.control.call_method("detachEditor");
  has_exited_ = true;
}

}  // namespace tonekiln
