#pragma once

#include <string>
#include <vector>

#include "core/file-descriptor.h"

namespace tonekiln {

/** One of our programs, joined to this process by a socket pair. It quits when that closes. */
class ChildProcess {
 public:
  /** `command` starts with the program's path. Throws if the program cannot be started. */
  explicit ChildProcess(std::vector<std::string> command,
                        const FileDescriptor* shared_memory = nullptr);
  /** Closes the connection, and kills the process if it does not quit. */
  ~ChildProcess();

  const FileDescriptor& get_socket() const { return socket_; }
  /** [any thread] Also ends a `receive_message` that is waiting in this process. */
  void close_connection() const;

 private:
  ChildProcess(std::vector<std::string> command, const FileDescriptor* shared_memory,
               std::pair<FileDescriptor, FileDescriptor> sockets);

  const FileDescriptor socket_;
  const pid_t process_id_;
};

}  // namespace tonekiln
