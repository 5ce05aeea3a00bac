#pragma once

#include "core/file-descriptor.h"
#include "plugin/instance.h"

namespace tonekiln {

/** A running `tonekiln-editor`, whose calls a thread relays to the instance's script. */
class EditorProcess {
 public:
  /** `instance` must outlive it. Throws if the program cannot be started. */
  EditorProcess(Instance& instance, uintptr_t window_id);
  /** Asks the process to quit, and kills it if it does not. */
  ~EditorProcess();

  bool has_exited() const { return has_exited_; }

 private:
  EditorProcess(Instance& instance, uintptr_t window_id,
                std::pair<FileDescriptor, FileDescriptor> sockets);

  void relay_calls(Instance& instance);

  const FileDescriptor socket_;
  const pid_t process_id_;
  std::atomic<bool> has_exited_{false};
  std::jthread relay_thread_;
};

}  // namespace tonekiln
