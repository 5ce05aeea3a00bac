#include "plugin/child-process.h"

#include <signal.h>
#include <spawn.h>
#include <sys/socket.h>
#include <sys/wait.h>

#include "core/handle.h"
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

/** The copy's number is above those that the child inherits, so no `dup2` overwrites it. */
FileDescriptor copy_descriptor(const FileDescriptor& descriptor) {
  return FileDescriptor(check_system_call(
      fcntl(descriptor.get(), F_DUPFD_CLOEXEC, SHARED_MEMORY_DESCRIPTOR + 1), "F_DUPFD_CLOEXEC"));
}

pid_t spawn_program(std::vector<std::string> command, const FileDescriptor& socket,
                    const FileDescriptor* shared_memory) {
  std::vector<char*> arguments;
  for (std::string& argument : command) arguments.push_back(argument.data());
  arguments.push_back(nullptr);
  std::vector<FileDescriptor> inherited;
  inherited.push_back(copy_descriptor(socket));
  if (shared_memory) inherited.push_back(copy_descriptor(*shared_memory));

  posix_spawn_file_actions_t actions;
  posix_spawn_file_actions_init(&actions);
  const Handle<posix_spawn_file_actions_t, posix_spawn_file_actions_destroy> cleanup(&actions);
  int child_descriptor = PARENT_SOCKET_DESCRIPTOR;
  for (const FileDescriptor& descriptor : inherited) {
    posix_spawn_file_actions_adddup2(&actions, descriptor.get(), child_descriptor++);
  }
  // Any other descriptor could keep the host's audio device open.
  posix_spawn_file_actions_addclosefrom_np(&actions, child_descriptor);
  pid_t process_id = 0;
  const int error = posix_spawn(&process_id, arguments[0], &actions, nullptr, arguments.data(),
                                create_environment().data());
  if (error != 0) throw std::system_error(error, std::generic_category(), command[0]);
  return process_id;
}

}  // namespace

ChildProcess::ChildProcess(std::vector<std::string> command, const FileDescriptor* shared_memory)
    : ChildProcess(std::move(command), shared_memory, create_socket_pair()) {}

ChildProcess::ChildProcess(std::vector<std::string> command, const FileDescriptor* shared_memory,
                           std::pair<FileDescriptor, FileDescriptor> sockets)
    : socket_(std::move(sockets.first)),
      process_id_(spawn_program(std::move(command), sockets.second, shared_memory)) {}

ChildProcess::~ChildProcess() {
  close_connection();
  const auto deadline = std::chrono::steady_clock::now() + QUIT_TIMEOUT;
  // A host that reaps children itself makes this fail, and the id is then no longer ours to kill.
  while (waitpid(process_id_, nullptr, WNOHANG) == 0) {
    if (std::chrono::steady_clock::now() > deadline) kill(process_id_, SIGKILL);
    std::this_thread::sleep_for(QUIT_POLL_INTERVAL);
  }
}

void ChildProcess::close_connection() const { shutdown(socket_.get(), SHUT_RDWR); }

}  // namespace tonekiln
